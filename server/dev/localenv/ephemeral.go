package localenv

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"threefold/server/internal/redisclient"
)

// IsolateStorage points variables at a new database name, Redis prefix and media directory, and
// returns the function that removes all three.
func IsolateStorage(variables map[string]string) (removeStorage func() error, err error) {
	name := "threefold_" + strings.ToLower(rand.Text())
	databaseURL, err := ReplaceDatabaseName(variables["DATABASE_URL"], name)
	if err != nil {
		return nil, err
	}
	mediaDirectory, redisURL := filepath.Join(os.TempDir(), name), variables["REDIS_URL"]
	variables["DATABASE_URL"] = databaseURL
	variables["REDIS_PREFIX"] = name
	variables["MEDIA_DIRECTORY"] = mediaDirectory

	return func() error {
		ctx := context.Background()
		return errors.Join(DropDatabase(ctx, databaseURL), DeleteRedisKeys(ctx, redisURL, name), os.RemoveAll(mediaDirectory))
	}, nil
}

// DeleteRedisKeys deletes every key that holds prefix, which includes the job queue's keys.
func DeleteRedisKeys(ctx context.Context, redisURL, prefix string) error {
	client, err := redisclient.Open(redisURL)
	if err != nil {
		return err
	}
	defer client.Close()

	keys := client.Scan(ctx, 0, "*"+prefix+"*", 1000).Iterator()
	for key := range keys.Vals(ctx) {
		if err := client.Del(ctx, key).Err(); err != nil {
			return fmt.Errorf("delete Redis key %s: %w", key, err)
		}
	}
	return keys.Err()
}
