package jobs_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"threefold/server/internal/database"
	"threefold/server/internal/jobs"
	"threefold/server/internal/media"
	"threefold/server/internal/outbox"
	"threefold/server/internal/redisclient"
)

func (p *testProcess) startRunnerWithHandlers(handlers map[outbox.Kind]jobs.Handler) {
	runner, err := jobs.Start(jobs.Options{
		Queue: p.Queue, Redis: redisclient.Unwrap(p.Redis), RedisPrefix: p.Config.RedisPrefix, Logger: p.Logger, Handlers: handlers,
	})
	require.NoError(p.t, err)
	p.t.Cleanup(runner.Stop)
}

func (p *testProcess) addMediaJobs(jobCount int) {
	subjectIDs := lo.Times(jobCount, func(int) uuid.UUID { return uuid.New() })
	require.NoError(p.t, database.RunTransaction(p.t.Context(), p.DB, func(tx *gorm.DB) error {
		return p.Queue.Add(tx, media.JobDeleteFiles, subjectIDs...)
	}))
}

func TestTheRelayAbandonsADatabaseConnectionThatHangs(t *testing.T) {
	t.Parallel()
	process := newTestProcess(t)
	_, proxy := process.StartPeerBehindDatabaseProxy()
	proxy.Stall()
	proxy.Enable()

	process.addMediaJobs(1)

	process.WaitForJobs()
}

func TestARetryGetsALongerTimeoutThanTheFirstAttempt(t *testing.T) {
	t.Parallel()
	process, timeouts := newTestProcess(t), make(chan time.Duration, 10)
	process.startRunnerWithHandlers(map[outbox.Kind]jobs.Handler{testKind: func(ctx context.Context, _ uuid.UUID) error {
		timeouts <- time.Until(lo.Must(ctx.Deadline()))
		return errors.New("not finished")
	}})

	require.NoError(t, process.addJobs(uuid.New()))

	assert.LessOrEqual(t, <-timeouts, 30*time.Second)
	assert.Greater(t, <-timeouts, 30*time.Second)
}

func TestMediaJobsThatHangDelayNoOtherJob(t *testing.T) {
	t.Parallel()
	process := newTestProcess(t)
	process.addMediaJobs(20)
	require.NoError(t, process.addJobs(uuid.New()))

	process.startRunnerWithHandlers(map[outbox.Kind]jobs.Handler{
		media.JobDeleteFiles: func(context.Context, uuid.UUID) error {
			<-t.Context().Done()
			return nil
		},
		testKind: func(context.Context, uuid.UUID) error {
			process.runCount.Add(1)
			return nil
		},
	})

	require.Eventually(t, func() bool { return process.runCount.Load() == 1 }, time.Minute, 20*time.Millisecond)
}
