// Package httpapi serves the OpenAPI contract with Gin.
//
// Middleware authenticates and validates each request as the contract declares. A handler then
// calls one service and returns its result; writeError turns any error into a response.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/account"
	"evenkeep/server/internal/activity"
	"evenkeep/server/internal/agreement"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/chore"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/config"
	"evenkeep/server/internal/entry"
	"evenkeep/server/internal/export"
	"evenkeep/server/internal/household"
	"evenkeep/server/internal/period"
	"evenkeep/server/internal/photo"
	"evenkeep/server/internal/push"
	"evenkeep/server/internal/ratelimit"
	"evenkeep/server/internal/realtime"
	"evenkeep/server/internal/report"
	"evenkeep/server/internal/settings"
	"evenkeep/server/internal/settlement"
)

// Services holds what the handlers call.
type Services struct {
	Accounts    *account.Service
	Activity    *activity.Service
	Agreements  *agreement.Service
	Chores      *chore.Service
	Entries     *entry.Service
	Exports     *export.Service
	Households  *household.Service
	Hub         *realtime.Hub
	Limiter     *ratelimit.Limiter
	Periods     *period.Service
	Photos      *photo.Service
	PushTokens  *push.TokenService
	Reports     *report.Service
	Settings    *settings.Service
	Settlements *settlement.Service
}

// handlers implements api.StrictServerInterface, with one file for each resource.
type handlers struct {
	Services
	db *gorm.DB
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of every route in the contract.
func NewRouter(config config.Config, db *gorm.DB, clock clock.Clock, logger *slog.Logger, services Services) (http.Handler, error) {
	operations, err := indexOperations()
	if err != nil {
		return nil, err
	}

	engine := gin.New()
	engine.HandleMethodNotAllowed = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(logRequest(logger), recoverPanic, setCommonHeaders(clock))
	engine.NoRoute(func(c *gin.Context) { writeError(c, apperror.NotFound("route")) })
	engine.NoMethod(func(c *gin.Context) {
		writeError(c, apperror.New(api.ErrorCodeMethodNotAllowed, "the route does not support this method"))
	})

	routes := engine.Group("",
		limitDuration(operations, config.RequestTimeout),
		authenticateRequest(operations, services.Accounts),
		validateRequest(operations),
	)
	strictHandler := api.NewStrictHandlerWithOptions(&handlers{Services: services, db: db}, nil, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(routes, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
	return engine, nil
}
