// Package auth signs members in and manages their sessions.
package auth

import (
	"porchlight/internal/mail"
	"porchlight/internal/store"
)

// Handler implements the operations tagged auth.
type Handler struct {
	Store        *store.Store
	Mailer       mail.Mailer
	Secret       Secret
	RelyingParty *RelyingParty
}
