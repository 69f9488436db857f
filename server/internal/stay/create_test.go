package stay_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/calendar"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestNewRequestIsPending(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := f.guest.CreateStayRequest(f.listingID, "2027-04-15", "2027-04-17")

	require.Equal(t, api.RequestStatusPending, request.Status)
}

func TestNewRequestNotifiesTheHost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createRequest("2027-04-15", "2027-04-17")

	require.Equal(t, 1, f.CountNotifications(f.host, db.NotificationTypeRequestCreated))
}

func TestDatesDoNotShiftWithTheListingTimeZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.WithPlace(servertest.LosAngelesPlaceID))

	request := f.host.GetStayRequest(f.createRequest("2027-04-15", "2027-04-17"))

	require.Equal(t, []calendar.Date{"2027-04-15", "2027-04-17"}, []calendar.Date{request.CheckIn, request.CheckOut})
}

func TestEachFailedRuleHasItsOwnCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.WithAvailability(
		servertest.NewOpenRange("2027-03-01", "2027-08-31"), servertest.NewBlockedRange("2027-08-10", "2027-08-12")))
	f.host.SetHostingPreferences(api.HostingPreferences{AcceptingGuests: true, MaxNights: 5, MinNoticeDays: 3})

	for name, testCase := range map[string]struct {
		checkIn, checkOut calendar.Date
		guests            int
		expectedStatus    int
		expectedCode      api.ErrorCode
	}{
		"no night":                  {"2027-04-10", "2027-04-10", 1, http.StatusBadRequest, api.ErrorCodeCheckOutNotAfterCheckIn},
		"reversed dates":            {"2027-04-12", "2027-04-10", 1, http.StatusBadRequest, api.ErrorCodeCheckOutNotAfterCheckIn},
		"six nights":                {"2027-04-10", "2027-04-16", 1, http.StatusConflict, api.ErrorCodeTooManyNights},
		"two days of notice":        {"2027-03-03", "2027-03-05", 1, http.StatusConflict, api.ErrorCodeNoticeTooShort},
		"three guests":              {"2027-04-10", "2027-04-12", 3, http.StatusConflict, api.ErrorCodeTooManyGuests},
		"blocked night":             {"2027-08-09", "2027-08-11", 1, http.StatusConflict, api.ErrorCodeDatesNotAvailable},
		"night after an open range": {"2027-08-30", "2027-09-02", 1, http.StatusConflict, api.ErrorCodeDatesNotAvailable},
	} {
		t.Run(name, func(t *testing.T) {
			input := servertest.BuildStayRequestInput(f.listingID, testCase.checkIn, testCase.checkOut)
			input.Guests = testCase.guests

			f.guest.WithTest(t).Post("/requests", input).RequireError(testCase.expectedStatus, testCase.expectedCode)
		})
	}
}

func TestRequestAtTheLimitOfARuleIsValid(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.WithAvailability(
		servertest.NewOpenRange("2027-03-01", "2027-07-31"),
		servertest.NewOpenRange("2027-08-01", "2027-08-31"),
		servertest.NewBlockedRange("2027-08-10", "2027-08-12")))
	f.host.SetHostingPreferences(api.HostingPreferences{AcceptingGuests: true, MaxNights: 5, MinNoticeDays: 3})

	for name, dates := range map[string]api.StayDates{
		"five nights":                        {CheckIn: "2027-04-10", CheckOut: "2027-04-15"},
		"three days of notice":               {CheckIn: "2027-03-04", CheckOut: "2027-03-05"},
		"check-out on a blocked day":         {CheckIn: "2027-08-08", CheckOut: "2027-08-10"},
		"check-out after the last night":     {CheckIn: "2027-08-30", CheckOut: "2027-09-01"},
		"nights in two adjacent open ranges": {CheckIn: "2027-07-30", CheckOut: "2027-08-03"},
	} {
		t.Run(name, func(t *testing.T) {
			f.guest.WithTest(t).SubmitStayRequest(f.listingID, dates.CheckIn, dates.CheckOut).RequireSuccess()
		})
	}
}

