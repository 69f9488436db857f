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

// previewPage selects the reviews that a listing or a profile shows inline.
var previewPage = pagination.NewFirstPage(pagination.NewestFirst, 3)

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
	reviews, err := getListingPage(ctx, h.Store.Queries, viewerID, request.ListingID, page)
	reviews.SubjectName, reviews.Rating = subject.Title, listing.BuildRating(subject.RatingSum, subject.ReviewCount)
	return api.ListListingReviews200JSONResponse(reviews), err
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
	reviews, err := getMemberPage(ctx, h.Store.Queries, viewerID, request.MemberID, page)
	reviews.SubjectName, reviews.Rating = subject.MemberSummary.Name, listing.BuildRating(subject.RatingSum, subject.ReviewCount)
	return api.ListMemberReviews200JSONResponse(reviews), err
}

// ListNewestOfListing returns the reviews that a listing shows. The caller checks that the viewer may see it.
func ListNewestOfListing(ctx context.Context, queries *db.Queries, viewerID, listingID uuid.UUID) ([]api.Review, error) {
	reviews, err := getListingPage(ctx, queries, viewerID, listingID, previewPage)
	return reviews.Items, err
}

// ListNewestOfMember returns the reviews that a profile shows. The caller checks that the viewer may see it.
func ListNewestOfMember(ctx context.Context, queries *db.Queries, viewerID, subjectID uuid.UUID) ([]api.Review, error) {
	reviews, err := getMemberPage(ctx, queries, viewerID, subjectID, previewPage)
	return reviews.Items, err
}

func getListingPage(ctx context.Context, queries *db.Queries, viewerID, listingID uuid.UUID, page pagination.TimePage) (api.ReviewPage, error) {
	rows, err := queries.ListListingReviews(ctx, db.ListListingReviewsParams{
		ViewerID: viewerID, ListingID: listingID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	return buildReviewPage(viewerID, page, lo.Map(rows, func(row db.ListListingReviewsRow, _ int) reviewRow { return reviewRow(row) })), err
}

func getMemberPage(ctx context.Context, queries *db.Queries, viewerID, subjectID uuid.UUID, page pagination.TimePage) (api.ReviewPage, error) {
	rows, err := queries.ListMemberReviews(ctx, db.ListMemberReviewsParams{
		ViewerID: viewerID, SubjectID: subjectID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	return buildReviewPage(viewerID, page, rows), err
}
