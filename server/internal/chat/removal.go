package chat

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/realtime"
	"porchlight/internal/store"
)

// RemoveMessage erases a message's text for both members, and stops counting it as unread.
func RemoveMessage(ctx context.Context, tx *store.Tx, messageID uuid.UUID) error {
	message, err := tx.GetMessage(ctx, messageID)
	if err != nil {
		return err
	}
	sender, err := tx.GetThreadMember(ctx, db.GetThreadMemberParams{ThreadID: message.ThreadID, MemberID: message.SenderID})
	if err != nil {
		return err
	}
	recipient, err := tx.LockThreadMember(ctx, db.LockThreadMemberParams{ThreadID: message.ThreadID, MemberID: sender.OtherMemberID})
	if err != nil {
		return err
	}
	if err := tx.RemoveMessage(ctx, db.RemoveMessageParams{ID: messageID, Now: tx.Now}); err != nil {
		return err
	}
	if err := recountUnreadMessages(ctx, tx, message.ThreadID, recipient.MemberID); err != nil {
		return err
	}
	frame := api.MessageRemovedFrame{Type: api.MessageRemovedFrameTypeMessageRemoved, ThreadID: message.ThreadID, ID: messageID}
	return realtime.PublishFrame(ctx, tx, frame, message.SenderID, recipient.MemberID)
}

// RemoveConnection disconnects two members at a block. Their earlier messages no longer count, so
// after an unblock each must write again to reconnect. The caller has locked both members.
func RemoveConnection(ctx context.Context, tx *store.Tx, memberID, otherMemberID uuid.UUID) error {
	if err := tx.DeleteConnection(ctx, db.DeleteConnectionParams{MemberID: memberID, OtherMemberID: otherMemberID}); err != nil {
		return err
	}
	return realtime.PublishThreadsChange(ctx, tx, memberID, otherMemberID)
}

// EraseMemberData deletes a member's connections and empties their inbox. Their messages stay
// readable by the members who received them.
func EraseMemberData(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	if err := tx.DeleteMemberConnections(ctx, memberID); err != nil {
		return err
	}
	otherMemberIDs, err := tx.ClearInbox(ctx, memberID)
	if err != nil {
		return err
	}
	return realtime.PublishThreadsChange(ctx, tx, otherMemberIDs...)
}
