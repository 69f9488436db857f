package notification

import (
	"porchlight/internal/db"
)

// category is the preference that governs a delivery.
type category int

const (
	categoryRequests category = iota
	categoryMessages
	categoryCommunity
	categoryReviews
	// categoryAdmin has no preference: nobody can join unless the admins hear of it.
	categoryAdmin
)

func getCategory(notificationType db.NotificationType) category {
	switch notificationType {
	case db.NotificationTypeReviewPrompt, db.NotificationTypeReviewReceived:
		return categoryReviews
	case db.NotificationTypePostReply, db.NotificationTypeEventChanged, db.NotificationTypeEventCancelled,
		db.NotificationTypeTravelMatch, db.NotificationTypeHostOffer:
		return categoryCommunity
	case db.NotificationTypeApplicationSubmitted:
		return categoryAdmin
	default:
		return categoryRequests
	}
}

func (c category) isEmailedWhenUnread() bool {
	return c == categoryRequests || c == categoryAdmin
}

func (c category) isEnabled(recipient db.NotificationRecipient) bool {
	if recipient.Status != db.MemberStatusApproved {
		return false
	}
	switch c {
	case categoryRequests:
		return recipient.Requests
	case categoryMessages:
		return recipient.Messages
	case categoryCommunity:
		return recipient.Community
	case categoryReviews:
		return recipient.Reviews
	default:
		return true
	}
}
