package stay

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

func (h *Handler) AcceptStayRequest(ctx context.Context, call api.AcceptStayRequestRequestObject) (api.AcceptStayRequestResponseObject, error) {
	detail, err := h.runAction(ctx, call.RequestID, api.StayActionAccept, func(tx *store.Tx, request db.StayRequest) error {
		if err := checkAcceptance(ctx, tx, request, getDates(request)); err != nil {
			return err
		}
		accepted := buildViewerEvent(ctx, request, db.StayEventTypeAccepted, db.NotificationTypeRequestAccepted)
		accepted.note = lo.FromPtr(call.Body.Note)
		return changeStatus(ctx, tx, request, accepted)
	})
	return api.AcceptStayRequest200JSONResponse(detail), err
}

func (h *Handler) DeclineStayRequest(ctx context.Context, call api.DeclineStayRequestRequestObject) (api.DeclineStayRequestResponseObject, error) {
	detail, err := h.runAction(ctx, call.RequestID, api.StayActionDecline, func(tx *store.Tx, request db.StayRequest) error {
		declined := buildViewerEvent(ctx, request, db.StayEventTypeDeclined, db.NotificationTypeRequestDeclined)
		declined.note = lo.FromPtr(call.Body.Note)
		return changeStatus(ctx, tx, request, declined)
	})
	return api.DeclineStayRequest200JSONResponse(detail), err
}

func (h *Handler) CancelStayRequest(ctx context.Context, call api.CancelStayRequestRequestObject) (api.CancelStayRequestResponseObject, error) {
	detail, err := h.runAction(ctx, call.RequestID, api.StayActionCancel, func(tx *store.Tx, request db.StayRequest) error {
		cancelled := buildViewerEvent(ctx, request, db.StayEventTypeCancelled, getCancellationType(request))
		cancelled.note = lo.FromPtr(call.Body.Note)
		return changeStatus(ctx, tx, request, cancelled)
	})
	return api.CancelStayRequest200JSONResponse(detail), err
}

func getCancellationType(request db.StayRequest) db.NotificationType {
	if request.Status == db.RequestStatusAccepted {
		return db.NotificationTypeStayCancelled
	}
	return db.NotificationTypeRequestCancelled
}
