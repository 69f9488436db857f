package stay

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/store"
)

// EraseMemberData erases the request messages and the notes that the member wrote. The other party
// can still read each request. Call CancelRequests first.
func EraseMemberData(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	return tx.EraseStayTexts(ctx, memberID)
}
