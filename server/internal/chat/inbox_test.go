package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestOpenedEmptyThreadIsInNeitherInbox(t *testing.T) {
	t.Parallel()
	_, sara, ines := startWithTwoMembers(t)

	sara.GetThread(ines)

	assert.Empty(t, sara.GetInbox().Items)
	assert.Empty(t, ines.GetInbox().Items)
}

func TestStayRequestPutsTheThreadInBothInboxes(t *testing.T) {
	t.Parallel()
	_, guest, host := startWithTwoMembers(t)

	guest.CreateStayRequest(host.PublishListing().ID, "2027-04-10", "2027-04-12")

	assert.Len(t, guest.GetInbox().Items, 1)
	assert.Len(t, host.GetInbox().Items, 1)
}

func TestInboxRowHasTheMemberLastMessageAndUnreadCount(t *testing.T) {
	t.Parallel()
	_, sara, ines := startWithTwoMembers(t)

	sendMessages(ines, sara, 2)

	row := sara.GetInbox().Items[0]
	assert.Equal(t, "Inês Carvalho", row.Member.Name)
	assert.Equal(t, "Message 2", row.LastMessage.Text)
	assert.Equal(t, 2, row.UnreadCount)
}

func TestInboxPagesFromTheMostRecentlyActiveThread(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	tom := app.CreateMember("Tom Visser")
	ines.SendMessage(sara, "First")
	app.SetTime("2027-03-02T09:00:00Z")
	tom.SendMessage(sara, "Second")
	app.SetTime("2027-03-03T09:00:00Z")
	sara.SendMessage(ines, "Third")

	firstPage := servertest.Decode[api.ThreadPage](sara.Get("/threads?limit=1"))
	require.NotNil(t, firstPage.NextCursor)
	secondPage := servertest.Decode[api.ThreadPage](sara.Get("/threads?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, ines.ID, firstPage.Items[0].Member.ID)
	assert.Equal(t, tom.ID, secondPage.Items[0].Member.ID)
	assert.Nil(t, secondPage.NextCursor)
}

func TestInboxPageCountsTheUnreadMessagesOfEveryThread(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	sendMessages(ines, sara, 2)
	app.CreateMember("Tom Visser").SendMessage(sara, "Hello")

	assert.Equal(t, 3, servertest.Decode[api.ThreadPage](sara.Get("/threads?limit=1")).UnreadCount)
}

func TestEmptyInboxPageCountsUnreadMessages(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	ines.SendMessage(sara, "First")
	app.SetTime("2027-03-02T09:00:00Z")
	app.CreateMember("Tom Visser").SendMessage(sara, "Second")
	cursor := *servertest.Decode[api.ThreadPage](sara.Get("/threads?limit=1")).NextCursor
	app.SetTime("2027-03-03T09:00:00Z")

	ines.SendMessage(sara, "Third")

	secondPage := servertest.Decode[api.ThreadPage](sara.Get("/threads?limit=1&cursor=" + cursor))
	require.Empty(t, secondPage.Items)
	assert.Equal(t, 3, secondPage.UnreadCount)
}
