// Package problem defines the errors whose text may be sent to a client.
package problem

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"time"

	"threefold/server/api"
	"threefold/server/internal/database"
)

// Error is a refusal. Problem goes to the client, so its detail never quotes user text. Cause goes
// only to the log.
type Error struct {
	api.Problem
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Detail, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// WithField names the request field or parameter at fault.
func (e *Error) WithField(field string) *Error {
	e.Field = &field
	return e
}

// New returns a refusal with a formatted detail.
func New(status int, code api.ProblemCode, format string, args ...any) *Error {
	return &Error{Problem: api.Problem{
		Title:  http.StatusText(status),
		Status: status,
		Code:   code,
		Detail: fmt.Sprintf(format, args...),
	}}
}

// NewInvalidInput returns a 400 whose detail is the field name followed by the formatted reason.
func NewInvalidInput(field, format string, args ...any) *Error {
	reason := fmt.Sprintf(format, args...)
	return New(http.StatusBadRequest, api.ProblemCodeInvalidInput, "%s: %s", field, reason).WithField(field)
}

// NewUnauthenticated returns a 401.
func NewUnauthenticated(format string, args ...any) *Error {
	return New(http.StatusUnauthorized, api.ProblemCodeUnauthenticated, format, args...)
}

// NewForbidden returns the 403 for content that exists but is hidden from the caller.
func NewForbidden(format string, args ...any) *Error {
	return New(http.StatusForbidden, api.ProblemCodeForbidden, format, args...)
}

// NewNotFound returns the 404 for an unknown id.
func NewNotFound(format string, args ...any) *Error {
	return New(http.StatusNotFound, api.ProblemCodeNotFound, format, args...)
}

// NewRateLimited returns a 429 that tells the client when to retry.
func NewRateLimited(retryAfter time.Duration, format string, args ...any) *Error {
	refusal := New(http.StatusTooManyRequests, api.ProblemCodeRateLimited, format, args...)
	refusal.RetryAfterSec = new(int(math.Ceil(retryAfter.Seconds())))
	return refusal
}

// NewUnavailable returns the 503 for a failed dependency.
func NewUnavailable(cause error, format string, args ...any) *Error {
	refusal := New(http.StatusServiceUnavailable, api.ProblemCodeUnavailable, format, args...)
	refusal.Cause = cause
	return refusal
}

// FromError returns what a client is told about err. An unexpected error reveals nothing.
func FromError(err error) api.Problem {
	var refusal *Error
	switch {
	case errors.As(err, &refusal):
		return refusal.Problem
	case database.IsInvalidText(err):
		return NewInvalidInput("text", "must be UTF-8 without NUL").Problem
	case database.IsConcurrentDeletion(err):
		return NewUnavailable(err, "a record was deleted during the request; send it again").Problem
	case database.IsTransient(err):
		return NewUnavailable(err, "a dependency is unavailable or timed out").Problem
	default:
		return New(http.StatusInternalServerError, api.ProblemCodeInternalError, "unexpected server error").Problem
	}
}
