package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

const (
	uniqueViolationCode = "23505"
	invalidTextCode     = "22021"
	idleTimeoutCode     = "25P03"
)

// The SQLSTATE classes for connection exceptions, transaction rollbacks such as deadlocks,
// insufficient resources and operator intervention.
var transientClasses = []string{"08", "40", "53", "57"}

var transientErrors = []error{
	context.DeadlineExceeded,
	context.Canceled,
	driver.ErrBadConn,
	io.EOF,
	io.ErrUnexpectedEOF,
	pgconn.ErrConnClosed,
	sql.ErrTxDone,
}

// IsUniqueViolation reports whether err is a violation of the named unique constraint.
func IsUniqueViolation(err error, constraintName string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == uniqueViolationCode && serverError.ConstraintName == constraintName
}

// IsInvalidText reports whether PostgreSQL refused a string for NUL or invalid UTF-8.
func IsInvalidText(err error) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == invalidTextCode
}

// IsTransient reports whether err is a timeout, a lost connection or another failure after which
// the same request can succeed.
func IsTransient(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code == idleTimeoutCode || slices.Contains(transientClasses, serverError.Code[:2])
	}
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	return slices.ContainsFunc(transientErrors, func(target error) bool { return errors.Is(err, target) })
}
