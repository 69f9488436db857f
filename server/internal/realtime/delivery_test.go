package realtime_test

import (
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/realtime"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

const listenerRows = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'"

func publishRequestUpdate(t *testing.T, app *servertest.App, memberIDs ...uuid.UUID) uuid.UUID {
	requestID := uuid.New()
	require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		return realtime.PublishRequestUpdate(t.Context(), tx, requestID, memberIDs...)
	}))
	return requestID
}

func receiveRequestID(socket *servertest.Socket) uuid.UUID {
	return servertest.ReceiveFrame[api.RequestUpdateFrame](socket, api.RequestUpdateFrameTypeRequestUpdate).RequestID
}

func TestMessageReachesAnotherReplica(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	sara, ines := app.CreateMember("Sara Haddad"), app.CreateMember("Inês Carvalho")
	socket := ines.WithReplica(app.StartReplica()).OpenSocket()

	ack := sara.SendMessage(ines, "Landed!")

	assert.Equal(t, ack.ID, socket.ReceiveMessage().ID)
}

func TestThirdMemberReceivesNothing(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	stranger := app.CreateMember("Tom Visser")
	socket := stranger.OpenSocket()

	app.CreateMember("Sara Haddad").SendMessage(app.CreateMember("Inês Carvalho"), "Landed!")
	laterRequestID := publishRequestUpdate(t, app, stranger.ID)

	require.Equal(t, laterRequestID, receiveRequestID(socket))
	assert.Empty(t, socket.ListSkippedTypes())
}

func TestRolledBackEventIsNotDelivered(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Sara Haddad")
	socket := member.OpenSocket()

	require.Error(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		require.NoError(t, realtime.PublishRequestUpdate(t.Context(), tx, uuid.New(), member.ID))
		return assert.AnError
	}))
	committedRequestID := publishRequestUpdate(t, app, member.ID)

	assert.Equal(t, committedRequestID, receiveRequestID(socket))
}

func TestEventForAThousandMembersReachesTheLast(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Sara Haddad")
	socket := member.OpenSocket()
	memberIDs := append(lo.Times(999, func(int) uuid.UUID { return uuid.New() }), member.ID)

	requestID := publishRequestUpdate(t, app, memberIDs...)

	assert.Equal(t, requestID, receiveRequestID(socket))
}

func TestPushReachesOnlyTheSessionWithAToken(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	phone := app.CreateMember("Sara Haddad")
	phone.RegisterPushToken()
	phoneSocket, tabletSocket := phone.OpenSocket(), app.SignIn(phone.Email).OpenSocket()
	longestText := strings.Repeat("<", 2000)

	require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		frame := api.PushFrame{ID: "1", Title: longestText, Body: longestText, Path: "inbox"}
		return realtime.PublishPush(t.Context(), tx.Queries, phone.ID, frame)
	}))
	laterRequestID := publishRequestUpdate(t, app, phone.ID)

	assert.Equal(t, "inbox", servertest.ReceiveFrame[api.PushFrame](phoneSocket, api.PushFrameTypePush).Path)
	require.Equal(t, laterRequestID, receiveRequestID(tabletSocket))
	assert.Empty(t, tabletSocket.ListSkippedTypes())
}

func TestSlowClientIsClosedWithoutDelayingAnother(t *testing.T) {
	t.Parallel()
	// 14 MB in all, which exceeds the kernel's buffers and the connection's queue.
	const batchCount, batchSize, frameBytes = 70, 50, 4000
	app := servertest.Start(t)
	member := app.CreateMember("Sara Haddad")
	slowSocket, fastSocket := member.OpenSocket(), member.OpenSocket()

	for range batchCount {
		require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
			for index := range batchSize {
				frame := api.PushFrame{Type: api.PushFrameTypePush, ID: strconv.Itoa(index), Body: strings.Repeat("a", frameBytes)}
				require.NoError(t, realtime.PublishFrame(t.Context(), tx, frame, member.ID))
			}
			return nil
		}))
		committedAt := time.Now()
		for range batchSize {
			servertest.ReceiveFrame[api.PushFrame](fastSocket, api.PushFrameTypePush)
		}
		require.Less(t, time.Since(committedAt), 8*time.Second, "delivery waited for the slow client's write timeout")
	}

	slowSocket.ReceiveCloseCode()
	assert.Less(t, len(slowSocket.ListSkippedTypes()), batchCount*batchSize)
}

func TestLostListenerTellsClientsToReconnect(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	socket := app.CreateMember("Sara Haddad").OpenSocket()

	app.ExecSQL("SELECT pg_terminate_backend(pid) FROM " + listenerRows)

	assert.Equal(t, websocket.StatusTryAgainLater, socket.ReceiveCloseCode())
}

func TestDeliveryResumesAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	app.ExecSQL("SELECT pg_terminate_backend(pid, 5000) FROM " + listenerRows)
	require.Eventually(t, func() bool { return app.CountRows(listenerRows) == 1 }, 10*time.Second, 20*time.Millisecond)
	member := app.CreateMember("Sara Haddad")
	socket := member.OpenSocket()

	requestID := publishRequestUpdate(t, app, member.ID)

	assert.Equal(t, requestID, receiveRequestID(socket))
}

func TestShutdownTellsClientsToReconnect(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	socket := app.CreateMember("Sara Haddad").OpenSocket()

	go app.Stop()

	assert.Equal(t, websocket.StatusTryAgainLater, socket.ReceiveCloseCode())
}
