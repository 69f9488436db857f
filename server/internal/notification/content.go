package notification

import (
	"cmp"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/calendar"
	"porchlight/internal/db"
)

// titles are the words of the list, the push and the email alike. None of them holds an address.
var titles = map[db.NotificationType]string{
	db.NotificationTypeRequestCreated:       "{name} would like to stay with you",
	db.NotificationTypeRequestAccepted:      "{name} accepted your request",
	db.NotificationTypeRequestDeclined:      "{name} can’t host you this time",
	db.NotificationTypeRequestCancelled:     "Your request with {name} was cancelled",
	db.NotificationTypeRequestExpired:       "Your request to {name} expired",
	db.NotificationTypeRequestReminder:      "{name} is waiting for your answer",
	db.NotificationTypeStayCancelled:        "Your stay with {name} was cancelled",
	db.NotificationTypeStayAddressChanged:   "{name} changed the address for your stay",
	db.NotificationTypeStayReminder:         "Your stay with {name} starts tomorrow",
	db.NotificationTypeDatesProposed:        "{name} suggested new dates",
	db.NotificationTypeDatesAccepted:        "{name} agreed to the new dates",
	db.NotificationTypeDatesDeclined:        "{name} kept the original dates",
	db.NotificationTypeReviewPrompt:         "How was your stay with {name}?",
	db.NotificationTypeReviewReceived:       "{name} wrote you a review",
	db.NotificationTypePostReply:            "{name} replied",
	db.NotificationTypeEventChanged:         "{name} changed an event you’re going to",
	db.NotificationTypeEventCancelled:       "An event you were going to was cancelled",
	db.NotificationTypeTravelMatch:          "{name}’s trip overlaps with yours",
	db.NotificationTypeHostOffer:            "{name} offered to host you",
	db.NotificationTypeApplicationSubmitted: "{name} applied to join",
}

// hostTitles replace the titles that are worded for a guest.
var hostTitles = map[db.NotificationType]string{
	db.NotificationTypeRequestCancelled: "The request from {name} was cancelled",
	db.NotificationTypeRequestExpired:   "The request from {name} expired",
	db.NotificationTypeStayCancelled:    "{name}’s stay with you was cancelled",
	db.NotificationTypeStayReminder:     "{name} arrives tomorrow",
	db.NotificationTypeReviewPrompt:     "How was hosting {name}?",
}

func buildNotification(viewerID uuid.UUID, row db.ListNotificationsRow) api.Notification {
	member := access.BuildPartySummary(viewerID, row.MemberSummary, row.HasBlock)
	notification := api.Notification{
		ID:        row.ID,
		Type:      api.NotificationType(row.Type),
		Title:     strings.Replace(selectTitle(viewerID, row), "{name}", member.Name, 1),
		Body:      buildBody(row),
		Path:      buildPath(viewerID, row),
		Read:      row.ReadAt != nil,
		CreatedAt: row.CreatedAt,
	}
	if member.ID != viewerID {
		notification.Member = &member
	}
	return notification
}

func selectTitle(viewerID uuid.UUID, row db.ListNotificationsRow) string {
	if row.HostID != nil && *row.HostID == viewerID {
		return cmp.Or(hostTitles[row.Type], titles[row.Type])
	}
	return titles[row.Type]
}

func buildBody(row db.ListNotificationsRow) string {
	switch {
	case row.Type == db.NotificationTypeDatesProposed && row.ProposedCheckIn != nil:
		return formatStay(*row.City, *row.ProposedCheckIn, *row.ProposedCheckOut)
	case row.RequestID != nil:
		return formatStay(*row.City, *row.CheckIn, *row.CheckOut)
	case row.PostID != nil:
		return row.PostTitle
	default:
		return "See the application in Admin"
	}
}

func formatStay(city string, checkIn, checkOut calendar.Date) string {
	return fmt.Sprintf("%s, %s to %s", city, checkIn.Format("2 Jan"), checkOut.Format("2 Jan"))
}

func buildPath(viewerID uuid.UUID, row db.ListNotificationsRow) string {
	switch {
	case row.Type == db.NotificationTypeReviewReceived:
		return "/reviews?memberId=" + viewerID.String()
	case row.RequestID != nil:
		return "/requests/" + row.RequestID.String()
	case row.PostID != nil:
		return "/posts/" + row.PostID.String()
	default:
		return "/admin"
	}
}
