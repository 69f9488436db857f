// Package gazetteer looks up the world's cities, towns and districts in an embedded extract of
// GeoNames (https://www.geonames.org, CC BY 4.0). The command in ./generate builds the extract.
package gazetteer

import (
	"cmp"
	"math"
	"slices"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/geo"
)

// residentsPerSquareKm is the density from which a town's radius is estimated.
const residentsPerSquareKm = 10000

// FindPlace returns the entry with the given GeoNames ID.
func FindPlace(id int) (api.Place, bool) {
	data := getDataset()
	index, found := slices.BinarySearchFunc(data.places, id, func(place placeRecord, id int) int {
		return cmp.Compare(int(place.id), id)
	})
	if !found {
		return api.Place{}, false
	}
	return data.buildPlace(data.places[index]), true
}

// ResolvePlaceID is FindPlace for the placeId field of a call.
func ResolvePlaceID(id int) (api.Place, error) {
	place, found := FindPlace(id)
	if !found {
		return api.Place{}, apperror.NewInvalidField("placeId", "is not a gazetteer entry")
	}
	return place, nil
}

// FindNearestPlace returns the town whose estimated edge is nearest to the point, so a point inside
// a large city resolves to that city and not to an enclave or a suburb. It never returns a district.
func FindNearestPlace(lat, lng float64) api.Place {
	data := getDataset()
	var nearest placeRecord
	nearestKm := math.Inf(1)
	for _, place := range data.places {
		center := place.getCenter()
		radiusKm := math.Sqrt(float64(place.population) / (math.Pi * residentsPerSquareKm))
		lowerBoundKm := math.Abs(center.Lat-lat)*geo.KmPerDegree - radiusKm
		if place.isDistrict || lowerBoundKm >= nearestKm {
			continue
		}
		if edgeKm := geo.ComputeDistanceKm(center, geo.Point{Lat: lat, Lng: lng}) - radiusKm; edgeKm < nearestKm {
			nearest, nearestKm = place, edgeKm
		}
	}
	return data.buildPlace(nearest)
}
