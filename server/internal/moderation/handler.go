// Package moderation handles reports, blocks, suspensions and the other admin actions.
package moderation

import (
	"porchlight/internal/store"
)

// Handler implements the operations tagged moderation.
type Handler struct {
	Store *store.Store
}
