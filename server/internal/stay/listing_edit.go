package stay

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/db"
	"porchlight/internal/notification"
	"porchlight/internal/realtime"
	"porchlight/internal/store"
)

// ApplyListingEdit copies a locked listing's city and time zone to its open requests, and makes their
// parties' devices fetch them again, with the arrival details that they keep for offline use.
func ApplyListingEdit(ctx context.Context, tx *store.Tx, previous, updated db.Listing) error {
	requests, err := lockSelectedRequests(ctx, tx, Selector{MemberID: updated.HostID, ListingID: &updated.ID, IncludeInProgress: true})
	if err != nil {
		return err
	}

	for _, request := range requests {
		if err := relocateRequest(ctx, tx, request, updated); err != nil {
			return err
		}
		if request.Status != db.RequestStatusAccepted || hasSameAddress(previous, updated) {
			continue
		}
		changed := notification.Notification{Type: db.NotificationTypeStayAddressChanged, ActorID: &updated.HostID, RequestID: &request.ID}
		if err := notification.Create(ctx, tx, changed, request.GuestID); err != nil {
			return err
		}
	}
	return nil
}

func relocateRequest(ctx context.Context, tx *store.Tx, request db.StayRequest, updated db.Listing) error {
	request.City, request.TimeZone = updated.City, updated.TimeZone
	request.ExpiresAt = getExpiryTime(request.CreatedAt, request.CheckIn, request.TimeZone)
	if err := saveRequest(ctx, tx, request); err != nil {
		return err
	}
	return realtime.PublishRequestUpdate(ctx, tx, request.ID, getPartyIDs(request)...)
}

func hasSameAddress(a, b db.Listing) bool {
	return a.Address == b.Address && lo.FromPtr(a.Lat) == lo.FromPtr(b.Lat) && lo.FromPtr(a.Lng) == lo.FromPtr(b.Lng)
}
