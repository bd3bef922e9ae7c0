package main

import (
	"context"
	"encoding/json"
	"fmt"
	"log"
	"maps"
	"net/http"
	"os"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/johannesboyne/gofakes3"
	"github.com/samber/lo"
)

const (
	// asynq takes up to two minutes to recover a job whose worker has died.
	jobTimeout = 150 * time.Second
	// The content and the thumbnail.
	objectsPerPhoto = 2
)

func (s *suite) checkFinalState(ctx context.Context) {
	log.Print("afterwards")
	s.report.addCheck(s.workload.stopWriters(), "no retry is refused")

	streamsByName := lo.GroupBy(s.workload.streams, func(stream *writeStream) string { return stream.name })
	for _, name := range slices.Sorted(maps.Keys(streamsByName)) {
		writeCount := lo.SumBy(streamsByName[name], func(stream *writeStream) int64 { return stream.acknowledgedCount.Load() })
		s.report.addCheck(requireStoredOnce(ctx, streamsByName[name]), "%d acknowledged %s exist exactly once, in order", writeCount, name)
	}
	_, err := s.workload.waitForListeners(ctx, time.Time{})
	s.report.addCheck(err, "every listener has every message")

	jobDuration, err := waitUntil(ctx, jobTimeout, func() error { return s.cluster.requireNoPendingJob(ctx) })
	s.report.addCheck(err, "every pending job completes (%s)", jobDuration)
	s.report.addCheck(s.cluster.requireNoStrayObject(ctx), "the media store holds no chunk and no second copy")
	s.report.addCheck(s.cluster.requireCleanLogs(), "no process logs a 500 or a panic")
}

func requireStoredOnce(ctx context.Context, streams []*writeStream) error {
	for _, stream := range streams {
		storedTexts, err := stream.listStoredTexts(ctx)
		if err == nil {
			err = compareTexts(stream.listAcknowledgedTexts(), storedTexts)
		}
		if err != nil {
			return fmt.Errorf("%s: %w", stream, err)
		}
	}
	return nil
}

// compareTexts names the first difference.
func compareTexts(expectedTexts, storedTexts []string) error {
	for index := range max(len(expectedTexts), len(storedTexts)) {
		if expected, stored := lo.NthOrEmpty(expectedTexts, index), lo.NthOrEmpty(storedTexts, index); stored != expected {
			return fmt.Errorf("index=%d is %q, expected %q", index, stored, expected)
		}
	}
	return nil
}

func (c *cluster) countRows(ctx context.Context, tableName string) (rowCount int, err error) {
	connection, err := pgx.Connect(ctx, c.directVariables["DATABASE_URL"])
	if err != nil {
		return 0, err
	}
	defer connection.Close(ctx)
	err = connection.QueryRow(ctx, "SELECT count(*) FROM "+tableName).Scan(&rowCount)
	return rowCount, err
}

func (c *cluster) requireNoPendingJob(ctx context.Context) error {
	jobCount, err := c.countRows(ctx, "pending_jobs")
	if jobCount > 0 {
		return fmt.Errorf("%d jobs are pending", jobCount)
	}
	return err
}

func (c *cluster) requireNoStrayObject(ctx context.Context) error {
	photoCount, err := c.countRows(ctx, "entry_media")
	if err != nil {
		return err
	}
	objects, err := c.mediaStore.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err == nil && len(objects.Contents) != objectsPerPhoto*photoCount {
		return fmt.Errorf("%d objects for %d attached photos", len(objects.Contents), photoCount)
	}
	return err
}

// requireCleanLogs reads the logs, because they also hold the responses that reached no client.
func (c *cluster) requireCleanLogs() error {
	for _, logged := range c.processes {
		content, err := os.ReadFile(logged.options.LogPath)
		if err != nil {
			return err
		}
		if lines := findInternalErrors(string(content)); len(lines) > 0 {
			return fmt.Errorf("%d lines of %s, such as %s", len(lines), logged.options.LogPath, lines[0])
		}
	}
	return nil
}

// findInternalErrors returns the records of a 500, and the lines that are not JSON, such as a panic's.
func findInternalErrors(logContent string) (lines []string) {
	for line := range strings.Lines(logContent) {
		var record struct{ Status int }
		if json.Unmarshal([]byte(line), &record) != nil || record.Status == http.StatusInternalServerError {
			lines = append(lines, strings.TrimSpace(line))
		}
	}
	return lines
}
