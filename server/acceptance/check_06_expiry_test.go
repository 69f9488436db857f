package acceptance_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestCheck06SevenDayOldRequestExpires(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	guest := app.CreateMember("Daniel Kim")
	request := guest.CreateStayRequest(app.CreateMember("Inês Carvalho").PublishListing().ID, "2027-04-10", "2027-04-12")
	app.Clock.Set(request.CreatedAt.AddDate(0, 0, 7))

	app.RunPeriodicJobs()

	require.Equal(t, 1, app.CountRows("stay_requests WHERE status = 'expired'"))
	require.Equal(t, api.RequestStatusExpired, guest.GetStayRequest(request.ID).Status)
}
