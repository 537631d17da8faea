package activity_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func TestActivityShowsValueRaisedAndLowered(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	id := mia.GetChoreType("Dishes").ID

	mia.SaveChoreType(id, "Dishes", 900)
	mia.SaveChoreType(id, "Dishes", 100)

	rows := ken.ListActivity()
	lowered, raised := rows[0], rows[1]
	assert.Equal(t, []int64{100, 900, 900, 100}, []int64{*raised.Before.Amount, *raised.After.Amount, *lowered.Before.Amount, *lowered.After.Amount})
	assert.Equal(t, &mia.UserID, raised.ActorID)
}

func TestActivityShowsEntryBeforeAndAfterEdit(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	entry := mia.LogChore("Dishes", 1)

	mia.EditEntry(entry, func(request *api.EntryRequest) { request.Quantity = 3 }).RequireStatus(http.StatusOK)

	row := ken.ListActivity()[0]
	assert.Equal(t, &entry.ID, row.EntryID)
	assert.Equal(t, api.ActivityValues{ChoreName: new("Dishes"), Quantity: new(1), Amount: new(int64(100)), DoneAt: &entry.DoneAt}, row.Before)
	assert.Equal(t, api.ActivityValues{ChoreName: new("Dishes"), Quantity: new(3), Amount: new(int64(300)), DoneAt: &entry.DoneAt}, row.After)
}

func TestActivityRecordsEachChangeNewestFirst(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	ironing := mia.SaveChoreType(uuid.New(), "Ironing", 120)
	mia.DeleteEntry(mia.LogChore("Ironing", 1).ID).RequireStatus(http.StatusOK)
	mia.RemoveChoreType(ironing.ID)
	mia.SetEssentialCost(ken.UserID, 20_000)
	mia.UpdateSettings(api.SettingsRequest{SplitEnabled: new(false), PeriodStartDay: new(25), Currency: new("USD"), TimeZone: new("UTC")})
	ken.LeaveHousehold()

	assert.Equal(t, []api.ActivityKind{
		api.ActivityKindMemberLeft, api.ActivityKindTimeZoneChanged, api.ActivityKindCurrencyChanged,
		api.ActivityKindScheduleChanged, api.ActivityKindSplitChanged, api.ActivityKindCostChanged,
		api.ActivityKindChoreRemoved, api.ActivityKindEntryDeleted, api.ActivityKindChoreCreated,
		api.ActivityKindMemberJoined, api.ActivityKindHouseholdCreated,
	}, mia.ListActivityKinds())
}

func TestActivityIsDatedInHouseholdZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SetTime("2027-01-11T16:00:00Z")

	row := server.CreateLoneMember().ListActivity()[0]

	assert.Equal(t, "2027-01-12", row.LocalDate.String())
}

func TestNewPartnerSeesActivityFromJoining(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	ken.LeaveHousehold()
	mia.SaveChoreType(uuid.New(), "Ironing", 120)
	sam := server.SignUp("Sam")

	sam.JoinHouseholdOf(mia)

	assert.Equal(t, []api.ActivityKind{api.ActivityKindMemberJoined}, sam.ListActivityKinds())
}

func TestActivityPagesThroughRowsOfOneInstant(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	mia.UpdateSettings(api.SettingsRequest{SplitEnabled: new(false), PeriodStartDay: new(25), Currency: new("USD")})

	firstPage := apitest.Decode[api.ActivityList](mia.Get("/activity?limit=2"), http.StatusOK)
	lastPage := apitest.Decode[api.ActivityList](mia.Get("/activity?limit=2&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, mia.ListActivity(), slices.Concat(firstPage.Items, lastPage.Items))
	assert.Nil(t, lastPage.NextCursor)
}
