package review

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/db"
	"porchlight/internal/listing"
	"porchlight/internal/store"
)

// RemoveReview hides a review for an admin and takes it out of every rating. The row remains, so
// its author cannot review the request again.
func RemoveReview(ctx context.Context, tx *store.Tx, reviewID uuid.UUID) error {
	// Deleting the listing also locks it before its reviews.
	if err := tx.LockReviewedListing(ctx, reviewID); err != nil {
		return err
	}
	listingID, err := tx.MarkReviewRemoved(ctx, db.MarkReviewRemovedParams{ID: reviewID, Now: tx.Now})
	if err != nil || listingID == nil {
		return err
	}
	return listing.RefreshRating(ctx, tx, *listingID)
}
