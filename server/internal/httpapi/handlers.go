package httpapi

import (
	"gorm.io/gorm"

	"threefold/server/internal/account"
	"threefold/server/internal/auth"
	"threefold/server/internal/entry"
<<<<<<< Updated upstream
	"threefold/server/internal/media"
	"threefold/server/internal/suggestion"
=======
	"threefold/server/internal/legal"
>>>>>>> Stashed changes
)

// Handlers implements ServerInterface, in one file per resource.
type Handlers struct {
	ServerInterface

<<<<<<< Updated upstream
	DB          *gorm.DB
	Auth        *auth.Service
	Accounts    *account.Service
	Media       *media.Service
	Suggestions *suggestion.Service
=======
	DB       *gorm.DB
	Auth     *auth.Service
	Accounts *account.Service
	Legal    *legal.Service
>>>>>>> Stashed changes
	Entries *entry.Service
}
