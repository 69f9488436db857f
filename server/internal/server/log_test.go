package server_test

import (
	"errors"
	"log/slog"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/server"
	"porchlight/internal/servertest"
)

// startWithLog returns a server, and a function that stops it and returns its log at the debug level.
func startWithLog(t *testing.T) (app *servertest.App, stopAndReadLog func() string) {
	t.Helper()
	file, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { file.Close() })
	app = servertest.Start(t, func(options *server.Options) {
		options.Logger = slog.New(slog.NewJSONHandler(file, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
	return app, func() string {
		app.Stop()
		return string(lo.Must(os.ReadFile(file.Name())))
	}
}

// rejectNewRows makes inserts fail with an error whose detail quotes the whole row.
func rejectNewRows(app *servertest.App, tables ...string) {
	for _, table := range tables {
		app.ExecSQL("ALTER TABLE " + table + " ADD CONSTRAINT rejects_new_rows CHECK (false) NOT VALID")
	}
}

func TestLogOmitsSecretsAndPersonalData(t *testing.T) {
	t.Parallel()
	const messageText = "The key is under the flowerpot."
	app, stopAndReadLog := startWithLog(t)
	guest, hostEmail := app.CreateMember("Guest"), app.CreateMember("Host").Email

	code := app.SendCode(hostEmail)
	app.SubmitCode(guest.Email, code).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCode)
	host := app.NewClient(servertest.Decode[api.NewSession](app.SubmitCode(hostEmail, code)))
	host.Get("/places?q=" + url.QueryEscape(servertest.ListingAddress)).RequireSuccess()
	host.Get("/unknown/"+host.Token).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	listing := host.PublishListing()
	app.CreateAcceptedStay(host, guest, listing.ID, "2027-04-01", "2027-04-03")
	host.SendMessage(guest, messageText)

	app.Mailer.SetError(errors.New("connection refused"))
	rejectNewRows(app, "listings", "stay_requests", "messages")
	guest.Post("/auth/codes", api.EmailInput{Email: guest.Email}).RequireError(http.StatusServiceUnavailable, api.ErrorCodeEmailNotSent)
	host.Post("/listings", host.BuildListingInput()).RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
	guest.SubmitStayRequest(listing.ID, "2027-05-01", "2027-05-03").RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
	socket := host.OpenSocket()
	socket.SendFrame(servertest.BuildMessageFrame(host.GetThread(guest).ID, messageText))
	socket.ReceiveError()
	socket.Disconnect()

	log := stopAndReadLog()
	require.Contains(t, log, "rejects_new_rows")
	for _, fragment := range []string{host.Token, guest.Token, "example.org", "Rua", "door code", "38.7175", "conference", "flowerpot"} {
		assert.NotContains(t, log, fragment)
	}
	// A timestamp, a duration or a request ID can contain any six digits.
	assert.NotRegexp(t, `[" ]`+code+`\b`, log)
}

func TestRequestIDIdentifiesFailureInLog(t *testing.T) {
	t.Parallel()
	app, stopAndReadLog := startWithLog(t)
	rejectNewRows(app, "posts")

	requestID := app.CreateMember("Sara").Post("/posts", servertest.BuildPostInput()).Header.Get("X-Request-Id")

	assert.Regexp(t, `"requestId":"`+requestID+`".*rejects_new_rows`, stopAndReadLog())
}

func TestEachResponseHasItsOwnRequestID(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).NewAnonymousClient()

	requestIDs := lo.Map([]string{"/healthz", "/healthz", "/me", "/unknown"}, func(path string, _ int) string {
		return client.SendRequest(http.MethodGet, path, http.Header{"X-Request-Id": {"from-client"}}, nil).Header.Get("X-Request-Id")
	})

	assert.Len(t, lo.Uniq(lo.Compact(requestIDs)), 4)
}
