package chat_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func startWithTwoMembers(t *testing.T) (app *servertest.App, sara, ines *servertest.Client) {
	app = servertest.Start(t)
	return app, app.CreateMember("Sara Haddad"), app.CreateMember("Inês Carvalho")
}

func TestBothMembersReceiveTheAcknowledgedMessage(t *testing.T) {
	t.Parallel()
	_, sara, ines := startWithTwoMembers(t)
	saraSocket, inesSocket := sara.OpenSocket(), ines.OpenSocket()
	frame := servertest.BuildMessageFrame(sara.GetThread(ines).ID, "  Landed!\n")

	ack := saraSocket.SendMessage(frame)

	expected := api.Message{
		ID: ack.ID, ThreadID: frame.ThreadID, Sequence: 1, SenderID: sara.ID, ClientID: frame.ClientID, Text: "Landed!", SentAt: ack.SentAt,
	}
	assert.Equal(t, expected, inesSocket.ReceiveMessage())
	assert.Equal(t, expected, saraSocket.ReceiveMessage())
}

func TestRetryAfterALostAckRepeatsTheAck(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	frame := servertest.BuildMessageFrame(sara.GetThread(ines).ID, "Landed!")
	originalAck := sara.OpenSocket().SendMessage(frame)
	app.SetTime("2027-03-02T09:00:00Z")

	repeatedAck := sara.OpenSocket().SendMessage(frame)

	assert.Equal(t, originalAck, repeatedAck)
	assert.Len(t, ines.GetThread(sara).Messages, 1)
	assert.Equal(t, 1, ines.GetInbox().UnreadCount)
}

func TestRetryIsAcknowledgedAfterABlock(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	frame := servertest.BuildMessageFrame(sara.GetThread(ines).ID, "Landed!")
	originalAck := sara.OpenSocket().SendMessage(frame)

	app.InsertBlock(ines, sara)

	assert.Equal(t, originalAck, sara.OpenSocket().SendMessage(frame))
}

func TestConcurrentRetriesCreateOneMessage(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	frame := servertest.BuildMessageFrame(sara.GetThread(ines).ID, "Landed!")
	sockets := lo.Times(5, func(int) *servertest.Socket { return sara.OpenSocket() })

	for _, socket := range sockets {
		socket.SendFrame(frame)
	}

	for _, socket := range sockets {
		assert.Equal(t, 1, servertest.ReceiveFrame[api.MessageAckFrame](socket, api.MessageAckFrameTypeMessageAck).Sequence)
	}
	assert.Equal(t, 1, app.CountRows("messages"))
}

func TestConcurrentMessagesArriveInSequenceOrder(t *testing.T) {
	t.Parallel()
	_, sara, ines := startWithTwoMembers(t)
	threadID := sara.GetThread(ines).ID
	saraSocket, inesSocket := sara.OpenSocket(), ines.OpenSocket()

	for range 10 {
		saraSocket.SendFrame(servertest.BuildMessageFrame(threadID, "From Sara"))
		inesSocket.SendFrame(servertest.BuildMessageFrame(threadID, "From Inês"))
	}

	assert.Equal(t, lo.RangeFrom(1, 20), lo.Times(20, func(int) int { return saraSocket.ReceiveMessage().Sequence }))
}

func TestClientIDOfAnotherThreadIsRefused(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	socket := sara.OpenSocket()
	frame := servertest.BuildMessageFrame(sara.GetThread(ines).ID, "Landed!")
	socket.SendMessage(frame)

	frame.ThreadID = sara.GetThread(app.CreateMember("Tom Visser")).ID
	socket.SendFrame(frame)

	assert.Equal(t, api.ErrorCodeInvalidInput, socket.ReceiveError().Error.Code)
}

func TestMessageToSomeoneElsesThreadIsNotFound(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	socket := app.CreateAdmin("Tom Visser").OpenSocket()
	frame := servertest.BuildMessageFrame(sara.GetThread(ines).ID, "Hello")

	socket.SendFrame(frame)

	failure := socket.ReceiveError()
	require.Equal(t, api.ErrorCodeNotFound, failure.Error.Code)
	assert.Equal(t, &frame.ClientID, failure.ClientID)
}

func TestSuspendedSenderIsRefusedOnAnOpenSocket(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	socket, threadID := sara.OpenSocket(), sara.GetThread(ines).ID
	app.SetStatus(sara, db.MemberStatusSuspended)

	socket.SendFrame(servertest.BuildMessageFrame(threadID, "Hello"))

	assert.Equal(t, api.ErrorCodeAccessNotGranted, socket.ReceiveError().Error.Code)
}
