package stay_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

var (
	originalDates = api.StayDates{CheckIn: "2027-04-10", CheckOut: "2027-04-13"}
	// proposedDates shares two nights with originalDates.
	proposedDates = api.StayDates{CheckIn: "2027-04-11", CheckOut: "2027-04-15"}
)

// createGuestProposal returns an accepted stay on originalDates for which the guest proposed proposedDates.
func (f fixture) createGuestProposal() uuid.UUID {
	requestID := f.createStay(originalDates.CheckIn, originalDates.CheckOut)
	proposeDates(f.guest, requestID, proposedDates).RequireSuccess()
	return requestID
}

func proposeDates(member *servertest.Client, requestID uuid.UUID, dates api.StayDates) *servertest.Response {
	return member.Post(buildPath(requestID, "/proposal"), dates)
}

func acceptDates(member *servertest.Client, requestID uuid.UUID, dates api.StayDates) *servertest.Response {
	return member.Post(buildPath(requestID, "/proposal/accept"), dates)
}

func getDates(request api.StayRequest) api.StayDates {
	return api.StayDates{CheckIn: request.CheckIn, CheckOut: request.CheckOut}
}

func TestOriginalDatesStandWhileAProposalIsUnanswered(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := f.host.GetStayRequest(f.createGuestProposal())

	require.Equal(t, originalDates, getDates(request))
	require.Equal(t, &proposedDates, request.ProposedDates)
}

func TestProposalAsksTheOtherPartyForAnAnswer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := f.host.GetStayRequest(f.createGuestProposal())

	require.Equal(t, new(api.StayTaskAnswerDates), request.Task)
	require.Equal(t, 1, f.CountNotifications(f.host, db.NotificationTypeDatesProposed))
}

func TestAcceptedProposalReplacesTheDates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := servertest.Decode[api.StayRequest](acceptDates(f.host, f.createGuestProposal(), proposedDates))

	require.Equal(t, proposedDates, getDates(request))
	require.Nil(t, request.ProposedDates)
}

func TestAcceptedProposalMovesTheHeldNights(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherGuest := f.CreateMember("Priya Shah")

	acceptDates(f.host, f.createGuestProposal(), proposedDates).RequireSuccess()

	otherGuest.SubmitStayRequest(f.listingID, "2027-04-10", "2027-04-11").RequireSuccess()
	otherGuest.SubmitStayRequest(f.listingID, "2027-04-14", "2027-04-15").RequireError(http.StatusConflict, api.ErrorCodeDatesNotAvailable)
}

func TestTimelineShowsBothStepsOfADateChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := servertest.Decode[api.StayRequest](acceptDates(f.host, f.createGuestProposal(), proposedDates))

	require.Equal(t, []api.StayEvent{
		{Type: api.StayEventTypeDatesProposed, Actor: new(api.StayRoleGuest), Dates: &proposedDates, CreatedAt: request.CreatedAt},
		{Type: api.StayEventTypeDatesAccepted, Actor: new(api.StayRoleHost), Dates: &proposedDates, CreatedAt: request.CreatedAt},
	}, request.Timeline[2:])
}

func TestDeclinedProposalKeepsTheDates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := servertest.Decode[api.StayRequest](f.host.Post(buildPath(f.createGuestProposal(), "/proposal/decline"), nil))

	require.Equal(t, originalDates, getDates(request))
	require.Nil(t, request.ProposedDates)
}

func TestWithdrawnProposalCannotBeAccepted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createGuestProposal()

	f.guest.Delete(buildPath(requestID, "/proposal")).RequireSuccess()

	acceptDates(f.host, requestID, proposedDates).RequireError(http.StatusConflict, api.ErrorCodeRequestActionNotAllowed)
}

func TestReplacedProposalIsNotAcceptedUnseen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createGuestProposal()
	f.guest.Delete(buildPath(requestID, "/proposal")).RequireSuccess()
	proposeDates(f.guest, requestID, api.StayDates{CheckIn: "2027-06-01", CheckOut: "2027-06-14"}).RequireSuccess()

	acceptDates(f.host, requestID, proposedDates).RequireError(http.StatusConflict, api.ErrorCodeRequestActionNotAllowed)
}

