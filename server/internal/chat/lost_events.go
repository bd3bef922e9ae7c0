package chat

import (
	"context"
	"time"

	"github.com/google/uuid"

	"threefold/server/internal/database"
)

const reconnectRetryInterval = time.Second

// The lock waits for a send whose commit is still in progress.
const memberSignInsQuery = `
SELECT sign_ins.id
FROM (SELECT id FROM chats WHERE id = ? FOR SHARE) chat
JOIN chat_members ON chat_members.chat_id = chat.id
JOIN sign_ins ON sign_ins.user_id = chat_members.user_id`

// reconnectMembers closes the sockets of a chat whose events were not published, so that their clients
// fetch its history. It returns only once PostgreSQL can name the members.
func (s *Service) reconnectMembers(chatID uuid.UUID) {
	err := s.closeMemberSockets(chatID)
	for database.IsTransient(err) {
		time.Sleep(reconnectRetryInterval)
		err = s.closeMemberSockets(chatID)
	}
	if err != nil {
		s.Logger.Error("sockets that missed message events were not closed", "chatID", chatID, "error", err)
	}
}

func (s *Service) closeMemberSockets(chatID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	var signInIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Raw(memberSignInsQuery, chatID).Scan(&signInIDs).Error; err != nil {
		return err
	}
	s.Bus.CloseSockets(ctx, signInIDs...)
	return nil
}
