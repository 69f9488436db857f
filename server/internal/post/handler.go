// Package post serves the community feed.
package post

import (
	"porchlight/internal/store"
)

// Handler implements the operations tagged post.
type Handler struct {
	Store *store.Store
}
