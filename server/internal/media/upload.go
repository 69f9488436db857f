package media

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/contract"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

const (
	fileFieldName = "file"
	maxFileBytes  = 10 << 20
)

func (h *Handler) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	file, err := readFileField(request.Body)
	if err != nil {
		return nil, err
	}
	photo, err := transcodePhoto(ctx, file)
	if err != nil {
		return nil, err
	}
	key := uuid.NewString()
	if err := h.storePhoto(ctx, key, photo); err != nil {
		return nil, errors.Join(err, h.discardPhoto(context.WithoutCancel(ctx), key))
	}
	return api.UploadMedia201JSONResponse{Key: key}, nil
}

func readFileField(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.NewInvalidField(fileFieldName, "is required")
		}
		if err != nil {
			return nil, contract.ClassifyReadError(err)
		}
		if part.FormName() != fileFieldName {
			continue
		}
		file, err := io.ReadAll(http.MaxBytesReader(nil, part, maxFileBytes))
		if err != nil {
			return nil, contract.ClassifyReadError(err)
		}
		return file, nil
	}
}

// storePhoto commits the row before it writes the bytes, so that the cleanup of unattached uploads
// finds whatever a crash leaves behind.
func (h *Handler) storePhoto(ctx context.Context, key string, photo encodedPhoto) error {
	ownerID := access.GetViewer(ctx).ID
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := access.LockViewer(ctx, tx); err != nil {
			return err
		}
		return tx.CreateMedia(ctx, db.CreateMediaParams{Key: key, OwnerID: ownerID, Now: tx.Now})
	})
	if err != nil {
		return err
	}
	if err := h.Blobs.writePhoto(ctx, key, photo); err != nil {
		return err
	}
	// The row is gone if the owner deleted the account during the write.
	_, err = h.Store.GetVisibleMediaKey(ctx, db.GetVisibleMediaKeyParams{Key: key, ViewerID: ownerID})
	return err
}

func (h *Handler) discardPhoto(ctx context.Context, key string) error {
	return h.Store.Transact(ctx, func(tx *store.Tx) error {
		if err := tx.DeleteMedia(ctx, key); err != nil {
			return err
		}
		return enqueueBlobDeletion(ctx, tx, []string{key})
	})
}
