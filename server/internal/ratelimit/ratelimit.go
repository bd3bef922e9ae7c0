// Package ratelimit counts requests in Redis, so that a limit holds across server processes.
package ratelimit

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"

	"threefold/server/internal/problem"
	"threefold/server/internal/redisclient"
)

const redisTimeout = 100 * time.Millisecond

// countScript increments a fixed-window counter and returns it with the milliseconds left.
var countScript = redis.NewScript(`
local count = redis.call('INCR', KEYS[1])
if count == 1 then redis.call('PEXPIRE', KEYS[1], ARGV[1]) end
return {count, redis.call('PTTL', KEYS[1])}`)

// Rule allows MaxCount requests per Window.
type Rule struct {
	MaxCount int64
	Window   time.Duration
}

// Limiter applies rules.
type Limiter struct {
	Redis     redisclient.Handle
	KeyPrefix string
	Logger    *slog.Logger
}

// CountRequest counts one use of operation by subject, a user id or an IP address, and returns a
// 429 once rule is exceeded. It allows the request when Redis fails, so that writing never depends
// on Redis.
func (l *Limiter) CountRequest(ctx context.Context, operation, subject string, rule Rule) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()

	key := fmt.Sprintf("%s:ratelimit:%s:%s", l.KeyPrefix, operation, subject)
	reply, err := countScript.Run(ctx, redisclient.Unwrap(l.Redis), []string{key}, rule.Window.Milliseconds()).Int64Slice()
	if err != nil {
		l.Logger.Warn("rate limit not applied", "operation", operation, "error", err)
		return nil
	}
	requestCount, retryAfter := reply[0], time.Duration(reply[1])*time.Millisecond
	if requestCount > rule.MaxCount {
		return problem.NewRateLimited(retryAfter, "%s allows %d requests per %s", operation, rule.MaxCount, rule.Window)
	}
	return nil
}
