package acceptance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestCheck09ConnectionsOnlyPostIsVisibleToConnectionsOnly(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	author, connection, stranger := app.CreateMember("Mateo Rojas"), app.CreateMember("Priya Shah"), app.CreateMember("Tom Visser")
	author.SendMessage(connection, "Good to meet you at the reunion.")
	connection.SendMessage(author, "You too!")
	photoKeys := []string{author.UploadPhoto(), author.UploadPhoto(), author.UploadPhoto()}

	post := author.CreatePost(servertest.RestrictToConnections(servertest.BuildPostInput(photoKeys...)))

	assert.Empty(t, stranger.ListPosts())
	feed := connection.ListPosts()
	require.Len(t, feed, 1)
	assert.Equal(t, photoKeys, feed[0].PhotoKeys)

	postPath := servertest.BuildPostPath(post.ID)
	for _, path := range []string{postPath, postPath + "/replies", "/media/" + photoKeys[0], "/media/" + photoKeys[1], "/media/" + photoKeys[2]} {
		stranger.Get(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		connection.Get(path).RequireSuccess()
	}
}
