package notification

import (
	"porchlight/internal/mail"
	"porchlight/internal/store"
)

// Handler implements the operations tagged notification.
type Handler struct {
	Store  *store.Store
	Mailer mail.Mailer
}
