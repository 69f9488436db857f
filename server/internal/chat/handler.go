// Package chat stores one-to-one threads and their messages.
package chat

import (
	"porchlight/internal/store"
)

// Handler implements the operations tagged chat.
type Handler struct {
	Store *store.Store
}
