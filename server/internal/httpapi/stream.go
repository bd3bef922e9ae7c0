package httpapi

import (
	"io"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
)

// sendStream applies the server's write timeout to each part of content instead of the whole response,
// so that a slow client finishes and one that stops reading is disconnected.
func sendStream(c *fiber.Ctx, content io.ReadCloser, byteCount ...int) error {
	stream := deadlineExtender{ReadCloser: content, connection: c.Context().Conn(), timeout: c.App().Config().WriteTimeout}
	return c.SendStream(stream, byteCount...)
}

type deadlineExtender struct {
	io.ReadCloser
	connection net.Conn
	timeout    time.Duration
}

func (e deadlineExtender) Read(buffer []byte) (int, error) {
	readCount, err := e.ReadCloser.Read(buffer)
	// If the connection has closed, the write that follows reports it.
	_ = e.connection.SetWriteDeadline(time.Now().Add(e.timeout))
	return readCount, err
}
