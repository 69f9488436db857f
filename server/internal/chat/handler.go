// Package chat stores one-to-one threads, their messages and the connections that they form.
package chat

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// Handler implements the operations tagged chat.
type Handler struct {
	Store *store.Store
	// ListRequests returns the stay requests between two members. It is a field because stay imports chat.
	ListRequests func(ctx context.Context, queries *db.Queries, viewerID, otherMemberID uuid.UUID, now time.Time) ([]api.StayRequestSummary, error)
}
