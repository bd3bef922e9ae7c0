package mediafile

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/abema/go-mp4"
)

// playbackBoxes lists, by parent, the boxes that playback needs. Location can be in any other,
// including vendor boxes and the free space that an editor left behind.
var playbackBoxes = map[string][]string{
	"":     {"ftyp", "moov", "mdat", "moof", "mfra", "sidx", "styp"},
	"moov": {"mvhd", "trak", "mvex", "iods"},
	"trak": {"tkhd", "mdia", "edts", "tref", "tapt"},
	"mdia": {"mdhd", "hdlr", "minf", "elng"},
}

// playbackHandlerTypes are video, auxiliary video, sound and timecode. Cameras record a route in
// metadata and subtitle tracks.
var playbackHandlerTypes = []string{"vide", "auxv", "soun", "tmcd"}

// erasure is a range that is overwritten with header and then zeros, so that no offset changes.
type erasure struct {
	offset    int64
	endOffset int64
	header    []byte
}

func removeVideoMetadata(root *box) (io.Reader, error) {
	erasures, err := listErasures(root)
	if err != nil {
		return nil, err
	}
	slices.SortFunc(erasures, func(a, b erasure) int { return cmp.Compare(a.offset, b.offset) })

	var parts []io.Reader
	var position int64
	for _, erased := range erasures {
		if erased.offset < position || erased.endOffset < erased.offset || erased.endOffset > root.endOffset {
			return nil, fmt.Errorf("metadata at offset %d overlaps other metadata or the end of the file", erased.offset)
		}
		replacement := io.MultiReader(bytes.NewReader(erased.header), zeroReader{})
		parts = append(parts,
			io.NewSectionReader(root.file, position, erased.offset-position),
			io.LimitReader(replacement, erased.endOffset-erased.offset))
		position = erased.endOffset
	}
	parts = append(parts, io.NewSectionReader(root.file, position, root.endOffset-position))
	return io.MultiReader(parts...), nil
}

func listErasures(parent *box) ([]erasure, error) {
	const maxErasureCount = 50_000

	keptNames, isFiltered := playbackBoxes[parent.name]
	if !isFiltered {
		return nil, nil
	}
	if parent.name == "trak" {
		handlerType, err := readHandlerType(parent)
		if err != nil {
			return nil, err
		}
		if !slices.Contains(playbackHandlerTypes, handlerType) {
			return eraseTrack(parent)
		}
	}
	var erasures []erasure
	for _, child := range parent.children {
		if !slices.Contains(keptNames, child.name) {
			erasures = append(erasures, eraseBox(child))
			continue
		}
		nested, err := listErasures(child)
		if err != nil {
			return nil, err
		}
		if erasures = append(erasures, nested...); len(erasures) > maxErasureCount {
			return nil, fmt.Errorf("more than %d metadata ranges", maxErasureCount)
		}
	}
	return erasures, nil
}

func eraseBox(target *box) erasure {
	header := mp4.EncodeBoxInfo(&mp4.BoxInfo{Type: mp4.BoxTypeFree(), Size: uint64(target.endOffset - target.offset)})
	return erasure{offset: target.offset, endOffset: target.endOffset, header: header}
}

// eraseTrack covers the track's box and its samples, which lie in chunks between the video frames.
func eraseTrack(track *box) ([]erasure, error) {
	tablePath := []string{"mdia", "minf", "stbl"}
	var runs mp4.Stsc
	var sizes mp4.Stsz
	chunkOffsets, err := readChunkOffsets(track, tablePath)
	err = errors.Join(err, track.decodeDescendant(&runs, tablePath...), track.decodeDescendant(&sizes, tablePath...))
	if err != nil {
		return nil, err
	}

	erasures := []erasure{eraseBox(track)}
	remainingRuns, remainingSizes, samplesPerChunk := runs.Entries, sizes.EntrySize, 0
	for index, offset := range chunkOffsets {
		if len(remainingRuns) > 0 && int(remainingRuns[0].FirstChunk) == index+1 {
			samplesPerChunk, remainingRuns = int(remainingRuns[0].SamplesPerChunk), remainingRuns[1:]
		}
		// The table gives either one size for all samples or a size for each.
		chunkBytes := int64(samplesPerChunk) * int64(sizes.SampleSize)
		for range min(samplesPerChunk, len(remainingSizes)) {
			chunkBytes, remainingSizes = chunkBytes+int64(remainingSizes[0]), remainingSizes[1:]
		}
		if chunkBytes != 0 {
			erasures = append(erasures, erasure{offset: int64(offset), endOffset: int64(offset) + chunkBytes})
		}
	}
	return erasures, nil
}

func readChunkOffsets(track *box, tablePath []string) ([]uint64, error) {
	if track.hasDescendant(slices.Concat(tablePath, []string{"co64"})...) {
		var table mp4.Co64
		err := track.decodeDescendant(&table, tablePath...)
		return table.ChunkOffset, err
	}
	var table mp4.Stco
	err := track.decodeDescendant(&table, tablePath...)
	offsets := make([]uint64, len(table.ChunkOffset))
	for index, offset := range table.ChunkOffset {
		offsets[index] = uint64(offset)
	}
	return offsets, err
}

type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}
