package chat

import (
	"context"
	"errors"
	"math"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
)

func (h *Handler) GetThread(ctx context.Context, request api.GetThreadRequestObject) (api.GetThreadResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	row, err := h.findOrCreateThread(ctx, viewerID, request.MemberID)
	if err != nil {
		return nil, err
	}
	other := otherMember{summary: row.MemberSummary, isBlockedByViewer: row.IsBlockedByViewer, hasBlockedViewer: row.HasBlockedViewer}
	thread := api.Thread{
		ID: row.ID, Member: other.buildSummary(viewerID), ReadOnlyReason: other.getReadOnlyReason(),
		RequestID: row.RequestID, Requests: []api.StayRequestSummary{},
		ReadSequence: row.ReadSequence, OtherReadSequence: row.OtherReadSequence,
	}
	if thread.ReadOnlyReason != nil && row.LastActivityAt == nil {
		return nil, apperror.ErrNotFound
	}
	thread.Messages, err = h.listMessagesBefore(ctx, row.ID, math.MaxInt32, defaultMessageLimit)
	if err != nil {
		return nil, err
	}
	if row.RequestID != nil {
		thread.Requests, err = h.ListRequests(ctx, h.Store.Queries, viewerID, request.MemberID, h.Store.Now())
	}
	return api.GetThread200JSONResponse(thread), err
}

// findOrCreateThread creates a thread on its first read, because sending needs its ID. It is in
// neither inbox until it has a message or a request.
func (h *Handler) findOrCreateThread(ctx context.Context, viewerID, memberID uuid.UUID) (db.GetThreadWithMemberRow, error) {
	pair := db.GetThreadWithMemberParams{ViewerID: viewerID, MemberID: memberID}
	row, err := h.Store.GetThreadWithMember(ctx, pair)
	if !errors.Is(err, pgx.ErrNoRows) || viewerID == memberID {
		return row, err
	}
	_, err = h.Store.GetVisibleMemberSummary(ctx, db.GetVisibleMemberSummaryParams{ViewerID: viewerID, MemberID: memberID})
	if err != nil {
		return row, err
	}
	_, err = h.Store.FindOrCreateThread(ctx, db.FindOrCreateThreadParams{MemberID: viewerID, OtherMemberID: memberID})
	if err != nil {
		return row, err
	}
	return h.Store.GetThreadWithMember(ctx, pair)
}
