package mediafile

import (
	"bytes"
	"fmt"
	"io"
	"slices"

	"github.com/abema/go-mp4"
)

const (
	maxBoxCount = 10_000
	// maxDecodedBoxBytes holds the sample table of a minute at thousands of samples per second.
	maxDecodedBoxBytes = 1 << 20
)

// containerPaths lists the boxes whose children are read.
var containerPaths = []string{
	"/moov", "/moov/mvex", "/moov/trak", "/moov/trak/mdia", "/moov/trak/mdia/minf", "/moov/trak/mdia/minf/stbl",
}

// box locates an ISO base media box. The root box spans the whole file.
type box struct {
	file          io.ReaderAt
	name          string
	offset        int64
	payloadOffset int64
	endOffset     int64
	children      []*box
}

// boxParser reads only headers, and requires that each box ends within its parent.
type boxParser struct {
	file     io.ReaderAt
	boxCount int
}

func parseBoxes(file io.ReaderAt, size int64) (*box, error) {
	root := &box{file: file, endOffset: size}
	return root, (&boxParser{file: file}).parseChildren(root, "")
}

func (p *boxParser) parseChildren(parent *box, parentPath string) error {
	reader := io.NewSectionReader(p.file, 0, parent.endOffset)
	// QuickTime may end a container with a terminator that is shorter than a header.
	for offset := parent.payloadOffset; parent.endOffset-offset >= mp4.SmallHeaderSize; {
		child, err := p.parseHeader(reader, offset)
		if err != nil {
			return err
		}
		if path := parentPath + "/" + child.name; slices.Contains(containerPaths, path) {
			if err := p.parseChildren(child, path); err != nil {
				return err
			}
		}
		parent.children = append(parent.children, child)
		offset = child.endOffset
	}
	return nil
}

func (p *boxParser) parseHeader(reader *io.SectionReader, offset int64) (*box, error) {
	if p.boxCount++; p.boxCount > maxBoxCount {
		return nil, fmt.Errorf("more than %d boxes", maxBoxCount)
	}
	if _, err := reader.Seek(offset, io.SeekStart); err != nil {
		return nil, err
	}
	info, err := mp4.ReadBoxInfo(reader)
	if err != nil {
		return nil, fmt.Errorf("box header at offset %d: %w", offset, err)
	}
	if remainingBytes := reader.Size() - offset; info.Size < info.HeaderSize || info.Size > uint64(remainingBytes) {
		return nil, fmt.Errorf("box at offset %d declares %d bytes, but %d remain", offset, info.Size, remainingBytes)
	}
	return &box{
		file:          p.file,
		name:          string(info.Type[:]),
		offset:        offset,
		payloadOffset: offset + int64(info.HeaderSize),
		endOffset:     offset + int64(info.Size),
	}, nil
}

// findAll returns the descendants at the given path of names.
func (b *box) findAll(path ...string) []*box {
	if len(path) == 0 {
		return []*box{b}
	}
	var matches []*box
	for _, child := range b.children {
		if child.name == path[0] {
			matches = append(matches, child.findAll(path[1:]...)...)
		}
	}
	return matches
}

func (b *box) hasDescendant(path ...string) bool {
	return len(b.findAll(path...)) > 0
}

// decodeDescendant fills payload from the one box of its type under parentPath.
func (b *box) decodeDescendant(payload mp4.IBox, parentPath ...string) error {
	name := payload.GetType().String()
	matches := b.findAll(slices.Concat(parentPath, []string{name})...)
	if len(matches) != 1 {
		return fmt.Errorf("expected 1 %s box, found %d", name, len(matches))
	}
	byteCount := matches[0].endOffset - matches[0].payloadOffset
	if byteCount > maxDecodedBoxBytes {
		return fmt.Errorf("%s box has %d bytes; the limit is %d", name, byteCount, maxDecodedBoxBytes)
	}
	// go-mp4 reads byte by byte, which is slow on an encrypted file.
	content := make([]byte, byteCount)
	if _, err := io.ReadFull(io.NewSectionReader(b.file, matches[0].payloadOffset, byteCount), content); err != nil {
		return err
	}
	if _, err := mp4.Unmarshal(bytes.NewReader(content), uint64(byteCount), payload, mp4.Context{}); err != nil {
		return fmt.Errorf("decode %s box: %w", name, err)
	}
	return nil
}
