package account_test

import (
	"net/http"
	"path"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestMemberInAnyStatusCanDeleteAndIsSignedOut(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)

	for _, status := range memberStatuses {
		t.Run(string(status), func(t *testing.T) {
			member := app.CreateMemberWithStatus("Sara Haddad", status).WithTest(t)

			member.DeleteAccount()

			member.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
		})
	}
}

func TestDeletionRequiresTheConfirmationWord(t *testing.T) {
	t.Parallel()

	response := servertest.Start(t).CreateMember("Tom Visser").Post("/me/deletion", api.DeletionInput{Confirmation: "yes"})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
}

func TestSignInAfterDeletionCreatesNewApplicant(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Tom Visser")
	member.DeleteAccount()

	viewer := servertest.Decode[api.Viewer](app.SignIn(member.Email).Get("/me"))

	assert.NotEqual(t, member.ID, viewer.ID)
	assert.Equal(t, api.MemberStatusPending, viewer.Status)
}

func TestPreviewCountsWhatIsCancelledErasedAndKept(t *testing.T) {
	t.Parallel()

	preview := createAccountFixture(t).owner.GetDeletionPreview()

	assert.Len(t, preview.Requests, 2)
	assert.Equal(t, api.DeletionPreview{
		Requests: preview.Requests, ListingCount: 1, PostCount: 2, PhotoCount: 4, MessageCount: 1, ReviewCount: 1,
	}, preview)
}

func TestPreviewDisclosesTheHMACToSuspendedMember(t *testing.T) {
	t.Parallel()

	member := servertest.Start(t).CreateMemberWithStatus("Marcus Doyle", db.MemberStatusSuspended)

	assert.True(t, member.GetDeletionPreview().KeepsAddressHmac)
}

func TestDeletionCancelsStayInProgress(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	request := app.CreateAcceptedStay(host, guest, host.PublishListing().ID, "2027-03-10", "2027-03-12")
	app.SetTime("2027-03-11T12:00:00Z")

	host.DeleteAccount()

	assert.Equal(t, api.RequestStatusCancelled, guest.GetStayRequest(request.ID).Status)
}

func TestLastAdminCannotLeaveWhileMembersRemain(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	admin := app.CreateAdmin("Amara Okafor")
	app.CreateMember("Tom Visser")

	assert.True(t, admin.GetDeletionPreview().NeedsSuccessor)
	admin.SubmitAccountDeletion().RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
}

func TestAdminWhoIsTheOnlyMemberCanLeave(t *testing.T) {
	t.Parallel()

	servertest.Start(t).CreateAdmin("Amara Okafor").SubmitAccountDeletion().RequireSuccess()
}

func TestConcurrentDeletionsLeaveOneAdmin(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	admins := []*servertest.Client{app.CreateAdmin("Amara Okafor"), app.CreateAdmin("Daniel Kim")}
	app.CreateMember("Tom Visser")

	responses := servertest.CallConcurrently(2, func(index int) *servertest.Response { return admins[index].SubmitAccountDeletion() })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, servertest.CountStatuses(responses))
}

func TestDeletedSendersThreadCanBeMarkedRead(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	sender, recipient := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	sender.SendMessage(recipient, "Hello")
	sender.SendMessage(recipient, "Goodbye")
	sender.DeleteAccount()

	thread := recipient.GetThread(sender)
	recipient.MarkThreadRead(sender, 2)

	assert.Equal(t, "Deleted member", thread.Member.Name)
	assert.EqualValues(t, "member_deleted", *thread.ReadOnlyReason)
	assert.Zero(t, recipient.GetInbox().Items[0].UnreadCount)
	assert.Zero(t, recipient.GetBadgeCounts().UnreadMessages)
}

func TestDeletedGuestsNotificationOpensTheCancelledRequest(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	guest.CreateStayRequest(host.PublishListing().ID, "2027-03-10", "2027-03-12")
	guest.DeleteAccount()

	created, found := lo.Find(host.ListNotifications(), func(item api.Notification) bool { return item.Type == api.NotificationTypeRequestCreated })
	require.True(t, found)
	request := servertest.Decode[api.StayRequest](host.Get(path.Join("/", created.Path)))

	assert.Equal(t, api.RequestStatusCancelled, request.Status)
	assert.Equal(t, "Deleted member", request.OtherMember.Name)
}
