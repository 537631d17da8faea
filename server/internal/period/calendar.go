// Package period divides a household's time into periods that never overlap or leave a gap.
//
// Periods are created on demand: whoever first needs the current one also creates those that have
// passed. The current period is therefore always the household's latest row.
package period

import (
	"time"

	"cloud.google.com/go/civil"

	"evenkeep/server/api"
	"evenkeep/server/internal/model"
)

// buildFirst returns the cycle that contains the day on which the household was created.
func buildFirst(household model.Household) model.Period {
	start := household.TimeZone.DateOf(household.CreatedAt)
	if household.Schedule.PeriodType == api.PeriodTypeMonthly {
		start = findNextBoundary(household.Schedule, start, start).AddMonths(-1)
	}
	return buildCycle(household, start, household.TimeZone.StartOf(start))
}

// buildNext returns the cycle that follows previous, under the household's present settings.
func buildNext(household model.Household, previous model.Period) model.Period {
	return buildCycle(household, previous.EndDate.AddDays(1), previous.EndsAt)
}

func buildCycle(household model.Household, start civil.Date, startsAt time.Time) model.Period {
	boundary := findNextBoundary(household.Schedule, start, start)
	endsAt := household.TimeZone.StartOf(boundary)
	// After a change of time zone, a very short cycle can be over before the previous one ends.
	for !endsAt.After(startsAt) {
		boundary = findNextBoundary(household.Schedule, start, boundary)
		endsAt = household.TimeZone.StartOf(boundary)
	}
	return model.Period{
		ID:           model.NewID(),
		HouseholdID:  household.ID,
		PeriodType:   household.Schedule.PeriodType,
		StartDate:    start,
		EndDate:      boundary.AddDays(-1),
		DisplayStart: start,
		DisplayEnd:   boundary.AddDays(-1),
		StartsAt:     startsAt,
		EndsAt:       endsAt,
		State:        api.PeriodStateOpen,
	}
}

// buildRescheduled returns current with its end at the first boundary of schedule that is after
// both today and its start. The schedule that the household already has changes nothing.
func buildRescheduled(household model.Household, schedule model.Schedule, current model.Period, now time.Time) model.Period {
	if schedule.Equal(household.Schedule) {
		return current
	}
	after := household.TimeZone.DateOf(now)
	if current.StartDate.After(after) {
		after = current.StartDate
	}
	boundary := findNextBoundary(schedule, current.StartDate, after)
	current.PeriodType = schedule.PeriodType
	if end := boundary.AddDays(-1); end != current.EndDate {
		current.EndDate = end
		current.DisplayEnd = end
		current.EndsAt = household.TimeZone.StartOf(boundary)
	}
	return current
}

// buildEndedEarly returns current cut short at endsAt, and the cycle that begins at that instant.
func buildEndedEarly(household model.Household, current model.Period, endsAt time.Time) (ended, next model.Period) {
	ended = current
	ended.EndsAt = endsAt
	// After a change of time zone, today can be a day outside the period's dates.
	ended.DisplayEnd = clampDate(household.TimeZone.DateOf(endsAt.Add(-time.Microsecond)), current.DisplayStart, current.EndDate)
	next = buildNext(household, ended)
	next.DisplayStart = clampDate(household.TimeZone.DateOf(endsAt), ended.DisplayEnd, next.StartDate)
	return ended, next
}

func clampDate(date, earliest, latest civil.Date) civil.Date {
	switch {
	case date.Before(earliest):
		return earliest
	case date.After(latest):
		return latest
	}
	return date
}

// findNextBoundary returns the first date later than after on which schedule begins a period.
// A days schedule counts from origin, which must not be later than after.
func findNextBoundary(schedule model.Schedule, origin, after civil.Date) civil.Date {
	if schedule.PeriodType == api.PeriodTypeDays {
		cycleCount := after.DaysSince(origin)/schedule.PeriodDays + 1
		return origin.AddDays(cycleCount * schedule.PeriodDays)
	}
	boundary := civil.Date{Year: after.Year, Month: after.Month, Day: schedule.PeriodStartDay}
	if boundary.After(after) {
		return boundary
	}
	return boundary.AddMonths(1)
}
