package explore

import (
	"porchlight/internal/apperror"
	"porchlight/internal/calendar"
	"porchlight/internal/gazetteer"
	"porchlight/internal/geo"
)

// Filter narrows a search. A nil field matches every listing.
type Filter struct {
	// Center selects the listings whose approximate point is within 25 km, nearest first.
	Center *geo.Point
	// CheckIn and CheckOut select the listings that can be requested for these dates.
	CheckIn, CheckOut *calendar.Date
	Guests            *int
	// ExcludesOwn omits the viewer's own listings. It requires Center.
	ExcludesOwn bool
	// atCenterOnly selects the listings whose approximate point equals Center.
	atCenterOnly bool
}

func parseFilter(placeID *int, checkIn, checkOut *calendar.Date, guests *int) (Filter, error) {
	switch {
	case checkIn == nil && checkOut != nil:
		return Filter{}, apperror.NewInvalidField("checkIn", "is required with checkOut")
	case checkIn != nil && (checkOut == nil || *checkOut <= *checkIn):
		return Filter{}, apperror.NewInvalidField("checkOut", "must be after checkIn")
	}
	filter := Filter{CheckIn: checkIn, CheckOut: checkOut, Guests: guests}
	if placeID != nil {
		place, err := gazetteer.ResolvePlaceID(*placeID)
		if err != nil {
			return Filter{}, err
		}
		filter.Center = &geo.Point{Lat: place.Lat, Lng: place.Lng}
	}
	return filter, nil
}
