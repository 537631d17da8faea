// Package apperror defines the errors that are reported to a client. Any other error is internal.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"evenkeep/server/api"
)

// Error is a refusal with one of the contract's codes. Package httpapi maps Code to a status.
type Error struct {
	Code    api.ErrorCode
	Message string
	// Field names the request field at fault, if there is one.
	Field string
	// RetryAfter is set for rate_limited.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// New returns a refusal with a technical message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// WithField returns a copy of e that names the request field at fault.
func (e *Error) WithField(field string) *Error {
	copied := *e
	copied.Field = field
	return &copied
}

// Invalid returns validation_failed for field. The message is prefixed with field.
func Invalid(field, format string, args ...any) *Error {
	return New(api.ErrorCodeValidationFailed, "%s %s", field, fmt.Sprintf(format, args...)).WithField(field)
}

// NotFound returns not_found for a resource that is unknown or belongs to another household.
func NotFound(resource string) *Error {
	return New(api.ErrorCodeNotFound, "%s not found", resource)
}

// WrapLookup converts the error of a single-row query: no row is not_found, and nil stays nil.
func WrapLookup(err error, resource string) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, gorm.ErrRecordNotFound):
		return NotFound(resource)
	default:
		return fmt.Errorf("load %s: %w", resource, err)
	}
}
