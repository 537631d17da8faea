package chore_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func listNames(choreTypes []api.ChoreType) []string {
	var names []string
	for _, choreType := range choreTypes {
		names = append(names, choreType.Name)
	}
	return names
}

func sendChoreType(client *apitest.Client, id uuid.UUID, request api.ChoreTypeRequest) *apitest.Response {
	return client.Put("/chore-types/"+id.String(), request)
}

func TestNewChoreTypeIsListedLast(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()

	mia.SaveChoreType(uuid.New(), "  Ironing　", 120)

	assert.Equal(t, []string{"Dishes", "Laundry", "Cleaning", "Cooking", "Trash", "Ironing"}, listNames(ken.ListChoreTypes()))
}

func TestSaveStoresZeroFalseAndEmptyValues(t *testing.T) {
	t.Parallel()
	mia, id := apitest.NewServer(t).CreateLoneMember(), uuid.New()
	sendChoreType(mia, id, api.ChoreTypeRequest{Name: "Ironing", UnitValue: 120, Note: "Shirts", Active: true, IntervalDays: new(7)}).RequireStatus(http.StatusOK)

	sendChoreType(mia, id, api.ChoreTypeRequest{Name: "Ironing"}).RequireStatus(http.StatusOK)

	saved := mia.GetChoreType("Ironing")
	assert.Zero(t, saved.UnitValue)
	assert.Empty(t, saved.Note)
	assert.False(t, saved.Active)
	assert.Nil(t, saved.IntervalDays)
}

func TestSaveWithoutIconKeepsIcon(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	saved := mia.SaveChoreType(mia.GetChoreType("Dishes").ID, "Dishes", 200)

	assert.Equal(t, api.ChoreIconUtensils, saved.Icon)
}

func TestChangeIncrementsRevision(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	saved := mia.SaveChoreType(mia.GetChoreType("Dishes").ID, "Dishes", 200)

	assert.Equal(t, 2, saved.Revision)
}

func TestRepeatedSaveChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	first := mia.SaveChoreType(uuid.New(), "Ironing", 120)
	server.Events.Take()

	second := mia.SaveChoreType(first.ID, "Ironing", 120)

	assert.Equal(t, first, second)
	assert.Empty(t, server.Events.Take().Changes)
}

func TestLengthsCountCodePoints(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	for _, character := range []string{"🧺", "皿", "é"} {
		name, note := strings.Repeat(character, 30), strings.Repeat(character, 200)

		sendChoreType(mia, uuid.New(), api.ChoreTypeRequest{Name: " " + name + " ", Note: note}).RequireStatus(http.StatusOK)
		sendChoreType(mia, uuid.New(), api.ChoreTypeRequest{Name: name + character}).RequireInvalidField("name")
		sendChoreType(mia, uuid.New(), api.ChoreTypeRequest{Name: name, Note: note + character}).RequireInvalidField("note")
	}
}

func TestSaveRejectsBlankName(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	sendChoreType(mia, uuid.New(), api.ChoreTypeRequest{Name: " \t　"}).RequireInvalidField("name")
}

func TestSimultaneousEditsOfDifferentTypesAreBothKept(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	samples := mia.ListChoreTypes()

	apitest.RunConcurrently(
		func() *apitest.Response { return sendChoreType(mia, samples[0].ID, api.ChoreTypeRequest{Name: "Pots"}) },
		func() *apitest.Response {
			return sendChoreType(ken, samples[1].ID, api.ChoreTypeRequest{Name: "Towels"})
		},
	)

	assert.Equal(t, []string{"Pots", "Towels", "Cleaning", "Cooking", "Trash"}, listNames(mia.ListChoreTypes()))
}

func TestReorderPutsOmittedTypesLastAndIgnoresUnknownIDs(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	samples := mia.ListChoreTypes()

	request := api.ReorderChoreTypesRequest{Ids: []uuid.UUID{samples[4].ID, uuid.New(), samples[2].ID, samples[4].ID}}
	mia.Put("/chore-types", request).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Trash", "Cleaning", "Dishes", "Laundry", "Cooking"}, listNames(ken.ListChoreTypes()))
}

func TestRemoveDeletesTypeWithoutEntries(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	mia.RemoveChoreType(mia.GetChoreType("Dishes").ID)

	assert.NotContains(t, listNames(mia.ListChoreTypes()), "Dishes")
}

func TestRemoveArchivesTypeWithEntries(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	mia.RemoveChoreType(mia.LogChore("Dishes", 1).ChoreTypeID)

	assert.True(t, mia.GetChoreType("Dishes").Archived)
}

func TestRestoreListsArchivedType(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	id := mia.LogChore("Dishes", 1).ChoreTypeID
	mia.RemoveChoreType(id)

	mia.Post("/chore-types/"+id.String()+"/restore", nil).RequireStatus(http.StatusOK)

	assert.False(t, mia.GetChoreType("Dishes").Archived)
}

func TestRestoreRejectsDeletedType(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	id := mia.GetChoreType("Dishes").ID
	mia.RemoveChoreType(id)

	mia.Post("/chore-types/"+id.String()+"/restore", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSaveListsTypeThatPartnerDeleted(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	id := mia.GetChoreType("Dishes").ID
	ken.RemoveChoreType(id)

	mia.SaveChoreType(id, "Pots", 100)

	assert.Contains(t, listNames(ken.ListChoreTypes()), "Pots")
}

func TestLastDoneDateIsLatestEntryThatIsNotDeleted(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	ken.LogChoreAt("Dishes", 1, apitest.ParseTime("2027-01-08T00:30:00+09:00"))
	mia.LogChoreAt("Dishes", 1, apitest.ParseTime("2027-01-05T12:00:00+09:00"))
	mia.DeleteEntry(mia.LogChore("Dishes", 1).ID).RequireStatus(http.StatusOK)

	assert.Equal(t, &civil.Date{Year: 2027, Month: time.January, Day: 8}, mia.GetChoreType("Dishes").LastDoneDate)
	assert.Nil(t, mia.GetChoreType("Trash").LastDoneDate)
}

func TestRecentOwnCountCoversOwnEntriesOfTwoPeriods(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	for _, instant := range []string{"2027-01-20T00:00:00Z", "2027-02-20T00:00:00Z", "2027-03-20T00:00:00Z"} {
		server.SetTime(instant)
		mia.LogChore("Dishes", 5)
		ken.LogChore("Dishes", 1)
	}

	assert.Equal(t, 2, mia.GetChoreType("Dishes").RecentOwnCount)
}
