// Package review records the reviews of completed stays.
package review

import (
	"porchlight/internal/store"
)

// Handler implements the operations tagged review.
type Handler struct {
	Store *store.Store
}
