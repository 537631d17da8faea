package entry_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/event"
)

func listAmounts(home api.Home) []int64 {
	var amounts []int64
	for _, earning := range home.Earnings {
		amounts = append(amounts, earning.Amount)
	}
	return amounts
}

func TestCreateEntryRaisesAuthorEarnings(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()

	mia.LogChore("Laundry", 2)

	assert.Equal(t, []int64{300, 0}, listAmounts(ken.GetHome()))
}

func TestCreateEntryReturnsWhatIsStored(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	created := mia.LogChoreAt("Laundry", 2, apitest.ParseTime("2027-01-10T23:59:59.9999999+09:00"))

	assert.Equal(t, mia.GetEntry(created.ID), created)
}

func TestCreateEntryNotifiesPartner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()

	entry := mia.LogChore("Laundry", 2)

	assert.Equal(t, []event.Change{{
		HouseholdID: entry.HouseholdID, ActorID: mia.UserID, PartnerID: &ken.UserID,
		Type: api.EventTypeEntryCreated, PushKind: api.PushKindCreate, EntryID: &entry.ID, ChoreName: "Laundry",
	}}, server.Events.Take().Pushes())
}

func TestSimultaneousRepeatsMakeOneEntryAndOnePush(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	request := mia.BuildEntryRequest("Dishes", 1)
	create := func() *apitest.Response { return mia.Post("/entries", request) }

	responses := apitest.RunConcurrently(create, create, create)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusOK, http.StatusOK}, apitest.ListStatuses(responses))
	assert.Equal(t, []int64{100, 0}, listAmounts(mia.GetHome()))
	assert.Len(t, server.Events.Take().Pushes(), 1)
}

func TestSecondTapWithLaterTimestampSendsNoPush(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	request := mia.BuildEntryRequest("Dishes", 1)
	mia.Post("/entries", request).RequireStatus(http.StatusCreated)

	request.UpdatedAt = server.Clock.Now()
	mia.Post("/entries", request).RequireStatus(http.StatusOK)

	assert.Len(t, server.Events.Take().Pushes(), 1)
}

func TestRepeatedCreateSucceedsAfterSettlement(t *testing.T) {
	t.Parallel()
	mia, _ := apitest.NewServer(t).CreatePairedHousehold()
	request := mia.BuildEntryRequest("Dishes", 1)
	mia.SettlePeriod(apitest.Decode[api.Entry](mia.Post("/entries", request), http.StatusCreated).PeriodID)

	repeated := apitest.Decode[api.Entry](mia.Post("/entries", request), http.StatusOK)

	assert.True(t, repeated.PeriodSettled)
}

func TestRepeatedCreateDoesNotUndoDeletion(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	request := mia.BuildEntryRequest("Dishes", 1)
	request.UpdatedAt = request.UpdatedAt.Add(time.Hour)
	mia.Post("/entries", request).RequireStatus(http.StatusCreated)
	mia.GetHome()
	mia.DeleteEntry(request.ID).RequireStatus(http.StatusOK)

	repeated := apitest.Decode[api.Entry](mia.Post("/entries", request), http.StatusOK)

	assert.True(t, repeated.Deleted)
}

func TestValueChangeKeepsEarlierEntries(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	entry := mia.LogChore("Dishes", 1)

	mia.SaveChoreType(entry.ChoreTypeID, "Dishes", 200)

	assert.Equal(t, []int64{100}, listAmounts(mia.GetHome()))
}

func TestQueuedEntryTakesValueOfRevisionSeen(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	request := mia.BuildEntryRequest("Dishes", 1)
	ken.SaveChoreType(request.ChoreTypeID, "Dishes", 200)

	entry := apitest.Decode[api.Entry](mia.Post("/entries", request), http.StatusCreated)

	assert.EqualValues(t, 100, entry.ValueSnapshot)
}

func TestCreateEntryRejectsUnknownRevision(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	request := mia.BuildEntryRequest("Dishes", 1)
	request.ChoreTypeRevision = 2

	mia.Post("/entries", request).RequireInvalidField("choreTypeRevision")
}

func TestQueuedEntryArchivesDeletedType(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	request := mia.BuildEntryRequest("Dishes", 1)
	ken.RemoveChoreType(request.ChoreTypeID)

	mia.Post("/entries", request).RequireStatus(http.StatusCreated)

	assert.True(t, ken.GetChoreType("Dishes").Archived)
}

func TestDoneAtUpToFiveMinutesAheadIsClamped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()

	entry := mia.LogChoreAt("Dishes", 1, server.Clock.Now().Add(5*time.Minute))

	assert.Equal(t, server.Clock.Now(), entry.DoneAt)
}

func TestDoneAtBeyondFiveMinutesAheadIsRejected(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	request := mia.BuildEntryRequest("Dishes", 1)
	request.DoneAt = request.DoneAt.Add(5*time.Minute + time.Second)

	mia.Post("/entries", request).RequireError(http.StatusBadRequest, api.ErrorCodeDoneAtFuture)
}

func TestDoneAtBeforeFirstPeriodIsRejected(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	earliestDoneAt := mia.GetAccount().Household.EarliestDoneAt
	request := mia.BuildEntryRequest("Dishes", 1)

	request.DoneAt = earliestDoneAt.Add(-time.Millisecond)
	mia.Post("/entries", request).RequireError(http.StatusBadRequest, api.ErrorCodeDoneAtTooEarly)
	request.DoneAt = earliestDoneAt
	mia.Post("/entries", request).RequireStatus(http.StatusCreated)
}

func TestCreateEntryRejectsSettledPeriod(t *testing.T) {
	t.Parallel()
	mia, _ := apitest.NewServer(t).CreatePairedHousehold()
	request := mia.BuildEntryRequest("Dishes", 1)
	mia.SettlePeriod(mia.GetHome().Period.ID)

	refusal := mia.Post("/entries", request).RequireError(http.StatusConflict, api.ErrorCodePeriodClosed)

	assert.Equal(t, "Period closed.", refusal.Message)
	assert.Empty(t, mia.GetHome().Entries)
}

func TestEntryBelongsToPeriodAndDayOfHouseholdZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	request := mia.BuildEntryRequest("Dishes", 1)
	server.SetTime("2027-02-02T00:00:00Z")

	request.DoneAt = apitest.ParseTime("2027-01-31T15:00:00Z")
	first := apitest.Decode[api.Entry](mia.Post("/entries", request), http.StatusCreated)
	last := mia.LogChoreAt("Dishes", 1, apitest.ParseTime("2027-01-31T14:59:59.999Z"))

	periods := mia.ListPeriods()
	assert.Equal(t, []any{periods[0].ID, "2027-02-01"}, []any{first.PeriodID, first.LocalDate.String()})
	assert.Equal(t, []any{periods[1].ID, "2027-01-31"}, []any{last.PeriodID, last.LocalDate.String()})
}
