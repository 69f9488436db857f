// Package stay implements stay requests and their state machine.
package stay

import (
	"porchlight/internal/store"
)

// Handler implements the operations tagged stay.
type Handler struct {
	Store *store.Store
}
