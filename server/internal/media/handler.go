// Package media stores photos and serves them to the members who may see them.
package media

import (
	"porchlight/internal/store"
)

// Handler implements the operations tagged media.
type Handler struct {
	Store *store.Store
	Blobs *BlobStore
}
