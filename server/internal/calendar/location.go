package calendar

import (
	"sync"
	"time"
	_ "time/tzdata" // The host may have no time zone database.
)

var locationCache sync.Map

// MustLoadLocation is a cached time.LoadLocation. It panics on an unknown name: every time zone comes
// from the bundled gazetteer.
func MustLoadLocation(timeZone string) *time.Location {
	if cached, ok := locationCache.Load(timeZone); ok {
		return cached.(*time.Location)
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		panic(err)
	}
	locationCache.Store(timeZone, location)
	return location
}
