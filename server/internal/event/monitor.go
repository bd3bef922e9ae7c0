package event

import (
	"time"

	"github.com/google/uuid"
)

// heartbeatTimeout bounds how long a socket can miss events, or outlive its sign-in, while Redis is
// down or after a process has crashed between a commit and its event.
const heartbeatTimeout = 20 * time.Second

// processMonitor tracks the newest envelope of each process, this one included.
type processMonitor struct {
	ownProcessID uuid.UUID
	lastSeenAt   map[uuid.UUID]time.Time
}

func newProcessMonitor(ownProcessID uuid.UUID, now time.Time) *processMonitor {
	return &processMonitor{ownProcessID: ownProcessID, lastSeenAt: map[uuid.UUID]time.Time{ownProcessID: now}}
}

func (m *processMonitor) recordEnvelope(message envelope, now time.Time) {
	if message.IsLast {
		delete(m.lastSeenAt, message.ProcessID)
		return
	}
	m.lastSeenAt[message.ProcessID] = now
}

// detectTimeout reports whether a process has exceeded heartbeatTimeout. Another process is reported
// once. This process's own heartbeats stop while Redis is down, which is reported once per timeout.
func (m *processMonitor) detectTimeout(now time.Time) bool {
	hasTimedOut := false
	for processID, lastSeenAt := range m.lastSeenAt {
		if now.Sub(lastSeenAt) >= heartbeatTimeout {
			delete(m.lastSeenAt, processID)
			hasTimedOut = true
		}
	}
	if hasTimedOut {
		m.lastSeenAt[m.ownProcessID] = now
	}
	return hasTimedOut
}
