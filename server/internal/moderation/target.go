package moderation

import (
	"database/sql"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/encryption"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
	"threefold/server/internal/visibility"
)

// targetSource says how to read one type of target. Its SQL calls the reported row "target".
type targetSource struct {
	table  string
	canSee visibility.Rule
	// columns selects the fields of targetRow that this type has.
	columns         string
	encryptedColumn encryption.Column
	mediaIDs        string
}

var targetSources = map[api.ReportTargetType]targetSource{
	api.ReportTargetTypeEntry: {
		table:           "entries",
		canSee:          visibility.CanSeeEntry,
		columns:         "author_id, content_ciphertext AS ciphertext",
		encryptedColumn: model.EntryContentColumn,
		mediaIDs:        "ARRAY(SELECT media_id FROM entry_media WHERE entry_id = target.id)",
	},
	api.ReportTargetTypeComment: {
		table:           "comments",
		canSee:          visibility.CanSeeComment,
		columns:         "author_id, text_ciphertext AS ciphertext",
		encryptedColumn: model.CommentTextColumn,
		mediaIDs:        "'{}'",
	},
	api.ReportTargetTypeMessage: {
		table:           "messages",
		canSee:          visibility.CanSeeMessage,
		columns:         "sender_id AS author_id, text_ciphertext AS ciphertext",
		encryptedColumn: model.MessageTextColumn,
		mediaIDs:        "ARRAY[target.media_id]",
	},
	api.ReportTargetTypeUser: {
		table:    "users",
		canSee:   visibility.CanSeeUser,
		columns:  "id AS author_id, json_build_array(display_name, bio) AS texts_json",
		mediaIDs: "ARRAY[target.avatar_media_id]",
	},
	api.ReportTargetTypeCommunity: {
		table:  "communities",
		canSee: visibility.CanSeeCommunity,
		columns: fmt.Sprintf("json_build_array(name, description, CASE WHEN %s THEN prompt END) AS texts_json",
			visibility.CanSeeCommunityContent("@reporterID", "target")),
		mediaIDs: "ARRAY[target.cover_media_id]",
	},
}

type targetRow struct {
	AuthorID   *uuid.UUID
	Ciphertext []byte
	TextsJSON  []byte
}

// lockVisibleRow locks before it authorizes, so that a concurrent edit cannot put text that the
// reporter may not see into the report.
func (source targetSource) lockVisibleRow(tx *gorm.DB, reporterID, targetID uuid.UUID) (targetRow, error) {
	var row targetRow
	query := fmt.Sprintf("SELECT %s FROM %s target WHERE target.id = @targetID FOR SHARE", source.columns, source.table)
	if err := tx.Raw(query, sql.Named("targetID", targetID), sql.Named("reporterID", reporterID)).Scan(&row).Error; err != nil {
		return row, fmt.Errorf("read %s id=%s: %w", source.table, targetID, err)
	}
	return row, visibility.Require(tx, reporterID, source.canSee, source.table, targetID)
}

func (source targetSource) readTexts(keyring *encryption.Keyring, targetID uuid.UUID, row targetRow) (texts []string, err error) {
	switch {
	case row.TextsJSON != nil:
		err = json.Unmarshal(row.TextsJSON, &texts)
		return lo.Compact(texts), err
	case row.Ciphertext == nil: // A photo message.
		return nil, nil
	case source.encryptedColumn == model.EntryContentColumn:
		content, err := entry.DecryptContent(keyring, targetID, row.Ciphertext)
		return content.Items, err
	default:
		text, err := keyring.Decrypt(source.encryptedColumn, targetID, row.Ciphertext)
		return []string{string(text)}, err
	}
}

func (source targetSource) attachMedia(tx *gorm.DB, report model.Report) error {
	statement := fmt.Sprintf(`
		INSERT INTO report_media (report_id, media_id)
		SELECT ?, media.id FROM %s target JOIN media ON media.id = ANY (%s) WHERE target.id = ?`, source.table, source.mediaIDs)
	if err := tx.Exec(statement, report.ID, report.TargetID).Error; err != nil {
		return fmt.Errorf("attach media to report id=%s: %w", report.ID, err)
	}
	return nil
}
