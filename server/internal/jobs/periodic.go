package jobs

import (
	"context"
	"log/slog"
	"time"
)

// RunPeriodically calls run at once and then at every interval, until ctx ends. It needs no
// Redis. Every instance does the same, so run must coordinate through PostgreSQL.
func RunPeriodically(ctx context.Context, logger *slog.Logger, name string, interval time.Duration, run func(context.Context) error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		if err := run(ctx); err != nil && ctx.Err() == nil {
			logger.WarnContext(ctx, "periodic job failed", "job", name, "error", err)
		}
		select {
		case <-ticker.C:
		case <-ctx.Done():
			return
		}
	}
}
