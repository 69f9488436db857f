package acceptance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/servertest"
)

// The pending state is the app's; e2e/flows/chat.spec.ts covers it.
func TestCheck08OfflineMessaging(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	guest, host := app.CreateMember("Sara Haddad"), app.CreateMember("Inês Carvalho")
	hostSocket := host.OpenSocket()
	frame := servertest.BuildMessageFrame(guest.GetThread(host).ID, "Landed! On my way now.")

	lostSocket := guest.OpenSocket()
	lostSocket.SendFrame(frame)
	lostSocket.Disconnect()
	ack := guest.OpenSocket().SendMessage(frame)

	assert.Equal(t, ack.ID, hostSocket.ReceiveMessage().ID)
	messages := host.GetThread(guest).Messages
	require.Len(t, messages, 1)
	assert.Equal(t, "Landed! On my way now.", messages[0].Text)
}
