package acceptance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestCheck01NewIdentityIsPendingAndLoadsNoData(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)

	applicant := app.SignIn("newcomer@example.org")

	assert.Equal(t, api.MemberStatusPending, servertest.Decode[api.Viewer](applicant.Get("/me")).Status)
	for _, path := range []string{"/listings", "/members"} {
		failure := applicant.Get(path).RequireError(http.StatusForbidden, api.ErrorCodeAccessNotGranted)
		assert.Equal(t, "access not granted", failure.Message)
	}
}
