package realtime

import (
	"bufio"
	"net"
	"net/http"
)

func guardUpgrade(library http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// A second WebSocket for an existing session id crashes the process.
		if request.URL.Query().Has("sid") {
			http.Error(writer, "sid: transport upgrades are not supported", http.StatusBadRequest)
			return
		}
		// The packet size limit counts compressed bytes, so 12 KB could inflate to 12 MB.
		request.Header.Del("Sec-WebSocket-Extensions")

		// A PONG that is read before the library has set up its timers crashes the process.
		gated := &gatedWriter{ResponseWriter: writer, readable: make(chan struct{})}
		defer close(gated.readable)
		library.ServeHTTP(gated, request)
		// The library keeps the writer, and with it the HTTP buffers, as long as the socket.
		gated.ResponseWriter = nil
	})
}

// gatedWriter hijacks a connection whose reads block until readable is closed.
type gatedWriter struct {
	http.ResponseWriter
	readable chan struct{}
}

func (w *gatedWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	connection, buffers, err := http.NewResponseController(w.ResponseWriter).Hijack()
	return &coalescingConnection{Conn: gatedConnection{Conn: connection, readable: w.readable}}, buffers, err
}

type gatedConnection struct {
	net.Conn
	readable <-chan struct{}
}

func (c gatedConnection) Read(buffer []byte) (int, error) {
	<-c.readable
	return c.Conn.Read(buffer)
}
