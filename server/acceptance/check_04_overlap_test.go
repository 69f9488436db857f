package acceptance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestCheck04OverlappingRequestIsRejected(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host := app.CreateMember("Inês Carvalho")
	listing := host.PublishListing()
	app.CreateAcceptedStay(host, app.CreateMember("Daniel Kim"), listing.ID, "2027-04-10", "2027-04-12")

	response := app.CreateMember("Priya Shah").SubmitStayRequest(listing.ID, "2027-04-11", "2027-04-13")

	require.Equal(t, "dates not available", response.RequireError(http.StatusConflict, api.ErrorCodeDatesNotAvailable).Message)
}
