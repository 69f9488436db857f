package listing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestAddressChangeNotifiesOnlyAcceptedGuests(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		edit          func(*api.ListingInput)
		expectedCount int
	}{
		"new street address": {func(input *api.ListingInput) { input.Address = new("Rua Nova 1") }, 1},
		"moved pin":          {servertest.WithPoint(38.72, -9.14), 1},
		"new title":          {func(input *api.ListingInput) { input.Title = "Sunny garden room" }, 0},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			app := servertest.Start(t)
			host, accepted, pending := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim"), app.CreateMember("Sara Haddad")
			input := host.BuildListingInput()
			listing := host.CreateListing(input)
			app.CreateAcceptedStay(host, accepted, listing.ID, "2027-04-10", "2027-04-12")
			pending.CreateStayRequest(listing.ID, "2027-05-10", "2027-05-12")

			testCase.edit(&input)
			host.Put(buildPath(listing), input).RequireSuccess()

			assert.Equal(t, testCase.expectedCount, app.CountNotifications(accepted, db.NotificationTypeStayAddressChanged))
			assert.Zero(t, app.CountNotifications(pending, db.NotificationTypeStayAddressChanged))
		})
	}
}
