package listing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestOwnListContinuesWithOlderListings(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host := app.CreateMember("Inês Carvalho")
	app.CreateMember("Daniel Kim").PublishListing()
	host.CreateListing(api.ListingInput{Title: "Older"})
	app.SetTime("2027-03-02T12:00:00Z")
	host.CreateListing(api.ListingInput{Title: "Newer"})

	first := servertest.Decode[api.OwnListingPage](host.Get("/me/listings?limit=1"))
	second := servertest.Decode[api.OwnListingPage](host.Get("/me/listings?cursor=" + *first.NextCursor))

	require.Len(t, second.Items, 1)
	assert.Equal(t, "Older", second.Items[0].Title)
}

func TestPendingCountExcludesOverdueRequest(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	listing := host.PublishListing()
	guest.CreateStayRequest(listing.ID, "2027-03-03", "2027-03-05")
	guest.CreateStayRequest(listing.ID, "2027-04-10", "2027-04-12")
	app.SetTime("2027-03-04T12:00:00Z")

	page := servertest.Decode[api.OwnListingPage](host.Get("/me/listings"))

	assert.Equal(t, 1, page.Items[0].PendingRequestCount)
}

func TestBookedNightsAreThoseOfAcceptedStays(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	listing := host.PublishListing()
	app.CreateAcceptedStay(host, guest, listing.ID, "2027-03-10", "2027-03-12")
	guest.CreateStayRequest(listing.ID, "2027-04-10", "2027-04-12")

	ownListing := servertest.Decode[api.OwnListing](host.Get("/me/listings/" + listing.ID.String()))

	assert.Equal(t, []api.NightRange{{Start: "2027-03-10", End: "2027-03-11"}}, ownListing.BookedNights)
}
