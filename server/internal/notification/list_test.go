package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/server"
	"porchlight/internal/servertest"
)

func startWithHostAndGuest(t *testing.T, overrides ...func(*server.Options)) (app *servertest.App, host, guest *servertest.Client) {
	t.Helper()
	app = servertest.Start(t, overrides...)
	return app, app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
}

func requestStay(guest, host *servertest.Client) api.StayRequest {
	return guest.CreateStayRequest(host.PublishListing().ID, "2027-04-10", "2027-04-12")
}

func TestNotificationNamesTheOtherMemberAndLinksToItsSubject(t *testing.T) {
	t.Parallel()
	_, host, guest := startWithHostAndGuest(t)

	request := requestStay(guest, host)

	notifications := host.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, "Daniel Kim would like to stay with you", notifications[0].Title)
	assert.Equal(t, "/requests/"+request.ID.String(), notifications[0].Path)
}

func TestProposalNotificationShowsTheProposedDates(t *testing.T) {
	t.Parallel()
	_, host, guest := startWithHostAndGuest(t)
	request := requestStay(guest, host)

	dates := api.StayDates{CheckIn: "2027-04-20", CheckOut: "2027-04-22"}
	host.Post("/requests/"+request.ID.String()+"/proposal", dates).RequireSuccess()

	assert.Equal(t, "Lisbon, 20 Apr to 22 Apr", guest.ListNotifications()[0].Body)
}

func TestBadgesWorkWithEveryCategoryOff(t *testing.T) {
	t.Parallel()
	_, host, guest := startWithHostAndGuest(t)
	host.DisableNotifications()

	requestStay(guest, host)
	guest.SendMessage(host, "Hello")

	assert.Equal(t, api.BadgeCounts{UnreadMessages: 1, UnreadNotifications: 1, UnansweredRequests: 1}, host.GetBadgeCounts())
}

func TestOnlyAdminsSeeTheNumberOfApplicants(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)

	app.CreateMemberWithStatus("Sara Haddad", db.MemberStatusPending)

	assert.Equal(t, 1, app.CreateAdmin("Amara Okafor").GetBadgeCounts().AdminTasks)
	assert.Zero(t, app.CreateMember("Daniel Kim").GetBadgeCounts().AdminTasks)
}

func TestReadingOneRequestLeavesOtherNotificationsUnread(t *testing.T) {
	t.Parallel()
	_, host, guest := startWithHostAndGuest(t)
	first := requestStay(guest, host)
	requestStay(guest, host)

	host.Post("/notifications/read", api.NotificationReadInput{SubjectID: &first.ID}).RequireSuccess()

	assert.Equal(t, 1, host.GetBadgeCounts().UnreadNotifications)
}

func TestMemberCannotMarkAnotherMembersNotificationRead(t *testing.T) {
	t.Parallel()
	_, host, guest := startWithHostAndGuest(t)
	request := requestStay(guest, host)

	guest.Post("/notifications/read", api.NotificationReadInput{SubjectID: &request.ID}).RequireSuccess()

	assert.Equal(t, 1, host.GetBadgeCounts().UnreadNotifications)
}

func TestReadingOnOneDeviceUpdatesAnother(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	requestStay(guest, host)
	tablet := app.SignIn(host.Email)
	socket := tablet.OpenSocket()

	host.Post("/notifications/read", api.NotificationReadInput{}).RequireSuccess()

	servertest.ReceiveFrame[api.BadgesChangedFrame](socket, api.BadgesChangedFrameTypeBadgesChanged)
	assert.Zero(t, tablet.GetBadgeCounts().UnreadNotifications)
}

func TestReplyNotificationDisappearsWhenThePostIsRestricted(t *testing.T) {
	t.Parallel()
	_, author, replier := startWithHostAndGuest(t)
	input := servertest.BuildPostInput()
	post := author.CreatePost(input)
	replier.CreateReply(post.ID, "Count me in")
	author.CreateReply(post.ID, "See you there")
	require.Len(t, replier.ListNotifications(), 1)

	author.Put(servertest.BuildPostPath(post.ID), servertest.RestrictToConnections(input)).RequireSuccess()

	assert.Empty(t, replier.ListNotifications())
	assert.Zero(t, replier.GetBadgeCounts().UnreadNotifications)
}

func TestReplyNotificationDisappearsWhenItsAuthorIsBlocked(t *testing.T) {
	t.Parallel()
	app, author, replier := startWithHostAndGuest(t)
	replier.CreateReply(author.CreatePost(servertest.BuildPostInput()).ID, "Count me in")
	require.Len(t, author.ListNotifications(), 1)

	app.InsertBlock(author, replier)

	assert.Empty(t, author.ListNotifications())
}
