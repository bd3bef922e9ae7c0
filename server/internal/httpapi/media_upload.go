package httpapi

import (
	"bytes"
	"cmp"
	"io"
	"mime/multipart"
	"strconv"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/media"
	"threefold/server/internal/problem"
)

func (h *Handlers) UploadMedia(c *fiber.Ctx) error {
	form, err := parseMultipartForm(c.Request().Body(), string(c.Request().Header.MultipartFormBoundary()))
	// The connection would otherwise keep its 4 MiB body buffer, even while idle.
	c.Request().ReleaseBody(0)
	if err != nil {
		return problem.NewInvalidInput("body", "must be complete multipart/form-data")
	}
	chunk, err := decodeChunk(form)
	if err != nil {
		return err
	}
	result, err := h.Media.UploadChunk(c.UserContext(), getUserID(c), chunk)
	return sendJSON(c, result, err)
}

func decodeChunk(form multipartForm) (media.Chunk, error) {
	var clientIDError, totalBytesError, byteOffsetError, posterError error
	chunk := media.Chunk{Kind: api.MediaKind(form["kind"]), Content: form["file"]}
	chunk.ClientID, clientIDError = form.parseID("clientId")
	chunk.TotalBytes, totalBytesError = form.parseInteger("totalBytes")
	chunk.ByteOffset, byteOffsetError = form.parseInteger("byteOffset")
	if _, hasPoster := form["posterMediaId"]; hasPoster {
		chunk.PosterMediaID = new(uuid.UUID)
		*chunk.PosterMediaID, posterError = form.parseID("posterMediaId")
	}
	return chunk, cmp.Or(clientIDError, totalBytesError, byteOffsetError, posterError)
}

// multipartForm holds each part's content by name.
type multipartForm map[string][]byte

// parseMultipartForm copies the body once, into memory. Fiber's parser allocates several times its size.
func parseMultipartForm(body []byte, boundary string) (multipartForm, error) {
	form := multipartForm{}
	contents := bytes.NewBuffer(make([]byte, 0, len(body)+bytes.MinRead))
	reader := multipart.NewReader(bytes.NewReader(body), boundary)
	for {
		part, err := reader.NextRawPart()
		// A wrapped io.EOF means a truncated body, so errors.Is would be wrong.
		if err == io.EOF {
			return form, nil
		}
		if err != nil {
			return nil, err
		}
		startOffset := contents.Len()
		if _, err := contents.ReadFrom(part); err != nil {
			return nil, err
		}
		form[part.FormName()] = contents.Bytes()[startOffset:]
	}
}

func (f multipartForm) parseID(field string) (uuid.UUID, error) {
	id, err := uuid.ParseBytes(f[field])
	if err != nil {
		return uuid.Nil, problem.NewInvalidInput(field, "must be a UUID")
	}
	return id, nil
}

func (f multipartForm) parseInteger(field string) (int64, error) {
	integer, err := strconv.ParseInt(string(f[field]), 10, 64)
	if err != nil {
		return 0, problem.NewInvalidInput(field, "must be an integer")
	}
	return integer, nil
}
