package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

const foreignKeyViolationCode = "23503"

// IsConcurrentDeletion reports whether a statement missed a row that its request had already found.
// Repeating the request gives the 401 or 404 that the deletion calls for.
func IsConcurrentDeletion(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code == foreignKeyViolationCode
	}
	return errors.Is(err, gorm.ErrRecordNotFound)
}
