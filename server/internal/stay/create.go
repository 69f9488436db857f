package stay

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/chat"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

func (h *Handler) CreateStayRequest(ctx context.Context, call api.CreateStayRequestRequestObject) (api.CreateStayRequestResponseObject, error) {
	var requestID uuid.UUID
	err := h.Store.Transact(ctx, func(tx *store.Tx) (err error) {
		requestID, err = findOrCreateRequest(ctx, tx, *call.Body)
		return err
	})
	if err != nil {
		return nil, err
	}
	detail, err := h.getDetail(ctx, requestID)
	return api.CreateStayRequest201JSONResponse(detail), err
}

func findOrCreateRequest(ctx context.Context, tx *store.Tx, input api.StayRequestInput) (uuid.UUID, error) {
	guestID := access.GetViewer(ctx).ID
	hostID, err := tx.GetRequestedHostID(ctx, db.GetRequestedHostIDParams{ViewerID: guestID, ListingID: input.ListingID, ClientID: input.ClientID})
	if err != nil {
		return uuid.Nil, err
	}
	if hostID == guestID {
		return uuid.Nil, errOwnListing
	}
	if _, err := access.LockViewer(ctx, tx, hostID); err != nil {
		return uuid.Nil, err
	}
	existingID, err := tx.FindStayRequestID(ctx, db.FindStayRequestIDParams{GuestID: guestID, ClientID: input.ClientID})
	if !errors.Is(err, pgx.ErrNoRows) {
		return existingID, err
	}
	if err := requireVisibleMember(ctx, tx, hostID); err != nil {
		return uuid.Nil, err
	}

	request, err := insertValidRequest(ctx, tx, guestID, input)
	if err != nil {
		return uuid.Nil, err
	}
	if err := chat.AttachRequest(ctx, tx, guestID, hostID, request.ID); err != nil {
		return uuid.Nil, err
	}
	created := buildViewerEvent(ctx, request, db.StayEventTypeCreated, db.NotificationTypeRequestCreated)
	return request.ID, recordEvent(ctx, tx, request, created)
}

func insertValidRequest(ctx context.Context, tx *store.Tx, guestID uuid.UUID, input api.StayRequestInput) (db.StayRequest, error) {
	listing, err := tx.LockListing(ctx, input.ListingID)
	if err != nil {
		return db.StayRequest{}, err
	}
	err = checkRules(ctx, tx, db.CheckStayRulesParams{
		ListingID: listing.ID, CheckIn: input.CheckIn, CheckOut: input.CheckOut, Guests: input.Guests,
	})
	if err != nil {
		return db.StayRequest{}, err
	}
	return tx.CreateStayRequest(ctx, db.CreateStayRequestParams{
		ListingID: &listing.ID,
		GuestID:   guestID,
		HostID:    listing.HostID,
		ClientID:  input.ClientID,
		CheckIn:   input.CheckIn,
		CheckOut:  input.CheckOut,
		Guests:    input.Guests,
		Message:   input.Message,
		City:      listing.City,
		TimeZone:  listing.TimeZone,
		Now:       tx.Now,
		ExpiresAt: getExpiryTime(tx.Now, input.CheckIn, listing.TimeZone),
	})
}
