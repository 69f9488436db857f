// Package notification records notifications and delivers them by push and email.
package notification

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/db"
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

// Create records the notification for each recipient, in the transaction that causes it.
func Create(ctx context.Context, tx *store.Tx, notification Notification, recipientIDs ...uuid.UUID) error {
	return tx.CreateNotifications(ctx, db.CreateNotificationsParams{
		MemberIds: recipientIDs,
		Type:      notification.Type,
		ActorID:   notification.ActorID,
		RequestID: notification.RequestID,
		PostID:    notification.PostID,
		ReplyID:   notification.ReplyID,
		OfferID:   notification.OfferID,
		Now:       tx.Now,
	})
}
