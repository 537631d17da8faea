// Command dev is the development entry point: the real server on PostgreSQL, with stand-ins for
// Redis, push, mail and file storage, demo data, and the /dev routes.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"

	"evenkeep/server/dev/localdb"
	"evenkeep/server/dev/standin"
	"evenkeep/server/internal/app"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/config"
	"evenkeep/server/internal/database"
	"evenkeep/server/internal/model"
)

// storageDirectory is relative to server/, where `go -C server run ./dev` runs.
const storageDirectory = "dev/data"

var defaultEnvironment = map[string]string{
	// The sockets of Debian and macOS come first, because they accept the OS user without a password.
	"DATABASE_URL":           "host=/var/run/postgresql,/tmp,localhost dbname=evenkeep_dev",
	"JWT_SECRET":             "a-public-signing-key-for-development-only",
	"DEMO_TIME_ZONE":         "Asia/Tokyo",
	"BCRYPT_COST":            "4",
	"RATE_LIMIT_PER_ACCOUNT": "100000",
	"RATE_LIMIT_PER_ADDRESS": "100000",
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, applyDefaults(env.ToMap(os.Environ())))
	stop()
	if err != nil {
		// The driver reports each address that it tried on a line of its own.
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

// applyDefaults treats an empty variable as unset.
func applyDefaults(environment map[string]string) map[string]string {
	merged := maps.Clone(defaultEnvironment)
	for name, value := range environment {
		if value != "" {
			merged[name] = value
		}
	}
	return merged
}

func runServer(ctx context.Context, environment map[string]string) (err error) {
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: slog.LevelWarn}))
	serverConfig, err := config.Load(environment)
	if err != nil {
		return err
	}
	demoTimeZone, err := model.LoadTimeZone(environment["DEMO_TIME_ZONE"])
	if err != nil {
		return fmt.Errorf("read DEMO_TIME_ZONE: %w", err)
	}
	db, err := localdb.Prepare(ctx, serverConfig.DatabaseURL, serverConfig.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	redisURL := environment["REDIS_URL"]
	if redisURL == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redisServer.Close()
		redisServer.ClockTTL(true)
		redisURL = "redis://" + redisServer.Addr()
	}
	redisClient, err := app.NewRedisClient(redisURL, logger)
	if err != nil {
		return err
	}
	defer redisClient.Close()

	routes := &devRoutes{
		dependencies: app.Dependencies{
			Config:  serverConfig,
			DB:      db,
			Clock:   clock.System{},
			Logger:  logger,
			Storage: standin.DirectoryStore{Directory: storageDirectory},
		},
		pushes:       &standin.PushRecorder{},
		mails:        &standin.MailRecorder{Output: os.Stdout},
		demoTimeZone: demoTimeZone,
	}
	if err := routes.seedDemoHousehold(ctx); err != nil {
		return err
	}
	fmt.Printf("Starting the API at http://localhost:%d\n", serverConfig.Port)
	transports := app.Transports{Redis: redisClient, Push: routes.pushes, Mail: routes.mails}
	return app.Run(ctx, routes.dependencies, transports, acceptSubprotocolToken, routes.mount, allowLocalOrigins)
}
