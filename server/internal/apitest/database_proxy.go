package apitest

import (
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/dev/localenv"
	"threefold/server/internal/apitest/tcpproxy"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
)

// StartPeerBehindDatabaseProxy starts another process, which reaches PostgreSQL through the returned proxy.
func (s *Server) StartPeerBehindDatabaseProxy() (*Server, *tcpproxy.Proxy) {
	databaseConfig := lo.Must(pgconn.ParseConfig(s.Config.DatabaseURL))
	_, databaseAddress := pgconn.NetworkAddress(databaseConfig.Host, databaseConfig.Port)
	proxy, err := tcpproxy.Start(databaseAddress)
	require.NoError(s.t, err)
	s.t.Cleanup(proxy.Close)
	return s.StartPeer(func(settings *config.Config, _ *app.Dependencies) {
		settings.DatabaseURL = lo.Must(localenv.RedirectDatabaseURL(settings.DatabaseURL, proxy.Address()))
		// A larger pool would keep idle connections that the outage has broken.
		settings.DatabasePoolSize = 1
	}), proxy
}
