package review_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestGuestReviewShowsOnTheListingAndTheHostsProfile(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)

	review := stay.guest.CreateReview(stay.requestID, 4)

	assert.Equal(t, api.StayRoleGuest, review.AuthorRole)
	assert.Equal(t, []api.Review{review}, stay.listListingReviews().Items)
	assert.Equal(t, []api.Review{review}, stay.listMemberReviews(stay.host).Items)
}

func TestHostReviewShowsOnTheGuestsProfileOnly(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)

	review := stay.host.CreateReview(stay.requestID, 4)

	assert.Equal(t, api.StayRoleHost, review.AuthorRole)
	assert.Equal(t, []api.Review{review}, stay.listMemberReviews(stay.guest).Items)
	assert.Empty(t, stay.listListingReviews().Items)
	assert.Nil(t, stay.listListingReviews().Rating)
}

func TestReviewNotifiesItsSubject(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)

	stay.guest.CreateReview(stay.requestID, 5)

	assert.Equal(t, 1, stay.app.CountNotifications(stay.host, db.NotificationTypeReviewReceived))
	assert.Zero(t, stay.app.CountNotifications(stay.guest, db.NotificationTypeReviewReceived))
}

func TestConcurrentSubmissionsCreateOneReviewPerAuthor(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)
	authors := []*servertest.Client{stay.guest, stay.host}

	responses := servertest.CallConcurrently(6, func(index int) *servertest.Response {
		return authors[index%2].SubmitReview(stay.requestID, 5)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusConflict: 4}, servertest.CountStatuses(responses))
}

func TestReviewRequiresACompletedRequest(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)
	upcoming := stay.app.CreateAcceptedStay(stay.host, stay.guest, stay.listingID, "2027-06-10", "2027-06-12")

	stay.guest.SubmitReview(upcoming.ID, 5).RequireError(http.StatusConflict, api.ErrorCodeStayNotCompleted)
}

func TestReviewWindowClosesAfter30DaysInTheListingsTimeZone(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)

	stay.app.SetTime("2027-04-03T23:59:59+01:00")
	stay.host.SubmitReview(stay.requestID, 5).RequireSuccess()

	stay.app.SetTime("2027-04-04T00:00:00+01:00")
	stay.guest.SubmitReview(stay.requestID, 5).RequireError(http.StatusConflict, api.ErrorCodeReviewWindowClosed)
}

func TestOnlyAPartyCanReview(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)

	response := stay.app.CreateAdmin("Amara Okafor").SubmitReview(stay.requestID, 1)

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestBlockDoesNotPreventAReview(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)
	stay.app.InsertBlock(stay.host, stay.guest)

	stay.guest.SubmitReview(stay.requestID, 1).RequireSuccess()
}

func TestGuestReviewsTheHostOfADeletedListing(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)
	stay.host.Delete("/listings/" + stay.listingID.String()).RequireSuccess()

	review := stay.guest.CreateReview(stay.requestID, 2)

	assert.Equal(t, api.StayRoleGuest, review.AuthorRole)
	assert.Equal(t, []api.Review{review}, stay.listMemberReviews(stay.host).Items)
}

func TestInvalidReviewIsRejected(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)
	cases := map[string]api.ReviewInput{
		"rating 0":                    {Rating: 0, Text: "A lovely stay."},
		"rating 6":                    {Rating: 6, Text: "A lovely stay."},
		"9 characters after trimming": {Rating: 5, Text: "Very nice "},
		"1001 characters":             {Rating: 5, Text: strings.Repeat("a", 1001)},
	}
	for name, input := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			response := stay.guest.WithTest(t).Post("/requests/"+stay.requestID.String()+"/reviews", input)
			response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
		})
	}
}