func TestProposerCannotAcceptTheirOwnProposal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	acceptDates(f.guest, f.createGuestProposal(), proposedDates).RequireError(http.StatusConflict, api.ErrorCodeRequestActionNotAllowed)
}

func TestProposalFollowsTheRequestRules(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createStay("2027-04-10", "2027-04-13")
	f.createOtherGuestStay("2027-04-14", "2027-04-16")

	for expectedCode, dates := range map[api.ErrorCode]api.StayDates{
		api.ErrorCodeDatesUnchanged:    {CheckIn: "2027-04-10", CheckOut: "2027-04-13"},
		api.ErrorCodeDatesNotAvailable: {CheckIn: "2027-04-10", CheckOut: "2027-04-15"},
		api.ErrorCodeTooManyNights:     {CheckIn: "2027-05-01", CheckOut: "2027-05-16"},
		api.ErrorCodeNoticeTooShort:    {CheckIn: "2027-03-01", CheckOut: "2027-03-03"},
	} {
		t.Run(string(expectedCode), func(t *testing.T) {
			proposeDates(f.guest.WithTest(t), requestID, dates).RequireError(http.StatusConflict, expectedCode)
		})
	}
}

func TestProposalLapsesWhenTheStayStarts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createGuestProposal()
	f.SetTime("2027-04-10T12:00:00Z")

	request := f.host.GetStayRequest(requestID)

	require.Nil(t, request.ProposedDates)
	require.Nil(t, request.Task)
	require.Empty(t, request.Actions)
}

func TestProposalWhoseCheckInHasPassedCannotBeAccepted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createStay("2027-04-10", "2027-04-13")
	earlierDates := api.StayDates{CheckIn: "2027-03-05", CheckOut: "2027-03-08"}
	proposeDates(f.guest, requestID, earlierDates).RequireSuccess()
	f.SetTime("2027-03-06T12:00:00Z")

	acceptDates(f.host, requestID, earlierDates).RequireError(http.StatusConflict, api.ErrorCodeDatesNoLongerAvailable)
}

func TestDateChangeMovesTheDeadlineOfAPendingRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createRequest("2027-03-02", "2027-03-04")
	laterDates := api.StayDates{CheckIn: "2027-03-05", CheckOut: "2027-03-07"}
	proposeDates(f.host, requestID, laterDates).RequireSuccess()

	request := servertest.Decode[api.StayRequest](acceptDates(f.guest, requestID, laterDates))

	require.Equal(t, "2027-03-06T00:00:00Z", request.ExpiresAt.Format(time.RFC3339))
}

func TestAvailabilityIncludesOnlyTheRequestsOwnHeldNights(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.WithAvailability(servertest.NewOpenRange("2027-04-01", "2027-04-30")))
	requestID := f.createStay("2027-04-10", "2027-04-13")
	f.createOtherGuestStay("2027-04-20", "2027-04-22")

	availability := servertest.Decode[api.StayAvailability](f.guest.Get(buildPath(requestID, "/availability")))

	expectedNights := []api.NightRange{{Start: "2027-04-01", End: "2027-04-19"}, {Start: "2027-04-22", End: "2027-04-30"}}
	require.Equal(t, expectedNights, availability.AvailableNights)
}

func TestDateChangeRacingAnAcceptLeavesNoOverlap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherGuest := f.CreateMember("Priya Shah")

	for round := range 10 {
		checkIn := originalDates.CheckIn.AddDays(7 * round)
		contestedDates := api.StayDates{CheckIn: checkIn.AddDays(2), CheckOut: checkIn.AddDays(4)}
		changedID := f.createStay(checkIn, checkIn.AddDays(2))
		proposeDates(f.host, changedID, contestedDates).RequireSuccess()
		competingID := otherGuest.CreateStayRequest(f.listingID, contestedDates.CheckIn, contestedDates.CheckOut).ID

		responses := servertest.CallConcurrently(2, func(index int) *servertest.Response {
			if index == 0 {
				return acceptDates(f.guest, changedID, contestedDates)
			}
			return f.host.SubmitStayAction(competingID, api.StayActionAccept)
		})

		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, servertest.CountStatuses(responses))
	}
}
