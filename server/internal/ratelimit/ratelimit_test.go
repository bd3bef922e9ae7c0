package ratelimit_test

import (
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/ratelimit"
)

func TestARequestIsAllowedWhenRedisDoesNotAnswer(t *testing.T) {
	silentListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer silentListener.Close()
	client := redis.NewClient(&redis.Options{Addr: silentListener.Addr().String(), ContextTimeoutEnabled: true})
	defer client.Close()
	limiter := ratelimit.Limiter{Redis: client, Logger: slog.New(slog.DiscardHandler)}

	err = limiter.CountRequest(t.Context(), "saveEntry", "user", ratelimit.Rule{MaxCount: 0, Window: time.Minute})

	require.NoError(t, err)
}
