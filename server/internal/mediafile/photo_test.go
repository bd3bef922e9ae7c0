package mediafile_test

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/mediafile"
	"threefold/server/internal/mediafile/mediatest"
	"threefold/server/internal/problem"
)

var (
	red  = color.RGBA{R: 255, A: 255}
	blue = color.RGBA{B: 255, A: 255}
)

func processPhoto(t *testing.T, content []byte) mediafile.Photo {
	t.Helper()
	photo, err := mediafile.ProcessPhoto(t.Context(), content)
	require.NoError(t, err)
	return photo
}

func assertColorAt(t *testing.T, content []byte, x, y int, expected color.RGBA) {
	t.Helper()
	pixels, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	actual := color.RGBAModel.Convert(pixels.At(x, y)).(color.RGBA)
	assert.InDeltaSlice(t, []uint8{expected.R, expected.G, expected.B}, []uint8{actual.R, actual.G, actual.B}, 30)
}

func assertRefusal(t *testing.T, err error, expectedCode api.ProblemCode, expectedDetail string) {
	t.Helper()
	require.Error(t, err)
	assert.Equal(t, expectedCode, problem.FromError(err).Code)
	assert.Contains(t, problem.FromError(err).Detail, expectedDetail)
}

func encodePNG(t *testing.T, pixels image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, pixels))
	return encoded.Bytes()
}

func encodePNGChunk(name string, payload []byte) []byte {
	body := append([]byte(name), payload...)
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(payload))), body...)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(body))
}

func insertJPEGSegment(content []byte, marker byte, payload string) []byte {
	header := binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(2+len(payload)))
	return slices.Concat(content[:2], header, []byte(payload), content[2:])
}

func createColorProfile(colorSpace string) string {
	profile := make([]byte, 160)
	binary.BigEndian.PutUint32(profile, uint32(len(profile)))
	copy(profile[16:], colorSpace)
	copy(profile[132:], "Display P3")
	return string(profile)
}

func TestPhotoIsStoredUpright(t *testing.T) {
	for _, name := range []string{"located.jpg", "located.png", "located.webp"} {
		t.Run(name, func(t *testing.T) {
			photo := processPhoto(t, mediatest.ReadFixture(t, name))

			assert.Equal(t, image.Pt(32, 64), image.Pt(photo.Width, photo.Height))
			assertColorAt(t, photo.Content, 16, 8, red)
			assertColorAt(t, photo.Thumbnail, 16, 56, blue)
		})
	}
}

func TestPhotoLosesItsLocation(t *testing.T) {
	for _, name := range []string{"located.jpg", "located.png", "located.webp"} {
		t.Run(name, func(t *testing.T) {
			original := mediatest.ReadFixture(t, name)
			require.Contains(t, string(original), mediatest.LocationMarker)

			photo := processPhoto(t, original)

			assert.NotContains(t, string(photo.Content)+string(photo.Thumbnail), mediatest.LocationMarker)
		})
	}
}

func TestMotionPhotoLosesItsAppendedVideo(t *testing.T) {
	original := append(mediatest.CreatePhoto(t, 8, 8), mediatest.ReadFixture(t, "located.mp4")...)

	assert.NotContains(t, string(processPhoto(t, original).Content), mediatest.LocationMarker)
}

func TestJPEGKeepsItsColorProfile(t *testing.T) {
	segment := "ICC_PROFILE\x00\x01\x01" + createColorProfile("RGB ")

	photo := processPhoto(t, insertJPEGSegment(mediatest.CreatePhoto(t, 8, 8), 0xE2, segment))

	assert.Contains(t, string(photo.Content), segment)
	assert.Contains(t, string(photo.Thumbnail), segment)
}

func TestPNGKeepsItsColorProfile(t *testing.T) {
	const headerEndOffset = 33
	payload := bytes.NewBufferString("P3\x00\x00")
	compressor := zlib.NewWriter(payload)
	_, err := compressor.Write([]byte(createColorProfile("RGB ")))
	require.NoError(t, err)
	require.NoError(t, compressor.Close())
	original := encodePNG(t, image.NewRGBA(image.Rect(0, 0, 8, 8)))

	photo := processPhoto(t, slices.Insert(original, headerEndOffset, encodePNGChunk("iCCP", payload.Bytes())...))

	assert.Contains(t, string(photo.Content), createColorProfile("RGB "))
}

