package notification

import (
	"context"
	"log/slog"
	"time"
)

const (
	bufferCapacity = 4096
	retryInterval  = 500 * time.Millisecond
	drainTimeout   = 3 * time.Second
)

// buffer runs Redis operations in order, asynchronously to the requests that submit them.
type buffer struct {
	// maxAge is how long after its submission an operation is still retried.
	maxAge     time.Duration
	logger     *slog.Logger
	operations chan operation
}

type operation struct {
	run      func(context.Context) error
	deadline time.Time
}

func newBuffer(maxAge time.Duration, logger *slog.Logger) *buffer {
	return &buffer{maxAge: maxAge, logger: logger, operations: make(chan operation, bufferCapacity)}
}

// submit never blocks. It reports whether the buffer had capacity for run.
func (b *buffer) submit(run func(context.Context) error) bool {
	select {
	case b.operations <- operation{run: run, deadline: time.Now().Add(b.maxAge)}:
		return true
	default:
		b.logger.Warn("buffer is full, dropping operation", "capacity", bufferCapacity)
		return false
	}
}

// run executes operations until ctx ends, and the remaining ones for at most drainTimeout more.
func (b *buffer) run(ctx context.Context) {
	drainContext, cancel := context.WithCancel(context.WithoutCancel(ctx))
	defer cancel()
	context.AfterFunc(ctx, func() { time.AfterFunc(drainTimeout, cancel) })

	for drainContext.Err() == nil && (ctx.Err() == nil || len(b.operations) > 0) {
		select {
		case next := <-b.operations:
			b.execute(drainContext, next)
		case <-ctx.Done():
		}
	}
}

func (b *buffer) execute(ctx context.Context, next operation) {
	ctx, cancel := context.WithDeadline(ctx, next.deadline)
	defer cancel()
	for err := next.run(ctx); err != nil; err = next.run(ctx) {
		select {
		case <-time.After(retryInterval):
		case <-ctx.Done():
			b.logger.WarnContext(ctx, "dropping operation", "error", err)
			return
		}
	}
}
