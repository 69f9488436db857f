// Package member serves profiles and the directory.
package member

import "porchlight/internal/store"

// Handler implements the operations tagged member.
type Handler struct {
	Store *store.Store
}
