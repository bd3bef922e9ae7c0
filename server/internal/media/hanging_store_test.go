package media_test

import (
	"context"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
	"threefold/server/internal/storage"
)

// hookedStore calls a hook before each write and each deletion.
type hookedStore struct {
	storage.Store
	beforePut, beforeDelete func()
}

func (s hookedStore) Put(ctx context.Context, key string, content io.Reader, byteCount int64) error {
	s.beforePut()
	return s.Store.Put(ctx, key, content, byteCount)
}

func (s hookedStore) DeleteDirectory(ctx context.Context, directory string) error {
	s.beforeDelete()
	return s.Store.DeleteDirectory(ctx, directory)
}

func createUserWithStoreHooks(t *testing.T, beforePut, beforeDelete func()) *apitest.Client {
	return apitest.NewServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Store = hookedStore{dependencies.Store, beforePut, beforeDelete}
	}).CreateUser("maya")
}

// newHang returns a hook that reports each call on hasStarted, and blocks until endHang.
func newHang() (hang func(), hasStarted chan struct{}, endHang func()) {
	hasStarted, hasEnded := make(chan struct{}, 100), make(chan struct{})
	hang = func() {
		hasStarted <- struct{}{}
		<-hasEnded
	}
	return hang, hasStarted, func() { close(hasEnded) }
}

func TestAnEntryIsSavedWhileTheDeletionOfItsChunksHangs(t *testing.T) {
	t.Parallel()
	hang, hasStarted, endHang := newHang()
	defer endHang()
	maya := createUserWithStoreHooks(t, func() {}, hang)
	upload := newVideoUpload(t, maya, 0)
	upload.SendChunk(0, 500).RequireStatus(http.StatusOK)
	video := apitest.Decode[api.Media](sendRemainder(upload, 500))
	<-hasStarted

	entry := maya.CreateEntryWithMedia("2026-01-01", api.VisibilityPrivate, video.ID)

	assert.Len(t, entry.Media, 1)
}

func TestHangingUploadsLeaveDatabaseConnectionsFree(t *testing.T) {
	t.Parallel()
	hang, hasStarted, endHang := newHang()
	maya := createUserWithStoreHooks(t, hang, func() {})
	var uploads sync.WaitGroup
	defer uploads.Wait()
	defer endHang()

	for range maya.Server.Config.DatabasePoolSize / 2 {
		uploads.Go(func() { maya.UploadVideo() })
		<-hasStarted
	}

	assert.False(t, maya.Server.Services.Media.StoreSlots.TryAcquire(1), "another upload could take a connection")
	maya.Get("/me").RequireStatus(http.StatusOK)
}
