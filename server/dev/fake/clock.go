// Package fake holds the stand-ins that the dev entry and the tests hand to the server.
package fake

import (
	"sync/atomic"
	"time"

	"porchlight/internal/clock"
)

// Clock follows the system clock, except between Set and Reset.
type Clock struct {
	fixedTime atomic.Pointer[time.Time]
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	if fixedTime := c.fixedTime.Load(); fixedTime != nil {
		return *fixedTime
	}
	return clock.System{}.Now()
}

// Set stops the clock at the instant.
func (c *Clock) Set(instant time.Time) {
	c.fixedTime.Store(new(instant.UTC()))
}

// Advance stops the clock at the duration after its current time.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}

// Reset makes the clock follow the system clock again.
func (c *Clock) Reset() {
	c.fixedTime.Store(nil)
}
