package travel_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/post"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

// trip is a member's travel plan for all members, made by buildNairobiPlan.
type trip struct {
	app       *servertest.App
	traveller *servertest.Client
	path      string
}

func buildNairobiPlan() api.PostInput {
	return servertest.BuildTravelInput(servertest.NairobiPlaceID, "2027-05-03", "2027-05-07")
}

func createTrip(t *testing.T) trip {
	app := servertest.Start(t)
	traveller := app.CreateMember("Priya Shah")
	return trip{app: app, traveller: traveller, path: servertest.BuildPostPath(traveller.CreatePost(buildNairobiPlan()).ID)}
}

func (t trip) getMatches() api.TravelMatches {
	return servertest.Decode[api.TravelMatches](t.traveller.Get(t.path + "/matches"))
}

// countMatchNotifications returns the traveller's count and then the other member's.
func (t trip) countMatchNotifications(other *servertest.Client) []int {
	return []int{
		t.app.CountNotifications(t.traveller, db.NotificationTypeTravelMatch),
		t.app.CountNotifications(other, db.NotificationTypeTravelMatch),
	}
}

func TestOverlappingTravellersGetOneNotificationEach(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		plan          api.PostInput
		expectedCount int
	}{
		"Nairobi 05-06 to 05-09":  {servertest.BuildTravelInput(servertest.NairobiPlaceID, "2027-05-06", "2027-05-09"), 1},
		"arrives on the last day": {servertest.BuildTravelInput(servertest.NairobiPlaceID, "2027-05-07", "2027-05-09"), 1},
		"arrives a day later":     {servertest.BuildTravelInput(servertest.NairobiPlaceID, "2027-05-08", "2027-05-09"), 0},
		"another city":            {servertest.BuildTravelInput(servertest.TokyoPlaceID, "2027-05-03", "2027-05-07"), 0},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			trip := createTrip(t)
			other := trip.app.CreateMember("Tom Visser")

			other.CreatePost(testCase.plan)

			assert.Equal(t, []int{testCase.expectedCount, testCase.expectedCount}, trip.countMatchNotifications(other))
			assert.Len(t, trip.getMatches().OverlappingPlans, testCase.expectedCount)
		})
	}
}

func TestEditsRepeatNoNotification(t *testing.T) {
	t.Parallel()
	trip := createTrip(t)
	other := trip.app.CreateMember("Tom Visser")
	otherPath := servertest.BuildPostPath(other.CreatePost(buildNairobiPlan()).ID)

	other.Put(otherPath, servertest.BuildTravelInput(servertest.NairobiPlaceID, "2027-06-01", "2027-06-05")).RequireSuccess()
	other.Put(otherPath, buildNairobiPlan()).RequireSuccess()
	trip.traveller.Put(trip.path, buildNairobiPlan()).RequireSuccess()

	assert.Equal(t, []int{1, 1}, trip.countMatchNotifications(other))
}

func TestEditThatCreatesAnOverlapNotifiesBoth(t *testing.T) {
	t.Parallel()
	trip := createTrip(t)
	other := trip.app.CreateMember("Tom Visser")
	plan := other.CreatePost(servertest.BuildTravelInput(servertest.NairobiPlaceID, "2027-06-01", "2027-06-05"))

	other.Put(servertest.BuildPostPath(plan.ID), buildNairobiPlan()).RequireSuccess()

	assert.Equal(t, []int{1, 1}, trip.countMatchNotifications(other))
}

func TestPlansSavedTogetherNotifyBoth(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	travellers := []*servertest.Client{app.CreateMember("Priya Shah"), app.CreateMember("Tom Visser")}

	servertest.CallConcurrently(2, func(index int) *servertest.Response { return travellers[index].Post("/posts", buildNairobiPlan()) })

	for _, traveller := range travellers {
		assert.Equal(t, 1, app.CountNotifications(traveller, db.NotificationTypeTravelMatch))
	}
}

func TestJoiningSeveralTravellersGivesOneNotification(t *testing.T) {
	t.Parallel()
	trip := createTrip(t)
	trip.app.CreateMember("Tom Visser").CreatePost(buildNairobiPlan())
	third := trip.app.CreateMember("Jonas Berg")

	third.CreatePost(buildNairobiPlan())

	assert.Equal(t, 1, trip.app.CountNotifications(third, db.NotificationTypeTravelMatch))
}

func TestConnectionsOnlyPlanIsNotDisclosedToAStranger(t *testing.T) {
	t.Parallel()
	trip := createTrip(t)
	other := trip.app.CreateMember("Tom Visser")

	other.CreatePost(servertest.RestrictToConnections(buildNairobiPlan()))
	trip.traveller.Put(trip.path, buildNairobiPlan()).RequireSuccess()

	assert.Equal(t, []int{0, 1}, trip.countMatchNotifications(other))
	assert.Empty(t, trip.getMatches().OverlappingPlans)
}

func TestBlockedTravellersDoNotMatch(t *testing.T) {
	t.Parallel()
	trip := createTrip(t)
	other := trip.app.CreateMember("Tom Visser")
	trip.app.InsertBlock(trip.traveller, other)

	other.CreatePost(buildNairobiPlan())

	assert.Equal(t, []int{0, 0}, trip.countMatchNotifications(other))
	assert.Empty(t, trip.getMatches().OverlappingPlans)
}

func TestOverlapInThePastNotifiesNobody(t *testing.T) {
	t.Parallel()
	trip := createTrip(t)
	other := trip.app.CreateMember("Tom Visser")
	trip.app.SetTime("2027-05-08T12:00:00Z")

	other.CreatePost(servertest.BuildTravelInput(servertest.NairobiPlaceID, "2027-05-06", "2027-05-09"))

	assert.Equal(t, []int{0, 0}, trip.countMatchNotifications(other))
}

func TestPlanIsSavedWhileAnOverlappingOneIsDeleted(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	deletedID := app.CreateMember("Priya Shah").CreatePost(buildNairobiPlan()).ID
	traveller := app.CreateMember("Tom Visser")
	responses := make(chan *servertest.Response, 1)

	require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		require.NoError(t, post.RemovePost(t.Context(), tx, deletedID))
		go func() { responses <- traveller.Post("/posts", buildNairobiPlan()) }()
		app.WaitForBlockedQuery()
		return nil
	}))

	(<-responses).RequireSuccess()
}
