package stay_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/calendar"
	"porchlight/internal/servertest"
)

func requireNoExactLocation(t *testing.T, response *servertest.Response) {
	t.Helper()
	response.RequireSuccess()
	for _, value := range []any{servertest.ListingAddress, servertest.ListingArrivalInstructions, servertest.ListingLat, servertest.ListingLng} {
		require.NotContains(t, string(response.Body), fmt.Sprint(value))
	}
}

func TestAcceptedGuestGetsTheArrivalDetails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := f.guest.GetStayRequest(f.createStay("2027-04-10", "2027-04-12"))

	require.Equal(t, &api.ExactLocation{
		Address:             servertest.ListingAddress,
		Lat:                 servertest.ListingLat,
		Lng:                 servertest.ListingLng,
		ArrivalInstructions: new(servertest.ListingArrivalInstructions),
		CheckInTime:         new("15:00"),
	}, request.ExactLocation)
}

func TestGuestGetsNoExactLocationInAnyOtherStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestIDs := map[api.RequestStatus]uuid.UUID{
		api.RequestStatusCompleted: f.createStay("2027-03-02", "2027-03-04"),
		api.RequestStatusExpired:   f.createRequest("2027-04-01", "2027-04-02"),
		api.RequestStatusDeclined:  f.createRequest("2027-04-02", "2027-04-03"),
		api.RequestStatusCancelled: f.createStay("2027-04-03", "2027-04-04"),
	}
	f.host.SubmitStayAction(requestIDs[api.RequestStatusDeclined], api.StayActionDecline).RequireSuccess()
	f.host.SubmitStayAction(requestIDs[api.RequestStatusCancelled], api.StayActionCancel).RequireSuccess()
	f.SetTime("2027-03-10T12:00:00Z")
	f.RunPeriodicJobs()
	requestIDs[api.RequestStatusPending] = f.createRequest("2027-04-04", "2027-04-05")

	for status, requestID := range requestIDs {
		t.Run(string(status), func(t *testing.T) {
			response := f.guest.WithTest(t).Get(buildPath(requestID, ""))

			require.Equal(t, status, servertest.Decode[api.StayRequest](response).Status)
			requireNoExactLocation(t, response)
		})
	}
}

func TestExactLocationEndsWithTheCheckOutDayBeforeTheJobRuns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createStay("2027-04-10", "2027-04-12")

	f.SetTime("2027-04-12T23:59:00+01:00")
	require.NotNil(t, f.guest.GetStayRequest(requestID).ExactLocation)
	f.SetTime("2027-04-13T00:00:00+01:00")
	require.Nil(t, f.guest.GetStayRequest(requestID).ExactLocation)
}

func TestListHasNoExactLocation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createStay("2027-04-10", "2027-04-12")

	requireNoExactLocation(t, f.guest.Get("/requests?role=guest"))
}

func TestOnlyItsPartiesCanReadARequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createStay("2027-04-10", "2027-04-12")

	for name, viewer := range map[string]*servertest.Client{"member": f.CreateMember("Tom Visser"), "admin": f.CreateAdmin("Amara Okafor")} {
		t.Run(name, func(t *testing.T) {
			viewer.WithTest(t).Get(buildPath(requestID, "")).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		})
	}
}

func TestBlockedGuestReadsTheRequestWithoutItsListing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createRequest("2027-04-10", "2027-04-12")
	f.InsertBlock(f.host, f.guest)

	request := f.guest.GetStayRequest(requestID)

	require.Nil(t, request.Listing)
	require.Equal(t, "Lisbon", request.City)
}

func TestConflictingRequestDoesNotOfferAccept(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createRequest("2027-04-11", "2027-04-13")
	f.createOtherGuestStay("2027-04-10", "2027-04-12")

	require.Equal(t, []api.StayAction{api.StayActionDecline, api.StayActionProposeDates}, f.host.GetStayRequest(requestID).Actions)
}

func TestReviewIsOfferedThroughItsLastDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createStay("2027-11-01", "2027-11-03")
	f.SetTime("2027-12-03T23:59:00Z")
	f.RunPeriodicJobs()

	request := f.guest.GetStayRequest(requestID)

	require.Equal(t, new(calendar.Date("2027-12-03")), request.LastReviewDate)
	require.Equal(t, []api.StayAction{api.StayActionReview}, request.Actions)
}

func TestReviewIsNotOfferedThirtyDaysAfterCompletion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createStay("2027-11-01", "2027-11-03")
	f.SetTime("2027-12-04T00:00:00Z")
	f.RunPeriodicJobs()

	require.Empty(t, f.guest.GetStayRequest(requestID).Actions)
}

func TestOwnReviewReplacesTheReviewAction(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createStay("2027-03-02", "2027-03-04")
	f.SetTime("2027-03-05T12:00:00Z")
	f.RunPeriodicJobs()
	f.ExecSQL(`INSERT INTO reviews (request_id, author_id, subject_id, rating, text, created_at)
		VALUES ($1, $2, $3, 5, 'A lovely stay.', $4)`, requestID, f.guest.ID, f.host.ID, f.Clock.Now())

	request := f.guest.GetStayRequest(requestID)

	require.Equal(t, "A lovely stay.", request.OwnReview.Text)
	require.Empty(t, request.Actions)
}
