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

type listingPage = pagination.Page[pagination.TimeKey]

// ListListings returns a page of the listings that pass the filters, newest first.
func (h *Handler) ListListings(ctx context.Context, request api.ListListingsRequestObject) (api.ListListingsResponseObject, error) {
	filter, err := parseListFilter(request.Params)
	if err != nil {
		return nil, err
	}
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}

	viewerID, now := access.GetViewer(ctx).ID, h.Store.Now()
	rows, err := findMatches(ctx, h.Store.Queries, viewerID, filter, page, now)
	if err != nil {
		return nil, err
	}
	listingIDs, nextCursor := pagination.BuildPage(page, rows, func(row db.SearchListingsRow) (uuid.UUID, pagination.TimeKey) {
		return row.ID, pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	items, err := ListSummaries(ctx, h.Store.Queries, viewerID, listingIDs, now)
	if err != nil {
		return nil, err
	}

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

// ListAvailableListings returns the newest listings that pass filter, at most limit of them.
func ListAvailableListings(
	ctx context.Context, queries *db.Queries, viewerID uuid.UUID, filter Filter, limit int, now time.Time,
) ([]api.ListingSummary, error) {
	rows, err := findMatches(ctx, queries, viewerID, filter, listingPage{After: pagination.NewestFirst, RowLimit: limit}, now)
	if err != nil {
		return nil, err
	}
	listingIDs := lo.Map(rows, func(row db.SearchListingsRow, _ int) uuid.UUID { return row.ID })
	return ListSummaries(ctx, queries, viewerID, listingIDs, now)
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
) ([]db.SearchListingsRow, error) {
	if filter.Center == nil {
		return queries.SearchListings(ctx, db.SearchListingsParams{
			ViewerID: viewerID, Now: now,
			CheckIn: filter.CheckIn, CheckOut: filter.CheckOut, Guests: filter.Guests,
			AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
		})
	}
	rows, err := queries.SearchNearbyListings(ctx, db.SearchNearbyListingsParams{
		ViewerID: viewerID, Now: now,
		CheckIn: filter.CheckIn, CheckOut: filter.CheckOut, Guests: filter.Guests, ExcludesOwn: filter.ExcludesOwn,
		CenterLat: filter.Center.Lat, CenterLng: filter.Center.Lng, AtCenterOnly: filter.atCenterOnly,
		AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	return lo.Map(rows, func(row db.SearchNearbyListingsRow, _ int) db.SearchListingsRow {
		return db.SearchListingsRow(row)
	}), err
}
