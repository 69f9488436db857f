// Package servertest runs the real server on loopback for a test, with its own database and fake clock.
package servertest

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/dev/fake"
	"porchlight/internal/config"
	"porchlight/internal/server"
	"porchlight/internal/store"
)

// StartTime is the time on the clock when a test begins.
const StartTime = "2027-03-01T12:00:00Z"

// App is a running server. Its jobs run only when the test asks for them.
type App struct {
	URL    string
	Config config.Config
	Store  *store.Store
	Clock  *fake.Clock
	Mailer *fake.Mailer
	Push   *fake.PushGateway

	t          testing.TB
	options    server.Options
	server     *server.Server
	httpClient *http.Client
	stop       func()
}

// Start runs a server until the test ends. Each override may change the server's options first.
func Start(t testing.TB, overrides ...func(*server.Options)) *App {
	t.Helper()
	app := &App{
		Clock:      &fake.Clock{},
		Mailer:     &fake.Mailer{Output: io.Discard},
		t:          t,
		httpClient: &http.Client{Transport: &http.Transport{}},
	}
	app.SetTime(StartTime)

	settings, err := config.Parse(map[string]string{
		"DATABASE_URL":   CreateDatabase(t),
		"PUBLIC_URL":     "https://porchlight.example.org",
		"AUTH_SECRET":    "test-secret-with-thirty-two-characters",
		"SMTP_URL":       "smtp://127.0.0.1",
		"MAIL_FROM":      "hello@example.org",
		"BLOB_STORE_URL": "file://" + t.TempDir(),
		// A request on a loaded machine can exceed the default.
		"REQUEST_TIMEOUT": "2m",
	})
	require.NoError(t, err)
	app.Store, err = store.Open(t.Context(), settings.DatabaseURL, app.Clock)
	require.NoError(t, err)
	t.Cleanup(app.Store.Close)

	app.Push = fake.NewPushGateway(app.Store)
	options := server.Options{Config: settings, Store: app.Store, Mailer: app.Mailer, Push: app.Push, Logger: app.newLogger()}
	for _, override := range overrides {
		override(&options)
	}
	app.Config, app.options = options.Config, options
	app.serveAPI()
	return app
}

// StartReplica runs another server on the same database until the test ends.
func (a *App) StartReplica() *App {
	replica := *a
	replica.serveAPI()
	return &replica
}

// Stop shuts the server down gracefully, as the end of the test otherwise does.
func (a *App) Stop() {
	a.stop()
}

// SetTime sets the clock to an RFC 3339 time.
func (a *App) SetTime(value string) {
	a.t.Helper()
	instant, err := time.Parse(time.RFC3339, value)
	require.NoError(a.t, err)
	a.Clock.Set(instant)
}

// ExecSQL runs a statement, for a state that no operation can produce.
func (a *App) ExecSQL(statement string, args ...any) {
	a.t.Helper()
	_, err := a.Store.Pool.Exec(a.t.Context(), statement, args...)
	require.NoError(a.t, err)
}

// CountRows counts the rows of a FROM clause, such as "sessions WHERE member_id = $1".
func (a *App) CountRows(fromClause string, args ...any) int {
	a.t.Helper()
	var rowCount int
	require.NoError(a.t, a.Store.Pool.QueryRow(a.t.Context(), "SELECT count(*) FROM "+fromClause, args...).Scan(&rowCount))
	return rowCount
}

func (a *App) serveAPI() {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(a.t, err)
	a.URL = "http://" + listener.Addr().String()
	a.server, err = server.New(a.options)
	require.NoError(a.t, err)

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- a.server.ServeAPI(ctx, listener) }()
	a.stop = sync.OnceFunc(func() {
		a.httpClient.CloseIdleConnections()
		cancel()
		require.NoError(a.t, <-result)
	})
	a.t.Cleanup(a.stop)
}

func (a *App) newLogger() *slog.Logger {
	return slog.New(slog.NewTextHandler(a.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
}
