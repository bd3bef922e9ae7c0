package realtime

import (
	"runtime"
	"sync"
	"time"
)

const (
	// The flusher is busy when a round starts within busyInterval of the previous one's end.
	busyInterval  = 50 * time.Millisecond
	maxFlushPause = 15 * time.Millisecond
)

// flusher writes the sessions' pending packets in the background, so that the sender of a message
// does not wait for a system call per recipient.
type flusher struct {
	mutex     sync.Mutex
	sessions  []*session
	isRunning bool
	// roundEndTime is used by the running goroutine only.
	roundEndTime time.Time
}

func (f *flusher) scheduleSessions(sessions []*session) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.sessions = append(f.sessions, sessions...)
	if !f.isRunning && len(f.sessions) > 0 {
		f.isRunning = true
		go f.flushUntilIdle()
	}
}

func (f *flusher) flushUntilIdle() {
	for sessions := f.takeSessions(); len(sessions) > 0; sessions = f.takeSessions() {
		startTime := time.Now()
		isBusy := startTime.Sub(f.roundEndTime) < busyInterval
		for _, scheduled := range sessions {
			scheduled.flushPackets()
			// The library starts a goroutine per write. Hundreds at once deliver a lone message
			// soonest, but round after round they would delay every request.
			if isBusy {
				runtime.Gosched()
			}
		}
		f.roundEndTime = time.Now()
		// The pause lets a busy group's next messages share one write. After a few sockets it is negligible.
		time.Sleep(min(f.roundEndTime.Sub(startTime), maxFlushPause))
	}
}

func (f *flusher) takeSessions() (sessions []*session) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	sessions, f.sessions = f.sessions, nil
	f.isRunning = len(sessions) > 0
	return sessions
}
