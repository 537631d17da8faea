package demo

import (
	"context"
	"time"
)

// recentSpan is how far before now today's steps begin, if the day is that old.
const recentSpan = 4 * time.Hour

// planRecentChanges schedules what Home and Activity show first: a deleted and an edited entry,
// today's entries with a thanks, and Ken's new value for cooking, which Mia has not agreed to.
func (h *history) planRecentChanges() {
	mistakeAt := h.getInstant(h.today.AddDays(-3), 19, 10)
	mistakeID := h.planEntry(mistakeAt, ken, trash, 1)
	h.addStep(mistakeAt.Add(2*time.Minute), func(ctx context.Context) error {
		_, err := h.services.Entries.DeleteEntry(ctx, h.scopes[ken], mistakeID, h.clock.Now())
		return err
	})

	laundryAt := h.getInstant(h.today.AddDays(-1), 9, 40)
	laundryID := h.planEntry(laundryAt, mia, laundry, 1)
	h.addStep(laundryAt.Add(2*time.Hour), func(ctx context.Context) error {
		_, err := h.services.Entries.UpdateEntry(ctx, h.scopes[mia], laundryID, h.buildEntryRequest(laundryID, laundry, 2, laundryAt))
		return err
	})

	h.planEntry(h.getInstantToday(5), ken, trash, 1)
	dishesID := h.planEntry(h.getInstantToday(32), mia, dishes, 1)
	h.planThanks(h.getInstantToday(40), ken, dishesID)
	h.planEntry(h.getInstantToday(81), ken, cooking, 1)
	h.addStep(h.getInstantToday(90), func(ctx context.Context) error {
		return h.saveChoreType(ctx, ken, h.choreTypes[cooking].ID, cooking, 350)
	})
}

// getInstantToday returns the instant at percent of the part of recentSpan that lies in today.
func (h *history) getInstantToday(percent time.Duration) time.Time {
	span := min(recentSpan, h.now.Sub(h.TimeZone.StartOf(h.today)))
	return h.now.Add(span*percent/100 - span).Truncate(time.Millisecond)
}
