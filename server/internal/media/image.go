package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"io"
	"net/http"
	"slices"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/pngmeta"
	"golang.org/x/sync/semaphore"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
)

const (
	maxPixelCount = 25_000_000
	// The limit of JPEG, applied to PNG too, because scaling allocates in proportion to the edge.
	maxEdgeLength = 65_535
	// One camera original, or five photos as the app sends them. A larger image is decoded alone.
	maxConcurrentPixelCount = 16_000_000
)

// variant is one stored size of a photo.
type variant struct {
	size        api.MediaSize
	longEdge    int
	targetBytes int
}

// variants is ordered from the largest, because each is scaled from the one before it. The targets
// keep a page of listings and three cards, each with a medium photo and a small avatar, under 300 KB.
var variants = []variant{
	{size: api.MediaSizeLarge, longEdge: 2048, targetBytes: 1_000_000},
	{size: api.MediaSizeMedium, longEdge: 960, targetBytes: 80_000},
	{size: api.MediaSizeSmall, longEdge: 320, targetBytes: 14_000},
}

var jpegQualities = []int{82, 72, 62, 52, 42, 32}

// encodedPhoto holds the JPEG bytes of every variant.
type encodedPhoto map[api.MediaSize][]byte

// decodeSemaphore bounds the pixels being decoded at once, and with them the memory of the process.
var decodeSemaphore = semaphore.NewWeighted(maxConcurrentPixelCount)

var errUnsupportedFormat = apperror.New(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedImageFormat, "file must be a complete, still JPEG or PNG image")

// transcodePhoto returns the variants of an uploaded file: upright, opaque, in sRGB and without metadata.
func transcodePhoto(ctx context.Context, file io.ReaderAt) (encodedPhoto, error) {
	pixelCount, err := validateImageHeader(file)
	if err != nil {
		return nil, err
	}
	weight := min(pixelCount, maxConcurrentPixelCount)
	if err := decodeSemaphore.Acquire(ctx, weight); err != nil {
		return nil, err
	}
	defer decodeSemaphore.Release(weight)

	decoded, err := imaging.Decode(newFileReader(file), imaging.Backends(imaging.GO_IMAGE), imaging.Background(color.White))
	if err != nil {
		return nil, errUnsupportedFormat
	}
	photo := encodedPhoto{}
	for _, variant := range variants {
		decoded = imaging.Fit(decoded, variant.longEdge, variant.longEdge, imaging.CatmullRom)
		if photo[variant.size], err = encodeWithinTarget(decoded, variant.targetBytes); err != nil {
			return nil, err
		}
	}
	return photo, nil
}

// validateImageHeader returns the pixel count of a supported image, without decoding its pixels.
func validateImageHeader(file io.ReaderAt) (int64, error) {
	if !isSupportedFormat(file) {
		return 0, errUnsupportedFormat
	}
	header, _, err := image.DecodeConfig(newFileReader(file))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return 0, errUnsupportedFormat
	}
	if pixelCount > maxPixelCount || max(header.Width, header.Height) > maxEdgeLength {
		message := fmt.Sprintf("image of %dx%d pixels exceeds %d in total or %d on one edge",
			header.Width, header.Height, maxPixelCount, maxEdgeLength)
		return 0, apperror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge, message)
	}
	return pixelCount, nil
}

func isSupportedFormat(file io.ReaderAt) bool {
	signature := make([]byte, 8)
	if _, err := file.ReadAt(signature, 0); err != nil {
		return false
	}
	switch http.DetectContentType(signature) {
	case "image/jpeg":
		return true
	case "image/png":
		// The decoder reads every frame of an animation, which maxPixelCount does not bound.
		metadata, err := pngmeta.ExtractMetadata(newFileReader(file))
		return err == nil && !metadata.HasFrames
	default:
		return false
	}
}

func newFileReader(file io.ReaderAt) io.Reader {
	return io.NewSectionReader(file, 0, maxFileBytes)
}

// encodeWithinTarget uses the highest of jpegQualities that fits targetBytes. If none does, it scales the image down.
func encodeWithinTarget(source image.Image, targetBytes int) ([]byte, error) {
	for _, quality := range jpegQualities {
		if encoded, err := encodeJPEG(source, quality); err != nil || len(encoded) <= targetBytes {
			return encoded, err
		}
	}
	for {
		longEdge := max(source.Bounds().Dx(), source.Bounds().Dy()) * 7 / 8
		source = imaging.Fit(source, longEdge, longEdge, imaging.CatmullRom)
		if encoded, err := encodeJPEG(source, slices.Min(jpegQualities)); err != nil || len(encoded) <= targetBytes {
			return encoded, err
		}
	}
}

func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	var encoded bytes.Buffer
	err := imaging.Encode(&encoded, source, imaging.JPEG, imaging.JPEGQuality(quality))
	return encoded.Bytes(), err
}
