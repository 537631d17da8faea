package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func getEarningsGraph(user *apitest.Client, query string) api.EarningsGraph {
	return apitest.Decode[api.EarningsGraph](user.Get("/graphs/earnings?"+query), http.StatusOK)
}

// listAmounts returns one member's amount in each bucket.
func listAmounts(graph api.EarningsGraph, memberIndex int) []int64 {
	var amounts []int64
	for _, bucket := range graph.Buckets {
		amounts = append(amounts, bucket.Earnings[memberIndex].Amount)
	}
	return amounts
}

func TestEarningsGraphCoversTheRequestedPage(t *testing.T) {
	t.Parallel()
	// Today is Monday 11 January 2027.
	mia := apitest.NewServer(t).CreateLoneMember()
	tests := []struct {
		query                                              string
		expectedStart, expectedFirstBucketEnd, expectedEnd string
	}{
		{"interval=day", "2027-01-11", "2027-01-11", "2027-01-17"},
		{"interval=day&weekStart=0", "2027-01-10", "2027-01-10", "2027-01-16"},
		{"interval=day&weekStart=2", "2027-01-05", "2027-01-05", "2027-01-11"},
		{"interval=day&pageIndex=2", "2026-12-28", "2026-12-28", "2027-01-03"},
		{"interval=week", "2026-12-07", "2026-12-13", "2027-01-17"},
		{"interval=week&weekStart=6&pageIndex=1", "2026-10-24", "2026-10-30", "2026-12-04"},
		{"interval=month", "2026-08-01", "2026-08-31", "2027-01-31"},
		{"interval=month&pageIndex=1", "2026-02-01", "2026-02-28", "2026-07-31"},
		{"interval=month&pageIndex=1000", "1526-08-01", "1526-08-31", "1527-01-31"},
	}
	for _, test := range tests {
		graph := getEarningsGraph(mia, test.query)

		assert.Equal(t,
			[]string{test.expectedStart, test.expectedFirstBucketEnd, test.expectedEnd},
			[]string{graph.Start.String(), graph.Buckets[0].End.String(), graph.End.String()}, test.query)
	}
}

func TestEarningsGraphSumsEachPartnersEntriesPerBucket(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	mia.LogChore("Laundry", 2)
	mia.LogChoreAt("Dishes", 1, apitest.ParseTime("2027-01-04T03:00:00Z"))
	mia.LogChoreAt("Trash", 1, apitest.ParseTime("2027-01-10T03:00:00Z"))
	ken.LogChore("Cleaning", 1)

	graph := getEarningsGraph(ken, "interval=week")

	assert.Equal(t, []int64{0, 0, 0, 0, 150, 300}, listAmounts(graph, 0))
	assert.Equal(t, []int64{0, 0, 0, 0, 0, 200}, listAmounts(graph, 1))
}

func TestEarningsGraphSplitsDaysAtTheHouseholdsMidnight(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	server.SetTime("2027-01-13T03:00:00Z")
	mia.LogChoreAt("Dishes", 1, apitest.ParseTime("2027-01-11T23:59:59+09:00"))
	mia.LogChoreAt("Cooking", 1, apitest.ParseTime("2027-01-12T00:00:00+09:00"))

	assert.Equal(t, []int64{100, 300, 0, 0, 0, 0, 0}, listAmounts(getEarningsGraph(mia, "interval=day"), 0))
}

func TestEarningsGraphTakesTodayFromTheHouseholdsZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	// It is still Sunday in UTC.
	server.SetTime("2027-01-18T00:30:00+09:00")

	assert.Equal(t, "2027-01-18", getEarningsGraph(mia, "interval=day").Start.String())
}

func TestEarningsGraphFollowsADeletion(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	mia.LogChore("Dishes", 1)
	mia.DeleteEntry(mia.LogChore("Cooking", 1).ID).RequireStatus(http.StatusOK)

	assert.EqualValues(t, 100, listAmounts(getEarningsGraph(mia, "interval=day"), 0)[0])
}

func TestEarningsGraphHasAnEarlierPageOnlyWithEarlierEntries(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	mia.LogChoreAt("Dishes", 1, apitest.ParseTime("2027-01-04T03:00:00Z"))

	assert.True(t, getEarningsGraph(mia, "interval=day").HasEarlierPage)
	assert.False(t, getEarningsGraph(mia, "interval=day&pageIndex=1").HasEarlierPage)
}

func TestEarningsGraphLeavesOutAFormerMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	ken.LogChore("Cooking", 2)
	ken.LeaveHousehold()
	zoe := server.SignUp("Zoe")
	zoe.JoinHouseholdOf(mia)

	today := getEarningsGraph(zoe, "interval=day").Buckets[0]

	assert.Equal(t, []api.MemberAmount{{UserID: mia.UserID}, {UserID: zoe.UserID}}, today.Earnings)
}

func TestEarningsGraphWorksWithTheSplitOff(t *testing.T) {
	t.Parallel()
	mia, _ := apitest.NewServer(t).CreatePairedHousehold()
	mia.UpdateSettings(api.SettingsRequest{SplitEnabled: new(false)})
	mia.LogChore("Dishes", 1)

	assert.EqualValues(t, 100, listAmounts(getEarningsGraph(mia, "interval=day"), 0)[0])
}