func TestHostCannotRequestTheirOwnListing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.host.SubmitStayRequest(f.listingID, "2027-04-10", "2027-04-12").RequireError(http.StatusConflict, api.ErrorCodeOwnListing)
}

func TestHostWhoIsNotAcceptingGuestsGetsNoRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.host.SetHostingPreferences(api.HostingPreferences{AcceptingGuests: false, MaxNights: 14})

	response := f.guest.SubmitStayRequest(f.listingID, "2027-04-10", "2027-04-12")

	response.RequireError(http.StatusConflict, api.ErrorCodeHostNotAcceptingGuests)
}

func TestHiddenListingCannotBeRequested(t *testing.T) {
	t.Parallel()
	for name, hideListing := range map[string]func(fixture){
		"paused":         func(f fixture) { f.host.Post("/listings/"+f.listingID.String()+"/pause", nil).RequireSuccess() },
		"suspended host": func(f fixture) { f.SetStatus(f.host, db.MemberStatusSuspended) },
		"blocked guest":  func(f fixture) { f.InsertBlock(f.host, f.guest) },
		"blocked host":   func(f fixture) { f.InsertBlock(f.guest, f.host) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			hideListing(f)

			f.guest.SubmitStayRequest(f.listingID, "2027-04-10", "2027-04-12").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		})
	}
}

func TestCheckInIsValidWhileItIsTodayAtTheListing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.WithPlace(servertest.LosAngelesPlaceID))
	f.host.SetHostingPreferences(api.HostingPreferences{AcceptingGuests: true, MaxNights: 14, MinNoticeDays: 0})
	f.SetTime("2027-03-10T03:00:00Z")

	f.guest.SubmitStayRequest(f.listingID, "2027-03-09", "2027-03-11").RequireSuccess()
}

func TestNoticeErrorNamesTheEarliestDateAtTheListing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.WithPlace(servertest.AucklandPlaceID))
	f.host.SetHostingPreferences(api.HostingPreferences{AcceptingGuests: true, MaxNights: 14, MinNoticeDays: 0})
	f.SetTime("2027-03-10T03:00:00Z")

	response := f.guest.SubmitStayRequest(f.listingID, "2027-03-09", "2027-03-11")

	require.Contains(t, response.RequireError(http.StatusConflict, api.ErrorCodeNoticeTooShort).Message, "2027-03-10")
}

func TestMessageLengthIsCountedAfterTrimming(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := servertest.BuildStayRequestInput(f.listingID, "2027-04-10", "2027-04-12")
	input.Message = strings.Repeat("a", 19) + " "

	response := f.guest.Post("/requests", input)

	require.Contains(t, *response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput).Fields, "message")
}

func TestConcurrentSubmissionsCreateOneRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := servertest.BuildStayRequestInput(f.listingID, "2027-04-10", "2027-04-12")

	responses := servertest.CallConcurrently(5, func(int) *servertest.Response { return f.guest.Post("/requests", input) })

	require.Equal(t, 1, f.CountRows("stay_requests"))
	expectedID := servertest.Decode[api.StayRequest](responses[0]).ID
	for _, response := range responses {
		require.Equal(t, expectedID, servertest.Decode[api.StayRequest](response).ID)
	}
}

func TestRetryReturnsTheRequestAfterItsListingIsDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := servertest.BuildStayRequestInput(f.listingID, "2027-04-10", "2027-04-12")
	first := servertest.Decode[api.StayRequest](f.guest.Post("/requests", input))
	f.host.Delete("/listings/" + f.listingID.String()).RequireSuccess()

	retry := servertest.Decode[api.StayRequest](f.guest.Post("/requests", input))

	require.Equal(t, first.ID, retry.ID)
}
