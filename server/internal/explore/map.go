package explore

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/geo"
)

var worldBounds = geo.Bounds{South: -90, West: -180, North: 90, East: 180}

// ListMapMarkers returns the markers of the listings that pass the filters inside the bounds.
func (h *Handler) ListMapMarkers(ctx context.Context, request api.ListMapMarkersRequestObject) (api.ListMapMarkersResponseObject, error) {
	params := request.Params
	if params.North < params.South {
		return nil, apperror.NewInvalidField("north", "must not be less than south")
	}
	filter, err := parseFilter(params.PlaceID, params.CheckIn, params.CheckOut, params.Guests)
	if err != nil {
		return nil, err
	}
	bounds := geo.Bounds{South: params.South, West: params.West, North: params.North, East: params.East}
	clusters, err := h.findClusters(ctx, bounds, filter)
	if err != nil {
		return nil, err
	}

	singleListingIDs := lo.FilterMap(clusters, func(cluster cluster, _ int) (uuid.UUID, bool) {
		return cluster.FirstListingID, cluster.ListingCount == 1
	})
	summaries, err := ListSummaries(ctx, h.Store.Queries, access.GetViewer(ctx).ID, singleListingIDs, filter.CheckIn, h.Store.Now())
	if err != nil {
		return nil, err
	}
	markers := lo.Map(summaries, func(summary api.ListingSummary, _ int) api.MapMarker {
		return api.MapMarker{Lat: summary.ApproxLat, Lng: summary.ApproxLng, Count: 1, Listing: &summary}
	})
	for _, cluster := range clusters {
		if cluster.ListingCount > 1 {
			markers = append(markers, buildClusterMarker(cluster))
		}
	}
	return api.ListMapMarkers200JSONResponse(markers), nil
}

// GetMapBounds returns the bounds of every listing in Explore.
func (h *Handler) GetMapBounds(ctx context.Context, _ api.GetMapBoundsRequestObject) (api.GetMapBoundsResponseObject, error) {
	bands, err := h.Store.ListListingBounds(ctx, access.GetViewer(ctx).ID)
	if err != nil {
		return nil, err
	}
	bounds := worldBounds
	if len(bands) > 0 {
		bounds = geo.EnclosePoints(lo.FlatMap(bands, func(band db.ListListingBoundsRow, _ int) []geo.Point {
			return []geo.Point{{Lat: band.South, Lng: band.West}, {Lat: band.North, Lng: band.East}}
		}))
	}
	return api.GetMapBounds200JSONResponse{South: bounds.South, West: bounds.West, North: bounds.North, East: bounds.East}, nil
}

func buildClusterMarker(cluster cluster) api.MapMarker {
	center := cluster.getCenter()
	marker := api.MapMarker{Lat: center.Lat, Lng: center.Lng, Count: cluster.ListingCount}
	if cluster.South != cluster.North || cluster.West != cluster.East {
		marker.Bounds = &api.Bounds{South: cluster.South, West: cluster.West, North: cluster.North, East: cluster.East}
	}
	return marker
}
