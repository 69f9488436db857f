package admission_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

const applicantEmail = "sara@example.org"

func startWithAdmin(t *testing.T) (*servertest.App, *servertest.Client) {
	t.Helper()
	app := servertest.Start(t)
	return app, app.CreateAdmin("Amara Okafor")
}

func TestApplicationRequiresAcceptingTheRules(t *testing.T) {
	t.Parallel()
	input := servertest.BuildApplicationInput()
	input.AcceptsRules = false

	response := servertest.Start(t).SignIn(applicantEmail).Put("/me/application", input)

	assert.Contains(t, *response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput).Fields, "acceptsRules")
}

func TestEditedApplicationKeepsItsSubmissionTime(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	applicant, submissionTime := app.CreateApplicant(applicantEmail), app.Clock.Now()
	app.Clock.Set(submissionTime.Add(time.Hour))

	viewer := servertest.Decode[api.Viewer](applicant.Put("/me/application", servertest.BuildApplicationInput()))

	assert.WithinDuration(t, submissionTime, *viewer.AppliedAt, time.Minute)
}

func TestEditedApplicationNotifiesAdminsOnce(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)

	app.CreateApplicant(applicantEmail).Put("/me/application", servertest.BuildApplicationInput()).RequireSuccess()

	assert.Equal(t, 1, app.CountNotifications(admin, db.NotificationTypeApplicationSubmitted))
}

func TestRejectedApplicantCannotApplyAgain(t *testing.T) {
	t.Parallel()
	applicant := servertest.Start(t).CreateMemberWithStatus("Sara Haddad", db.MemberStatusRejected)

	response := applicant.Put("/me/application", servertest.BuildApplicationInput())

	response.RequireError(http.StatusConflict, api.ErrorCodeApplicationAlreadyDecided)
}
