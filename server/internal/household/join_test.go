package household_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/event"
)

func getInviteCode(client *apitest.Client) string {
	return *client.GetAccount().Household.InviteCode
}

func joinHousehold(client *apitest.Client, code string) *apitest.Response {
	return client.Post("/households/join", api.JoinHouseholdRequest{InviteCode: code})
}

func leaveAndJoinHousehold(client *apitest.Client, code string) *apitest.Response {
	return client.Post("/households/join", api.JoinHouseholdRequest{InviteCode: code, LeaveCurrentHousehold: new(true)})
}

func TestJoinSharesHouseholdAndClearsCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreateLoneMember(), server.SignUp("Ken")

	joined := apitest.Decode[api.Household](joinHousehold(ken, getInviteCode(mia)), http.StatusOK)

	assert.Equal(t, []uuid.UUID{mia.UserID, ken.UserID}, joined.MemberIds)
	assert.Nil(t, joined.InviteCode)
	assert.Equal(t, &joined, mia.GetAccount().Household)
}

func TestJoinPublishesHouseholdChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mia, ken := server.CreatePairedHousehold()

	expectedChange := event.Change{
		HouseholdID: mia.GetAccount().Household.ID, ActorID: ken.UserID, PartnerID: &mia.UserID, Type: api.EventTypeHouseholdChanged,
	}
	assert.Equal(t, []event.Change{expectedChange}, server.Events.Take().Changes)
}

func TestJoinAcceptsCodeAsTyped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := getInviteCode(server.CreateLoneMember())

	joinHousehold(server.SignUp("Ken"), strings.ToLower(code[:3]+" - "+code[3:])).RequireStatus(http.StatusOK)
}

func TestJoinRejectsMalformedCode(t *testing.T) {
	t.Parallel()
	joinHousehold(apitest.NewServer(t).SignUp("Ken"), "ABC12").RequireInvalidField("inviteCode")
}

func TestJoinRejectsExpiredCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code, ken := getInviteCode(server.CreateLoneMember()), server.SignUp("Ken")
	server.Clock.Advance(24 * time.Hour)

	refusal := joinHousehold(ken, code).RequireError(http.StatusConflict, api.ErrorCodeInviteExpired)

	assert.Equal(t, "Code expired", refusal.Message)
	assert.Nil(t, ken.GetAccount().Household)
}

func TestJoinRejectsOwnCode(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	leaveAndJoinHousehold(mia, getInviteCode(mia)).RequireError(http.StatusConflict, api.ErrorCodeInviteOwn)
}

func TestRenewInviteInvalidatesPreviousCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	previousCode := getInviteCode(mia)

	mia.Post("/households/invite", nil).RequireStatus(http.StatusOK)

	joinHousehold(server.SignUp("Ken"), previousCode).RequireError(http.StatusNotFound, api.ErrorCodeInviteNotFound)
}

func TestRenewInviteRejectsFullHousehold(t *testing.T) {
	t.Parallel()
	mia, _ := apitest.NewServer(t).CreatePairedHousehold()

	mia.Post("/households/invite", nil).RequireError(http.StatusConflict, api.ErrorCodeHouseholdFull)
}

func TestOneOfSimultaneousJoinsSucceeds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	code := getInviteCode(mia)
	var requests []func() *apitest.Response
	for range 4 {
		joiner := server.SignUp("Joiner")
		requests = append(requests, func() *apitest.Response { return joinHousehold(joiner, code) })
	}

	responses := apitest.RunConcurrently(requests...)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusNotFound, http.StatusNotFound, http.StatusNotFound}, apitest.ListStatuses(responses))
	assert.Len(t, mia.GetAccount().Household.Members, 2)
}

func TestJoinRejectsLoneMemberWhoDidNotAgreeToLeave(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreateLoneMember(), server.CreateLoneMember()

	joinHousehold(ken, getInviteCode(mia)).RequireError(http.StatusConflict, api.ErrorCodeAlreadyInHousehold)
}

func TestJoinInsteadDeletesOwnHousehold(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreateLoneMember(), server.CreateLoneMember()
	ownHouseholdID := ken.LogChore("Dishes", 1).HouseholdID

	leaveAndJoinHousehold(ken, getInviteCode(mia)).RequireStatus(http.StatusOK)

	assert.NotContains(t, server.DumpDatabase(), ownHouseholdID.String())
}

func TestRefusedJoinInsteadKeepsOwnHousehold(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreateLoneMember(), server.CreateLoneMember()
	server.Clock.Advance(24 * time.Hour)

	leaveAndJoinHousehold(ken, getInviteCode(mia)).RequireError(http.StatusConflict, api.ErrorCodeInviteExpired)

	assert.NotNil(t, ken.GetAccount().Household)
}

func TestJoinInsteadRejectsPairedMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, ken := server.CreatePairedHousehold()

	leaveAndJoinHousehold(ken, getInviteCode(server.CreateLoneMember())).RequireError(http.StatusConflict, api.ErrorCodeAlreadyInHousehold)
}

func TestUsersWhoJoinEachOtherShareOneHousehold(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreateLoneMember(), server.CreateLoneMember()
	miaCode, kenCode := getInviteCode(mia), getInviteCode(ken)

	responses := apitest.RunConcurrently(
		func() *apitest.Response { return leaveAndJoinHousehold(mia, kenCode) },
		func() *apitest.Response { return leaveAndJoinHousehold(ken, miaCode) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusNotFound}, apitest.ListStatuses(responses))
	assert.Equal(t, mia.GetAccount().Household, ken.GetAccount().Household)
}

func TestJoinerTakesFreeMemberIndex(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	mia.LeaveHousehold()
	sam := server.SignUp("Sam")

	household := sam.JoinHouseholdOf(ken)

	assert.Equal(t, []uuid.UUID{sam.UserID, ken.UserID}, household.MemberIds)
}
