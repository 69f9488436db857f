package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/mail"
	"porchlight/internal/servertest"
)

const newEmail = "new@example.org"

func sendEmailChangeCode(app *servertest.App, member *servertest.Client, address string) string {
	member.Post("/me/email-codes", api.EmailInput{Email: address}).RequireSuccess()
	return app.Mailer.ListMessages(address)[0].Code
}

func submitEmailChange(member *servertest.Client, address, code string) *servertest.Response {
	return member.Put("/me/email", api.EmailChangeInput{Email: address, Code: code})
}

func TestNewAddressSignsInToSameMember(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")

	submitEmailChange(member, newEmail, sendEmailChangeCode(app, member, newEmail)).RequireSuccess()

	assert.Equal(t, member.ID, app.SignIn(newEmail).ID)
}

func TestPreviousAddressNoLongerSignsInToMember(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")

	submitEmailChange(member, newEmail, sendEmailChangeCode(app, member, newEmail)).RequireSuccess()

	assert.NotEqual(t, member.ID, app.SignIn(member.Email).ID)
}

func TestEmailChangeIsAnnouncedToPreviousAddress(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")
	submitEmailChange(member, newEmail, sendEmailChangeCode(app, member, newEmail)).RequireSuccess()

	app.RunQueuedJobs()

	messages := app.Mailer.ListMessages(member.Email)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Paragraphs[0], newEmail)
}

func TestClosedPreviousMailboxIsForgotten(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")
	submitEmailChange(member, newEmail, sendEmailChangeCode(app, member, newEmail)).RequireSuccess()
	app.Mailer.SetError(mail.ErrRecipientRejected)

	app.RunQueuedJobs()

	assert.Zero(t, app.CountRows("email_change_notices"))
}

func TestSignInCodeCannotChangeEmail(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")

	submitEmailChange(member, newEmail, app.SendCode(newEmail)).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCode)
}

func TestEmailChangeCodeCannotSignIn(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	code := sendEmailChangeCode(app, app.CreateMember("Ana"), newEmail)

	app.SubmitCode(newEmail, code).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCode)
}

func TestEmailChangeCodeWorksOnlyForItsRequester(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	code := sendEmailChangeCode(app, app.CreateMember("Ana"), newEmail)

	submitEmailChange(app.CreateMember("Ben"), newEmail, code).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCode)
}

func TestUsedAddressIsRefusedOnlyAfterVerification(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member, other := app.CreateMember("Ana"), app.CreateMember("Ben")

	code := sendEmailChangeCode(app, member, other.Email)

	submitEmailChange(member, other.Email, code).RequireError(http.StatusConflict, api.ErrorCodeEmailInUse)
}

func TestCurrentAddressGetsNoChangeCode(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")

	response := member.Post("/me/email-codes", api.EmailInput{Email: member.Email})

	response.RequireError(http.StatusConflict, api.ErrorCodeEmailUnchanged)
}
