// Package listing manages listings, their availability and hosting preferences.
package listing

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// Handler implements the operations tagged listing.
type Handler struct {
	Store *store.Store
}

// changeOwnListing runs change in a transaction that has locked the viewer and their listing.
func (h *Handler) changeOwnListing(ctx context.Context, listingID uuid.UUID, change func(*store.Tx, db.Listing) error) error {
	return h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := access.LockViewer(ctx, tx); err != nil {
			return err
		}
		current, err := tx.LockListing(ctx, listingID)
		if err != nil {
			return err
		}
		if current.HostID != access.GetViewer(ctx).ID {
			return apperror.ErrNotFound
		}
		return change(tx, current)
	})
}
