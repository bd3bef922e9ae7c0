package localenv

import (
	"errors"
	"fmt"
	"net"
	"net/url"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"

	"threefold/server/internal/config"
)

// Addresses locates PostgreSQL and Redis. Each address is host:port or the path of a Unix socket.
type Addresses struct {
	DatabaseNetwork string
	Database        string
	Redis           string
}

// ReadStorageVariables is ReadVariables without the settings that could name an external service.
func ReadStorageVariables() map[string]string {
	return lo.PickByKeys(ReadVariables(), []string{
		"DATABASE_URL", "PGHOST", "PGPORT", "PGUSER", "PGPASSWORD", "HOME", "REDIS_URL",
		"JWT_SECRET", "ENCRYPTION_KEYS", "EMAIL_HASH_KEY", "MAIL_FROM",
	})
}

// FindLocalAddresses refuses a PostgreSQL or Redis on another machine, so that no load leaves this one.
func FindLocalAddresses(variables map[string]string) (Addresses, error) {
	databaseConfig, err := pgconn.ParseConfig(variables["DATABASE_URL"])
	if err != nil {
		return Addresses{}, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	redisOptions, err := redis.ParseURL(variables["REDIS_URL"])
	if err != nil {
		return Addresses{}, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	addresses := Addresses{Redis: redisOptions.Addr}
	addresses.DatabaseNetwork, addresses.Database = pgconn.NetworkAddress(databaseConfig.Host, databaseConfig.Port)
	return addresses, errors.Join(
		requireLocalAddress("DATABASE_URL", addresses.DatabaseNetwork, addresses.Database),
		requireLocalAddress("REDIS_URL", redisOptions.Network, addresses.Redis),
	)
}

// RedirectDatabaseURL returns the URL that reaches the same database through a proxy. It turns TLS
// off, so that the proxy can read the traffic.
func RedirectDatabaseURL(databaseURL, proxyAddress string) (string, error) {
	databaseConfig, err := pgconn.ParseConfig(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	redirected := url.URL{
		Scheme:   "postgres",
		User:     url.UserPassword(databaseConfig.User, databaseConfig.Password),
		Host:     proxyAddress,
		Path:     databaseConfig.Database,
		RawQuery: "sslmode=disable",
	}
	return redirected.String(), nil
}

func requireLocalAddress(variableName, network, address string) error {
	if host, _, _ := net.SplitHostPort(address); network != "unix" && !config.IsLoopback(host) {
		return fmt.Errorf("%s must name this machine, not %s", variableName, address)
	}
	return nil
}
