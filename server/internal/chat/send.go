package chat

import (
	"context"

	"github.com/google/uuid"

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
	state, err := tx.GetSendState(ctx, db.GetSendStateParams{ThreadID: frame.ThreadID, SenderID: senderID, ClientID: frame.ClientID})
	if err != nil {
		return db.Message{}, err
	}

	if state.ExistingMessageID != nil {
		return getOriginalMessage(ctx, tx, *state.ExistingMessageID, frame.ThreadID)
	}
	if state.HasBlock || recipient.Status != db.MemberStatusApproved {
		return db.Message{}, errReadOnly
	}
	if state.FormsConnection {
		err := tx.CreateConnection(ctx, db.CreateConnectionParams{MemberID: senderID, OtherMemberID: recipient.ID, Now: tx.Now})
		if err != nil {
			return db.Message{}, err
		}
	}
	return deliverMessage(ctx, tx, frame, senderID, recipient.ID)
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

func getOriginalMessage(ctx context.Context, tx *store.Tx, messageID, threadID uuid.UUID) (db.Message, error) {
	message, err := tx.GetMessage(ctx, messageID)
	if err == nil && message.ThreadID != threadID {
		return db.Message{}, errClientIDReused
	}
	return message, err
}

func deliverMessage(ctx context.Context, tx *store.Tx, frame api.MessageSendFrame, senderID, recipientID uuid.UUID) (db.Message, error) {
	message, err := tx.CreateMessage(ctx, db.CreateMessageParams{
		ThreadID: frame.ThreadID, SenderID: senderID, RecipientID: recipientID,
		ClientID: frame.ClientID, Text: frame.Text, Now: tx.Now,
	})
	if err != nil {
		return message, err
	}
	if err := notification.QueueMessagePush(ctx, tx, recipientID, message.ID); err != nil {
		return message, err
	}
	return message, realtime.PublishMessage(ctx, tx, buildMessage(message), recipientID)
}
