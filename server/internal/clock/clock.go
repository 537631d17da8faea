// Package clock is the source of the current time, which tests and demo data replace.
package clock

import "time"

// Clock tells the time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the time as PostgreSQL returns it after storing it: in UTC, to the microsecond.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
