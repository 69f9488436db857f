package acceptance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestCheck10RemovedPhotoLeavesThePost(t *testing.T) {
	t.Parallel()
	author := servertest.Start(t).CreateMember("Mateo Rojas")
	first, removed, last := author.UploadPhoto(), author.UploadPhoto(), author.UploadPhoto()
	post := author.CreatePost(servertest.BuildPostInput(first, removed, last))

	author.Put(servertest.BuildPostPath(post.ID), servertest.BuildPostInput(first, last)).RequireSuccess()

	assert.Equal(t, []string{first, last}, author.GetPost(post.ID).Post.PhotoKeys)
	author.Get("/media/"+removed).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
