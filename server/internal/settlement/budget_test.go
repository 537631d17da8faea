package settlement_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func TestItemsPaidByThePartnersGiveOneTransfer(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t, payRentAndGroceries)

	assert.Equal(t, &api.Transfer{FromUserID: &p.ken.UserID, ToUserID: &p.mia.UserID, Amount: 32_000}, settlement.Transfer)
}

func TestJointItemLeavesEachPartnerAnAmountToPayInOrGetBack(t *testing.T) {
	t.Parallel()
	_, settlement := settleWorkedExample(t, func(p pair, request *api.SettleRequest) {
		payRentAndGroceries(p, request)
		(*request.BudgetItems)[1].PaidBy = nil
	})

	assert.EqualValues(t, -32_000, settlement.Outstanding1)
	assert.EqualValues(t, 82_000, settlement.Outstanding2)
	assert.Nil(t, settlement.Transfer)
}

func TestItemsThatEqualTheSharesNeedNoTransfer(t *testing.T) {
	t.Parallel()
	_, settlement := settleWorkedExample(t, func(p pair, request *api.SettleRequest) {
		payRentAndGroceries(p, request)
		(*request.BudgetItems)[0].Amount, (*request.BudgetItems)[1].Amount = 118_000, 82_000
	})

	assert.Nil(t, settlement.Transfer)
}

func TestBudgetItemsMustSumToTotal(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	request := p.mia.BuildSettleRequest(p.januaryID)
	request.BudgetItems = &[]api.BudgetItem{{Label: "Rent", Amount: request.Total - 1}}

	p.mia.SendSettleRequest(p.januaryID, request).RequireInvalidField("budgetItems")
}

func TestBudgetItemMustBePaidByAMember(t *testing.T) {
	t.Parallel()
	p := createPair(t)
	request := p.mia.BuildSettleRequest(p.januaryID)
	request.BudgetItems = &[]api.BudgetItem{{Label: "Rent", Amount: request.Total, PaidBy: new(uuid.New())}}

	p.mia.SendSettleRequest(p.januaryID, request).RequireInvalidField("budgetItems")
}

func TestItemPaidByADeletedAccountDoesNotBecomeJoint(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t, payRentAndGroceries)

	p.ken.DeleteAccount()

	assert.Equal(t, &uuid.Nil, p.mia.GetSettlement(settlement.ID).BudgetItems[1].PaidBy)
}

func TestPaidMarkSetsOnlyTheUsersPart(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)

	p.ken.SetPaid(settlement.ID, true).RequireStatus(http.StatusOK)

	paidAt := p.server.Clock.Now()
	listed := p.mia.ListSettlements().Items[0]
	assert.Nil(t, listed.PaidAt1)
	assert.Equal(t, &paidAt, listed.PaidAt2)
}

func TestPaidMarkCanBeUndone(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.SetPaid(settlement.ID, true).RequireStatus(http.StatusOK)

	p.mia.SetPaid(settlement.ID, false).RequireStatus(http.StatusOK)

	assert.Nil(t, p.mia.GetSettlement(settlement.ID).PaidAt1)
}

func TestPaidMarkOnATransferCountsForBoth(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t, payRentAndGroceries)

	marked := apitest.Decode[api.Settlement](p.mia.SetPaid(settlement.ID, true), http.StatusOK)

	assert.NotNil(t, marked.PaidAt1)
	assert.Equal(t, marked.PaidAt1, marked.PaidAt2)
}

func TestRepeatedPaidMarkIsPublishedOnceWithoutAPush(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)

	p.mia.SetPaid(settlement.ID, true).RequireStatus(http.StatusOK)
	p.mia.SetPaid(settlement.ID, true).RequireStatus(http.StatusOK)

	events := p.server.Events.Take()
	assert.Len(t, events.Changes, 1)
	assert.Empty(t, events.Pushes())
}

func TestPaidMarkIsRefusedDuringACorrection(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.ReopenSettlement(settlement.ID, p.ken)

	p.mia.SetPaid(settlement.ID, true).RequireError(http.StatusConflict, api.ErrorCodeSettlementNotActive)
}
