package stay_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/stay"
	"porchlight/internal/store"
)

func (f fixture) cancelHostRequests(t *testing.T) {
	t.Helper()
	ctx := access.WithViewer(t.Context(), access.Viewer{ID: f.host.ID})
	require.NoError(t, f.Store.Transact(ctx, func(tx *store.Tx) error {
		return stay.CancelRequests(ctx, tx, stay.Selector{MemberID: f.host.ID})
	}))
}

func TestSelectorChoosesTheRequestsToCancel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createStay("2027-03-02", "2027-03-04") // Ended, and not yet completed by the job.
	inProgressID := f.createStay("2027-03-04", "2027-03-07")
	pendingID := f.createRequest("2027-04-01", "2027-04-03")
	otherGuestID := f.createOtherGuestStay("2027-05-01", "2027-05-03")
	otherListingID := f.guest.CreateStayRequest(f.host.PublishListing().ID, "2027-06-01", "2027-06-03").ID
	f.SetTime("2027-03-05T12:00:00Z")

	for name, testCase := range map[string]struct {
		selector    stay.Selector
		expectedIDs []uuid.UUID
	}{
		"member":      {stay.Selector{MemberID: f.host.ID}, []uuid.UUID{pendingID, otherGuestID, otherListingID}},
		"pair":        {stay.Selector{MemberID: f.host.ID, OtherMemberID: &f.guest.ID}, []uuid.UUID{pendingID, otherListingID}},
		"listing":     {stay.Selector{MemberID: f.host.ID, ListingID: &f.listingID}, []uuid.UUID{pendingID, otherGuestID}},
		"in progress": {stay.Selector{MemberID: f.guest.ID, IncludeInProgress: true}, []uuid.UUID{inProgressID, pendingID, otherListingID}},
		"no match":    {stay.Selector{MemberID: f.host.ID, ListingID: new(uuid.New())}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			summaries, err := stay.PreviewCancellations(t.Context(), f.Store.Queries, testCase.selector, f.Clock.Now())

			require.NoError(t, err)
			require.ElementsMatch(t, testCase.expectedIDs, getIDs(summaries))
		})
	}
}

func TestSystemCancellationNamesNoActor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createStay("2027-04-10", "2027-04-12")

	f.cancelHostRequests(t)

	event := getLastEvent(f.guest, requestID)
	require.Equal(t, api.StayEventTypeCancelled, event.Type)
	require.Nil(t, event.Actor)
}

func TestCancellingOwnRequestsNotifiesOnlyTheOtherParty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createStay("2027-04-10", "2027-04-12")

	f.cancelHostRequests(t)

	require.Equal(t, 1, f.CountNotifications(f.guest, db.NotificationTypeStayCancelled))
	require.Zero(t, f.CountNotifications(f.host, db.NotificationTypeStayCancelled))
}

func TestAdminWhoSuspendsTheirOwnHostIsNotified(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin := f.CreateAdmin("Amara Okafor")
	f.CreateAcceptedStay(f.host, admin, f.listingID, "2027-04-10", "2027-04-12")

	admin.SuspendMember(f.host)

	require.Equal(t, 1, f.CountNotifications(admin, db.NotificationTypeStayCancelled))
}
