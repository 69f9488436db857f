package media

import (
	"context"
	"errors"
	"io/fs"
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
	// A larger file waits for its turn to be decoded in a temporary file. The app sends none.
	maxInMemoryBytes = 2 << 20
)

func (h *Handler) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	form, err := readForm(request.Body)
	if err != nil {
		return nil, err
	}
	defer func() { _ = form.RemoveAll() }() // The response does not depend on the cleanup.
	file, err := openFileField(form)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	photo, err := transcodePhoto(ctx, file)
	if err != nil {
		return nil, err
	}
	key := uuid.NewString()
	if err := h.storePhoto(ctx, key, photo); err != nil {
		return nil, errors.Join(err, h.discardPhoto(ctx, key))
	}
	return api.UploadMedia201JSONResponse{Key: key}, nil
}

func readForm(body *multipart.Reader) (*multipart.Form, error) {
	form, err := body.ReadForm(maxInMemoryBytes)
	if _, isTemporaryFileError := errors.AsType[*fs.PathError](err); err == nil || isTemporaryFileError {
		return form, err
	}
	return nil, contract.ClassifyReadError(err)
}

func openFileField(form *multipart.Form) (multipart.File, error) {
	files := form.File[fileFieldName]
	if len(files) != 1 {
		return nil, apperror.NewInvalidField(fileFieldName, "must be exactly one part with a filename")
	}
	if files[0].Size > maxFileBytes {
		return nil, &http.MaxBytesError{Limit: maxFileBytes}
	}
	return files[0].Open()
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
	return h.Store.TransactCleanup(ctx, func(ctx context.Context, tx *store.Tx) error {
		if err := tx.DeleteMedia(ctx, key); err != nil {
			return err
		}
		return enqueueBlobDeletion(ctx, tx, []string{key})
	})
}
