package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestMembersSeeTheNormalizedCommunitySettings(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.admin.Put("/admin/community", api.CommunityInput{Name: "Meridian\r\nFellows", Rules: "Be kind.", ContactEmail: new("Admins@Example.org")}).RequireSuccess()

	expected := api.Community{Name: "Meridian Fellows", Rules: "Be kind.", ContactEmail: new("admins@example.org")}
	assert.Equal(t, expected, servertest.Decode[api.Viewer](f.reporter.Get("/me")).Community)
}

func TestInvalidContactAddressNamesItsField(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	response := f.admin.Put("/admin/community", api.CommunityInput{Name: "Fellows", Rules: "Be kind.", ContactEmail: new("<admins@example.org>")})

	assert.Contains(t, *response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput).Fields, "contactEmail")
}
