package listing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/listing"
	"porchlight/internal/servertest"
)

func TestOnlyHostAndAcceptedGuestGetExactLocation(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host := app.CreateMember("Inês Carvalho")
	listingID := host.PublishListing().ID
	accepted, pending := app.CreateMember("Daniel Kim"), app.CreateMember("Sara Haddad")
	cancelled, elsewhere := app.CreateMember("Jonas Berg"), app.CreateMember("Tom Visser")
	app.CreateAcceptedStay(host, accepted, listingID, "2027-04-10", "2027-04-12")
	pending.CreateStayRequest(listingID, "2027-05-10", "2027-05-12")
	cancelledStay := app.CreateAcceptedStay(host, cancelled, listingID, "2027-06-10", "2027-06-12")
	cancelled.SubmitStayAction(cancelledStay.ID, api.StayActionCancel).RequireSuccess()
	app.CreateAcceptedStay(host, elsewhere, host.PublishListing().ID, "2027-04-10", "2027-04-12")

	for name, testCase := range map[string]struct {
		viewer     *servertest.Client
		isExpected bool
	}{
		"host":                     {host, true},
		"accepted guest":           {accepted, true},
		"pending guest":            {pending, false},
		"guest who cancelled":      {cancelled, false},
		"guest of another listing": {elsewhere, false},
		"admin":                    {app.CreateAdmin("Amara Okafor"), false},
	} {
		t.Run(name, func(t *testing.T) {
			location, err := listing.GetExactLocation(t.Context(), app.Store.Queries, testCase.viewer.ID, listingID, app.Clock.Now())

			require.NoError(t, err)
			assert.Equal(t, testCase.isExpected, location != nil)
		})
	}
}

func TestHostOperationsAreNotFoundForAnotherMember(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	path := buildPath(app.CreateMember("Inês Carvalho").PublishListing())
	admin := app.CreateAdmin("Amara Okafor")

	for name, call := range map[string]struct{ method, path string }{
		"read":             {http.MethodGet, "/me" + path},
		"update":           {http.MethodPut, path},
		"publish":          {http.MethodPost, path + "/publish"},
		"pause":            {http.MethodPost, path + "/pause"},
		"preview deletion": {http.MethodGet, path + "/deletion-preview"},
		"delete":           {http.MethodDelete, path},
	} {
		t.Run(name, func(t *testing.T) {
			response := admin.WithTest(t).SendJSON(call.method, call.path, api.ListingInput{Title: "Blue attic"})

			response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		})
	}
}

func TestOwnListOmitsExactLocation(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	published := host.PublishListing()

	body := string(host.Get("/me/listings").Body)

	assert.Contains(t, body, published.Title)
	assert.NotContains(t, body, servertest.ListingAddress)
}
