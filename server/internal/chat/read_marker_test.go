package chat_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestMessagesAfterTheMarkerStayUnread(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	sendMessages(ines, sara, 2)

	sara.MarkThreadRead(ines, 1)

	messages := ines.GetThread(sara).Messages
	assert.Equal(t, new(app.Clock.Now()), messages[0].ReadAt)
	assert.Nil(t, messages[1].ReadAt)
	assert.Equal(t, 1, sara.GetInbox().UnreadCount)
}

func TestOwnMessagesAreNotUnread(t *testing.T) {
	t.Parallel()
	_, sara, ines := startWithTwoMembers(t)
	ines.SendMessage(sara, "When do you land?")
	sara.SendMessage(ines, "At three.")

	sara.MarkThreadRead(ines, 1)

	assert.Zero(t, sara.GetInbox().UnreadCount)
}

func TestSenderReceivesTheReadEvent(t *testing.T) {
	t.Parallel()
	_, sara, ines := startWithTwoMembers(t)
	sendMessages(ines, sara, 2)
	socket := ines.OpenSocket()

	sara.MarkThreadRead(ines, 2)

	frame := servertest.ReceiveFrame[api.MessageReadFrame](socket, api.MessageReadFrameTypeMessageRead)
	assert.Equal(t, sara.ID, frame.ReaderID)
	assert.Equal(t, 2, frame.Sequence)
}

func TestMarkerDoesNotMoveBack(t *testing.T) {
	t.Parallel()
	_, sara, ines := startWithTwoMembers(t)
	sendMessages(ines, sara, 2)
	sara.MarkThreadRead(ines, 2)

	sara.MarkThreadRead(ines, 1)

	assert.Equal(t, 2, ines.GetThread(sara).OtherReadSequence)
}

func TestMarkerStopsAtTheLastMessage(t *testing.T) {
	t.Parallel()
	_, sara, ines := startWithTwoMembers(t)
	sendMessages(ines, sara, 1)

	sara.MarkThreadRead(ines, 1000)

	assert.Equal(t, 1, sara.GetThread(ines).ReadSequence)
}

func TestMarkerOfSomeoneElsesThreadIsNotFound(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	path := fmt.Sprintf("/threads/%s/read-marker", sara.GetThread(ines).ID)

	response := app.CreateMember("Tom Visser").Put(path, api.ReadMarkerInput{Sequence: 1})

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
