package chat

import (
	"context"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
)

const defaultMessageLimit = 30

func (h *Handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	after, before := request.Params.AfterSequence, request.Params.BeforeSequence
	if after != nil && before != nil {
		return nil, apperror.NewInvalidField("afterSequence", "cannot be combined with beforeSequence")
	}
	_, err := h.Store.GetThreadMember(ctx, db.GetThreadMemberParams{ThreadID: request.ThreadID, MemberID: access.GetViewer(ctx).ID})
	if err != nil {
		return nil, err
	}

	var page api.MessagePage
	limit := lo.FromPtrOr(request.Params.Limit, defaultMessageLimit)
	if after != nil {
		page.Items, err = h.listMessagesAfter(ctx, request.ThreadID, *after, limit)
	} else {
		page.Items, err = h.listMessagesBefore(ctx, request.ThreadID, lo.FromPtrOr(before, math.MaxInt32), limit)
	}
	return api.ListMessages200JSONResponse(page), err
}

// LoadMessage returns a message without checking who may read it.
func LoadMessage(ctx context.Context, queries *db.Queries, messageID uuid.UUID) (api.Message, error) {
	row, err := queries.GetMessage(ctx, messageID)
	return buildMessage(row), err
}

func (h *Handler) listMessagesBefore(ctx context.Context, threadID uuid.UUID, sequence, limit int) ([]api.Message, error) {
	rows, err := h.Store.ListMessagesBefore(ctx, db.ListMessagesBeforeParams{ThreadID: threadID, Sequence: sequence, RowLimit: limit})
	slices.Reverse(rows)
	return buildMessages(rows), err
}

func (h *Handler) listMessagesAfter(ctx context.Context, threadID uuid.UUID, sequence, limit int) ([]api.Message, error) {
	rows, err := h.Store.ListMessagesAfter(ctx, db.ListMessagesAfterParams{ThreadID: threadID, Sequence: sequence, RowLimit: limit})
	return buildMessages(rows), err
}

func buildMessages(rows []db.Message) []api.Message {
	return lo.Map(rows, func(row db.Message, _ int) api.Message { return buildMessage(row) })
}

func buildMessage(row db.Message) api.Message {
	return api.Message{
		ID: row.ID, ThreadID: row.ThreadID, Sequence: row.Sequence, SenderID: row.SenderID, ClientID: row.ClientID,
		Text: row.Text, SentAt: row.SentAt, ReadAt: row.ReadAt, Removed: row.RemovedAt != nil,
	}
}
