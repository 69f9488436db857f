package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

// encodeMarkedJPEG returns a black JPEG whose top left quadrant is white.
func encodeMarkedJPEG(width, height int) []byte {
	pixels := image.NewGray(image.Rect(0, 0, width, height))
	for y := range height / 2 {
		copy(pixels.Pix[y*pixels.Stride:], bytes.Repeat([]byte{0xFF}, width/2))
	}
	var file bytes.Buffer
	lo.Must0(jpeg.Encode(&file, pixels, nil))
	return file.Bytes()
}

func findWhiteQuadrant(photo image.Image) string {
	size := photo.Bounds().Size()
	for name, quarters := range map[string]image.Point{
		"top left": {1, 1}, "top right": {3, 1}, "bottom left": {1, 3}, "bottom right": {3, 3},
	} {
		if isWhite(photo.At(size.X*quarters.X/4, size.Y*quarters.Y/4)) {
			return name
		}
	}
	return "none"
}

func isWhite(pixel color.Color) bool {
	return color.GrayModel.Convert(pixel).(color.Gray).Y > 240
}

// insertEXIF adds an APP1 segment with an orientation and a GPS directory to a JPEG.
func insertEXIF(file []byte, orientation byte) []byte {
	payload := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08"),
		[]byte{0, 2}, // The first directory has two entries.
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0}, // Orientation.
		[]byte{0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38},          // The offset of the GPS directory.
		[]byte{0, 0, 0, 0},
		[]byte{0, 1}, // The GPS directory has one entry.
		[]byte{0, 1, 0, 2, 0, 0, 0, 2, 'N', 0, 0, 0}, // GPSLatitudeRef.
		[]byte{0, 0, 0, 0},
	)
	header := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Concat(file[:2], header, payload, file[2:])
}

func encodePNG(width, height int, fill color.Color) []byte {
	pixels := image.NewNRGBA(image.Rect(0, 0, width, height))
	draw.Draw(pixels, pixels.Bounds(), image.NewUniform(fill), image.Point{}, draw.Src)
	var file bytes.Buffer
	lo.Must0(png.Encode(&file, pixels))
	return file.Bytes()
}

const (
	pngSignatureEnd = 8
	pngHeaderEnd    = 33
)

func buildPNGChunk(chunkType string, data []byte) []byte {
	content := append([]byte(chunkType), data...)
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(data))), content...)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(content))
}

// encodePNGDeclaringSize returns a PNG that has the header of a large image and the data of one pixel.
func encodePNGDeclaringSize(width, height uint32) []byte {
	file := encodePNG(1, 1, color.Transparent)
	header := append(binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, width), height), 8, 6, 0, 0, 0)
	return slices.Concat(file[:pngSignatureEnd], buildPNGChunk("IHDR", header), file[pngHeaderEnd:])
}

func encodeAnimatedPNG() []byte {
	file := encodePNG(8, 8, color.White)
	return slices.Concat(file[:pngHeaderEnd], buildPNGChunk("acTL", []byte{0, 0, 0, 2, 0, 0, 0, 0}), file[pngHeaderEnd:])
}

// uploadAndDownload returns the bytes that GET /media/{key} serves with the query for an uploaded file.
func uploadAndDownload(member *servertest.Client, file []byte, query string) []byte {
	response := member.Get("/media/" + servertest.Decode[api.UploadedMedia](member.UploadMedia(file)).Key + query)
	response.RequireSuccess()
	return response.Body
}

func decodeJPEG(t *testing.T, file []byte) image.Image {
	t.Helper()
	photo, err := jpeg.Decode(bytes.NewReader(file))
	require.NoError(t, err)
	return photo
}
