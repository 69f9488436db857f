package stay

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

var errExpired = apperror.NewConflict(api.ErrorCodeRequestExpired, "request has expired")

// listActions is the state machine's table: the changes that a party may make to a request.
func listActions(request db.StayRequest, partyID uuid.UUID, now time.Time) []api.StayAction {
	if !isUpcoming(request, now) {
		return []api.StayAction{}
	}
	actions := []api.StayAction{api.StayActionCancel}
	if request.Status == db.RequestStatusPending && partyID == request.HostID {
		actions = []api.StayAction{api.StayActionAccept, api.StayActionDecline}
	}
	switch {
	case request.ProposerID == nil:
		return append(actions, api.StayActionProposeDates)
	case *request.ProposerID == partyID:
		return append(actions, api.StayActionWithdrawDates)
	default:
		return append(actions, api.StayActionAcceptDates, api.StayActionDeclineDates)
	}
}

// runAction locks a request of the viewer, calls apply if the action is allowed, and returns the
// changed request. An overdue request is expired instead, and that change is committed.
func (h *Handler) runAction(ctx context.Context, requestID uuid.UUID, action api.StayAction, apply func(*store.Tx, db.StayRequest) error) (api.StayRequest, error) {
	var isExpired bool
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		request, err := lockViewerRequest(ctx, tx, requestID)
		if err != nil {
			return err
		}
		isExpired = getStatus(request, tx.Now) == db.RequestStatusExpired
		switch {
		case request.Status == db.RequestStatusExpired:
			return errExpired
		case isExpired:
			return expireRequest(ctx, tx, request)
		case !slices.Contains(listActions(request, access.GetViewer(ctx).ID, tx.Now), action):
			return newNotAllowedError(action, request)
		default:
			return apply(tx, request)
		}
	})
	if err != nil {
		return api.StayRequest{}, err
	}
	if isExpired {
		return api.StayRequest{}, errExpired
	}
	return h.getDetail(ctx, requestID)
}

func lockViewerRequest(ctx context.Context, tx *store.Tx, requestID uuid.UUID) (db.StayRequest, error) {
	viewerID := access.GetViewer(ctx).ID
	unlocked, err := tx.GetStayRequestOfParty(ctx, db.GetStayRequestOfPartyParams{ID: requestID, ViewerID: viewerID})
	if err != nil {
		return db.StayRequest{}, err
	}
	if _, err := access.LockViewer(ctx, tx, getOtherPartyID(unlocked, viewerID)); err != nil {
		return db.StayRequest{}, err
	}
	requests, err := lockRequests(ctx, tx, requestID)
	if err != nil {
		return db.StayRequest{}, err
	}
	return requests[0], nil
}

func newNotAllowedError(action api.StayAction, request db.StayRequest) error {
	message := fmt.Sprintf("action %s is not allowed for the viewer on this %s request", action, request.Status)
	return apperror.NewConflict(api.ErrorCodeRequestActionNotAllowed, message)
}
