package server_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/contract"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

// These lists repeat the access policy on purpose: opening an operation takes a change in both files.
var (
	publicOperations = []string{
		"getLiveness", "getReadiness", "sendSignInCode", "createSession",
		"createPasskeyChallenge", "createPasskeySession", "getAppleAppSiteAssociation", "getAssetLinks",
	}
	signedInOperations = []string{
		"getViewer", "submitApplication", "deleteCurrentSession", "exportAccount", "getDeletionPreview", "deleteAccount",
	}
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func buildPath(operation *contract.Operation) string {
	return pathParameterPattern.ReplaceAllString(operation.Path, uuid.NewString())
}

func TestAnonymousCallerIsRefused(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).NewAnonymousClient()

	for _, operation := range contract.GetOperations() {
		if slices.Contains(publicOperations, operation.ID) {
			continue
		}
		t.Run(operation.ID, func(t *testing.T) {
			response := client.WithTest(t).SendJSON(operation.Method, buildPath(operation), nil)

			response.RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
		})
	}
}

func TestUnapprovedMemberIsRefused(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)

	for _, status := range []db.MemberStatus{db.MemberStatusPending, db.MemberStatusRejected, db.MemberStatusSuspended} {
		client := app.CreateAdmin("Sara Haddad")
		app.SetStatus(client, status)
		for _, operation := range contract.GetOperations() {
			if slices.Contains(publicOperations, operation.ID) || slices.Contains(signedInOperations, operation.ID) {
				continue
			}
			t.Run(string(status)+"/"+operation.ID, func(t *testing.T) {
				response := client.WithTest(t).SendJSON(operation.Method, buildPath(operation), nil)

				response.RequireError(http.StatusForbidden, api.ErrorCodeAccessNotGranted)
			})
		}
	}
}

func TestOrdinaryMemberIsRefusedByAdminOperations(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).CreateMember("Sara Haddad")

	for _, operation := range contract.GetOperations() {
		if !strings.HasPrefix(operation.Path, "/admin/") {
			continue
		}
		t.Run(operation.ID, func(t *testing.T) {
			response := client.WithTest(t).SendJSON(operation.Method, buildPath(operation), nil)

			response.RequireError(http.StatusForbidden, api.ErrorCodeAdminRequired)
		})
	}
}
