package acceptance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestCheck05AcceptanceIsPushedToTheGuest(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	token := guest.RegisterPushToken()
	pending := guest.CreateStayRequest(host.PublishListing().ID, "2027-04-10", "2027-04-12")

	host.SubmitStayAction(pending.ID, api.StayActionAccept).RequireSuccess()
	app.RunQueuedJobs()

	pushes := app.Push.TakePushes(token)
	require.Len(t, pushes, 1)
	assert.Equal(t, "Inês Carvalho accepted your request", pushes[0].Title)
	assert.Equal(t, "Lisbon, 10 Apr to 12 Apr", pushes[0].Body)
	assert.Equal(t, "/requests/"+pending.ID.String(), pushes[0].Path)
}
