package admission

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

var errAlreadyDecided = apperror.NewConflict(api.ErrorCodeApplicationAlreadyDecided, "application is already decided")

// decision is a change of status. It names the expected status, so that the second of two admins
// who decide at once gets a conflict.
type decision struct {
	from, to db.MemberStatus
	action   db.AuditAction
}

var (
	approval  = decision{from: db.MemberStatusPending, to: db.MemberStatusApproved, action: db.AuditActionApproveMember}
	rejection = decision{from: db.MemberStatusPending, to: db.MemberStatusRejected, action: db.AuditActionRejectMember}
)

func (h *Handler) ApproveMember(ctx context.Context, request api.ApproveMemberRequestObject) (api.ApproveMemberResponseObject, error) {
	return api.ApproveMember204Response{}, h.decideApplication(ctx, request.MemberID, approval)
}

func (h *Handler) RejectMember(ctx context.Context, request api.RejectMemberRequestObject) (api.RejectMemberResponseObject, error) {
	return api.RejectMember204Response{}, h.decideApplication(ctx, request.MemberID, rejection)
}

func (h *Handler) decideApplication(ctx context.Context, applicantID uuid.UUID, change decision) error {
	return h.Store.Transact(ctx, func(tx *store.Tx) error {
		members, err := access.LockViewer(ctx, tx, applicantID)
		if err != nil {
			return err
		}
		applicant := members[applicantID]
		if applicant.AppliedAt == nil {
			return apperror.ErrNotFound
		}
		if applicant.Status != change.from {
			return errAlreadyDecided
		}
		return applyDecision(ctx, tx, applicantID, change)
	})
}

func applyDecision(ctx context.Context, tx *store.Tx, applicantID uuid.UUID, change decision) error {
	if err := tx.SetMemberStatus(ctx, db.SetMemberStatusParams{ID: applicantID, Status: change.to}); err != nil {
		return err
	}
	err := tx.CreateAuditEntry(ctx, db.CreateAuditEntryParams{
		AdminID: new(access.GetViewer(ctx).ID), Action: change.action, MemberID: &applicantID, Now: tx.Now,
	})
	if err != nil {
		return err
	}
	return tx.EnqueueJob(ctx, emailDecisionArgs{MemberID: applicantID, Status: change.to})
}
