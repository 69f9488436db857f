// Package explore searches published listings and serves their details.
package explore

import (
	"porchlight/internal/store"
)

// Handler implements the operations tagged explore.
type Handler struct {
	Store *store.Store
}
