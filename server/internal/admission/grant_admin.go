package admission

import (
	"context"

	"porchlight/internal/db"
	"porchlight/internal/mail"
	"porchlight/internal/notification"
	"porchlight/internal/store"
)

// GrantAdmin makes the member with this address an approved admin, and creates the member if needed.
func GrantAdmin(ctx context.Context, database *store.Store, address string) error {
	email, err := mail.NormalizeAddress(address)
	if err != nil {
		return err
	}
	return database.Transact(ctx, func(tx *store.Tx) error {
		if err := tx.LockAdminActions(ctx); err != nil {
			return err
		}
		admin, err := tx.FindOrCreateMember(ctx, db.FindOrCreateMemberParams{Email: email, Now: tx.Now})
		if err != nil {
			return err
		}
		if err := tx.ApproveAsAdmin(ctx, admin.ID); err != nil {
			return err
		}
		if err := tx.DeleteSuspension(ctx, admin.ID); err != nil {
			return err
		}
		if err := completeAdmission(ctx, tx, admin.ID); err != nil {
			return err
		}
		if err := notification.PublishAdminBadgeChange(ctx, tx); err != nil {
			return err
		}
		return tx.CreateAuditEntry(ctx, db.CreateAuditEntryParams{
			Action: db.AuditActionGrantAdmin, MemberID: &admin.ID, Now: tx.Now,
		})
	})
}
