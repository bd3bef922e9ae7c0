// Package mediatest provides photos and videos for tests.
package mediatest

import (
	"bytes"
	"crypto/rand"
	"embed"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// LocationMarker is the latitude that the fixtures carry as text.
const LocationMarker = "48.8584"

//go:embed testdata
var fixtures embed.FS

// ReadFixture returns a file that testdata/generate.sh describes.
func ReadFixture(t testing.TB, name string) []byte {
	t.Helper()
	content, err := fixtures.ReadFile("testdata/" + name)
	require.NoError(t, err)
	return content
}

// CreatePhoto returns a JPEG of a gradient.
func CreatePhoto(t testing.TB, width, height int) []byte {
	t.Helper()
	pixels := image.NewRGBA(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			pixels.SetRGBA(x, y, color.RGBA{R: uint8(255 * x / width), G: uint8(255 * y / height), B: 200, A: 255})
		}
	}
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, nil))
	return encoded.Bytes()
}

// CreateVideo returns a 64x32 MP4 that declares durationMs, followed by paddingBytes of random media data.
func CreateVideo(t testing.TB, durationMs uint32, paddingBytes int) []byte {
	t.Helper()
	const durationOffset = 20 // From the box type, past the version, two timestamps and the timescale.

	content := ReadFixture(t, "located.mp4")
	binary.BigEndian.PutUint32(content[bytes.Index(content, []byte("mvhd"))+durationOffset:], durationMs)
	padding := make([]byte, paddingBytes)
	rand.Read(padding)
	return append(content, EncodeBox("mdat", padding)...)
}

// CreateHEICHeader returns the start of an iPhone photo that was not converted.
func CreateHEICHeader() []byte {
	return EncodeBox("ftyp", []byte("heic\x00\x00\x00\x00mif1heic"))
}

// EncodeBox returns an ISO base media box.
func EncodeBox(name string, payload []byte) []byte {
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(8+len(payload))), []byte(name), payload)
}
