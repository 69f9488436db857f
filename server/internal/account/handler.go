// Package account exports and deletes accounts, for a member in any status.
package account

import (
	"log/slog"

	"porchlight/internal/auth"
	"porchlight/internal/media"
	"porchlight/internal/store"
)

// Handler implements the operations tagged account.
type Handler struct {
	Store  *store.Store
	Blobs  *media.BlobStore
	Secret auth.Secret
	Logger *slog.Logger
}
