package servertest

import (
	"bytes"
	"image"
	"image/jpeg"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"
	"strings"

	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
)

// UploadPhoto uploads a small JPEG and returns its key.
func (c *Client) UploadPhoto() string {
	c.t.Helper()
	var file bytes.Buffer
	require.NoError(c.t, jpeg.Encode(&file, image.NewGray(image.Rect(0, 0, 16, 12)), nil))
	return Decode[api.UploadedMedia](c.UploadMedia(file.Bytes())).Key
}

// UploadMedia sends any file to POST /media.
func (c *Client) UploadMedia(file []byte) *Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(c.t, err)
	_, err = part.Write(file)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return c.SendRequest(http.MethodPost, "/media", http.Header{"Content-Type": {form.FormDataContentType()}}, &body)
}

// ListBlobs returns the name of every file in the blob store. A name contains its photo's key.
func (a *App) ListBlobs() []string {
	a.t.Helper()
	names, err := fs.Glob(os.DirFS(a.GetBlobDirectory()), "*/*")
	require.NoError(a.t, err)
	return names
}

// GetBlobDirectory returns the directory of the blob store.
func (a *App) GetBlobDirectory() string {
	return strings.TrimPrefix(a.Config.BlobStoreURL, "file://")
}
