package entry_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/event"
)

func setQuantityAt(quantity int, updatedAt time.Time) func(*api.EntryRequest) {
	return func(request *api.EntryRequest) { request.Quantity, request.UpdatedAt = quantity, updatedAt }
}

func setQuantity(quantity int) func(*api.EntryRequest) {
	return func(request *api.EntryRequest) { request.Quantity = quantity }
}

func setDoneAt(doneAt time.Time) func(*api.EntryRequest) {
	return func(request *api.EntryRequest) { request.DoneAt = doneAt }
}

func deleteEntryAt(client *apitest.Client, entry api.Entry, updatedAt time.Time) api.Entry {
	path := "/entries/" + entry.ID.String() + "?updatedAt=" + updatedAt.Format(time.RFC3339Nano)
	return apitest.Decode[api.Entry](client.Delete(path, nil), http.StatusOK)
}

func TestEditOfQuantityKeepsSnapshot(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	entry := mia.LogChore("Dishes", 1)
	raised := mia.SaveChoreType(entry.ChoreTypeID, "Dishes", 200)

	mia.EditEntry(entry, func(request *api.EntryRequest) { request.Quantity, request.ChoreTypeRevision = 3, raised.Revision })

	assert.Equal(t, []int64{300}, listAmounts(mia.GetHome()))
}

func TestEditOfTypeTakesNewSnapshot(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	entry, cooking := mia.LogChore("Dishes", 1), mia.GetChoreType("Cooking")

	response := mia.EditEntry(entry, func(request *api.EntryRequest) { request.ChoreTypeID = cooking.ID })

	assert.Equal(t, "Cooking", apitest.Decode[api.Entry](response, http.StatusOK).ChoreName)
	assert.Equal(t, []int64{300}, listAmounts(mia.GetHome()))
}

func TestEditOfTimeMovesEarningsToOtherPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	server.SetTime("2027-02-02T00:00:00Z")
	entry := mia.LogChore("Dishes", 1)

	mia.EditEntry(entry, setDoneAt(apitest.StartTime)).RequireStatus(http.StatusOK)

	home := mia.GetHome()
	assert.Equal(t, []int64{0, 0}, listAmounts(home))
	assert.EqualValues(t, 100, mia.GetPreview(home.DuePeriod.ID).Hw1)
}

func TestDoneAtSentBackInMillisecondsIsUnchanged(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	entry := mia.LogChoreAt("Dishes", 1, apitest.ParseTime("2027-01-10T00:00:00.000500Z"))

	response := mia.EditEntry(entry, setDoneAt(entry.DoneAt.Truncate(time.Millisecond)))

	assert.Equal(t, entry.DoneAt, apitest.Decode[api.Entry](response, http.StatusOK).DoneAt)
}

func TestEarlierOrEqualWriteKeepsStoredEntry(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	entry := mia.LogChore("Dishes", 1)

	for _, updatedAt := range []time.Time{entry.UpdatedAt, entry.UpdatedAt.Add(-time.Second)} {
		assert.Equal(t, entry, apitest.Decode[api.Entry](mia.EditEntry(entry, setQuantityAt(5, updatedAt)), http.StatusOK))
		assert.Equal(t, entry, deleteEntryAt(mia, entry, updatedAt))
	}
}

func TestLaterEditWinsOverDeletion(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	entry := mia.LogChore("Dishes", 1)
	mia.DeleteEntry(entry.ID).RequireStatus(http.StatusOK)

	mia.EditEntry(entry, setQuantity(2)).RequireStatus(http.StatusOK)

	assert.Equal(t, []int64{200}, listAmounts(mia.GetHome()))
}

func TestDeleteRemovesEntryFromHome(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	entry := mia.LogChore("Dishes", 1)

	mia.DeleteEntry(entry.ID).RequireStatus(http.StatusOK)

	home := mia.GetHome()
	assert.Empty(t, home.Entries)
	assert.Equal(t, []int64{0}, listAmounts(home))
}

func TestFutureUpdatedAtIsClamped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()

	response := mia.EditEntry(mia.LogChore("Dishes", 1), setQuantityAt(2, server.Clock.Now().Add(time.Hour)))

	assert.Equal(t, server.Clock.Now(), apitest.Decode[api.Entry](response, http.StatusOK).UpdatedAt)
}

