package post

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

var errCancelled = apperror.NewConflict(api.ErrorCodeEventCancelled, "event is cancelled")

// lockVisiblePost locks the viewer and a post that the viewer can see and that is not cancelled.
func lockVisiblePost(ctx context.Context, tx *store.Tx, postID uuid.UUID) (db.Post, error) {
	if _, err := access.LockViewer(ctx, tx); err != nil {
		return db.Post{}, err
	}
	if _, err := tx.LockPost(ctx, postID); err != nil {
		return db.Post{}, err
	}
	row, err := tx.GetVisiblePost(ctx, db.GetVisiblePostParams{ViewerID: access.GetViewer(ctx).ID, PostID: postID})
	if err != nil {
		return db.Post{}, err
	}
	if row.Post.CancelledAt != nil {
		return db.Post{}, errCancelled
	}
	return row.Post, nil
}

// lockOwnPost is lockVisiblePost for a post that the viewer wrote.
func lockOwnPost(ctx context.Context, tx *store.Tx, postID uuid.UUID) (db.Post, error) {
	post, err := lockVisiblePost(ctx, tx, postID)
	if err == nil && post.AuthorID != access.GetViewer(ctx).ID {
		return db.Post{}, apperror.ErrNotFound
	}
	return post, err
}
