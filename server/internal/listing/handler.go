// Package listing manages listings, their availability and hosting preferences.
package listing

import (
	"porchlight/internal/store"
)

// Handler implements the operations tagged listing.
type Handler struct {
	Store *store.Store
}
