// Command faults injects faults into two production server processes under load, and checks that
// nothing is lost, as docs/faults.md describes.
package main

import (
	"context"
	"flag"
	"fmt"
	"log"
	"os"
	"os/signal"
	"regexp"
	"syscall"
	"time"
)

const runTimeout = 15 * time.Minute

// scenario injects a fault, checks what must hold during it, and ends it.
type scenario struct {
	name        string
	injectFault func(*suite, context.Context) error
}

// A crash or a Redis outage makes every client reconnect, which would hide a lost event of the first
// scenario. Both come early nevertheless, because asynq takes up to two minutes to recover a job.
var scenarios = []scenario{
	{"PostgreSQL is cut", (*suite).cutDatabase},
	{"a process is killed", (*suite).killProcesses},
	{"Redis is cut and emptied", (*suite).cutAndEmptyRedis},
	{"Redis hangs", (*suite).stallRedis},
	{"PostgreSQL hangs", (*suite).stallDatabase},
	{"the media store, SMTP and the model fail", (*suite).cutServices},
	{"the media store, SMTP and the model hang", (*suite).stallServices},
	{"overload", (*suite).overloadProcess},
}

func main() {
	var namePattern regexp.Regexp
	flag.TextVar(&namePattern, "run", regexp.MustCompile(""), "run only the scenarios whose name matches this `pattern`")
	flag.Parse()
	log.SetFlags(log.Ltime)

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runScenarios(ctx, &namePattern)
	stop()
	if err != nil {
		log.Fatal(err)
	}
}

func runScenarios(ctx context.Context, namePattern *regexp.Regexp) error {
	s := &suite{}
	defer s.cluster.close()
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	if err := s.setUp(ctx); err != nil {
		return err
	}
	if namePattern.MatchString(socketChurnName) {
		if err := s.churnSockets(ctx); err != nil {
			return fmt.Errorf("%s: %w", socketChurnName, err)
		}
	}

	s.workload.start(ctx)
	log.Print("no fault")
	s.checkRecovery(ctx)
	for _, selected := range scenarios {
		if !namePattern.MatchString(selected.name) {
			continue
		}
		log.Print(selected.name)
		if err := selected.injectFault(s, ctx); err != nil {
			return fmt.Errorf("%s: %w", selected.name, err)
		}
		s.checkRecovery(ctx)
		if ctx.Err() != nil {
			return ctx.Err()
		}
	}
	s.checkFinalState(ctx)
	return s.report.printSummary()
}
