//go:build faults

package faults_test

import (
	"io"
	"net"
	"os"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	byteInterval = 250 * time.Millisecond
	// The server allows 10 seconds. The remainder is the margin for a loaded machine.
	disconnectTimeout = 25 * time.Second
)

func TestSlowClientIsDisconnected(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startReplica()
	requestPrefixes := map[string]string{
		"slow headers":          "GET /healthz HTTP/1.1\r\nHost: localhost\r\nX-Slow: ",
		"slow JSON body":        "POST /auth/codes HTTP/1.1\r\nHost: localhost\r\nContent-Length: 10000\r\n\r\n",
		"slow anonymous upload": "POST /media HTTP/1.1\r\nHost: localhost\r\nContent-Length: 10000\r\n\r\n",
	}

	for name, prefix := range requestPrefixes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			connection, err := net.Dial("tcp", server.address)
			require.NoError(t, err)
			defer connection.Close()
			require.NoError(t, connection.SetDeadline(time.Now().Add(disconnectTimeout)))

			go writeSlowly(connection, prefix)
			_, err = io.ReadAll(connection)

			assert.NotErrorIs(t, err, os.ErrDeadlineExceeded)
		})
	}
	t.Run("socket without a first frame", func(t *testing.T) {
		t.Parallel()
		const noCloseFrame = websocket.StatusCode(-1)

		socket := server.NewAnonymousClient().WithTest(t).DialSocket()

		assert.Equal(t, noCloseFrame, socket.ReceiveCloseCode())
	})
}

// writeSlowly writes prefix, then one byte per byteInterval until the connection fails.
func writeSlowly(connection net.Conn, prefix string) {
	_, err := io.WriteString(connection, prefix)
	for err == nil {
		time.Sleep(byteInterval)
		_, err = io.WriteString(connection, "a")
	}
}
