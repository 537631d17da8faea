package settlement_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

// correctIncome reopens settlement and confirms it again with another income for Mia.
func correctIncome(p pair, settlement api.Settlement, miaIncome int64) api.Settlement {
	p.mia.ReopenSettlement(settlement.ID, p.ken)
	return p.mia.SettlePeriod(settlement.PeriodID, func(request *api.SettleRequest) {
		request.In1, request.BudgetItems = miaIncome, &settlement.BudgetItems
	})
}

func TestApprovalReopensThePeriodWithItsBoundariesUnchanged(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	settlement := p.mia.SettlePeriod(p.januaryID)
	expectedPeriods := p.mia.ListPeriods()
	expectedPeriods[1].State = api.PeriodStateOpen

	p.mia.ReopenSettlement(settlement.ID, p.ken)

	assert.Equal(t, expectedPeriods, p.mia.ListPeriods())
}

func TestCorrectionOfAnEarlySettlementKeepsThePeriodsEnd(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	settlement := p.mia.SettlePeriod(p.januaryID)
	expectedPeriods := p.mia.ListPeriods()

	correctIncome(p, settlement, 200_000)

	assert.Equal(t, expectedPeriods, p.mia.ListPeriods())
}

func TestCorrectionIsPrefilledWithTheStoredFigures(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t, payRentAndGroceries)
	p.mia.SetEssentialCost(p.mia.UserID, 99_000)
	p.mia.UpdateSettings(api.SettingsRequest{PeriodStartDay: new(25)})
	p.mia.ReopenSettlement(settlement.ID, p.ken)

	preview := p.ken.GetPreview(p.januaryID)

	assert.Equal(t, &settlement.ID, preview.ReopenedSettlementID)
	assert.EqualValues(t, 20_000, preview.Pay1)
	assert.Equal(t, &api.SettlementPrefill{Total: 200_000, In1: 300_000, In2: 200_000, BudgetItems: settlement.BudgetItems}, preview.Prefill)
}

func TestCorrectionAcceptsEditedEssentialCosts(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.ReopenSettlement(settlement.ID, p.ken)

	corrected := p.mia.SettlePeriod(p.januaryID, func(request *api.SettleRequest) { request.Pay1 = 10_000 })

	assert.EqualValues(t, 123_000, corrected.Share1)
}

func TestCorrectionCountsAForgottenChore(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.ReopenSettlement(settlement.ID, p.ken)
	p.ken.LogChoreAt("Cooking", 1, apitest.StartTime)

	assert.EqualValues(t, 10_300, p.mia.SettlePeriod(p.januaryID).Hw2)
}

func TestCorrectionRefusesStaleEarnings(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.ReopenSettlement(settlement.ID, p.ken)
	request := p.mia.BuildSettleRequest(p.januaryID)
	p.ken.LogChoreAt("Cooking", 1, apitest.StartTime)

	p.mia.SendSettleRequest(p.januaryID, request).RequireError(http.StatusConflict, api.ErrorCodeSettlementStale)
}

func TestCorrectionKeepsTheEarlierResultAsReplaced(t *testing.T) {
	t.Parallel()
	p, original := settleWorkedExample(t)

	corrected := correctIncome(p, original, 200_000)

	assert.Equal(t, &original.ID, corrected.ReplacesSettlementID)
	original.State, original.CanRequestReopen = api.SettlementStateReplaced, false
	assert.Equal(t, []api.Settlement{corrected, original}, p.ken.ListSettlements().Items)
}

func TestCorrectionDeductsOnlyWhatWasMarkedAsPaid(t *testing.T) {
	t.Parallel()
	p, original := settleWorkedExample(t)
	p.mia.SetPaid(original.ID, true).RequireStatus(http.StatusOK)

	corrected := correctIncome(p, original, 200_000)

	assert.EqualValues(t, 98_000-118_000, corrected.Outstanding1)
	assert.EqualValues(t, 102_000, corrected.Outstanding2)
}

func TestCorrectionOfAPaidTransferAsksForTheDifference(t *testing.T) {
	t.Parallel()
	p, original := settleWorkedExample(t, payRentAndGroceries)
	p.ken.SetPaid(original.ID, true).RequireStatus(http.StatusOK)

	corrected := correctIncome(p, original, 200_000)

	assert.Equal(t, &api.Transfer{FromUserID: &p.ken.UserID, ToUserID: &p.mia.UserID, Amount: 20_000}, corrected.Transfer)
}

func TestSecondCorrectionDeductsBothEarlierPayments(t *testing.T) {
	t.Parallel()
	p, original := settleWorkedExample(t, payRentAndGroceries)
	p.ken.SetPaid(original.ID, true).RequireStatus(http.StatusOK)
	corrected := correctIncome(p, original, 200_000)
	p.mia.SetPaid(corrected.ID, true).RequireStatus(http.StatusOK)

	restored := correctIncome(p, corrected, 300_000)

	assert.Equal(t, &api.Transfer{FromUserID: &p.mia.UserID, ToUserID: &p.ken.UserID, Amount: 20_000}, restored.Transfer)
}

func TestCorrectionCreditsAPaymentToItsPayerAfterTheIndexesSwap(t *testing.T) {
	t.Parallel()
	p, original := settleWorkedExample(t)
	p.mia.SetPaid(original.ID, true).RequireStatus(http.StatusOK)
	p.swapMemberIndexes()
	p.mia.ReopenSettlement(original.ID, p.ken)

	corrected := p.mia.SettlePeriod(p.januaryID)

	require.Equal(t, &p.mia.UserID, corrected.User2ID)
	assert.EqualValues(t, 118_000, corrected.PreviouslyPaid2)
}

func TestCorrectionAppearsInActivityStepByStep(t *testing.T) {
	t.Parallel()
	p, original := settleWorkedExample(t)

	correctIncome(p, original, 200_000)

	timeline := p.ken.ListActivity()
	assert.Equal(t,
		[]api.ActivityKind{api.ActivityKindSettlementConfirmed, api.ActivityKindReopenApproved, api.ActivityKindReopenRequested},
		[]api.ActivityKind{timeline[0].Kind, timeline[1].Kind, timeline[2].Kind})
}

func TestLeavingDuringACorrectionLetsTheEarlierSettlementStand(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.ReopenSettlement(settlement.ID, p.ken)

	p.ken.LeaveHousehold()

	assert.Equal(t, api.SettlementStateActive, p.mia.GetSettlement(settlement.ID).State)
	assert.Equal(t, api.PeriodStateSettled, p.mia.ListPeriods()[1].State)
}

func TestCancelledCorrectionKeepsItsStoredFigures(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.ReopenSettlement(settlement.ID, p.ken)
	p.mia.LogChoreAt("Cooking", 1, apitest.StartTime)

	p.ken.LeaveHousehold()

	settlement.CanRequestReopen = false
	assert.Equal(t, settlement, p.mia.GetSettlement(settlement.ID))
}

func TestCancelledCorrectionKeepsAnAddedEntryReadOnly(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.ReopenSettlement(settlement.ID, p.ken)
	entry := p.mia.LogChoreAt("Cooking", 1, apitest.StartTime)

	p.ken.LeaveHousehold()

	entry.PeriodSettled = true
	assert.Equal(t, entry, p.mia.GetEntry(entry.ID))
}

func TestDeletingAnAccountDuringACorrectionLetsTheEarlierSettlementStand(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.ReopenSettlement(settlement.ID, p.ken)

	p.ken.DeleteAccount()

	assert.Equal(t, api.SettlementStateActive, p.mia.GetSettlement(settlement.ID).State)
}
