package mediafile

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"io"
	"slices"
)

// imaging's own metadata readers allocate whatever length a file declares, so the few values that
// are needed are read here. Damaged metadata is ignored: the pixels are still worth keeping.

const (
	markerStartOfScan = 0xDA
	markerAPP1        = 0xE1
	markerAPP2        = 0xE2

	exifPrefix           = "Exif\x00\x00"
	colorProfilePrefix   = "ICC_PROFILE\x00"
	maxColorProfileBytes = 1 << 20
)

type photoMetadata struct {
	exif           []byte
	colorProfile   []byte
	isAnimatedWebP bool
}

func readPhotoMetadata(content []byte, contentType string) photoMetadata {
	switch contentType {
	case typeJPEG:
		return readJPEGMetadata(content)
	case typePNG:
		return readPNGMetadata(content)
	case typeWebP:
		return readWebPMetadata(content)
	default:
		return photoMetadata{}
	}
}

// A JPEG segment is 0xFF, a marker, a 16-bit length that counts itself, and the payload.
func readJPEGMetadata(content []byte) (metadata photoMetadata) {
	for rest := skipBytes(content, 2); len(rest) >= 4 && rest[0] == 0xFF && rest[1] != markerStartOfScan; {
		marker, length := rest[1], int(binary.BigEndian.Uint16(rest[2:]))
		if marker == 0xFF { // Padding before a marker.
			rest = rest[1:]
			continue
		}
		payload := sliceBytes(rest, 4, max(0, length-2))
		if marker == markerAPP1 && metadata.exif == nil && bytes.HasPrefix(payload, []byte(exifPrefix)) {
			metadata.exif = payload
		}
		if part, isProfile := bytes.CutPrefix(payload, []byte(colorProfilePrefix)); marker == markerAPP2 && isProfile {
			metadata.colorProfile = append(metadata.colorProfile, skipBytes(part, 2)...)
		}
		rest = skipBytes(rest, 2+length)
	}
	return metadata
}

// A PNG chunk is a 32-bit length, a type, the payload and a checksum.
func readPNGMetadata(content []byte) (metadata photoMetadata) {
	var compressedProfile []byte
	for rest := skipBytes(content, 8); len(rest) >= 8; {
		payload := sliceBytes(rest, 8, int(binary.BigEndian.Uint32(rest)))
		switch string(rest[4:8]) {
		case "eXIf":
			metadata.exif = payload
		case "iCCP": // A NUL-terminated name, compression method 0, then the profile.
			_, compressedProfile, _ = bytes.Cut(payload, []byte{0, 0})
		}
		rest = skipBytes(rest, 12+len(payload))
	}
	if profile, err := zlib.NewReader(bytes.NewReader(compressedProfile)); err == nil {
		metadata.colorProfile, _ = io.ReadAll(io.LimitReader(profile, maxColorProfileBytes))
	}
	return metadata
}

// A WebP chunk is a type, a 32-bit length and the payload, padded to an even length.
func readWebPMetadata(content []byte) (metadata photoMetadata) {
	for rest := skipBytes(content, 12); len(rest) >= 8; {
		payload := sliceBytes(rest, 8, int(binary.LittleEndian.Uint32(rest[4:])))
		switch string(rest[:4]) {
		case "EXIF":
			metadata.exif = payload
		case "ANIM":
			metadata.isAnimatedWebP = true
		case "ICCP":
			metadata.colorProfile = payload
		}
		rest = skipBytes(rest, 8+len(payload)+len(payload)%2)
	}
	return metadata
}

// readOrientation returns the orientation field of the first TIFF directory, or 0.
func readOrientation(exif []byte) uint16 {
	const orientationTag, fieldBytes = 0x0112, 12

	tiff := bytes.TrimPrefix(exif, []byte(exifPrefix))
	if len(tiff) < 8 {
		return 0
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if string(tiff[:2]) == "II" {
		byteOrder = binary.LittleEndian
	}
	directory := skipBytes(tiff, int(byteOrder.Uint32(tiff[4:])))
	if len(directory) < 2 {
		return 0
	}
	fields := sliceBytes(directory, 2, fieldBytes*int(byteOrder.Uint16(directory)))
	for field := range slices.Chunk(fields, fieldBytes) {
		if len(field) == fieldBytes && byteOrder.Uint16(field) == orientationTag {
			return byteOrder.Uint16(field[8:])
		}
	}
	return 0
}

// embedColorProfile inserts a complete RGB profile after the start marker. A gray or CMYK profile
// would not describe the re-encoded pixels.
func embedColorProfile(jpeg, profile []byte) []byte {
	const headerBytes, partBytes = 128, 65_000

	if len(profile) < headerBytes || len(profile) > maxColorProfileBytes ||
		int(binary.BigEndian.Uint32(profile)) > len(profile) || string(profile[16:20]) != "RGB " {
		return jpeg
	}
	var segments []byte
	parts := slices.Collect(slices.Chunk(profile, partBytes))
	for index, part := range parts {
		payload := slices.Concat([]byte(colorProfilePrefix), []byte{byte(index + 1), byte(len(parts))}, part)
		segments = binary.BigEndian.AppendUint16(append(segments, 0xFF, markerAPP2), uint16(2+len(payload)))
		segments = append(segments, payload...)
	}
	return slices.Insert(jpeg, 2, segments...)
}

// skipBytes and sliceBytes clamp to the end of data.
func skipBytes(data []byte, count int) []byte {
	return data[min(count, len(data)):]
}

func sliceBytes(data []byte, offset, count int) []byte {
	data = skipBytes(data, offset)
	return data[:min(count, len(data))]
}
