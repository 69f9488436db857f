package listing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func getPreferences(host *servertest.Client) api.HostingPreferences {
	return servertest.Decode[api.HostingPreferences](host.Get("/me/hosting-preferences"))
}

func TestNewMemberHasDefaultPreferences(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")

	assert.Equal(t, api.HostingPreferences{AcceptingGuests: true, MaxNights: 14, MinNoticeDays: 1}, getPreferences(host))
}

func TestFirstListingKeepsDefaultPreferences(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	expected := getPreferences(host)

	host.PublishListing()

	assert.Equal(t, expected, getPreferences(host))
}

func TestFirstListingKeepsSavedPreferences(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	expected := api.HostingPreferences{MaxNights: 3, MinNoticeDays: 10, Note: "Weekends only."}
	host.SetHostingPreferences(expected)

	host.PublishListing()

	assert.Equal(t, expected, getPreferences(host))
}

func TestNewNoticeAppliesToExistingListing(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	host.PublishListing(servertest.WithAvailability(servertest.NewOpenRange("2027-03-01", "2027-03-31")))

	host.SetHostingPreferences(api.HostingPreferences{AcceptingGuests: true, MaxNights: 14, MinNoticeDays: 10})

	page := servertest.Decode[api.OwnListingPage](host.Get("/me/listings"))
	assert.Equal(t, &api.NightRange{Start: "2027-03-11", End: "2027-03-31"}, page.Items[0].NextAvailable)
}
