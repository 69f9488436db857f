package auth

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
)

func (h *Handler) GetSecurityOverview(ctx context.Context, _ api.GetSecurityOverviewRequestObject) (api.GetSecurityOverviewResponseObject, error) {
	viewer := access.GetViewer(ctx)
	passkeys, err := h.Store.ListPasskeys(ctx, viewer.ID)
	if err != nil {
		return nil, err
	}
	sessions, err := h.Store.ListActiveSessions(ctx, db.ListActiveSessionsParams{
		MemberID: viewer.ID, CurrentID: viewer.SessionID, IdleCutoff: h.Store.Now().Add(-sessionIdleTimeout),
	})
	if err != nil {
		return nil, err
	}
	return api.GetSecurityOverview200JSONResponse{
		Passkeys: lo.Map(passkeys, func(row db.Passkey, _ int) api.Passkey { return buildPasskey(row) }),
		Sessions: lo.Map(sessions, func(row db.ListActiveSessionsRow, _ int) api.Session {
			return api.Session{
				ID:         row.ID,
				DeviceName: row.DeviceName,
				Current:    row.ID == viewer.SessionID,
				CreatedAt:  row.CreatedAt,
				LastUsedAt: row.LastUsedAt,
			}
		}),
	}, nil
}

func buildPasskey(row db.Passkey) api.Passkey {
	return api.Passkey{ID: row.ID, DeviceName: row.DeviceName, CreatedAt: row.CreatedAt, LastUsedAt: row.LastUsedAt}
}
