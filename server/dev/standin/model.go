package standin

import (
	"context"
	"errors"
	"strings"
	"sync/atomic"
)

// failureMarker in a note fails that request alone, so parallel tests need not share IsFailing.
const failureMarker = "[fail]"

// FakeModel returns fixed suggestions, or fails on demand.
type FakeModel struct {
	IsFailing atomic.Bool
}

// GenerateSuggestions implements suggestion.Model.
func (m *FakeModel) GenerateSuggestions(_ context.Context, note string) ([]string, error) {
	if m.IsFailing.Load() || strings.Contains(note, failureMarker) {
		return nil, errors.New("the fake model was set to fail")
	}
	return []string{
		"I kept going, even when the day asked a lot of me.",
		"A quiet moment to catch my breath.",
		"Someone who made today a little easier.",
	}, nil
}
