package server

import (
	"context"
	"time"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/listing"
	"porchlight/internal/stay"
	"porchlight/internal/store"
)

// newListingHandler passes in the functions of stay, which imports listing.
func newListingHandler(database *store.Store) *listing.Handler {
	return &listing.Handler{
		Store:          database,
		UpdateRequests: stay.ApplyListingEdit,
		ListOpenRequests: func(ctx context.Context, queries *db.Queries, row db.Listing, now time.Time) ([]api.StayRequestSummary, error) {
			selector := stay.Selector{MemberID: row.HostID, ListingID: &row.ID, IncludeInProgress: true}
			return stay.PreviewCancellations(ctx, queries, selector, now)
		},
		CancelRequests: func(ctx context.Context, tx *store.Tx, row db.Listing) error {
			return stay.CancelRequests(ctx, tx, stay.Selector{MemberID: row.HostID, ListingID: &row.ID})
		},
	}
}
