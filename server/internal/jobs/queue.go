// Package jobs runs background work: queued tasks through Redis, and periodic functions.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount     = 10
	pollInterval    = 200 * time.Millisecond
	taskTimeout     = 30 * time.Second
	shutdownTimeout = 3 * time.Second
	// With asynq's default backoff, the last retry runs about 15 minutes after the first attempt.
	maxRetryCount = 5
)

// Queue is this instance's producer and consumer on the task queue that all instances share.
// A task runs at least once, so a handler must tolerate a repeat.
type Queue struct {
	client   *asynq.Client
	server   *asynq.Server
	handlers *asynq.ServeMux
	logger   *slog.Logger
}

// NewQueue does not connect, so it succeeds while Redis is down.
func NewQueue(redisClient redis.UniversalClient, logger *slog.Logger) *Queue {
	return &Queue{
		client: asynq.NewClientFromRedisClient(redisClient),
		server: asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:       workerCount,
			TaskCheckInterval: pollInterval,
			ShutdownTimeout:   shutdownTimeout,
			Logger:            asynqLogger{logger},
			LogLevel:          asynq.ErrorLevel,
		}),
		handlers: asynq.NewServeMux(),
		logger:   logger,
	}
}

// Run processes tasks until ctx ends, then returns unfinished tasks to Redis.
func (q *Queue) Run(ctx context.Context) {
	if err := q.server.Start(q.handlers); err != nil {
		// Start does not contact Redis, and fails only when it is called twice.
		panic(err)
	}
	<-ctx.Done()
	q.server.Shutdown()
}

// Task enqueues payloads for one registered handler.
type Task[Payload any] struct {
	queue *Queue
	name  string
}

// RegisterTask routes the tasks called name to handle. Payload must survive JSON encoding.
func RegisterTask[Payload any](queue *Queue, name string, handle func(context.Context, Payload) error) Task[Payload] {
	queue.handlers.HandleFunc(name, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		err := json.Unmarshal(task.Payload(), &payload)
		if err == nil {
			err = handle(ctx, payload)
		}
		if err == nil {
			return nil
		}
		retryCount, _ := asynq.GetRetryCount(ctx)
		queue.logger.WarnContext(ctx, "task failed", "task", name, "retryCount", retryCount, "error", err)
		if retryCount >= maxRetryCount {
			// asynq would otherwise archive the payload, which may hold personal data, for 90 days.
			return asynq.RevokeTask
		}
		return err
	})
	return Task[Payload]{queue: queue, name: name}
}

// Enqueue stores payload in Redis.
func (t Task[Payload]) Enqueue(ctx context.Context, payload Payload) error {
	return t.enqueue(ctx, payload)
}

// EnqueueOnce is Enqueue, except that it ignores a key that it has seen in the last day.
func (t Task[Payload]) EnqueueOnce(ctx context.Context, key string, payload Payload) error {
	err := t.enqueue(ctx, payload, asynq.TaskID(t.name+":"+key), asynq.Retention(24*time.Hour))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}

func (t Task[Payload]) enqueue(ctx context.Context, payload Payload, options ...asynq.Option) error {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode task %s: %w", t.name, err)
	}
	task := asynq.NewTask(t.name, encodedPayload, asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout))
	if _, err := t.queue.client.EnqueueContext(ctx, task, options...); err != nil {
		return fmt.Errorf("enqueue task %s: %w", t.name, err)
	}
	return nil
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(values ...any) { l.logger.Debug("asynq", "text", fmt.Sprint(values...)) }
func (l asynqLogger) Info(values ...any)  { l.logger.Info("asynq", "text", fmt.Sprint(values...)) }
func (l asynqLogger) Warn(values ...any)  { l.logger.Warn("asynq", "text", fmt.Sprint(values...)) }
func (l asynqLogger) Error(values ...any) { l.logger.Error("asynq", "text", fmt.Sprint(values...)) }
func (l asynqLogger) Fatal(values ...any) { l.logger.Error("asynq", "text", fmt.Sprint(values...)) }
