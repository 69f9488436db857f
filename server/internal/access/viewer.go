// Package access decides who may call an operation and what a member may see of another.
// Row visibility is in the SQL functions of the visibility migration.
package access

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/db"
)

// Viewer is the member making a call.
type Viewer struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	Status    db.MemberStatus
	Role      db.MemberRole
}

type viewerKey struct{}

// WithViewer returns a context that carries the authenticated viewer.
func WithViewer(ctx context.Context, viewer Viewer) context.Context {
	return context.WithValue(ctx, viewerKey{}, viewer)
}

// GetViewer returns the authenticated viewer. It panics in a public operation, which has none.
func GetViewer(ctx context.Context) Viewer {
	return ctx.Value(viewerKey{}).(Viewer)
}
