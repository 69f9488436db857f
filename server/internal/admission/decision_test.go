package admission_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestApprovedApplicantGetsEmail(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	applicant := app.CreateMemberWithStatus("Sara Haddad", db.MemberStatusPending)

	app.CreateAdmin("Amara Okafor").SubmitDecision(applicant, "approve").RequireSuccess()
	app.RunQueuedJobs()

	messages := app.Mailer.ListMessages(applicant.Email)
	require.Len(t, messages, 1)
	assert.Equal(t, "Welcome to Porchlight", messages[0].Subject)
}

func TestDecisionMarksOnlyItsApplicationReadForEveryAdmin(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	otherAdmin := app.CreateAdmin("Daniel Kim")
	applicant := app.CreateApplicant(applicantEmail)
	app.CreateApplicant("undecided@example.org")

	admin.SubmitDecision(applicant, "approve").RequireSuccess()

	assert.Equal(t, 1, admin.GetBadgeCounts().UnreadNotifications)
	assert.Equal(t, 1, otherAdmin.GetBadgeCounts().UnreadNotifications)
}

func TestConcurrentDecisionsGiveOneResultAndOneConflict(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	applicant := app.CreateMemberWithStatus("Sara Haddad", db.MemberStatusPending)
	admins := []*servertest.Client{app.CreateAdmin("Amara Okafor"), app.CreateAdmin("Daniel Kim")}
	actions := []string{"approve", "reject"}

	responses := servertest.CallConcurrently(2, func(index int) *servertest.Response {
		return admins[index].SubmitDecision(applicant, actions[index])
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, servertest.CountStatuses(responses))
}

func TestRejectionCanBeReversed(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	applicant := app.CreateMemberWithStatus("Sara Haddad", db.MemberStatusRejected)

	admin.SubmitDecision(applicant, "approve-rejected").RequireSuccess()

	assert.Equal(t, api.MemberStatusApproved, servertest.Decode[api.Viewer](applicant.Get("/me")).Status)
}

func TestReversalDoesNotEndSuspension(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)

	response := admin.SubmitDecision(app.CreateMemberWithStatus("Marcus Doyle", db.MemberStatusSuspended), "approve-rejected")

	response.RequireError(http.StatusConflict, api.ErrorCodeApplicationAlreadyDecided)
}

func TestIdentityThatHasNotAppliedCannotBeApproved(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)

	admin.SubmitDecision(app.SignIn(applicantEmail), "approve").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
