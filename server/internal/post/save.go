package post

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/media"
	"porchlight/internal/store"
	"porchlight/internal/travel"
)

var errVisibilityLocked = apperror.NewConflict(api.ErrorCodePostVisibilityLocked, "visibility cannot widen after another member has replied")

// CreatePost saves over a post with the same clientId, so a retry keeps edits made after a lost response.
func (h *Handler) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	input := *request.Body
	if input.ClientID == nil {
		return nil, apperror.NewInvalidField("clientId", "is required")
	}
	schedule, err := parseSchedule(input)
	if err != nil {
		return nil, err
	}

	var postID uuid.UUID
	err = h.Store.Transact(ctx, func(tx *store.Tx) (err error) {
		if _, err := access.LockViewer(ctx, tx); err != nil {
			return err
		}
		postID, err = tx.FindPostIDByClientID(ctx, db.FindPostIDByClientIDParams{
			AuthorID: access.GetViewer(ctx).ID, ClientID: *input.ClientID,
		})
		if err == nil {
			return updatePost(ctx, tx, postID, input, schedule)
		}
		if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if schedule.hasEnded(tx.Now) {
			return errEnded
		}
		postID = uuid.New()
		return savePost(ctx, tx, postID, input, schedule)
	})
	if err != nil {
		return nil, err
	}
	post, err := h.getVisiblePost(ctx, postID)
	return api.CreatePost201JSONResponse(post), err
}

func (h *Handler) UpdatePost(ctx context.Context, request api.UpdatePostRequestObject) (api.UpdatePostResponseObject, error) {
	input := *request.Body
	schedule, err := parseSchedule(input)
	if err != nil {
		return nil, err
	}

	err = h.Store.Transact(ctx, func(tx *store.Tx) error {
		return updatePost(ctx, tx, request.PostID, input, schedule)
	})
	if err != nil {
		return nil, err
	}
	post, err := h.getVisiblePost(ctx, request.PostID)
	return api.UpdatePost200JSONResponse(post), err
}

func updatePost(ctx context.Context, tx *store.Tx, postID uuid.UUID, input api.PostInput, schedule schedule) error {
	previous, err := lockOwnPost(ctx, tx, postID)
	if err != nil {
		return err
	}
	isRescheduled := !schedule.equals(getSchedule(previous))
	if isRescheduled && schedule.hasEnded(tx.Now) {
		return errEnded
	}
	if err := validateChange(ctx, tx, previous, input); err != nil {
		return err
	}
	input.ClientID = &previous.ClientID
	if err := savePost(ctx, tx, previous.ID, input, schedule); err != nil {
		return err
	}
	if previous.Kind != db.PostKindEvent {
		return nil
	}
	return updateAttendees(ctx, tx, previous, isRescheduled)
}

func validateChange(ctx context.Context, tx *store.Tx, previous db.Post, input api.PostInput) error {
	// Attendees and offers depend on the kind.
	if previous.PlaceID != nil && previous.Kind != db.PostKind(input.Kind) {
		return apperror.NewInvalidField("kind", "of an event or a travel plan cannot change")
	}
	if previous.Visibility == db.PostVisibilityMembers || input.Visibility == api.PostVisibilityConnections {
		return nil
	}
	isLocked, err := tx.HasReplyFromOtherMember(ctx, db.HasReplyFromOtherMemberParams{PostID: previous.ID, AuthorID: previous.AuthorID})
	if isLocked {
		return errVisibilityLocked
	}
	return err
}

// savePost inserts or replaces the viewer's post.
func savePost(ctx context.Context, tx *store.Tx, postID uuid.UUID, input api.PostInput, schedule schedule) error {
	params := db.SavePostParams{
		ID:         postID,
		AuthorID:   access.GetViewer(ctx).ID,
		ClientID:   *input.ClientID,
		Kind:       db.PostKind(input.Kind),
		Visibility: db.PostVisibility(input.Visibility),
		Title:      input.Title,
		Body:       input.Body,
		PhotoKeys:  input.PhotoKeys,
		EventStart: schedule.eventStart,
		EventEnd:   schedule.eventEnd,
		TravelFrom: schedule.travelFrom,
		TravelTo:   schedule.travelTo,
		Now:        tx.Now,
	}
	if place := schedule.place; place != nil {
		params.PlaceID, params.Lat, params.Lng = &place.ID, &place.Lat, &place.Lng
	}
	post, err := tx.SavePost(ctx, params)
	if err != nil {
		return err
	}
	err = media.SetAttachments(ctx, tx, post.AuthorID, db.MediaParentTypePost, post.ID, post.PhotoKeys)
	if err != nil || post.Kind != db.PostKindTravel {
		return err
	}
	return travel.NotifyOverlappingTravellers(ctx, tx, post)
}
