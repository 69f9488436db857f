// Package travel matches travel plans with listings, members and offers.
package travel

import (
	"porchlight/internal/store"
)

// Handler implements the operations tagged travel.
type Handler struct {
	Store *store.Store
}
