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

// PushGateway delivers a push to each device on which the member has registered a token.
type PushGateway interface {
	Send(ctx context.Context, memberID uuid.UUID, payload api.PushFrame) error
}

// SocketPushGateway delivers over the app's own socket, so it reaches a running app only.
type SocketPushGateway struct {
	Store *store.Store
}

// Send implements PushGateway.
func (g SocketPushGateway) Send(ctx context.Context, memberID uuid.UUID, payload api.PushFrame) error {
	return realtime.PublishPush(ctx, g.Store.Queries, memberID, payload)
}

func (h *Handler) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	params := db.SavePushTokenParams{SessionID: access.GetViewer(ctx).SessionID, Token: request.Body.Token}
	return api.RegisterPushToken204Response{}, h.Store.SavePushToken(ctx, params)
}
