package auth_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

const email = "sara@example.org"

// submitWrongCodes submits a code that differs from validCode in its first digit.
func submitWrongCodes(app *servertest.App, validCode string, attemptCount int) {
	wrongCode := string('0'+(validCode[0]-'0'+1)%10) + validCode[1:]
	for range attemptCount {
		app.SubmitCode(email, wrongCode).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCode)
	}
}

func requestCode(app *servertest.App, address string) *servertest.Response {
	return app.NewAnonymousClient().Post("/auth/codes", api.EmailInput{Email: address})
}

func TestFirstSignInCreatesPendingMemberWithoutAdminRole(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)

	viewer := servertest.Decode[api.Viewer](app.SignIn(email).Get("/me"))

	assert.Equal(t, api.MemberStatusPending, viewer.Status)
	assert.Equal(t, api.MemberRoleMember, viewer.Role)
}

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	existing := app.SignIn(email)

	session := servertest.Decode[api.NewSession](app.SubmitCode("  Sara@Example.ORG ", app.SendCode(email)))

	assert.Equal(t, existing.ID, session.Viewer.ID)
}

func TestEmailWithDisplayNameIsRejected(t *testing.T) {
	t.Parallel()

	requestCode(servertest.Start(t), "Sara<sara@example.org>").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
}

func TestPastedCodeMayContainSpaces(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	code := app.SendCode(email)

	app.SubmitCode(email, " "+code[:3]+" "+code[3:]+"\n").RequireSuccess()
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	code := app.SendCode(email)

	app.Clock.Advance(10 * time.Minute)

	app.SubmitCode(email, code).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCode)
}

func TestFirstCodeAfterResendSignsInAndConsumesBoth(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	firstCode := app.SendCode(email)
	app.Clock.Advance(time.Minute)
	secondCode := app.SendCode(email)
	app.Clock.Advance(time.Minute)

	app.SubmitCode(email, firstCode).RequireSuccess()

	app.SubmitCode(email, firstCode).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCode)
	app.SubmitCode(email, secondCode).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCode)
}

func TestThirdNewestCodeIsInvalid(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	oldestCode := app.SendCode(email)
	for range 2 {
		app.Clock.Advance(time.Minute)
		app.SendCode(email)
	}

	app.SubmitCode(email, oldestCode).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCode)
}

func TestConcurrentSubmissionsOfOneCodeCreateOneSession(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	code := app.SendCode(email)

	responses := servertest.CallConcurrently(4, func(int) *servertest.Response { return app.SubmitCode(email, code) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnauthorized: 3}, servertest.CountStatuses(responses))
}

func TestFifthWrongAttemptInvalidatesCode(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	code := app.SendCode(email)

	submitWrongCodes(app, code, 5)

	app.SubmitCode(email, code).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCode)
}

func TestNewCodeWorksAfterInvalidation(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	submitWrongCodes(app, app.SendCode(email), 5)
	app.Clock.Advance(time.Minute)

	app.SubmitCode(email, app.SendCode(email)).RequireSuccess()
}

func TestTwentyWrongAttemptsLockEmailSignInFor24Hours(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	submitWrongCodes(app, app.SendCode(email), 20)

	app.Clock.Advance(23 * time.Hour)
	requestCode(app, email).RequireError(http.StatusTooManyRequests, api.ErrorCodeEmailSignInLocked)

	app.Clock.Advance(time.Hour)
	app.SubmitCode(email, app.SendCode(email)).RequireSuccess()
}

func TestResendWithin30SecondsIsRefused(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	app.SendCode(email)
	app.Clock.Advance(10 * time.Second)

	response := requestCode(app, email)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeResendTooSoon)
	assert.Equal(t, "20", response.Header.Get("Retry-After"))
}

func TestSixthCodeWithinAnHourIsRefused(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	for range 5 {
		app.SendCode(email)
		app.Clock.Advance(time.Minute)
	}

	requestCode(app, email).RequireError(http.StatusTooManyRequests, api.ErrorCodeResendTooSoon)
}

func TestUnsentCodeCanBeRequestedAgainAtOnce(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	app.Mailer.SetError(errors.New("connection refused"))
	requestCode(app, email).RequireError(http.StatusServiceUnavailable, api.ErrorCodeEmailNotSent)

	app.Mailer.SetError(nil)

	requestCode(app, email).RequireSuccess()
}
