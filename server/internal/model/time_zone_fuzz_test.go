package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"evenkeep/server/internal/model"
)

func FuzzStartOfIsTheFirstInstantOfTheDateInAnyLoadedZone(f *testing.F) {
	for _, name := range []string{"America/Santiago", "America/Havana", "Asia/Tokyo", "Local", "../etc/passwd", ""} {
		f.Add(name, uint16(248))
	}
	f.Fuzz(func(t *testing.T, name string, dayIndex uint16) {
		zone, err := model.LoadTimeZone(name)
		if err != nil {
			return
		}
		date := zone.DateOf(time.Date(2026, time.January, 1+int(dayIndex), 12, 0, 0, 0, time.UTC))

		start := zone.StartOf(date)

		assert.Equal(t, name, zone.String())
		assert.Equal(t, date, zone.DateOf(start))
		assert.Equal(t, date.AddDays(-1), zone.DateOf(start.Add(-time.Microsecond)))
	})
}
