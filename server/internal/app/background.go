package app

import (
	"context"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"

	"evenkeep/server/internal/cleanup"
	"evenkeep/server/internal/jobs"
	"evenkeep/server/internal/mail"
	"evenkeep/server/internal/notification"
	"evenkeep/server/internal/photo"
	"evenkeep/server/internal/push"
	"evenkeep/server/internal/realtime"
	"evenkeep/server/internal/reminder"
)

const (
	// reconcileInterval bounds how long a revoked socket stays open while Redis is down.
	reconcileInterval = 10 * time.Second
	reminderInterval  = 5 * time.Minute
	cleanupInterval   = time.Hour
)

// Transports carry what happens after a commit. Any of them may be down while the API serves.
type Transports struct {
	Redis redis.UniversalClient
	Push  push.Sender
	Mail  mail.Sender
}

// Background is the work that an instance does outside its requests.
type Background struct {
	Events    *notification.Dispatcher
	Hub       *realtime.Hub
	Reminders *reminder.Service

	dependencies Dependencies
	queue        *jobs.Queue
}

// NewBackground does not read d.Events or d.Hub. Its result provides them.
func NewBackground(d Dependencies, transports Transports) *Background {
	hub := realtime.NewHub(transports.Redis, realtime.NewHouseholdLookup(d.DB, d.Clock), d.Logger)
	queue := jobs.NewQueue(transports.Redis, d.Logger)
	delivery := notification.NewDelivery(d.DB, transports.Push, transports.Mail)
	tasks := notification.Tasks{
		SendPush:      jobs.RegisterTask(queue, "send_push", delivery.SendPush),
		SendResetMail: jobs.RegisterTask(queue, "send_reset_mail", delivery.SendResetMail),
		RemovePhoto: jobs.RegisterTask(queue, "remove_photo", func(ctx context.Context, reference photo.Reference) error {
			return d.Storage.Delete(ctx, reference.Key())
		}),
	}
	return &Background{
		Events:       notification.NewDispatcher(hub, tasks, d.Logger),
		Hub:          hub,
		Reminders:    reminder.NewService(d.DB, d.Clock, tasks.SendPush),
		dependencies: d,
		queue:        queue,
	}
}

// RunDelivery delivers events and tasks until ctx ends and the buffers are drained.
func (b *Background) RunDelivery(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { b.Events.Run(ctx) })
	group.Go(func() { b.Hub.Run(ctx) })
	group.Go(func() { b.queue.Run(ctx) })
	group.Wait()
}

// RunPeriodicJobs returns when ctx ends.
func (b *Background) RunPeriodicJobs(ctx context.Context) {
	d := b.dependencies
	deleteExpiredRows := func(ctx context.Context) error { return cleanup.DeleteExpiredRows(ctx, d.DB, d.Clock.Now()) }

	var group sync.WaitGroup
	group.Go(func() { jobs.RunPeriodically(ctx, d.Logger, "reconcile_sockets", reconcileInterval, b.Hub.Reconcile) })
	group.Go(func() {
		jobs.RunPeriodically(ctx, d.Logger, "send_reminders", reminderInterval, b.Reminders.SendDueReminders)
	})
	group.Go(func() { jobs.RunPeriodically(ctx, d.Logger, "delete_expired_rows", cleanupInterval, deleteExpiredRows) })
	group.Wait()
}
