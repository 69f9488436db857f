// Package listing manages listings, their availability and hosting preferences.
package listing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// Handler implements the operations tagged listing.
type Handler struct {
	Store *store.Store
	// ListOpenRequests returns a listing's pending requests and the stays that have not ended.
	ListOpenRequests func(ctx context.Context, queries *db.Queries, listing db.Listing, now time.Time) ([]api.StayRequestSummary, error)
	// UpdateRequests applies an edit of a listing to its open requests.
	UpdateRequests func(ctx context.Context, tx *store.Tx, previous, updated db.Listing) error
	// CancelRequests cancels a listing's pending requests and upcoming stays.
	CancelRequests func(ctx context.Context, tx *store.Tx, listing db.Listing) error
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
