package stay_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
	"porchlight/internal/stay"
)

func listRequests(member *servertest.Client, query string) api.StayRequestPage {
	return servertest.Decode[api.StayRequestPage](member.Get("/requests?" + query))
}

func TestListOrdersUnansweredThenUpcomingThenClosed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earlierCompletedID := f.createStay("2027-03-02", "2027-03-03")
	laterCompletedID := f.createStay("2027-03-04", "2027-03-05")
	f.SetTime("2027-03-10T12:00:00Z")
	f.RunPeriodicJobs()
	laterAcceptedID := f.createStay("2027-05-01", "2027-05-03")
	earlierAcceptedID := f.createStay("2027-04-01", "2027-04-03")
	unansweredID := f.createRequest("2027-06-01", "2027-06-03")

	page := listRequests(f.host, "role=host")

	require.Equal(t, []uuid.UUID{unansweredID, earlierAcceptedID, laterAcceptedID, laterCompletedID, earlierCompletedID}, getIDs(page.Items))
}

func TestListContinuesFromItsCursor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest("2027-06-01", "2027-06-03")
	acceptedID := f.createStay("2027-04-01", "2027-04-03")
	firstPage := listRequests(f.host, "role=host&limit=1")

	secondPage := listRequests(f.host, "role=host&cursor="+*firstPage.NextCursor)

	require.Equal(t, []uuid.UUID{acceptedID}, getIDs(secondPage.Items))
}

func TestListOmitsTheOtherRole(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest("2027-04-10", "2027-04-12")

	require.Empty(t, listRequests(f.guest, "role=host").Items)
}

func TestCompetingRequestStaysPendingAndIsMarked(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest("2027-04-11", "2027-04-13")
	f.createOtherGuestStay("2027-04-10", "2027-04-12")

	summary := listRequests(f.guest, "role=guest").Items[0]

	require.Equal(t, api.RequestStatusPending, summary.Status)
	require.True(t, summary.HasConflict)
}

func TestOverdueRequestIsListedAsExpiredBeforeTheJobRuns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest("2027-04-10", "2027-04-12")
	f.SetTime("2027-03-08T12:00:00Z")

	summary := listRequests(f.host, "role=host").Items[0]

	require.Equal(t, api.RequestStatusExpired, summary.Status)
	require.Nil(t, summary.Task)
}

func TestSummariesBetweenTwoMembersOmitOtherGuests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createRequest("2027-04-10", "2027-04-12")
	f.createOtherGuestStay("2027-05-10", "2027-05-12")

	summaries, err := stay.ListSummariesBetween(t.Context(), f.Store.Queries, f.host.ID, f.guest.ID, f.Clock.Now())

	require.NoError(t, err)
	require.Equal(t, []uuid.UUID{requestID}, getIDs(summaries))
}
