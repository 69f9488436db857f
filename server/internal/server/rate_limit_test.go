package server_test

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/server"
	"porchlight/internal/servertest"
)

var validApplication = api.ApplicationInput{Name: "Sara", Organization: "Ocean Lab", Reason: "A fellow", AcceptsRules: true}

func startWithOneCallPerMinute(t *testing.T, trustedProxies ...string) *servertest.App {
	t.Helper()
	return servertest.Start(t, func(options *server.Options) {
		options.Config.WritesPerMinute = 1
		options.Config.SignInCallsPerMinute = 1
		options.Config.TrustedProxies = trustedProxies
	})
}

func requestCodeForwardedFor(app *servertest.App, forwardedFor string) *servertest.Response {
	body := strings.NewReader(`{"email": "` + rand.Text() + `@example.org"}`)
	return app.NewAnonymousClient().SendRequest(http.MethodPost, "/auth/codes", http.Header{"X-Forwarded-For": {forwardedFor}}, body)
}

func TestWriteOverTheLimitGetsRetryAfter(t *testing.T) {
	t.Parallel()
	applicant := startWithOneCallPerMinute(t).CreateMemberWithStatus("Sara", db.MemberStatusPending)
	applicant.Put("/me/application", validApplication).RequireSuccess()

	response := applicant.Put("/me/application", validApplication)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestWriteLimitIsPerMember(t *testing.T) {
	t.Parallel()
	app := startWithOneCallPerMinute(t)
	app.CreateMemberWithStatus("Sara", db.MemberStatusPending).Put("/me/application", validApplication).RequireSuccess()

	app.CreateMemberWithStatus("Jonas", db.MemberStatusPending).Put("/me/application", validApplication).RequireSuccess()
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	app := startWithOneCallPerMinute(t)
	requestCodeForwardedFor(app, "203.0.113.1").RequireSuccess()

	requestCodeForwardedFor(app, "203.0.113.2").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestClientsOfTrustedProxyHaveSeparateLimits(t *testing.T) {
	t.Parallel()
	app := startWithOneCallPerMinute(t, "127.0.0.1")
	requestCodeForwardedFor(app, "203.0.113.1").RequireSuccess()

	requestCodeForwardedFor(app, "203.0.113.2").RequireSuccess()
}

func TestClientOfTrustedProxyCannotChooseItsAddress(t *testing.T) {
	t.Parallel()
	app := startWithOneCallPerMinute(t, "127.0.0.1")
	requestCodeForwardedFor(app, "203.0.113.1").RequireSuccess()

	response := requestCodeForwardedFor(app, "203.0.113.2, 203.0.113.1")

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
