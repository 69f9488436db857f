package listing

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/db"
	"porchlight/internal/store"
)

// RemoveListing unpublishes a listing permanently, for an admin. The caller cancels its requests.
func RemoveListing(ctx context.Context, tx *store.Tx, listingID uuid.UUID) error {
	return tx.SetListingStatus(ctx, db.SetListingStatusParams{ID: listingID, Status: db.ListingStatusRemoved, Now: tx.Now})
}

// EraseMemberData deletes a member's listings and hosting preferences. The caller cancels their
// requests first, and media.EraseMemberData deletes their photos.
func EraseMemberData(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	if err := tx.DeleteHostListings(ctx, memberID); err != nil {
		return err
	}
	return tx.DeleteHostingPreferences(ctx, memberID)
}
