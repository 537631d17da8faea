package notification

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

// drainBuffer submits operations, then runs the buffer as during a shutdown.
func drainBuffer(t *testing.T, maxAge time.Duration, operations ...func(context.Context) error) {
	t.Helper()
	subject := newBuffer(maxAge, slog.New(slog.DiscardHandler))
	for _, run := range operations {
		subject.submit(run)
	}
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	subject.run(ctx)
}

func failAlways(context.Context) error { return errors.New("connection refused") }

func TestBufferRetriesAnOperationBeforeTheNext(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var calls []string
		failOnce := func(ctx context.Context) error {
			if calls = append(calls, "first"); len(calls) == 1 {
				return failAlways(ctx)
			}
			return nil
		}

		drainBuffer(t, time.Hour, failOnce, func(context.Context) error {
			calls = append(calls, "second")
			return nil
		})

		assert.Equal(t, []string{"first", "first", "second"}, calls)
	})
}

func TestBufferDropsAnOperationAtItsMaxAge(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()

		drainBuffer(t, time.Second, failAlways)

		assert.Equal(t, time.Second, time.Since(startedAt))
	})
}

func TestBufferDelaysShutdownByAtMostTheDrainTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()

		drainBuffer(t, time.Hour, failAlways, failAlways)

		assert.Equal(t, drainTimeout, time.Since(startedAt))
	})
}
