package account_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

var memberStatuses = []db.MemberStatus{db.MemberStatusPending, db.MemberStatusApproved, db.MemberStatusRejected, db.MemberStatusSuspended}

// downloadExport returns the content of each file in the member's archive, by name.
func downloadExport(t *testing.T, member *servertest.Client) map[string]string {
	t.Helper()
	response := member.WithTest(t).Get("/me/export")
	response.RequireSuccess()
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)

	files := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		files[file.Name] = string(content)
	}
	return files
}

func TestExportHoldsEachKindOfOwnRecord(t *testing.T) {
	t.Parallel()
	f := createAccountFixture(t)

	files := downloadExport(t, f.owner)

	for name, expected := range map[string]string{
		"profile":                  f.owner.Email,
		"roster-entries":           ownerName,
		"hosting-preferences":      ownerName,
		"listings":                 ownerAddress,
		"stay-requests":            ownerName,
		"reviews":                  ownerName,
		"messages":                 sentMessage,
		"connections":              "Daniel Kim",
		"posts":                    ownerName,
		"replies":                  ownerName,
		"event-attendance":         "post_id",
		"host-offers":              ownerName,
		"blocked-members":          "Marcus Doyle",
		"reports":                  `"target_type": "message"`,
		"notifications":            "request_accepted",
		"notification-preferences": `"messages": false`,
		"passkeys":                 "device_name",
		"devices":                  "device_name",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, files[name+".json"], expected)
		})
	}
}

func TestExportHoldsOwnPhotosAtFullSize(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	owner := app.CreateMember("Inês Carvalho")
	ownKey, otherKey := owner.UploadPhoto(), app.CreateMember("Daniel Kim").UploadPhoto()

	files := downloadExport(t, owner)

	assert.Equal(t, string(owner.Get("/media/"+ownKey).Body), files["photos/"+ownKey+".jpg"])
	assert.NotContains(t, files, "photos/"+otherKey+".jpg")
}

func TestExportHoldsNothingPrivateToOthers(t *testing.T) {
	t.Parallel()
	f := createAccountFixture(t)

	content := fmt.Sprint(downloadExport(t, f.owner))

	for name, privateValue := range map[string]string{
		"email address":        f.partner.Email,
		"street address":       servertest.ListingAddress,
		"exact latitude":       fmt.Sprint(servertest.ListingLat),
		"arrival instructions": servertest.ListingArrivalInstructions,
		"chat message":         receivedMessage,
		"request message":      receivedRequestMessage,
		"report":               receivedReportDetails,
		"block":                "Elif Kaya",
	} {
		t.Run(name, func(t *testing.T) {
			assert.NotContains(t, content, privateValue)
		})
	}
}

func TestMemberInAnyStatusCanExport(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)

	for _, status := range memberStatuses {
		t.Run(string(status), func(t *testing.T) {
			member := app.CreateMemberWithStatus("Sara Haddad", status)

			assert.Contains(t, downloadExport(t, member)["profile.json"], member.Email)
		})
	}
}

func TestUnreadablePhotoFailsTheDownload(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host := app.CreateMember("Inês Carvalho")
	host.PublishListing()
	require.NoError(t, os.RemoveAll(app.GetBlobDirectory()))
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, app.URL+"/me/export", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+host.Token)

	response, err := http.DefaultClient.Do(request)
	if err == nil {
		defer response.Body.Close()
		_, err = io.ReadAll(response.Body)
	}

	assert.ErrorContains(t, err, "EOF")
}
