package mediafile

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	_ "image/gif" // image.Decode reads only the first frame; imaging would decode them all.
	_ "image/jpeg"
	_ "image/png"

	"github.com/kovidgoyal/imaging"
	_ "golang.org/x/image/webp"
	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"

	"threefold/server/api"
)

// PhotoContentType is the type of every stored photo and thumbnail.
const PhotoContentType = typeJPEG

const (
	photoQuality        = 88
	thumbnailQuality    = 78
	thumbnailEdgePixels = 800
	// Each scan of a progressive JPEG costs a pass over the image, and cameras write about ten.
	maxJPEGScanCount = 500
)

// decodedPixels bounds the process's memory for decoding: about five photos of the size that the
// app sends, or one of the largest size, at a time.
var decodedPixels = semaphore.NewWeighted(MaxPixelCount)

// uprightTransforms maps an EXIF orientation to the transform that undoes it.
var uprightTransforms = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// Photo is an upright JPEG whose only metadata is its color profile.
type Photo struct {
	Content   []byte
	Thumbnail []byte
	Width     int
	Height    int
}

// ProcessPhoto re-encodes the pixels of content, which drops all metadata and any appended data.
func ProcessPhoto(ctx context.Context, content []byte) (Photo, error) {
	contentType, err := CheckFormat(api.MediaKindPhoto, content)
	if err != nil {
		return Photo{}, err
	}
	metadata := readPhotoMetadata(content, contentType)
	if metadata.isAnimatedWebP {
		return Photo{}, refuseUnsupportedFile("file is an animated WebP; only a still one is supported")
	}
	pixelCount, err := checkDecodingCost(content, contentType)
	if err != nil {
		return Photo{}, err
	}
	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return Photo{}, fmt.Errorf("wait to decode pixelCount=%d: %w", pixelCount, err)
	}
	defer decodedPixels.Release(pixelCount)

	pixels, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return Photo{}, refuseCorruptFile(err)
	}
	pixels = imaging.PasteOntoBackground(pixels, color.White)
	if transform, isNeeded := uprightTransforms[readOrientation(metadata.exif)]; isNeeded {
		pixels = transform(pixels)
	}
	return encodePhoto(pixels, metadata.colorProfile)
}

// checkDecodingCost returns the pixel count without decoding any pixel.
func checkDecodingCost(content []byte, contentType string) (int64, error) {
	config, _, err := image.DecodeConfig(bytes.NewReader(content))
	switch {
	case err != nil:
		return 0, refuseCorruptFile(err)
	case config.Width == 0 || config.Height == 0:
		return 0, refuseCorruptFile(errors.New("the image has no pixels"))
	case contentType == typeJPEG && bytes.Count(content, []byte{0xFF, markerStartOfScan}) > maxJPEGScanCount:
		return 0, refuseCorruptFile(fmt.Errorf("more than %d JPEG scans", maxJPEGScanCount))
	}
	return int64(config.Width * config.Height), checkDimensions(config.Width, config.Height)
}

func encodePhoto(pixels image.Image, colorProfile []byte) (Photo, error) {
	size := pixels.Bounds().Size()
	photo := Photo{Width: size.X, Height: size.Y}
	var contentEncoder errgroup.Group
	contentEncoder.Go(func() (err error) {
		photo.Content, err = encodeJPEG(pixels, photoQuality, colorProfile)
		return err
	})
	scaled := imaging.Fit(pixels, thumbnailEdgePixels, thumbnailEdgePixels, imaging.Hamming)
	thumbnail, err := encodeJPEG(scaled, thumbnailQuality, colorProfile)
	if err := errors.Join(err, contentEncoder.Wait()); err != nil {
		return Photo{}, err
	}
	photo.Thumbnail = thumbnail
	return photo, nil
}

// encodeJPEG keeps the color profile, because converting Display P3 to sRGB takes many seconds.
func encodeJPEG(pixels image.Image, quality int, colorProfile []byte) ([]byte, error) {
	// The encoder has no fast path for the type that imaging's transforms return.
	if _, isNRGB := pixels.(*imaging.NRGB); isNRGB {
		pixels = imaging.AsNRGBA(pixels)
	}
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, pixels, imaging.JPEG, imaging.JPEGQuality(quality)); err != nil {
		return nil, fmt.Errorf("encode JPEG bounds=%v: %w", pixels.Bounds(), err)
	}
	return embedColorProfile(encoded.Bytes(), colorProfile), nil
}
