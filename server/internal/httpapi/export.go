package httpapi

import (
	"strconv"

	"github.com/gofiber/fiber/v2"
)

func (h *Handlers) ExportJournal(c *fiber.Ctx) error {
	archive, err := h.Exports.OpenArchive(c.UserContext(), getUserID(c))
	if err != nil {
		return err
	}
	c.Attachment(archive.FileName)
	c.Set("X-Estimated-Bytes", strconv.FormatInt(archive.EstimatedBytes, 10))
	// Fiber closes the stream. After a read error it drops the connection without the final chunk.
	return sendStream(c, archive.Content)
}
