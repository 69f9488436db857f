package servertest

import (
	"fmt"

	"github.com/google/uuid"

	"porchlight/internal/api"
)

// BuildMessageFrame returns a message:send frame with a new clientId.
func BuildMessageFrame(threadID uuid.UUID, text string) api.MessageSendFrame {
	return api.MessageSendFrame{Type: api.MessageSendFrameTypeMessageSend, ThreadID: threadID, Text: text, ClientID: uuid.NewString()}
}

// SendMessage sends a message:send frame and returns its ack.
func (s *Socket) SendMessage(frame api.MessageSendFrame) api.MessageAckFrame {
	s.t.Helper()
	s.SendFrame(frame)
	return ReceiveFrame[api.MessageAckFrame](s, api.MessageAckFrameTypeMessageAck)
}

// ReceiveMessage returns the message of the next message:new frame.
func (s *Socket) ReceiveMessage() api.Message {
	s.t.Helper()
	return ReceiveFrame[api.MessageNewFrame](s, api.MessageNewFrameTypeMessageNew).Message
}

// SendMessage sends one chat message over a temporary socket and returns its ack.
func (c *Client) SendMessage(recipient *Client, text string) api.MessageAckFrame {
	c.t.Helper()
	socket := c.OpenSocket()
	defer socket.Disconnect()
	return socket.SendMessage(BuildMessageFrame(c.GetThread(recipient).ID, text))
}

// GetThread returns the client's thread with another member.
func (c *Client) GetThread(other *Client) api.Thread {
	c.t.Helper()
	return Decode[api.Thread](c.Get(fmt.Sprintf("/members/%s/thread", other.ID)))
}

// GetInbox returns the first page of the client's threads.
func (c *Client) GetInbox() api.ThreadPage {
	c.t.Helper()
	return Decode[api.ThreadPage](c.Get("/threads"))
}

// MarkThreadRead moves the client's read marker in the thread with another member.
func (c *Client) MarkThreadRead(other *Client, sequence int) {
	c.t.Helper()
	c.Put(fmt.Sprintf("/threads/%s/read-marker", c.GetThread(other).ID), api.ReadMarkerInput{Sequence: sequence}).RequireSuccess()
}
