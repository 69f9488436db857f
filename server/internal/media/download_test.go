package media_test

import (
	"fmt"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func revalidatePhoto(viewer *servertest.Client, key string, cached *servertest.Response) *servertest.Response {
	return viewer.SendRequest(http.MethodGet, "/media/"+key, http.Header{"If-None-Match": {cached.Header.Get("ETag")}}, nil)
}

func TestUnattachedUploadIsHiddenFromOthers(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	key := app.CreateMember("Inês Carvalho").UploadPhoto()

	app.CreateAdmin("Amara Okafor").Get("/media/"+key).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPhotoIsCachedOnlyPrivatelyAndRevalidated(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Inês Carvalho")

	response := member.Get("/media/" + member.UploadPhoto())

	assert.Equal(t, "private, no-cache", response.Header.Get("Cache-Control"))
}

func TestRevalidationDoesNotReadBlobStore(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Inês Carvalho")
	key := member.UploadPhoto()
	cached := member.Get("/media/" + key)
	require.NoError(t, os.RemoveAll(app.GetBlobDirectory()))

	assert.Equal(t, http.StatusNotModified, revalidatePhoto(member, key, cached).Status)
}

func TestCachedPhotoIsHiddenWithItsListing(t *testing.T) {
	t.Parallel()
	for name, hideListing := range map[string]func(app *servertest.App, host, viewer *servertest.Client, path string){
		"paused": func(_ *servertest.App, host, _ *servertest.Client, path string) {
			host.Post(path+"/pause", nil).RequireSuccess()
		},
		"deleted": func(_ *servertest.App, host, _ *servertest.Client, path string) {
			host.Delete(path).RequireSuccess()
		},
		"host suspended": func(app *servertest.App, host, _ *servertest.Client, _ string) {
			app.SetStatus(host, db.MemberStatusSuspended)
		},
		"viewer blocked": func(app *servertest.App, host, viewer *servertest.Client, _ string) {
			app.InsertBlock(host, viewer)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			app := servertest.Start(t)
			host, viewer := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
			listing := host.PublishListing()
			cached := viewer.Get("/media/" + listing.PhotoKeys[0])
			cached.RequireSuccess()

			hideListing(app, host, viewer, fmt.Sprintf("/listings/%s", listing.ID))

			revalidatePhoto(viewer, listing.PhotoKeys[0], cached).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		})
	}
}
