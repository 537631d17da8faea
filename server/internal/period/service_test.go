package period_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func setSkipped(client *apitest.Client, period api.Period, skipped bool) *apitest.Response {
	return client.Put("/periods/"+period.ID.String()+"/skipped", api.PeriodSkippedRequest{Skipped: skipped})
}

func describePeriods(client *apitest.Client) []string {
	var descriptions []string
	for _, period := range client.ListPeriods() {
		descriptions = append(descriptions, fmt.Sprint(period.DisplayStart, " ", period.DisplayEnd, " ", period.State))
	}
	return descriptions
}

func TestPeriodsAdvanceWithCalendar(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()

	server.SetTime("2027-03-10T00:00:00Z")

	assert.Equal(t, []string{"2027-03-01 2027-03-31 open", "2027-02-01 2027-02-28 open", "2027-01-01 2027-01-31 open"}, describePeriods(mia))
}

func TestSimultaneousRequestsCreateNextPeriodOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	server.SetTime("2027-02-10T00:00:00Z")
	getHome := func() *apitest.Response { return mia.Get("/home") }

	responses := apitest.RunConcurrently(getHome, getHome, getHome)

	assert.Equal(t, []int{http.StatusOK, http.StatusOK, http.StatusOK}, apitest.ListStatuses(responses))
	assert.Len(t, mia.ListPeriods(), 2)
}

func TestOnlyPeriodsThatEndWithSplitOffStartOutSkipped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	server.SetTime("2027-02-10T00:00:00Z")
	mia.UpdateSettings(api.SettingsRequest{SplitEnabled: new(false)})
	server.SetTime("2027-04-10T00:00:00Z")

	mia.UpdateSettings(api.SettingsRequest{SplitEnabled: new(true)})

	assert.Equal(t, []string{
		"2027-04-01 2027-04-30 open", "2027-03-01 2027-03-31 skipped", "2027-02-01 2027-02-28 skipped", "2027-01-01 2027-01-31 open",
	}, describePeriods(mia))
}

func TestEarlySettlementLabelsPeriodsWithRealDays(t *testing.T) {
	t.Parallel()
	mia, _ := apitest.NewServer(t).CreatePairedHousehold()

	mia.SettlePeriod(mia.GetHome().Period.ID)

	assert.Equal(t, []string{"2027-01-11 2027-02-28 open", "2027-01-01 2027-01-11 settled"}, describePeriods(mia))
}

func TestEarlySettlementKeepsEntryFromInstanceWithFastClock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	server.SetTime("2027-01-12T00:00:05Z")
	entry := mia.LogChore("Dishes", 1)
	server.SetTime("2027-01-12T00:00:00Z")

	mia.SettlePeriod(entry.PeriodID)

	assert.True(t, mia.ListPeriods()[1].EndsAt.After(entry.DoneAt))
}

func TestPeriodThatEndedBeforePairingIsMarked(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	server.SetTime("2027-02-10T00:00:00Z")

	server.SignUp("Ken").JoinHouseholdOf(mia)

	periods := mia.ListPeriods()
	assert.Equal(t, []bool{false, true}, []bool{periods[0].EndedBeforePairing, periods[1].EndedBeforePairing})
}

func TestSkipIsReversible(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	server.SetTime("2027-02-10T00:00:00Z")
	january := mia.GetHome().DuePeriod

	setSkipped(mia, *january, true).RequireStatus(http.StatusOK)
	require.Nil(t, ken.GetHome().DuePeriod)
	setSkipped(ken, *january, false).RequireStatus(http.StatusOK)

	assert.Equal(t, january, mia.GetHome().DuePeriod)
	assert.Equal(t, []api.ActivityKind{api.ActivityKindPeriodUnskipped, api.ActivityKindPeriodSkipped}, mia.ListActivityKinds()[:2])
}

func TestSkipRejectsCurrentPeriod(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	setSkipped(mia, mia.GetHome().Period, true).RequireError(http.StatusConflict, api.ErrorCodePeriodNotEnded)
}

func TestSkipRejectsSettledPeriod(t *testing.T) {
	t.Parallel()
	mia, _ := apitest.NewServer(t).CreatePairedHousehold()
	january := mia.GetHome().Period
	mia.SettlePeriod(january.ID)

	setSkipped(mia, january, false).RequireError(http.StatusConflict, api.ErrorCodePeriodClosed)
}

func TestSkipRejectsReopenedPeriod(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	january := mia.GetHome().Period
	mia.ReopenSettlement(mia.SettlePeriod(january.ID).ID, ken)

	setSkipped(mia, january, true).RequireError(http.StatusConflict, api.ErrorCodeCorrectionInProgress)
}
