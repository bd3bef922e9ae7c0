package event

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestCrashedProcessIsReportedOnce(t *testing.T) {
	ownID, startTime := uuid.New(), time.Now()
	monitor := newProcessMonitor(ownID, startTime)
	monitor.recordEnvelope(envelope{ProcessID: uuid.New()}, startTime)
	deadline := startTime.Add(heartbeatTimeout)
	monitor.recordEnvelope(envelope{ProcessID: ownID}, deadline)

	assert.False(t, monitor.detectTimeout(deadline.Add(-time.Second)))
	assert.True(t, monitor.detectTimeout(deadline))
	assert.False(t, monitor.detectTimeout(deadline.Add(time.Second)))
}

func TestCleanShutdownIsNotReported(t *testing.T) {
	ownID, otherID, startTime := uuid.New(), uuid.New(), time.Now()
	monitor := newProcessMonitor(ownID, startTime)
	monitor.recordEnvelope(envelope{ProcessID: otherID}, startTime)
	monitor.recordEnvelope(envelope{ProcessID: otherID, IsLast: true}, startTime)
	deadline := startTime.Add(heartbeatTimeout)
	monitor.recordEnvelope(envelope{ProcessID: ownID}, deadline)

	assert.False(t, monitor.detectTimeout(deadline))
}

func TestRedisOutageIsReportedOncePerTimeout(t *testing.T) {
	startTime := time.Now()
	monitor := newProcessMonitor(uuid.New(), startTime)

	assert.True(t, monitor.detectTimeout(startTime.Add(heartbeatTimeout)))
	assert.False(t, monitor.detectTimeout(startTime.Add(heartbeatTimeout+time.Second)))
	assert.True(t, monitor.detectTimeout(startTime.Add(2*heartbeatTimeout)))
}
