package review

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
)

// reviewRow has the columns that every query for reviews selects.
type reviewRow = db.ListMemberReviewsRow

// FindOwnReview returns the viewer's review of a request, or nil if there is none or an admin removed it.
func FindOwnReview(ctx context.Context, queries *db.Queries, viewerID, requestID uuid.UUID) (*api.Review, error) {
	row, err := queries.GetOwnReview(ctx, db.GetOwnReviewParams{RequestID: requestID, ViewerID: viewerID})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	return new(buildReview(viewerID, reviewRow(row))), err
}

func buildReview(viewerID uuid.UUID, row reviewRow) api.Review {
	return api.Review{
		ID:         row.Review.ID,
		Author:     access.BuildPartySummary(viewerID, row.MemberSummary, row.HasBlock),
		AuthorRole: lo.Ternary(row.IsByGuest, api.StayRoleGuest, api.StayRoleHost),
		Rating:     row.Review.Rating,
		Text:       row.Review.Text,
		CreatedAt:  row.Review.CreatedAt,
	}
}

func buildReviewPage(viewerID uuid.UUID, page pagination.TimePage, rows []reviewRow) api.ReviewPage {
	items, nextCursor := pagination.BuildPage(page, rows, func(row reviewRow) (api.Review, pagination.TimeKey) {
		return buildReview(viewerID, row), pagination.TimeKey{Time: row.Review.CreatedAt, ID: row.Review.ID}
	})
	return api.ReviewPage{Items: items, NextCursor: nextCursor}
}
