package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestPasskeySignsInWithoutAnAddress(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")
	passkey := app.RegisterPasskey(member)

	session := servertest.Decode[api.NewSession](app.SubmitAssertion(passkey.SignSessionChallenge()))

	assert.Equal(t, member.ID, servertest.Decode[api.Viewer](app.NewClient(session).Get("/me")).ID)
}

func TestPasskeySignInRecordsLastUse(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")
	passkey := app.RegisterPasskey(member)
	app.Clock.Advance(time.Hour)

	app.SubmitAssertion(passkey.SignSessionChallenge()).RequireSuccess()

	assert.WithinDuration(t, app.Clock.Now(), *member.GetSecurityOverview().Passkeys[0].LastUsedAt, 0)
}

func TestReplayedChallengeIsRejected(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	passkey := app.RegisterPasskey(app.CreateMember("Ana"))
	assertion := passkey.SignSessionChallenge()
	app.SubmitAssertion(assertion).RequireSuccess()

	app.SubmitAssertion(assertion).RequireError(http.StatusBadRequest, api.ErrorCodePasskeyRejected)
}

func TestChallengeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	passkey := app.RegisterPasskey(app.CreateMember("Ana"))
	assertion := passkey.SignSessionChallenge()

	app.Clock.Advance(5 * time.Minute)

	app.SubmitAssertion(assertion).RequireError(http.StatusBadRequest, api.ErrorCodePasskeyRejected)
}

func TestAssertionFromWrongOriginIsRejected(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	passkey := app.RegisterPasskey(app.CreateMember("Ana"))

	passkey.RelyingParty.Origin = "https://other.example.org"

	app.SubmitAssertion(passkey.SignSessionChallenge()).RequireError(http.StatusBadRequest, api.ErrorCodePasskeyRejected)
}

func TestAssertionWithoutUserVerificationIsRejected(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	passkey := app.RegisterPasskey(app.CreateMember("Ana"))

	passkey.Authenticator.Options.UserNotVerified = true

	app.SubmitAssertion(passkey.SignSessionChallenge()).RequireError(http.StatusBadRequest, api.ErrorCodePasskeyRejected)
}

func TestAssertionSignedWithAnotherKeyIsRejected(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	passkey := app.RegisterPasskey(app.CreateMember("Ana"))

	passkey.Credential.Key = app.NewFakePasskey().Credential.Key

	app.SubmitAssertion(passkey.SignSessionChallenge()).RequireError(http.StatusBadRequest, api.ErrorCodePasskeyRejected)
}

func TestDecreasedSignatureCounterIsRejected(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	passkey := app.RegisterPasskey(app.CreateMember("Ana"))
	passkey.Credential.Counter = 5
	app.SubmitAssertion(passkey.SignSessionChallenge()).RequireSuccess()

	passkey.Credential.Counter = 4

	app.SubmitAssertion(passkey.SignSessionChallenge()).RequireError(http.StatusBadRequest, api.ErrorCodePasskeyRejected)
}

func TestRemovedPasskeyIsUnknown(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")
	passkey := app.RegisterPasskey(member)

	member.Delete("/me/passkeys/" + member.GetSecurityOverview().Passkeys[0].ID.String()).RequireSuccess()

	app.SubmitAssertion(passkey.SignSessionChallenge()).RequireError(http.StatusUnauthorized, api.ErrorCodeUnknownPasskey)
}

func TestPasskeyGivesSuspendedMemberNoAccess(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")
	passkey := app.RegisterPasskey(member)
	app.SetStatus(member, db.MemberStatusSuspended)

	session := servertest.Decode[api.NewSession](app.SubmitAssertion(passkey.SignSessionChallenge()))

	app.NewClient(session).Get("/me/security").RequireError(http.StatusForbidden, api.ErrorCodeAccessNotGranted)
}

func TestPasskeyWorksWhileEmailSignInIsLocked(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := signInApprovedMember(app)
	passkey := app.RegisterPasskey(member)

	submitWrongCodes(app, app.SendCode(member.Email), 20)

	app.SubmitAssertion(passkey.SignSessionChallenge()).RequireSuccess()
}

func TestPeriodicJobDeletesExpiredChallenges(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	app.NewAnonymousClient().Post("/auth/passkey-challenges", nil).RequireSuccess()
	app.Clock.Advance(5 * time.Minute)

	app.RunPeriodicJobs()

	assert.Zero(t, app.CountRows("passkey_challenges"))
}
