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
	updateResident := func(assignment string) func(trip, *servertest.Client) {
		return func(trip trip, resident *servertest.Client) {
			trip.app.ExecSQL("UPDATE members SET "+assignment+" WHERE id = $1", resident.ID)
		}
	}
	cases := map[string]struct {
		prepare       func(trip, *servertest.Client)
		expectedCount int
	}{
		"20 km away":  {updateResident("city_lat = -1.10"), 1},
		"30 km away":  {updateResident("city_lat = -1.01"), 0},
		"hidden city": {updateResident("show_location = false"), 0},
		"unlisted":    {updateResident("directory_visible = false"), 0},
		"suspended":   {func(trip trip, resident *servertest.Client) { trip.app.SetStatus(resident, db.MemberStatusSuspended) }, 0},
		"blocker":     {func(trip trip, resident *servertest.Client) { trip.app.InsertBlock(resident, trip.traveller) }, 0},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			trip := createTrip(t)
			resident := trip.app.CreateMember("Amara Okafor")
			updateResident("city_lat = -1.283, city_lng = 36.817")(trip, resident)
			testCase.prepare(trip, resident)

			matches := trip.getMatches()

			assert.Len(t, matches.NearbyMembers, testCase.expectedCount)
			assert.Equal(t, testCase.expectedCount, matches.NearbyMemberCount)
		})
	}
}
