package chat

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/realtime"
	"porchlight/internal/store"
)

func (h *Handler) MarkThreadRead(ctx context.Context, request api.MarkThreadReadRequestObject) (api.MarkThreadReadResponseObject, error) {
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := access.LockViewer(ctx, tx); err != nil {
			return err
		}
		reader, err := tx.LockThreadMember(ctx, db.LockThreadMemberParams{ThreadID: request.ThreadID, MemberID: access.GetViewer(ctx).ID})
		if err != nil {
			return err
		}
		// A marker beyond the last message would count future messages as read.
		sequence := min(request.Body.Sequence, reader.LastSequence)
		if sequence <= reader.ReadSequence {
			return nil
		}
		return advanceReadMarker(ctx, tx, reader, sequence)
	})
	return api.MarkThreadRead204Response{}, err
}

func advanceReadMarker(ctx context.Context, tx *store.Tx, reader db.ThreadMember, sequence int) error {
	err := tx.MarkMessagesRead(ctx, db.MarkMessagesReadParams{
		ThreadID: reader.ThreadID, ReaderID: reader.MemberID, PreviousSequence: reader.ReadSequence, Sequence: sequence, Now: tx.Now,
	})
	if err != nil {
		return err
	}
	if err := recountUnreadMessages(ctx, tx, reader.ThreadID, reader.MemberID); err != nil {
		return err
	}
	frame := api.MessageReadFrame{
		Type: api.MessageReadFrameTypeMessageRead, ThreadID: reader.ThreadID, ReaderID: reader.MemberID, Sequence: sequence, ReadAt: tx.Now,
	}
	return realtime.PublishFrame(ctx, tx, frame, reader.MemberID, reader.OtherMemberID)
}

func recountUnreadMessages(ctx context.Context, tx *store.Tx, threadID, memberID uuid.UUID) error {
	if err := tx.RecountUnreadMessages(ctx, db.RecountUnreadMessagesParams{ThreadID: threadID, MemberID: memberID}); err != nil {
		return err
	}
	return realtime.PublishBadgeChange(ctx, tx, memberID)
}