func TestUpdatedAtNeverDecreasesOnInstanceWithSlowClock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	entry := mia.LogChoreAt("Dishes", 1, apitest.StartTime.Add(-time.Hour))
	server.Clock.Advance(-time.Second)

	response := mia.EditEntry(entry, setQuantityAt(2, entry.UpdatedAt.Add(time.Millisecond)))

	edited := apitest.Decode[api.Entry](response, http.StatusOK)
	assert.Equal(t, []any{2, entry.UpdatedAt}, []any{edited.Quantity, edited.UpdatedAt})
}

func TestRepeatOfClampedEditDoesNotUndoLaterEdit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	entry, future := mia.LogChore("Dishes", 1), server.Clock.Now().Add(time.Hour)
	mia.EditEntry(entry, setQuantityAt(2, future)).RequireStatus(http.StatusOK)
	mia.EditEntry(entry, setQuantityAt(3, future.Add(time.Second))).RequireStatus(http.StatusOK)

	for _, delay := range []time.Duration{0, 2 * time.Hour} {
		server.Clock.Advance(delay)
		repeated := apitest.Decode[api.Entry](mia.EditEntry(entry, setQuantityAt(2, future)), http.StatusOK)

		assert.Equal(t, 3, repeated.Quantity)
	}
}

func TestEditAfterClockCorrectionIsApplied(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	entry := mia.LogChore("Dishes", 1)
	mia.EditEntry(entry, setQuantityAt(2, server.Clock.Now().Add(time.Hour))).RequireStatus(http.StatusOK)

	response := mia.EditEntry(entry, setQuantityAt(3, server.Clock.Now().Add(time.Second)))

	assert.Equal(t, 3, apitest.Decode[api.Entry](response, http.StatusOK).Quantity)
}

func TestRepeatedWritesAfterSettlementSendNoSecondPush(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	edited, deleted := mia.LogChore("Dishes", 1), mia.LogChore("Trash", 1)
	future := server.Clock.Now().Add(time.Hour)
	sendWrites := func() []event.Change {
		server.Events.Take()
		mia.EditEntry(edited, setQuantityAt(2, future)).RequireStatus(http.StatusOK)
		deleteEntryAt(mia, deleted, future)
		return server.Events.Take().Pushes()
	}
	pushes := sendWrites()
	require.Equal(t, []api.PushKind{api.PushKindEdit, api.PushKindDelete}, []api.PushKind{pushes[0].PushKind, pushes[1].PushKind})
	mia.SettlePeriod(edited.PeriodID)

	assert.Empty(t, sendWrites())
}

func TestSettledEntryIsReadOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	entry := mia.LogChore("Dishes", 1)
	mia.SettlePeriod(entry.PeriodID)

	mia.EditEntry(entry, setQuantity(2)).RequireError(http.StatusConflict, api.ErrorCodePeriodClosed)
	mia.EditEntry(entry, setDoneAt(server.Clock.Now())).RequireError(http.StatusConflict, api.ErrorCodePeriodClosed)
	mia.DeleteEntry(entry.ID).RequireError(http.StatusConflict, api.ErrorCodePeriodClosed)
}

func TestEditRejectsMoveIntoSettledPeriod(t *testing.T) {
	t.Parallel()
	mia, _ := apitest.NewServer(t).CreatePairedHousehold()
	mia.SettlePeriod(mia.GetHome().Period.ID)

	response := mia.EditEntry(mia.LogChore("Dishes", 1), setDoneAt(apitest.StartTime))

	response.RequireError(http.StatusConflict, api.ErrorCodePeriodClosed)
}

func TestOnlyAuthorChangesEntry(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	entry := mia.LogChore("Dishes", 1)

	ken.EditEntry(entry, setQuantity(2)).RequireError(http.StatusForbidden, api.ErrorCodeNotAuthor)
	ken.DeleteEntry(entry.ID).RequireError(http.StatusForbidden, api.ErrorCodeNotAuthor)
}

func TestEditRejectsIDOtherThanPath(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	response := mia.EditEntry(mia.LogChore("Dishes", 1), func(request *api.EntryRequest) { request.ID = uuid.New() })

	response.RequireInvalidField("id")
}
