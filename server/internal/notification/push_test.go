package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/notification"
	"porchlight/internal/server"
	"porchlight/internal/servertest"
)

func TestSocketGatewayDeliversAMessagePush(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t, func(options *server.Options) {
		options.Push = notification.SocketPushGateway{Store: options.Store}
	})
	host.RegisterPushToken()
	socket := host.OpenSocket()

	guest.SendMessage(host, "Landed!")
	app.RunQueuedJobs()

	push := servertest.ReceiveFrame[api.PushFrame](socket, api.PushFrameTypePush)
	assert.Equal(t, "Daniel Kim", push.Title)
	assert.Equal(t, "Landed!", push.Body)
	assert.Equal(t, "/chat/"+guest.ID.String(), push.Path)
}

func TestEachRegisteredDeviceGetsThePush(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	phoneToken, tabletToken := host.RegisterPushToken(), app.SignIn(host.Email).RegisterPushToken()

	requestStay(guest, host)
	app.RunQueuedJobs()

	assert.Len(t, app.Push.TakePushes(phoneToken), 1)
	assert.Len(t, app.Push.TakePushes(tabletToken), 1)
}

func TestDisabledCategoryIsNotPushed(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	token := host.RegisterPushToken()
	host.Put("/me/notification-preferences", api.NotificationPreferences{Messages: true}).RequireSuccess()

	requestStay(guest, host)
	guest.CreateReply(host.CreatePost(servertest.BuildPostInput()).ID, "Count me in")
	guest.SendMessage(host, "Hello")
	app.RunQueuedJobs()

	pushes := app.Push.TakePushes(token)
	require.Len(t, pushes, 1)
	assert.Equal(t, "Hello", pushes[0].Body)
}

func TestReadMessageIsNotPushed(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	token := host.RegisterPushToken()
	guest.SendMessage(host, "Hello")

	host.MarkThreadRead(guest, 1)
	app.RunQueuedJobs()

	assert.Empty(t, app.Push.TakePushes(token))
}

func TestSignedOutDeviceGetsNoPush(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	token := host.RegisterPushToken()
	host.Delete("/auth/sessions/current").RequireSuccess()

	guest.SendMessage(host, "Hello")
	app.RunQueuedJobs()

	assert.Empty(t, app.Push.TakePushes(token))
}

func TestSharedDeviceGetsNoPushForItsPreviousMember(t *testing.T) {
	t.Parallel()
	app, previous, sender := startWithHostAndGuest(t)
	token := previous.RegisterPushToken()
	app.CreateMember("Priya Shah").Put("/me/push-token", api.PushTokenInput{Token: token}).RequireSuccess()

	sender.SendMessage(previous, "Hello")
	app.RunQueuedJobs()

	assert.Empty(t, app.Push.TakePushes(token))
}
