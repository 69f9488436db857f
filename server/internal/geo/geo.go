// Package geo computes with WGS 84 coordinates in degrees, on a spherical Earth.
package geo

import "math"

// KmPerDegree is the length of one degree of latitude.
const KmPerDegree = earthRadiusKm * radiansPerDegree

const (
	earthRadiusKm    = 6371
	radiansPerDegree = math.Pi / 180
	// gridRowCount makes a grid row 0.009 degrees, or 1.0 km, high.
	gridRowCount = 20000
)

// Point has a latitude in [-90, 90] and a longitude in [-180, 180].
type Point struct {
	Lat, Lng float64
}

// ComputeDistanceKm returns the great-circle distance between a and b.
func ComputeDistanceKm(a, b Point) float64 {
	latSine := math.Sin((b.Lat - a.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((b.Lng - a.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(a.Lat*radiansPerDegree)*math.Cos(b.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}

// ApproximatePoint returns the centre of the grid cell that contains exact. Cells are about 1 km
// square at every latitude. The grid is fixed, so repeated calls disclose nothing but the cell.
func ApproximatePoint(exact Point) Point {
	lat := snapToCellCenter(exact.Lat, 180, gridRowCount)
	columnCount := math.Round(2 * gridRowCount * math.Cos(lat*radiansPerDegree))
	return Point{Lat: lat, Lng: snapToCellCenter(exact.Lng, 360, columnCount)}
}

// snapToCellCenter divides [-span/2, span/2] into cellCount cells.
func snapToCellCenter(degrees, span, cellCount float64) float64 {
	cellSize := span / cellCount
	cellIndex := min(math.Floor((degrees+span/2)/cellSize), cellCount-1)
	center := (cellIndex+0.5)*cellSize - span/2
	return math.Round(center*1e5) / 1e5
}
