package listing

import (
	"context"
	"slices"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/media"
	"porchlight/internal/store"
)

var errStayInProgress = apperror.NewConflict(api.ErrorCodeListingHasStayInProgress, "a listing cannot be deleted during a stay")

func (h *Handler) GetListingDeletionPreview(ctx context.Context, request api.GetListingDeletionPreviewRequestObject) (api.GetListingDeletionPreviewResponseObject, error) {
	listing, err := h.Store.GetOwnListing(ctx, db.GetOwnListingParams{ID: request.ListingID, HostID: access.GetViewer(ctx).ID})
	if err != nil {
		return nil, err
	}
	openRequests, err := h.ListOpenRequests(ctx, h.Store.Queries, listing, h.Store.Now())
	return api.GetListingDeletionPreview200JSONResponse{Requests: openRequests}, err
}

func (h *Handler) DeleteListing(ctx context.Context, request api.DeleteListingRequestObject) (api.DeleteListingResponseObject, error) {
	err := h.changeOwnListing(ctx, request.ListingID, func(tx *store.Tx, listing db.Listing) error {
		openRequests, err := h.ListOpenRequests(ctx, tx.Queries, listing, tx.Now)
		if err != nil {
			return err
		}
		if slices.ContainsFunc(openRequests, func(open api.StayRequestSummary) bool { return open.InProgress }) {
			return errStayInProgress
		}
		if err := h.CancelRequests(ctx, tx, listing); err != nil {
			return err
		}
		if err := media.SetAttachments(ctx, tx, listing.HostID, db.MediaParentTypeListing, listing.ID, nil); err != nil {
			return err
		}
		return tx.DeleteListing(ctx, listing.ID)
	})
	return api.DeleteListing204Response{}, err
}
