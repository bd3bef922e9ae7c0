package main

import (
	"context"
	"fmt"
	"log"
	"regexp"
	"strconv"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"threefold/server/internal/apitest/socketclient"
)

const (
	socketChurnName = "5,000 sockets connect and leave ten times"

	churnSocketCount     = 5000
	churnRoundCount      = 10
	handshakeConcurrency = 32

	megabyte = 1 << 20
	// Idle connections and workers come and go.
	maxExtraGoroutines = 10
	// The runtime keeps a descriptor for each goroutine and connection of the peak, and maps do not shrink.
	maxExtraHeapBytes = 16 * megabyte
	// The later rounds reuse that memory. This allows them 50 bytes per socket.
	maxLaterGrowthBytes = 50 * churnSocketCount * (churnRoundCount - 1)
)

var (
	goroutineCountPattern = regexp.MustCompile(`goroutine profile: total (\d+)`)
	heapBytesPattern      = regexp.MustCompile(`# HeapAlloc = (\d+)`)
)

// churnSockets needs a process without other load.
func (s *suite) churnSockets(ctx context.Context) error {
	log.Print(socketChurnName)
	target := s.cluster.processes[0]
	startGoroutineCount, err := target.countGoroutines(ctx)
	if err != nil {
		return err
	}
	startHeapBytes, err := target.measureLiveHeap(ctx)
	if err != nil {
		return err
	}

	var goroutineCount int
	var goroutineLeak error
	heapBytesByRound := make([]int, churnRoundCount)
	for round := range heapBytesByRound {
		if err := s.connectAndCloseSockets(ctx, target); err != nil {
			return err
		}
		goroutineCount, goroutineLeak = target.waitForGoroutineCount(ctx, startGoroutineCount+maxExtraGoroutines)
		if heapBytesByRound[round], err = target.measureLiveHeap(ctx); err != nil {
			return err
		}
	}
	s.report.addCheck(goroutineLeak, "goroutines return to their starting level (%d, then %d)", startGoroutineCount, goroutineCount)
	endHeapBytes := heapBytesByRound[churnRoundCount-1]
	s.checkHeapGrowth("the live heap returns to its starting level", startHeapBytes, endHeapBytes, maxExtraHeapBytes)
	s.checkHeapGrowth("the live heap does not grow after the first round", heapBytesByRound[0], endHeapBytes, maxLaterGrowthBytes)
	return nil
}

func (s *suite) connectAndCloseSockets(ctx context.Context, target *process) error {
	sockets := make([]*socketclient.Client, churnSocketCount)
	var handshakes errgroup.Group
	handshakes.SetLimit(handshakeConcurrency)
	for index := range sockets {
		handshakes.Go(func() (err error) {
			options := socketclient.Options{Origin: target.socketOrigin, AccessToken: s.idleDevices[index%idleCount].accessToken}
			sockets[index], err = socketclient.Connect(ctx, options)
			return err
		})
	}
	err := handshakes.Wait()
	for _, socket := range lo.Compact(sockets) {
		socket.Close()
	}
	return err
}

func (s *suite) checkHeapGrowth(description string, startBytes, endBytes, maxGrowthBytes int) {
	s.report.addCheck(requireAtMost("heapBytes", endBytes, startBytes+maxGrowthBytes),
		"%s (%.1f MB, then %.1f MB)", description, float64(startBytes)/megabyte, float64(endBytes)/megabyte)
}

func requireAtMost(name string, value, limit int) error {
	if value > limit {
		return fmt.Errorf("%s=%d exceeds %d", name, value, limit)
	}
	return nil
}

func (p *process) waitForGoroutineCount(ctx context.Context, maxCount int) (goroutineCount int, err error) {
	_, err = waitUntil(ctx, recoveryTimeout, func() (err error) {
		if goroutineCount, err = p.countGoroutines(ctx); err != nil {
			return err
		}
		return requireAtMost("goroutineCount", goroutineCount, maxCount)
	})
	return goroutineCount, err
}

func (p *process) countGoroutines(ctx context.Context) (int, error) {
	return p.readProfileValue(ctx, "goroutine?debug=1", goroutineCountPattern)
}

// measureLiveHeap collects twice, because a sync.Pool's contents survive one collection.
func (p *process) measureLiveHeap(ctx context.Context) (int, error) {
	const profile = "heap?debug=1&gc=1"
	if _, err := p.readProfileValue(ctx, profile, heapBytesPattern); err != nil {
		return 0, err
	}
	return p.readProfileValue(ctx, profile, heapBytesPattern)
}

func (p *process) readProfileValue(ctx context.Context, profile string, pattern *regexp.Regexp) (int, error) {
	content, err := new(device).sendOnce(ctx, p.pprofOrigin, buildGetRequest("/debug/pprof/"+profile))
	if err != nil {
		return 0, err
	}
	match := pattern.FindSubmatch(content)
	if match == nil {
		return 0, fmt.Errorf("profile=%s does not match %s", profile, pattern)
	}
	return strconv.Atoi(string(match[1]))
}
