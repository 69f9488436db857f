package admission_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/admission"
	"porchlight/internal/servertest"
)

func TestGrantAdminCreatesMissingMember(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)

	require.NoError(t, admission.GrantAdmin(t.Context(), app.Store, " Amara@Example.org "))

	app.SignIn("amara@example.org").Get("/admin/applicants").RequireSuccess()
}

func TestGrantAdminPromotesApplicant(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	applicant := app.CreateApplicant(applicantEmail)

	require.NoError(t, admission.GrantAdmin(t.Context(), app.Store, applicant.Email))

	applicant.Get("/admin/applicants").RequireSuccess()
}

func TestGrantAdminDeletesTheSuspensionReason(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	member := app.CreateMember("Marcus Doyle")
	admin.SuspendMember(member)

	require.NoError(t, admission.GrantAdmin(t.Context(), app.Store, member.Email))

	assert.Zero(t, app.CountRows("suspensions"))
}

func TestGrantAdminRejectsInvalidAddress(t *testing.T) {
	t.Parallel()

	err := admission.GrantAdmin(t.Context(), servertest.Start(t).Store, "amara")

	assert.EqualError(t, err, "email is not an email address")
}
