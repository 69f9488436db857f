package review

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/listing"
	"porchlight/internal/notification"
	"porchlight/internal/stay"
	"porchlight/internal/store"
)

var (
	errNotCompleted    = apperror.NewConflict(api.ErrorCodeStayNotCompleted, "request status must be completed")
	errWindowClosed    = apperror.NewConflict(api.ErrorCodeReviewWindowClosed, "request completed more than 30 days ago")
	errAlreadyReviewed = apperror.NewConflict(api.ErrorCodeAlreadyReviewed, "viewer has already reviewed this request")
)

func (h *Handler) CreateReview(ctx context.Context, call api.CreateReviewRequestObject) (api.CreateReviewResponseObject, error) {
	var created api.Review
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		request, err := lockReviewableRequest(ctx, tx, call.RequestID)
		if err != nil {
			return err
		}
		review, err := insertReview(ctx, tx, request, *call.Body)
		if err != nil {
			return err
		}
		received := notification.Notification{Type: db.NotificationTypeReviewReceived, ActorID: &review.AuthorID, RequestID: &request.ID}
		if err := notification.Create(ctx, tx, received, review.SubjectID); err != nil {
			return err
		}
		row, err := tx.GetOwnReview(ctx, db.GetOwnReviewParams{RequestID: request.ID, ViewerID: review.AuthorID})
		created = buildReview(review.AuthorID, reviewRow(row))
		return err
	})
	return api.CreateReview201JSONResponse(created), err
}

// lockReviewableRequest locks both parties and reads the request again, because the host may have
// deleted its listing before the lock.
func lockReviewableRequest(ctx context.Context, tx *store.Tx, requestID uuid.UUID) (db.StayRequest, error) {
	params := db.GetStayRequestOfPartyParams{ID: requestID, ViewerID: access.GetViewer(ctx).ID}
	unlocked, err := tx.GetStayRequestOfParty(ctx, params)
	if err != nil {
		return db.StayRequest{}, err
	}
	if _, err := access.LockViewer(ctx, tx, unlocked.GuestID, unlocked.HostID); err != nil {
		return db.StayRequest{}, err
	}
	request, err := tx.GetStayRequestOfParty(ctx, params)
	switch {
	case err != nil:
		return db.StayRequest{}, err
	case request.Status != db.RequestStatusCompleted:
		return db.StayRequest{}, errNotCompleted
	case !stay.IsReviewable(request, tx.Now):
		return db.StayRequest{}, errWindowClosed
	default:
		return request, nil
	}
}

// insertReview stores the viewer's review of the other party. A guest's review also rates the listing.
func insertReview(ctx context.Context, tx *store.Tx, request db.StayRequest, input api.ReviewInput) (db.Review, error) {
	params := db.CreateReviewParams{
		RequestID: request.ID,
		AuthorID:  access.GetViewer(ctx).ID,
		SubjectID: request.GuestID,
		Rating:    input.Rating,
		Text:      input.Text,
		Now:       tx.Now,
	}
	if params.AuthorID == request.GuestID {
		params.SubjectID, params.ListingID = request.HostID, request.ListingID
	}
	review, err := tx.CreateReview(ctx, params)
	if errors.Is(err, pgx.ErrNoRows) {
		return review, errAlreadyReviewed
	}
	if err != nil || review.ListingID == nil {
		return review, err
	}
	return review, listing.RefreshRating(ctx, tx, *review.ListingID)
}
