package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/notification"
	"porchlight/internal/realtime"
	"porchlight/internal/store"
)

var (
	errReadOnly       = apperror.NewConflict(api.ErrorCodeThreadReadOnly, "thread is read-only")
	errClientIDReused = apperror.NewInvalidField("clientId", "was already used in another thread")
)

// SendMessage commits a message from the viewer. A retry with the same clientId returns the original
// message and has no other effect, even if the thread has become read-only.
func (h *Handler) SendMessage(ctx context.Context, frame api.MessageSendFrame) (api.Message, error) {
	var message db.Message
	err := h.Store.Transact(ctx, func(tx *store.Tx) (err error) {
		message, err = findOrCreateMessage(ctx, tx, frame)
		return err
	})
	return buildMessage(message), err
}

func findOrCreateMessage(ctx context.Context, tx *store.Tx, frame api.MessageSendFrame) (db.Message, error) {
	senderID := access.GetViewer(ctx).ID
	recipient, err := lockBothMembers(ctx, tx, frame.ThreadID, senderID)
	if err != nil {
		return db.Message{}, err
	}
	if recipient.Status != db.MemberStatusApproved {
		return findOriginalMessage(ctx, tx, frame, senderID)
	}
	// IDs in time order keep the inserts into the primary key on one page.
	message, err := tx.CreateMessage(ctx, db.CreateMessageParams{
		ID: uuid.Must(uuid.NewV7()), ThreadID: frame.ThreadID, SenderID: senderID, RecipientID: recipient.ID,
		ClientID: frame.ClientID, Text: frame.Text, Now: tx.Now,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return findOriginalMessage(ctx, tx, frame, senderID)
	}
	if err != nil {
		return message, err
	}
	if err := notification.QueueMessagePush(ctx, tx, recipient.ID, message.ID); err != nil {
		return message, err
	}
	return message, realtime.PublishMessage(ctx, tx, buildMessage(message), recipient.ID)
}

// lockBothMembers is access.LockViewer for a caller that knows only the thread. The locks serialize
// a send with its own retries, and with a block, a suspension or a deletion.
func lockBothMembers(ctx context.Context, tx *store.Tx, threadID, senderID uuid.UUID) (recipient db.LockThreadMembersRow, err error) {
	members, err := tx.LockThreadMembers(ctx, db.LockThreadMembersParams{ThreadID: threadID, ViewerID: senderID})
	if err != nil {
		return recipient, err
	}
	if len(members) == 0 {
		return recipient, apperror.ErrNotFound
	}
	sender, recipient := members[0], members[1]
	if sender.ID != senderID {
		sender, recipient = recipient, sender
	}
	if sender.Status != db.MemberStatusApproved {
		return recipient, access.ErrNotGranted
	}
	return recipient, nil
}

// findOriginalMessage answers a frame that created no message: it is a retry, or the thread is read-only.
func findOriginalMessage(ctx context.Context, tx *store.Tx, frame api.MessageSendFrame, senderID uuid.UUID) (db.Message, error) {
	message, err := tx.FindMessageByClientID(ctx, db.FindMessageByClientIDParams{SenderID: senderID, ClientID: frame.ClientID})
	if errors.Is(err, pgx.ErrNoRows) {
		return db.Message{}, errReadOnly
	}
	if err == nil && message.ThreadID != frame.ThreadID {
		return db.Message{}, errClientIDReused
	}
	return message, err
}