func TestCMYKProfileIsDropped(t *testing.T) {
	segment := "ICC_PROFILE\x00\x01\x01" + createColorProfile("CMYK")

	photo := processPhoto(t, insertJPEGSegment(mediatest.CreatePhoto(t, 8, 8), 0xE2, segment))

	assert.NotContains(t, string(photo.Content), "ICC_PROFILE")
}

func TestPhotoWithDamagedEXIFIsAccepted(t *testing.T) {
	original := insertJPEGSegment(mediatest.CreatePhoto(t, 16, 8), 0xE1, "Exif\x00\x00MM\x00\x2A\xFF\xFF\xFF\xFF")

	assert.Equal(t, 16, processPhoto(t, original).Width)
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	photo := processPhoto(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	assertColorAt(t, photo.Content, 4, 4, color.RGBA{R: 255, G: 255, B: 255})
}

func TestAnimationBecomesItsFirstFrame(t *testing.T) {
	bounds := image.Rect(0, 0, 8, 8)
	frames := []*image.Paletted{image.NewPaletted(bounds, color.Palette{red}), image.NewPaletted(bounds, color.Palette{blue})}
	var animation bytes.Buffer
	require.NoError(t, gif.EncodeAll(&animation, &gif.GIF{Image: frames, Delay: []int{1, 1}}))

	assertColorAt(t, processPhoto(t, animation.Bytes()).Content, 4, 4, red)
}

func TestThumbnailFitsIn800Pixels(t *testing.T) {
	for original, expected := range map[image.Point]image.Point{{1000, 500}: {800, 400}, {40, 30}: {40, 30}, {4000, 1}: {800, 1}} {
		photo := processPhoto(t, mediatest.CreatePhoto(t, original.X, original.Y))

		config, err := jpeg.DecodeConfig(bytes.NewReader(photo.Thumbnail))
		require.NoError(t, err)
		assert.Equal(t, expected, image.Pt(config.Width, config.Height))
	}
}

func TestPhotoOver16MegapixelsIsRefusedFromItsHeader(t *testing.T) {
	header := []byte{0, 0, 0x0F, 0xA1, 0, 0, 0x0F, 0xA0, 8, 0, 0, 0, 0}

	_, err := mediafile.ProcessPhoto(t.Context(), append([]byte("\x89PNG\r\n\x1A\n"), encodePNGChunk("IHDR", header)...))

	assertRefusal(t, err, api.ProblemCodeMediaTooManyPixels, "4001x4000 pixels; the limit is 16 megapixels")
}

func TestJPEGWithHundredsOfScansIsRefused(t *testing.T) {
	original := append(mediatest.CreatePhoto(t, 8, 8), bytes.Repeat([]byte{0xFF, 0xDA}, 500)...)

	_, err := mediafile.ProcessPhoto(t.Context(), original)

	assertRefusal(t, err, api.ProblemCodeMediaCorrupt, "more than 500 JPEG scans")
}

func TestTruncatedPhotoIsRefused(t *testing.T) {
	original := mediatest.CreatePhoto(t, 200, 200)

	_, err := mediafile.ProcessPhoto(t.Context(), original[:len(original)/2])

	assertRefusal(t, err, api.ProblemCodeMediaCorrupt, "corrupt or truncated")
}

func TestUnsupportedPhotoIsRefusedWithItsActualFormat(t *testing.T) {
	for expectedType, content := range map[string][]byte{
		"image/heic":      mediatest.CreateHEICHeader(),
		"video/mp4":       mediatest.ReadFixture(t, "located.mp4"),
		"application/pdf": []byte("%PDF-1.7"),
		"text/html":       []byte("<html><body>Not found"),
	} {
		_, err := mediafile.ProcessPhoto(t.Context(), content)

		assertRefusal(t, err, api.ProblemCodeMediaUnsupported, "file content is "+expectedType)
	}
}

func TestAnimatedWebPIsRefusedAsUnsupported(t *testing.T) {
	_, err := mediafile.ProcessPhoto(t.Context(), mediatest.ReadFixture(t, "animated.webp"))

	assertRefusal(t, err, api.ProblemCodeMediaUnsupported, "animated WebP")
}

func FuzzProcessPhoto(f *testing.F) {
	for _, name := range []string{"located.jpg", "located.png", "located.webp"} {
		f.Add(mediatest.ReadFixture(f, name))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		photo, err := mediafile.ProcessPhoto(t.Context(), content)
		if err != nil {
			require.Less(t, problem.FromError(err).Status, 500, err)
			return
		}
		_, err = jpeg.DecodeConfig(bytes.NewReader(photo.Thumbnail))
		require.NoError(t, err)
	})
}
