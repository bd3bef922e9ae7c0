package entry_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
)

func makePrivate(t *testing.T, server *apitest.Server, shared api.Entry) {
	t.Helper()
	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error { return entry.MakePrivate(tx, "id = ?", shared.ID) }))
}

func TestDeletionCanBeRepeated(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	path := fmt.Sprintf("%s?baseRevision=%d", todayPath, maya.CreateEntry(apitest.Today, api.VisibilityPrivate).Revision)

	maya.Delete(path).RequireStatus(http.StatusNoContent)
	maya.Delete(path).RequireStatus(http.StatusNoContent)

	require.Empty(t, apitest.ListAll[string](maya, "/me/entry-dates"))
}

func TestDeletionOfAnOlderRevisionGetsTheCurrentEntry(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	first := maya.CreateEntry(apitest.Today, api.VisibilityPrivate)
	edited := maya.SaveEntry(apitest.Today, buildEdit(first, "Bread"))

	requireConflict(t, maya.Delete(fmt.Sprintf("%s?baseRevision=%d", todayPath, first.Revision)), edited)
}

func TestMakePrivateChangesOnlyTheMatchingEntry(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	other := maya.CreateEntry(apitest.FormatDaysAgo(1), api.VisibilityPublic)
	shared := maya.CreateEntry(apitest.Today, api.VisibilityPublic)

	makePrivate(t, maya.Server, shared)

	require.Equal(t, api.VisibilityPrivate, maya.GetEntry(shared.ID).Visibility)
	require.Equal(t, other, maya.GetEntry(other.ID))
}

func TestNoEarlierSaveSharesAnEntryThatWasMadePrivate(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	request := apitest.BuildEntryRequest(api.VisibilityPublic)
	shared := maya.SaveEntry(apitest.Today, request)

	makePrivate(t, maya.Server, shared)

	requireConflict(t, maya.Put(todayPath, request), maya.GetEntry(shared.ID))
	requireConflict(t, maya.Put(todayPath, buildEdit(shared, "Tea")), maya.GetEntry(shared.ID))
}

func TestLastSharedAtIsTheTimeOfTheNewestFeedEntry(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	loadUser := func() (user model.User) {
		require.NoError(t, maya.Server.DB.Take(&user).Error)
		return user
	}
	first := maya.CreateEntry(apitest.Today, api.VisibilityPublic)
	second := maya.CreateEntry(apitest.FormatDaysAgo(1), api.VisibilityFollowers)
	third := maya.CreateEntry(apitest.FormatDaysAgo(2), api.VisibilityPublic)
	require.WithinDuration(t, *third.SharedAt, *loadUser().LastSharedAt, 0)

	maya.ChangeVisibility(third, api.VisibilityPrivate)
	require.WithinDuration(t, *second.SharedAt, *loadUser().LastSharedAt, 0)

	makePrivate(t, maya.Server, second)
	require.WithinDuration(t, *first.SharedAt, *loadUser().LastSharedAt, 0)

	maya.Delete(todayPath).RequireStatus(http.StatusNoContent)
	require.Nil(t, loadUser().LastSharedAt)
}
