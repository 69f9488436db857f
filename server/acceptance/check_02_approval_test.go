package acceptance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestCheck02ApprovalGrantsAccessToExistingSession(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	applicant := app.SignIn("sara@example.org")
	applicant.Put("/me/application", api.ApplicationInput{
		Name: "Sara Haddad", Organization: "Levant Solar", Reason: "I was in the 2025 cohort.", AcceptsRules: true,
	}).RequireSuccess()

	app.CreateAdmin("Amara").Post("/admin/members/"+applicant.ID.String()+"/approve", nil).RequireSuccess()

	assert.Equal(t, api.MemberStatusApproved, servertest.Decode[api.Viewer](applicant.Get("/me")).Status)
	applicant.Get("/listings").RequireSuccess()
}
