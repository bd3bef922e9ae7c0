package chat

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/usertext"
	"threefold/server/internal/visibility"
)

var destinationQuery = `
SELECT peer.id AS peer_id,
	` + visibility.CanMessage("@userID", "peer") + ` AS can_message,
	EXISTS (SELECT FROM messages WHERE sender_id = @userID AND client_id = @clientID) AS is_replay
FROM ` + chatTables + `
WHERE chats.id = @chatID`

type destinationRow struct {
	PeerID     *uuid.UUID
	CanMessage bool
	IsReplay   bool
}

// SendMessage stores a message and delivers it. A replayed clientId returns the stored message and
// delivers nothing.
func (s *Service) SendMessage(ctx context.Context, userID uuid.UUID, request api.ChatSendRequest) (api.Message, error) {
	message, err := s.buildMessage(userID, request)
	if err != nil {
		return api.Message{}, err
	}
	if err := s.requireVisibleChat(ctx, userID, request.ChatID); err != nil {
		return api.Message{}, err
	}
	var destination destinationRow
	parameters := map[string]any{"userID": userID, "chatID": request.ChatID, "clientID": request.ClientID}
	if err := s.DB.WithContext(ctx).Raw(destinationQuery, parameters).Scan(&destination).Error; err != nil {
		return api.Message{}, fmt.Errorf("load chat id=%s: %w", request.ChatID, err)
	}
	if destination.PeerID != nil && !destination.CanMessage {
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

func (s *Service) findReplayedMessage(ctx context.Context, replay model.Message) (api.Message, error) {
	var rows []messageRow
	err := s.selectMessages(ctx).
		Where("messages.sender_id = ? AND messages.client_id = ? AND messages.deleted_at IS NULL", replay.SenderID, replay.ClientID).
		Scan(&rows).Error
	switch {
	case err != nil:
		return api.Message{}, fmt.Errorf("load message clientId=%s: %w", replay.ClientID, err)
	case len(rows) == 0:
		// The field tells the sender that the message, and not its chat, is gone.
		return api.Message{}, problem.NewNotFound("message clientId=%s is deleted", replay.ClientID).WithField("clientId")
	case rows[0].ChatID != replay.ChatID:
		return api.Message{}, problem.NewInvalidInput("clientId", "was already used in another chat")
	default:
		return s.convertMessage(rows[0])
	}
}
