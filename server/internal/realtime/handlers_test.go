package realtime_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/apitest"
	"threefold/server/internal/contract"
	"threefold/server/internal/problem"
	"threefold/server/internal/realtime"
)

func TestEveryClientEventHasAHandler(t *testing.T) {
	expectedNames := contract.LoadDocument().Components.Schemas["ClientEvents"].Value.Required

	require.ElementsMatch(t, expectedNames, lo.Keys(realtime.NewHandlers(nil)))
}

func FuzzEventPayload(f *testing.F) {
	for _, payload := range []string{
		`{"chatId":"CHAT"}`,
		`{"chatId":"CHAT","clientId":"CLIENT","text":"Hello"}`,
		`{"chatId":"CHAT","clientId":"CLIENT","text":"\ud800 @ChatID ? '; --","isThanks":true}`,
		`{"chatId":"CHAT","clientId":"CLIENT","text":"\u0000"}`,
		`{"chatId":"CHAT","clientId":"CLIENT","mediaId":"CHAT"}`,
		`{"chatId":"CHAT","clientId":"CLIENT","TEXT":"Hello"}`,
		`{"chatId":"{CHAT}","clientId":"00000000-0000-0000-0000-000000000000","text":null}`,
		`{"chatId":"CHAT","sequenceNumber":9223372036854775807}`,
		`{"chatId":"urn:uuid:CHAT","sequenceNumber":1.5}`,
		`null`, `[]`, `"text"`, `{}`,
	} {
		f.Add(payload)
	}
	server := apitest.NewServer(f)
	maya := server.CreateUser("maya")
	chatID := maya.OpenConversation(server.CreateUser("jon"))
	handlers := realtime.NewHandlers(server.Services.Chats)

	f.Fuzz(func(t *testing.T, template string) {
		encoded := strings.NewReplacer("CHAT", chatID.String(), "CLIENT", uuid.NewString()).Replace(template)
		var payload any
		if json.Unmarshal([]byte(encoded), &payload) != nil {
			// FuzzFrame covers invalid JSON, which reaches no handler.
			return
		}
		for name, handler := range handlers {
			if _, err := handler.Call(t.Context(), maya.ID, payload); err != nil {
				require.Less(t, problem.FromError(err).Status, http.StatusInternalServerError, "event=%s: %v", name, err)
			}
		}
	})
}
