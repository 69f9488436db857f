package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

const day = 24 * time.Hour

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	phone, tablet := app.SignIn(email), app.SignIn(email)

	phone.Delete("/auth/sessions/current").RequireSuccess()

	phone.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	tablet.Get("/me").RequireSuccess()
}

func TestSessionExpiresAfter90IdleDays(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	client := app.SignIn(email)

	app.Clock.Advance(90 * day)

	client.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestUseExtendsSession(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	client := app.SignIn(email)
	app.Clock.Advance(60 * day)
	client.Get("/me").RequireSuccess()

	app.Clock.Advance(60 * day)

	client.Get("/me").RequireSuccess()
}

func TestPeriodicJobDeletesExpiredCredentials(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	app.SignIn(email)
	app.SendCode(email)
	app.Clock.Advance(90 * day)

	app.RunPeriodicJobs()

	assert.Zero(t, app.CountRows("sessions"))
	assert.Zero(t, app.CountRows("email_codes"))
	assert.Zero(t, app.CountRows("email_verifications"))
}
