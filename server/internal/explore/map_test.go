package explore_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func buildBoundsQuery(lat, lng, radiusDegrees float64) string {
	return fmt.Sprintf("south=%f&west=%f&north=%f&east=%f", lat-radiusDegrees, lng-radiusDegrees, lat+radiusDegrees, lng+radiusDegrees)
}

func TestMapBoundsCrossTheAntimeridian(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Mere")
	western := host.PublishListing(servertest.WithPoint(-18.1, 178.4))
	eastern := host.PublishListing(servertest.WithPoint(-16.8, -179.9))
	host.PublishListing(servertest.WithPoint(-17, 0))

	markers := host.ListMapMarkers("south=-20&west=177&north=-15&east=-178")

	listingIDs := lo.Map(markers, func(marker api.MapMarker, _ int) uuid.UUID { return marker.Listing.ID })
	assert.ElementsMatch(t, []uuid.UUID{western.ID, eastern.ID}, listingIDs)
}

func TestClusterSeparatesInsideItsOwnBounds(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês")
	host.PublishListing()
	host.PublishListing(servertest.WithPlace(servertest.AmadoraPlaceID))

	markers := host.ListMapMarkers(servertest.WorldBounds)

	require.Len(t, markers, 1)
	bounds := markers[0].Bounds
	query := fmt.Sprintf("south=%v&west=%v&north=%v&east=%v", bounds.South, bounds.West, bounds.North, bounds.East)
	assert.Len(t, host.ListMapMarkers(query), 2)
}

func TestOverlappingMarkersMergeAcrossAGridLine(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Oliver")
	host.PublishListing(servertest.WithPoint(51.48, -0.02))
	host.PublishListing(servertest.WithPoint(51.48, 0.02))

	markers := host.ListMapMarkers(buildBoundsQuery(51, 0, 5))

	require.Len(t, markers, 1)
	assert.Equal(t, 2, markers[0].Count)
}

func TestStackedPinsAreOneMarkerThatListsBothAtAnyZoom(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês")
	expectedIDs := []uuid.UUID{host.PublishListing().ID, host.PublishListing().ID}

	for _, radiusDegrees := range []float64{40, 0.5, 0.007} {
		t.Run(fmt.Sprint(radiusDegrees, " degrees"), func(t *testing.T) {
			markers := host.WithTest(t).ListMapMarkers(buildBoundsQuery(servertest.ListingLat, servertest.ListingLng, radiusDegrees))

			require.Len(t, markers, 1)
			assert.Equal(t, 2, markers[0].Count)
			assert.Nil(t, markers[0].Bounds)
			query := fmt.Sprintf("approxLat=%v&approxLng=%v", markers[0].Lat, markers[0].Lng)
			assert.ElementsMatch(t, expectedIDs, host.WithTest(t).SearchListingIDs(query))
		})
	}
}

func TestMapBoundsEncloseEveryListing(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês")
	lisbon := host.GetListing(host.PublishListing().ID)
	berlin := host.GetListing(host.PublishListing(servertest.WithPlace(servertest.BerlinPlaceID)).ID)

	expected := api.Bounds{South: lisbon.ApproxLat, West: lisbon.ApproxLng, North: berlin.ApproxLat, East: berlin.ApproxLng}
	assert.Equal(t, expected, servertest.Decode[api.Bounds](host.Get("/map/bounds")))
}

func TestMapBoundsWithoutListingsAreTheWorld(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Amara")

	assert.Equal(t, api.Bounds{South: -90, West: -180, North: 90, East: 180}, servertest.Decode[api.Bounds](member.Get("/map/bounds")))
}
