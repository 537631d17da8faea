package settlement_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func TestEarlySettlementEndsThePeriodNowAndOpensTheNext(t *testing.T) {
	t.Parallel()
	p := createPair(t)

	settlement := p.mia.SettlePeriod(p.januaryID)

	periods := p.mia.ListPeriods()
	require.Len(t, periods, 2)
	assert.Equal(t, settlement.SettledAt, periods[1].EndsAt)
	assert.Equal(t, settlement.SettledAt, periods[0].StartsAt)
}

func TestEarlySettlementLabelsBothPeriodsWithTheDayItHappened(t *testing.T) {
	t.Parallel()
	p := createPair(t)

	settlement := p.mia.SettlePeriod(p.januaryID)

	assert.Equal(t, "2027-01-11", settlement.PeriodEnd.String())
	assert.Equal(t, "2027-01-11", p.mia.ListPeriods()[0].DisplayStart.String())
}

func TestEarlySettlementChargesTheWholeMonthsEssentialCosts(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	p.mia.SetEssentialCost(p.mia.UserID, 20_000)

	assert.EqualValues(t, 20_000, p.mia.SettlePeriod(p.januaryID).Pay1)
}

func TestEntryBelongsToTheNextPeriodAfterAnEarlySettlement(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	p.mia.SettlePeriod(p.januaryID)

	entry := p.ken.LogChore("Dishes", 1)

	assert.Equal(t, p.ken.ListPeriods()[0].ID, entry.PeriodID)
}

func TestPeriodAfterAnEarlySettlementCannotBeSettledBeforeItsStartDate(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	p.mia.SettlePeriod(p.januaryID)
	februaryID := p.mia.ListPeriods()[0].ID
	p.server.SetTime("2027-01-31T14:59:00Z")

	response := p.mia.SendSettleRequest(februaryID, p.mia.BuildSettleRequest(februaryID))

	response.RequireError(http.StatusConflict, api.ErrorCodePeriodNotStarted)
}

func TestPeriodAfterAnEarlySettlementCanBeSettledFromItsStartDate(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	p.mia.SettlePeriod(p.januaryID)
	p.server.SetTime("2027-01-31T15:00:00Z")

	settlement := p.mia.SettlePeriod(p.mia.ListPeriods()[0].ID)

	assert.Equal(t, "2027-02-01", settlement.PeriodEnd.String())
}

func TestLateSettlementLeavesOutLaterEntries(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)
	p.mia.LogChore("Cooking", 1)

	assert.EqualValues(t, 4_000, p.mia.SettlePeriod(p.januaryID).Hw1)
}

func TestLateSettlementChangesOnlyThePeriodsState(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	p.server.SetTime(earlyMarch)
	expectedPeriods := p.mia.ListPeriods()
	expectedPeriods[2].State = api.PeriodStateSettled

	p.mia.SettlePeriod(p.januaryID)

	assert.Equal(t, expectedPeriods, p.mia.ListPeriods())
}

func TestSimultaneousConfirmationsStoreOneSettlement(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	miaRequest := p.mia.BuildSettleRequest(p.januaryID)
	kenRequest := miaRequest
	kenRequest.Total = 150_000

	responses := apitest.RunConcurrently(
		func() *apitest.Response { return p.mia.SendSettleRequest(p.januaryID, miaRequest) },
		func() *apitest.Response { return p.ken.SendSettleRequest(p.januaryID, kenRequest) },
	)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusOK}, []int{responses[0].Status, responses[1].Status})
	assert.JSONEq(t, string(responses[0].Body), string(responses[1].Body))
	assert.Len(t, p.mia.ListSettlements().Items, 1)
}

func TestEntryRacingASettlementRefusesOneOfThem(t *testing.T) {
	t.Parallel()
	const raceCount = 10
	server := apitest.NewServer(t)
	for range raceCount {
		mia, ken := server.CreatePairedHousehold()
		periodID := mia.ListPeriods()[0].ID
		entryRequest, settleRequest := ken.BuildEntryRequest("Dishes", 1), mia.BuildSettleRequest(periodID)

		responses := apitest.RunConcurrently(
			func() *apitest.Response { return ken.Post("/entries", entryRequest) },
			func() *apitest.Response { return mia.SendSettleRequest(periodID, settleRequest) },
		)

		entryResponse, settleResponse := responses[0], responses[1]
		if entryResponse.Status == http.StatusCreated {
			settleResponse.RequireError(http.StatusConflict, api.ErrorCodeSettlementStale)
		} else {
			entryResponse.RequireError(http.StatusConflict, api.ErrorCodePeriodClosed)
			settleResponse.RequireStatus(http.StatusCreated)
		}
	}
}
