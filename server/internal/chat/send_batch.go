package chat

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/event"
	"threefold/server/internal/media"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
)

var (
	errNotInserted  = errors.New("the clientId is already stored, or the chat is deleted")
	errNotCommitted = errors.New("the batch ended without a result")
)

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

// commitMessage waits for the chat's previous transaction, then commits all the sends that have queued
// meanwhile. A busy chat thus pays for one disk flush per batch and holds one pooled connection, and
// this process publishes its messages in sequence.
func (s *Service) commitMessage(ctx context.Context, message model.Message, isConversation bool) (api.Message, error) {
	send := &pendingSend{message: message, batchErr: errNotCommitted}
	s.sendQueue.submit(send, func(batch []*pendingSend) {
		err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
			return s.insertBatch(tx, message.ChatID, batch, isConversation)
		})
		for _, batched := range batch {
			batched.batchErr = err
		}
	})
	return send.stored, cmp.Or(send.batchErr, send.refusal)
}

func (s *Service) insertBatch(tx *gorm.DB, chatID uuid.UUID, batch []*pendingSend, isConversation bool) error {
	var events []messageEvent
	for _, send := range batch {
		stored, err := s.insertMessage(tx, send.message)
		if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal || errors.Is(err, errNotInserted) {
			send.refusal = err
			continue
		}
		if err != nil {
			return err
		}
		send.stored = stored
		events = append(events, messageEvent{name: event.ChatMessage, senderID: stored.SenderID, payload: stored})
	}
	if len(events) == 0 {
		return nil
	}
	s.publishAfterCommit(tx, chatID, events...)
	if isConversation {
		return s.Notifications.CreateForChat(tx, api.NotificationActionMessaged, chatID)
	}
	return s.Queue.Add(tx, JobNotifyGroup, chatID)
}

func (s *Service) insertMessage(tx *gorm.DB, message model.Message) (api.Message, error) {
	if message.MediaID != nil {
		if err := media.RequirePhoto(tx, message.SenderID, "mediaId", *message.MediaID); err != nil {
			return api.Message{}, err
		}
	}
	message.CreatedAt = s.Now()
	var rows []messageRow
	if err := tx.Raw(insertMessageStatement, message).Scan(&rows).Error; err != nil {
		return api.Message{}, fmt.Errorf("insert message into chat id=%s: %w", message.ChatID, err)
	}
	if len(rows) == 0 {
		return api.Message{}, errNotInserted
	}
	return s.convertMessage(rows[0])
}
