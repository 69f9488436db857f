package realtime

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"github.com/coder/websocket"

	"porchlight/internal/access"
	"porchlight/internal/api"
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
	closeTooManySockets  = websocket.CloseError{Code: websocket.StatusTryAgainLater, Reason: "member has too many sockets"}
	closeTooSlow         = websocket.CloseError{Code: websocket.StatusTryAgainLater, Reason: "client reads too slowly"}
)

var readyFrame = encodeFrame(api.ReadyFrame{Type: api.ReadyFrameTypeReady})

// connection is one socket with its queue of outgoing events. While idle it has one goroutine, the reader.
type connection struct {
	socket *websocket.Conn
	// viewer is set before the connection is registered, and is constant afterwards.
	viewer    access.Viewer
	isClosing atomic.Bool
	closed    chan struct{}

	queueMutex sync.Mutex
	// queue keeps a frame until it is written. A writer starts only for an empty queue, so there is at most one.
	queue [][]byte
}

// newConnection returns a connection whose events wait behind the ready frame until startWriting.
func newConnection(socket *websocket.Conn) *connection {
	socket.SetReadLimit(maxFrameBytes)
	return &connection{socket: socket, queue: [][]byte{readyFrame}, closed: make(chan struct{})}
}

func (c *connection) startWriting() {
	go c.writeQueuedFrames(readyFrame)
	time.AfterFunc(heartbeatInterval, c.sendHeartbeat)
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
	c.queueMutex.Lock()
	defer c.queueMutex.Unlock()
	c.queue = append(c.queue, frame)
	switch len(c.queue) {
	case 1:
		go c.writeQueuedFrames(frame)
	case maxQueuedFrames:
		c.close(closeTooSlow)
	}
}

func (c *connection) writeQueuedFrames(firstFrame []byte) {
	for frame := firstFrame; frame != nil; frame = c.advanceQueue() {
		if c.writeFrame(frame) != nil {
			c.close(closeTooSlow)
			return
		}
	}
}

// advanceQueue removes the written frame and returns the next one, or nil if there is none.
func (c *connection) advanceQueue() []byte {
	c.queueMutex.Lock()
	defer c.queueMutex.Unlock()
	if len(c.queue) == 1 {
		c.queue = nil
		return nil
	}
	c.queue = c.queue[1:]
	return c.queue[0]
}

func (c *connection) writeFrame(frame []byte) error {
	ctx, cancel := context.WithTimeout(context.Background(), writeTimeout)
	defer cancel()
	return c.socket.Write(ctx, websocket.MessageText, frame)
}

// sendHeartbeat repeats until a ping fails, as it does once the socket has closed.
func (c *connection) sendHeartbeat() {
	ctx, cancel := context.WithTimeout(context.Background(), writeTimeout)
	defer cancel()
	if c.socket.Ping(ctx) != nil {
		c.close(closeTooSlow)
		return
	}
	time.AfterFunc(heartbeatInterval, c.sendHeartbeat)
}
