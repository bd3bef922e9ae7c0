package demo_test

import (
	"context"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/dev/demo"
	"threefold/server/internal/apitest"
	"threefold/server/internal/app"
	"threefold/server/internal/model"
	"threefold/server/internal/storage"
)

// interruptingStore cancels the seed during its second picture, when one community exists.
type interruptingStore struct {
	storage.Store
	cancel   context.CancelFunc
	putCount int
}

func (s *interruptingStore) Put(ctx context.Context, key string, content io.Reader, size int64) error {
	if s.putCount++; s.putCount > 2 {
		s.cancel()
	}
	return s.Store.Put(ctx, key, content, size)
}

func runSeed(ctx context.Context, server *apitest.Server, store storage.Store) error {
	getUTCTime := func() time.Time { return server.Clock.Now().UTC() }
	return demo.SeedDatabase(ctx, server.Config, app.Dependencies{Store: store, Now: getUTCTime, Logger: server.Logger})
}

func TestSeedJustAfterMidnight(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Set(time.Date(2027, time.January, 15, 0, 5, 0, 0, time.UTC))
	require.NoError(t, runSeed(t.Context(), server, server.Store))
	maya := server.SignIn(demo.ListLogins()[0].Email)

	t.Run("the first login's streak ends yesterday", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, maya.Get("/me/entries/2027-01-14").Status)
		assert.Equal(t, http.StatusNotFound, maya.Get("/me/entries/2027-01-15").Status)
	})
	t.Run("the first login has an entry from a year ago", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, maya.Get("/me/entries/2026-01-15").Status)
	})
	t.Run("the first login has each role", func(t *testing.T) {
		roles := lo.Map(apitest.ListAll[api.Community](maya, "/communities"), func(community api.Community, _ int) api.Role {
			return community.Membership.Role
		})
		assert.ElementsMatch(t, []api.Role{api.RoleLeader, api.RoleColeader, api.RoleMember}, roles)
	})
	t.Run("another seed keeps the accounts", func(t *testing.T) {
		require.NoError(t, runSeed(t.Context(), server, server.Store))
		assert.Equal(t, maya.ID, server.SignIn(maya.Email).ID)
	})
}

func TestSeedSkipsDatabaseWithUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser("developer")

	require.NoError(t, runSeed(t.Context(), server, server.Store))

	var userCount int64
	require.NoError(t, server.DB.Model(&model.User{}).Count(&userCount).Error)
	assert.EqualValues(t, 1, userCount)
}

func TestSeedAfterInterruption(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	require.Error(t, runSeed(ctx, server, &interruptingStore{Store: server.Store, cancel: cancel}))
	developer := server.CreateUser("developer")

	require.NoError(t, runSeed(t.Context(), server, server.Store))

	t.Run("keeps an account that was created meanwhile", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, developer.Get("/me").Status)
	})
	t.Run("leaves each community once", func(t *testing.T) {
		for _, query := range []string{"night", "riverside", "sunday"} {
			assert.Len(t, developer.ListIDs("/communities?query="+query), 1, "query=%s", query)
		}
	})
}
