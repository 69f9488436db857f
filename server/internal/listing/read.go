package listing

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/gazetteer"
	"porchlight/internal/pagination"
)

func (h *Handler) ListOwnListings(ctx context.Context, request api.ListOwnListingsRequestObject) (api.ListOwnListingsResponseObject, error) {
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListOwnListings(ctx, db.ListOwnListingsParams{
		HostID:    access.GetViewer(ctx).ID,
		Now:       h.Store.Now(),
		AfterTime: page.After.Time,
		AfterID:   page.After.ID,
		RowLimit:  page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	items, nextCursor := pagination.BuildPage(page, rows, func(row db.ListOwnListingsRow) (api.OwnListingSummary, pagination.TimeKey) {
		return buildOwnSummary(row), pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	return api.ListOwnListings200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h *Handler) GetOwnListing(ctx context.Context, request api.GetOwnListingRequestObject) (api.GetOwnListingResponseObject, error) {
	row, err := h.Store.GetOwnListing(ctx, db.GetOwnListingParams{ID: request.ListingID, HostID: access.GetViewer(ctx).ID})
	if err != nil {
		return nil, err
	}
	listing, err := buildOwnListing(ctx, h.Store.Queries, row)
	return api.GetOwnListing200JSONResponse(listing), err
}

func buildOwnSummary(row db.ListOwnListingsRow) api.OwnListingSummary {
	return api.OwnListingSummary{
		ID:                  row.ID,
		Status:              api.ListingStatus(row.Status),
		Title:               row.Title,
		PhotoKey:            lo.EmptyableToPtr(lo.FirstOrEmpty(row.PhotoKeys)),
		PlaceType:           api.PlaceType(row.PlaceType),
		Capacity:            row.Capacity,
		City:                lo.EmptyableToPtr(row.City),
		Rating:              BuildRating(row.RatingSum, row.ReviewCount),
		NextAvailable:       FindNextAvailable(BuildNightRanges(row.RequestableNights), nil),
		PendingRequestCount: row.PendingRequestCount,
	}
}

func buildOwnListing(ctx context.Context, queries *db.Queries, row db.Listing) (api.OwnListing, error) {
	availability, err := listAvailability(ctx, queries, row.ID)
	if err != nil {
		return api.OwnListing{}, err
	}
	bookedNights, err := listBookedNights(ctx, queries, row.ID)
	if err != nil {
		return api.OwnListing{}, err
	}
	listing := api.OwnListing{
		ID:                  row.ID,
		Status:              api.ListingStatus(row.Status),
		Title:               row.Title,
		Description:         row.Description,
		PlaceType:           api.PlaceType(row.PlaceType),
		Capacity:            row.Capacity,
		Rules:               row.Rules,
		PhotoKeys:           row.PhotoKeys,
		Lat:                 row.Lat,
		Lng:                 row.Lng,
		Address:             row.Address,
		ArrivalInstructions: row.ArrivalInstructions,
		CheckInTime:         row.CheckInTime,
		Availability:        availability,
		BookedNights:        bookedNights,
		UpdatedAt:           row.UpdatedAt,
	}
	if place, found := gazetteer.FindPlace(lo.FromPtr(row.PlaceID)); found {
		listing.Place = &place
	}
	return listing, nil
}
