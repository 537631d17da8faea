// Command server is the production entry point. docs/deployment.md lists its settings.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"evenkeep/server/internal/app"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/database"
	"evenkeep/server/internal/mail"
	"evenkeep/server/internal/push"
	"evenkeep/server/internal/storage"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	err := runServer(ctx, env.ToMap(os.Environ()), logger)
	stop()
	if err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, environment map[string]string, logger *slog.Logger) (err error) {
	settings, err := loadSettings(environment)
	if err != nil {
		return err
	}
	mailSender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}
	redisClient, err := app.NewRedisClient(settings.RedisURL, logger)
	if err != nil {
		return err
	}
	defer redisClient.Close()

	db, err := database.Open(ctx, settings.API.DatabaseURL, settings.API.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}

	dependencies := app.Dependencies{
		Config:  settings.API,
		DB:      db,
		Clock:   clock.System{},
		Logger:  logger,
		Storage: storage.NewS3Store(settings.S3),
	}
	return app.Run(ctx, dependencies, app.Transports{
		Redis: redisClient,
		Push:  push.NewGorushSender(settings.Gorush, push.NewTokenService(db, dependencies.Clock), logger),
		Mail:  mailSender,
	})
}
