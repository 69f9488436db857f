package fake

import (
	"context"
	"sync"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/store"
)

// PushGateway records each push for the devices that the member has registered at that moment.
type PushGateway struct {
	store         *store.Store
	mutex         sync.Mutex
	pushesByToken map[string][]api.PushFrame
}

// NewPushGateway returns a gateway that reads the registered tokens from the store.
func NewPushGateway(database *store.Store) *PushGateway {
	return &PushGateway{store: database, pushesByToken: map[string][]api.PushFrame{}}
}

// Send implements notification.PushGateway.
func (g *PushGateway) Send(ctx context.Context, memberID uuid.UUID, payload api.PushFrame) error {
	devices, err := g.store.ListPushTokens(ctx, memberID)
	g.mutex.Lock()
	defer g.mutex.Unlock()
	for _, device := range devices {
		g.pushesByToken[device.Token] = append(g.pushesByToken[device.Token], payload)
	}
	return err
}

// TakePushes returns and removes the pushes recorded for a token, oldest first.
func (g *PushGateway) TakePushes(token string) []api.PushFrame {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	pushes := append([]api.PushFrame{}, g.pushesByToken[token]...)
	delete(g.pushesByToken, token)
	return pushes
}
