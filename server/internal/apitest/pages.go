package apitest

import (
	"net/url"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// ListAll follows the cursors of the list at path and returns the results of every page.
func ListAll[Result any](client *Client, path string) []Result {
	client.Server.t.Helper()
	pageURL := lo.Must(url.Parse(path))
	query := pageURL.Query()
	results := []Result{}
	for {
		page := Decode[struct {
			Results    []Result
			NextCursor *string
		}](client.Get(pageURL.String()))
		results = append(results, page.Results...)
		if page.NextCursor == nil {
			return results
		}
		query.Set("cursor", *page.NextCursor)
		pageURL.RawQuery = query.Encode()
	}
}

// ListIDs is ListAll for the results' ids.
func (c *Client) ListIDs(path string) []uuid.UUID {
	c.Server.t.Helper()
	type result struct{ ID uuid.UUID }
	return lo.Map(ListAll[result](c, path), func(listed result, _ int) uuid.UUID { return listed.ID })
}
