package mediafile

import (
	"errors"
	"fmt"
	"io"
	"math"
	"net/http"

	"github.com/abema/go-mp4"

	"threefold/server/api"
)

// Video is an MP4 or QuickTime file without metadata. Its streams are not decoded, so any codec works.
type Video struct {
	// Content reads the source on demand, and has the source's length.
	Content     io.Reader
	ContentType string
	// Width and Height are as displayed, after the track's rotation.
	Width       int
	Height      int
	DurationSec int
}

// ProcessVideo validates a file of size bytes, reading only its headers.
func ProcessVideo(file io.ReaderAt, size int64) (Video, error) {
	source := &errorRecordingReader{file: file}
	video, err := inspectVideo(source, size)
	if source.err != nil {
		return Video{}, fmt.Errorf("read video: %w", source.err)
	}
	return video, err
}

func inspectVideo(file io.ReaderAt, size int64) (video Video, err error) {
	signature, err := io.ReadAll(io.NewSectionReader(file, 0, min(size, SignatureBytes)))
	if err != nil {
		return Video{}, err
	}
	if video.ContentType, err = CheckFormat(api.MediaKindVideo, signature); err != nil {
		return Video{}, err
	}
	root, err := parseBoxes(file, size)
	if err != nil {
		return Video{}, refuseCorruptFile(err)
	}
	if root.hasDescendant("moov", "mvex") && !root.hasDescendant("moov", "mvex", "mehd") {
		return Video{}, refuseUnsupportedFile("file is a fragmented MP4 that declares no total duration")
	}
	if video.DurationSec, err = readDurationSec(root); err != nil {
		return Video{}, refuseCorruptFile(err)
	}
	if video.Width, video.Height, err = readDimensions(root); err != nil {
		return Video{}, refuseCorruptFile(err)
	}
	if err := checkVideoLimits(video); err != nil {
		return Video{}, err
	}
	if video.Content, err = removeVideoMetadata(root); err != nil {
		return Video{}, refuseCorruptFile(err)
	}
	return video, nil
}

func checkVideoLimits(video Video) error {
	if video.Width == 0 {
		return refuseUnsupportedFile("file has no video track")
	}
	if video.DurationSec > MaxVideoDurationSec {
		return refuseFile(http.StatusUnprocessableEntity, api.ProblemCodeMediaTooLong,
			"file lasts %d s; a video may last at most %d s", video.DurationSec, MaxVideoDurationSec)
	}
	return checkDimensions(video.Width, video.Height)
}

// readDurationSec rounds to the nearest second, because a camera that is limited to 60 seconds
// records a few frames more.
func readDurationSec(root *box) (int, error) {
	var header mp4.Mvhd
	if err := root.decodeDescendant(&header, "moov"); err != nil {
		return 0, err
	}
	var fragments mp4.Mehd
	if root.hasDescendant("moov", "mvex") {
		if err := root.decodeDescendant(&fragments, "moov", "mvex"); err != nil {
			return 0, err
		}
	}
	duration := max(header.GetDuration(), fragments.GetFragmentDuration())
	if duration == 0 || header.Timescale == 0 {
		return 0, errors.New("the video has no duration")
	}
	seconds := math.Round(float64(duration) / float64(header.Timescale))
	return int(min(max(1, seconds), math.MaxInt32)), nil
}

// readDimensions returns the size of the largest video track, or zeros if there is none.
func readDimensions(root *box) (width, height int, err error) {
	for _, track := range root.findAll("moov", "trak") {
		handlerType, err := readHandlerType(track)
		if err != nil {
			return 0, 0, err
		}
		var header mp4.Tkhd
		if err := track.decodeDescendant(&header); err != nil {
			return 0, 0, err
		}
		trackWidth, trackHeight := int(header.GetWidthInt()), int(header.GetHeightInt())
		if isQuarterTurn := header.Matrix[0] == 0 && header.Matrix[1] != 0; isQuarterTurn {
			trackWidth, trackHeight = trackHeight, trackWidth
		}
		if handlerType == "vide" && trackWidth*trackHeight > width*height {
			width, height = trackWidth, trackHeight
		}
	}
	return width, height, nil
}

func readHandlerType(track *box) (string, error) {
	var handler mp4.Hdlr
	err := track.decodeDescendant(&handler, "mdia")
	return string(handler.HandlerType[:]), err
}

// errorRecordingReader tells a storage failure, which the client retries, from a corrupt file,
// which it gives up on.
type errorRecordingReader struct {
	file io.ReaderAt
	err  error
}

func (r *errorRecordingReader) ReadAt(buffer []byte, offset int64) (int, error) {
	readCount, err := r.file.ReadAt(buffer, offset)
	// Every read lies within the file, so a short one is never the content's fault.
	if readCount < len(buffer) {
		r.err = err
	}
	return readCount, err
}
