package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"threefold/server/internal/apitest"
	"threefold/server/internal/apitest/tcpproxy"
	"threefold/server/internal/app"
	"threefold/server/internal/database"
	"threefold/server/internal/jobs"
	"threefold/server/internal/outbox"
)

const testKind outbox.Kind = "test:run-job"

// testProcess has a server's connections, but only the runners that the test starts.
type testProcess struct {
	*apitest.Server
	t          *testing.T
	redisProxy *tcpproxy.Proxy
	runCount   atomic.Int64
}

func newTestProcess(t *testing.T) *testProcess {
	server := apitest.NewServer(t)
	server.Stop()
	application, err := app.New(server.Config, app.Dependencies{Logger: server.Logger})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, application.Close()) })
	server.App = application

	redisProxy, err := tcpproxy.Start(lo.Must(redis.ParseURL(server.Config.RedisURL)).Addr)
	require.NoError(t, err)
	t.Cleanup(redisProxy.Close)
	return &testProcess{Server: server, t: t, redisProxy: redisProxy}
}

// startRunner counts the runs of testKind, and calls onFirstRun, if any, during the first.
func (p *testProcess) startRunner(onFirstRun func() error, periodic ...jobs.Periodic) {
	redisOptions := lo.Must(redis.ParseURL(p.Config.RedisURL))
	redisOptions.Addr = p.redisProxy.Address()
	client := redis.NewClient(redisOptions)
	p.t.Cleanup(func() { assert.NoError(p.t, client.Close()) })

	runner, err := jobs.Start(jobs.Options{
		Queue: p.Queue, Redis: client, RedisPrefix: p.Config.RedisPrefix, Logger: p.Logger, Periodic: periodic,
		Handlers: map[outbox.Kind]jobs.Handler{testKind: func(context.Context, uuid.UUID) error {
			if p.runCount.Add(1) == 1 && onFirstRun != nil {
				return onFirstRun()
			}
			return nil
		}},
	})
	require.NoError(p.t, err)
	p.t.Cleanup(runner.Stop)
}

func (p *testProcess) addJobs(subjectIDs ...uuid.UUID) error {
	return database.RunTransaction(p.t.Context(), p.DB, func(tx *gorm.DB) error { return p.Queue.Add(tx, testKind, subjectIDs...) })
}

func (p *testProcess) assertRunCount(expectedCount int64) {
	p.t.Helper()
	p.WaitForJobs()
	assert.Equal(p.t, expectedCount, p.runCount.Load())
}

func TestEachJobRunsOnceAcrossTwoRunners(t *testing.T) {
	t.Parallel()
	process := newTestProcess(t)
	process.startRunner(nil)
	process.startRunner(nil)

	require.NoError(t, process.addJobs(lo.Times(600, func(int) uuid.UUID { return uuid.New() })...))

	process.assertRunCount(600)
}

func TestARolledBackJobNeverRuns(t *testing.T) {
	t.Parallel()
	process := newTestProcess(t)
	process.startRunner(nil)

	require.Error(t, database.RunTransaction(t.Context(), process.DB, func(tx *gorm.DB) error {
		require.NoError(t, process.Queue.Add(tx, testKind, uuid.New()))
		return errors.New("rollback")
	}))

	process.assertRunCount(0)
}

func TestRequestsForAWaitingJobAreCoalesced(t *testing.T) {
	t.Parallel()
	process, subjectID := newTestProcess(t), uuid.New()
	require.NoError(t, process.addJobs(subjectID, subjectID))
	require.NoError(t, process.addJobs(subjectID))

	process.startRunner(nil)

	process.assertRunCount(1)
}

func TestRequestsDuringARunCauseOneMoreRun(t *testing.T) {
	t.Parallel()
	process, subjectID := newTestProcess(t), uuid.New()
	process.startRunner(func() error { return errors.Join(process.addJobs(subjectID), process.addJobs(subjectID)) })

	require.NoError(t, process.addJobs(subjectID))

	process.assertRunCount(2)
}

func TestAFailedJobIsRetried(t *testing.T) {
	t.Parallel()
	process := newTestProcess(t)
	process.startRunner(func() error { return errors.New("store is down") })

	require.NoError(t, process.addJobs(uuid.New()))

	process.assertRunCount(2)
}

func TestAJobAddedWhileRedisIsDownRunsWhenItReturns(t *testing.T) {
	t.Parallel()
	process := newTestProcess(t)
	process.redisProxy.Disable()
	process.startRunner(nil)
	require.NoError(t, process.addJobs(uuid.New()))
	require.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.Contains(t, process.Log.String(), "stay pending")
	}, time.Minute, 20*time.Millisecond)

	process.redisProxy.Enable()

	process.assertRunCount(1)
}

func TestAJobThatRedisLostIsEnqueuedAgainOnceStale(t *testing.T) {
	t.Parallel()
	process := newTestProcess(t)
	require.NoError(t, process.addJobs(uuid.New()))
	job := lo.Must(process.Queue.ListDueJobs(t.Context(), 1))[0]
	require.NoError(t, process.Queue.MarkEnqueued(t.Context(), []uuid.UUID{job.ID}))
	require.Empty(t, lo.Must(process.Queue.ListDueJobs(t.Context(), 1)))
	process.startRunner(nil)

	require.NoError(t, process.DB.Exec("UPDATE pending_jobs SET enqueue_at = enqueue_at - interval '30 seconds'").Error)

	process.assertRunCount(1)
}

func TestAPeriodicJobRunsRepeatedly(t *testing.T) {
	t.Parallel()
	var runCount atomic.Int64

	newTestProcess(t).startRunner(nil, jobs.Periodic{Name: "test:count-runs", Schedule: "@every 1s", Run: func(context.Context) error {
		runCount.Add(1)
		return nil
	}})

	require.Eventually(t, func() bool { return runCount.Load() >= 2 }, time.Minute, 20*time.Millisecond)
}
