package apitest

import (
	"sync/atomic"
	"time"
)

// Today is the date on which every test server's clock starts, at noon UTC.
const Today = "2027-01-15"

// Clock runs at normal speed from a time that the test chooses.
type Clock struct {
	offset atomic.Int64
}

func newClock() *Clock {
	clock := &Clock{}
	clock.Set(time.Date(2027, time.January, 15, 12, 0, 0, 0, time.UTC))
	return clock
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Set moves the clock to a time.
func (c *Clock) Set(now time.Time) {
	c.offset.Store(int64(time.Until(now)))
}

// Advance moves the clock forward. After 15 minutes, clients need RefreshTokens.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
