package settlement_test

import (
	"testing"

	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

const (
	earlyFebruary = "2027-02-02T03:00:00Z"
	earlyMarch    = "2027-03-02T03:00:00Z"
)

// pair is a household of Mia and Ken whose first period is January 2027.
type pair struct {
	server    *apitest.Server
	mia, ken  *apitest.Client
	januaryID uuid.UUID
}

// createPair leaves the clock on 11 January.
func createPair(t *testing.T) pair {
	t.Helper()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	return pair{server: server, mia: mia, ken: ken, januaryID: mia.ListPeriods()[0].ID}
}

// createWorkedExample leaves the clock on 2 February, with January open. Mia has essential costs of
// 20,000 and earned 4,000; Ken has 10,000 and earned 10,000.
func createWorkedExample(t *testing.T) pair {
	t.Helper()
	p := createPair(t)
	p.mia.SetEssentialCost(p.mia.UserID, 20_000)
	p.mia.SetEssentialCost(p.ken.UserID, 10_000)
	p.mia.SaveChoreType(uuid.New(), "Garden", 1_000)
	p.mia.LogChore("Garden", 4)
	p.ken.LogChore("Garden", 10)
	p.server.SetTime(earlyFebruary)
	return p
}

// settleWorkedExample settles January at shares of 118,000 and 82,000, then discards the events.
func settleWorkedExample(t *testing.T, edits ...func(pair, *api.SettleRequest)) (pair, api.Settlement) {
	t.Helper()
	p := createWorkedExample(t)
	settlement := p.mia.SettlePeriod(p.januaryID, func(request *api.SettleRequest) {
		for _, edit := range edits {
			edit(p, request)
		}
	})
	p.server.Events.Take()
	return p, settlement
}

// payRentAndGroceries has Mia pay rent of 150,000 and Ken groceries of 50,000.
func payRentAndGroceries(p pair, request *api.SettleRequest) {
	request.BudgetItems = &[]api.BudgetItem{
		{Label: "Rent", Amount: 150_000, PaidBy: &p.mia.UserID},
		{Label: "Groceries", Amount: 50_000, PaidBy: &p.ken.UserID},
	}
}

// settleFebruary moves the clock to 2 March and settles February.
func (p pair) settleFebruary(edits ...func(*api.SettleRequest)) api.Settlement {
	p.server.SetTime(earlyMarch)
	return p.mia.SettlePeriod(p.mia.ListPeriods()[1].ID, edits...)
}

// replaceKen has Ken leave and Zoe join Mia.
func (p pair) replaceKen() (zoe *apitest.Client) {
	p.ken.LeaveHousehold()
	zoe = p.server.SignUp("Zoe")
	zoe.JoinHouseholdOf(p.mia)
	return zoe
}

// swapMemberIndexes has both partners leave and rejoin in turn, so that Ken becomes partner 1.
func (p pair) swapMemberIndexes() {
	zoe := p.replaceKen()
	p.mia.LeaveHousehold()
	p.ken.JoinHouseholdOf(zoe)
	zoe.LeaveHousehold()
	p.mia.JoinHouseholdOf(p.ken)
}
