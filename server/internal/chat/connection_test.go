package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/chat"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

func exchangeMessages(first, second *servertest.Client) {
	first.SendMessage(second, "Hello!")
	second.SendMessage(first, "Hello to you.")
}

func removeConnection(t *testing.T, app *servertest.App, first, second *servertest.Client) {
	require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		return chat.RemoveConnection(t.Context(), tx, first.ID, second.ID)
	}))
}

func TestConnectionFormsInBothDirectionsWhenBothHaveWritten(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)

	exchangeMessages(sara, ines)

	assert.Equal(t, 2, app.CountRows("connections"))
}

func TestUnansweredMessagesFormNoConnection(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)

	sendMessages(sara, ines, 2)

	assert.Zero(t, app.CountRows("connections"))
}

func TestRequestTextDoesNotCountTowardsAConnection(t *testing.T) {
	t.Parallel()
	app, guest, host := startWithTwoMembers(t)
	guest.CreateStayRequest(host.PublishListing().ID, "2027-04-10", "2027-04-12")

	host.SendMessage(guest, "When would you arrive?")

	assert.Zero(t, app.CountRows("connections"))
}

func TestOneMemberCannotRestoreARemovedConnection(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	exchangeMessages(sara, ines)
	removeConnection(t, app, sara, ines)

	ines.SendMessage(sara, "Hello again.")

	assert.Zero(t, app.CountRows("connections"))
}

func TestNewExchangeRestoresARemovedConnection(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	exchangeMessages(sara, ines)
	removeConnection(t, app, sara, ines)

	exchangeMessages(sara, ines)

	assert.Equal(t, 2, app.CountRows("connections"))
}
