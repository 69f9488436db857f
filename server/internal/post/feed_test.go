package post_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func getPostIDs(posts ...api.Post) []uuid.UUID {
	return lo.Map(posts, func(post api.Post, _ int) uuid.UUID { return post.ID })
}

func TestFeedPagesNewestFirst(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	author := app.CreateMember("Mateo Rojas")
	posts := lo.Times(3, func(int) api.Post {
		app.Clock.Advance(time.Minute)
		return author.CreatePost(servertest.BuildPostInput())
	})

	firstPage := servertest.Decode[api.PostPage](author.Get("/posts?limit=2"))
	require.NotNil(t, firstPage.NextCursor)
	secondPage := servertest.Decode[api.PostPage](author.Get("/posts?limit=2&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, getPostIDs(posts[2], posts[1]), getPostIDs(firstPage.Items...))
	assert.Equal(t, getPostIDs(posts[0]), getPostIDs(secondPage.Items...))
	assert.Nil(t, secondPage.NextCursor)
}

func TestFeedFiltersByKind(t *testing.T) {
	t.Parallel()
	author := servertest.Start(t).CreateMember("Mateo Rojas")
	author.CreatePost(servertest.BuildPostInput())
	event := author.CreatePost(buildBerlinEvent())

	page := servertest.Decode[api.PostPage](author.Get("/posts?kind=event"))

	assert.Equal(t, getPostIDs(event), getPostIDs(page.Items...))
}

func TestCountsLeaveOutBlockedAndSuspendedMembers(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	viewer, blocked, suspended := app.CreateMember("Amara Okafor"), app.CreateMember("Tom Visser"), app.CreateMember("Jonas Berg")
	event := app.CreateMember("Mateo Rojas").CreatePost(buildBerlinEvent())
	for _, member := range []*servertest.Client{viewer, blocked, suspended} {
		member.CreateReply(event.ID, "Count me in.")
		member.AttendEvent(event.ID)
	}

	app.InsertBlock(viewer, blocked)
	app.SetStatus(suspended, db.MemberStatusSuspended)

	feedPost, detail := viewer.ListPosts()[0], viewer.GetPost(event.ID)
	assert.Equal(t, 1, feedPost.ReplyCount)
	assert.Equal(t, 1, feedPost.AttendeeCount)
	assert.Len(t, detail.Replies.Items, 1)
	assert.Len(t, detail.Attendees, 1)
}
