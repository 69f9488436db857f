package servertest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/dev/fake"
	"porchlight/internal/store"
)

// Attach returns the clients and fixtures for a server in another process. That server has its own
// clock, mailer and job workers, so the App's methods that control those do not apply.
func Attach(t testing.TB, serverURL, databaseURL string) *App {
	t.Helper()
	systemClock := &fake.Clock{}
	database, err := store.Open(t.Context(), databaseURL, systemClock)
	require.NoError(t, err)
	t.Cleanup(database.Close)

	// A kept-alive connection would fail the first request after a restart of the server.
	httpClient := &http.Client{Transport: &http.Transport{DisableKeepAlives: true}, Timeout: time.Minute}
	return &App{URL: serverURL, Store: database, Clock: systemClock, t: t, httpClient: httpClient}
}
