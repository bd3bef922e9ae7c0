package relationship_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func unblockUser(blocker, blocked *apitest.Client) {
	blocker.Delete(apitest.FormatUserPath(blocked) + "/block").RequireStatus(http.StatusNoContent)
}

func TestUnblockingRestoresNoFollow(t *testing.T) {
	t.Parallel()
	maya, daniel := createUsers(t)
	maya.Follow(daniel)
	daniel.Follow(maya)

	maya.Block(daniel)
	unblockUser(maya, daniel)

	require.Equal(t, api.FollowStatusNone, maya.GetProfile(daniel).FollowStatus)
	require.Equal(t, api.FollowStatusNone, daniel.GetProfile(maya).FollowStatus)
}

func TestABlockRefusesFollowsInBothDirections(t *testing.T) {
	t.Parallel()
	maya, daniel := createUsers(t)

	maya.Block(daniel)

	maya.Put(apitest.FormatUserPath(daniel)+"/follow", nil).RequireStatus(http.StatusForbidden)
	daniel.Put(apitest.FormatUserPath(maya)+"/follow", nil).RequireStatus(http.StatusForbidden)
}

func TestOnlyTheBlockerListsABlock(t *testing.T) {
	t.Parallel()
	maya, daniel := createUsers(t)

	maya.Block(daniel)
	maya.Block(daniel)

	require.Equal(t, []uuid.UUID{daniel.ID}, maya.ListIDs("/me/blocks"))
	require.Empty(t, daniel.ListIDs("/me/blocks"))
}

func TestUnblockingLeavesTheOtherUsersBlock(t *testing.T) {
	t.Parallel()
	maya, daniel := createUsers(t)
	maya.Block(daniel)
	daniel.Block(maya)

	unblockUser(maya, daniel)

	maya.Get(apitest.FormatUserPath(daniel)).RequireStatus(http.StatusForbidden)
}

func TestNoFollowOutlivesAConcurrentBlock(t *testing.T) {
	t.Parallel()
	maya, daniel := createUsers(t)

	for range 30 {
		apitest.CountStatuses(2, func(index int) *apitest.Response {
			if index == 0 {
				return maya.Put(apitest.FormatUserPath(daniel)+"/block", nil)
			}
			return daniel.Put(apitest.FormatUserPath(maya)+"/follow", nil)
		})
		unblockUser(maya, daniel)

		require.Equal(t, api.FollowStatusNone, daniel.GetProfile(maya).FollowStatus)
	}
}
