package access

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/db"
	"porchlight/internal/store"
)

// LockViewer locks the rows of the viewer and the other members, and returns them by ID. It fails if
// the viewer is no longer approved, so a write cannot outlive a concurrent suspension or deletion.
//
// Call it first in a transaction. The lock order is members by ID, then listings, then requests.
func LockViewer(ctx context.Context, tx *store.Tx, otherMemberIDs ...uuid.UUID) (map[uuid.UUID]db.Member, error) {
	viewerID := GetViewer(ctx).ID
	rows, err := tx.LockMembers(ctx, append([]uuid.UUID{viewerID}, otherMemberIDs...))
	if err != nil {
		return nil, err
	}
	members := lo.KeyBy(rows, func(row db.Member) uuid.UUID { return row.ID })
	if members[viewerID].Status != db.MemberStatusApproved {
		return nil, ErrNotGranted
	}
	return members, nil
}

// LockAdmin is LockViewer for an admin action. It also fails if the viewer has lost the admin role.
func LockAdmin(ctx context.Context, tx *store.Tx, otherMemberIDs ...uuid.UUID) (map[uuid.UUID]db.Member, error) {
	members, err := LockViewer(ctx, tx, otherMemberIDs...)
	if err == nil && members[GetViewer(ctx).ID].Role != db.MemberRoleAdmin {
		return nil, ErrAdminRequired
	}
	return members, err
}
