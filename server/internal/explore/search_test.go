package explore_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func buildPlaceQuery(placeID int) string {
	return fmt.Sprintf("placeId=%d", placeID)
}

func TestSearchListsNewestFirst(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host := app.CreateMember("Inês")
	older := host.PublishListing()
	app.SetTime("2027-03-02T12:00:00Z")
	newer := host.PublishListing()

	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, app.CreateMember("Amara").SearchListingIDs(""))
}

func TestCitySearchListsNearestFirst(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês")
	inLisbon := host.PublishListing().ID
	inAmadora := host.PublishListing(servertest.WithPlace(servertest.AmadoraPlaceID)).ID

	assert.Equal(t, []uuid.UUID{inLisbon, inAmadora}, host.SearchListingIDs(buildPlaceQuery(servertest.LisbonPlaceID)))
	assert.Equal(t, []uuid.UUID{inAmadora, inLisbon}, host.SearchListingIDs(buildPlaceQuery(servertest.AmadoraPlaceID)))
}

func TestPagesReturnEachListingOnce(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês")
	expectedIDs := []uuid.UUID{host.PublishListing().ID, host.PublishListing().ID, host.PublishListing().ID}

	for name, query := range map[string]string{"anywhere": "", "in a city": buildPlaceQuery(servertest.LisbonPlaceID)} {
		t.Run(name, func(t *testing.T) {
			first := host.WithTest(t).SearchListings(query + "&limit=2")
			require.NotNil(t, first.NextCursor)
			secondIDs := host.WithTest(t).SearchListingIDs(query + "&limit=2&cursor=" + *first.NextCursor)

			assert.ElementsMatch(t, expectedIDs, append(secondIDs, first.Items[0].ID, first.Items[1].ID))
		})
	}
}

func TestNextAvailableStartsAfterTheNoticeAndEndsBeforeAStay(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês"), app.CreateMember("Amara")
	app.CreateAcceptedStay(host, guest, host.PublishListing().ID, "2027-03-10", "2027-03-12")

	assert.Equal(t, &api.NightRange{Start: "2027-03-02", End: "2027-03-09"}, guest.SearchListings("").Items[0].NextAvailable)
}

func TestNextAvailableContainsTheSearchedDates(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês")
	host.PublishListing(servertest.WithAvailability(
		servertest.NewOpenRange("2027-04-01", "2027-04-10"), servertest.NewOpenRange("2027-06-01", "2027-06-20"),
	))
	const dates = "checkIn=2027-06-20&checkOut=2027-06-21"
	expected := &api.NightRange{Start: "2027-06-01", End: "2027-06-20"}

	assert.Equal(t, expected, host.SearchListings(dates).Items[0].NextAvailable)
	assert.Equal(t, expected, host.ListMapMarkers(servertest.WorldBounds + "&" + dates)[0].Listing.NextAvailable)
}

func TestFiltersApplyToTheListAndTheMap(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês"), app.CreateMember("Amara")
	app.CreateAcceptedStay(host, app.CreateMember("Tom"), host.PublishListing().ID, "2027-04-10", "2027-04-12")

	for name, testCase := range map[string]struct {
		query         string
		expectedCount int
	}{
		"its city":                     {buildPlaceQuery(servertest.LisbonPlaceID), 1},
		"a town within 25 km":          {buildPlaceQuery(servertest.AmadoraPlaceID), 1},
		"another city":                 {buildPlaceQuery(servertest.PortoPlaceID), 0},
		"guests at capacity":           {"guests=2", 1},
		"guests over capacity":         {"guests=3", 0},
		"check-out on a stay's start":  {"checkIn=2027-04-08&checkOut=2027-04-10", 1},
		"overlap with a stay":          {"checkIn=2027-04-11&checkOut=2027-04-13", 0},
		"inside the notice period":     {"checkIn=2027-03-01&checkOut=2027-03-03", 0},
		"longer than the maximum stay": {"checkIn=2027-05-01&checkOut=2027-05-16", 0},
		"after the open range":         {"checkIn=2028-01-01&checkOut=2028-01-03", 0},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Len(t, guest.WithTest(t).SearchListingIDs(testCase.query), testCase.expectedCount)
			assert.Len(t, guest.WithTest(t).ListMapMarkers(servertest.WorldBounds+"&"+testCase.query), testCase.expectedCount)
		})
	}
}

func TestCityFilterFollowsThePinAndNotTheSelectedTown(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Giulia")
	pinInRome := servertest.WithPoint(41.8986, 12.4769)
	host.PublishListing(servertest.WithPlace(servertest.FlorencePlaceID), pinInRome)

	assert.Empty(t, host.SearchListingIDs(buildPlaceQuery(servertest.FlorencePlaceID)))
	assert.Equal(t, "Rome", host.SearchListings(buildPlaceQuery(servertest.RomePlaceID)).Items[0].City)
}

func TestNearbyMeansWithin25Kilometres(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	for name, testCase := range map[string]struct {
		arguments string
		expected  bool
	}{
		"24.9 km north":           {"0.224, 0, 0, 0", true},
		"25.1 km east":            {"0, 0.226, 0, 0", false},
		"31 km diagonally":        {"0.2, 0.2, 0, 0", false},
		"across the antimeridian": {"-16.8, -179.95, -16.8, 179.95", true},
		"across the pole":         {"89.95, 0, 89.95, 180", true},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, app.CountRows("is_nearby("+testCase.arguments+") WHERE is_nearby") == 1)
		})
	}
}

func TestEmptySearchCountsOnlyMembersWhoShowTheirCity(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	viewer := app.CreateMember("Viewer")
	app.CreateMember("Listed")
	app.InsertBlock(app.CreateMember("Blocker"), viewer)
	app.ExecSQL("UPDATE members SET show_location = false WHERE id = $1", app.CreateMember("Hidden city").ID)
	app.ExecSQL("UPDATE members SET directory_visible = false WHERE id = $1", app.CreateMember("Unlisted").ID)
	app.ExecSQL("UPDATE members SET city_lat = 38.72, city_lng = -9.13")

	assert.Equal(t, new(1), viewer.SearchListings(buildPlaceQuery(servertest.LisbonPlaceID)).NearbyMemberCount)
}

func TestInvalidSearchNamesTheParameter(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Amara")
	for path, expectedField := range map[string]string{
		"/listings?checkIn=2027-04-10":                     "checkOut",
		"/listings?checkOut=2027-04-10":                    "checkIn",
		"/listings?checkIn=2027-04-10&checkOut=2027-04-10": "checkOut",
		"/listings?checkIn=2027-02-30&checkOut=2027-04-10": "checkIn",
		"/listings?placeId=1":                              "placeId",
		"/listings?guests=0":                               "guests",
		"/listings?approxLat=38.7":                         "approxLat",
		"/map/markers?south=10&west=0&north=0&east=10":     "north",
		"/map/markers?south=0&west=0&north=10&east=200":    "east",
		"/map/markers?south=NaN&west=0&north=10&east=10":   "south",
	} {
		t.Run(path, func(t *testing.T) {
			body := member.WithTest(t).Get(path).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
			assert.Contains(t, *body.Fields, expectedField)
		})
	}
}
