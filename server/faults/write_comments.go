package main

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
)

type commentWriter struct {
	author  *device
	entryID uuid.UUID
}

func (w commentWriter) sendWrite(ctx context.Context, index int) error {
	comment := api.CreateCommentRequest{ClientID: uuid.New(), Text: formatText(w.author, index)}
	_, err := w.author.sendWithRetries(ctx, buildJSONRequest(http.MethodPost, w.formatPath(), comment))
	return err
}

func (w commentWriter) listStoredTexts(ctx context.Context) ([]string, error) {
	comments, err := fetchAllPages[api.Comment](ctx, w.author, w.formatPath()+"?limit=100", "cursor", nil)
	return lo.FilterMap(comments, func(comment api.Comment, _ int) (string, bool) {
		return comment.Text, comment.Author.Handle == w.author.handle
	}), err
}

func (w commentWriter) formatPath() string {
	return fmt.Sprintf("/entries/%s/comments", w.entryID)
}
