package listing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/calendar"
	"porchlight/internal/servertest"
)

func TestStayNeedsEveryNightOpenAndNotBlocked(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	guest := app.CreateMember("Daniel Kim")
	listing := app.CreateMember("Inês Carvalho").PublishListing(servertest.WithAvailability(
		servertest.NewOpenRange("2027-08-01", "2027-08-31"),
		servertest.NewBlockedRange("2027-08-10", "2027-08-12"),
		servertest.NewOpenRange("2027-09-01", "2027-09-05"),
	))

	for name, testCase := range map[string]struct {
		checkIn, checkOut calendar.Date
		expectedStatus    int
	}{
		"covers the first blocked night":       {"2027-08-09", "2027-08-11", http.StatusConflict},
		"checks out on the first blocked day":  {"2027-08-08", "2027-08-10", http.StatusCreated},
		"starts on the last blocked night":     {"2027-08-12", "2027-08-14", http.StatusConflict},
		"spans adjacent open ranges":           {"2027-08-30", "2027-09-03", http.StatusCreated},
		"checks out after the last open night": {"2027-09-05", "2027-09-06", http.StatusCreated},
		"extends past the last open night":     {"2027-09-05", "2027-09-07", http.StatusConflict},
	} {
		t.Run(name, func(t *testing.T) {
			response := guest.WithTest(t).SubmitStayRequest(listing.ID, testCase.checkIn, testCase.checkOut)

			assert.Equal(t, testCase.expectedStatus, response.Status)
		})
	}
}
