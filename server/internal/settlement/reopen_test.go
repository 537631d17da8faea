package settlement_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
)

func TestReopenRequestWaitsForThePartner(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)

	p.mia.RequestReopen(settlement.ID).RequireStatus(http.StatusOK)

	settlement.ReopenRequestedBy, settlement.CanRequestReopen = &p.mia.UserID, false
	assert.Equal(t, settlement, p.ken.GetSettlement(settlement.ID))
}

func TestRepeatedReopenRequestNotifiesThePartnerOnce(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)

	p.mia.RequestReopen(settlement.ID).RequireStatus(http.StatusOK)
	p.mia.RequestReopen(settlement.ID).RequireStatus(http.StatusOK)

	pushes := p.server.Events.Take().Pushes()
	require.Len(t, pushes, 1)
	assert.Equal(t, api.PushKindReopenRequested, pushes[0].PushKind)
	assert.Equal(t, &p.ken.UserID, pushes[0].PartnerID)
}

func TestReopenRequestRefusesAnOlderSettlement(t *testing.T) {
	t.Parallel()
	p, january := settleWorkedExample(t)
	p.settleFebruary()

	p.mia.RequestReopen(january.ID).RequireError(http.StatusConflict, api.ErrorCodeSettlementNotLatest)
}

func TestHistoryOffersToReopenOnlyTheLatestSettlement(t *testing.T) {
	t.Parallel()
	p, _ := settleWorkedExample(t)
	p.settleFebruary()

	items := p.mia.ListSettlements().Items

	assert.True(t, items[0].CanRequestReopen)
	assert.False(t, items[1].CanRequestReopen)
}

func TestReopenRequestRefusesAReplacedSettlement(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.ReopenSettlement(settlement.ID, p.ken)
	p.mia.SettlePeriod(p.januaryID)

	p.mia.RequestReopen(settlement.ID).RequireError(http.StatusConflict, api.ErrorCodeSettlementNotActive)
}

func TestReopenRequestRefusesASettlementWithAFormerPartner(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.replaceKen()

	p.mia.RequestReopen(settlement.ID).RequireError(http.StatusConflict, api.ErrorCodePartnerRequired)
}

func TestReopenRequestRequiresTheSplit(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.UpdateSettings(api.SettingsRequest{SplitEnabled: new(false)})

	p.mia.RequestReopen(settlement.ID).RequireError(http.StatusConflict, api.ErrorCodeSplitDisabled)
}

func TestApprovalRequiresTheSplit(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.RequestReopen(settlement.ID).RequireStatus(http.StatusOK)
	p.mia.UpdateSettings(api.SettingsRequest{SplitEnabled: new(false)})

	p.ken.ApproveReopenRequest(settlement.ID).RequireError(http.StatusConflict, api.ErrorCodeSplitDisabled)
}

func TestApprovalRefusesTheUsersOwnRequest(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.RequestReopen(settlement.ID).RequireStatus(http.StatusOK)

	p.mia.ApproveReopenRequest(settlement.ID).RequireError(http.StatusForbidden, api.ErrorCodeOwnAction)
}

func TestApprovalRequiresARequest(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)

	p.ken.ApproveReopenRequest(settlement.ID).RequireError(http.StatusConflict, api.ErrorCodeReopenNotRequested)
}

func TestRepeatedApprovalChangesNothing(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.ReopenSettlement(settlement.ID, p.ken)
	p.server.Events.Take()

	p.ken.ApproveReopenRequest(settlement.ID).RequireStatus(http.StatusOK)

	assert.Empty(t, p.server.Events.Take().Changes)
}

func TestPartnerCanDeclineAReopenRequest(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.RequestReopen(settlement.ID).RequireStatus(http.StatusOK)

	p.ken.DismissReopenRequest(settlement.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, settlement, p.mia.GetSettlement(settlement.ID))
	assert.Equal(t, api.ActivityKindReopenDeclined, p.mia.ListActivity()[0].Kind)
}

func TestRequesterCanWithdrawAReopenRequest(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.RequestReopen(settlement.ID).RequireStatus(http.StatusOK)

	p.mia.DismissReopenRequest(settlement.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, settlement, p.ken.GetSettlement(settlement.ID))
	assert.Equal(t, api.ActivityKindReopenCancelled, p.ken.ListActivity()[0].Kind)
}

func TestReopenRequestIsCancelledWhenAnotherSettlementIsConfirmed(t *testing.T) {
	t.Parallel()
	p, january := settleWorkedExample(t)
	p.mia.RequestReopen(january.ID).RequireStatus(http.StatusOK)

	p.settleFebruary()

	p.ken.ApproveReopenRequest(january.ID).RequireError(http.StatusConflict, api.ErrorCodeReopenNotRequested)
}

func TestLeavingCancelsAReopenRequest(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.ken.RequestReopen(settlement.ID).RequireStatus(http.StatusOK)

	p.ken.LeaveHousehold()

	assert.Nil(t, p.mia.GetSettlement(settlement.ID).ReopenRequestedBy)
}
