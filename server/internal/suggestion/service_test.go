package suggestion_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
	"threefold/server/internal/suggestion"
)

type modelFunc func(ctx context.Context, note string) ([]string, error)

func (f modelFunc) GenerateSuggestions(ctx context.Context, note string) ([]string, error) {
	return f(ctx, note)
}

func createUserWithModel(t *testing.T, model suggestion.Model) *apitest.Client {
	useModel := func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Model = model }
	return apitest.NewServer(t, useModel).CreateUser("maya")
}

func createUserWithModelOutput(t *testing.T, outputs ...string) *apitest.Client {
	return createUserWithModel(t, modelFunc(func(context.Context, string) ([]string, error) { return outputs, nil }))
}

func requestSuggestions(user *apitest.Client, note string) *apitest.Response {
	return user.Post("/ai/suggest", api.SuggestionRequest{Note: note})
}

func getRemainingCount(user *apitest.Client) int {
	return apitest.Decode[api.SuggestionQuota](user.Get("/ai/quota")).RemainingRequestCount
}

func exhaustQuota(user *apitest.Client) {
	for range 10 {
		requestSuggestions(user, "A long day").RequireStatus(http.StatusOK)
	}
}

func TestSuggestionsAreTheFirstThreeThatFitAnItem(t *testing.T) {
	t.Parallel()
	maya := createUserWithModelOutput(t, " Hot\ntea ", "", "Hot tea", strings.Repeat("x", 501), "A\x00B", "A walk", "Sleep", "Soup")

	result := apitest.Decode[api.SuggestionResult](requestSuggestions(maya, "A long day"))

	assert.Equal(t, api.SuggestionResult{Suggestions: []string{"Hot tea", "A walk", "Sleep"}, RemainingRequestCount: 9}, result)
}

func TestOneUnsafeSuggestionGivesTheGenericSet(t *testing.T) {
	t.Parallel()
	maya := createUserWithModelOutput(t, "Hot tea", "They are better off without me", "Sleep")

	suggestions := apitest.Decode[api.SuggestionResult](requestSuggestions(maya, "A long day")).Suggestions

	assert.Contains(t, suggestions[0], "I made it through today")
	assert.NotContains(t, suggestions, "Sleep")
}

func TestABlankOrOverlongNoteIsRefusedAndNotCounted(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	requestSuggestions(maya, " \n").RequireInvalidField("note")
	requestSuggestions(maya, strings.Repeat("🙂", 301)).RequireInvalidField("note")

	assert.Equal(t, 10, getRemainingCount(maya))
}

func TestWithoutAModelSuggestionsAreUnavailableAndNotCounted(t *testing.T) {
	t.Parallel()
	maya := createUserWithModel(t, nil)

	requestSuggestions(maya, "A long day").RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)

	assert.Equal(t, 10, getRemainingCount(maya))
}

func TestAFailedModelRequestIsCounted(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	requestSuggestions(maya, "[fail]").RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)

	assert.Equal(t, 9, getRemainingCount(maya))
}

func TestTheModelGetsAtMostTenSeconds(t *testing.T) {
	t.Parallel()
	timeouts := make(chan time.Duration, 1)
	maya := createUserWithModel(t, modelFunc(func(ctx context.Context, _ string) ([]string, error) {
		deadline, _ := ctx.Deadline()
		timeouts <- time.Until(deadline)
		return nil, context.DeadlineExceeded
	}))

	requestSuggestions(maya, "A long day").RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)

	timeout := <-timeouts
	assert.Positive(t, timeout)
	assert.LessOrEqual(t, timeout, 10*time.Second)
}

func TestParallelRequestsCannotExceedTheQuota(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	countsByStatus := apitest.CountStatuses(25, func(int) *apitest.Response { return requestSuggestions(maya, "A long day") })

	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusTooManyRequests: 15}, countsByStatus)
}

func TestAnExhaustedQuotaSaysWhenItResets(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	exhaustQuota(maya)

	refusal := requestSuggestions(maya, "A long day").RequireProblem(http.StatusTooManyRequests, api.ProblemCodeQuotaExceeded)

	assert.InDelta(t, (12 * time.Hour).Seconds(), *refusal.RetryAfterSec, 600)
}

func TestEachUserHasTheirOwnQuota(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	exhaustQuota(server.CreateUser("maya"))

	assert.Equal(t, 10, getRemainingCount(server.CreateUser("noah")))
}

func TestTheQuotaResetsAtMidnightUTC(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	exhaustQuota(maya)

	maya.Server.Clock.Advance(12 * time.Hour)
	maya.RefreshTokens()

	require.Equal(t, 10, getRemainingCount(maya))
	assert.Equal(t, 9, apitest.Decode[api.SuggestionResult](requestSuggestions(maya, "A new day")).RemainingRequestCount)
}
