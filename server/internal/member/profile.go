package member

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/explore"
	"porchlight/internal/listing"
	"porchlight/internal/review"
)

// GetMemberProfile returns everything that the profile screen shows.
func (h *Handler) GetMemberProfile(ctx context.Context, request api.GetMemberProfileRequestObject) (api.GetMemberProfileResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	row, err := h.Store.GetMemberProfile(ctx, db.GetMemberProfileParams{ViewerID: viewerID, MemberID: request.MemberID})
	if err != nil {
		return nil, err
	}
	listings, err := explore.ListSummaries(ctx, h.Store.Queries, viewerID, row.ListingIds, nil, h.Store.Now())
	if err != nil {
		return nil, err
	}
	reviews := []api.Review{}
	if row.ReviewCount > 0 {
		if reviews, err = review.ListNewestOfMember(ctx, h.Store.Queries, viewerID, request.MemberID); err != nil {
			return nil, err
		}
	}
	return api.GetMemberProfile200JSONResponse{
		Member:      access.BuildMemberSummary(viewerID, row.MemberSummary),
		Hosting:     row.IsHosting,
		Bio:         row.Bio,
		Cohort:      lo.EmptyableToPtr(row.Cohort),
		LinkedinURL: row.LinkedinURL,
		StaysHosted: row.StaysHosted,
		Rating:      listing.BuildRating(row.RatingSum, row.ReviewCount),
		CreatedAt:   row.CreatedAt,
		Listings:    listings,
		Reviews:     reviews,
	}, nil
}
