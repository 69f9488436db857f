package media

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"time"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3 scheme.
	"gocloud.dev/gcerrors"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
)

const blobWriteTimeout = 30 * time.Second

var errBlobStoreUnavailable = apperror.New(http.StatusServiceUnavailable, api.ErrorCodeBlobStoreUnavailable, "blob store is unavailable or full")

// BlobStore holds the JPEG bytes of each photo's variants.
type BlobStore struct {
	bucket *blob.Bucket
}

// OpenBlobStore opens the directory of a file URL or the bucket of an s3 URL.
func OpenBlobStore(ctx context.Context, blobStoreURL string) (*BlobStore, error) {
	location, err := url.Parse(blobStoreURL)
	if err != nil {
		return nil, fmt.Errorf("parse BLOB_STORE_URL: %w", err)
	}
	if location.Scheme == fileblob.Scheme {
		options := location.Query()
		// A temporary file elsewhere cannot be renamed into a directory on another filesystem.
		options.Set("no_tmp_dir", "true")
		options.Set("metadata", "skip")
		location.RawQuery = options.Encode()
	}
	bucket, err := blob.OpenBucket(ctx, location.String())
	if err != nil {
		return nil, fmt.Errorf("open BLOB_STORE_URL: %w", err)
	}
	return &BlobStore{bucket: bucket}, nil
}

// OpenPhoto returns a reader of one variant, which the caller closes. It checks no visibility rule.
// A missing photo is apperror.ErrNotFound.
func (s *BlobStore) OpenPhoto(ctx context.Context, key string, size api.MediaSize) (*blob.Reader, error) {
	reader, err := s.bucket.NewReader(ctx, buildBlobName(key, size), nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apperror.ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errBlobStoreUnavailable, err)
	}
	return reader, nil
}

func (s *BlobStore) writePhoto(ctx context.Context, key string, photo encodedPhoto) error {
	ctx, cancel := context.WithTimeout(ctx, blobWriteTimeout)
	defer cancel()
	for _, variant := range variants {
		if err := s.writeBlob(ctx, buildBlobName(key, variant.size), photo[variant.size]); err != nil {
			return fmt.Errorf("%w: %w", errBlobStoreUnavailable, err)
		}
	}
	return nil
}

// writeBlob returns once the blob would survive a power loss. fileblob does not sync what it writes.
func (s *BlobStore) writeBlob(ctx context.Context, name string, content []byte) error {
	var temporaryFile *os.File
	err := s.bucket.WriteAll(ctx, name, content, &blob.WriterOptions{
		ContentType: "image/jpeg",
		BeforeWrite: func(assignDriverValue func(any) bool) error {
			assignDriverValue(&temporaryFile)
			return nil
		},
	})
	if err != nil || temporaryFile == nil {
		return err
	}
	directory := filepath.Dir(temporaryFile.Name())
	return errors.Join(syncPath(filepath.Join(directory, filepath.Base(name))), syncPath(directory))
}

func syncPath(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}

func (s *BlobStore) deletePhoto(ctx context.Context, key string) error {
	for _, variant := range variants {
		err := s.bucket.Delete(ctx, buildBlobName(key, variant.size))
		if err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return err
		}
	}
	return nil
}

func buildBlobName(key string, size api.MediaSize) string {
	return fmt.Sprintf("%s/%s.jpg", size, key)
}
