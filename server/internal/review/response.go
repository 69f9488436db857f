package review

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
)

func buildReview(viewerID uuid.UUID, review db.Review, author db.MemberSummary, isByGuest bool) api.Review {
	return api.Review{
		ID:         review.ID,
		Author:     access.BuildMemberSummary(viewerID, author),
		AuthorRole: lo.Ternary(isByGuest, api.StayRoleGuest, api.StayRoleHost),
		Rating:     review.Rating,
		Text:       review.Text,
		CreatedAt:  review.CreatedAt,
	}
}
