package explore

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/listing"
	"porchlight/internal/review"
)

// GetListing returns everything that the listing's screen and the request form show.
func (h *Handler) GetListing(ctx context.Context, request api.GetListingRequestObject) (api.GetListingResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	row, err := h.Store.GetListingDetail(ctx, db.GetListingDetailParams{ViewerID: viewerID, ListingID: request.ListingID, Now: h.Store.Now()})
	if err != nil {
		return nil, err
	}
	detail := buildDetail(viewerID, row)

	// Each condition only skips a query that would find nothing.
	if row.ReviewCount > 0 {
		if detail.Reviews, err = review.ListNewestOfListing(ctx, h.Store.Queries, viewerID, row.ID); err != nil {
			return nil, err
		}
	}
	if detail.Host.ID == viewerID || detail.OpenRequest != nil {
		if detail.ExactLocation, err = listing.GetExactLocation(ctx, h.Store.Queries, viewerID, row.ID, h.Store.Now()); err != nil {
			return nil, err
		}
	}
	return api.GetListing200JSONResponse(detail), nil
}

func buildDetail(viewerID uuid.UUID, row db.GetListingDetailRow) api.ListingDetail {
	availableNights := listing.BuildNightRanges(row.RequestableNights)
	return api.ListingDetail{
		ID:                row.ID,
		Title:             row.Title,
		Description:       row.Description,
		Rules:             row.Rules,
		PhotoKey:          lo.FirstOrEmpty(row.PhotoKeys),
		PhotoKeys:         row.PhotoKeys,
		PlaceType:         api.PlaceType(row.PlaceType),
		Capacity:          row.Capacity,
		City:              row.City,
		Country:           row.Country,
		ApproxLat:         row.ApproxLat,
		ApproxLng:         row.ApproxLng,
		Host:              access.BuildMemberSummary(viewerID, row.MemberSummary),
		HostNote:          row.HostNote,
		StaysHosted:       row.StaysHosted,
		Rating:            listing.BuildRating(row.RatingSum, row.ReviewCount),
		Reviews:           []api.Review{},
		AvailableNights:   availableNights,
		NextAvailable:     listing.FindNextAvailable(availableNights, nil),
		EarliestCheckIn:   row.EarliestCheckIn,
		MaxNights:         row.MaxNights,
		UnavailableReason: findUnavailableReason(viewerID, row),
		OpenRequest:       buildOpenRequest(row),
	}
}

func findUnavailableReason(viewerID uuid.UUID, row db.GetListingDetailRow) *api.UnavailableReason {
	switch {
	case row.MemberSummary.ID == viewerID:
		return new(api.UnavailableReasonOwnListing)
	case row.Status == db.ListingStatusPaused:
		return new(api.UnavailableReasonPaused)
	case !row.AcceptingGuests:
		return new(api.UnavailableReasonNotAcceptingGuests)
	case len(row.RequestableNights) == 0:
		return new(api.UnavailableReasonNoAvailableNights)
	default:
		return nil
	}
}

func buildOpenRequest(row db.GetListingDetailRow) *api.OpenRequest {
	if row.RequestID == nil {
		return nil
	}
	return &api.OpenRequest{
		ID:       *row.RequestID,
		Status:   api.RequestStatus(*row.RequestStatus),
		CheckIn:  *row.RequestCheckIn,
		CheckOut: *row.RequestCheckOut,
	}
}
