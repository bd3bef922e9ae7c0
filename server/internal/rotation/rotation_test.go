package rotation_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
	"threefold/server/internal/encryption"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
	"threefold/server/internal/rotation"
)

var (
	oldKey = "old:" + encryption.GenerateKey()
	newKey = "new:" + encryption.GenerateKey()
)

func withKeys(keys ...string) apitest.Option {
	return func(settings *config.Config, _ *app.Dependencies) { settings.EncryptionKeys = strings.Join(keys, ",") }
}

func restartWithKeys(t *testing.T, server *apitest.Server, keys ...string) *apitest.Server {
	server.Stop()
	restarted := server.StartPeer(withKeys(keys...))
	// PostgreSQL lists a closed connection until its backend has exited.
	waitUntilNoRow(t, restarted, "pg_stat_activity", "datname = current_database() AND application_name NOT IN ('', ?)",
		rotation.FormatApplicationName(restarted.Keyring))
	return restarted
}

func waitUntilNoRow(t *testing.T, server *apitest.Server, table, condition string, args ...any) {
	require.Eventually(t, func() bool {
		var rowCount int64
		return server.DB.Table(table).Where(condition, args...).Count(&rowCount).Error == nil && rowCount == 0
	}, time.Minute, 10*time.Millisecond)
}

func rotateKey(ctx context.Context, server *apitest.Server) (countsByColumn map[encryption.Column]int, err error) {
	countsByColumn = map[encryption.Column]int{}
	service := rotation.Service{DB: server.DB, Keyring: server.Keyring}
	err = service.RotateKey(ctx, func(column encryption.Column, rotatedCount int) { countsByColumn[column] = rotatedCount })
	return countsByColumn, err
}

func TestDataIsReadableWithoutTheOldKeyAfterRotation(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t, withKeys(oldKey)).CreateUser("maya")
	saved, photo := maya.CreateEntry(apitest.Today, api.VisibilityPrivate, "Rain"), maya.UploadPhoto()
	server := restartWithKeys(t, maya.Server, newKey, oldKey)

	_, err := rotateKey(t.Context(), server)

	require.NoError(t, err)
	maya = maya.WithServer(restartWithKeys(t, server, newKey))
	require.Equal(t, saved, maya.GetEntry(saved.ID))
	require.Equal(t, maya.Email, apitest.Decode[api.User](maya.Get("/me")).Email)
	maya.Get(photo.URL).RequireStatus(http.StatusOK)
}

func TestANewEncryptedColumnIsFoundFromTheSchemaAndRotatedInBatches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withKeys(oldKey))
	require.NoError(t, server.DB.Exec("CREATE TABLE notes (id uuid PRIMARY KEY, text_ciphertext bytea)").Error)
	rows := []map[string]any{{"id": uuid.New(), "text_ciphertext": nil}}
	for range 1201 {
		id := uuid.New()
		rows = append(rows, map[string]any{"id": id, "text_ciphertext": server.Keyring.Encrypt("notes.text_ciphertext", id, nil)})
	}
	require.NoError(t, server.DB.Table("notes").Create(rows).Error)

	countsByColumn, err := rotateKey(t.Context(), restartWithKeys(t, server, newKey, oldKey))

	require.NoError(t, err)
	require.Equal(t, 1201, countsByColumn["notes.text_ciphertext"])
}

func TestAnInterruptedRotationContinuesWithWhatIsLeft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withKeys(oldKey))
	server.CreateUser("maya").CreateEntry(apitest.Today, api.VisibilityPrivate, "Rain")
	server = restartWithKeys(t, server, newKey, oldKey)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	service := rotation.Service{DB: server.DB, Keyring: server.Keyring}
	require.ErrorIs(t, service.RotateKey(ctx, func(column encryption.Column, _ int) {
		if column == model.EntryContentColumn {
			cancel()
		}
	}), context.Canceled)

	countsByColumn, err := rotateKey(t.Context(), server)

	require.NoError(t, err)
	require.Subset(t, countsByColumn, map[encryption.Column]int{model.EntryContentColumn: 0, model.UserEmailColumn: 1})
}

func TestRotationNeitherWaitsForNorOverwritesAConcurrentEdit(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t, withKeys(oldKey)).CreateUser("maya")
	edited := maya.CreateEntry(apitest.Today, api.VisibilityPrivate, "Before")
	unedited := maya.CreateEntry(apitest.FormatDaysAgo(1), api.VisibilityPrivate, "Rain")
	server := restartWithKeys(t, maya.Server, newKey, oldKey)
	edit := server.DB.Begin()
	defer edit.Rollback()
	ciphertext := entry.EncryptContent(server.Keyring, edited.ID, entry.Content{Items: []string{"After"}})
	require.NoError(t, edit.Model(&model.Entry{ID: edited.ID}).Update("content_ciphertext", ciphertext).Error)

	var group errgroup.Group
	group.Go(func() error {
		_, err := rotateKey(t.Context(), server)
		return err
	})
	waitUntilNoRow(t, server, "entries", "id = ? AND content_ciphertext LIKE 'old:%'", unedited.ID)
	require.NoError(t, edit.Commit().Error)

	require.NoError(t, group.Wait())
	require.Equal(t, []string{"After"}, maya.WithServer(server).GetEntry(edited.ID).Items)
}

func TestRotationIsRefusedWhileAProcessEncryptsWithAnotherKey(t *testing.T) {
	t.Parallel()
	outdated := apitest.NewServer(t, withKeys(oldKey))
	maya := outdated.CreateUser("maya")

	_, err := rotateKey(t.Context(), outdated.StartPeer(withKeys(newKey, oldKey)))

	require.ErrorContains(t, err, "restart every process")
	maya.Get("/me").RequireStatus(http.StatusOK)
}

func TestADamagedValueIsReportedAndTheOthersAreRotated(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t, withKeys(oldKey)).CreateUser("maya")
	damaged := maya.CreateEntry(apitest.Today, api.VisibilityPrivate, "Rain")
	maya.CreateEntry(apitest.FormatDaysAgo(1), api.VisibilityPrivate, "Sun")
	require.NoError(t, maya.Server.DB.Exec("UPDATE entries SET content_ciphertext = 'old:damaged' WHERE id = ?", damaged.ID).Error)

	countsByColumn, err := rotateKey(t.Context(), restartWithKeys(t, maya.Server, newKey, oldKey))

	require.ErrorContains(t, err, damaged.ID.String())
	require.Equal(t, 1, countsByColumn[model.EntryContentColumn])
}
