package explore_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/geo"
	"porchlight/internal/servertest"
)

func TestQueriesMatchOnlyTheApproximatePoint(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	app.CreateMember("Inês").PublishListing()
	stranger := app.CreateMember("Amara")
	exact := geo.Point{Lat: servertest.ListingLat, Lng: servertest.ListingLng}

	for name, testCase := range map[string]struct {
		point         geo.Point
		expectedCount int
	}{
		"exact":       {exact, 0},
		"approximate": {geo.ApproximatePoint(exact), 1},
	} {
		t.Run(name, func(t *testing.T) {
			lat, lng := testCase.point.Lat, testCase.point.Lng
			assert.Len(t, stranger.WithTest(t).ListMapMarkers(buildBoundsQuery(lat, lng, 0.0001)), testCase.expectedCount)
			assert.Len(t, stranger.WithTest(t).SearchListingIDs(fmt.Sprintf("approxLat=%v&approxLng=%v", lat, lng)), testCase.expectedCount)
		})
	}
}

func TestDetailHasExactLocationOnlyForHostAndAcceptedGuest(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, accepted, pending := app.CreateMember("Inês"), app.CreateMember("Amara"), app.CreateMember("Tom")
	listingID := host.PublishListing().ID
	app.CreateAcceptedStay(host, accepted, listingID, "2027-04-10", "2027-04-12")
	pending.CreateStayRequest(listingID, "2027-05-10", "2027-05-12")

	for name, testCase := range map[string]struct {
		viewer   *servertest.Client
		expected bool
	}{
		"host":           {host, true},
		"accepted guest": {accepted, true},
		"pending guest":  {pending, false},
		"admin":          {app.CreateAdmin("Priya"), false},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testCase.viewer.WithTest(t).GetListing(listingID).ExactLocation != nil)
		})
	}
}

func TestHiddenListingIsAbsentFromListMapAndDetail(t *testing.T) {
	t.Parallel()
	type fixture struct {
		app          *servertest.App
		host, viewer *servertest.Client
		listingID    uuid.UUID
	}
	for name, hideListing := range map[string]func(fixture){
		"paused":             func(f fixture) { f.host.Post("/listings/"+f.listingID.String()+"/pause", nil).RequireSuccess() },
		"host suspended":     func(f fixture) { f.app.SetStatus(f.host, db.MemberStatusSuspended) },
		"host blocks viewer": func(f fixture) { f.app.InsertBlock(f.host, f.viewer) },
		"viewer blocks host": func(f fixture) { f.app.InsertBlock(f.viewer, f.host) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			app := servertest.Start(t)
			host, viewer := app.CreateMember("Inês"), app.CreateMember("Amara")
			listingID := host.PublishListing().ID

			hideListing(fixture{app, host, viewer, listingID})

			assert.Empty(t, viewer.SearchListingIDs(""))
			assert.Empty(t, viewer.ListMapMarkers(servertest.WorldBounds))
			viewer.Get("/listings/"+listingID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		})
	}
}
