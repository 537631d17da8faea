package report_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

// getChoreGraph returns the graph of the current period.
func getChoreGraph(user *apitest.Client) api.ChoreGraph {
	return apitest.Decode[api.ChoreGraph](user.Get("/graphs/chores?periodId="+user.ListPeriods()[0].ID.String()), http.StatusOK)
}

func TestChoreGraphCountsQuantitiesPerPartnerLargestFirst(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	dishes := mia.LogChore("Dishes", 1)
	laundry := mia.LogChore("Laundry", 2)
	ken.LogChore("Laundry", 3)

	graph := getChoreGraph(ken)

	assert.Equal(t, 6, graph.TotalCount)
	assert.Equal(t, []api.ChoreSlice{
		{
			ChoreTypeID: &laundry.ChoreTypeID, Name: new("Laundry"), Count: 5,
			MemberCounts: []api.MemberCount{{UserID: mia.UserID, Count: 2}, {UserID: ken.UserID, Count: 3}},
		},
		{
			ChoreTypeID: &dishes.ChoreTypeID, Name: new("Dishes"), Count: 1,
			MemberCounts: []api.MemberCount{{UserID: mia.UserID, Count: 1}, {UserID: ken.UserID}},
		},
	}, graph.Slices)
}

func TestChoreGraphMergesTypesAfterTheFiveLargest(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	for _, sample := range mia.ListChoreTypes() {
		mia.LogChore(sample.Name, 5)
	}
	mia.LogChore(mia.SaveChoreType(uuid.New(), "Garden", 100).Name, 4)
	ken.LogChore(mia.SaveChoreType(uuid.New(), "Ironing", 100).Name, 3)

	graph := getChoreGraph(mia)

	require.Len(t, graph.Slices, 6)
	assert.Equal(t, api.ChoreSlice{
		Count:        7,
		MemberCounts: []api.MemberCount{{UserID: mia.UserID, Count: 4}, {UserID: ken.UserID, Count: 3}},
	}, graph.Slices[5])
}

func TestChoreGraphLeavesOutOtherPeriods(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	mia.LogChore("Dishes", 1)
	server.SetTime("2027-02-02T03:00:00Z")

	assert.Empty(t, getChoreGraph(mia).Slices)
}

func TestChoreGraphLeavesOutAFormerMember(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	ken.LogChore("Dishes", 1)
	ken.LeaveHousehold()

	assert.Zero(t, getChoreGraph(mia).TotalCount)
}

func TestChoreGraphHidesAnotherHouseholdsPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, stranger := server.CreateLoneMember(), server.CreateLoneMember()

	response := stranger.Get("/graphs/chores?periodId=" + mia.ListPeriods()[0].ID.String())

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestGraphsHomeAndPreviewAgree(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	mia.LogChoreAt("Dishes", 3, apitest.ParseTime("2027-01-01T00:00:00+09:00"))
	mia.SaveChoreType(mia.GetChoreType("Dishes").ID, "Dishes", 200)
	mia.LogChore("Dishes", 1)
	ken.LogChore("Laundry", 2)
	ken.DeleteEntry(ken.LogChore("Cooking", 1).ID).RequireStatus(http.StatusOK)
	expected := []api.MemberAmount{{UserID: mia.UserID, Amount: 500}, {UserID: ken.UserID, Amount: 300}}

	home := mia.GetHome()
	preview := mia.GetPreview(home.Period.ID)

	assert.Equal(t, expected, home.Earnings)
	assert.Equal(t, expected, []api.MemberAmount{{UserID: preview.User1ID, Amount: preview.Hw1}, {UserID: preview.User2ID, Amount: preview.Hw2}})
	assert.Equal(t, expected, getChoreGraph(mia).Earnings)
	assert.Equal(t, expected, getEarningsGraph(mia, "interval=month").Buckets[5].Earnings)
}
