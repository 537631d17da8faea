package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/database"
)

var errUnavailable = apperror.New(api.ErrorCodeUnavailable, "the server is temporarily unavailable")

// writeError is the one place where an error becomes a response. An error that is not a refusal is
// logged and hidden from the client.
func writeError(c *gin.Context, err error) {
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		refusal = describeFailure(c, err)
	}
	if c.Writer.Written() {
		// Breaking the connection is the only way left to show that the body is incomplete.
		panic(http.ErrAbortHandler)
	}

	body := api.APIError{Code: refusal.Code, Message: refusal.Message}
	if refusal.Field != "" {
		body.Field = &refusal.Field
	}
	if refusal.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	// A handler may have declared another type before it failed.
	c.Header("Content-Type", "application/json")
	c.AbortWithStatusJSON(getStatus(refusal.Code), body)
}

func describeFailure(c *gin.Context, err error) *apperror.Error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodePayloadTooLarge, "body must have at most %d bytes", tooLarge.Limit)
	}
	_ = c.Error(err) // For logRequest.
	if database.IsUnavailable(err) {
		return errUnavailable
	}
	return apperror.New(api.ErrorCodeInternal, "the server failed to handle the request")
}

// writeBindingError reports a value that passed validation but does not fit its generated type.
func writeBindingError(c *gin.Context, _ error) {
	writeError(c, apperror.New(api.ErrorCodeValidationFailed, "a parameter or body field does not match its declared type"))
}

func getStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeValidationFailed, api.ErrorCodePasswordIncorrect, api.ErrorCodeResetCodeInvalid,
		api.ErrorCodeDoneAtFuture, api.ErrorCodeDoneAtTooEarly, api.ErrorCodeIncomeRequired, api.ErrorCodePhotoInvalid:
		return http.StatusBadRequest
	case api.ErrorCodeUnauthorized, api.ErrorCodeInvalidCredentials:
		return http.StatusUnauthorized
	case api.ErrorCodeNotAuthor, api.ErrorCodeOwnAction:
		return http.StatusForbidden
	case api.ErrorCodeNotFound, api.ErrorCodeInviteNotFound:
		return http.StatusNotFound
	case api.ErrorCodeMethodNotAllowed:
		return http.StatusMethodNotAllowed
	case api.ErrorCodePayloadTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case api.ErrorCodeInternal:
		return http.StatusInternalServerError
	case api.ErrorCodeUnavailable:
		return http.StatusServiceUnavailable
	default:
		// Every other code describes the state of the household.
		return http.StatusConflict
	}
}
