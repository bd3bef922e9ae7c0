package realtime

import (
	"time"

	"threefold/server/internal/chat"
	"threefold/server/internal/ratelimit"
)

// eventLimit counts one event name for one user. A phone that was offline sends its whole queue at
// once, and an open group chat reports each message as read.
var eventLimit = ratelimit.Rule{MaxCount: 1200, Window: time.Minute}

// NewHandlers returns the handlers of the client events.
func NewHandlers(chats *chat.Service) map[string]Handler {
	return map[string]Handler{
		"chat:join": newHandler("ChatJoinRequest", eventLimit, chats.JoinChat),
		"chat:send": newHandler("ChatSendRequest", eventLimit, chats.SendMessage),
		"chat:read": newHandler("ChatReadRequest", eventLimit, chats.MarkChatRead),
	}
}
