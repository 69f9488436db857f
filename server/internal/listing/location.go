package listing

import (
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/gazetteer"
	"porchlight/internal/geo"
)

const maxPlaceDistanceKm = 30

// setLocationFields sets the exact point, the approximate point and the town, if input has a location.
func setLocationFields(fields *db.UpdateListingParams, input api.ListingInput) error {
	if input.PlaceID == nil && input.Lat == nil && input.Lng == nil {
		return nil
	}
	if input.PlaceID == nil || input.Lat == nil || input.Lng == nil {
		return apperror.NewInvalidField("placeId", "must be given together with lat and lng")
	}
	place, err := gazetteer.ResolvePlaceID(*input.PlaceID)
	if err != nil {
		return err
	}

	// The town is public, so it depends on the approximate point alone.
	approximate := geo.ApproximatePoint(geo.Point{Lat: *input.Lat, Lng: *input.Lng})
	if geo.ComputeDistanceKm(approximate, geo.Point{Lat: place.Lat, Lng: place.Lng}) > maxPlaceDistanceKm {
		place = gazetteer.FindNearestPlace(approximate.Lat, approximate.Lng)
	}

	fields.Lat, fields.Lng = input.Lat, input.Lng
	fields.ApproxLat, fields.ApproxLng = &approximate.Lat, &approximate.Lng
	fields.PlaceID, fields.City, fields.Country, fields.TimeZone = &place.ID, place.City, place.Country, place.TimeZone
	return nil
}
