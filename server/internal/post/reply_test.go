package post_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

// discussion is a post for all members with one reply.
type discussion struct {
	app             *servertest.App
	author, replier *servertest.Client
	post            api.Post
	replyPath       string
}

func startDiscussion(t *testing.T) discussion {
	app := servertest.Start(t)
	author, replier := app.CreateMember("Mateo Rojas"), app.CreateMember("Priya Shah")
	post := author.CreatePost(servertest.BuildPostInput())
	reply := replier.CreateReply(post.ID, "Lovely evening.")
	return discussion{app: app, author: author, replier: replier, post: post, replyPath: "/replies/" + reply.ID.String()}
}

func (d discussion) restrictToConnections() {
	d.author.Put(servertest.BuildPostPath(d.post.ID), servertest.RestrictToConnections(servertest.BuildPostInput())).RequireSuccess()
}

func TestReplyNotifiesTheAuthorAndEarlierRepliers(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)
	newReplier := d.app.CreateMember("Tom Visser")

	newReplier.CreateReply(d.post.ID, "Agreed!")

	assert.Equal(t, 2, d.app.CountNotifications(d.author, db.NotificationTypePostReply))
	assert.Equal(t, 1, d.app.CountNotifications(d.replier, db.NotificationTypePostReply))
	assert.Zero(t, d.app.CountNotifications(newReplier, db.NotificationTypePostReply))
}

func TestReplyDoesNotNotifyAReplierWhoLostAccess(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)
	d.restrictToConnections()

	d.author.CreateReply(d.post.ID, "Thank you.")

	assert.Zero(t, d.app.CountNotifications(d.replier, db.NotificationTypePostReply))
}

func TestReplyDoesNotNotifyAcrossABlock(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)
	blocked := d.app.CreateMember("Tom Visser")
	d.app.InsertBlock(d.replier, blocked)

	blocked.CreateReply(d.post.ID, "Agreed!")

	assert.Zero(t, d.app.CountNotifications(d.replier, db.NotificationTypePostReply))
}

func TestRetriedReplyIsStoredAndNotifiedOnce(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)
	path, input := servertest.BuildPostPath(d.post.ID)+"/replies", api.NewReplyInput{ClientID: "retried", Text: "Thank you."}

	first := servertest.Decode[api.Reply](d.author.Post(path, input))
	retry := servertest.Decode[api.Reply](d.author.Post(path, input))

	assert.Equal(t, first, retry)
	assert.Equal(t, 1, d.app.CountNotifications(d.replier, db.NotificationTypePostReply))
}

func TestRetriedReplyKeepsEditsMadeAfterALostResponse(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)
	path := servertest.BuildPostPath(d.post.ID) + "/replies"
	first := servertest.Decode[api.Reply](d.author.Post(path, api.NewReplyInput{ClientID: "retried", Text: "At six."}))

	retry := servertest.Decode[api.Reply](d.author.Post(path, api.NewReplyInput{ClientID: "retried", Text: "At seven."}))

	assert.Equal(t, first.ID, retry.ID)
	assert.Equal(t, "At seven.", retry.Text)
}

func TestClientIDOfAReplyToAnotherPostIsRefused(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)
	input := api.NewReplyInput{ClientID: "reused", Text: "Thank you."}
	d.author.Post(servertest.BuildPostPath(d.post.ID)+"/replies", input).RequireSuccess()
	otherPost := d.author.CreatePost(servertest.BuildPostInput())

	response := d.author.Post(servertest.BuildPostPath(otherPost.ID)+"/replies", input)

	assert.Contains(t, *response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput).Fields, "clientId")
}

func TestRepliesContinueFromTheDetailsCursor(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)
	for number := 2; number <= 51; number++ {
		d.app.Clock.Advance(time.Minute)
		d.replier.CreateReply(d.post.ID, strconv.Itoa(number))
	}

	firstPage := d.author.GetPost(d.post.ID).Replies
	require.NotNil(t, firstPage.NextCursor)
	secondPage := servertest.Decode[api.ReplyPage](d.author.Get(servertest.BuildPostPath(d.post.ID) + "/replies?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "50", firstPage.Items[49].Text)
	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "51", secondPage.Items[0].Text)
}

func TestEditedReplyIsMarked(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)

	d.replier.Put(d.replyPath, api.ReplyInput{Text: "Lovely afternoon."}).RequireSuccess()

	reply := d.author.GetPost(d.post.ID).Replies.Items[0]
	assert.Equal(t, "Lovely afternoon.", reply.Text)
	assert.NotNil(t, reply.EditedAt)
}

func TestOnlyTheReplierChangesAReply(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)

	d.author.Put(d.replyPath, api.ReplyInput{Text: "Best evening ever."}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	d.author.Delete(d.replyPath).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletingAReplyDeletesItsNotification(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)

	d.replier.Delete(d.replyPath).RequireSuccess()

	assert.Zero(t, d.app.CountNotifications(d.author, db.NotificationTypePostReply))
}

func TestReplierWhoLostAccessCanStillDelete(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)
	d.restrictToConnections()

	d.replier.Delete(d.replyPath).RequireSuccess()

	assert.Empty(t, d.author.GetPost(d.post.ID).Replies.Items)
}
