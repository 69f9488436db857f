package realtime

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/coder/websocket"
	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/ratelimit"
	"porchlight/internal/store"
)

// Hub serves the sockets of one replica. It accepts them after Start.
type Hub struct {
	Store        *store.Store
	Logger       *slog.Logger
	WriteLimiter *ratelimit.Limiter[uuid.UUID]
	Authenticate func(ctx context.Context, token string) (access.Viewer, error)
	// SendMessage commits a message from the viewer in ctx.
	SendMessage func(ctx context.Context, frame api.MessageSendFrame) (api.Message, error)
	LoadMessage func(ctx context.Context, queries *db.Queries, messageID uuid.UUID) (api.Message, error)

	registry registry
}

// ServeHTTP upgrades a request to a socket. It returns after the handshake, which frees the
// request's memory for the life of the socket.
func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	// An origin check protects cookies. The token is in a frame, which another site cannot supply.
	socket, err := websocket.Accept(w, r, &websocket.AcceptOptions{InsecureSkipVerify: true})
	if err != nil {
		return // Accept has written the response.
	}
	go h.serveConnection(newConnection(socket))
}

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() int {
	return h.registry.countConnections()
}
