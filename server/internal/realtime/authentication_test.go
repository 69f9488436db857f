package realtime_test

import (
	"testing"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/auth"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

const (
	closeUnauthenticated websocket.StatusCode = 4401
	closeNotGranted      websocket.StatusCode = 4403
)

var pingFrame = api.PingFrame{Type: api.PingFrameTypePing}

func requireOpen(socket *servertest.Socket) {
	socket.SendFrame(pingFrame)
	servertest.ReceiveFrame[api.PongFrame](socket, api.PongFrameTypePong)
}

func TestUnknownTokenClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := servertest.Start(t).NewAnonymousClient().DialSocket()

	socket.SendToken("unknown")

	assert.Equal(t, closeUnauthenticated, socket.ReceiveCloseCode())
}

func TestUnapprovedMemberIsRefused(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)

	for _, status := range []db.MemberStatus{db.MemberStatusPending, db.MemberStatusRejected, db.MemberStatusSuspended} {
		t.Run(string(status), func(t *testing.T) {
			member := app.CreateMemberWithStatus("Sara Haddad", status).WithTest(t)
			socket := member.DialSocket()

			socket.SendToken(member.Token)

			assert.Equal(t, closeNotGranted, socket.ReceiveCloseCode())
		})
	}
}

func TestFirstFrameMustAuthenticate(t *testing.T) {
	t.Parallel()
	socket := servertest.Start(t).NewAnonymousClient().DialSocket()

	socket.SendFrame(pingFrame)

	assert.Equal(t, websocket.StatusPolicyViolation, socket.ReceiveCloseCode())
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	phone := app.CreateMember("Sara Haddad")
	phoneSocket, tabletSocket := phone.OpenSocket(), app.SignIn(phone.Email).OpenSocket()

	phone.Delete("/auth/sessions/current").RequireSuccess()

	assert.Equal(t, closeUnauthenticated, phoneSocket.ReceiveCloseCode())
	requireOpen(tabletSocket)
}

func TestRevocationClosesSocketsOnAnotherReplica(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Sara Haddad")
	socket := member.WithReplica(app.StartReplica()).OpenSocket()

	require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		return auth.RevokeSessions(t.Context(), tx, member.ID)
	}))

	assert.Equal(t, closeUnauthenticated, socket.ReceiveCloseCode())
}

func TestSignedOutSocketGetsNoLaterMessage(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	sara, ines := app.CreateMember("Sara Haddad"), app.CreateMember("Inês Carvalho")
	socket := sara.OpenSocket()

	sara.Delete("/auth/sessions/current").RequireSuccess()
	ines.SendMessage(sara, "The key is under the mat.")

	socket.ReceiveCloseCode()
	assert.Empty(t, socket.ListSkippedTypes())
}

func TestSeventeenthSocketClosesTheOldest(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Sara Haddad")
	oldest := member.OpenSocket()

	for range 16 {
		member.OpenSocket()
	}

	assert.Equal(t, websocket.StatusTryAgainLater, oldest.ReceiveCloseCode())
}
