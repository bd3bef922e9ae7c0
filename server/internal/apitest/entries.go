package apitest

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
)

// FormatDaysAgo returns the date that is dayCount days before Today.
func FormatDaysAgo(dayCount int) string {
	return lo.Must(time.Parse(time.DateOnly, Today)).AddDate(0, 0, -dayCount).Format(time.DateOnly)
}

// BuildEntryRequest returns a first save with a new idempotency key. Without items it has one.
func BuildEntryRequest(visibility api.Visibility, items ...string) api.SaveEntryRequest {
	if len(items) == 0 {
		items = []string{"Morning light"}
	}
	return api.SaveEntryRequest{IdempotencyKey: uuid.New(), Items: items, Visibility: visibility}
}

// BuildEditRequest returns a save that is based on entry and changes nothing.
func BuildEditRequest(entry api.Entry) api.SaveEntryRequest {
	request := BuildEntryRequest(entry.Visibility, entry.Items...)
	request.BaseRevision = &entry.Revision
	request.Emotion = entry.Emotion
	request.CommunityID = entry.CommunityID
	request.MediaIds = new(lo.Map(entry.Media, func(media api.Media, _ int) uuid.UUID { return media.ID }))
	return request
}

// SaveEntry sends a save that must succeed.
func (c *Client) SaveEntry(date string, request api.SaveEntryRequest) api.Entry {
	c.Server.t.Helper()
	return Decode[api.Entry](c.Put("/me/entries/"+date, request))
}

// CreateEntry saves the first entry of a date.
func (c *Client) CreateEntry(date string, visibility api.Visibility, items ...string) api.Entry {
	c.Server.t.Helper()
	return c.SaveEntry(date, BuildEntryRequest(visibility, items...))
}

// ChangeVisibility saves entry as public, followers or private.
func (c *Client) ChangeVisibility(entry api.Entry, visibility api.Visibility) api.Entry {
	c.Server.t.Helper()
	request := BuildEditRequest(entry)
	request.Visibility = visibility
	request.CommunityID = nil
	return c.SaveEntry(entry.Date.String(), request)
}

// GetEntry returns an entry that the user must be able to see.
func (c *Client) GetEntry(entryID uuid.UUID) api.Entry {
	c.Server.t.Helper()
	return Decode[api.Entry](c.Get("/entries/" + entryID.String()))
}
