package ratelimit_test

import (
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"threefold/server/internal/ratelimit"
	"threefold/server/internal/redisclient"
)

func TestARequestIsAllowedWhenRedisDoesNotAnswer(t *testing.T) {
	silentListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer silentListener.Close()
	client, err := redisclient.Open("redis://" + silentListener.Addr().String())
	require.NoError(t, err)
	defer client.Close()
	limiter := ratelimit.Limiter{Redis: redisclient.Wrap(client), Logger: slog.New(slog.DiscardHandler)}

	err = limiter.CountRequest(t.Context(), "saveEntry", "user", ratelimit.Rule{MaxCount: 0, Window: time.Minute})

	require.NoError(t, err)
}
