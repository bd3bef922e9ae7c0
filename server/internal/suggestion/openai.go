package suggestion

import (
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"strings"

	"github.com/sashabaranov/go-openai"
)

//go:embed prompt.txt
var systemPrompt string

var responseFormat = &openai.ChatCompletionResponseFormat{
	Type: openai.ChatCompletionResponseFormatTypeJSONSchema,
	JSONSchema: &openai.ChatCompletionResponseFormatJSONSchema{
		Name:   "suggestions",
		Strict: true,
		Schema: json.RawMessage(`{
			"type": "object",
			"properties": {"suggestions": {"type": "array", "items": {"type": "string"}, "minItems": 3, "maxItems": 3}},
			"required": ["suggestions"],
			"additionalProperties": false
		}`),
	},
}

// answerPattern finds the last answer object, because small models put reasoning or a code fence first.
var answerPattern = regexp.MustCompile(`(?s).*(\{\s*"suggestions".*)`)

// OpenAIModel is a Model behind an OpenAI-compatible chat endpoint, such as llama.cpp or Ollama.
type OpenAIModel struct {
	client    *openai.Client
	modelName string
}

// NewOpenAIModel uses the endpoint at baseURL + "/chat/completions". apiKey may be empty.
func NewOpenAIModel(baseURL, modelName, apiKey string) *OpenAIModel {
	config := openai.DefaultConfig(apiKey)
	config.BaseURL = baseURL
	return &OpenAIModel{client: openai.NewClientWithConfig(config), modelName: modelName}
}

// GenerateSuggestions sends the prompt and the note, and nothing that identifies the user.
func (m *OpenAIModel) GenerateSuggestions(ctx context.Context, note string) ([]string, error) {
	response, err := m.client.CreateChatCompletion(ctx, openai.ChatCompletionRequest{
		Model: m.modelName,
		Messages: []openai.ChatCompletionMessage{
			{Role: openai.ChatMessageRoleSystem, Content: systemPrompt},
			{Role: openai.ChatMessageRoleUser, Content: note},
		},
		ResponseFormat: responseFormat,
	})
	if err != nil {
		return nil, removeResponseText(err)
	}
	if len(response.Choices) == 0 {
		return nil, errors.New("model response has no choices")
	}
	return parseAnswer(response.Choices[0].Message.Content)
}

func parseAnswer(content string) ([]string, error) {
	var answer struct {
		Suggestions []string `json:"suggestions"`
	}
	match := answerPattern.FindStringSubmatch(content)
	if match == nil || json.NewDecoder(strings.NewReader(match[1])).Decode(&answer) != nil {
		return nil, errors.New("model output is not the requested JSON object")
	}
	return answer.Suggestions, nil
}

// removeResponseText keeps the note out of the log: an endpoint's error body may quote the request.
func removeResponseText(err error) error {
	if apiError, ok := errors.AsType[*openai.APIError](err); ok && apiError.HTTPStatusCode != 0 {
		return fmt.Errorf("model endpoint answered status=%d", apiError.HTTPStatusCode)
	}
	if requestError, ok := errors.AsType[*openai.RequestError](err); ok {
		return fmt.Errorf("model endpoint answered status=%d", requestError.HTTPStatusCode)
	}
	if _, isTransportError := errors.AsType[*url.Error](err); isTransportError {
		return err
	}
	return fmt.Errorf("model response is unreadable: %T", err)
}
