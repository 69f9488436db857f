package listing

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/media"
	"porchlight/internal/store"
)

func (h *Handler) CreateListing(ctx context.Context, request api.CreateListingRequestObject) (api.CreateListingResponseObject, error) {
	hostID := access.GetViewer(ctx).ID
	clientID := lo.FromPtrOr(request.Body.ClientID, uuid.NewString())

	var saved api.OwnListing
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := access.LockViewer(ctx, tx); err != nil {
			return err
		}
		if err := tx.CreateDefaultHostingPreferences(ctx, hostID); err != nil {
			return err
		}
		current, err := tx.FindOrCreateListing(ctx, db.FindOrCreateListingParams{HostID: hostID, ClientID: clientID, Now: tx.Now})
		if err != nil {
			return err
		}
		saved, err = h.saveListing(ctx, tx, current, *request.Body)
		return err
	})
	return api.CreateListing201JSONResponse(saved), err
}

func (h *Handler) UpdateListing(ctx context.Context, request api.UpdateListingRequestObject) (api.UpdateListingResponseObject, error) {
	var saved api.OwnListing
	err := h.changeOwnListing(ctx, request.ListingID, func(tx *store.Tx, current db.Listing) (err error) {
		saved, err = h.saveListing(ctx, tx, current, *request.Body)
		return err
	})
	return api.UpdateListing200JSONResponse(saved), err
}

// saveListing replaces the fields, photos and availability of a locked listing.
func (h *Handler) saveListing(ctx context.Context, tx *store.Tx, current db.Listing, input api.ListingInput) (api.OwnListing, error) {
	updated, err := updateFields(ctx, tx, current, input)
	if err != nil {
		return api.OwnListing{}, err
	}
	if err := media.SetAttachments(ctx, tx, updated.HostID, db.MediaParentTypeListing, updated.ID, updated.PhotoKeys); err != nil {
		return api.OwnListing{}, err
	}
	if err := replaceAvailability(ctx, tx, updated.ID, lo.FromPtrOr(input.Availability, []api.AvailabilityRange{})); err != nil {
		return api.OwnListing{}, err
	}
	if err := h.UpdateRequests(ctx, tx, current, updated); err != nil {
		return api.OwnListing{}, err
	}
	return buildOwnListing(ctx, tx.Queries, updated)
}

func updateFields(ctx context.Context, tx *store.Tx, current db.Listing, input api.ListingInput) (db.Listing, error) {
	if current.Status == db.ListingStatusRemoved {
		return db.Listing{}, errRemoved
	}
	fields := db.UpdateListingParams{
		ID:                  current.ID,
		Status:              lo.Ternary(lo.FromPtr(input.Publish), db.ListingStatusPublished, current.Status),
		Title:               input.Title,
		Description:         lo.FromPtr(input.Description),
		PlaceType:           db.PlaceType(lo.FromPtrOr(input.PlaceType, api.PlaceTypeRoom)),
		Capacity:            lo.FromPtrOr(input.Capacity, 1),
		Rules:               lo.FromPtr(input.Rules),
		PhotoKeys:           lo.FromPtrOr(input.PhotoKeys, []string{}),
		Address:             lo.FromPtr(input.Address),
		ArrivalInstructions: lo.FromPtr(input.ArrivalInstructions),
		CheckInTime:         input.CheckInTime,
		TimeZone:            current.TimeZone,
		Now:                 tx.Now,
	}
	if err := setLocationFields(&fields, input); err != nil {
		return db.Listing{}, err
	}
	// The check precedes the write, because a published listing without a point cannot be indexed.
	if fields.Status != db.ListingStatusDraft {
		err := validateCompleteness(db.Listing{
			PhotoKeys: fields.PhotoKeys, Description: fields.Description, Rules: fields.Rules, PlaceID: fields.PlaceID, Address: fields.Address,
		})
		if err != nil {
			return db.Listing{}, err
		}
	}
	return tx.UpdateListing(ctx, fields)
}
