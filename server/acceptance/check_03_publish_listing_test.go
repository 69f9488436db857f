package acceptance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/geo"
	"porchlight/internal/servertest"
)

func TestCheck03PublishedListingAppearsInListAndOnMapAtApproximatePoint(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, viewer := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	photoKeys := []string{host.UploadPhoto(), host.UploadPhoto()}
	exact := geo.Point{Lat: 38.717523, Lng: -9.128347}

	listing := host.PublishListing(
		func(input *api.ListingInput) { input.PhotoKeys = &photoKeys },
		servertest.WithPoint(exact.Lat, exact.Lng),
		servertest.WithAvailability(servertest.NewOpenRange("2027-04-10", "2027-04-20")),
	)

	page := servertest.Decode[api.ListingPage](viewer.Get("/listings"))
	require.Len(t, page.Items, 1)
	assert.Equal(t, listing.ID, page.Items[0].ID)
	assert.Equal(t, photoKeys[0], page.Items[0].PhotoKey)
	assert.Equal(t, &api.NightRange{Start: "2027-04-10", End: "2027-04-20"}, page.Items[0].NextAvailable)

	markers := servertest.Decode[[]api.MapMarker](viewer.Get("/map/markers?south=38.6&west=-9.3&north=38.8&east=-9"))
	require.Len(t, markers, 1)
	pin := geo.Point{Lat: markers[0].Lat, Lng: markers[0].Lng}
	assert.Equal(t, geo.ApproximatePoint(exact), pin)
	assert.NotEqual(t, exact, pin)
	assert.Less(t, geo.ComputeDistanceKm(exact, pin), 1.0)
}
