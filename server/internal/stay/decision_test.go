package stay_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/calendar"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestOneOfFiftyConcurrentAcceptsSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestIDs := lo.Times(50, func(index int) uuid.UUID {
		checkIn := calendar.Date("2027-04-10").AddDays(index % 3)
		return f.CreateMember("Guest").CreateStayRequest(f.listingID, checkIn, checkIn.AddDays(3)).ID
	})

	responses := servertest.CallConcurrently(len(requestIDs), func(index int) *servertest.Response {
		return f.host.SubmitStayAction(requestIDs[index], api.StayActionAccept)
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 49}, servertest.CountStatuses(responses))
	require.Equal(t, 1, f.CountRows("stay_requests WHERE status = 'accepted'"))
}

func TestAcceptFailsWhenAnotherRequestWonTheDates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createRequest("2027-04-11", "2027-04-13")
	f.createOtherGuestStay("2027-04-10", "2027-04-12")

	response := f.host.SubmitStayAction(requestID, api.StayActionAccept)

	require.Equal(t, "dates no longer available", response.RequireError(http.StatusConflict, api.ErrorCodeDatesNoLongerAvailable).Message)
}

func TestAcceptRechecksTheHostingPreferences(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createRequest("2027-04-10", "2027-04-15")
	f.host.SetHostingPreferences(api.HostingPreferences{AcceptingGuests: true, MaxNights: 2})

	f.host.SubmitStayAction(requestID, api.StayActionAccept).RequireError(http.StatusConflict, api.ErrorCodeTooManyNights)
}

func TestAcceptOnTheCheckInDayNeedsNoNotice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createRequest("2027-03-03", "2027-03-05")
	f.SetTime("2027-03-03T23:59:00Z")

	f.host.SubmitStayAction(requestID, api.StayActionAccept).RequireSuccess()
}

func TestAcceptAfterTheCheckInDayExpiresTheRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetTime("2027-05-01T12:00:00Z")
	requestID := f.createRequest("2027-05-03", "2027-05-05")
	f.SetTime("2027-05-04T12:00:00Z")

	response := f.host.SubmitStayAction(requestID, api.StayActionAccept)

	response.RequireError(http.StatusConflict, api.ErrorCodeRequestExpired)
	require.Equal(t, 1, f.CountRows("stay_requests WHERE status = 'expired'"))
}

func TestDeclineShowsItsNoteToTheGuest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createRequest("2027-04-10", "2027-04-12")

	f.host.Post(buildPath(requestID, "/decline"), api.StayNoteInput{Note: new("I am away that week.")}).RequireSuccess()

	require.Equal(t, new("I am away that week."), getLastEvent(f.guest, requestID).Note)
}

func TestBothTimelinesNameTheGuestWhoCancelled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createStay("2027-04-10", "2027-04-12")

	f.guest.SubmitStayAction(requestID, api.StayActionCancel).RequireSuccess()

	require.Equal(t, new(api.StayRoleGuest), getLastEvent(f.guest, requestID).Actor)
	require.Equal(t, new(api.StayRoleGuest), getLastEvent(f.host, requestID).Actor)
}

func TestCancellationFreesTheNights(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createOtherGuestStay("2027-04-10", "2027-04-12")

	f.host.SubmitStayAction(requestID, api.StayActionCancel).RequireSuccess()

	f.guest.SubmitStayRequest(f.listingID, "2027-04-10", "2027-04-12").RequireSuccess()
}

func TestStayCannotBeCancelledFromItsCheckInDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createStay("2027-03-10", "2027-03-12")
	f.SetTime("2027-03-10T00:00:00Z")

	f.guest.SubmitStayAction(requestID, api.StayActionCancel).RequireError(http.StatusConflict, api.ErrorCodeRequestActionNotAllowed)
}

func TestEachDecisionNotifiesTheOtherParty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for expectedType, testCase := range map[db.NotificationType]struct {
		requestID        uuid.UUID
		action           api.StayAction
		actor, recipient *servertest.Client
	}{
		db.NotificationTypeRequestAccepted:  {f.createRequest("2027-04-01", "2027-04-02"), api.StayActionAccept, f.host, f.guest},
		db.NotificationTypeRequestDeclined:  {f.createRequest("2027-04-02", "2027-04-03"), api.StayActionDecline, f.host, f.guest},
		db.NotificationTypeRequestCancelled: {f.createRequest("2027-04-03", "2027-04-04"), api.StayActionCancel, f.guest, f.host},
		db.NotificationTypeStayCancelled:    {f.createStay("2027-04-04", "2027-04-05"), api.StayActionCancel, f.host, f.guest},
	} {
		t.Run(string(expectedType), func(t *testing.T) {
			testCase.actor.WithTest(t).SubmitStayAction(testCase.requestID, testCase.action).RequireSuccess()

			require.Equal(t, 1, f.CountRows("notifications WHERE member_id = $1 AND type = $2 AND request_id = $3",
				testCase.recipient.ID, expectedType, testCase.requestID))
		})
	}
}

func TestThirdPartyCannotActOnARequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createRequest("2027-04-10", "2027-04-12")

	f.CreateAdmin("Amara Okafor").SubmitStayAction(requestID, api.StayActionAccept).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
