// Package usersummary selects the contract's UserSummary as part of a larger query.
package usersummary

import (
	"fmt"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/media"
)

// Row receives the columns of SelectColumns. Embed it with the alias as its prefix, as in
// `gorm:"embedded;embeddedPrefix:sender_"`.
type Row struct {
	UserID        uuid.UUID
	Handle        string
	DisplayName   string
	AvatarMediaID *uuid.UUID
}

// SelectColumns returns the select list for an alias of the users table.
func SelectColumns(alias string) string {
	return fmt.Sprintf(`%[1]s.id AS %[1]s_user_id, %[1]s.handle AS %[1]s_handle,
		%[1]s.display_name AS %[1]s_display_name, %[1]s.avatar_media_id AS %[1]s_avatar_media_id`, alias)
}

// ToAPI converts the row.
func (r Row) ToAPI() api.UserSummary {
	return api.UserSummary{
		ID:          r.UserID,
		Handle:      r.Handle,
		DisplayName: r.DisplayName,
		AvatarURL:   media.FormatOptionalURL(r.AvatarMediaID),
	}
}

// ToOptionalAPI converts the row of an outer join, and returns nil if no user matched.
func (r Row) ToOptionalAPI() *api.UserSummary {
	if r.UserID == uuid.Nil {
		return nil
	}
	return new(r.ToAPI())
}
