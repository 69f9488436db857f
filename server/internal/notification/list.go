package notification

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
	"porchlight/internal/realtime"
	"porchlight/internal/store"
)

func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	viewerID := access.GetViewer(ctx).ID
	rows, err := h.Store.ListNotifications(ctx, db.ListNotificationsParams{
		ViewerID: viewerID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	items, nextCursor := pagination.BuildPage(page, rows, func(row db.ListNotificationsRow) (api.Notification, pagination.TimeKey) {
		return buildNotification(viewerID, row), pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *Handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		rowCount, err := tx.MarkNotificationsRead(ctx, db.MarkNotificationsReadParams{
			MemberID: viewerID, SubjectID: request.Body.SubjectID, Now: tx.Now,
		})
		if err != nil || rowCount == 0 {
			return err
		}
		return realtime.PublishBadgeChange(ctx, tx, viewerID)
	})
	return api.MarkNotificationsRead204Response{}, err
}

// getNotification returns pgx.ErrNoRows if the member can no longer see the notification.
func (h *Handler) getNotification(ctx context.Context, memberID, notificationID uuid.UUID) (api.Notification, error) {
	rows, err := h.Store.ListNotifications(ctx, db.ListNotificationsParams{
		ViewerID: memberID, OnlyID: &notificationID, AfterTime: pagination.NewestFirst.Time, RowLimit: 1,
	})
	if err != nil {
		return api.Notification{}, err
	}
	if len(rows) == 0 {
		return api.Notification{}, pgx.ErrNoRows
	}
	return buildNotification(memberID, rows[0]), nil
}
