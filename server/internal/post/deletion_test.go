package post_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/post"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

func runInTransaction(t *testing.T, app *servertest.App, work func(context.Context, *store.Tx, uuid.UUID) error, id uuid.UUID) {
	t.Helper()
	require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error { return work(t.Context(), tx, id) }))
}

func TestDeletingAPostDeletesItsRepliesAndPhotos(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	author := app.CreateMember("Mateo Rojas")
	created := author.CreatePost(servertest.BuildPostInput(author.UploadPhoto()))
	app.CreateMember("Priya Shah").CreateReply(created.ID, "Lovely evening.")

	author.Delete(servertest.BuildPostPath(created.ID)).RequireSuccess()
	app.RunQueuedJobs()

	assert.Zero(t, app.CountRows("posts"))
	assert.Zero(t, app.CountRows("replies"))
	assert.Empty(t, app.ListBlobs())
}

func TestAttendeeCanTellWhichEventWasCancelled(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)

	event.author.Delete(event.path).RequireSuccess()

	cancelled := event.attendee.GetPost(event.ID).Post
	assert.Equal(t, 1, event.app.CountNotifications(event.attendee, db.NotificationTypeEventCancelled))
	assert.True(t, cancelled.Cancelled)
	assert.Equal(t, "Summer dinner", cancelled.Title)
	assert.Equal(t, event.EventStart, cancelled.EventStart)
}

func TestCancelledEventKeepsNoBodyPhotoOrReply(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)
	event.attendee.CreateReply(event.ID, "Count me in.")

	event.author.Delete(event.path).RequireSuccess()

	detail := event.attendee.GetPost(event.ID)
	assert.Empty(t, detail.Post.Body)
	assert.Empty(t, detail.Replies.Items)
	assert.Equal(t, http.StatusNotFound, event.attendee.Get("/media/"+event.PhotoKeys[0]).Status)
}

func TestCancelledEventIsHiddenFromFeedsAndFromOtherMembers(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)
	event.author.AttendEvent(event.ID)

	event.author.Delete(event.path).RequireSuccess()

	assert.Empty(t, event.attendee.ListPosts())
	assert.Equal(t, http.StatusNotFound, event.author.Get(event.path).Status)
	assert.Equal(t, http.StatusNotFound, event.app.CreateMember("Tom Visser").Get(event.path).Status)
}

func TestCancelledEventTakesNoReply(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)
	event.author.Delete(event.path).RequireSuccess()

	response := event.attendee.Post(event.path+"/replies", api.NewReplyInput{ClientID: "1", Text: "What a pity."})

	response.RequireError(http.StatusConflict, api.ErrorCodeEventCancelled)
}

func TestCancelledEventIsDeletedThirtyDaysAfterItsStart(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)
	event.author.Delete(event.path).RequireSuccess()

	event.app.SetTime("2027-08-09T16:59:00Z")
	event.app.RunPeriodicJobs()
	assert.Equal(t, 1, event.app.CountRows("posts"))

	event.app.SetTime("2027-08-09T17:01:00Z")
	event.app.RunPeriodicJobs()
	assert.Zero(t, event.app.CountRows("posts"))
}

func TestDeletingAnEndedEventNotifiesNobody(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)
	event.app.SetTime("2027-07-12T12:00:00Z")

	event.author.Delete(event.path).RequireSuccess()

	assert.Zero(t, event.app.CountNotifications(event.attendee, db.NotificationTypeEventCancelled))
}

func TestRemovedEventIsCancelledWithoutItsTitle(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)

	runInTransaction(t, event.app, post.RemovePost, event.ID)

	assert.Equal(t, 1, event.app.CountNotifications(event.attendee, db.NotificationTypeEventCancelled))
	assert.Equal(t, "Event in Berlin", event.attendee.GetPost(event.ID).Post.Title)
}

func TestRemovingAPostTwiceSucceeds(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)

	runInTransaction(t, d.app, post.RemovePost, d.post.ID)
	runInTransaction(t, d.app, post.RemovePost, d.post.ID)

	assert.Empty(t, d.author.ListPosts())
}

func TestRemovedReplyLeavesTheCount(t *testing.T) {
	t.Parallel()
	d := startDiscussion(t)

	runInTransaction(t, d.app, post.RemoveReply, d.author.GetPost(d.post.ID).Replies.Items[0].ID)

	assert.Zero(t, d.author.ListPosts()[0].ReplyCount)
}

func TestErasingAMemberDeletesTheirPostsRepliesAndAttendance(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)
	event.attendee.CreateReply(event.ID, "Count me in.")
	event.attendee.CreatePost(servertest.BuildPostInput())

	runInTransaction(t, event.app, post.EraseMemberData, event.attendee.ID)

	assert.Equal(t, []api.Post{event.Post}, event.author.ListPosts())
}

func TestErasingAMemberRedactsAnEarlierCancellationSilently(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)
	event.author.Delete(event.path).RequireSuccess()

	runInTransaction(t, event.app, post.EraseMemberData, event.author.ID)

	assert.Equal(t, 1, event.app.CountNotifications(event.attendee, db.NotificationTypeEventCancelled))
	assert.Equal(t, "Event in Berlin", event.attendee.GetPost(event.ID).Post.Title)
}
