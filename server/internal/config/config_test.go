package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/internal/config"
)

func parseWithOverrides(overrides map[string]string) error {
	variables := map[string]string{
		"DATABASE_URL":    "postgres:///threefold",
		"REDIS_URL":       "redis://127.0.0.1:6379",
		"JWT_SECRET":      strings.Repeat("j", 32),
		"ENCRYPTION_KEYS": "1:key",
		"EMAIL_HASH_KEY":  strings.Repeat("h", 32),
		"MAIL_FROM":       "hello@example.com",
		"MEDIA_DIRECTORY": "media",
	}
	maps.Copy(variables, overrides)
	_, err := config.Parse(variables)
	return err
}

func TestNoSecretHasADefault(t *testing.T) {
	for _, name := range []string{"JWT_SECRET", "ENCRYPTION_KEYS", "EMAIL_HASH_KEY"} {
		require.ErrorContains(t, parseWithOverrides(map[string]string{name: ""}), name)
	}
}

func TestAShortSecretIsRefused(t *testing.T) {
	err := parseWithOverrides(map[string]string{"JWT_SECRET": "short"})

	require.ErrorContains(t, err, "JWT_SECRET must have at least 32 characters")
}

func TestAPublicAddressWithoutTLSIsRefused(t *testing.T) {
	for _, name := range []string{"HTTP_ADDRESS", "SOCKET_ADDRESS"} {
		require.ErrorContains(t, parseWithOverrides(map[string]string{name: ":4000"}), name+"=:4000 is not loopback")
	}
}

func TestAPublicAddressIsAllowedBehindATrustedProxy(t *testing.T) {
	require.NoError(t, parseWithOverrides(map[string]string{"HTTP_ADDRESS": ":4000", "TRUSTED_PROXIES": "192.0.2.1"}))
}

func TestAPublicPprofAddressIsRefusedEvenBehindAProxy(t *testing.T) {
	err := parseWithOverrides(map[string]string{"PPROF_ADDRESS": ":6060", "TRUSTED_PROXIES": "192.0.2.1"})

	require.ErrorContains(t, err, "PPROF_ADDRESS=:6060 must be a loopback host:port")
}
