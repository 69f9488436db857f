package listing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestDeletionPreviewListsOnlyRequestsOfThatListing(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	listing := host.PublishListing()
	accepted := app.CreateAcceptedStay(host, guest, listing.ID, "2027-04-10", "2027-04-12")
	pending := guest.CreateStayRequest(listing.ID, "2027-05-10", "2027-05-12")
	guest.CreateStayRequest(host.PublishListing().ID, "2027-06-10", "2027-06-12")

	preview := servertest.Decode[api.ListingDeletionPreview](host.Get(buildPath(listing) + "/deletion-preview"))

	requestIDs := lo.Map(preview.Requests, func(request api.StayRequestSummary, _ int) uuid.UUID { return request.ID })
	assert.ElementsMatch(t, []uuid.UUID{accepted.ID, pending.ID}, requestIDs)
}

func TestDeletionPreviewOfUnrequestedListingIsEmpty(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")

	response := host.Get(buildPath(host.PublishListing()) + "/deletion-preview")

	assert.JSONEq(t, `{"requests": []}`, string(response.Body))
}

func TestDeletionCancelsUpcomingStayAndNotifiesGuest(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	listing := host.PublishListing()
	stay := app.CreateAcceptedStay(host, guest, listing.ID, "2027-04-10", "2027-04-12")

	host.Delete(buildPath(listing)).RequireSuccess()

	assert.Equal(t, api.RequestStatusCancelled, guest.GetStayRequest(stay.ID).Status)
	assert.Equal(t, 1, app.CountNotifications(guest, db.NotificationTypeStayCancelled))
}

func TestDeletionIsRefusedDuringStay(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host := app.CreateMember("Inês Carvalho")
	listing := host.PublishListing()
	app.CreateAcceptedStay(host, app.CreateMember("Daniel Kim"), listing.ID, "2027-04-10", "2027-04-12")
	app.SetTime("2027-04-11T12:00:00Z")

	response := host.Delete(buildPath(listing))

	response.RequireError(http.StatusConflict, api.ErrorCodeListingHasStayInProgress)
}

func TestDeletionRemovesPhotoBytes(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host := app.CreateMember("Inês Carvalho")

	host.Delete(buildPath(host.PublishListing())).RequireSuccess()
	app.RunQueuedJobs()

	assert.Empty(t, app.ListBlobs())
}
