package main

import (
	"context"
	"fmt"
	"time"
)

const pollInterval = 100 * time.Millisecond

// waitUntil polls check until it returns nil, and returns how long that took.
func waitUntil(ctx context.Context, timeout time.Duration, check func() error) (time.Duration, error) {
	startTime := time.Now()
	for {
		err := check()
		elapsed := time.Since(startTime).Round(pollInterval)
		if err == nil || elapsed >= timeout || ctx.Err() != nil {
			return elapsed, err
		}
		sleep(ctx, pollInterval)
	}
}

// waitForTrigger waits for a channel that a proxy's RunBeforeRequest or RunBeforeReply returned.
func waitForTrigger(ctx context.Context, done <-chan struct{}) error {
	select {
	case <-done:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(recoveryTimeout):
		return fmt.Errorf("no request triggered the fault within %s", recoveryTimeout)
	}
}

// sleep returns early when ctx ends.
func sleep(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
