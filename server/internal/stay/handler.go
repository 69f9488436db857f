// Package stay implements stay requests and their state machine.
package stay

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// Handler implements the operations tagged stay.
type Handler struct {
	Store *store.Store
	// FindOwnReview comes from package review, which imports this one.
	FindOwnReview func(ctx context.Context, queries *db.Queries, viewerID, requestID uuid.UUID) (*api.Review, error)
}
