package listing

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// defaultPreferences equals the table's column defaults, which a host's first listing stores.
var defaultPreferences = api.HostingPreferences{AcceptingGuests: true, MaxNights: 14, MinNoticeDays: 1}

func (h *Handler) GetHostingPreferences(ctx context.Context, _ api.GetHostingPreferencesRequestObject) (api.GetHostingPreferencesResponseObject, error) {
	row, err := h.Store.GetHostingPreferences(ctx, access.GetViewer(ctx).ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.GetHostingPreferences200JSONResponse(defaultPreferences), nil
	}
	return api.GetHostingPreferences200JSONResponse{
		AcceptingGuests: row.AcceptingGuests, MaxNights: row.MaxNights, MinNoticeDays: row.MinNoticeDays, Note: row.Note,
	}, err
}

func (h *Handler) UpdateHostingPreferences(ctx context.Context, request api.UpdateHostingPreferencesRequestObject) (api.UpdateHostingPreferencesResponseObject, error) {
	preferences := *request.Body
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := access.LockViewer(ctx, tx); err != nil {
			return err
		}
		return tx.SaveHostingPreferences(ctx, db.SaveHostingPreferencesParams{
			MemberID:        access.GetViewer(ctx).ID,
			AcceptingGuests: preferences.AcceptingGuests,
			MaxNights:       preferences.MaxNights,
			MinNoticeDays:   preferences.MinNoticeDays,
			Note:            preferences.Note,
		})
	})
	return api.UpdateHostingPreferences200JSONResponse(preferences), err
}
