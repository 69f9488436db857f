package moderation

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/auth"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

func (h *Handler) GetSuspensionPreview(ctx context.Context, request api.GetSuspensionPreviewRequestObject) (api.GetSuspensionPreviewResponseObject, error) {
	member, err := h.Store.GetMember(ctx, request.MemberID)
	if err != nil {
		return nil, err
	}
	if member.Status != db.MemberStatusApproved {
		return nil, apperror.ErrNotFound
	}
	cancellations, err := previewCancellations(ctx, h.Store.Queries, selectMemberStays(member.ID), h.Store.Now())
	return api.GetSuspensionPreview200JSONResponse{Name: member.Name, Role: api.MemberRole(member.Role), Cancellations: cancellations}, err
}

func (h *Handler) SuspendMember(ctx context.Context, request api.SuspendMemberRequestObject) (api.SuspendMemberResponseObject, error) {
	return api.SuspendMember204Response{}, h.changeMember(ctx, request.MemberID, func(tx *store.Tx, member db.Member) error {
		if err := suspendMember(ctx, tx, member, *request.Body); err != nil {
			return err
		}
		return logAction(ctx, tx, db.AuditActionSuspendMember, &member.ID)
	})
}

func suspendMember(ctx context.Context, tx *store.Tx, member db.Member, input api.SuspensionInput) error {
	if member.Status != db.MemberStatusApproved {
		return errMemberChanged
	}
	if err := requireOtherAdmin(ctx, tx, member.ID); err != nil {
		return err
	}
	if err := cancelStays(ctx, tx, selectMemberStays(member.ID), lo.FromPtr(input.CancelsStaysInProgress)); err != nil {
		return err
	}
	if err := tx.SuspendMember(ctx, db.SuspendMemberParams{MemberID: member.ID, Reason: input.Reason}); err != nil {
		return err
	}
	return auth.RevokeSessions(ctx, tx, member.ID)
}

func (h *Handler) ReinstateMember(ctx context.Context, request api.ReinstateMemberRequestObject) (api.ReinstateMemberResponseObject, error) {
	return api.ReinstateMember204Response{}, h.changeMember(ctx, request.MemberID, func(tx *store.Tx, member db.Member) error {
		if member.Status != db.MemberStatusSuspended {
			return errMemberChanged
		}
		if err := tx.SetMemberStatus(ctx, db.SetMemberStatusParams{ID: member.ID, Status: db.MemberStatusApproved}); err != nil {
			return err
		}
		if err := tx.DeleteSuspension(ctx, member.ID); err != nil {
			return err
		}
		return logAction(ctx, tx, db.AuditActionReinstateMember, &member.ID)
	})
}
