package main

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"

	"threefold/server/api"
)

// maxQuickLatency tells an answer that waited for no dependency from one that waited for a 10 or 15 s
// timeout, with room for a busy machine.
const maxQuickLatency = 4 * time.Second

// outcome is the result of a request that is not retried.
type outcome struct {
	// status is 200 for any success, and 0 without a response.
	status  int
	err     error
	latency time.Duration
}

type outcomes []outcome

func sendProbe(ctx context.Context, caller *device, target *process, sent request) outcome {
	startTime := time.Now()
	_, err := caller.sendOnce(ctx, target.httpOrigin, sent)
	return outcome{status: lo.Ternary(err == nil, http.StatusOK, getRefusalStatus(err)), err: err, latency: time.Since(startTime)}
}

// sendBurst sends requestCount requests of the idle devices to the first process, all at once.
func (s *suite) sendBurst(ctx context.Context, requestCount int, buildRequest func(index int) request) outcomes {
	return parallel.Times(requestCount, func(index int) outcome {
		return sendProbe(ctx, s.idleDevices[index%idleCount], s.cluster.processes[0], buildRequest(index))
	})
}

// checkJournal saves and reads entries through each process until runOutage returns.
func (s *suite) checkJournal(ctx context.Context, runOutage func()) {
	outage, endOutage := context.WithCancel(context.Background())
	go func() {
		defer endOutage()
		runOutage()
	}()
	var results outcomes
	for ; outage.Err() == nil; sleep(outage, pollInterval) {
		for _, target := range s.cluster.processes {
			s.probeEntryCount++
			author := lo.Sample(s.idleDevices)
			save := buildSaveRequest(formatDate(firstTextEntryYear, s.probeEntryCount), api.SaveEntryRequest{Items: []string{"Still here"}})
			results = append(results, sendProbe(ctx, author, target, save), sendProbe(ctx, author, target, buildGetRequest(save.path)))
		}
	}
	s.report.addCheck(results.requireQuickStatus(http.StatusOK), "the journal is written and read without a retry (%s)", results)
}

func (o outcomes) filterByStatus(status int) outcomes {
	return lo.Filter(o, func(result outcome, _ int) bool { return result.status == status })
}

func (o outcomes) requireStatus(expectedStatuses ...int) error {
	if len(o) == 0 {
		return fmt.Errorf("no request got a status in %v", expectedStatuses)
	}
	unexpected := lo.Reject(o, func(result outcome, _ int) bool { return slices.Contains(expectedStatuses, result.status) })
	if len(unexpected) > 0 {
		return fmt.Errorf("%d requests got no status in %v, such as status=%d: %w",
			len(unexpected), expectedStatuses, unexpected[0].status, unexpected[0].err)
	}
	return nil
}

func (o outcomes) requireQuickStatus(expectedStatus int) error {
	if err := o.requireStatus(expectedStatus); err != nil {
		return err
	}
	if o.findMaxLatency() > maxQuickLatency {
		return fmt.Errorf("the slowest exceeds maxQuickLatency=%s", maxQuickLatency)
	}
	return nil
}

func (o outcomes) findMaxLatency() time.Duration {
	return lo.Max(lo.Map(o, func(result outcome, _ int) time.Duration { return result.latency }))
}

func (o outcomes) String() string {
	return fmt.Sprintf("%d requests, slowest %s", len(o), o.findMaxLatency().Round(time.Millisecond))
}
