package jobs

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const waitTimeout = 20 * time.Second

func createQueue(t *testing.T) (*Queue, *asynq.Inspector) {
	t.Helper()
	redisClient := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	t.Cleanup(func() { _ = redisClient.Close() })
	return NewQueue(redisClient, slog.New(slog.DiscardHandler)), asynq.NewInspectorFromRedisClient(redisClient)
}

func startWorkers(t *testing.T, queue *Queue) {
	t.Helper()
	var group sync.WaitGroup
	group.Go(func() { queue.Run(t.Context()) })
	t.Cleanup(group.Wait)
}

func TestHandlerReceivesThePayload(t *testing.T) {
	t.Parallel()
	queue, _ := createQueue(t)
	payloads := make(chan []string, 1)
	task := RegisterTask(queue, "task", func(_ context.Context, payload []string) error {
		payloads <- payload
		return nil
	})
	require.NoError(t, task.Enqueue(t.Context(), []string{"皿洗い"}))

	startWorkers(t, queue)

	require.Eventually(t, func() bool { return len(payloads) == 1 }, waitTimeout, time.Millisecond)
	assert.Equal(t, []string{"皿洗い"}, <-payloads)
}

func TestFailingTaskIsRetriedAndThenDiscarded(t *testing.T) {
	t.Parallel()
	queue, inspector := createQueue(t)
	var attemptCount atomic.Int32
	task := RegisterTask(queue, "task", func(context.Context, int) error {
		attemptCount.Add(1)
		return errors.New("gateway is down")
	})
	require.NoError(t, task.Enqueue(t.Context(), 1))

	startWorkers(t, queue)

	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		_, err := inspector.RunAllRetryTasks("default")
		require.NoError(collect, err)
		queueInfo, err := inspector.GetQueueInfo("default")
		require.NoError(collect, err)
		assert.Zero(collect, queueInfo.Size)
	}, waitTimeout, 10*time.Millisecond)
	assert.EqualValues(t, maxRetryCount+1, attemptCount.Load())
}

func TestEnqueueOnceIgnoresARepeatedKey(t *testing.T) {
	t.Parallel()
	queue, inspector := createQueue(t)
	task := RegisterTask[int](queue, "task", nil)

	for _, key := range []string{"a", "b", "a"} {
		require.NoError(t, task.EnqueueOnce(t.Context(), key, 1))
	}

	pendingTasks, err := inspector.ListPendingTasks("default")
	require.NoError(t, err)
	assert.Len(t, pendingTasks, 2)
}

func TestRunPeriodicallyStartsAtOnceAndContinuesAfterAFailure(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 150*time.Second)
		defer cancel()
		callCount := 0

		RunPeriodically(ctx, slog.New(slog.DiscardHandler), "job", time.Minute, func(context.Context) error {
			callCount++
			return errors.New("database is down")
		})

		assert.Equal(t, 3, callCount)
	})
}
