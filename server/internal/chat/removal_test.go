package chat_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/chat"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

func removeMessage(t *testing.T, app *servertest.App, messageID uuid.UUID) {
	require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		return chat.RemoveMessage(t.Context(), tx, messageID)
	}))
}

func TestRemovedMessageHasNoText(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)

	removeMessage(t, app, ines.SendMessage(sara, "Something rude").ID)

	message := sara.GetThread(ines).Messages[0]
	assert.True(t, message.Removed)
	assert.Empty(t, message.Text)
}

func TestRemovedMessageIsNotUnread(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	ines.SendMessage(sara, "Hello")

	removeMessage(t, app, ines.SendMessage(sara, "Something rude").ID)

	assert.Equal(t, 1, sara.GetInbox().UnreadCount)
}

func TestRemovalReachesAnOpenSocket(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	messageID := ines.SendMessage(sara, "Something rude").ID
	socket := sara.OpenSocket()

	removeMessage(t, app, messageID)

	assert.Equal(t, messageID, servertest.ReceiveFrame[api.MessageRemovedFrame](socket, api.MessageRemovedFrameTypeMessageRemoved).ID)
}

func TestErasureDeletesConnectionsAndKeepsMessages(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	exchangeMessages(sara, ines)

	require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		return chat.EraseMemberData(t.Context(), tx, ines.ID)
	}))

	assert.Zero(t, app.CountRows("connections"))
	assert.Len(t, sara.GetThread(ines).Messages, 2)
}
