package household_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func TestLeavePreviewCountsOnlyOwnUnsettledEarnings(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	ken.SettlePeriod(ken.LogChore("Dishes", 1).PeriodID)
	ken.LogChore("Cooking", 2)
	mia.LogChore("Trash", 1)

	preview := apitest.Decode[api.LeavePreview](ken.Get("/households/leave-preview"), http.StatusOK)

	assert.Equal(t, api.LeavePreview{UnsettledEarnings: 600, EntryCount: 2}, preview)
}

func TestLeavePreviewCountsReopenedPeriodAsSettled(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	mia.ReopenSettlement(ken.SettlePeriod(ken.LogChore("Dishes", 1).PeriodID).ID, ken)

	preview := apitest.Decode[api.LeavePreview](ken.Get("/households/leave-preview"), http.StatusOK)

	assert.Zero(t, preview.UnsettledEarnings)
}

func TestLeavePreviewWarnsLastMember(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	preview := apitest.Decode[api.LeavePreview](mia.Get("/households/leave-preview"), http.StatusOK)

	assert.Equal(t, api.LeavePreview{IsLastMember: true}, preview)
}

func TestLeaverLosesAccess(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, ken := server.CreatePairedHousehold()
	server.Events.Take()

	ken.LeaveHousehold()

	ken.Get("/home").RequireError(http.StatusConflict, api.ErrorCodeHouseholdRequired)
	assert.Equal(t, []uuid.UUID{ken.UserID}, server.Events.Take().AccessChangedUserIDs)
}

func TestLeaverEntriesStayUnderTheirName(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	entry := ken.LogChore("Cooking", 2)

	ken.LeaveHousehold()

	assert.Equal(t, []api.Entry{entry}, mia.GetHome().Entries)
	assert.Equal(t, []api.FormerMember{{UserID: ken.UserID, DisplayName: "Ken"}}, mia.GetAccount().Household.FormerMembers)
}

func TestLeaverEarningsCountTowardNobody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	ken.LogChore("Cooking", 2)
	ken.LeaveHousehold()
	sam := server.SignUp("Sam")

	sam.JoinHouseholdOf(mia)

	assert.Equal(t, []api.MemberAmount{{UserID: mia.UserID}, {UserID: sam.UserID}}, sam.GetHome().Earnings)
}

func TestRejoinRestoresEntriesAndJoinedAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	ken.LogChore("Cooking", 2)
	expectedMembers := ken.GetAccount().Household.Members
	ken.LeaveHousehold()
	server.Clock.Advance(time.Hour)

	household := ken.JoinHouseholdOf(mia)

	assert.Equal(t, expectedMembers, household.Members)
	assert.Equal(t, api.MemberAmount{UserID: ken.UserID, Amount: 600}, ken.GetHome().Earnings[1])
}

func TestLeaveDeletesEssentialCosts(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	ken.SetEssentialCost(ken.UserID, 20_000)

	ken.LeaveHousehold()

	assert.Zero(t, ken.JoinHouseholdOf(mia).EssentialCosts[1].MonthlyAmount)
}

func TestLeaveClearsPendingAgreements(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	mia.SaveChoreType(uuid.New(), "Ironing", 120)
	ken.SetEssentialCost(mia.UserID, 20_000)

	ken.LeaveHousehold()

	assert.Empty(t, mia.ListAgreements())
}

func TestLastMemberLeavingDeletesHousehold(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	entry := mia.LogChore("Dishes", 1)
	mia.SetEssentialCost(mia.UserID, 20_000)
	mia.SettlePeriod(entry.PeriodID)
	ken.LeaveHousehold()

	mia.LeaveHousehold()

	assert.NotContains(t, server.DumpDatabase(), entry.HouseholdID.String())
}
