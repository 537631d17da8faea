package household_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

// listSettleableStarts returns the start date of each period that the pair can settle, newest first.
func listSettleableStarts(client *apitest.Client) []string {
	var starts []string
	for _, period := range client.ListPeriods() {
		if !period.EndedBeforePairing {
			starts = append(starts, period.Start.String())
		}
	}
	return starts
}

// createRejoinedPair has Ken leave on 11 January and rejoin on 10 April. Zoe is Mia's partner from
// 10 February to 10 March.
func createRejoinedPair(t *testing.T) (mia, ken *apitest.Client) {
	t.Helper()
	server := apitest.NewServer(t)
	mia, ken = server.CreatePairedHousehold()
	zoe := server.SignUp("Zoe")
	ken.LeaveHousehold()
	server.SetTime("2027-02-10T00:00:00Z")
	zoe.JoinHouseholdOf(mia)
	server.SetTime("2027-03-10T00:00:00Z")
	zoe.LeaveHousehold()
	server.SetTime("2027-04-10T00:00:00Z")
	ken.JoinHouseholdOf(mia)
	return mia, ken
}

func TestRejoinedPairKeepsOnlyPeriodsThatTheyShared(t *testing.T) {
	t.Parallel()
	_, ken := createRejoinedPair(t)

	assert.Equal(t, []string{"2027-04-01", "2027-01-01"}, listSettleableStarts(ken))
}

func TestRejoinedPairCannotSettlePeriodOfInterimPartner(t *testing.T) {
	t.Parallel()
	_, ken := createRejoinedPair(t)
	february := ken.ListPeriods()[2]

	response := ken.SendSettleRequest(february.ID, api.SettleRequest{Total: 200_000, In1: 300_000})

	response.RequireError(http.StatusConflict, api.ErrorCodePeriodBeforePairing)
}

func TestPeriodOfInterimPartnerIsNotDue(t *testing.T) {
	t.Parallel()
	mia, _ := createRejoinedPair(t)

	mia.SettlePeriod(mia.GetHome().DuePeriod.ID)

	assert.Nil(t, mia.GetHome().DuePeriod)
}

func TestOriginalJoinedAtGivesNewPairNoEarlierPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	zoe := server.SignUp("Zoe")
	ken.LeaveHousehold()
	zoe.JoinHouseholdOf(mia)
	mia.LeaveHousehold()
	server.SetTime("2027-03-10T00:00:00Z")

	ken.JoinHouseholdOf(zoe)

	assert.Equal(t, []string{"2027-03-01"}, listSettleableStarts(ken))
}
