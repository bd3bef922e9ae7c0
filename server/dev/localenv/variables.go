// Package localenv prepares settings and databases for development, tests and benchmarks.
package localenv

import (
	"maps"
	"os"

	"github.com/caarlos0/env/v11"
)

// These secrets are public, so they protect development data only.
var defaults = map[string]string{
	"DATABASE_URL":    "postgres:///threefold_dev",
	"REDIS_URL":       "redis://127.0.0.1:6379",
	"REDIS_PREFIX":    "threefold_dev",
	"CONTROL_ADDRESS": "127.0.0.1:4002",
	"JWT_SECRET":      "development-only-jwt-secret-0123456789",
	"ENCRYPTION_KEYS": "dev:ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
	"EMAIL_HASH_KEY":  "development-only-email-hash-key-0123456789",
	"MAIL_FROM":       "Threefold <hello@example.com>",
	"MEDIA_DIRECTORY": ".data/media",
}

// ReadVariables returns the process's environment variables over the local defaults.
func ReadVariables() map[string]string {
	variables := maps.Clone(defaults)
	maps.Copy(variables, env.ToMap(os.Environ()))
	return variables
}
