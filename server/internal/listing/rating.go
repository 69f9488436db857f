package listing

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/store"
)

// RefreshRating stores the totals of the listing's reviews. Call it after adding or removing one.
func RefreshRating(ctx context.Context, tx *store.Tx, listingID uuid.UUID) error {
	// The lock is a statement of its own, so that the totals include a review committed meanwhile.
	if _, err := tx.LockListing(ctx, listingID); err != nil {
		return err
	}
	return tx.RefreshListingRating(ctx, listingID)
}

// BuildRating returns the mean rounded half up to one decimal place, or nil if reviewCount is zero.
func BuildRating(ratingSum, reviewCount int) *api.Rating {
	if reviewCount == 0 {
		return nil
	}
	tenths := (20*ratingSum + reviewCount) / (2 * reviewCount)
	return &api.Rating{Mean: float64(tenths) / 10, Count: reviewCount}
}
