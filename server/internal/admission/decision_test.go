package admission_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestApprovedApplicantGetsEmail(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	applicant := app.CreateMemberWithStatus("Sara Haddad", db.MemberStatusPending)

	app.CreateAdmin("Amara Okafor").Post(fmt.Sprintf("/admin/members/%s/approve", applicant.ID), nil).RequireSuccess()
	app.RunQueuedJobs()

	messages := app.Mailer.ListMessages(applicant.Email)
	require.Len(t, messages, 1)
	assert.Equal(t, "Welcome to Porchlight", messages[0].Subject)
}

func TestConcurrentDecisionsGiveOneResultAndOneConflict(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	applicant := app.CreateMemberWithStatus("Sara Haddad", db.MemberStatusPending)
	admins := []*servertest.Client{app.CreateAdmin("Amara Okafor"), app.CreateAdmin("Daniel Kim")}
	actions := []string{"approve", "reject"}

	responses := servertest.CallConcurrently(2, func(index int) *servertest.Response {
		return admins[index].Post(fmt.Sprintf("/admin/members/%s/%s", applicant.ID, actions[index]), nil)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, servertest.CountStatuses(responses))
}
