package main

import (
	"context"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
)

// A user has one entry per date, so each kind of entry has its own range of dates.
const (
	firstOverloadEntryYear = 1970
	firstTextEntryYear     = 1990
	firstPhotoEntryYear    = 2010
)

// entryWriter creates an entry and then edits it, so that replays of both kinds of save occur.
type entryWriter struct {
	author *device
}

func (w entryWriter) sendWrite(ctx context.Context, index int) error {
	date := formatDate(firstTextEntryYear, index)
	creation := api.SaveEntryRequest{Items: []string{"Before the edit"}}
	created, err := fetchJSON[api.Entry](ctx, w.author, buildSaveRequest(date, creation))
	if err != nil {
		return err
	}
	edit := api.SaveEntryRequest{Items: []string{formatText(w.author, index)}, BaseRevision: &created.Revision}
	_, err = w.author.sendWithRetries(ctx, buildSaveRequest(date, edit))
	return err
}

func (w entryWriter) listStoredTexts(ctx context.Context) ([]string, error) {
	entries, err := listEntries(ctx, w.author, "to="+formatDate(firstPhotoEntryYear, -1))
	return lo.FlatMap(entries, func(entry api.Entry, _ int) []string { return entry.Items }), err
}

// buildSaveRequest makes the entry public and gives the save a new idempotency key.
func buildSaveRequest(date string, save api.SaveEntryRequest) request {
	save.IdempotencyKey, save.Visibility = uuid.New(), api.VisibilityPublic
	return buildJSONRequest(http.MethodPut, "/me/entries/"+date, save)
}

// listEntries returns the author's entries that match a query parameter, oldest first.
func listEntries(ctx context.Context, author *device, dateFilter string) ([]api.Entry, error) {
	entries, err := fetchAllPages[api.Entry](ctx, author, "/me/entries?limit=100&"+dateFilter, "cursor", nil)
	slices.Reverse(entries)
	return entries, err
}

func formatDate(firstYear, dayOffset int) string {
	return time.Date(firstYear, time.January, 1+dayOffset, 0, 0, 0, 0, time.UTC).Format(time.DateOnly)
}
