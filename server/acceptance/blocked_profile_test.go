package acceptance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/servertest"
)

func TestRecordThatOutlivesABlockShowsOnlyTheBlockersName(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Marcus Doyle"), app.CreateMember("Farah Rahman")
	listingID := host.PublishListing().ID
	requestID := app.CreateReviewableStay(host, guest, listingID)
	guest.CreateReview(requestID, 1)
	guest.BlockMember(host)
	guest.UpdateProfile(servertest.WithCity(servertest.NairobiPlaceID), servertest.WithOrganization("Ocean Lab"))

	for name, path := range map[string]string{
		"request list":    "/requests?role=host",
		"request detail":  "/requests/" + requestID.String(),
		"inbox":           "/threads",
		"thread":          "/members/" + guest.ID.String() + "/thread",
		"notifications":   "/notifications",
		"listing detail":  "/listings/" + listingID.String(),
		"listing reviews": "/listings/" + listingID.String() + "/reviews",
		"profile":         "/members/" + host.ID.String(),
		"profile reviews": "/members/" + host.ID.String() + "/reviews",
	} {
		t.Run(name, func(t *testing.T) {
			body := string(host.WithTest(t).Get(path).Body)

			assert.Contains(t, body, "Farah Rahman")
			assert.NotRegexp(t, "Nairobi|Kenya|Ocean Lab", body)
		})
	}
}
