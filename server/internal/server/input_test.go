package server_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func submitApplication(t *testing.T, body any) *servertest.Response {
	t.Helper()
	return servertest.Start(t).CreateMemberWithStatus("", db.MemberStatusPending).Put("/me/application", body)
}

func submitName(t *testing.T, name string) *servertest.Response {
	t.Helper()
	return submitApplication(t, api.ApplicationInput{Name: name, Organization: "Ocean Lab", Reason: "A fellow", AcceptsRules: true})
}

func TestLengthCountsCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	name := strings.Repeat("🌻", 80)

	viewer := servertest.Decode[api.Viewer](submitName(t, "\uFEFF "+name+"\n"))

	assert.Equal(t, name, viewer.Name)
}

func TestInvalidTextNamesItsField(t *testing.T) {
	t.Parallel()
	names := map[string]string{"too long": strings.Repeat("a", 81), "only spaces": "  ", "NUL byte": "Sara\x00"}

	for description, name := range names {
		t.Run(description, func(t *testing.T) {
			failure := submitName(t, name).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput)

			assert.Contains(t, *failure.Fields, "name")
		})
	}
}

func TestKeyInAnotherLetterCaseCannotBypassValidation(t *testing.T) {
	t.Parallel()

	response := submitApplication(t, map[string]any{
		"name": "Sara", "NAME": strings.Repeat("a", 81), "organization": "Ocean Lab", "reason": "A fellow", "acceptsRules": true,
	})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
}

func TestUnknownPathGetsJSONError(t *testing.T) {
	t.Parallel()

	servertest.Start(t).NewAnonymousClient().Get("/dev/members").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
