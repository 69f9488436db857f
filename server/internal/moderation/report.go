package moderation

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/realtime"
	"porchlight/internal/store"
)

var errOwnTarget = apperror.NewConflict(api.ErrorCodeOwnReportTarget, "targetId must not be the caller or a record of the caller")

func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	viewerID, input := access.GetViewer(ctx).ID, request.Body
	targetType := db.ReportTargetType(input.TargetType)

	return api.CreateReport204Response{}, h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := access.LockViewer(ctx, tx); err != nil {
			return err
		}
		target, err := tx.GetReportableTarget(ctx, db.GetReportableTargetParams{ViewerID: viewerID, TargetType: targetType, TargetID: input.TargetID})
		if err != nil {
			return err
		}
		if target.MemberID == viewerID {
			return errOwnTarget
		}
		err = tx.CreateReport(ctx, db.CreateReportParams{
			ReporterID:        viewerID,
			ReportedMemberID:  target.MemberID,
			TargetType:        targetType,
			TargetID:          input.TargetID,
			Reason:            input.Reason,
			Details:           lo.FromPtr(input.Details),
			SnapshotTitle:     target.Title,
			SnapshotText:      target.Text,
			SnapshotPhotoKeys: target.PhotoKeys,
			Now:               tx.Now,
		})
		if err != nil {
			return err
		}
		return publishQueueChange(ctx, tx, target.MemberID)
	})
}

// publishQueueChange leaves out a reported admin, to whom the time of the event could identify the reporter.
func publishQueueChange(ctx context.Context, tx *store.Tx, reportedMemberID uuid.UUID) error {
	adminIDs, err := tx.ListAdminIDs(ctx)
	if err != nil {
		return err
	}
	return realtime.PublishBadgeChange(ctx, tx, lo.Without(adminIDs, reportedMemberID)...)
}
