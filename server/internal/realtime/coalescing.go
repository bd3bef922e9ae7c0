package realtime

import (
	"bufio"
	"net"
	"sync"
	"sync/atomic"

	"github.com/zishang520/engine.io/v2/engine"
)

const writeBufferBytes = 16 << 10

// Buffers are pooled so that an idle socket holds none.
var writeBuffers = sync.Pool{New: func() any { return bufio.NewWriterSize(nil, writeBufferBytes) }}

// coalescingConnection writes a batch of frames with one system call. The library makes one per frame,
// which is the largest cost of a busy group chat.
type coalescingConnection struct {
	net.Conn
	isInBatch atomic.Bool
	mutex     sync.Mutex
	buffer    *bufio.Writer
}

func coalesceWrites(connection engine.Socket) {
	coalescing := connection.Request().Websocket.NetConn().(*coalescingConnection)
	_ = connection.Transport().On("drain", func(...any) {
		if err := coalescing.finishBatch(); err != nil {
			closeConnection(connection)
		}
	})
	_ = connection.On("flush", func(...any) { coalescing.isInBatch.Store(true) })
}

func (c *coalescingConnection) Write(data []byte) (int, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if !c.isInBatch.Load() {
		return c.Conn.Write(data)
	}
	if c.buffer == nil {
		c.buffer = writeBuffers.Get().(*bufio.Writer)
		c.buffer.Reset(c.Conn)
	}
	return c.buffer.Write(data)
}

func (c *coalescingConnection) finishBatch() error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.isInBatch.Store(false)
	if c.buffer == nil {
		return nil
	}
	err := c.buffer.Flush()
	c.buffer.Reset(nil)
	writeBuffers.Put(c.buffer)
	c.buffer = nil
	return err
}
