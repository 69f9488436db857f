package explore

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/calendar"
	"porchlight/internal/db"
	"porchlight/internal/listing"
)

type summaryRow = db.ListListingSummariesRow

// ListSummaries returns those of listingIDs that are published and that the viewer may see, in order.
// checkIn is the first night that the viewer searches for, if any.
func ListSummaries(
	ctx context.Context, queries *db.Queries, viewerID uuid.UUID, listingIDs []uuid.UUID, checkIn *calendar.Date, now time.Time,
) ([]api.ListingSummary, error) {
	if len(listingIDs) == 0 {
		return []api.ListingSummary{}, nil
	}
	rows, err := queries.ListListingSummaries(ctx, db.ListListingSummariesParams{ViewerID: viewerID, ListingIds: listingIDs, Now: now})
	return buildSummaries(viewerID, rows, checkIn), err
}

func buildSummaries(viewerID uuid.UUID, rows []summaryRow, checkIn *calendar.Date) []api.ListingSummary {
	return lo.Map(rows, func(row summaryRow, _ int) api.ListingSummary { return buildSummary(viewerID, row, checkIn) })
}

func buildSummary(viewerID uuid.UUID, row summaryRow, checkIn *calendar.Date) api.ListingSummary {
	return api.ListingSummary{
		ID:            row.ID,
		Title:         row.Title,
		PhotoKey:      row.CoverPhotoKey,
		PlaceType:     api.PlaceType(row.PlaceType),
		Capacity:      row.Capacity,
		City:          row.City,
		Country:       row.Country,
		ApproxLat:     row.ApproxLat,
		ApproxLng:     row.ApproxLng,
		Host:          access.BuildMemberSummary(viewerID, row.MemberSummary),
		Rating:        listing.BuildRating(row.RatingSum, row.ReviewCount),
		NextAvailable: listing.FindNextAvailable(listing.BuildNightRanges(row.RequestableNights), checkIn),
	}
}
