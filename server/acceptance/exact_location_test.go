package acceptance_test

import (
	"archive/zip"
	"bytes"
	"io"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/contract"
	"porchlight/internal/servertest"
)

// privateValuePattern matches the street, the door code, and either coordinate to about 10 metres.
const privateValuePattern = `Verónica|door code|38\.7175|9\.1283`

var requiredQueryByPath = map[string]string{
	"/requests":    "role=guest",
	"/places":      "q=lisbon",
	"/map/markers": servertest.WorldBounds,
}

// locationViewer is a member without access to the exact location, and the request that they try to read.
type locationViewer struct {
	*servertest.Client
	requestID uuid.UUID
}

func TestNoGetOperationDisclosesTheExactLocation(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, admin := app.CreateMember("Inês Carvalho"), app.CreateAdmin("Amara Okafor")
	listing := host.PublishListing()
	viewers := createLocationViewers(app, host, admin, listing.ID)
	viewers["stranger"].CreateReport(api.ReportTargetTypeListing, listing.ID)
	require.Regexp(t, privateValuePattern, readBodyText(t, host.Get("/me/export")), "the search must find the host's own values")

	for viewerName, viewer := range viewers {
		plan := viewer.CreatePost(servertest.BuildTravelInput(servertest.LisbonPlaceID, "2027-09-03", "2027-09-07"))
		host.Put(servertest.BuildPostPath(plan.ID)+"/offer", api.OfferInput{ListingID: listing.ID, Note: "My room is free."}).RequireSuccess()
		parameters := strings.NewReplacer(
			"{listingId}", listing.ID.String(),
			"{key}", listing.PhotoKeys[0],
			"{placeId}", strconv.Itoa(listing.Place.ID),
			"{memberId}", host.ID.String(),
			"{requestId}", viewer.requestID.String(),
			"{threadId}", viewer.GetThread(host).ID.String(),
			"{postId}", plan.ID.String(),
			"{reportId}", admin.ListReportGroups()[0].ID.String(),
		)

		for _, operation := range contract.GetOperations() {
			if operation.Method != http.MethodGet {
				continue
			}
			t.Run(viewerName+"/"+operation.ID, func(t *testing.T) {
				response := viewer.WithTest(t).Get(parameters.Replace(operation.Path) + "?" + requiredQueryByPath[operation.Path])

				require.Contains(t, []int{http.StatusOK, http.StatusForbidden, http.StatusNotFound}, response.Status, "body: %s", response.Body)
				assert.NotRegexp(t, privateValuePattern, readBodyText(t, response))
			})
		}
	}
}

func createLocationViewers(app *servertest.App, host, admin *servertest.Client, listingID uuid.UUID) map[string]locationViewer {
	past, pending, cancelled := app.CreateMember("Rui Almeida"), app.CreateMember("Sara Haddad"), app.CreateMember("Elif Kaya")
	completedID := app.CreateReviewableStay(host, past, listingID)
	past.CreateReview(completedID, 5)
	cancelledID := app.CreateAcceptedStay(host, cancelled, listingID, "2027-05-10", "2027-05-12").ID
	host.SubmitStayAction(cancelledID, api.StayActionCancel).RequireSuccess()
	acceptedID := app.CreateAcceptedStay(host, app.CreateMember("Daniel Kim"), listingID, "2027-04-10", "2027-04-12").ID

	return map[string]locationViewer{
		"stranger":        {app.CreateMember("Tom Visser"), acceptedID},
		"admin":           {admin, acceptedID},
		"pending guest":   {pending, pending.CreateStayRequest(listingID, "2027-06-10", "2027-06-12").ID},
		"cancelled guest": {cancelled, cancelledID},
		"past guest":      {past, completedID},
	}
}

// readBodyText returns the body, or the content of every file if the body is an archive.
func readBodyText(t *testing.T, response *servertest.Response) string {
	t.Helper()
	if response.Header.Get("Content-Type") != "application/zip" {
		return string(response.Body)
	}
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)

	var text strings.Builder
	for _, file := range archive.File {
		content, err := file.Open()
		require.NoError(t, err)
		_, err = io.Copy(&text, content)
		require.NoError(t, err)
	}
	return text.String()
}
