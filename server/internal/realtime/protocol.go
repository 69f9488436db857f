package realtime

import (
	"context"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/coder/websocket"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
)

const (
	firstFrameTimeout = 10 * time.Second
	queryTimeout      = 10 * time.Second
)

func (h *Hub) serveConnection(c *connection) {
	defer h.recoverPanic(c)
	token, ok := readToken(c)
	if !ok {
		c.close(closeBadFirstFrame)
		return
	}
	if c.viewer, ok = h.authorizeConnection(c, token); !ok {
		return
	}
	if !h.registry.addConnection(c) {
		c.close(closeUnavailable)
		return
	}
	defer h.registry.removeConnection(c)

	// A revocation that preceded the registration found no connection to close, so check again.
	if _, ok := h.authorizeConnection(c, token); ok {
		c.startWriting()
		h.answerFrames(c)
	}
	c.close(closeUnavailable)
	<-c.closed
}

func readToken(c *connection) (string, bool) {
	ctx, cancel := context.WithTimeout(context.Background(), firstFrameTimeout)
	defer cancel()
	_, data, err := c.socket.Read(ctx)
	if err != nil {
		return "", false
	}
	frame, err := ParseClientFrame(data)
	authentication, ok := frame.(api.AuthenticateFrame)
	return authentication.Token, err == nil && ok
}

// authorizeConnection closes the connection unless the token belongs to an approved member.
func (h *Hub) authorizeConnection(c *connection, token string) (access.Viewer, bool) {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	viewer, err := h.Authenticate(ctx, token)
	if err == nil {
		err = access.Authorize(viewer, access.LevelApproved)
	}
	if err != nil {
		c.close(h.getCloseReason(err))
	}
	return viewer, err == nil
}

// answerFrames handles one frame at a time, so a client's messages keep their order, and a client
// that does not read its answers slows only itself.
func (h *Hub) answerFrames(c *connection) {
	for {
		_, data, err := c.socket.Read(context.Background())
		if err != nil || c.isClosing.Load() {
			return
		}
		answer, err := h.handleFrame(c.viewer, data)
		if err != nil {
			answer = api.ErrorFrame{Type: api.ErrorFrameTypeError, ClientID: findClientID(data), Error: h.classifyError(err).Body()}
		}
		if c.writeFrame(encodeFrame(answer)) != nil {
			return
		}
	}
}

func (h *Hub) handleFrame(viewer access.Viewer, data []byte) (answer any, err error) {
	frame, err := ParseClientFrame(data)
	if err != nil {
		return nil, err
	}
	switch frame := frame.(type) {
	case api.PingFrame:
		return api.PongFrame{Type: api.PongFrameTypePong}, nil
	case api.MessageSendFrame:
		return h.handleMessageSend(viewer, frame)
	default:
		return nil, apperror.NewInvalidField("type", "can be authenticate in the first frame only")
	}
}

func (h *Hub) handleMessageSend(viewer access.Viewer, frame api.MessageSendFrame) (api.MessageAckFrame, error) {
	if err := h.WriteLimiter.TakeToken(viewer.ID); err != nil {
		return api.MessageAckFrame{}, err
	}
	ctx, cancel := context.WithTimeout(access.WithViewer(context.Background(), viewer), queryTimeout)
	defer cancel()
	message, err := h.SendMessage(ctx, frame)
	return api.MessageAckFrame{
		Type: api.MessageAckFrameTypeMessageAck, ClientID: message.ClientID,
		ID: message.ID, SentAt: message.SentAt, Sequence: message.Sequence,
	}, err
}

func (h *Hub) getCloseReason(err error) websocket.CloseError {
	switch h.classifyError(err).Status {
	case http.StatusUnauthorized:
		return closeUnauthenticated
	case http.StatusForbidden:
		return closeNotGranted
	default:
		return closeUnavailable
	}
}

func (h *Hub) classifyError(err error) *apperror.Error {
	failure := apperror.Classify(err)
	if failure.Status >= http.StatusInternalServerError {
		h.Logger.Error("socket frame failed", "error", err)
	}
	return failure
}

func (h *Hub) recoverPanic(c *connection) {
	if cause := recover(); cause != nil {
		h.Logger.Error("socket handler panicked", "panic", cause, "stack", string(debug.Stack()))
		c.close(closeUnavailable)
	}
}
