package post_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestLosingAccessHidesEveryPartOfAPost(t *testing.T) {
	t.Parallel()
	cases := map[string]func(app *servertest.App, author, reader *servertest.Client, event api.Post){
		"visibility narrowed": func(_ *servertest.App, author, _ *servertest.Client, event api.Post) {
			author.Put(servertest.BuildPostPath(event.ID), servertest.RestrictToConnections(buildBerlinEvent(event.PhotoKeys...))).RequireSuccess()
		},
		"author blocks reader": func(app *servertest.App, author, reader *servertest.Client, _ api.Post) {
			app.InsertBlock(author, reader)
		},
		"reader blocks author": func(app *servertest.App, author, reader *servertest.Client, _ api.Post) {
			app.InsertBlock(reader, author)
		},
		"author suspended": func(app *servertest.App, author, _ *servertest.Client, _ api.Post) {
			app.SetStatus(author, db.MemberStatusSuspended)
		},
	}
	for name, revokeAccess := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			app := servertest.Start(t)
			author, reader := app.CreateMember("Mateo Rojas"), app.CreateMember("Priya Shah")
			event := author.CreatePost(buildBerlinEvent(author.UploadPhoto()))
			postPath := servertest.BuildPostPath(event.ID)
			paths := []string{postPath, postPath + "/replies", postPath + "/attendees", "/media/" + event.PhotoKeys[0]}
			for _, path := range paths {
				reader.Get(path).RequireSuccess()
			}

			revokeAccess(app, author, reader, event)

			assert.Empty(t, reader.ListPosts())
			for _, path := range paths {
				assert.Equal(t, http.StatusNotFound, reader.Get(path).Status, path)
			}
			assert.Equal(t, http.StatusNotFound, reader.Post(postPath+"/replies", api.NewReplyInput{ClientID: "1", Text: "Hello"}).Status)
			assert.Equal(t, http.StatusNotFound, reader.Put(postPath+"/attendance", api.AttendanceInput{Attending: true}).Status)
		})
	}
}

func TestVisibilityWidensWhileOnlyTheAuthorHasReplied(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	author := app.CreateMember("Mateo Rojas")
	post := author.CreatePost(servertest.RestrictToConnections(servertest.BuildPostInput()))
	author.CreateReply(post.ID, "One more thing.")

	author.Put(servertest.BuildPostPath(post.ID), servertest.BuildPostInput()).RequireSuccess()

	assert.Len(t, app.CreateMember("Priya Shah").ListPosts(), 1)
}

func TestVisibilityCannotWidenAfterAnotherMemberReplies(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	author, connection := app.CreateMember("Mateo Rojas"), app.CreateMember("Priya Shah")
	app.InsertConnection(author, connection)
	post := author.CreatePost(servertest.RestrictToConnections(servertest.BuildPostInput()))
	connection.CreateReply(post.ID, "Between us, I am moving too.")

	response := author.Put(servertest.BuildPostPath(post.ID), servertest.BuildPostInput())

	response.RequireError(http.StatusConflict, api.ErrorCodePostVisibilityLocked)
	assert.True(t, author.GetPost(post.ID).VisibilityLocked)
}
