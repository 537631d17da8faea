package entry_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func listEntries(client *apitest.Client, query string) api.EntryList {
	return apitest.Decode[api.EntryList](client.Get("/entries?"+query), http.StatusOK)
}

func TestHomeListsLatest20Entries(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	var entries []api.Entry
	for index := range 21 {
		entries = append(entries, mia.LogChoreAt("Dishes", 1, apitest.StartTime.Add(-time.Duration(index)*time.Hour)))
	}

	home := mia.GetHome()

	assert.Equal(t, entries[:20], home.Entries)
	assert.Equal(t, []int64{2100}, listAmounts(home))
}

func TestHomeResetsWhenPeriodEndsUnsettled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	mia.LogChore("Dishes", 1)
	server.SetTime("2027-02-02T00:00:00Z")

	home := mia.GetHome()

	assert.Equal(t, "2027-02-01", home.Period.Start.String())
	assert.Equal(t, []int64{0, 0}, listAmounts(home))
}

func TestHomeDatesTodayInHouseholdZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	server.SetTime("2027-01-29T15:00:00Z")

	home := mia.GetHome()

	assert.Equal(t, []any{"2027-01-30", 540, 1}, []any{home.Today.String(), home.UtcOffsetMinutes, home.Period.DaysLeft})
}

func TestHomeIncludesRequestedEntriesEvenIfDeleted(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	deleted := apitest.Decode[api.Entry](mia.DeleteEntry(mia.LogChore("Dishes", 1).ID), http.StatusOK)

	response := mia.Get("/home?includeEntryIds=" + deleted.ID.String() + "&includeEntryIds=" + uuid.NewString())

	assert.Equal(t, []api.Entry{deleted}, apitest.Decode[api.Home](response, http.StatusOK).IncludedEntries)
}

func TestHomeEarningsMatchItsEntriesDuringWrites(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	request := ken.BuildEntryRequest("Dishes", 1)
	var writer sync.WaitGroup
	defer writer.Wait()
	writer.Go(func() {
		for range 20 {
			request.ID = uuid.New()
			ken.Post("/entries", request)
		}
	})

	for range 30 {
		home := mia.GetHome()

		assert.EqualValues(t, 100*len(home.Entries), home.Earnings[1].Amount)
	}
}

func TestDuePeriodIsOldestOpenPeriodSincePairing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	server.SetTime("2027-02-10T00:00:00Z")
	server.SignUp("Ken").JoinHouseholdOf(mia)
	server.SetTime("2027-05-10T00:00:00Z")

	mia.SettlePeriod(mia.GetHome().DuePeriod.ID)

	assert.Equal(t, "2027-03-01", mia.GetHome().DuePeriod.Start.String())
}

func TestLoneMemberHasNoDuePeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	server.SetTime("2027-02-10T00:00:00Z")

	assert.Nil(t, mia.GetHome().DuePeriod)
}

func TestNoPeriodIsDueWhileSplitIsOff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	server.SetTime("2027-02-10T00:00:00Z")

	mia.UpdateSettings(api.SettingsRequest{SplitEnabled: new(false)})

	assert.Nil(t, mia.GetHome().DuePeriod)
}

func TestListEntriesAppliesEachFilter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	january := mia.LogChore("Dishes", 1)
	server.SetTime("2027-02-10T00:00:00Z")
	dishes, trash := ken.LogChore("Dishes", 1), mia.LogChore("Trash", 1)
	mia.DeleteEntry(mia.LogChore("Trash", 1).ID).RequireStatus(http.StatusOK)

	for query, expectedEntries := range map[string][]api.Entry{
		"":                                      {trash, dishes, january},
		"periodId=" + january.PeriodID.String(): {january},
		"userId=" + mia.UserID.String():         {trash, january},
		"choreTypeId=" + dishes.ChoreTypeID.String():                             {dishes, january},
		"periodId=" + trash.PeriodID.String() + "&userId=" + mia.UserID.String(): {trash},
	} {
		assert.Equal(t, expectedEntries, listEntries(mia, query).Items, query)
	}
}

func TestPagingIsStableWhenEntriesAreAdded(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	for range 4 {
		mia.LogChoreAt("Dishes", 1, apitest.StartTime)
	}
	expectedEntries := listEntries(mia, "").Items

	firstPage := listEntries(mia, "limit=2")
	mia.LogChore("Trash", 1)
	lastPage := listEntries(mia, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, expectedEntries, slices.Concat(firstPage.Items, lastPage.Items))
	assert.Nil(t, lastPage.NextCursor)
}

func TestListEntriesRejectsMalformedCursor(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).CreateLoneMember().Get("/entries?cursor=abc").RequireInvalidField("cursor")
}
