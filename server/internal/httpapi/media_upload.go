package httpapi

import (
	"cmp"
	"io"
	"mime/multipart"
	"strconv"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/media"
	"threefold/server/internal/problem"
)

func (h *Handlers) UploadMedia(c *fiber.Ctx) error {
	// The body is not streamed, so Fiber parses it in memory and writes no temporary file.
	form, err := c.MultipartForm()
	if err != nil {
		return problem.NewInvalidInput("body", "must be multipart/form-data")
	}
	chunk, err := decodeChunk(form)
	if err != nil {
		return err
	}
	result, err := h.Media.UploadChunk(c.UserContext(), getUserID(c), chunk)
	return sendJSON(c, result, err)
}

func decodeChunk(form *multipart.Form) (media.Chunk, error) {
	var clientIDError, totalBytesError, byteOffsetError, posterError, fileError error
	chunk := media.Chunk{Kind: api.MediaKind(lo.FirstOrEmpty(form.Value["kind"]))}
	chunk.ClientID, clientIDError = parseFormID(form, "clientId")
	chunk.TotalBytes, totalBytesError = parseFormInteger(form, "totalBytes")
	chunk.ByteOffset, byteOffsetError = parseFormInteger(form, "byteOffset")
	chunk.Content, fileError = readFormFile(form, "file")
	if lo.HasKey(form.Value, "posterMediaId") {
		chunk.PosterMediaID = new(uuid.UUID)
		*chunk.PosterMediaID, posterError = parseFormID(form, "posterMediaId")
	}
	return chunk, cmp.Or(clientIDError, totalBytesError, byteOffsetError, posterError, fileError)
}

func parseFormID(form *multipart.Form, field string) (uuid.UUID, error) {
	id, err := uuid.Parse(lo.FirstOrEmpty(form.Value[field]))
	if err != nil {
		return uuid.Nil, problem.NewInvalidInput(field, "must be a UUID")
	}
	return id, nil
}

func parseFormInteger(form *multipart.Form, field string) (int64, error) {
	integer, err := strconv.ParseInt(lo.FirstOrEmpty(form.Value[field]), 10, 64)
	if err != nil {
		return 0, problem.NewInvalidInput(field, "must be an integer")
	}
	return integer, nil
}

func readFormFile(form *multipart.Form, field string) ([]byte, error) {
	if len(form.File[field]) != 1 {
		return nil, problem.NewInvalidInput(field, "must be one part with a filename")
	}
	header := form.File[field][0]
	file, err := header.Open()
	if err != nil {
		return nil, err
	}
	defer file.Close()
	content := make([]byte, header.Size)
	_, err = io.ReadFull(file, content)
	return content, err
}
