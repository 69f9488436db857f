package acceptance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestCheck11HostDeletionCancelsStayAndAnonymizesMessages(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	listing := host.PublishListing()
	request := app.CreateAcceptedStay(host, guest, listing.ID, "2027-03-10", "2027-03-12")
	host.SendMessage(guest, "See you in March.")

	host.DeleteAccount()

	guest.Get("/listings/"+listing.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, guest.SearchListingIDs(""))
	assert.Equal(t, api.RequestStatusCancelled, guest.GetStayRequest(request.ID).Status)
	assert.Equal(t, 1, app.CountNotifications(guest, db.NotificationTypeStayCancelled))
	thread := guest.GetThread(host)
	assert.Equal(t, "Deleted member", thread.Member.Name)
	assert.Equal(t, "See you in March.", thread.Messages[0].Text)
}
