package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenkeep/server/internal/account"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/membership"
)

// TransferTimeout bounds a request that uploads or streams a file.
const TransferTimeout = 2 * time.Minute

const serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"

type callerKey struct{}

// logRequest logs the route's pattern and never the URL, headers or body, which hold user data.
func logRequest(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := uuid.NewString()
		c.Header("X-Request-Id", requestID)

		// Deferred, so that an aborted response is logged too.
		defer func() {
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("requestId", requestID),
				slog.String("method", c.Request.Method),
				slog.String("route", c.FullPath()),
				slog.Int("status", c.Writer.Status()),
				slog.Duration("duration", time.Since(startedAt)),
			}
			if failure := c.Errors.Last(); failure != nil {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", failure.Error()))
			}
			logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
		}()
		c.Next()
	}
}

// recoverPanic replaces gin.Recovery, which logs the request and swallows http.ErrAbortHandler.
func recoverPanic(c *gin.Context) {
	defer func() {
		switch recovered := recover(); recovered {
		case nil:
		case http.ErrAbortHandler:
			panic(recovered)
		default:
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

func setCommonHeaders(clock clock.Clock) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header("X-Server-Time", clock.Now().UTC().Format(serverTimeLayout))
		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")
	}
}

// limitDuration gives the request's context, and so each SQL statement, a deadline.
func limitDuration(operations operationIndex, requestTimeout time.Duration) gin.HandlerFunc {
	return func(c *gin.Context) {
		timeout := requestTimeout
		switch operations.getOperation(c).OperationID {
		case "streamEvents":
			return
		case "uploadPhoto", "exportEntries", "exportSettlements":
			timeout = TransferTimeout
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

// authenticateRequest requires a session and a household, unless the operation declares otherwise.
func authenticateRequest(operations operationIndex, accounts *account.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations.getOperation(c)
		if isPublic := operation.Security != nil && len(*operation.Security) == 0; isPublic {
			return
		}
		scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			writeError(c, account.ErrUnauthorized)
			return
		}
		caller, err := accounts.Authenticate(c.Request.Context(), token)
		if err != nil {
			writeError(c, err)
			return
		}
		if !caller.HasHousehold && operation.Extensions["x-household-optional"] != true {
			writeError(c, membership.ErrHouseholdRequired)
			return
		}
		c.Set(callerKey{}, caller)
	}
}

// getGinContext asserts the type of a handler's first argument. Gin reuses that value for later
// requests, so it must never reach a service.
func getGinContext(c context.Context) *gin.Context {
	return c.(*gin.Context)
}

// getCaller returns the context to pass to services, and the user of an authenticated route.
func getCaller(c context.Context) (context.Context, account.Caller) {
	ginContext := getGinContext(c)
	return ginContext.Request.Context(), ginContext.MustGet(callerKey{}).(account.Caller)
}
