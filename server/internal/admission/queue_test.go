package admission_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestQueueShowsApplicationWithItsEmail(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	applicant, input := app.CreateApplicant(applicantEmail), servertest.BuildApplicationInput()
	appliedAt := *servertest.Decode[api.Viewer](applicant.Get("/me")).AppliedAt

	expected := api.Applicant{
		ID: applicant.ID, Email: applicantEmail, Name: input.Name, Organization: input.Organization, Reason: input.Reason, AppliedAt: appliedAt,
	}
	assert.Equal(t, api.ApplicantPage{Items: []api.Applicant{expected}, TotalCount: 1}, admin.ListApplicants())
}

func TestQueueOmitsIdentityThatHasNotApplied(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)

	app.SignIn(applicantEmail)

	assert.Empty(t, admin.ListApplicants().Items)
}

func TestQueuePagesOldestFirst(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	app.CreateApplicant("older@example.org")
	app.Clock.Set(app.Clock.Now().Add(time.Hour))
	app.CreateApplicant("newer@example.org")

	first := servertest.Decode[api.ApplicantPage](admin.Get("/admin/applicants?limit=1"))
	second := servertest.Decode[api.ApplicantPage](admin.Get("/admin/applicants?cursor=" + *first.NextCursor))

	assert.Equal(t, "older@example.org", first.Items[0].Email)
	assert.Equal(t, "newer@example.org", second.Items[0].Email)
}

func reapplyAfterDeletion(app *servertest.App, member *servertest.Client) *servertest.Client {
	member.DeleteAccount()
	app.Clock.Set(app.Clock.Now().Add(time.Hour))
	return app.CreateApplicant(member.Email)
}

func TestOnlyDeletionDuringSuspensionFlagsTheNextApplication(t *testing.T) {
	t.Parallel()
	isFlaggedByStatus := map[db.MemberStatus]bool{
		db.MemberStatusSuspended: true, db.MemberStatusApproved: false, db.MemberStatusRejected: false, db.MemberStatusPending: false,
	}
	for status, expected := range isFlaggedByStatus {
		t.Run(string(status), func(t *testing.T) {
			t.Parallel()
			app, admin := startWithAdmin(t)

			reapplyAfterDeletion(app, app.CreateMemberWithStatus("Marcus Doyle", status))

			assert.Equal(t, expected, admin.ListApplicants().Items[0].PreviouslySuspended)
		})
	}
}

func TestFlagSurvivesSecondDeletion(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	flagged := reapplyAfterDeletion(app, app.CreateMemberWithStatus("Marcus Doyle", db.MemberStatusSuspended))

	reapplyAfterDeletion(app, flagged)

	assert.True(t, admin.ListApplicants().Items[0].PreviouslySuspended)
}

func TestApprovalDeletesTheFlag(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	flagged := reapplyAfterDeletion(app, app.CreateMemberWithStatus("Marcus Doyle", db.MemberStatusSuspended))

	admin.SubmitDecision(flagged, "approve").RequireSuccess()

	assert.Zero(t, app.CountRows("flagged_addresses"))
}

func TestFlaggedApplicantIsNotVerified(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	flagged := reapplyAfterDeletion(app, app.CreateMemberWithStatus("Marcus Doyle", db.MemberStatusSuspended))

	admin.ImportRoster("email", flagged.Email)

	assert.False(t, admin.ListApplicants().Items[0].Verified)
}
