package moderation

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/realtime"
	"porchlight/internal/store"
)

func (h *Handler) SetMemberRole(ctx context.Context, request api.SetMemberRoleRequestObject) (api.SetMemberRoleResponseObject, error) {
	role := db.MemberRole(request.Body.Role)
	return api.SetMemberRole204Response{}, h.changeMember(ctx, request.MemberID, func(tx *store.Tx, member db.Member) error {
		if member.Status != db.MemberStatusApproved || member.Role == role {
			return errMemberChanged
		}
		if err := requireOtherAdmin(ctx, tx, member.ID); err != nil {
			return err
		}
		if err := tx.SetMemberRole(ctx, db.SetMemberRoleParams{ID: member.ID, Role: role}); err != nil {
			return err
		}
		if err := realtime.PublishBadgeChange(ctx, tx, member.ID); err != nil {
			return err
		}
		action := lo.Ternary(role == db.MemberRoleAdmin, db.AuditActionGrantAdmin, db.AuditActionRevokeAdmin)
		return logAction(ctx, tx, action, &member.ID)
	})
}
