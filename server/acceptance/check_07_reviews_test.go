package acceptance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestCheck07GuestReviewsACompletedStayOnce(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	listing := host.PublishListing()
	request := app.CreateAcceptedStay(host, guest, listing.ID, "2027-03-10", "2027-03-12")
	app.SetTime("2027-03-13T09:00:00Z")

	app.RunPeriodicJobs()
	review := guest.CreateReview(request.ID, 5)

	assert.Equal(t, api.RequestStatusCompleted, guest.GetStayRequest(request.ID).Status)
	detail := servertest.Decode[api.ListingDetail](guest.Get("/listings/" + listing.ID.String()))
	assert.Equal(t, []api.Review{review}, detail.Reviews)
	assert.Equal(t, &api.Rating{Mean: 5, Count: 1}, detail.Rating)
	guest.SubmitReview(request.ID, 4).RequireError(http.StatusConflict, api.ErrorCodeAlreadyReviewed)
}
