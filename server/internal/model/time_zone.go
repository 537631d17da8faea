package model

import (
	"database/sql/driver"
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // A container image may have no zone database.

	"cloud.google.com/go/civil"
)

// zoneNamePattern excludes the alternative spellings of a path that time.LoadLocation accepts.
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[\w+-]+)*$`)

// locationsByName caches time.LoadLocation, which parses the zone's rules on each call.
var locationsByName sync.Map

// TimeZone is a valid IANA zone, stored by name.
type TimeZone struct {
	location *time.Location
}

// LoadTimeZone returns the zone with the IANA name.
func LoadTimeZone(name string) (TimeZone, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return TimeZone{location: cached.(*time.Location)}, nil
	}
	if name == "Local" || !zoneNamePattern.MatchString(name) {
		return TimeZone{}, fmt.Errorf("unknown time zone %q", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return TimeZone{}, err
	}
	locationsByName.Store(name, location)
	return TimeZone{location: location}, nil
}

// Location returns the zone's rules.
func (z TimeZone) Location() *time.Location {
	return z.location
}

func (z TimeZone) String() string {
	return z.location.String()
}

// DateOf returns the calendar date of instant in the zone.
func (z TimeZone) DateOf(instant time.Time) civil.Date {
	return civil.DateOf(instant.In(z.location))
}

// StartOf returns the first instant of date, in UTC. A clock change can skip or repeat midnight.
func (z TimeZone) StartOf(date civil.Date) time.Time {
	midnight := date.In(z.location)
	offsetStart, offsetEnd := midnight.ZoneBounds()
	if z.DateOf(midnight).Before(date) {
		return offsetEnd.UTC()
	}
	if previous := offsetStart.Add(-time.Second); z.DateOf(previous) == date {
		_, previousOffset := previous.Zone()
		return date.In(time.FixedZone("", previousOffset)).UTC()
	}
	return midnight.UTC()
}

// Value implements driver.Valuer.
func (z TimeZone) Value() (driver.Value, error) {
	return z.String(), nil
}

// Scan implements sql.Scanner.
func (z *TimeZone) Scan(source any) (err error) {
	name, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan time zone: expected a string, got %T", source)
	}
	*z, err = LoadTimeZone(name)
	return err
}
