package stay_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func (f fixture) editListing(edit func(*api.ListingInput)) {
	f.host.Put("/listings/"+f.listingID.String(), f.host.BuildListingInput(edit)).RequireSuccess()
}

func TestOpenRequestFollowsItsListingToAnotherCity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createStay("2027-04-10", "2027-04-12")

	f.editListing(servertest.WithPlace(servertest.TokyoPlaceID))

	request := f.guest.GetStayRequest(requestID)
	require.Equal(t, "Tokyo", request.City)
	require.Equal(t, "Asia/Tokyo", request.TimeZone)
}

func TestCompletedStayKeepsItsCity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.CreateReviewableStay(f.host, f.guest, f.listingID)

	f.editListing(servertest.WithPlace(servertest.TokyoPlaceID))

	require.Equal(t, "Lisbon", f.guest.GetStayRequest(requestID).City)
}

func TestNewArrivalInstructionsUpdateTheGuestsDevice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createStay("2027-04-10", "2027-04-12")
	// A new replica's listener cannot receive the earlier events of the request.
	socket := f.guest.WithReplica(f.StartReplica()).OpenSocket()

	f.editListing(func(input *api.ListingInput) { input.ArrivalInstructions = new("The door code is now 9034.") })

	frame := servertest.ReceiveFrame[api.RequestUpdateFrame](socket, api.RequestUpdateFrameTypeRequestUpdate)
	require.Equal(t, requestID, frame.RequestID)
}
