package notification

import (
	"context"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

func (h *Handler) GetNotificationPreferences(ctx context.Context, _ api.GetNotificationPreferencesRequestObject) (api.GetNotificationPreferencesResponseObject, error) {
	row, err := h.Store.GetNotificationRecipient(ctx, access.GetViewer(ctx).ID)
	return api.GetNotificationPreferences200JSONResponse{
		Requests: row.Requests, Messages: row.Messages, Community: row.Community, Reviews: row.Reviews,
	}, err
}

func (h *Handler) UpdateNotificationPreferences(ctx context.Context, request api.UpdateNotificationPreferencesRequestObject) (api.UpdateNotificationPreferencesResponseObject, error) {
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := access.LockViewer(ctx, tx); err != nil {
			return err
		}
		return tx.SaveNotificationPreferences(ctx, db.SaveNotificationPreferencesParams{
			MemberID:  access.GetViewer(ctx).ID,
			Requests:  request.Body.Requests,
			Messages:  request.Body.Messages,
			Community: request.Body.Community,
			Reviews:   request.Body.Reviews,
		})
	})
	return api.UpdateNotificationPreferences204Response{}, err
}
