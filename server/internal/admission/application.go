package admission

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/member"
	"porchlight/internal/notification"
	"porchlight/internal/store"
)

func (h *Handler) SubmitApplication(ctx context.Context, request api.SubmitApplicationRequestObject) (api.SubmitApplicationResponseObject, error) {
	if !request.Body.AcceptsRules {
		return nil, apperror.NewInvalidField("acceptsRules", "must be true")
	}
	viewerID := access.GetViewer(ctx).ID

	var applicant db.Member
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		locked, err := tx.LockMembers(ctx, []uuid.UUID{viewerID})
		if err != nil {
			return err
		}
		previous := locked[0]
		if previous.Status != db.MemberStatusPending {
			return errAlreadyDecided
		}
		applicant, err = tx.SaveApplication(ctx, db.SaveApplicationParams{
			ID:           viewerID,
			Name:         request.Body.Name,
			Organization: request.Body.Organization,
			Reason:       request.Body.Reason,
			Now:          tx.Now,
		})
		if err != nil || previous.AppliedAt != nil {
			return err
		}
		err = tx.LinkAddressFlag(ctx, db.LinkAddressFlagParams{ApplicantID: viewerID, EmailHMAC: computeAddressHMAC(h.Secret, applicant)})
		if err != nil {
			return err
		}
		return notifyAdmins(ctx, tx, viewerID)
	})
	if err != nil {
		return nil, err
	}
	viewer, err := member.BuildViewer(ctx, h.Store.Queries, applicant)
	return api.SubmitApplication200JSONResponse(viewer), err
}

func notifyAdmins(ctx context.Context, tx *store.Tx, applicantID uuid.UUID) error {
	adminIDs, err := tx.ListAdminIDs(ctx)
	if err != nil {
		return err
	}
	submitted := notification.Notification{Type: db.NotificationTypeApplicationSubmitted, ActorID: &applicantID}
	return notification.Create(ctx, tx, submitted, adminIDs...)
}
