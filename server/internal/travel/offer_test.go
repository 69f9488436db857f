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

// offeredTrip is a trip for which a host has offered a listing in Nairobi.
type offeredTrip struct {
	trip
	host  *servertest.Client
	offer api.OfferInput
}

func createOfferedTrip(t *testing.T) offeredTrip {
	trip := createTrip(t)
	host := trip.app.CreateMember("Amara Okafor")
	offer := api.OfferInput{ListingID: host.PublishListing(servertest.WithPlace(servertest.NairobiPlaceID)).ID, Note: "The garden room is free."}
	host.Put(trip.path+"/offer", offer).RequireSuccess()
	return offeredTrip{trip: trip, host: host, offer: offer}
}

func (t offeredTrip) countOfferNotifications() int {
	return t.app.CountNotifications(t.traveller, db.NotificationTypeHostOffer)
}

func TestOfferReplacesItsListingInTheMatches(t *testing.T) {
	t.Parallel()
	trip := createOfferedTrip(t)

	matches := trip.getMatches()

	require.Len(t, matches.Offers, 1)
	assert.Equal(t, trip.offer, api.OfferInput{ListingID: matches.Offers[0].Listing.ID, Note: matches.Offers[0].Note})
	assert.True(t, matches.Offers[0].Available)
	assert.Empty(t, matches.Listings)
}

func TestHostSeesTheirOfferAndMatchingListings(t *testing.T) {
	t.Parallel()
	trip := createOfferedTrip(t)
	trip.host.PublishListing(servertest.WithPlace(servertest.TokyoPlaceID))

	state := servertest.Decode[api.OfferState](trip.host.Get(trip.path + "/offer"))

	assert.Equal(t, &trip.offer, state.Offer)
	assert.Len(t, state.Listings, 1)
}

func TestEditedOfferNotifiesOnce(t *testing.T) {
	t.Parallel()
	trip := createOfferedTrip(t)

	trip.host.Put(trip.path+"/offer", api.OfferInput{ListingID: trip.offer.ListingID, Note: "Bring a jumper."}).RequireSuccess()

	assert.Equal(t, "Bring a jumper.", trip.getMatches().Offers[0].Note)
	assert.Equal(t, 1, trip.countOfferNotifications())
}

func TestWithdrawingAnOfferDeletesItsNotification(t *testing.T) {
	t.Parallel()
	trip := createOfferedTrip(t)

	trip.host.Delete(trip.path + "/offer").RequireSuccess()

	assert.Empty(t, trip.getMatches().Offers)
	assert.Zero(t, trip.countOfferNotifications())
}

func TestOnlyAMatchingOwnListingCanBeOffered(t *testing.T) {
	t.Parallel()
	trip := createTrip(t)
	host, inNairobi := trip.app.CreateMember("Amara Okafor"), servertest.WithPlace(servertest.NairobiPlaceID)
	listings := map[string]api.OwnListing{
		"another city": host.PublishListing(servertest.WithPlace(servertest.TokyoPlaceID)),
		"other dates":  host.PublishListing(inNairobi, servertest.WithAvailability(servertest.NewOpenRange("2027-06-01", "2027-06-30"))),
		"another host": trip.app.CreateMember("Tom Visser").PublishListing(inNairobi),
	}
	for name, listing := range listings {
		t.Run(name, func(t *testing.T) {
			response := host.WithTest(t).Put(trip.path+"/offer", api.OfferInput{ListingID: listing.ID})

			response.RequireError(http.StatusConflict, api.ErrorCodeListingNotOfferable)
		})
	}
}

func TestHostWhoCannotSeeThePlanCannotOffer(t *testing.T) {
	t.Parallel()
	trip := createOfferedTrip(t)
	trip.traveller.Put(trip.path, servertest.RestrictToConnections(buildNairobiPlan())).RequireSuccess()

	trip.host.Put(trip.path+"/offer", trip.offer).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOfferDisappearsWithItsHostOrListing(t *testing.T) {
	t.Parallel()
	cases := map[string]func(offeredTrip){
		"host blocked":   func(trip offeredTrip) { trip.app.InsertBlock(trip.traveller, trip.host) },
		"host suspended": func(trip offeredTrip) { trip.app.SetStatus(trip.host, db.MemberStatusSuspended) },
		"listing deleted": func(trip offeredTrip) {
			trip.host.Delete("/listings/" + trip.offer.ListingID.String()).RequireSuccess()
		},
	}
	for name, hideOffer := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			trip := createOfferedTrip(t)

			hideOffer(trip)

			assert.Empty(t, trip.getMatches().Offers)
		})
	}
}

func TestOfferReservesNoNights(t *testing.T) {
	t.Parallel()
	trip := createOfferedTrip(t)

	trip.app.CreateAcceptedStay(trip.host, trip.app.CreateMember("Tom Visser"), trip.offer.ListingID, "2027-05-04", "2027-05-06")

	assert.False(t, trip.getMatches().Offers[0].Available)
}

func TestOfferLinksToTheTravellersRequest(t *testing.T) {
	t.Parallel()
	trip := createOfferedTrip(t)

	request := trip.traveller.CreateStayRequest(trip.offer.ListingID, "2027-05-03", "2027-05-07")

	assert.Equal(t, &request.ID, trip.getMatches().Offers[0].RequestID)
}
