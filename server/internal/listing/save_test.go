package listing_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func buildPath(listing api.OwnListing) string {
	return fmt.Sprintf("/listings/%s", listing.ID)
}

func getOwnListing(host *servertest.Client, listing api.OwnListing) api.OwnListing {
	return servertest.Decode[api.OwnListing](host.Get("/me" + buildPath(listing)))
}

func TestDraftNeedsOnlyTitle(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")

	draft := host.CreateListing(api.ListingInput{Title: "Blue attic"})

	assert.Equal(t, api.ListingStatusDraft, draft.Status)
}

func TestHostReadsBackEverySavedField(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	input := host.BuildListingInput(servertest.WithAvailability(
		servertest.NewOpenRange("2027-08-01", "2027-08-31"), servertest.NewBlockedRange("2027-08-10", "2027-08-12"),
	))

	saved := getOwnListing(host, host.CreateListing(input))

	assert.Equal(t, input, api.ListingInput{
		ClientID: input.ClientID, Publish: new(saved.Status == api.ListingStatusPublished),
		Title: saved.Title, Description: &saved.Description, PlaceType: &saved.PlaceType, Capacity: &saved.Capacity,
		Rules: &saved.Rules, PhotoKeys: &saved.PhotoKeys, Availability: &saved.Availability,
		PlaceID: &saved.Place.ID, Lat: saved.Lat, Lng: saved.Lng, Address: &saved.Address,
		ArrivalInstructions: &saved.ArrivalInstructions, CheckInTime: saved.CheckInTime,
	})
}

func TestPublishingNamesEveryMissingField(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")

	response := host.Post("/listings", api.ListingInput{Title: "Blue attic", Publish: new(true)})

	failure := response.RequireError(http.StatusBadRequest, api.ErrorCodeListingIncomplete)
	assert.ElementsMatch(t, []string{"photoKeys", "description", "rules", "placeId", "address"}, lo.Keys(*failure.Fields))
}

func TestPublishedListingCannotLoseItsLastPhoto(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	input := host.BuildListingInput()
	listing := host.CreateListing(input)

	input.PhotoKeys = &[]string{}
	response := host.Put(buildPath(listing), input)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeListingIncomplete)
	assert.Equal(t, listing, getOwnListing(host, listing))
}

func TestConcurrentRetriesCreateOneListing(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host := app.CreateMember("Inês Carvalho")
	input := host.BuildListingInput()

	responses := servertest.CallConcurrently(5, func(int) *servertest.Response { return host.Post("/listings", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, servertest.CountStatuses(responses))
	assert.Equal(t, 1, app.CountRows("listings"))
}

func TestRetryKeepsEditsMadeAfterLostResponse(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	input := host.BuildListingInput()
	first := host.CreateListing(input)

	input.Title = "Sunny garden room"
	host.CreateListing(input)

	assert.Equal(t, "Sunny garden room", getOwnListing(host, first).Title)
}

func TestInvalidFieldIsNamed(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	cases := map[string]struct {
		override      func(*api.ListingInput)
		expectedField string
	}{
		"longitude 200":     {servertest.WithPoint(21.3, 200), "lng"},
		"pin without town":  {func(input *api.ListingInput) { input.PlaceID = nil }, "placeId"},
		"unknown town":      {func(input *api.ListingInput) { input.PlaceID = new(servertest.UnknownPlaceID) }, "placeId"},
		"blank title":       {func(input *api.ListingInput) { input.Title = "  " }, "title"},
		"capacity 17":       {func(input *api.ListingInput) { input.Capacity = new(17) }, "capacity"},
		"check-in at 24:00": {func(input *api.ListingInput) { input.CheckInTime = new("24:00") }, "checkInTime"},
		"reversed range":    {servertest.WithAvailability(servertest.NewOpenRange("2027-05-02", "2027-05-01")), "availability.0.end"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			host := host.WithTest(t)

			response := host.Post("/listings", host.BuildListingInput(testCase.override))

			assert.Contains(t, *response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput).Fields, testCase.expectedField)
		})
	}
}

func TestNearestTownReplacesOneFarFromPin(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Giulia Conti")

	listing := host.PublishListing(servertest.WithPlace(servertest.FlorencePlaceID), servertest.WithPoint(41.8933, 12.4829))

	assert.Equal(t, "Rome", listing.Place.City)
}

func TestSelectedTownStaysWhenPinIsWithin30Kilometres(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	const cascaisLat, cascaisLng = 38.6979, -9.4215

	listing := host.PublishListing(servertest.WithPlace(servertest.LisbonPlaceID), servertest.WithPoint(cascaisLat, cascaisLng))

	assert.Equal(t, "Lisbon", listing.Place.City)
}

func TestClosingEveryNightKeepsAcceptedStay(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	input := host.BuildListingInput()
	listing := host.CreateListing(input)
	stay := app.CreateAcceptedStay(host, guest, listing.ID, "2027-04-10", "2027-04-12")

	input.Availability = nil
	host.Put(buildPath(listing), input).RequireSuccess()

	assert.Equal(t, api.RequestStatusAccepted, guest.GetStayRequest(stay.ID).Status)
}
