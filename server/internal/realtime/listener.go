package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"porchlight/internal/db"
)

const (
	// After this long without an event, the listener checks that the database still answers.
	listenerIdleTimeout    = 15 * time.Second
	listenerReconnectDelay = 500 * time.Millisecond
)

// Start delivers events until ctx ends, then closes every socket. The returned channel closes once
// they have finished the frames in progress.
func (h *Hub) Start(ctx context.Context) (<-chan struct{}, error) {
	listener, err := h.connectListener(ctx)
	if err != nil {
		return nil, fmt.Errorf("listen for socket events: %w", err)
	}
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		h.runListener(ctx, listener)
		h.registry.active.Wait()
	}()
	return stopped, nil
}

// runListener closes every socket when the listener fails, because events are lost until it has
// reconnected. Each client then authenticates again and fetches what it missed.
func (h *Hub) runListener(ctx context.Context, listener *pgx.Conn) {
	err := h.receiveEvents(ctx, listener)
	for ctx.Err() == nil {
		h.Logger.Warn("socket event listener is disconnected", "error", err)
		select {
		case <-ctx.Done():
		case <-time.After(listenerReconnectDelay):
			if listener, err = h.connectListener(ctx); err == nil {
				err = h.receiveEvents(ctx, listener)
			}
		}
	}
}

// connectListener takes a connection out of the pool, so that events never wait behind requests.
func (h *Hub) connectListener(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	pooled, err := h.Store.Pool.Acquire(ctx)
	if err != nil {
		return nil, err
	}
	listener := pooled.Hijack()
	if _, err := listener.Exec(ctx, "LISTEN porchlight_events"); err != nil {
		return nil, errors.Join(err, listener.Close(ctx))
	}
	h.registry.open()
	return listener, nil
}

func (h *Hub) receiveEvents(ctx context.Context, listener *pgx.Conn) error {
	defer listener.Close(ctx)
	defer h.registry.close()
	for {
		if err := h.receiveEvent(ctx, listener); err != nil {
			return err
		}
	}
}

func (h *Hub) receiveEvent(ctx context.Context, listener *pgx.Conn) error {
	waitContext, cancelWait := context.WithTimeout(ctx, listenerIdleTimeout)
	defer cancelWait()
	notification, err := listener.WaitForNotification(waitContext)

	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	if errors.Is(err, context.DeadlineExceeded) {
		return listener.Ping(ctx)
	}
	if err != nil {
		return err
	}
	var received event
	if err := json.Unmarshal([]byte(notification.Payload), &received); err != nil {
		return fmt.Errorf("decode an event: %w", err)
	}
	return h.deliverEvent(ctx, db.New(listener), received)
}

func (h *Hub) deliverEvent(ctx context.Context, queries *db.Queries, received event) error {
	connections := h.registry.findConnections(received)
	if len(connections) == 0 {
		return nil
	}
	if received.IsRevocation {
		return closeRevokedConnections(ctx, queries, received.MemberIDs, connections)
	}
	if received.MessageID != uuid.Nil {
		message, err := h.LoadMessage(ctx, queries, received.MessageID)
		if err != nil {
			return fmt.Errorf("load message %s: %w", received.MessageID, err)
		}
		received.Frame = encodeMessageFrame(message)
	}
	for _, c := range connections {
		c.enqueueFrame(received.Frame)
	}
	return nil
}

func closeRevokedConnections(ctx context.Context, queries *db.Queries, memberIDs []uuid.UUID, connections []*connection) error {
	sessionIDs, err := queries.ListApprovedSessionIDs(ctx, memberIDs)
	if err != nil {
		return fmt.Errorf("list sessions after a revocation: %w", err)
	}
	for _, c := range connections {
		if !slices.Contains(sessionIDs, c.viewer.SessionID) {
			c.close(closeUnauthenticated)
		}
	}
	return nil
}
