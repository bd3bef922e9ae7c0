// Package event carries server events to sockets in every server process.
package event

import (
	"encoding/json"

	"github.com/google/uuid"
)

// Name is a key of the contract's ServerEvents schema.
type Name string

// The events that the server emits.
const (
	ChatContentHidden  Name = "chat:content-hidden"
	ChatMessage        Name = "chat:message"
	ChatMessageDeleted Name = "chat:message-deleted"
	ChatUnread         Name = "chat:unread"
	NotificationNew    Name = "notification:new"
	PrefsUpdated       Name = "prefs:updated"
	PushMessage        Name = "push:message"
)

// Event goes to every socket of UserIDs and of SignInIDs. Payload is encoded as JSON.
type Event struct {
	Name      Name
	UserIDs   []uuid.UUID
	SignInIDs []uuid.UUID
	Payload   any
}

// Encoded is an Event whose payload has been encoded, once for all recipients.
type Encoded struct {
	Name      Name            `json:"name"`
	UserIDs   []uuid.UUID     `json:"userIds,omitempty"`
	SignInIDs []uuid.UUID     `json:"signInIds,omitempty"`
	Payload   json.RawMessage `json:"payload"`
}

// Sockets are the open sockets of one process. No method may block on a client.
type Sockets interface {
	Emit(events ...Encoded)
	CloseSignIns(signInIDs []uuid.UUID)
	// CloseAll makes every client reconnect, authenticate again and fetch what it missed.
	CloseAll()
}
