package notification

import (
	"context"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/jobs"
	"porchlight/internal/store"
)

type pushNotificationArgs struct {
	MemberID       uuid.UUID `json:"memberId"`
	NotificationID uuid.UUID `json:"notificationId"`
}

func (pushNotificationArgs) Kind() string { return "push_notification" }

func (pushNotificationArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: jobs.PushQueue}
}

type pushMessageArgs struct {
	MemberID  uuid.UUID `json:"memberId"`
	MessageID uuid.UUID `json:"messageId"`
}

func (pushMessageArgs) Kind() string { return "push_message" }

func (pushMessageArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: jobs.PushQueue} }

// QueueMessagePush queues the push for a chat message, which has no notification row.
func QueueMessagePush(ctx context.Context, tx *store.Tx, recipientID, messageID uuid.UUID) error {
	return tx.EnqueueJob(ctx, pushMessageArgs{MemberID: recipientID, MessageID: messageID})
}

func (h *Handler) pushNotification(ctx context.Context, args pushNotificationArgs) error {
	notification, err := h.getNotification(ctx, args.MemberID, args.NotificationID)
	if err != nil {
		return err
	}
	recipient, err := h.Store.GetNotificationRecipient(ctx, args.MemberID)
	if err != nil || !getCategory(db.NotificationType(notification.Type)).isEnabled(recipient) {
		return err
	}
	return h.Push.Send(ctx, args.MemberID, api.PushFrame{
		ID: notification.ID.String(), Title: notification.Title, Body: notification.Body, Path: notification.Path,
	})
}

func (h *Handler) pushMessage(ctx context.Context, args pushMessageArgs) error {
	message, err := h.Store.GetUnreadMessage(ctx, db.GetUnreadMessageParams{MessageID: args.MessageID, RecipientID: args.MemberID})
	if err != nil || !categoryMessages.isEnabled(message.NotificationRecipient) {
		return err
	}
	sender := access.BuildMemberSummary(args.MemberID, message.MemberSummary)
	return h.Push.Send(ctx, args.MemberID, api.PushFrame{
		ID:       args.MessageID.String(),
		Title:    sender.Name,
		Body:     message.Text,
		Path:     "/chat/" + sender.ID.String(),
		ThreadID: &message.ThreadID,
	})
}
