package settlement_test

import (
	"net/http"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func TestSettlePeriodStoresTheWorkedExample(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)

	settlement := p.ken.SettlePeriod(p.januaryID)

	assert.Equal(t, api.Settlement{
		ID: settlement.ID, PeriodID: p.januaryID, State: api.SettlementStateActive,
		PeriodStart: civil.Date{Year: 2027, Month: time.January, Day: 1},
		PeriodEnd:   civil.Date{Year: 2027, Month: time.January, Day: 31},
		User1ID:     &p.mia.UserID, User2ID: &p.ken.UserID,
		Total: 200_000, BudgetItems: []api.BudgetItem{},
		In1: 300_000, In2: 200_000,
		Pay1: 20_000, Pay2: 10_000,
		Hw1: 4_000, Hw2: 10_000,
		Share1: 118_000, Share2: 82_000,
		Outstanding1: 118_000, Outstanding2: 82_000,
		SettledBy: &p.ken.UserID, SettledAt: p.server.Clock.Now(),
		CanRequestReopen: true,
	}, settlement)
}

func TestSettlePeriodAllowsANegativeShare(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)
	p.mia.SetEssentialCost(p.mia.UserID, 10_000)

	settlement := p.mia.SettlePeriod(p.januaryID, func(request *api.SettleRequest) { request.In2 = 0 })

	assert.EqualValues(t, 203_000, settlement.Share1)
	assert.EqualValues(t, -3_000, settlement.Share2)
}

func TestSettlePeriodClosesThePeriodToEntries(t *testing.T) {
	t.Parallel()
	p, _ := settleWorkedExample(t)
	request := p.mia.BuildEntryRequest("Dishes", 1)
	request.DoneAt = apitest.StartTime

	p.mia.Post("/entries", request).RequireError(http.StatusConflict, api.ErrorCodePeriodClosed)
}

func TestSettlePeriodAcceptsASkippedPeriod(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)
	p.mia.Put("/periods/"+p.januaryID.String()+"/skipped", api.PeriodSkippedRequest{Skipped: true}).RequireStatus(http.StatusOK)

	p.mia.SettlePeriod(p.januaryID)

	assert.Equal(t, api.PeriodStateSettled, p.mia.ListPeriods()[1].State)
}

func TestSettlePeriodNotifiesThePartner(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)
	p.server.Events.Take()

	settlement := p.mia.SettlePeriod(p.januaryID)

	pushes := p.server.Events.Take().Pushes()
	require.Len(t, pushes, 1)
	assert.Equal(t, api.PushKindSettled, pushes[0].PushKind)
	assert.Equal(t, api.EventTypeSettlementsChanged, pushes[0].Type)
	assert.Equal(t, &p.ken.UserID, pushes[0].PartnerID)
	assert.Equal(t, &settlement.ID, pushes[0].SettlementID)
}

func TestSettlePeriodAppearsInActivity(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)

	latest := p.ken.ListActivity()[0]

	assert.Equal(t, api.ActivityKindSettlementConfirmed, latest.Kind)
	assert.Equal(t, &settlement.ID, latest.SettlementID)
	assert.Equal(t, api.ActivityValues{PeriodStart: &settlement.PeriodStart, PeriodEnd: &settlement.PeriodEnd}, latest.After)
}

func TestSettlePeriodRequiresAnIncome(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)
	request := p.mia.BuildSettleRequest(p.januaryID)
	request.In1, request.In2 = 0, 0

	p.mia.SendSettleRequest(p.januaryID, request).RequireError(http.StatusBadRequest, api.ErrorCodeIncomeRequired)
}

func TestSettlePeriodRequiresAPartner(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)
	request := p.mia.BuildSettleRequest(p.januaryID)
	p.ken.LeaveHousehold()

	p.mia.SendSettleRequest(p.januaryID, request).RequireError(http.StatusConflict, api.ErrorCodePartnerRequired)
}

func TestSettlePeriodRequiresTheSplit(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)
	p.ken.UpdateSettings(api.SettingsRequest{SplitEnabled: new(false)})

	response := p.mia.SendSettleRequest(p.januaryID, p.mia.BuildSettleRequest(p.januaryID))

	response.RequireError(http.StatusConflict, api.ErrorCodeSplitDisabled)
}

func TestSettlePeriodRefusesAPeriodThatEndedBeforeThePairFormed(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)
	request := p.mia.BuildSettleRequest(p.januaryID)
	p.replaceKen()

	p.mia.SendSettleRequest(p.januaryID, request).RequireError(http.StatusConflict, api.ErrorCodePeriodBeforePairing)
}

func TestSettlePeriodDoesNotReturnThePreviousPairsSettlement(t *testing.T) {
	t.Parallel()
	p, _ := settleWorkedExample(t)
	request := p.mia.BuildSettleRequest(p.januaryID)
	zoe := p.replaceKen()

	zoe.SendSettleRequest(p.januaryID, request).RequireError(http.StatusConflict, api.ErrorCodePeriodBeforePairing)
}

func TestSettlePeriodRefusesEarningsThatChangedSinceThePreview(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)
	request := p.mia.BuildSettleRequest(p.januaryID)
	p.ken.LogChoreAt("Dishes", 1, apitest.StartTime)

	p.mia.SendSettleRequest(p.januaryID, request).RequireError(http.StatusConflict, api.ErrorCodeSettlementStale)
}

func TestSettlePeriodRefusesEssentialCostsThatChangedSinceThePreview(t *testing.T) {
	t.Parallel()
	p := createWorkedExample(t)
	request := p.mia.BuildSettleRequest(p.januaryID)
	p.ken.SetEssentialCost(p.ken.UserID, 15_000)

	p.mia.SendSettleRequest(p.januaryID, request).RequireError(http.StatusConflict, api.ErrorCodeSettlementStale)
}

func TestSettlementKeepsItsEssentialCostsAfterTheyChange(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)

	p.mia.SetEssentialCost(p.mia.UserID, 99_000)

	assert.Equal(t, settlement, p.mia.GetSettlement(settlement.ID))
}

func TestSecondConfirmationReturnsTheFirstAndPublishesNothing(t *testing.T) {
	t.Parallel()
	p, first := settleWorkedExample(t)
	request := p.ken.BuildSettleRequest(p.januaryID)
	request.Total = 999

	second := apitest.Decode[api.Settlement](p.ken.SendSettleRequest(p.januaryID, request), http.StatusOK)

	assert.Equal(t, first, second)
	assert.Empty(t, p.server.Events.Take().Changes)
}
