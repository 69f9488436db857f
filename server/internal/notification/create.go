// Package notification records notifications and delivers them by push and email.
package notification

import (
	"context"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"porchlight/internal/db"
	"porchlight/internal/realtime"
	"porchlight/internal/store"
)

// Notification says what happened, by ID. A nil ActorID is the system.
type Notification struct {
	Type      db.NotificationType
	ActorID   *uuid.UUID
	RequestID *uuid.UUID
	PostID    *uuid.UUID
	ReplyID   *uuid.UUID
	OfferID   *uuid.UUID
}

// Create records the notification for each approved recipient and queues its delivery, in the
// transaction that causes it.
func Create(ctx context.Context, tx *store.Tx, notification Notification, recipientIDs ...uuid.UUID) error {
	isUrgent, err := changesAcceptedStay(ctx, tx, notification)
	if err != nil {
		return err
	}
	rows, err := tx.CreateNotifications(ctx, db.CreateNotificationsParams{
		MemberIds:   recipientIDs,
		Type:        notification.Type,
		ActorID:     notification.ActorID,
		RequestID:   notification.RequestID,
		PostID:      notification.PostID,
		ReplyID:     notification.ReplyID,
		OfferID:     notification.OfferID,
		AwaitsEmail: !isUrgent && getCategory(notification.Type).isEmailedWhenUnread(),
		Now:         tx.Now,
	})
	if err != nil {
		return err
	}

	var deliveries []river.JobArgs
	for _, row := range rows {
		deliveries = append(deliveries, pushNotificationArgs{MemberID: row.MemberID, NotificationID: row.ID})
		if isUrgent {
			deliveries = append(deliveries, emailNotificationArgs{MemberID: row.MemberID, NotificationID: row.ID, IsUrgent: true})
		}
	}
	if err := tx.EnqueueJobs(ctx, deliveries); err != nil {
		return err
	}
	return realtime.PublishBadgeChange(ctx, tx, recipientIDs...)
}

// EraseMemberData deletes a member's notifications and preferences. Push tokens end with their sessions.
func EraseMemberData(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	return tx.DeleteMemberNotificationData(ctx, memberID)
}

// changesAcceptedStay selects the notifications that are emailed at once, whatever the preferences.
func changesAcceptedStay(ctx context.Context, tx *store.Tx, notification Notification) (bool, error) {
	switch notification.Type {
	case db.NotificationTypeStayCancelled, db.NotificationTypeStayAddressChanged:
		return true, nil
	case db.NotificationTypeDatesAccepted:
		return tx.IsStayAccepted(ctx, *notification.RequestID)
	default:
		return false, nil
	}
}
