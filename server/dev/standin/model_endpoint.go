package standin

import (
	"encoding/json"
	"net/http"

	"github.com/sashabaranov/go-openai"
)

const modelAnswer = `{"suggestions": ["A warm drink", "A friend who listened", "A moment of quiet"]}`

// ServeChatCompletion is an OpenAI-compatible endpoint for the production binary's AI_BASE_URL.
func ServeChatCompletion(writer http.ResponseWriter, _ *http.Request) {
	_ = json.NewEncoder(writer).Encode(openai.ChatCompletionResponse{
		Choices: []openai.ChatCompletionChoice{{Message: openai.ChatCompletionMessage{Content: modelAnswer}}},
	})
}
