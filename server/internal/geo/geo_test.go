package geo_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/geo"
)

var extremePoints = []geo.Point{
	{Lat: 0, Lng: 0},
	{Lat: 38.7116, Lng: -9.1301},
	{Lat: 78.2232, Lng: 15.6469},
	{Lat: -16.8, Lng: 180},
	{Lat: -16.8, Lng: -180},
	{Lat: 90, Lng: 45},
	{Lat: -90, Lng: -45},
}

func TestDistanceCrossesTheAntimeridian(t *testing.T) {
	t.Parallel()
	assert.InDelta(t, 111.2, geo.ComputeDistanceKm(geo.Point{Lng: 179.5}, geo.Point{Lng: -179.5}), 0.1)
}

func TestApproximatePointIsWithinOneKilometre(t *testing.T) {
	t.Parallel()
	for _, exact := range extremePoints {
		t.Run(fmt.Sprint(exact), func(t *testing.T) {
			assert.Less(t, geo.ComputeDistanceKm(exact, geo.ApproximatePoint(exact)), 0.75)
		})
	}
}

func TestPointsOfOneCellShareTheApproximatePoint(t *testing.T) {
	t.Parallel()
	for _, exact := range extremePoints {
		t.Run(fmt.Sprint(exact), func(t *testing.T) {
			center := geo.ApproximatePoint(exact)
			assert.Equal(t, center, geo.ApproximatePoint(geo.Point{Lat: center.Lat + 0.004, Lng: center.Lng - 0.004}))
		})
	}
}

func TestGridCellsStayOneKilometreWideAtHighLatitude(t *testing.T) {
	t.Parallel()
	center := geo.ApproximatePoint(geo.Point{Lat: 78.2232, Lng: 15.6469})
	adjacentCenter := geo.ApproximatePoint(geo.Point{Lat: center.Lat, Lng: center.Lng + 0.03})

	assert.InDelta(t, 1, geo.ComputeDistanceKm(center, adjacentCenter), 0.01)
}

func TestEnclosePoints(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		points   []geo.Point
		expected geo.Bounds
	}{
		"one point": {
			[]geo.Point{{Lat: 1, Lng: 2}},
			geo.Bounds{South: 1, West: 2, North: 1, East: 2},
		},
		"across the prime meridian": {
			[]geo.Point{{Lat: 52, Lng: 13}, {Lat: 38, Lng: -9}},
			geo.Bounds{South: 38, West: -9, North: 52, East: 13},
		},
		"across the antimeridian": {
			[]geo.Point{{Lat: -36, Lng: 174}, {Lat: -13, Lng: -171}, {Lat: -18, Lng: 178}},
			geo.Bounds{South: -36, West: 174, North: -13, East: -171},
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, geo.EnclosePoints(testCase.points))
		})
	}
}
