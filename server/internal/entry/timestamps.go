package entry

import (
	"slices"
	"time"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/model"
)

const (
	// maxClockSkew is how far a phone's doneAt may be ahead of the server.
	maxClockSkew = 5 * time.Minute
	// maxClampedWriteCount bounds the row's size. A phone repeats only its latest writes.
	maxClampedWriteCount = 16
)

// normalizeTime returns instant as PostgreSQL would return it.
func normalizeTime(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Microsecond)
}

// isNewWrite reports whether a write stamped updatedAt wins over stored. A repeat of a clamped write
// is later than the stored timestamp too, so it is recognised by the timestamp that it was sent with.
func isNewWrite(stored model.Entry, updatedAt time.Time) bool {
	updatedAt = normalizeTime(updatedAt)
	return updatedAt.After(stored.UpdatedAt) && !slices.ContainsFunc(stored.ClampedWriteTimes, updatedAt.Equal)
}

// stampWrite sets the entry's updatedAt. A future one is clamped to now, so that a phone with a
// fast clock cannot win over later edits.
func stampWrite(entry *model.Entry, updatedAt, now time.Time) {
	updatedAt = normalizeTime(updatedAt)
	if updatedAt.After(now) {
		writeTimes := append(slices.Clone(entry.ClampedWriteTimes), updatedAt)
		entry.ClampedWriteTimes = writeTimes[max(0, len(writeTimes)-maxClampedWriteCount):]
		updatedAt = now
	}
	// The previous write may have been stamped by an instance whose clock is ahead of this one.
	if updatedAt.After(entry.UpdatedAt) {
		entry.UpdatedAt = updatedAt
	}
}

// resolveDoneAt returns the doneAt to store for an entry that has storedDoneAt, or is new.
func resolveDoneAt(requested, storedDoneAt, now time.Time) (time.Time, error) {
	requested = normalizeTime(requested)
	switch {
	case requested.Equal(storedDoneAt.Truncate(time.Millisecond)):
		// A phone keeps only milliseconds, so this is the stored time sent back.
		return storedDoneAt, nil
	case requested.After(now.Add(maxClockSkew)):
		return time.Time{}, apperror.New(api.ErrorCodeDoneAtFuture, "doneAt must be at most %s ahead of the server's time", maxClockSkew).
			WithField("doneAt")
	case requested.After(now):
		return now, nil
	}
	return requested, nil
}
