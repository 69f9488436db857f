// Package apperror defines the errors that the API reports to its clients.
package apperror

import (
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"porchlight/internal/api"
)

// Error is a failure whose code and message are safe to send to the client.
type Error struct {
	Status     int
	Code       api.ErrorCode
	Message    string
	Fields     map[string]string
	RetryAfter time.Duration
}

// ErrNotFound reports a record that is missing or that the viewer may not see.
var ErrNotFound = New(http.StatusNotFound, api.ErrorCodeNotFound, "not found")

// New returns an error with the given HTTP status.
func New(status int, code api.ErrorCode, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NewConflict reports well-formed input that a rule refuses in the current state.
func NewConflict(code api.ErrorCode, message string) *Error {
	return New(http.StatusConflict, code, message)
}

// NewInvalidField reports one invalid field. The reason continues its name, as in "must be after checkIn".
func NewInvalidField(field, reason string) *Error {
	err := New(http.StatusBadRequest, api.ErrorCodeInvalidInput, field+" "+reason)
	err.Fields = map[string]string{field: reason}
	return err
}

// NewRateLimited reports a call that can succeed after retryAfter.
func NewRateLimited(code api.ErrorCode, message string, retryAfter time.Duration) *Error {
	err := New(http.StatusTooManyRequests, code, message)
	err.RetryAfter = retryAfter
	return err
}

func (e *Error) Error() string {
	return e.Message
}

// Body returns the error in its wire format.
func (e *Error) Body() api.ErrorBody {
	body := api.ErrorBody{Code: e.Code, Message: e.Message}
	if len(e.Fields) > 0 {
		body.Fields = &e.Fields
	}
	return body
}

// Classify converts any error to the one that the client receives, so a handler can return a
// query's error as it is. A query that found no row is ErrNotFound. The text of an unexpected error
// is never disclosed.
func Classify(err error) *Error {
	if known, ok := errors.AsType[*Error](err); ok {
		return known
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return ErrNotFound
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("request body exceeds %d bytes", tooLarge.Limit)
		return New(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge, message)
	}
	if isConnectionFailure(err) {
		return New(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable, "service temporarily unavailable")
	}
	return New(http.StatusInternalServerError, api.ErrorCodeInternalError, "internal error")
}

func isConnectionFailure(err error) bool {
	const serverShutdownCodePrefix, idleTransactionTimeoutCode = "57P", "25P03"
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(databaseError.Code, serverShutdownCodePrefix) || databaseError.Code == idleTransactionTimeoutCode
	}
	// context.DeadlineExceeded is a net.Error too.
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}
