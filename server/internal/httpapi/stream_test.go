package httpapi

import (
	"crypto/rand"
	"io"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

const testWriteTimeout = time.Second

// openStream returns the source of a streamed response, and the body that its client receives.
func openStream(t *testing.T) (source io.WriteCloser, body io.Reader) {
	content, source := io.Pipe()
	server := fiber.New(fiber.Config{WriteTimeout: testWriteTimeout, DisableStartupMessage: true})
	server.Get("/", func(c *fiber.Ctx) error {
		c.Response().ImmediateHeaderFlush = true
		return sendStream(c, content)
	})
	listener := lo.Must(net.Listen("tcp", "127.0.0.1:0"))
	t.Cleanup(func() { _ = listener.Close() })
	go func() { _ = server.Listener(listener) }()

	response, err := http.Get("http://" + listener.Addr().String())
	require.NoError(t, err)
	t.Cleanup(func() { _ = response.Body.Close() })
	return source, response.Body
}

func TestAStreamIsClosedWhenItsClientStopsReading(t *testing.T) {
	t.Parallel()
	source, _ := openStream(t)

	_, err := io.Copy(source, rand.Reader)

	require.ErrorIs(t, err, io.ErrClosedPipe)
}

func TestAStreamMayOutlastTheWriteTimeout(t *testing.T) {
	t.Parallel()
	source, body := openStream(t)
	time.AfterFunc(2*testWriteTimeout, func() {
		_, _ = io.WriteString(source, "late")
		_ = source.Close()
	})

	received, err := io.ReadAll(body)

	require.NoError(t, err)
	require.Equal(t, "late", string(received))
}
