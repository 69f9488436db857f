package stay

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// Selector selects the pending requests and upcoming stays of which MemberID is the guest or the host.
type Selector struct {
	MemberID uuid.UUID
	// OtherMemberID, if set, keeps only the requests with that other party.
	OtherMemberID *uuid.UUID
	// ListingID, if set, keeps only the requests for that listing.
	ListingID *uuid.UUID
	// IncludeInProgress adds the stays that have started and not ended.
	IncludeInProgress bool
}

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

// CancelRequests cancels the selected requests, frees their nights and notifies each party other
// than the viewer. The timeline names no actor, so it does not disclose a block or a suspension.
//
// The caller has locked the row of selector.MemberID, which keeps new requests out, and no listing
// other than selector.ListingID.
func CancelRequests(ctx context.Context, tx *store.Tx, selector Selector) error {
	requestIDs, err := listSelectedIDs(ctx, tx.Queries, selector, tx.Now)
	if err != nil {
		return err
	}
	requests, err := lockRequests(ctx, tx, requestIDs...)
	if err != nil {
		return err
	}
	for _, request := range requests {
		// A cancellation for the other party may have committed before the locks were taken.
		if !selector.matchesState(request, tx.Now) {
			continue
		}
		cancelled := event{
			eventType:        db.StayEventTypeCancelled,
			notificationType: getCancellationType(request),
			recipientIDs:     lo.Without(getPartyIDs(request), access.GetViewer(ctx).ID),
		}
		if err := changeStatus(ctx, tx, request, cancelled); err != nil {
			return err
		}
	}
	return nil
}

func listSelectedIDs(ctx context.Context, queries *db.Queries, selector Selector, now time.Time) ([]uuid.UUID, error) {
	requests, err := queries.ListOpenStayRequests(ctx, db.ListOpenStayRequestsParams{
		MemberID: selector.MemberID, OtherMemberID: selector.OtherMemberID, ListingID: selector.ListingID,
	})
	return lo.FilterMap(requests, func(request db.StayRequest, _ int) (uuid.UUID, bool) {
		return request.ID, selector.matchesState(request, now)
	}), err
}

func (s Selector) matchesState(request db.StayRequest, now time.Time) bool {
	return isUpcoming(request, now) || s.IncludeInProgress && isInProgress(request, now)
}
