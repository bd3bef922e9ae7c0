package main

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"
)

// recoveryTimeout is twice the server's slowest recovery, the 20 s timeouts of a silent process and
// of an abandoned transaction.
const recoveryTimeout = 40 * time.Second

// checkRecovery runs after each fault, because the reconnections of a later fault would hide a lost event.
func (s *suite) checkRecovery(ctx context.Context) {
	writerDuration, err := s.workload.waitForWrites(ctx)
	s.report.addCheck(err, "every writer makes progress (%s)", writerDuration)

	listenerDuration, err := s.workload.waitForListeners(ctx, time.Now())
	s.report.addCheck(err, "every listener has every message and receives new ones (%s)", writerDuration+listenerDuration)
}

// waitForWrites waits until each stream has completed the write in progress and a new one.
func (w *workload) waitForWrites(ctx context.Context) (time.Duration, error) {
	expectedCounts := lo.Map(w.streams, func(stream *writeStream, _ int) int64 { return stream.acknowledgedCount.Load() + 2 })
	return waitUntil(ctx, recoveryTimeout, func() error {
		for index, stream := range w.streams {
			if stream.acknowledgedCount.Load() < expectedCounts[index] {
				return fmt.Errorf("%s are not acknowledged", stream)
			}
		}
		return nil
	})
}

// waitForListeners waits for the messages acknowledged so far, and for events after eventStartTime.
func (w *workload) waitForListeners(ctx context.Context, eventStartTime time.Time) (time.Duration, error) {
	expectedTexts := w.listAcknowledgedMessages()
	return waitUntil(ctx, recoveryTimeout, func() error {
		for _, member := range w.listeners {
			if err := cmp.Or(member.requireMessages(expectedTexts), member.requireEventsSince(eventStartTime)); err != nil {
				return err
			}
		}
		return nil
	})
}
