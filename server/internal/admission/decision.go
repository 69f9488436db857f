package admission

import (
	"context"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/notification"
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
	approval          = decision{from: db.MemberStatusPending, to: db.MemberStatusApproved, action: db.AuditActionApproveMember}
	rejection         = decision{from: db.MemberStatusPending, to: db.MemberStatusRejected, action: db.AuditActionRejectMember}
	rejectionReversal = decision{from: db.MemberStatusRejected, to: db.MemberStatusApproved, action: db.AuditActionApproveMember}
)

func (h *Handler) ApproveMember(ctx context.Context, request api.ApproveMemberRequestObject) (api.ApproveMemberResponseObject, error) {
	return api.ApproveMember204Response{}, h.decideApplication(ctx, request.MemberID, approval)
}

func (h *Handler) RejectMember(ctx context.Context, request api.RejectMemberRequestObject) (api.RejectMemberResponseObject, error) {
	return api.RejectMember204Response{}, h.decideApplication(ctx, request.MemberID, rejection)
}

func (h *Handler) ApproveRejectedMember(ctx context.Context, request api.ApproveRejectedMemberRequestObject) (api.ApproveRejectedMemberResponseObject, error) {
	return api.ApproveRejectedMember204Response{}, h.decideApplication(ctx, request.MemberID, rejectionReversal)
}

func (h *Handler) ApproveVerifiedApplicants(ctx context.Context, _ api.ApproveVerifiedApplicantsRequestObject) (api.ApproveVerifiedApplicantsResponseObject, error) {
	var response api.ApproveVerifiedApplicants200JSONResponse
	err := h.transactAdminAction(ctx, func(tx *store.Tx) error {
		applicantIDs, err := tx.ListVerifiedApplicantIDs(ctx)
		if err != nil {
			return err
		}
		if _, err := access.LockAdmin(ctx, tx, applicantIDs...); err != nil {
			return err
		}
		response.ApprovedCount = len(applicantIDs)
		return applyDecision(ctx, tx, approval, applicantIDs...)
	})
	return response, err
}

// transactAdminAction runs work in a transaction that is serialized with every other admin action
// and account deletion. No member's status and no roster entry changes while it runs.
func (h *Handler) transactAdminAction(ctx context.Context, work func(tx *store.Tx) error) error {
	return h.Store.Transact(ctx, func(tx *store.Tx) error {
		if err := tx.LockAdminActions(ctx); err != nil {
			return err
		}
		return work(tx)
	})
}

func (h *Handler) decideApplication(ctx context.Context, applicantID uuid.UUID, change decision) error {
	return h.transactAdminAction(ctx, func(tx *store.Tx) error {
		members, err := access.LockAdmin(ctx, tx, applicantID)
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
		return applyDecision(ctx, tx, change, applicantID)
	})
}

func applyDecision(ctx context.Context, tx *store.Tx, change decision, applicantIDs ...uuid.UUID) error {
	err := tx.DecideApplications(ctx, db.DecideApplicationsParams{
		MemberIds: applicantIDs, Status: change.to, AdminID: access.GetViewer(ctx).ID, Action: change.action, Now: tx.Now,
	})
	if err != nil {
		return err
	}
	if change.to == db.MemberStatusApproved {
		if err := completeAdmission(ctx, tx, applicantIDs...); err != nil {
			return err
		}
	}
	emailJobs := lo.Map(applicantIDs, func(applicantID uuid.UUID, _ int) river.JobArgs {
		return emailDecisionArgs{MemberID: applicantID, Status: change.to}
	})
	if err := tx.EnqueueJobs(ctx, emailJobs); err != nil {
		return err
	}
	return notification.MarkApplicationsRead(ctx, tx, applicantIDs...)
}

// completeAdmission claims the roster entries of newly approved members and deletes their address flags.
func completeAdmission(ctx context.Context, tx *store.Tx, memberIDs ...uuid.UUID) error {
	if err := tx.ClaimRosterEntries(ctx, memberIDs); err != nil {
		return err
	}
	return tx.DeleteAddressFlags(ctx, memberIDs)
}
