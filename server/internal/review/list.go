package review

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/listing"
	"porchlight/internal/pagination"
)

const profileReviewCount = 3

func (h *Handler) ListListingReviews(ctx context.Context, request api.ListListingReviewsRequestObject) (api.ListListingReviewsResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	subject, err := h.Store.GetVisibleListingRating(ctx, db.GetVisibleListingRatingParams{ViewerID: viewerID, ListingID: request.ListingID})
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListListingReviews(ctx, db.ListListingReviewsParams{
		ListingID: request.ListingID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	items, nextCursor := pagination.BuildPage(page, rows, func(row db.ListListingReviewsRow) (api.Review, pagination.TimeKey) {
		return buildReview(viewerID, row.Review, row.MemberSummary, true), getSortKey(row.Review)
	})
	return api.ListListingReviews200JSONResponse{
		SubjectName: subject.Title,
		Rating:      listing.BuildRating(subject.RatingSum, subject.ReviewCount),
		Items:       items,
		NextCursor:  nextCursor,
	}, nil
}

func (h *Handler) ListMemberReviews(ctx context.Context, request api.ListMemberReviewsRequestObject) (api.ListMemberReviewsResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	subject, err := h.Store.GetMemberProfile(ctx, db.GetMemberProfileParams{ViewerID: viewerID, MemberID: request.MemberID})
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListMemberReviews(ctx, db.ListMemberReviewsParams{
		SubjectID: request.MemberID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	items, nextCursor := pagination.BuildPage(page, rows, func(row db.ListMemberReviewsRow) (api.Review, pagination.TimeKey) {
		return buildReview(viewerID, row.Review, row.MemberSummary, row.IsByGuest), getSortKey(row.Review)
	})
	return api.ListMemberReviews200JSONResponse{
		SubjectName: subject.MemberSummary.Name,
		Rating:      listing.BuildRating(subject.RatingSum, subject.ReviewCount),
		Items:       items,
		NextCursor:  nextCursor,
	}, nil
}

// ListNewest returns the reviews that a member's profile shows. The caller checks that the viewer
// may see the member.
func ListNewest(ctx context.Context, queries *db.Queries, viewerID, subjectID uuid.UUID) ([]api.Review, error) {
	rows, err := queries.ListMemberReviews(ctx, db.ListMemberReviewsParams{
		SubjectID: subjectID, AfterTime: pagination.NewestFirst.Time, RowLimit: profileReviewCount,
	})
	return lo.Map(rows, func(row db.ListMemberReviewsRow, _ int) api.Review {
		return buildReview(viewerID, row.Review, row.MemberSummary, row.IsByGuest)
	}), err
}

func getSortKey(review db.Review) pagination.TimeKey {
	return pagination.TimeKey{Time: review.CreatedAt, ID: review.ID}
}
