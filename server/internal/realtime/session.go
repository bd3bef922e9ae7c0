package realtime

import (
	"sync"
	"sync/atomic"

	"github.com/zishang520/engine.io/v2/engine"
	"github.com/zishang520/engine.io/v2/types"

	"threefold/server/internal/auth"
)

// maxPendingPackets makes an emitter that outruns the flusher do the writing, which slows it down.
const maxPendingPackets = 64

// session is one authenticated socket.
type session struct {
	caller            auth.Caller
	connection        engine.Socket
	pendingEventCount atomic.Int32

	packetMutex    sync.Mutex
	pendingPackets [][]byte
}

// queuePacket reports whether packet is the first since the last flush.
func (s *session) queuePacket(packet []byte) (isFirst bool) {
	s.packetMutex.Lock()
	s.pendingPackets = append(s.pendingPackets, packet)
	packetCount := len(s.pendingPackets)
	s.packetMutex.Unlock()

	if packetCount >= maxPendingPackets {
		s.flushPackets()
	}
	return packetCount == 1
}

// flushPackets hands the pending packets to the library, which never blocks on the client.
func (s *session) flushPackets() {
	s.packetMutex.Lock()
	defer s.packetMutex.Unlock()
	for _, packet := range s.pendingPackets {
		s.connection.Write(types.NewStringBuffer(packet), nil, nil)
	}
	s.pendingPackets = nil
}
