package chat

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/event"
	"threefold/server/internal/media"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/usertext"
	"threefold/server/internal/visibility"
)

var errNotInserted = errors.New("the clientId is already stored, or the chat is deleted")

var destinationQuery = `
SELECT ` + visibility.CanSeeChat("@userID", "chats.id") + ` AS is_visible, peer.id AS peer_id,
	peer.id IS NULL OR ` + visibility.CanMessage("@userID", "peer") + ` AS can_message,
	EXISTS (SELECT FROM messages WHERE sender_id = @userID AND client_id = @clientID) AS is_replay
FROM ` + chatTables + `
WHERE chats.id = @chatID`

type destinationRow struct {
	IsVisible  bool
	PeerID     *uuid.UUID
	CanMessage bool
	IsReplay   bool
}

var insertMessageStatement = `
WITH numbered AS (
	UPDATE chats SET last_sequence_number = last_sequence_number + 1 WHERE id = @ChatID RETURNING *
), inserted AS (
	INSERT INTO messages (id, chat_id, sequence_number, sender_id, client_id, text_ciphertext, media_id, is_thanks, created_at)
	SELECT @ID, id, last_sequence_number, @SenderID, @ClientID, @TextCiphertext, @MediaID, @IsThanks, @CreatedAt FROM numbered
	ON CONFLICT (sender_id, client_id) DO NOTHING
	RETURNING *
)
SELECT ` + messageColumns + ` FROM inserted messages ` + messageJoins

// SendMessage stores a message and delivers it. A replayed clientId returns the stored message and
// delivers nothing.
func (s *Service) SendMessage(ctx context.Context, userID uuid.UUID, request api.ChatSendRequest) (api.Message, error) {
	message, err := s.buildMessage(userID, request)
	if err != nil {
		return api.Message{}, err
	}
	var destination destinationRow
	result := s.DB.WithContext(ctx).
		Raw(destinationQuery, map[string]any{"userID": userID, "chatID": request.ChatID, "clientID": request.ClientID}).
		Scan(&destination)
	if err := requireVisible(result, destination.IsVisible, "chat", request.ChatID); err != nil {
		return api.Message{}, err
	}
	if !destination.CanMessage {
		return api.Message{}, newCannotMessageError(*destination.PeerID)
	}
	if !destination.IsReplay {
		sent, err := s.commitMessage(ctx, message, destination.PeerID != nil)
		if !errors.Is(err, errNotInserted) {
			return sent, err
		}
	}
	return s.findReplayedMessage(ctx, message)
}

func (s *Service) buildMessage(userID uuid.UUID, request api.ChatSendRequest) (model.Message, error) {
	message := model.Message{
		ID:       database.NewID(),
		ChatID:   request.ChatID,
		SenderID: userID,
		ClientID: request.ClientID,
		MediaID:  request.MediaID,
		IsThanks: lo.FromPtr(request.IsThanks),
	}
	switch {
	case (request.Text == nil) == (request.MediaID == nil):
		return message, problem.NewInvalidInput("text", "exactly one of text and mediaId is required")
	case request.Text == nil && message.IsThanks:
		return message, problem.NewInvalidInput("isThanks", "requires text")
	case request.Text == nil:
		return message, nil
	}
	text, err := usertext.RequireText("text", *request.Text)
	message.TextCiphertext = s.Keyring.Encrypt(model.MessageTextColumn, message.ID, []byte(text))
	return message, err
}

func (s *Service) commitMessage(ctx context.Context, message model.Message, isConversation bool) (sent api.Message, err error) {
	// Waiting here instead of on the chat's row keeps a busy chat from filling the connection pool,
	// and makes this process publish the chat's messages in sequence.
	lock := &s.sendLocks[message.ChatID[len(message.ChatID)-1]]
	lock.Lock()
	defer lock.Unlock()

	message.CreatedAt = s.Now()
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if sent, err = s.insertMessage(tx, message); err != nil {
			return err
		}
		database.AfterCommit(tx, func(ctx context.Context) { s.publishToMembers(ctx, message, event.ChatMessage, sent) })
		if isConversation {
			return s.Notifications.CreateForChat(tx, api.NotificationActionMessaged, message.ChatID)
		}
		return s.Queue.Add(tx, JobNotifyGroup, message.ChatID)
	})
	return sent, err
}

func (s *Service) insertMessage(tx *gorm.DB, message model.Message) (api.Message, error) {
	if message.MediaID != nil {
		if err := media.RequirePhoto(tx, message.SenderID, "mediaId", *message.MediaID); err != nil {
			return api.Message{}, err
		}
	}
	var rows []messageRow
	if err := tx.Raw(insertMessageStatement, message).Scan(&rows).Error; err != nil {
		return api.Message{}, fmt.Errorf("insert message into chat id=%s: %w", message.ChatID, err)
	}
	if len(rows) == 0 {
		return api.Message{}, errNotInserted
	}
	return s.convertMessage(rows[0])
}

func (s *Service) findReplayedMessage(ctx context.Context, replay model.Message) (api.Message, error) {
	var rows []messageRow
	err := s.selectMessages(ctx).
		Where("messages.sender_id = ? AND messages.client_id = ? AND messages.deleted_at IS NULL", replay.SenderID, replay.ClientID).
		Scan(&rows).Error
	switch {
	case err != nil:
		return api.Message{}, fmt.Errorf("load message clientId=%s: %w", replay.ClientID, err)
	case len(rows) == 0:
		return api.Message{}, problem.NewNotFound("message clientId=%s is deleted", replay.ClientID)
	case rows[0].ChatID != replay.ChatID:
		return api.Message{}, problem.NewInvalidInput("clientId", "was already used in another chat")
	default:
		return s.convertMessage(rows[0])
	}
}
