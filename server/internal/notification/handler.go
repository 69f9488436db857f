package notification

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porchlight/internal/db"
	"porchlight/internal/mail"
	"porchlight/internal/store"
)

// Handler implements the operations tagged notification.
type Handler struct {
	Store  *store.Store
	Mailer mail.Mailer
	Push   PushGateway
	// CountUnansweredRequests comes from package stay, which imports this one.
	CountUnansweredRequests func(ctx context.Context, queries *db.Queries, viewerID uuid.UUID, now time.Time) (int, error)
}
