// Package mediafile validates photos and videos from their bytes and removes their metadata.
// A file that is refused yields a problem that names the cause.
package mediafile

import (
	"net/http"
	"slices"

	"threefold/server/api"
	"threefold/server/internal/problem"
)

// The limits of one file.
const (
	MaxPhotoBytes       = 10 << 20
	MaxVideoBytes       = 100 << 20
	MaxVideoDurationSec = 60
	MaxPixelCount       = 16_000_000
)

// SignatureBytes is the length of the prefix that identifies a file's format.
const SignatureBytes = 16

const (
	typeJPEG      = "image/jpeg"
	typePNG       = "image/png"
	typeGIF       = "image/gif"
	typeWebP      = "image/webp"
	typeMP4       = "video/mp4"
	typeQuickTime = "video/quicktime"
)

var rulesByKind = map[api.MediaKind]struct {
	maxBytes     int64
	contentTypes []string
	formatNames  string
}{
	api.MediaKindPhoto: {MaxPhotoBytes, []string{typeJPEG, typePNG, typeWebP, typeGIF}, "JPEG, PNG, WebP or GIF"},
	api.MediaKindVideo: {MaxVideoBytes, []string{typeMP4, typeQuickTime}, "MP4 or MOV"},
}

// ExtensionsByContentType covers every type in which a file is stored.
var ExtensionsByContentType = map[string]string{typeJPEG: ".jpg", typeMP4: ".mp4", typeQuickTime: ".mov"}

// CheckSize refuses a file that is larger than its kind allows.
func CheckSize(kind api.MediaKind, totalBytes int64) error {
	if maxBytes := rulesByKind[kind].maxBytes; totalBytes > maxBytes {
		return problem.New(http.StatusRequestEntityTooLarge, api.ProblemCodeMediaTooLarge,
			"totalBytes is %d; a %s may have at most %d (%d MB)", totalBytes, kind, maxBytes, maxBytes>>20,
		).WithField("totalBytes")
	}
	return nil
}

// CheckFormat returns the content type of a file that starts with prefix, and refuses one that is
// not of the declared kind.
func CheckFormat(kind api.MediaKind, prefix []byte) (string, error) {
	rules, contentType := rulesByKind[kind], detectContentType(prefix)
	if !slices.Contains(rules.contentTypes, contentType) {
		return "", refuseUnsupportedFile("file content is %s; kind %s requires %s", contentType, kind, rules.formatNames)
	}
	return contentType, nil
}

// detectContentType adds the ISO base media family, of which net/http knows only some MP4 brands.
func detectContentType(prefix []byte) string {
	if len(prefix) < SignatureBytes || string(prefix[4:8]) != "ftyp" {
		return http.DetectContentType(prefix)
	}
	switch majorBrand := string(prefix[8:12]); majorBrand {
	case "heic", "heix", "heim", "heis", "hevc", "mif1", "msf1":
		return "image/heic"
	case "avif", "avis":
		return "image/avif"
	case "qt  ":
		return typeQuickTime
	default:
		return typeMP4
	}
}

func checkDimensions(width, height int) error {
	const maxEdgePixels = 1<<16 - 1 // JPEG stores each dimension in 16 bits.
	if max(width, height) > maxEdgePixels || width*height > MaxPixelCount {
		return refuseFile(http.StatusUnprocessableEntity, api.ProblemCodeMediaTooManyPixels,
			"file has %dx%d pixels; the limit is %d megapixels and %d per edge",
			width, height, MaxPixelCount/1_000_000, maxEdgePixels)
	}
	return nil
}

func refuseUnsupportedFile(format string, args ...any) error {
	return refuseFile(http.StatusUnsupportedMediaType, api.ProblemCodeMediaUnsupported, format, args...)
}

func refuseCorruptFile(cause error) error {
	return refuseFile(http.StatusUnprocessableEntity, api.ProblemCodeMediaCorrupt,
		"file is corrupt or truncated: %v", cause)
}

func refuseFile(status int, code api.ProblemCode, format string, args ...any) error {
	return problem.New(status, code, format, args...).WithField("file")
}
