//go:build faults

package faults_test

import (
	"bytes"
	"crypto/rand"
	"fmt"
	"image"
	"image/jpeg"
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

// encodeRandomPhoto returns a unique JPEG of about 150 KB.
func encodeRandomPhoto() []byte {
	pixels := image.NewGray(image.Rect(0, 0, 600, 400))
	lo.Must(rand.Read(pixels.Pix))
	var file bytes.Buffer
	lo.Must0(jpeg.Encode(&file, pixels, nil))
	return file.Bytes()
}

func downloadPhoto(member *servertest.Client, key string, size api.MediaSize) []byte {
	response := member.Get(fmt.Sprintf("/media/%s?size=%s", key, size))
	response.RequireSuccess()
	return response.Body
}

func newS3Deployment(t *testing.T) (*deployment, *s3Server) {
	t.Helper()
	d, s3 := newDeployment(t), startS3Server(t)
	maps.Copy(d.environment, s3.buildEnvironment())
	return d, s3
}

func TestReplicasSharePhotosThroughS3(t *testing.T) {
	t.Parallel()
	d, s3 := newS3Deployment(t)
	host, guest := d.startReplica().CreateMember("Host"), d.startReplica().CreateMember("Guest")

	key := publishListing(host).PhotoKeys[0]

	assert.Len(t, downloadPhoto(guest, key, api.MediaSizeLarge), s3.getObjectSize("large/"+key+".jpg"))
}

func TestRemovedPhotoIsDeletedFromS3(t *testing.T) {
	t.Parallel()
	d, s3 := newS3Deployment(t)
	server := d.startReplica()
	host := server.CreateMember("Host")
	listing := publishListing(host)
	require.NotZero(t, s3.countPhotoObjects())

	host.Delete("/listings/" + listing.ID.String()).RequireSuccess()

	server.waitUntilJobsComplete()
	assert.Zero(t, s3.countPhotoObjects())
}

func TestS3Outage(t *testing.T) {
	t.Parallel()
	d, s3 := newS3Deployment(t)
	server := d.startReplica()
	member := server.CreateMember("Member")
	key := member.UploadPhoto()

	s3.stop(os.Kill)

	t.Run("an upload fails clearly and leaves no row", func(t *testing.T) {
		member.WithTest(t).UploadMedia(encodeRandomPhoto()).RequireError(http.StatusServiceUnavailable, api.ErrorCodeBlobStoreUnavailable)
		assert.Zero(t, server.CountRows("media WHERE key <> $1", key))
	})
	t.Run("a download fails clearly", func(t *testing.T) {
		member.WithTest(t).Get("/media/"+key).RequireError(http.StatusServiceUnavailable, api.ErrorCodeBlobStoreUnavailable)
	})
	t.Run("a write without a photo succeeds", func(t *testing.T) {
		member.WithTest(t).Post("/posts", servertest.BuildPostInput()).RequireSuccess()
	})

	s3.start()

	t.Run("photos work again without a restart of the replica", func(t *testing.T) {
		member.WithTest(t).UploadMedia(encodeRandomPhoto()).RequireSuccess()
		member.WithTest(t).Get("/media/" + key).RequireSuccess()
	})
}

func TestFullBlobDirectoryLeavesNoRowAndNoFile(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.executablePath, d.environment["PORCHLIGHT_BINARY"] = "testdata/limit-file-size.sh", binaryPath
	server := d.startReplica()

	response := server.CreateMember("Member").UploadMedia(encodeRandomPhoto())

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeBlobStoreUnavailable)
	server.waitUntilJobsComplete()
	assert.Zero(t, server.CountRows("media"))
	assert.Empty(t, lo.Must(filepath.Glob(filepath.Join(d.blobDirectory, "*", "*"))))
}
