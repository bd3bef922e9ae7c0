package model

import (
	"time"

	"github.com/google/uuid"

	"threefold/server/internal/encryption"
)

// MessageTextColumn holds a message's text.
const MessageTextColumn encryption.Column = "messages.text_ciphertext"

// Chat is the message stream of a conversation or of a community.
type Chat struct {
	ID                 uuid.UUID
	LastSequenceNumber int64
}

// ChatMember is one user's state in a chat.
type ChatMember struct {
	ChatID                 uuid.UUID `gorm:"primaryKey"`
	UserID                 uuid.UUID `gorm:"primaryKey"`
	LastReadSequenceNumber int64
	IsMuted                bool
}

// Conversation owns the chat of two users. FirstUserID is the smaller id.
type Conversation struct {
	ID           uuid.UUID
	ChatID       uuid.UUID
	FirstUserID  uuid.UUID
	SecondUserID uuid.UUID
	CreatedAt    time.Time
}

// Message has either a text or a photo, and neither once it is deleted.
type Message struct {
	ID             uuid.UUID
	ChatID         uuid.UUID
	SequenceNumber int64
	SenderID       uuid.UUID
	ClientID       uuid.UUID
	TextCiphertext []byte
	MediaID        *uuid.UUID
	IsThanks       bool
	CreatedAt      time.Time
	DeletedAt      *time.Time
}
