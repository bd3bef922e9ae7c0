package export

import (
	"archive/zip"
	"compress/flate"
	"context"
	"fmt"
	"io"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// writeArchive omits the ZIP directory after a failure, so no tool opens a partial archive as complete.
func writeArchive(ctx context.Context, output io.Writer, source *journal) error {
	archive := zip.NewWriter(output)
	addFile := func(path string, writeContent func(context.Context, io.Writer, *journal) error) error {
		file, err := archive.CreateHeader(&zip.FileHeader{Name: path, Method: zip.Deflate, Modified: source.exportedAt})
		if err != nil {
			return err
		}
		if err := writeContent(ctx, file, source); err != nil {
			return fmt.Errorf("write %s: %w", path, err)
		}
		return nil
	}

	if err := addFile("journal.json", writeJSON); err != nil {
		return err
	}
	if err := addFile("journal.html", writeHTML); err != nil {
		return err
	}
	disableCompression(archive)
	for _, path := range slices.Sorted(maps.Keys(source.filesByPath)) {
		if err := addFile(path, source.filesByPath[path].writeContent); err != nil {
			return err
		}
	}
	if err := source.requireActiveUser(ctx); err != nil {
		return err
	}
	return archive.Close()
}

// disableCompression is for media, which is compressed already. The method stays Deflate, because
// some readers reject a streamed file that has the method Store.
func disableCompression(archive *zip.Writer) {
	compressor := lo.Must(flate.NewWriter(nil, flate.NoCompression))
	archive.RegisterCompressor(zip.Deflate, func(output io.Writer) (io.WriteCloser, error) {
		compressor.Reset(output)
		return compressor, nil
	})
}

// fileReference identifies a media file that the JSON or the page links to.
type fileReference struct {
	mediaID     uuid.UUID
	isThumbnail bool
}

func (r fileReference) writeContent(ctx context.Context, output io.Writer, source *journal) error {
	file, err := source.service.Media.GetVisibleFile(ctx, source.user.ID, r.mediaID, r.isThumbnail)
	if err != nil {
		return err
	}
	content, err := source.service.Media.OpenFile(ctx, file)
	if err != nil {
		return err
	}
	_, err = io.CopyN(output, content, file.ByteCount)
	return err
}
