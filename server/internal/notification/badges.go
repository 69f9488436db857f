package notification

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/realtime"
	"porchlight/internal/store"
)

func (h *Handler) GetBadgeCounts(ctx context.Context, _ api.GetBadgeCountsRequestObject) (api.GetBadgeCountsResponseObject, error) {
	viewer := access.GetViewer(ctx)
	var counts api.GetBadgeCounts200JSONResponse
	var err error
	if counts.UnreadMessages, err = h.Store.CountUnreadMessages(ctx, viewer.ID); err != nil {
		return nil, err
	}
	if counts.UnreadNotifications, err = h.Store.CountUnreadNotifications(ctx, viewer.ID); err != nil {
		return nil, err
	}
	if counts.UnansweredRequests, err = h.CountUnansweredRequests(ctx, h.Store.Queries, viewer.ID, h.Store.Now()); err != nil {
		return nil, err
	}
	counts.AdminTasks, err = h.countAdminTasks(ctx, viewer)
	return counts, err
}

// PublishAdminBadgeChange tells every admin's devices that the applicant or report queue changed.
func PublishAdminBadgeChange(ctx context.Context, tx *store.Tx) error {
	adminIDs, err := tx.ListAdminIDs(ctx)
	if err != nil {
		return err
	}
	return realtime.PublishBadgeChange(ctx, tx, adminIDs...)
}

// MarkApplicationsRead removes decided applications from every admin's badges.
func MarkApplicationsRead(ctx context.Context, tx *store.Tx, applicantIDs ...uuid.UUID) error {
	adminIDs, err := tx.ListAdminIDs(ctx)
	if err != nil {
		return err
	}
	err = tx.MarkApplicationNotificationsRead(ctx, db.MarkApplicationNotificationsReadParams{
		AdminIds: adminIDs, ApplicantIds: applicantIDs, Now: tx.Now,
	})
	if err != nil {
		return err
	}
	return realtime.PublishBadgeChange(ctx, tx, adminIDs...)
}

func (h *Handler) countAdminTasks(ctx context.Context, viewer access.Viewer) (int, error) {
	if viewer.Role != db.MemberRoleAdmin {
		return 0, nil
	}
	applicantCount, err := h.Store.CountWaitingApplicants(ctx)
	if err != nil {
		return 0, err
	}
	reportCount, err := h.Store.CountOpenReportTargets(ctx, viewer.ID)
	return applicantCount + reportCount, err
}
