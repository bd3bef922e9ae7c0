package mediafile_test

import (
	"bytes"
	"errors"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/mediafile"
	"threefold/server/internal/mediafile/mediatest"
	"threefold/server/internal/problem"
)

var locatedVideoNames = []string{"located.mp4", "portrait-hevc.mov", "route-track.mp4"}

func processVideo(content []byte) (mediafile.Video, error) {
	return mediafile.ProcessVideo(bytes.NewReader(content), int64(len(content)))
}

func readProcessedVideo(t *testing.T, original []byte) []byte {
	t.Helper()
	video, err := processVideo(original)
	require.NoError(t, err)
	content, err := io.ReadAll(video.Content)
	require.NoError(t, err)
	return content
}

func TestVideoIsDescribedAsDisplayed(t *testing.T) {
	for name, expected := range map[string]mediafile.Video{
		"located.mp4":       {ContentType: "video/mp4", Width: 64, Height: 32, DurationSec: 2},
		"portrait-hevc.mov": {ContentType: "video/quicktime", Width: 32, Height: 64, DurationSec: 2},
	} {
		video, err := processVideo(mediatest.ReadFixture(t, name))

		require.NoError(t, err)
		video.Content = nil
		assert.Equal(t, expected, video)
	}
}

func TestVideoLosesItsLocation(t *testing.T) {
	for _, name := range locatedVideoNames {
		t.Run(name, func(t *testing.T) {
			original := mediatest.ReadFixture(t, name)
			require.Contains(t, string(original), mediatest.LocationMarker)

			assert.NotContains(t, string(readProcessedVideo(t, original)), mediatest.LocationMarker)
		})
	}
}

func TestVideoLosesLocationInVendorBoxesAndFreeSpace(t *testing.T) {
	for _, boxName := range []string{"uuid", "sefd", "free"} {
		original := append(mediatest.CreateVideo(t, 2000, 0), mediatest.EncodeBox(boxName, []byte(mediatest.LocationMarker))...)

		assert.NotContains(t, string(readProcessedVideo(t, original)), mediatest.LocationMarker)
	}
}

func TestVideoFramesKeepTheirBytesAndOffsets(t *testing.T) {
	original := mediatest.ReadFixture(t, "located.mp4")
	framesOffset := bytes.Index(original, []byte("mdat"))

	assert.Equal(t, original[framesOffset:], readProcessedVideo(t, original)[framesOffset:])
}

func TestVideoAFewFramesOver60SecondsIsAccepted(t *testing.T) {
	video, err := processVideo(mediatest.CreateVideo(t, 60_100, 0))

	require.NoError(t, err)
	assert.Equal(t, 60, video.DurationSec)
}

func TestInvalidVideoIsRefusedWithTheCause(t *testing.T) {
	valid := mediatest.CreateVideo(t, 2000, 100)
	for name, test := range map[string]struct {
		content        []byte
		expectedCode   api.ProblemCode
		expectedDetail string
	}{
		"too long":    {mediatest.CreateVideo(t, 61_000, 0), api.ProblemCodeMediaTooLong, "lasts 61 s; a video may last at most 60 s"},
		"no duration": {mediatest.CreateVideo(t, 0, 0), api.ProblemCodeMediaCorrupt, "no duration"},
		"truncated":   {valid[:len(valid)-50], api.ProblemCodeMediaCorrupt, "declares 108 bytes, but 58 remain"},
		"audio only":  {mediatest.ReadFixture(t, "audio-only.mp4"), api.ProblemCodeMediaUnsupported, "no video track"},
		"fragmented":  {mediatest.ReadFixture(t, "fragmented.mp4"), api.ProblemCodeMediaUnsupported, "no total duration"},
		"photo":       {mediatest.CreatePhoto(t, 8, 8), api.ProblemCodeMediaUnsupported, "image/jpeg; kind video requires MP4 or MOV"},
		"endless boxes": {
			append(mediatest.CreateVideo(t, 2000, 0), bytes.Repeat(mediatest.EncodeBox("free", nil), 10_000)...),
			api.ProblemCodeMediaCorrupt, "more than 10000 boxes",
		},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := processVideo(test.content)

			assertRefusal(t, err, test.expectedCode, test.expectedDetail)
		})
	}
}

type failingReader struct {
	prefix []byte
	err    error
}

func (r failingReader) ReadAt(buffer []byte, offset int64) (int, error) {
	if int(offset)+len(buffer) > len(r.prefix) {
		return 0, r.err
	}
	return copy(buffer, r.prefix[offset:]), nil
}

func TestReadFailureIsNotReportedAsACorruptVideo(t *testing.T) {
	original := mediatest.ReadFixture(t, "located.mp4")
	readError := errors.New("connection reset")

	_, err := mediafile.ProcessVideo(failingReader{prefix: original[:100], err: readError}, int64(len(original)))

	require.ErrorIs(t, err, readError)
	assert.NotEqual(t, api.ProblemCodeMediaCorrupt, problem.FromError(err).Code)
}

func FuzzProcessVideo(f *testing.F) {
	for _, name := range locatedVideoNames {
		f.Add(mediatest.ReadFixture(f, name))
	}
	for _, header := range []string{"\x00\x00\x00\x00udta", "\x00\x00\x00\x04moov", "\x00\x00\x00\x01free\xFF\xFF\xFF\xFF\xFF\xFF\xFF\xF0"} {
		f.Add(append(mediatest.ReadFixture(f, "located.mp4"), header...))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		if _, err := processVideo(content); err != nil {
			require.Less(t, problem.FromError(err).Status, 500, err)
			return
		}
		require.Len(t, readProcessedVideo(t, content), len(content))
	})
}
