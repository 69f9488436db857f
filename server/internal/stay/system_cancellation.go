package stay

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// PreviewCancellations returns the requests that CancelRequests would cancel, as selector.MemberID sees them.
func PreviewCancellations(ctx context.Context, queries *db.Queries, selector Selector, now time.Time) ([]api.StayRequestSummary, error) {
	requestIDs, err := listSelectedIDs(ctx, queries, selector, now)
	if err != nil {
		return nil, err
	}
	return listSummaries(ctx, queries, db.ListStaySummariesParams{
		ViewerID: selector.MemberID, RequestIds: requestIDs, Now: now, RowLimit: len(requestIDs),
	})
}

// CancelRequests cancels the selected requests, frees their nights and notifies their parties. The
// timeline names no actor, so it does not disclose a block or a suspension.
//
// The caller has locked the row of selector.MemberID, and no listing other than selector.ListingID.
func CancelRequests(ctx context.Context, tx *store.Tx, selector Selector) error {
	requests, err := lockSelectedRequests(ctx, tx, selector)
	if err != nil {
		return err
	}

	for _, request := range requests {
		cancelled := event{eventType: db.StayEventTypeCancelled, notificationType: getCancellationType(request), recipientIDs: getPartyIDs(request)}
		// A member who acts on their own requests has confirmed the list of them. An admin sees only counts.
		if selector.MemberID == access.GetViewer(ctx).ID {
			cancelled.recipientIDs = []uuid.UUID{getOtherPartyID(request, selector.MemberID)}
		}
		if err := changeStatus(ctx, tx, request, cancelled); err != nil {
			return err
		}
	}
	return nil
}
