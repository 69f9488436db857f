package post

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/notification"
	"porchlight/internal/pagination"
	"porchlight/internal/store"
)

func (h *Handler) ListAttendees(ctx context.Context, request api.ListAttendeesRequestObject) (api.ListAttendeesResponseObject, error) {
	_, err := h.Store.GetVisiblePost(ctx, db.GetVisiblePostParams{ViewerID: access.GetViewer(ctx).ID, PostID: request.PostID})
	if err != nil {
		return nil, err
	}
	page, err := h.getAttendeePage(ctx, request.PostID, request.Params.Cursor, request.Params.Limit)
	return api.ListAttendees200JSONResponse(page), err
}

// getAttendeePage expects the caller to have checked the post's visibility.
func (h *Handler) getAttendeePage(ctx context.Context, postID uuid.UUID, cursor *string, limit *int) (api.AttendeePage, error) {
	page, err := pagination.ParsePage(cursor, limit, pagination.OldestFirst)
	if err != nil {
		return api.AttendeePage{}, err
	}
	viewerID := access.GetViewer(ctx).ID
	rows, err := h.Store.ListAttendees(ctx, db.ListAttendeesParams{
		ViewerID: viewerID, PostID: postID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	attendees, nextCursor := pagination.BuildPage(page, rows, func(row db.ListAttendeesRow) (api.MemberSummary, pagination.TimeKey) {
		return access.BuildMemberSummary(viewerID, row.MemberSummary), pagination.TimeKey{Time: row.CreatedAt, ID: row.MemberSummary.ID}
	})
	return api.AttendeePage{Items: attendees, NextCursor: nextCursor}, err
}

func (h *Handler) SetAttendance(ctx context.Context, request api.SetAttendanceRequestObject) (api.SetAttendanceResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		event, err := lockVisiblePost(ctx, tx, request.PostID)
		switch {
		case err != nil:
			return err
		case event.Kind != db.PostKindEvent:
			return apperror.ErrNotFound
		case getSchedule(event).hasEnded(tx.Now):
			return errEnded
		case request.Body.Attending:
			return tx.AddAttendee(ctx, db.AddAttendeeParams{PostID: event.ID, MemberID: viewerID, Now: tx.Now})
		default:
			return tx.DeleteAttendee(ctx, db.DeleteAttendeeParams{PostID: event.ID, MemberID: viewerID})
		}
	})
	if err != nil {
		return nil, err
	}
	event, err := h.getVisiblePost(ctx, request.PostID)
	return api.SetAttendance200JSONResponse(event), err
}

// updateAttendees follows an edit of the event: attendees who can no longer see it stop attending,
// and the others are notified of a new time or place.
func updateAttendees(ctx context.Context, tx *store.Tx, event db.Post, isRescheduled bool) error {
	if err := tx.DeleteAttendeesWithoutAccess(ctx, event.ID); err != nil || !isRescheduled {
		return err
	}
	recipientIDs, err := tx.ListEventRecipientIDs(ctx, event.ID)
	if err != nil {
		return err
	}
	changed := notification.Notification{Type: db.NotificationTypeEventChanged, ActorID: &event.AuthorID, PostID: &event.ID}
	return notification.Create(ctx, tx, changed, recipientIDs...)
}
