package stay_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/calendar"
	"porchlight/internal/servertest"
)

// fixture is a guest, and a host whose room for two in Lisbon is open from today, 2027-03-01, to the
// end of the year.
type fixture struct {
	*servertest.App
	host, guest *servertest.Client
	listingID   uuid.UUID
}

func newFixture(t *testing.T, overrides ...func(*api.ListingInput)) fixture {
	t.Helper()
	app := servertest.Start(t)
	host := app.CreateMember("Inês Carvalho")
	return fixture{App: app, host: host, guest: app.CreateMember("Daniel Kim"), listingID: host.PublishListing(overrides...).ID}
}

func (f fixture) createRequest(checkIn, checkOut calendar.Date) uuid.UUID {
	return f.guest.CreateStayRequest(f.listingID, checkIn, checkOut).ID
}

func (f fixture) createStay(checkIn, checkOut calendar.Date) uuid.UUID {
	return f.CreateAcceptedStay(f.host, f.guest, f.listingID, checkIn, checkOut).ID
}

func (f fixture) createOtherGuestStay(checkIn, checkOut calendar.Date) uuid.UUID {
	return f.CreateAcceptedStay(f.host, f.CreateMember("Priya Shah"), f.listingID, checkIn, checkOut).ID
}

func buildPath(requestID uuid.UUID, suffix string) string {
	return "/requests/" + requestID.String() + suffix
}

func getLastEvent(member *servertest.Client, requestID uuid.UUID) api.StayEvent {
	return lo.LastOrEmpty(member.GetStayRequest(requestID).Timeline)
}

func getIDs(summaries []api.StayRequestSummary) []uuid.UUID {
	return lo.Map(summaries, func(summary api.StayRequestSummary, _ int) uuid.UUID { return summary.ID })
}
