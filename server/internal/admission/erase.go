package admission

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/notification"
	"porchlight/internal/store"
)

// EraseMemberData deletes a member's roster entries. A flag on their address stays, so that deleting
// a second account does not clear it. Call it while the member still has their address.
func EraseMemberData(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	if err := tx.DeleteMemberRosterEntries(ctx, memberID); err != nil {
		return err
	}
	if err := tx.UnlinkAddressFlag(ctx, memberID); err != nil {
		return err
	}
	return notification.PublishAdminBadgeChange(ctx, tx)
}
