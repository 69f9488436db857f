package media

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// The error is the same for a missing key and for another member's, so it discloses neither.
var errNotAttachable = apperror.New(http.StatusBadRequest, api.ErrorCodePhotoNotAttachable,
	"each photo key must be a distinct upload of the caller that no other record uses")

// SetAttachments makes keys the complete set of a record's photos, and deletes its other photos.
// Pass no keys when the record is deleted.
func SetAttachments(ctx context.Context, tx *store.Tx, ownerID uuid.UUID, parentType db.MediaParentType, parentID uuid.UUID, keys []string) error {
	attachedCount, err := tx.AttachMedia(ctx, db.AttachMediaParams{
		OwnerID: ownerID, ParentType: parentType, ParentID: parentID, Keys: keys,
	})
	if err != nil {
		return err
	}
	if int(attachedCount) != len(keys) {
		return errNotAttachable
	}
	deletedKeys, err := tx.DeleteUnlistedMedia(ctx, db.DeleteUnlistedMediaParams{ParentID: parentID, ListedKeys: keys})
	if err != nil {
		return err
	}
	return enqueueBlobDeletion(ctx, tx, deletedKeys)
}

// EraseMemberData deletes every photo that a member uploaded.
func EraseMemberData(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	deletedKeys, err := tx.DeleteOwnedMedia(ctx, memberID)
	if err != nil {
		return err
	}
	return enqueueBlobDeletion(ctx, tx, deletedKeys)
}
