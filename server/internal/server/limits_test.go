package server_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/contract"
	"porchlight/internal/server"
	"porchlight/internal/servertest"
)

func TestOversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)

	for pattern, operation := range contract.GetOperations() {
		t.Run(operation.ID, func(t *testing.T) {
			connection, err := net.Dial("tcp", strings.TrimPrefix(app.URL, "http://"))
			require.NoError(t, err)
			defer connection.Close()

			_, err = fmt.Fprintf(connection, "%s HTTP/1.1\r\nHost: localhost\r\nContent-Length: %d\r\n\r\n", pattern, 11<<20)
			require.NoError(t, err)
			response, err := http.ReadResponse(bufio.NewReader(connection), nil)

			require.NoError(t, err)
			defer response.Body.Close()
			assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
		})
	}
}

func TestHungQueryEndsAtRequestTimeout(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ lockedTable, path string }{
		"in a handler":                        {"posts", "/posts"},
		"in authentication":                   {"sessions", "/posts"},
		"in the authentication of a download": {"sessions", "/media/key"},
	}

	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			app := servertest.Start(t, func(options *server.Options) { options.Config.RequestTimeout = 100 * time.Millisecond })
			member := app.CreateMember("Sara")
			transaction, err := app.Store.Pool.Begin(t.Context())
			require.NoError(t, err)
			defer func() { assert.NoError(t, transaction.Rollback(t.Context())) }()
			_, err = transaction.Exec(t.Context(), "LOCK TABLE "+testCase.lockedTable)
			require.NoError(t, err)

			member.Get(testCase.path).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
		})
	}
}
