package servertest

import (
	"context"
	"encoding/json"
	"slices"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/contract"
)

const frameTimeout = 20 * time.Second

// Socket is a client's WebSocket. It reads only while the test waits for a frame.
type Socket struct {
	connection *websocket.Conn
	// skipped holds the frames that arrived while the test waited for another type.
	skipped []receivedFrame
	t       testing.TB
}

type receivedFrame struct {
	frameType string
	data      []byte
}

// WithReplica returns a copy of the client that calls another server.
func (c *Client) WithReplica(replica *App) *Client {
	client := *c
	client.app = replica
	return &client
}

// DialSocket returns a socket that has sent no frame.
func (c *Client) DialSocket() *Socket {
	c.t.Helper()
	connection, _, err := websocket.Dial(c.t.Context(), c.app.URL+"/socket", nil) //nolint:bodyclose // Dial owns the body.
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = connection.CloseNow() })
	return &Socket{connection: connection, t: c.t}
}

// OpenSocket returns an authenticated socket, which receives every later event of the member.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	socket := c.DialSocket()
	socket.SendToken(c.Token)
	ReceiveFrame[api.ReadyFrame](socket, api.ReadyFrameTypeReady)
	return socket
}

// SendToken sends an authenticate frame.
func (s *Socket) SendToken(token string) {
	s.t.Helper()
	s.SendFrame(api.AuthenticateFrame{Type: api.AuthenticateFrameTypeAuthenticate, Token: token})
}

// SendFrame sends a value as JSON.
func (s *Socket) SendFrame(frame any) {
	s.t.Helper()
	data, err := json.Marshal(frame)
	require.NoError(s.t, err)
	s.SendText(string(data))
}

// SendText sends a text frame as it is.
func (s *Socket) SendText(text string) {
	s.t.Helper()
	require.NoError(s.t, s.connection.Write(s.t.Context(), websocket.MessageText, []byte(text)))
}

// Disconnect drops the connection without a closing handshake, as a lost network does.
func (s *Socket) Disconnect() {
	s.t.Helper()
	require.NoError(s.t, s.connection.CloseNow())
}

// ReceiveFrame returns the next frame of one type, and keeps frames of other types for later calls.
func ReceiveFrame[Frame any, Type ~string](s *Socket, frameType Type) Frame {
	s.t.Helper()
	hasType := func(frame receivedFrame) bool { return frame.frameType == string(frameType) }
	for !slices.ContainsFunc(s.skipped, hasType) {
		require.NoError(s.t, s.readFrame(), "expected a %s frame; received %s", frameType, s.skipped)
	}
	index := slices.IndexFunc(s.skipped, hasType)
	var frame Frame
	require.NoError(s.t, json.Unmarshal(s.skipped[index].data, &frame))
	s.skipped = slices.Delete(s.skipped, index, index+1)
	return frame
}

// ReceiveError returns the next error frame.
func (s *Socket) ReceiveError() api.ErrorFrame {
	s.t.Helper()
	return ReceiveFrame[api.ErrorFrame](s, api.ErrorFrameTypeError)
}

// ListSkippedTypes returns the types of the frames that were read and that no call has returned.
func (s *Socket) ListSkippedTypes() []string {
	var frameTypes []string
	for _, frame := range s.skipped {
		frameTypes = append(frameTypes, frame.frameType)
	}
	return frameTypes
}

// ReceiveCloseCode reads until the socket closes. The code is -1 if there was no close frame.
func (s *Socket) ReceiveCloseCode() websocket.StatusCode {
	s.t.Helper()
	for {
		if err := s.readFrame(); err != nil {
			require.NotErrorIs(s.t, err, context.DeadlineExceeded)
			return websocket.CloseStatus(err)
		}
	}
}

// readFrame fails the test unless the frame conforms to openapi.yaml.
func (s *Socket) readFrame() error {
	s.t.Helper()
	ctx, cancel := context.WithTimeout(s.t.Context(), frameTimeout)
	defer cancel()
	_, data, err := s.connection.Read(ctx)
	if err != nil {
		return err
	}
	var frame map[string]any
	require.NoError(s.t, json.Unmarshal(data, &frame))
	require.NoError(s.t, contract.GetSchema("ServerFrame").VisitJSON(frame))
	s.skipped = append(s.skipped, receivedFrame{frameType: frame["type"].(string), data: data})
	return nil
}
