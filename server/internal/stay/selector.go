package stay

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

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

// lockSelectedRequests locks the selected requests and their listings. The caller has locked the row
// of selector.MemberID, which keeps new requests out, and no listing other than selector.ListingID.
func lockSelectedRequests(ctx context.Context, tx *store.Tx, selector Selector) ([]db.StayRequest, error) {
	requestIDs, err := listSelectedIDs(ctx, tx.Queries, selector, tx.Now)
	if err != nil || len(requestIDs) == 0 {
		return nil, err
	}
	requests, err := lockRequests(ctx, tx, requestIDs...)
	// A cancellation for the other party may have committed before the locks were taken.
	return lo.Filter(requests, func(request db.StayRequest, _ int) bool { return selector.matchesState(request, tx.Now) }), err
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
