package member

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/store"
)

// EraseMemberData clears the member's identity, profile and application. It leaves an anonymous row
// with the status deleted, which messages, reviews and requests refer to.
func EraseMemberData(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	return tx.AnonymizeMember(ctx, memberID)
}
