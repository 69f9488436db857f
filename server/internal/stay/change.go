package stay

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/calendar"
	"porchlight/internal/db"
	"porchlight/internal/listing"
	"porchlight/internal/notification"
	"porchlight/internal/realtime"
	"porchlight/internal/store"
)

// event is a timeline row and the notification that it causes.
type event struct {
	eventType db.StayEventType
	// actorID is nil for the system.
	actorID           *uuid.UUID
	note              string
	checkIn, checkOut *calendar.Date
	notificationType  db.NotificationType
	recipientIDs      []uuid.UUID
}

// lockRequests locks the requests' listings and then the requests. The caller has locked members first.
func lockRequests(ctx context.Context, tx *store.Tx, requestIDs ...uuid.UUID) ([]db.StayRequest, error) {
	if err := tx.LockStayListings(ctx, requestIDs); err != nil {
		return nil, err
	}
	return tx.LockStayRequests(ctx, requestIDs)
}

// changeStatus moves a locked request to the status that the event is named after. Closing a request
// drops its date proposal.
func changeStatus(ctx context.Context, tx *store.Tx, request db.StayRequest, cause event) error {
	wasAccepted := request.Status == db.RequestStatusAccepted
	if request.Status == db.RequestStatusPending {
		request.DecidedAt = &tx.Now
	}
	request.Status = db.RequestStatus(cause.eventType)
	if request.Status != db.RequestStatusAccepted {
		clearProposal(&request)
	}
	if err := saveRequest(ctx, tx, request); err != nil {
		return err
	}
	if wasAccepted || request.Status == db.RequestStatusAccepted {
		if err := refreshAvailability(ctx, tx, request); err != nil {
			return err
		}
	}
	return recordEvent(ctx, tx, request, cause)
}

func saveRequest(ctx context.Context, tx *store.Tx, request db.StayRequest) error {
	return tx.UpdateStayRequest(ctx, db.UpdateStayRequestParams{
		ID:                  request.ID,
		Status:              request.Status,
		CheckIn:             request.CheckIn,
		CheckOut:            request.CheckOut,
		City:                request.City,
		TimeZone:            request.TimeZone,
		DecidedAt:           request.DecidedAt,
		ExpiresAt:           request.ExpiresAt,
		ProposerID:          request.ProposerID,
		ProposedCheckIn:     request.ProposedCheckIn,
		ProposedCheckOut:    request.ProposedCheckOut,
		AnswerReminderSent:  request.AnswerReminderSent,
		ArrivalReminderSent: request.ArrivalReminderSent,
	})
}

func refreshAvailability(ctx context.Context, tx *store.Tx, request db.StayRequest) error {
	if request.ListingID == nil {
		return nil
	}
	return listing.RefreshAvailability(ctx, tx, *request.ListingID)
}

// recordEvent adds the timeline row, notifies its recipients and updates both parties' devices.
func recordEvent(ctx context.Context, tx *store.Tx, request db.StayRequest, recorded event) error {
	err := tx.CreateStayEvent(ctx, db.CreateStayEventParams{
		RequestID: request.ID,
		ActorID:   recorded.actorID,
		Type:      recorded.eventType,
		Note:      recorded.note,
		CheckIn:   recorded.checkIn,
		CheckOut:  recorded.checkOut,
		Now:       tx.Now,
	})
	if err != nil {
		return err
	}
	if len(recorded.recipientIDs) > 0 {
		created := notification.Notification{Type: recorded.notificationType, ActorID: recorded.actorID, RequestID: &request.ID}
		if err := notification.Create(ctx, tx, created, recorded.recipientIDs...); err != nil {
			return err
		}
	}
	return realtime.PublishRequestUpdate(ctx, tx, request.ID, request.GuestID, request.HostID)
}

// buildViewerEvent returns an event by the viewer, which notifies the other party.
func buildViewerEvent(ctx context.Context, request db.StayRequest, eventType db.StayEventType, notificationType db.NotificationType) event {
	viewerID := access.GetViewer(ctx).ID
	return event{
		eventType:        eventType,
		actorID:          &viewerID,
		notificationType: notificationType,
		recipientIDs:     []uuid.UUID{getOtherPartyID(request, viewerID)},
	}
}
