package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/db"
	"porchlight/internal/mail"
)

const (
	optionalFootnote = "You can turn these emails off in the app, under Me › Notification settings."
	urgentFootnote   = "We always email you when an accepted stay changes."
	adminFootnote    = "You get this email because you are an admin of your community."
)

type emailNotificationArgs struct {
	MemberID       uuid.UUID `json:"memberId"`
	NotificationID uuid.UUID `json:"notificationId"`
	// IsUrgent sends the email even if the notification is read, its category is off or the member is suspended.
	IsUrgent bool `json:"isUrgent"`
}

func (emailNotificationArgs) Kind() string { return "email_notification" }

type emailThreadArgs struct {
	MemberID uuid.UUID `json:"memberId"`
	ThreadID uuid.UUID `json:"threadId"`
}

func (emailThreadArgs) Kind() string { return "email_thread" }

func (h *Handler) emailNotification(ctx context.Context, args emailNotificationArgs) error {
	recipient, err := h.Store.GetNotificationRecipient(ctx, args.MemberID)
	if err != nil {
		return err
	}
	notification, err := h.getNotification(ctx, args.MemberID, args.NotificationID)
	if err != nil {
		return err
	}
	preference := getCategory(db.NotificationType(notification.Type))
	if !args.IsUrgent && (notification.Read || !preference.isEnabled(recipient)) {
		return nil
	}
	return h.Mailer.Send(ctx, mail.Message{
		To:         *recipient.Email,
		Subject:    notification.Title,
		Paragraphs: []string{notification.Body + ".", "Open Porchlight for the details."},
		Footnote:   selectFootnote(preference, args.IsUrgent),
	})
}

// emailThread omits the messages' text, in which hosts often write their address.
func (h *Handler) emailThread(ctx context.Context, args emailThreadArgs) error {
	recipient, err := h.Store.GetNotificationRecipient(ctx, args.MemberID)
	if err != nil || !categoryMessages.isEnabled(recipient) {
		return err
	}
	thread, err := h.Store.GetUnreadThread(ctx, db.GetUnreadThreadParams(args))
	if err != nil {
		return err
	}
	unread := lo.Ternary(thread.UnreadCount == 1, "a message", fmt.Sprintf("%d messages", thread.UnreadCount))
	return h.Mailer.Send(ctx, mail.Message{
		To:         *recipient.Email,
		Subject:    thread.SenderName + " sent you " + unread,
		Paragraphs: []string{"Open your Inbox in Porchlight to read and reply."},
		Footnote:   optionalFootnote,
	})
}

func selectFootnote(preference category, isUrgent bool) string {
	switch {
	case isUrgent:
		return urgentFootnote
	case preference == categoryAdmin:
		return adminFootnote
	default:
		return optionalFootnote
	}
}
