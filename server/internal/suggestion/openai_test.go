package suggestion_test

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/suggestion"
)

const validAnswer = `{"suggestions": ["Hot tea", "A walk", "Sleep"]}`

func startEndpoint(t *testing.T, handler http.HandlerFunc) *suggestion.OpenAIModel {
	endpoint := httptest.NewServer(handler)
	t.Cleanup(endpoint.Close)
	return suggestion.NewOpenAIModel(endpoint.URL+"/v1/", "small-model", "secret")
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func formatCompletion(content string) string {
	return fmt.Sprintf(`{"choices": [{"message": {"role": "assistant", "content": %q}}]}`, content)
}

func TestOnlyThePromptAndTheNoteAreSent(t *testing.T) {
	t.Parallel()
	bodies := make(chan map[string]any, 1)
	maya := createUserWithModel(t, startEndpoint(t, func(writer http.ResponseWriter, request *http.Request) {
		var body map[string]any
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
		assert.Equal(t, "/v1/chat/completions", request.URL.Path)
		assert.Equal(t, "Bearer secret", request.Header.Get("Authorization"))
		bodies <- body
		respondWith(http.StatusOK, formatCompletion(validAnswer))(writer, request)
	}))

	requestSuggestions(maya, "A long shift").RequireStatus(http.StatusOK)

	body := <-bodies
	assert.ElementsMatch(t, []string{"model", "messages", "response_format", "stream"}, lo.Keys(body))
	assert.Equal(t, []any{map[string]any{"role": "user", "content": "A long shift"}}, body["messages"].([]any)[1:])
}

func TestAnAnswerIsFoundInsideOtherText(t *testing.T) {
	t.Parallel()
	for _, content := range []string{
		validAnswer,
		"Here you go:\n```json\n" + validAnswer + "\n```",
		`<think>The format is {"suggestions": [...]}</think>` + validAnswer,
	} {
		model := startEndpoint(t, respondWith(http.StatusOK, formatCompletion(content)))

		suggestions, err := model.GenerateSuggestions(t.Context(), "A long shift")

		require.NoError(t, err)
		assert.Equal(t, []string{"Hot tea", "A walk", "Sleep"}, suggestions)
	}
}

func TestAnEndpointFailureIsUnavailableAndDoesNotLogTheNote(t *testing.T) {
	t.Parallel()
	const note = "confidential-note"
	for name, handler := range map[string]http.HandlerFunc{
		"429":             respondWith(http.StatusTooManyRequests, `{"error": {"message": "cannot process `+note+`"}}`),
		"502":             respondWith(http.StatusBadGateway, "<html>"+note),
		"not JSON":        respondWith(http.StatusOK, note),
		"no choices":      respondWith(http.StatusOK, `{}`),
		"prose":           respondWith(http.StatusOK, formatCompletion("Sorry about "+note)),
		"cut off":         respondWith(http.StatusOK, formatCompletion(`{"suggestions": ["`+note)),
		"too few answers": respondWith(http.StatusOK, formatCompletion(`{"suggestions": ["`+note+`"]}`)),
	} {
		t.Run(name, func(t *testing.T) {
			maya := createUserWithModel(t, startEndpoint(t, handler))

			requestSuggestions(maya, note).RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)

			assert.Contains(t, maya.Server.Log.String(), "the model failed")
			assert.NotContains(t, maya.Server.Log.String(), note)
		})
	}
}

func TestAnEndpointThatNeverAnswersTimesOut(t *testing.T) {
	t.Parallel()
	model := startEndpoint(t, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	_, err := model.GenerateSuggestions(ctx, "A long shift")

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
