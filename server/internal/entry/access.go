package entry

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/visibility"
)

var lockAudienceStatement = `
	SELECT entries.author_id, entries.community_id, ` + visibility.SelectEffectiveVisibility("entries", "author") + ` AS visibility
	FROM entries JOIN users author ON author.id = entries.author_id
	WHERE entries.id = ? FOR SHARE OF entries`

// Audience says who can see an entry now. Visibility takes the author's account privacy into account.
type Audience struct {
	AuthorID    uuid.UUID
	Visibility  api.Visibility
	CommunityID *uuid.UUID
}

// RequireVisible refuses an entry that is unknown or hidden from the viewer.
func RequireVisible(db *gorm.DB, viewerID, entryID uuid.UUID) error {
	return visibility.Require(db, viewerID, visibility.CanSeeEntry, "entries", entryID)
}

// LockVisible is RequireVisible for a transaction that adds a like or a comment. The entry can be
// neither changed nor deleted until tx ends.
func LockVisible(tx *gorm.DB, viewerID, entryID uuid.UUID) (Audience, error) {
	var audience Audience
	if err := tx.Raw(lockAudienceStatement, entryID).Scan(&audience).Error; err != nil {
		return Audience{}, fmt.Errorf("lock entry id=%s: %w", entryID, err)
	}
	return audience, RequireVisible(tx, viewerID, entryID)
}
