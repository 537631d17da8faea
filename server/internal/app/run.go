package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"sync"

	"github.com/redis/go-redis/v9"
)

// Run serves the API on the configured port, with its background work, until ctx ends. It sets
// d.Events and d.Hub itself. Each middleware wraps the API's handler.
func Run(ctx context.Context, d Dependencies, transports Transports, middleware ...func(http.Handler) http.Handler) error {
	background := NewBackground(d, transports)
	d.Events, d.Hub = background.Events, background.Hub
	handler, err := NewHandler(d)
	if err != nil {
		return err
	}
	for _, wrap := range middleware {
		handler = wrap(handler)
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(d.Config.Host, strconv.Itoa(d.Config.Port)))
	if err != nil {
		return fmt.Errorf("listen on LISTEN_HOST and PORT: %w", err)
	}

	// The background stops after the last request, so that it delivers that request's events too.
	backgroundContext, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	var group sync.WaitGroup
	group.Go(func() { background.RunDelivery(backgroundContext) })
	group.Go(func() { background.RunPeriodicJobs(backgroundContext) })
	err = Serve(ctx, listener, handler, d.Logger, d.Config.ShutdownTimeout)
	stopBackground()
	group.Wait()
	return err
}

// NewRedisClient does not connect, so an instance starts while Redis is down.
func NewRedisClient(url string, logger *slog.Logger) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		// The parser's error quotes the URL, which may hold a password.
		return nil, errors.New("REDIS_URL must have the form redis://[user:password@]host:port[/db]")
	}
	options.ContextTimeoutEnabled = true
	redis.SetLogger(redisLogger{logger})
	return redis.NewClient(options), nil
}

// redisLogger demotes go-redis's line for each failed dial. Callers log the operations that fail.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, values ...any) {
	l.logger.DebugContext(ctx, "go-redis", "text", fmt.Sprintf(format, values...))
}
