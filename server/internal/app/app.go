// Package app builds the API server from its dependencies. Both entry points and the tests call it.
package app

import (
	"log/slog"
	"net/http"

	"gorm.io/gorm"

	"evenkeep/server/internal/account"
	"evenkeep/server/internal/activity"
	"evenkeep/server/internal/agreement"
	"evenkeep/server/internal/chore"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/config"
	"evenkeep/server/internal/entry"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/export"
	"evenkeep/server/internal/household"
	"evenkeep/server/internal/httpapi"
	"evenkeep/server/internal/period"
	"evenkeep/server/internal/photo"
	"evenkeep/server/internal/push"
	"evenkeep/server/internal/ratelimit"
	"evenkeep/server/internal/realtime"
	"evenkeep/server/internal/report"
	"evenkeep/server/internal/settings"
	"evenkeep/server/internal/settlement"
	"evenkeep/server/internal/storage"
)

// Dependencies holds what an entry point hands in.
type Dependencies struct {
	Config  config.Config
	DB      *gorm.DB
	Clock   clock.Clock
	Logger  *slog.Logger
	Events  event.Sink
	Hub     *realtime.Hub
	Storage storage.Store
}

// NewServices builds the services. They keep no state, so several sets may share one database.
func NewServices(d Dependencies) httpapi.Services {
	settlements := settlement.NewService(d.DB, d.Clock, d.Events)
	return httpapi.Services{
		Accounts:    account.NewService(d.DB, d.Clock, d.Events, d.Config),
		Activity:    activity.NewService(d.DB),
		Agreements:  agreement.NewService(d.DB, d.Clock, d.Events),
		Chores:      chore.NewService(d.DB, d.Clock, d.Events),
		Entries:     entry.NewService(d.DB, d.Clock, d.Events),
		Exports:     export.NewService(d.DB, settlements),
		Households:  household.NewService(d.DB, d.Clock, d.Events),
		Hub:         d.Hub,
		Limiter:     ratelimit.NewLimiter(d.DB, d.Clock, d.Config),
		Periods:     period.NewService(d.DB, d.Clock, d.Events),
		Photos:      photo.NewService(d.DB, d.Storage, d.Events),
		PushTokens:  push.NewTokenService(d.DB, d.Clock),
		Reports:     report.NewService(d.DB, d.Clock),
		Settings:    settings.NewService(d.DB, d.Clock, d.Events),
		Settlements: settlements,
	}
}

// NewHandler builds the HTTP handler of the whole API.
func NewHandler(d Dependencies) (http.Handler, error) {
	return httpapi.NewRouter(d.Config, d.DB, d.Clock, d.Logger, NewServices(d))
}
