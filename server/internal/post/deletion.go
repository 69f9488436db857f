package post

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/media"
	"porchlight/internal/notification"
	"porchlight/internal/store"
)

const (
	cleanupInterval = 24 * time.Hour
	// A cancelled event is kept this long after its planned start.
	cancelledEventRetention = 30 * 24 * time.Hour
)

func (h *Handler) DeletePost(ctx context.Context, request api.DeletePostRequestObject) (api.DeletePostResponseObject, error) {
	return api.DeletePost204Response{}, h.Store.Transact(ctx, func(tx *store.Tx) error {
		post, err := lockOwnPost(ctx, tx, request.PostID)
		if err != nil {
			return err
		}
		return deletePost(ctx, tx, post)
	})
}

// RemovePost deletes a post for an admin. A post that is already deleted is not an error.
func RemovePost(ctx context.Context, tx *store.Tx, postID uuid.UUID) error {
	post, err := tx.LockPost(ctx, postID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	return deletePost(ctx, tx, redactEventTitle(post))
}

// RemoveReply deletes a reply for an admin. A reply that is already deleted is not an error.
func RemoveReply(ctx context.Context, tx *store.Tx, replyID uuid.UUID) error {
	return tx.DeleteReply(ctx, replyID)
}

// EraseMemberData deletes a member's posts, replies and attendance. Call it before the member's
// connections are deleted, so that the attendees of a connections-only event are notified too.
func EraseMemberData(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	posts, err := tx.LockPostsByAuthor(ctx, memberID)
	if err != nil {
		return err
	}
	for _, post := range posts {
		if err := deletePost(ctx, tx, redactEventTitle(post)); err != nil {
			return err
		}
	}
	if err := tx.DeleteRepliesByAuthor(ctx, memberID); err != nil {
		return err
	}
	return tx.DeleteAttendanceByMember(ctx, memberID)
}

// deletePost deletes a post with its photos and replies. An event that members still plan to attend
// is cancelled instead: post.Title, its time and its place remain, so that they can tell which it was.
func deletePost(ctx context.Context, tx *store.Tx, post db.Post) error {
	if post.Kind == db.PostKindTravel {
		// Without the lock, a plan that is being saved could create a notification that refers to this one.
		if err := tx.LockTravelMatching(ctx); err != nil {
			return err
		}
	}
	if err := media.SetAttachments(ctx, tx, post.AuthorID, db.MediaParentTypePost, post.ID, nil); err != nil {
		return err
	}
	attendeeIDs, err := tx.ListEventRecipientIDs(ctx, post.ID)
	if err != nil {
		return err
	}
	if len(attendeeIDs) == 0 || getSchedule(post).hasEnded(tx.Now) {
		return tx.DeletePost(ctx, post.ID)
	}
	err = tx.CancelEvent(ctx, db.CancelEventParams{ID: post.ID, AttendeeIds: attendeeIDs, Title: post.Title, Now: tx.Now})
	if err != nil || post.CancelledAt != nil {
		return err
	}
	cancelled := notification.Notification{Type: db.NotificationTypeEventCancelled, PostID: &post.ID}
	return notification.Create(ctx, tx, cancelled, attendeeIDs...)
}

// redactEventTitle replaces an event's title, so that none of its author's text outlives deletePost.
func redactEventTitle(post db.Post) db.Post {
	if post.Kind == db.PostKindEvent {
		post.Title = "Event in " + getSchedule(post).place.City
	}
	return post
}

func (h *Handler) deleteCancelledEvents(ctx context.Context) error {
	return h.Store.DeleteCancelledEvents(ctx, h.Store.Now().Add(-cancelledEventRetention))
}
