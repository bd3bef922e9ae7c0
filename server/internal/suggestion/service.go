// Package suggestion turns a note about the day into three things to be grateful for. A note is
// never stored or logged.
package suggestion

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/problem"
	"threefold/server/internal/usertext"
)

const (
	suggestionCount = 3
	// A suggestion becomes an entry item, so it has an item's limit.
	maxSuggestionLength = 500
	modelTimeout        = 10 * time.Second
)

// Model generates suggestions. Its errors are logged, so they must not contain the note.
type Model interface {
	GenerateSuggestions(ctx context.Context, note string) ([]string, error)
}

// Service holds the dependencies of suggestions. Model is nil if the operator has configured none.
type Service struct {
	DB    *gorm.DB
	Model Model
	Now   func() time.Time
}

// CreateSuggestions counts every request that reaches the model, whether or not it succeeds.
func (s *Service) CreateSuggestions(ctx context.Context, userID uuid.UUID, note string) (api.SuggestionResult, error) {
	note, err := usertext.RequireText("note", note)
	if err != nil {
		return api.SuggestionResult{}, err
	}
	if s.Model == nil {
		return api.SuggestionResult{}, problem.NewUnavailable(nil, "this server has no model for suggestions")
	}
	remainingCount, err := s.consumeQuota(ctx, userID)
	if err != nil {
		return api.SuggestionResult{}, err
	}
	suggestions, err := s.queryModel(ctx, note)
	if err != nil {
		return api.SuggestionResult{}, problem.NewUnavailable(err, "the model failed or timed out")
	}
	if slices.ContainsFunc(suggestions, isUnsafe) {
		suggestions = genericSuggestions
	}
	return api.SuggestionResult{Suggestions: suggestions, RemainingRequestCount: remainingCount}, nil
}

func (s *Service) queryModel(ctx context.Context, note string) ([]string, error) {
	ctx, cancel := context.WithTimeout(ctx, modelTimeout)
	defer cancel()
	outputs, err := s.Model.GenerateSuggestions(ctx, note)
	if err != nil {
		return nil, err
	}
	var suggestions []string
	for _, output := range outputs {
		if text := usertext.CollapseSpace(output); isValidItem(text) && !slices.Contains(suggestions, text) {
			suggestions = append(suggestions, text)
		}
	}
	if len(suggestions) < suggestionCount {
		return nil, fmt.Errorf("model returned %d usable suggestions, expected %d", len(suggestions), suggestionCount)
	}
	return suggestions[:suggestionCount], nil
}

func isValidItem(text string) bool {
	return text != "" && utf8.RuneCountInString(text) <= maxSuggestionLength && !strings.ContainsFunc(text, unicode.IsControl)
}
