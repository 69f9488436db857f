// Package account exports and deletes accounts.
package account

import (
	"porchlight/internal/auth"
	"porchlight/internal/store"
)

// Handler implements the operations tagged account.
type Handler struct {
	Store  *store.Store
	Secret auth.Secret
}
