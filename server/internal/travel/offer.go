package travel

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/explore"
	"porchlight/internal/notification"
	"porchlight/internal/store"
)

var errNotOfferable = apperror.NewConflict(api.ErrorCodeListingNotOfferable,
	"listingId must be a listing of the caller that is near the plan's place and available on its dates")

func (h *Handler) GetOfferState(ctx context.Context, request api.GetOfferStateRequestObject) (api.GetOfferStateResponseObject, error) {
	hostID, now := access.GetViewer(ctx).ID, h.Store.Now()
	plan, err := getPlan(ctx, h.Store.Queries, request.PostID, roleHost)
	if err != nil {
		return nil, err
	}
	listingIDs, err := h.Store.ListOfferableListingIDs(ctx, db.ListOfferableListingIDsParams{PlanID: plan.ID, HostIds: []uuid.UUID{hostID}, Now: now})
	if err != nil {
		return nil, err
	}
	listings, err := explore.ListSummaries(ctx, h.Store.Queries, hostID, listingIDs, plan.TravelFrom, now)
	if err != nil {
		return nil, err
	}
	offer, err := h.Store.GetOffer(ctx, db.GetOfferParams{PlanID: plan.ID, HostID: hostID})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.GetOfferState200JSONResponse{Listings: listings}, nil
	}
	return api.GetOfferState200JSONResponse{Listings: listings, Offer: &api.OfferInput{ListingID: offer.ListingID, Note: offer.Note}}, err
}

func (h *Handler) SaveOffer(ctx context.Context, request api.SaveOfferRequestObject) (api.SaveOfferResponseObject, error) {
	hostID := access.GetViewer(ctx).ID
	return api.SaveOffer204Response{}, h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := access.LockViewer(ctx, tx); err != nil {
			return err
		}
		if _, err := tx.LockPost(ctx, request.PostID); err != nil {
			return err
		}
		plan, err := getPlan(ctx, tx.Queries, request.PostID, roleHost)
		if err != nil {
			return err
		}
		listingIDs, err := tx.ListOfferableListingIDs(ctx, db.ListOfferableListingIDsParams{PlanID: plan.ID, HostIds: []uuid.UUID{hostID}, Now: tx.Now})
		if err != nil {
			return err
		}
		if !slices.Contains(listingIDs, request.Body.ListingID) {
			return errNotOfferable
		}
		return upsertOffer(ctx, tx, plan, hostID, *request.Body)
	})
}

func upsertOffer(ctx context.Context, tx *store.Tx, plan db.Post, hostID uuid.UUID, input api.OfferInput) error {
	updatedRowCount, err := tx.UpdateOffer(ctx, db.UpdateOfferParams{PlanID: plan.ID, HostID: hostID, ListingID: input.ListingID, Note: input.Note})
	if err != nil || updatedRowCount > 0 {
		return err
	}
	offerID, err := tx.CreateOffer(ctx, db.CreateOfferParams{PlanID: plan.ID, HostID: hostID, ListingID: input.ListingID, Note: input.Note, Now: tx.Now})
	if err != nil {
		return err
	}
	return notification.Create(ctx, tx, notification.Notification{
		Type: db.NotificationTypeHostOffer, ActorID: &hostID, PostID: &plan.ID, OfferID: &offerID,
	}, plan.AuthorID)
}

func (h *Handler) DeleteOffer(ctx context.Context, request api.DeleteOfferRequestObject) (api.DeleteOfferResponseObject, error) {
	return api.DeleteOffer204Response{}, h.Store.DeleteOffer(ctx, db.DeleteOfferParams{PlanID: request.PostID, HostID: access.GetViewer(ctx).ID})
}

// listOffers returns the offers whose listing the traveller can see, oldest first.
func (h *Handler) listOffers(ctx context.Context, plan db.Post) ([]api.HostOffer, error) {
	now := h.Store.Now()
	rows, err := h.Store.ListOffers(ctx, db.ListOffersParams{PlanID: plan.ID, Now: now})
	if err != nil || len(rows) == 0 {
		return []api.HostOffer{}, err
	}
	hostIDs, listingIDs := lo.UnzipBy2(rows, func(row db.ListOffersRow) (uuid.UUID, uuid.UUID) { return row.HostID, row.ListingID })
	availableIDs, err := h.Store.ListOfferableListingIDs(ctx, db.ListOfferableListingIDsParams{PlanID: plan.ID, HostIds: hostIDs, Now: now})
	if err != nil {
		return nil, err
	}
	listings, err := explore.ListSummaries(ctx, h.Store.Queries, plan.AuthorID, listingIDs, plan.TravelFrom, now)
	listingByID := lo.KeyBy(listings, func(listing api.ListingSummary) uuid.UUID { return listing.ID })

	return lo.FilterMap(rows, func(row db.ListOffersRow, _ int) (api.HostOffer, bool) {
		listing, isVisible := listingByID[row.ListingID]
		return api.HostOffer{
			ID:        row.ID,
			Listing:   listing,
			Note:      row.Note,
			Available: slices.Contains(availableIDs, row.ListingID),
			RequestID: row.RequestID,
			CreatedAt: row.CreatedAt,
		}, isVisible
	}), err
}
