package moderation

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

var errMemberChanged = apperror.NewConflict(api.ErrorCodeMemberAlreadyChanged,
	"the member's current status or role does not allow this action")

// beginAdminAction waits for every other admin action, locks the viewer and the member, and returns
// the member. It fails if the viewer has lost the admin role in the meantime.
func beginAdminAction(ctx context.Context, tx *store.Tx, memberID uuid.UUID) (db.Member, error) {
	if err := tx.LockAdminActions(ctx); err != nil {
		return db.Member{}, err
	}
	members, err := access.LockAdmin(ctx, tx, memberID)
	if err != nil {
		return db.Member{}, err
	}

	member, found := members[memberID]
	if !found {
		return db.Member{}, apperror.ErrNotFound
	}
	return member, nil
}

// changeMember runs an admin action on one member in a transaction.
func (h *Handler) changeMember(ctx context.Context, memberID uuid.UUID, change func(tx *store.Tx, member db.Member) error) error {
	return h.Store.Transact(ctx, func(tx *store.Tx) error {
		member, err := beginAdminAction(ctx, tx, memberID)
		if err != nil {
			return err
		}
		return change(tx, member)
	})
}

func logAction(ctx context.Context, tx *store.Tx, action db.AuditAction, memberID *uuid.UUID) error {
	return tx.CreateAuditEntry(ctx, db.CreateAuditEntryParams{
		AdminID: new(access.GetViewer(ctx).ID), Action: action, MemberID: memberID, Now: tx.Now,
	})
}
