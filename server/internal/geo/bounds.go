package geo

import (
	"math"
	"slices"
)

// Bounds is a bounding box. West exceeds East when the box crosses the antimeridian.
type Bounds struct {
	South, West, North, East float64
}

// ComputeLngSpan returns the width of the box in degrees.
func (b Bounds) ComputeLngSpan() float64 {
	if b.West > b.East {
		return b.East - b.West + 360
	}
	return b.East - b.West
}

// EnclosePoints returns the narrowest box that contains points, which must not be empty.
func EnclosePoints(points []Point) Bounds {
	bounds := Bounds{South: math.Inf(1), North: math.Inf(-1)}
	longitudes := make([]float64, len(points))
	for index, point := range points {
		bounds.South, bounds.North = min(bounds.South, point.Lat), max(bounds.North, point.Lat)
		longitudes[index] = point.Lng
	}
	slices.Sort(longitudes)

	// The box is the complement of the widest gap between adjacent longitudes.
	bounds.West, bounds.East = longitudes[0], longitudes[len(longitudes)-1]
	for index := 1; index < len(longitudes); index++ {
		if gap := longitudes[index] - longitudes[index-1]; gap > 360-bounds.ComputeLngSpan() {
			bounds.West, bounds.East = longitudes[index], longitudes[index-1]
		}
	}
	return bounds
}

// SplitAtAntimeridian returns one or two boxes that cover b and do not cross the antimeridian.
func (b Bounds) SplitAtAntimeridian() []Bounds {
	if b.West <= b.East {
		return []Bounds{b}
	}
	western, eastern := b, b
	western.East, eastern.West = 180, -180
	return []Bounds{western, eastern}
}
