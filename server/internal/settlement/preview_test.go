package settlement_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func TestPreviewHoldsEarningsAndEssentialCostsByMemberIndex(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)

	preview := p.ken.GetPreview(p.januaryID)

	assert.Equal(t, api.SettlementPreview{
		Period:  p.ken.ListPeriods()[1],
		User1ID: p.mia.UserID, User2ID: p.ken.UserID,
		Hw1: 4_000, Hw2: 10_000,
		Pay1: 20_000, Pay2: 10_000,
	}, preview)
}

func TestPreviewIgnoresDeletedEntries(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	p.mia.LogChore("Dishes", 1)
	p.mia.DeleteEntry(p.mia.LogChore("Cooking", 1).ID).RequireStatus(http.StatusOK)

	assert.EqualValues(t, 100, p.mia.GetPreview(p.januaryID).Hw1)
}

func TestPreviewCountsAFormerMembersEntriesTowardNobody(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	p.ken.LogChore("Cooking", 2)
	zoe := p.replaceKen()

	preview := zoe.GetPreview(p.januaryID)

	assert.Zero(t, preview.Hw1)
	assert.Zero(t, preview.Hw2)
}

func TestPreviewScalesEssentialCostsToACustomPeriod(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	p.mia.SetEssentialCost(p.mia.UserID, 20_000)
	p.mia.UpdateSettings(api.SettingsRequest{PeriodType: new(api.PeriodTypeDays), PeriodDays: new(14)})

	assert.EqualValues(t, 9_198, p.mia.GetPreview(p.januaryID).Pay1)
}

func TestPreviewRequiresAPartner(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	response := mia.Get("/periods/" + mia.ListPeriods()[0].ID.String() + "/preview")

	response.RequireError(http.StatusConflict, api.ErrorCodePartnerRequired)
}

func TestPreviewOfASettledPeriodNamesItsSettlement(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)

	assert.Equal(t, &settlement.ID, p.ken.GetPreview(p.januaryID).SettlementID)
}

func TestPreviewHidesAPeriodThatAnotherPairSettledBeforeTheUserRejoined(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	zoe := p.replaceKen()
	p.server.SetTime(earlyFebruary)
	zoe.SettlePeriod(p.januaryID)
	zoe.LeaveHousehold()
	p.ken.JoinHouseholdOf(p.mia)

	response := p.ken.Get("/periods/" + p.januaryID.String() + "/preview")

	response.RequireError(http.StatusConflict, api.ErrorCodePeriodBeforePairing)
}

func TestPrefillComesFromThePairsLastSettlement(t *testing.T) {
	t.Parallel()
	p, _ := settleWorkedExample(t)
	february := p.settleFebruary(func(request *api.SettleRequest) {
		request.In1 = 310_000
		payRentAndGroceries(p, request)
	})

	prefill := p.ken.GetPreview(p.ken.ListPeriods()[0].ID).Prefill

	assert.Equal(t, &api.SettlementPrefill{Total: 200_000, In1: 310_000, In2: 200_000, BudgetItems: february.BudgetItems}, prefill)
}

func TestPrefillIsEmptyAfterTheScheduleChanged(t *testing.T) {
	t.Parallel()
	p, _ := settleWorkedExample(t)
	p.mia.UpdateSettings(api.SettingsRequest{PeriodType: new(api.PeriodTypeDays), PeriodDays: new(7)})

	assert.Nil(t, p.mia.GetPreview(p.mia.ListPeriods()[0].ID).Prefill)
}

func TestPrefillIsEmptyForAWeekAfterAMonthWasSettledLate(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)
	p.mia.UpdateSettings(api.SettingsRequest{PeriodType: new(api.PeriodTypeDays), PeriodDays: new(7)})

	p.mia.SettlePeriod(p.januaryID)

	assert.Nil(t, p.mia.GetPreview(p.mia.ListPeriods()[0].ID).Prefill)
}

func TestPrefillIsEmptyForAMonthAfterAShortenedOne(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	p.mia.UpdateSettings(api.SettingsRequest{PeriodStartDay: new(15)})

	p.mia.SettlePeriod(p.januaryID)

	assert.Nil(t, p.mia.GetPreview(p.mia.ListPeriods()[0].ID).Prefill)
}

func TestPrefillCarriesOverBetweenPeriodsOfEqualDayCount(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	p.mia.UpdateSettings(api.SettingsRequest{PeriodType: new(api.PeriodTypeDays), PeriodDays: new(14)})

	p.mia.SettlePeriod(p.januaryID)

	assert.EqualValues(t, 200_000, p.mia.GetPreview(p.mia.ListPeriods()[0].ID).Prefill.Total)
}

func TestPrefillIsEmptyForANewPair(t *testing.T) {
	t.Parallel()
	p, _ := settleWorkedExample(t)
	zoe := p.replaceKen()
	februaryID := zoe.ListPeriods()[0].ID

	assert.Nil(t, zoe.GetPreview(februaryID).Prefill)
	assert.Nil(t, p.mia.GetPreview(februaryID).Prefill)
}

func TestPrefillFollowsEachPartnerToANewMemberIndex(t *testing.T) {
	t.Parallel()
	p, _ := settleWorkedExample(t)
	p.swapMemberIndexes()

	preview := p.mia.GetPreview(p.mia.ListPeriods()[0].ID)

	require.Equal(t, p.ken.UserID, preview.User1ID)
	assert.EqualValues(t, 200_000, preview.Prefill.In1)
	assert.EqualValues(t, 300_000, preview.Prefill.In2)
}
