package settlement_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func TestHistoryPagesFromTheLastConfirmed(t *testing.T) {
	t.Parallel()
	p, january := settleWorkedExample(t)
	february := p.settleFebruary()

	firstPage := apitest.Decode[api.SettlementList](p.ken.Get("/settlements?limit=1"), http.StatusOK)
	require.NotNil(t, firstPage.NextCursor)
	secondPage := apitest.Decode[api.SettlementList](p.ken.Get("/settlements?limit=1&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, february.ID, firstPage.Items[0].ID)
	assert.Equal(t, january.ID, secondPage.Items[0].ID)
	assert.Nil(t, secondPage.NextCursor)
}

func TestHistoryListsAReplacedSettlementWithoutCountingIt(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	p.mia.ReopenSettlement(settlement.ID, p.ken)
	p.mia.SettlePeriod(p.januaryID)

	history := p.mia.ListSettlements()

	assert.Len(t, history.Items, 2)
	assert.Equal(t, 1, history.TotalCount)
}

func TestHistoryRemainsAfterThePartnerLeaves(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)

	p.ken.LeaveHousehold()

	settlement.CanRequestReopen = false
	assert.Equal(t, []api.Settlement{settlement}, p.mia.ListSettlements().Items)
}

func TestHistoryIsEmptyForANewPartner(t *testing.T) {
	t.Parallel()
	p, _ := settleWorkedExample(t)

	zoe := p.replaceKen()

	assert.Equal(t, api.SettlementList{Items: []api.Settlement{}}, zoe.ListSettlements())
}

func TestOnlyItsPartiesReachASettlement(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	zoe := p.replaceKen()
	otherHouseholdMember, _ := p.server.CreatePairedHousehold()

	for _, user := range []*apitest.Client{zoe, otherHouseholdMember} {
		for _, response := range []*apitest.Response{
			user.Get("/settlements/" + settlement.ID.String()),
			user.SetPaid(settlement.ID, true),
			user.RequestReopen(settlement.ID),
			user.ApproveReopenRequest(settlement.ID),
			user.DismissReopenRequest(settlement.ID),
		} {
			response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		}
	}
}

func TestNewPartnerSeesNoActivityOnAnEarlierSettlement(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)
	zoe := p.replaceKen()

	p.mia.SetPaid(settlement.ID, true).RequireStatus(http.StatusOK)

	assert.Equal(t, api.ActivityKindSettlementPaid, p.mia.ListActivity()[0].Kind)
	assert.Equal(t, api.ActivityKindMemberJoined, zoe.ListActivity()[0].Kind)
}

func TestDeletedAccountLeavesItsSettlementsAnonymous(t *testing.T) {
	t.Parallel()
	p, settlement := settleWorkedExample(t)

	p.mia.DeleteAccount()

	settlement.User1ID, settlement.SettledBy, settlement.CanRequestReopen = nil, nil, false
	assert.Equal(t, settlement, p.ken.GetSettlement(settlement.ID))
}
