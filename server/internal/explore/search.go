package explore

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/geo"
	"porchlight/internal/pagination"
)

// match is a listing's sort key: by DistanceKm in a search with a centre, and otherwise by CreatedAt.
type match struct {
	ID         uuid.UUID
	CreatedAt  time.Time
	DistanceKm float64
}

type listingPage = pagination.Page[match]

var beforeFirstMatch = match{CreatedAt: pagination.NewestFirst.Time, DistanceKm: -1}

// ListListings returns a page of the listings that pass the filters.
func (h *Handler) ListListings(ctx context.Context, request api.ListListingsRequestObject) (api.ListListingsResponseObject, error) {
	filter, err := parseListFilter(request.Params)
	if err != nil {
		return nil, err
	}
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, beforeFirstMatch)
	if err != nil {
		return nil, err
	}

	viewerID, now := access.GetViewer(ctx).ID, h.Store.Now()
	rows, err := findMatches(ctx, h.Store.Queries, viewerID, filter, page, now)
	if err != nil {
		return nil, err
	}
	items, nextCursor := pagination.BuildPage(page, rows, func(row summaryRow) (api.ListingSummary, match) {
		return buildSummary(viewerID, row, filter.CheckIn), match{ID: row.ID, CreatedAt: row.CreatedAt, DistanceKm: row.DistanceKm}
	})

	response := api.ListListings200JSONResponse{Items: items, NextCursor: nextCursor}
	if len(items) == 0 && filter.Center != nil && !filter.atCenterOnly {
		memberCount, err := h.Store.CountNearbyMembers(ctx, db.CountNearbyMembersParams{
			ViewerID: viewerID, CenterLat: filter.Center.Lat, CenterLng: filter.Center.Lng,
		})
		if err != nil {
			return nil, err
		}
		response.NearbyMemberCount = &memberCount
	}
	return response, nil
}

// ListAvailableListings returns the first listings that pass filter, at most limit of them.
func ListAvailableListings(
	ctx context.Context, queries *db.Queries, viewerID uuid.UUID, filter Filter, limit int, now time.Time,
) ([]api.ListingSummary, error) {
	rows, err := findMatches(ctx, queries, viewerID, filter, listingPage{After: beforeFirstMatch, RowLimit: limit}, now)
	return buildSummaries(viewerID, rows, filter.CheckIn), err
}

func parseListFilter(params api.ListListingsParams) (Filter, error) {
	if (params.ApproxLat == nil) != (params.ApproxLng == nil) {
		return Filter{}, apperror.NewInvalidField("approxLat", "and approxLng must be given together")
	}
	filter, err := parseFilter(params.PlaceID, params.CheckIn, params.CheckOut, params.Guests)
	if params.ApproxLat != nil {
		filter.Center, filter.atCenterOnly = &geo.Point{Lat: *params.ApproxLat, Lng: *params.ApproxLng}, true
	}
	return filter, err
}

func findMatches(
	ctx context.Context, queries *db.Queries, viewerID uuid.UUID, filter Filter, page listingPage, now time.Time,
) ([]summaryRow, error) {
	if filter.Center == nil {
		rows, err := queries.SearchListings(ctx, db.SearchListingsParams{
			ViewerID: viewerID, Now: now,
			CheckIn: filter.CheckIn, CheckOut: filter.CheckOut, Guests: filter.Guests,
			AfterTime: page.After.CreatedAt, AfterID: page.After.ID, RowLimit: page.RowLimit,
		})
		return lo.Map(rows, func(row db.SearchListingsRow, _ int) summaryRow { return summaryRow(row) }), err
	}
	rows, err := queries.SearchNearbyListings(ctx, db.SearchNearbyListingsParams{
		ViewerID: viewerID, Now: now,
		CheckIn: filter.CheckIn, CheckOut: filter.CheckOut, Guests: filter.Guests, ExcludesOwn: filter.ExcludesOwn,
		CenterLat: filter.Center.Lat, CenterLng: filter.Center.Lng, AtCenterOnly: filter.atCenterOnly,
		AfterDistanceKm: page.After.DistanceKm, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	return lo.Map(rows, func(row db.SearchNearbyListingsRow, _ int) summaryRow { return summaryRow(row) }), err
}
