package media_test

import (
	"bytes"
	"crypto/rand"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestRotatedCameraPhotoIsStoredUprightAt2048Pixels(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Inês Carvalho")

	stored := uploadAndDownload(member, insertEXIF(encodeMarkedJPEG(4032, 3024), 6), "")

	assert.Equal(t, image.Pt(1536, 2048), decodeJPEG(t, stored).Bounds().Size())
}

func TestGPSTagsAreRemoved(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Inês Carvalho")

	stored := uploadAndDownload(member, insertEXIF(encodeMarkedJPEG(64, 48), 1), "")

	assert.NotContains(t, string(stored), "Exif")
}

func TestEXIFOrientationIsApplied(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Inês Carvalho")

	for orientation, expectedQuadrant := range map[byte]string{
		1: "top left", 2: "top right", 3: "bottom right", 4: "bottom left",
		5: "top left", 6: "top right", 7: "bottom right", 8: "bottom left",
	} {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			stored := uploadAndDownload(member.WithTest(t), insertEXIF(encodeMarkedJPEG(64, 48), orientation), "")

			assert.Equal(t, expectedQuadrant, findWhiteQuadrant(decodeJPEG(t, stored)))
		})
	}
}

func TestVariantFitsItsLongEdge(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Inês Carvalho")

	for name, testCase := range map[string]struct {
		uploaded image.Point
		query    string
		expected image.Point
	}{
		"small":                 {image.Pt(1200, 600), "?size=small", image.Pt(320, 160)},
		"medium":                {image.Pt(600, 1200), "?size=medium", image.Pt(480, 960)},
		"large is not upscaled": {image.Pt(1200, 600), "?size=large", image.Pt(1200, 600)},
		"one row of pixels":     {image.Pt(5000, 1), "?size=small", image.Pt(320, 1)},
	} {
		t.Run(name, func(t *testing.T) {
			stored := uploadAndDownload(member.WithTest(t), encodeMarkedJPEG(testCase.uploaded.X, testCase.uploaded.Y), testCase.query)

			assert.Equal(t, testCase.expected, decodeJPEG(t, stored).Bounds().Size())
		})
	}
}

func TestDetailedPhotoFitsTheMediumByteTarget(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Inês Carvalho")
	noise := image.NewGray(image.Rect(0, 0, 640, 480))
	rand.Read(noise.Pix)
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, noise))

	stored := uploadAndDownload(member, file.Bytes(), "?size=medium")

	assert.LessOrEqual(t, len(stored), 80_000)
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Inês Carvalho")

	stored := uploadAndDownload(member, encodePNG(8, 8, color.Transparent), "")

	assert.True(t, isWhite(decodeJPEG(t, stored).At(4, 4)))
}

func TestUnacceptableFileIsRefused(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Inês Carvalho")
	const unsupported, tooLarge = http.StatusUnsupportedMediaType, http.StatusRequestEntityTooLarge

	for name, testCase := range map[string]struct {
		file           []byte
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"empty":              {nil, unsupported, api.ErrorCodeUnsupportedImageFormat},
		"HEIC":               {[]byte("\x00\x00\x00\x18ftypheic"), unsupported, api.ErrorCodeUnsupportedImageFormat},
		"GIF":                {[]byte("GIF89a\x01\x00\x01\x00\x00\x00\x00;"), unsupported, api.ErrorCodeUnsupportedImageFormat},
		"animated PNG":       {encodeAnimatedPNG(), unsupported, api.ErrorCodeUnsupportedImageFormat},
		"truncated JPEG":     {encodeMarkedJPEG(640, 480)[:1000], unsupported, api.ErrorCodeUnsupportedImageFormat},
		"over 25 megapixels": {encodePNGDeclaringSize(5001, 5000), tooLarge, api.ErrorCodeImageTooLarge},
		"one very long row":  {encodePNGDeclaringSize(20_000_000, 1), tooLarge, api.ErrorCodeImageTooLarge},
		"over 10 MB":         {make([]byte, 10<<20+1), tooLarge, api.ErrorCodePayloadTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			member.WithTest(t).UploadMedia(testCase.file).RequireError(testCase.expectedStatus, testCase.expectedCode)
		})
	}
}

func TestMissingFileFieldIsNamed(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Inês Carvalho")
	header := http.Header{"Content-Type": {"multipart/form-data; boundary=b"}}
	body := "--b\r\nContent-Disposition: form-data; name=\"photo\"\r\n\r\nbytes\r\n--b--\r\n"

	response := member.SendRequest(http.MethodPost, "/media", header, strings.NewReader(body))

	assert.Contains(t, *response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput).Fields, "file")
}

func TestFailedBlobWriteLeavesNoRowAndNoBytes(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	// A file in the position of the last variant's directory fails the write after two have succeeded.
	conflictingPath := filepath.Join(app.GetBlobDirectory(), string(api.MediaSizeSmall))
	require.NoError(t, os.WriteFile(conflictingPath, nil, 0o600))

	response := app.CreateMember("Inês Carvalho").UploadMedia(encodeMarkedJPEG(64, 48))
	require.NoError(t, os.Remove(conflictingPath))
	app.RunQueuedJobs()

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeBlobStoreUnavailable)
	assert.Zero(t, app.CountRows("media"))
	assert.Empty(t, app.ListBlobs())
}
