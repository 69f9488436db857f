package media

import (
	"context"
	"slices"
	"time"

	"porchlight/internal/jobs"
	"porchlight/internal/store"
)

const (
	unattachedLifetime = 24 * time.Hour
	// A batch must finish within River's job timeout on a remote blob store.
	deletionBatchSize = 50
)

type deleteBlobsArgs struct {
	Keys []string `json:"keys"`
}

func (deleteBlobsArgs) Kind() string { return "delete_media_blobs" }

// RegisterJobs adds the package's background jobs to the registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	jobs.AddWorker(registry, h.deleteBlobs)
	registry.AddPeriodicJob("delete_unattached_media", time.Hour, h.deleteUnattachedMedia)
}

// enqueueBlobDeletion deletes the bytes after the commit, and retries while the blob store is down.
func enqueueBlobDeletion(ctx context.Context, tx *store.Tx, keys []string) error {
	for batch := range slices.Chunk(keys, deletionBatchSize) {
		if err := tx.EnqueueJob(ctx, deleteBlobsArgs{Keys: batch}); err != nil {
			return err
		}
	}
	return nil
}

func (h *Handler) deleteBlobs(ctx context.Context, args deleteBlobsArgs) error {
	for _, key := range args.Keys {
		if err := h.Blobs.deletePhoto(ctx, key); err != nil {
			return err
		}
	}
	return nil
}

func (h *Handler) deleteUnattachedMedia(ctx context.Context) error {
	return h.Store.Transact(ctx, func(tx *store.Tx) error {
		deletedKeys, err := tx.DeleteUnattachedMedia(ctx, tx.Now.Add(-unattachedLifetime))
		if err != nil {
			return err
		}
		return enqueueBlobDeletion(ctx, tx, deletedKeys)
	})
}
