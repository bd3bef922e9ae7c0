package deletion_test

import (
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/apitest"
)

var tablesWithoutUserData = []string{"announcements", "migrations", "pending_jobs"}

func TestErasingEveryUserEmptiesEveryTableOfTheSchema(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sample := server.CreateSample()
	for tableName, rows := range lo.OmitByKeys(server.DumpTables(), tablesWithoutUserData) {
		require.NotEmpty(t, rows, "CreateSample must add a row to table=%s", tableName)
	}

	for _, user := range []*apitest.Client{sample.Owner, sample.Friend, sample.Applicant} {
		deleteAccount(user)
		server.WaitForJobs()
	}

	for tableName, rows := range lo.OmitByKeys(server.DumpTables(), tablesWithoutUserData) {
		require.Empty(t, rows, "table=%s", tableName)
	}
}

func TestNoRowNamesAnErasedUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sample := server.CreateSample()

	deleteAccount(sample.Owner)

	server.WaitForJobs()
	for tableName, rows := range server.DumpTables() {
		require.NotContains(t, rows, sample.Owner.ID.String(), "table=%s", tableName)
	}
}

func TestErasureDeletesFinishedAndUnfinishedUploads(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	deleteAccount(server.CreateSample().Owner)

	require.Empty(t, server.ListStoredKeys())
}

func TestErasureKeepsOtherUsersEntries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sample := server.CreateSample()
	post := sample.Friend.PostToCommunity(apitest.FormatDaysAgo(1), sample.Community)

	deleteAccount(sample.Owner)

	server.WaitForJobs()
	require.Equal(t, post, sample.Friend.GetEntry(post.ID))
	require.Equal(t, sample.FriendEntry, sample.Friend.GetEntry(sample.FriendEntry.ID))
}

func TestAnotherProcessFinishesAnInterruptedErasure(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateSample().Owner
	// A reference without a cascade makes the job's last step fail.
	require.NoError(t, server.DB.Exec("CREATE TABLE user_references (user_id uuid REFERENCES users)").Error)
	require.NoError(t, server.DB.Exec("INSERT INTO user_references VALUES (?)", owner.ID).Error)
	deleteAccount(owner)
	require.Eventually(t, func() bool { return strings.Contains(server.Log.String(), "user_references") }, time.Minute, 10*time.Millisecond)
	server.Stop()

	restarted := server.StartPeer()
	require.NoError(t, restarted.DB.Exec("DELETE FROM user_references").Error)

	require.Empty(t, restarted.ListStoredKeys())
	require.NotContains(t, restarted.DumpTables()["users"], owner.ID.String())
}
