package listing

import (
	"context"
	"maps"
	"net/http"
	"slices"
	"strings"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

var (
	errDraft   = apperror.NewConflict(api.ErrorCodeListingIsDraft, "a draft cannot be paused")
	errRemoved = apperror.NewConflict(api.ErrorCodeListingRemoved, "an admin removed the listing")
)

func (h *Handler) PublishListing(ctx context.Context, request api.PublishListingRequestObject) (api.PublishListingResponseObject, error) {
	err := h.changeOwnListing(ctx, request.ListingID, func(tx *store.Tx, current db.Listing) error {
		if current.Status == db.ListingStatusRemoved {
			return errRemoved
		}
		if err := validateCompleteness(current); err != nil {
			return err
		}
		return tx.SetListingStatus(ctx, db.SetListingStatusParams{ID: current.ID, Status: db.ListingStatusPublished, Now: tx.Now})
	})
	return api.PublishListing204Response{}, err
}

func (h *Handler) PauseListing(ctx context.Context, request api.PauseListingRequestObject) (api.PauseListingResponseObject, error) {
	err := h.changeOwnListing(ctx, request.ListingID, func(tx *store.Tx, current db.Listing) error {
		switch current.Status {
		case db.ListingStatusRemoved:
			return errRemoved
		case db.ListingStatusDraft:
			return errDraft
		default:
			return tx.SetListingStatus(ctx, db.SetListingStatusParams{ID: current.ID, Status: db.ListingStatusPaused, Now: tx.Now})
		}
	})
	return api.PauseListing204Response{}, err
}

// validateCompleteness returns an error that names every field that the listing needs to be published.
func validateCompleteness(listing db.Listing) error {
	isPresentByField := map[string]bool{
		"photoKeys":   len(listing.PhotoKeys) > 0,
		"description": listing.Description != "",
		"rules":       listing.Rules != "",
		"placeId":     listing.PlaceID != nil,
		"address":     listing.Address != "",
	}
	reasons := map[string]string{}
	for field, isPresent := range isPresentByField {
		if !isPresent {
			reasons[field] = "is required unless the listing is a draft"
		}
	}
	if len(reasons) == 0 {
		return nil
	}
	return &apperror.Error{
		Status:  http.StatusBadRequest,
		Code:    api.ErrorCodeListingIncomplete,
		Message: "a published listing requires " + strings.Join(slices.Sorted(maps.Keys(reasons)), ", "),
		Fields:  reasons,
	}
}
