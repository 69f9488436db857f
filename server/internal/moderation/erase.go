package moderation

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/store"
)

// EraseMemberData deletes a member's blocks in both directions, the reason for their suspension and
// their resolved reports. Open reports stay in the queue, so that neither party's leaving hides a
// complaint from the admins.
func EraseMemberData(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	if err := tx.DeleteMemberBlocks(ctx, memberID); err != nil {
		return err
	}
	if err := tx.DeleteSuspension(ctx, memberID); err != nil {
		return err
	}
	return tx.DeleteResolvedReportsByReporter(ctx, memberID)
}
