package explore

import (
	"context"
	"math"
	"slices"

	"porchlight/internal/access"
	"porchlight/internal/db"
	"porchlight/internal/geo"
)

// The number of markers that fit side by side on a phone's map.
const (
	maxColumnCount = 9
	maxRowCount    = 13
)

// minCellDegrees is far below the spacing of approximate points. It keeps the cells of empty bounds finite.
const minCellDegrees = 0.0001

type cluster db.ClusterListingsRow

// findClusters groups the listings inside bounds by grid cell, and merges groups whose markers would overlap.
func (h *Handler) findClusters(ctx context.Context, bounds geo.Bounds, filter Filter) ([]cluster, error) {
	params := db.ClusterListingsParams{
		ViewerID: access.GetViewer(ctx).ID, Now: h.Store.Now(),
		CheckIn: filter.CheckIn, CheckOut: filter.CheckOut, Guests: filter.Guests,
		CellWidth:  computeCellSize(bounds.ComputeLngSpan(), maxColumnCount),
		CellHeight: computeCellSize(bounds.North-bounds.South, maxRowCount),
	}
	if filter.Center != nil {
		params.CenterLat, params.CenterLng = &filter.Center.Lat, &filter.Center.Lng
	}

	var clusters []cluster
	for _, part := range bounds.SplitAtAntimeridian() {
		params.South, params.West, params.North, params.East = part.South, part.West, part.North, part.East
		rows, err := h.Store.ClusterListings(ctx, params)
		if err != nil {
			return nil, err
		}
		for _, row := range rows {
			clusters = insertCluster(clusters, cluster(row), bounds.ComputeLngSpan()/maxColumnCount)
		}
	}
	return clusters, nil
}

// computeCellSize returns a power of two, so that the grid stays fixed while the map pans.
func computeCellSize(spanDegrees, maxCellCount float64) float64 {
	return math.Exp2(math.Ceil(math.Log2(max(spanDegrees/maxCellCount, minCellDegrees))))
}

// insertCluster appends added, after merging into it each cluster whose marker it overlaps.
// markerWidth is in degrees of longitude.
func insertCluster(clusters []cluster, added cluster, markerWidth float64) []cluster {
	center := added.getCenter()
	// The Mercator projection stretches latitudes by the inverse of their cosine.
	markerHeight := markerWidth * math.Cos(center.Lat*math.Pi/180)
	index := slices.IndexFunc(clusters, func(other cluster) bool {
		otherCenter := other.getCenter()
		return math.Abs(otherCenter.Lng-center.Lng) < markerWidth && math.Abs(otherCenter.Lat-center.Lat) < markerHeight
	})
	if index < 0 {
		return append(clusters, added)
	}
	merged := mergeClusters(clusters[index], added)
	return insertCluster(slices.Delete(clusters, index, index+1), merged, markerWidth)
}

func mergeClusters(a, b cluster) cluster {
	return cluster{
		ListingCount: a.ListingCount + b.ListingCount,
		South:        min(a.South, b.South),
		West:         min(a.West, b.West),
		North:        max(a.North, b.North),
		East:         max(a.East, b.East),
	}
}

func (c cluster) getCenter() geo.Point {
	return geo.Point{Lat: (c.South + c.North) / 2, Lng: (c.West + c.East) / 2}
}
