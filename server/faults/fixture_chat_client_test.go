//go:build faults

package faults_test

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"sync/atomic"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"

	"porchlight/internal/api"
)

// chatClient follows the socket protocol as the app does: after each connection it fetches what it
// missed, and resends its unacknowledged message with the same clientId.
type chatClient struct {
	token    string
	threadID uuid.UUID
	outbox   []api.MessageSendFrame
	// expectedMessageCount counts the messages of both members of the thread.
	expectedMessageCount int
	// totalAckCount is shared by all clients.
	totalAckCount *atomic.Int64

	acks     []api.MessageAckFrame
	received []api.Message
}

// serverFrame is the union of the frames that chatClient reads.
type serverFrame struct {
	api.MessageAckFrame
	Type    string        `json:"type"`
	Message api.Message   `json:"message"`
	Error   api.ErrorBody `json:"error"`
}

// runConnection returns nil once every message is acknowledged and received.
func (c *chatClient) runConnection(ctx context.Context, baseURL string) error {
	socket, _, err := websocket.Dial(ctx, baseURL+"/socket", nil) //nolint:bodyclose // Dial owns the body.
	if err != nil {
		return err
	}
	defer func() { _ = socket.CloseNow() }()
	if err := wsjson.Write(ctx, socket, api.AuthenticateFrame{Type: api.AuthenticateFrameTypeAuthenticate, Token: c.token}); err != nil {
		return err
	}

	for len(c.acks) < len(c.outbox) || len(c.received) < c.expectedMessageCount {
		var frame serverFrame
		if err := wsjson.Read(ctx, socket, &frame); err != nil {
			return err
		}
		if err := c.handleFrame(ctx, baseURL, socket, frame); err != nil {
			return err
		}
	}
	return nil
}

func (c *chatClient) handleFrame(ctx context.Context, baseURL string, socket *websocket.Conn, frame serverFrame) error {
	switch frame.Type {
	case string(api.ReadyFrameTypeReady):
		if err := c.fetchMissedMessages(ctx, baseURL); err != nil {
			return err
		}
		return c.sendNextMessage(ctx, socket)
	case string(api.MessageAckFrameTypeMessageAck):
		c.acks = append(c.acks, frame.MessageAckFrame)
		c.totalAckCount.Add(1)
		return c.sendNextMessage(ctx, socket)
	case string(api.MessageNewFrameTypeMessageNew):
		return c.recordMessage(frame.Message)
	case string(api.ErrorFrameTypeError):
		if frame.Error.Code != api.ErrorCodeServiceUnavailable {
			return fmt.Errorf("%w: error frame with code %s", errContractViolation, frame.Error.Code)
		}
		return fmt.Errorf("error frame with code %s", frame.Error.Code)
	default:
		return nil
	}
}

func (c *chatClient) sendNextMessage(ctx context.Context, socket *websocket.Conn) error {
	if len(c.acks) == len(c.outbox) {
		return nil
	}
	return wsjson.Write(ctx, socket, c.outbox[len(c.acks)])
}

func (c *chatClient) fetchMissedMessages(ctx context.Context, baseURL string) error {
	for {
		url := fmt.Sprintf("%s/threads/%s/messages?afterSequence=%d", baseURL, c.threadID, len(c.received))
		body, err := sendRequest(ctx, http.MethodGet, url, c.token, "")
		if err != nil {
			return err
		}
		var page api.MessagePage
		if err := json.Unmarshal(body, &page); err != nil || len(page.Items) == 0 {
			return err
		}
		c.received = append(c.received, page.Items...)
	}
}

// recordMessage ignores a message that fetchMissedMessages has returned already.
func (c *chatClient) recordMessage(message api.Message) error {
	expectedSequence := len(c.received) + 1
	if message.Sequence > expectedSequence {
		return fmt.Errorf("%w: received sequence %d, expected %d", errContractViolation, message.Sequence, expectedSequence)
	}
	if message.Sequence == expectedSequence {
		c.received = append(c.received, message)
	}
	return nil
}
