package deletion

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/internal/chat"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/outbox"
)

// JobEraseUser is handled by EraseUser.
const JobEraseUser outbox.Kind = "deletion:erase-user"

const batchSize = 500

// The tables in which one user can have many thousands of rows. The others are left to the cascade.
var batchedTables = []struct{ name, userColumn string }{
	{"messages", "sender_id"},
	{"comments", "author_id"},
	{"entries", "author_id"},
}

// EraseUser erases every row and file of a deleted user. Each step commits by itself, so a run that
// follows an interruption continues with what is left.
func (s *Service) EraseUser(ctx context.Context, userID uuid.UUID) error {
	for _, table := range batchedTables {
		if err := s.deleteInBatches(ctx, table.name, table.userColumn, userID); err != nil {
			return fmt.Errorf("erase %s: %w", table.name, err)
		}
	}
	if err := s.Media.EraseUserMedia(ctx, userID); err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error { return s.deleteUserRow(tx, userID) })
}

func (s *Service) deleteInBatches(ctx context.Context, table, userColumn string, userID uuid.UUID) error {
	statement := fmt.Sprintf("DELETE FROM %[1]s WHERE id IN (SELECT id FROM %[1]s WHERE %[2]s = ? LIMIT %[3]d)", table, userColumn, batchSize)
	for {
		if result := s.DB.WithContext(ctx).Exec(statement, userID); result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
	}
}

func (s *Service) deleteUserRow(tx *gorm.DB, userID uuid.UUID) error {
	// A request that was in flight during DeleteAccount may have made the user a leader since. This
	// lock waits for such requests and stops later ones.
	if err := tx.Exec("SELECT FROM users WHERE id = ? FOR UPDATE", userID).Error; err != nil {
		return fmt.Errorf("lock user: %w", err)
	}
	if err := s.Communities.RemoveUser(tx, userID); err != nil {
		return err
	}
	if err := chat.DeleteConversations(tx, userID); err != nil {
		return err
	}
	return tx.Delete(&model.User{ID: userID}).Error
}
