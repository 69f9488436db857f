package chat

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
)

func (h *Handler) ListThreads(ctx context.Context, request api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	viewerID := access.GetViewer(ctx).ID
	rows, err := h.Store.ListThreads(ctx, db.ListThreadsParams{
		ViewerID: viewerID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	items, nextCursor := pagination.BuildPage(page, rows, func(row db.ListThreadsRow) (api.ThreadSummary, pagination.TimeKey) {
		return buildThreadSummary(viewerID, row), pagination.TimeKey{Time: *row.LastActivityAt, ID: row.ThreadID}
	})
	response := api.ListThreads200JSONResponse{Items: items, NextCursor: nextCursor}
	// Each row carries the total, so only an empty page needs a second query.
	if len(rows) > 0 {
		response.UnreadCount = rows[0].TotalUnreadCount
	} else {
		response.UnreadCount, err = h.Store.CountUnreadMessages(ctx, viewerID)
	}
	return response, err
}

func buildThreadSummary(viewerID uuid.UUID, row db.ListThreadsRow) api.ThreadSummary {
	other := otherMember{summary: row.MemberSummary, isBlockedByViewer: row.IsBlockedByViewer, hasBlockedViewer: row.HasBlockedViewer}
	thread := api.ThreadSummary{
		ID: row.ThreadID, Member: other.buildSummary(viewerID), ReadOnlyReason: other.getReadOnlyReason(),
		RequestID: row.RequestID, LastMessageAt: *row.LastActivityAt, UnreadCount: row.UnreadCount,
	}
	if row.MessageID != nil {
		thread.LastMessage = new(buildMessage(db.Message{
			ID: *row.MessageID, ThreadID: row.ThreadID, Sequence: row.LastSequence, SenderID: *row.SenderID,
			ClientID: *row.ClientID, Text: *row.Text, SentAt: *row.SentAt, ReadAt: row.ReadAt, RemovedAt: row.RemovedAt,
		}))
	}
	return thread
}
