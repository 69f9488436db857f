package stay_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func (f fixture) runJobsAt(times ...string) {
	for _, instant := range times {
		f.SetTime(instant)
		f.RunPeriodicJobs()
	}
}

func TestRequestIsPendingUntilItIsSevenDaysOld(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createRequest("2027-04-10", "2027-04-12")

	f.runJobsAt("2027-03-08T11:59:59Z")

	require.Equal(t, api.RequestStatusPending, f.guest.GetStayRequest(requestID).Status)
}

func TestRequestExpiresWhenItsCheckInDayEndsAtTheListing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.WithPlace(servertest.TokyoPlaceID))
	requestID := f.createRequest("2027-03-03", "2027-03-05")

	f.runJobsAt("2027-03-04T00:00:00+09:00")

	require.Equal(t, api.StayEventTypeExpired, getLastEvent(f.guest, requestID).Type)
}

func TestExpiryNotifiesTheGuestOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest("2027-04-10", "2027-04-12")

	f.runJobsAt("2027-03-08T12:00:00Z", "2027-03-08T13:00:00Z")

	require.Equal(t, 1, f.CountNotifications(f.guest, db.NotificationTypeRequestExpired))
}

func TestStayIsAcceptedUntilItsCheckOutDayEndsAtTheListing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.WithPlace(servertest.LosAngelesPlaceID))
	requestID := f.createStay("2027-03-03", "2027-03-05")

	f.runJobsAt("2027-03-05T23:59:00-08:00")

	require.Equal(t, api.RequestStatusAccepted, f.guest.GetStayRequest(requestID).Status)
}

func TestStayCompletesOnTheDayAfterCheckOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.WithPlace(servertest.TokyoPlaceID))
	requestID := f.createStay("2027-03-03", "2027-03-05")

	f.runJobsAt("2027-03-06T00:00:00+09:00")

	require.Equal(t, api.RequestStatusCompleted, f.guest.GetStayRequest(requestID).Status)
}

func TestConcurrentRunsPromptEachPartyForOneReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createStay("2027-03-03", "2027-03-05")
	f.SetTime("2027-03-06T12:00:00Z")

	var runs sync.WaitGroup
	for range 4 {
		runs.Go(f.RunPeriodicJobs)
	}
	runs.Wait()

	require.Equal(t, 1, f.CountNotifications(f.guest, db.NotificationTypeReviewPrompt))
	require.Equal(t, 1, f.CountNotifications(f.host, db.NotificationTypeReviewPrompt))
}

func TestBothPartiesAreRemindedOnceOnTheDayBeforeCheckIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.WithPlace(servertest.AucklandPlaceID))
	f.createStay("2027-03-10", "2027-03-12")

	f.runJobsAt("2027-03-09T00:00:00+13:00", "2027-03-09T01:00:00+13:00")

	require.Equal(t, 1, f.CountNotifications(f.guest, db.NotificationTypeStayReminder))
	require.Equal(t, 1, f.CountNotifications(f.host, db.NotificationTypeStayReminder))
}

func TestNobodyIsRemindedTwoDaysBeforeCheckIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createStay("2027-03-10", "2027-03-12")

	f.runJobsAt("2027-03-08T23:59:00Z")

	require.Zero(t, f.CountRows("notifications WHERE type = 'stay_reminder'"))
}

func TestHostIsRemindedOnceAfter48UnansweredHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest("2027-04-10", "2027-04-12")

	f.runJobsAt("2027-03-03T12:00:00Z", "2027-03-05T12:00:00Z")

	require.Equal(t, 1, f.CountNotifications(f.host, db.NotificationTypeRequestReminder))
}

func TestHostIsNotRemindedBefore48Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest("2027-04-10", "2027-04-12")

	f.runJobsAt("2027-03-03T11:59:00Z")

	require.Zero(t, f.CountNotifications(f.host, db.NotificationTypeRequestReminder))
}

func TestHostWhoProposedOtherDatesIsNotReminded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createRequest("2027-04-10", "2027-04-12")
	f.host.Post(buildPath(requestID, "/proposal"), api.StayDates{CheckIn: "2027-04-17", CheckOut: "2027-04-19"}).RequireSuccess()

	f.runJobsAt("2027-03-03T12:00:00Z")

	require.Zero(t, f.CountNotifications(f.host, db.NotificationTypeRequestReminder))
}
