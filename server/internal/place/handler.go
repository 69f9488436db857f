// Package place serves the gazetteer.
package place

import (
	"porchlight/internal/store"
)

// Handler implements the operations tagged place.
type Handler struct {
	Store *store.Store
}
