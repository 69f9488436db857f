// Package clock provides the current time to code whose rules depend on it.
package clock

import "time"

// Clock is a source of the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time at PostgreSQL's precision, so that a stored time equals its source.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
