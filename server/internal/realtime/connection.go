package realtime

import (
	"context"
	"sync/atomic"
	"time"

	"github.com/coder/websocket"

	"porchlight/internal/access"
)

const (
	// The longest message fits even if each of its code points is an escaped surrogate pair.
	maxFrameBytes     = 32 << 10
	maxQueuedFrames   = 128
	writeTimeout      = 10 * time.Second
	heartbeatInterval = 30 * time.Second
)

var (
	closeUnauthenticated = websocket.CloseError{Code: 4401, Reason: "session token is invalid or revoked"}
	closeNotGranted      = websocket.CloseError{Code: 4403, Reason: "access not granted"}
	closeBadFirstFrame   = websocket.CloseError{Code: websocket.StatusPolicyViolation, Reason: "first frame must be authenticate"}
	closeUnavailable     = websocket.CloseError{Code: websocket.StatusTryAgainLater, Reason: "service temporarily unavailable"}
	closeTooSlow         = websocket.CloseError{Code: websocket.StatusTryAgainLater, Reason: "client reads too slowly"}
)

// connection is one socket with its queue of outgoing events.
type connection struct {
	socket *websocket.Conn
	// viewer is set before the connection is registered, and is constant afterwards.
	viewer    access.Viewer
	queue     chan []byte
	isClosing atomic.Bool
	closed    chan struct{}
}

func newConnection(socket *websocket.Conn) *connection {
	socket.SetReadLimit(maxFrameBytes)
	return &connection{socket: socket, queue: make(chan []byte, maxQueuedFrames), closed: make(chan struct{})}
}

// close starts the closing handshake and does not block. The first reason is the one that is sent.
func (c *connection) close(reason websocket.CloseError) {
	if c.isClosing.Swap(true) {
		return
	}
	go func() {
		defer close(c.closed)
		_ = c.socket.Close(reason.Code, reason.Reason) // It releases the socket even if the handshake fails.
	}()
}

// enqueueFrame does not block: a full queue closes the connection, so a slow client delays no other.
func (c *connection) enqueueFrame(frame []byte) {
	if c.isClosing.Load() {
		return
	}
	select {
	case c.queue <- frame:
	default:
		c.close(closeTooSlow)
	}
}

// writeQueuedFrames writes events and heartbeats until the connection closes.
func (c *connection) writeQueuedFrames() {
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	var err error
	for err == nil {
		select {
		case frame := <-c.queue:
			err = c.writeFrame(frame)
		case <-heartbeat.C:
			err = c.pingClient()
		case <-c.closed:
			return
		}
	}
	c.close(closeTooSlow)
}

func (c *connection) writeFrame(frame []byte) error {
	ctx, cancel := context.WithTimeout(context.Background(), writeTimeout)
	defer cancel()
	return c.socket.Write(ctx, websocket.MessageText, frame)
}

func (c *connection) pingClient() error {
	ctx, cancel := context.WithTimeout(context.Background(), writeTimeout)
	defer cancel()
	return c.socket.Ping(ctx)
}
