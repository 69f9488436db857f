package acceptance_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestCheck05AcceptanceRevealsTheAddressToTheGuest(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	pending := guest.CreateStayRequest(host.PublishListing().ID, "2027-04-10", "2027-04-12")
	require.Nil(t, pending.ExactLocation)

	host.SubmitStayAction(pending.ID, api.StayActionAccept).RequireSuccess()

	accepted := guest.GetStayRequest(pending.ID)
	require.Equal(t, api.RequestStatusAccepted, accepted.Status)
	require.Equal(t, servertest.ListingAddress, accepted.ExactLocation.Address)
}
