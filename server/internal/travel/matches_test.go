package travel_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestMatchesAreForTheAuthorOnly(t *testing.T) {
	t.Parallel()
	trip := createTrip(t)

	trip.app.CreateMember("Tom Visser").Get(trip.path+"/matches").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestMatchesListNearbyListingsThatAreAvailable(t *testing.T) {
	t.Parallel()
	trip := createTrip(t)
	host, inNairobi := trip.app.CreateMember("Amara Okafor"), servertest.WithPlace(servertest.NairobiPlaceID)
	available := host.PublishListing(inNairobi)
	host.PublishListing(inNairobi, servertest.WithAvailability(servertest.NewOpenRange("2027-05-04", "2027-05-31")))
	host.PublishListing(servertest.WithPlace(servertest.TokyoPlaceID))

	listings := trip.getMatches().Listings

	require.Len(t, listings, 1)
	assert.Equal(t, available.ID, listings[0].ID)
}

func TestNearbyMembersRespectPrivacy(t *testing.T) {
	t.Parallel()
	moveTo := func(placeID int) func(trip, *servertest.Client) {
		return func(_ trip, resident *servertest.Client) { resident.UpdateProfile(servertest.WithCity(placeID)) }
	}
	updatePrivacy := func(input api.PrivacyInput) func(trip, *servertest.Client) {
		return func(_ trip, resident *servertest.Client) { resident.UpdatePrivacySettings(input) }
	}
	cases := map[string]struct {
		prepare       func(trip, *servertest.Client)
		expectedCount int
	}{
		"same city":    {moveTo(servertest.NairobiPlaceID), 1},
		"another city": {moveTo(servertest.TokyoPlaceID), 0},
		"hidden city":  {updatePrivacy(api.PrivacyInput{ShowLocation: new(false)}), 0},
		"unlisted":     {updatePrivacy(api.PrivacyInput{DirectoryVisible: new(false)}), 0},
		"suspended":    {func(trip trip, resident *servertest.Client) { trip.app.SetStatus(resident, db.MemberStatusSuspended) }, 0},
		"blocker":      {func(trip trip, resident *servertest.Client) { trip.app.InsertBlock(resident, trip.traveller) }, 0},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			trip := createTrip(t)
			resident := trip.app.CreateMember("Amara Okafor")
			resident.UpdateProfile(servertest.WithCity(servertest.NairobiPlaceID))
			testCase.prepare(trip, resident)

			matches := trip.getMatches()

			assert.Len(t, matches.NearbyMembers, testCase.expectedCount)
			assert.Equal(t, testCase.expectedCount, matches.NearbyMemberCount)
		})
	}
}
