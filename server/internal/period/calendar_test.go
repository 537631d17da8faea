package period

import (
	"encoding/json"
	"flag"
	"os"
	"slices"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"evenkeep/server/api"
	"evenkeep/server/internal/model"
)

// TestMain fixes the seed of the property tests. Pass -rapid.seed=0 for a random one.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	m.Run()
}

// unusualZones skip or repeat midnight, shift by half an hour, or are a day apart.
var unusualZones = []string{
	"UTC", "Asia/Tokyo", "America/New_York", "America/Santiago", "America/Havana", "Asia/Beirut", "Africa/Cairo",
	"Atlantic/Azores", "Australia/Lord_Howe", "Pacific/Kiritimati", "Pacific/Pago_Pago",
}

func loadTimeZone(t require.TestingT, name string) model.TimeZone {
	timeZone, err := model.LoadTimeZone(name)
	require.NoError(t, err)
	return timeZone
}

func drawTimeZone(t *rapid.T) model.TimeZone {
	return loadTimeZone(t, rapid.SampledFrom(unusualZones).Draw(t, "timeZone"))
}

func drawSchedule(t *rapid.T) model.Schedule {
	return model.Schedule{
		PeriodType:     rapid.SampledFrom([]api.PeriodType{api.PeriodTypeMonthly, api.PeriodTypeDays}).Draw(t, "periodType"),
		PeriodStartDay: rapid.IntRange(1, 28).Draw(t, "periodStartDay"),
		PeriodDays:     rapid.IntRange(7, 92).Draw(t, "periodDays"),
	}
}

func TestPeriodVectors(t *testing.T) {
	t.Parallel()
	type bounds struct {
		Start, End       civil.Date
		StartsAt, EndsAt time.Time
	}
	var vectors []struct {
		model.Schedule
		Name, TimeZone       string
		HouseholdCreatedDate civil.Date
		DoneAt               time.Time
		Expected             bounds
	}
	encoded, err := os.ReadFile("../../../testdata/periods.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		timeZone := loadTimeZone(t, vector.TimeZone)
		household := model.Household{Schedule: vector.Schedule, TimeZone: timeZone, CreatedAt: timeZone.StartOf(vector.HouseholdCreatedDate)}

		actual := buildFirst(household)
		for actual.HasEnded(vector.DoneAt) {
			actual = buildNext(household, actual)
		}

		assert.Equal(t, vector.Expected, bounds{actual.StartDate, actual.EndDate, actual.StartsAt, actual.EndsAt}, vector.Name)
	}
}

func TestStartOfIsFirstInstantOfEveryDate(t *testing.T) {
	t.Parallel()
	for _, name := range unusualZones {
		timeZone := loadTimeZone(t, name)
		for date := (civil.Date{Year: 2026, Month: time.January, Day: 1}); date.Year < 2029; date = date.AddDays(1) {
			start := timeZone.StartOf(date)

			require.Equal(t, date, timeZone.DateOf(start), name)
			require.Equal(t, date.AddDays(-1), timeZone.DateOf(start.Add(-time.Microsecond)), name)
		}
	}
}

func TestPeriodsNeverOverlapOrLeaveGap(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		now := time.Date(2026, time.January, 1, rapid.IntRange(0, 3*365*24).Draw(t, "hourOffset"), 0, 0, 0, time.UTC)
		household := model.Household{Schedule: drawSchedule(t), TimeZone: drawTimeZone(t), CreatedAt: now}
		var past []model.Period
		current := buildFirst(household)

		t.Repeat(map[string]func(*rapid.T){
			"advance time": func(t *rapid.T) {
				now = now.Add(time.Duration(rapid.IntRange(1, 100*24).Draw(t, "hourCount")) * time.Hour)
				for current.HasEnded(now) {
					past, current = append(past, current), buildNext(household, current)
				}
			},
			"change schedule": func(t *rapid.T) {
				schedule := drawSchedule(t)
				current = buildRescheduled(household, schedule, current, now)
				household.Schedule = schedule
			},
			"change time zone": func(t *rapid.T) { household.TimeZone = drawTimeZone(t) },
			"settle early": func(t *rapid.T) {
				if !now.After(current.StartsAt) {
					t.Skip("the period is empty")
				}
				ended, next := buildEndedEarly(household, current, now)
				past, current = append(past, ended), next
			},
			"": func(t *rapid.T) {
				require.False(t, now.Before(current.StartsAt) || current.HasEnded(now), "current period must contain now")
				requireContiguous(t, slices.Concat(past, []model.Period{current}))
			},
		})
	})
}

func requireContiguous(t *rapid.T, periods []model.Period) {
	for index, period := range periods {
		require.True(t, period.StartsAt.Before(period.EndsAt), "instants of %+v", period)
		require.False(t, period.StartDate.After(period.EndDate), "dates of %+v", period)
		require.False(t, period.DisplayStart.After(period.DisplayEnd), "display dates of %+v", period)
		if index > 0 {
			require.Equal(t, periods[index-1].EndsAt, period.StartsAt)
			require.Equal(t, periods[index-1].EndDate.AddDays(1), period.StartDate)
		}
	}
}
