// Package redisclient opens Redis clients.
package redisclient

import (
	"errors"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
)

// go-redis prints an unstructured line for every failed dial. Callers log the errors that it returns.
func init() {
	logging.Disable()
}

// Open returns a client for redisURL, which connects on first use.
func Open(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parse error is not wrapped, because it would print the password.
		return nil, errors.New("REDIS_URL must be redis://[user:password@]host:port[/database] or the same with rediss://")
	}
	// go-redis ignores context deadlines by default.
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}

// Handle stores a client in a struct that other packages use. It hides the client's type, whose
// promoted methods add seconds of compile time to every package that can reach it.
type Handle struct {
	client any
}

// Wrap returns the handle of client.
func Wrap(client *redis.Client) Handle {
	return Handle{client: client}
}

// Unwrap returns the client of handle. As a method it would expose the type again.
func Unwrap(handle Handle) *redis.Client {
	return handle.client.(*redis.Client)
}
