package auth

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/realtime"
	"porchlight/internal/store"
)

// RevokeSessions signs a member out on every device and closes their sockets.
func RevokeSessions(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	if err := tx.DeleteMemberSessions(ctx, memberID); err != nil {
		return err
	}
	return realtime.PublishRevocation(ctx, tx, memberID)
}

// EraseMemberData deletes a member's passkeys, previous addresses and sessions, and closes their sockets.
func EraseMemberData(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	if err := tx.DeleteMemberPasskeys(ctx, memberID); err != nil {
		return err
	}
	if err := tx.DeleteMemberEmailChangeNotices(ctx, memberID); err != nil {
		return err
	}
	return RevokeSessions(ctx, tx, memberID)
}

func (h *Handler) DeleteCurrentSession(ctx context.Context, _ api.DeleteCurrentSessionRequestObject) (api.DeleteCurrentSessionResponseObject, error) {
	return api.DeleteCurrentSession204Response{}, h.revokeViewerSession(ctx, access.GetViewer(ctx).SessionID)
}

func (h *Handler) DeleteSession(ctx context.Context, request api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, h.revokeViewerSession(ctx, request.SessionID)
}

func (h *Handler) DeleteOtherSessions(ctx context.Context, _ api.DeleteOtherSessionsRequestObject) (api.DeleteOtherSessionsResponseObject, error) {
	viewer := access.GetViewer(ctx)
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		err := tx.DeleteOtherSessions(ctx, db.DeleteOtherSessionsParams{MemberID: viewer.ID, CurrentID: viewer.SessionID})
		if err != nil {
			return err
		}
		return realtime.PublishRevocation(ctx, tx, viewer.ID)
	})
	return api.DeleteOtherSessions204Response{}, err
}

func (h *Handler) revokeViewerSession(ctx context.Context, sessionID uuid.UUID) error {
	viewerID := access.GetViewer(ctx).ID
	return h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := tx.DeleteSession(ctx, db.DeleteSessionParams{ID: sessionID, MemberID: viewerID}); err != nil {
			return err
		}
		return realtime.PublishRevocation(ctx, tx, viewerID)
	})
}
