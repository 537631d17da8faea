// Package notification turns what services have committed into live events, pushes and mail.
package notification

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/jobs"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/photo"
	"evenkeep/server/internal/realtime"
)

const (
	// A late event is redundant, because a resync replaces it.
	maxEventAge = 2 * time.Second
	// A task waits in memory through a Redis outage of this length.
	maxTaskAge = time.Hour
)

// Tasks are the background jobs that a Dispatcher enqueues.
type Tasks struct {
	SendPush      jobs.Task[PushRequest]
	SendResetMail jobs.Task[event.ResetMail]
	RemovePhoto   jobs.Task[photo.Reference]
}

// Dispatcher implements event.Sink. Its methods only append to a buffer in memory.
type Dispatcher struct {
	hub         *realtime.Hub
	tasks       Tasks
	eventBuffer *buffer
	taskBuffer  *buffer
}

// NewDispatcher returns a Dispatcher, which delivers nothing until Run is called.
func NewDispatcher(hub *realtime.Hub, tasks Tasks, logger *slog.Logger) *Dispatcher {
	return &Dispatcher{
		hub:         hub,
		tasks:       tasks,
		eventBuffer: newBuffer(maxEventAge, logger.With("buffer", "events")),
		taskBuffer:  newBuffer(maxTaskAge, logger.With("buffer", "tasks")),
	}
}

// Run passes buffered work to Redis until ctx ends, then drains the buffers.
func (d *Dispatcher) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { d.eventBuffer.run(ctx) })
	group.Go(func() { d.taskBuffer.run(ctx) })
	group.Wait()
}

// PublishChange implements event.Publisher.
func (d *Dispatcher) PublishChange(_ context.Context, change event.Change) {
	liveEvent := api.Event{Type: change.Type, ActorID: &change.ActorID, EntryID: change.EntryID}
	if change.ChoreName != "" {
		liveEvent.ChoreName = &change.ChoreName
	}
	d.submitToHub(func(ctx context.Context) error { return d.hub.PublishEvent(ctx, change.HouseholdID, liveEvent) })

	if change.PushKind == "" || change.PartnerID == nil {
		return
	}
	submitTask(d.taskBuffer, d.tasks.SendPush, PushRequest{
		ID:          model.NewID(),
		HouseholdID: change.HouseholdID,
		RecipientID: *change.PartnerID,
		ActorID:     &change.ActorID,
		ChoreName:   change.ChoreName,
		Data:        api.PushData{Kind: change.PushKind, EntryID: change.EntryID, SettlementID: change.SettlementID},
	})
}

// NotifyAccessChanged implements event.AccessObserver.
func (d *Dispatcher) NotifyAccessChanged(_ context.Context, userID uuid.UUID) {
	d.submitToHub(func(ctx context.Context) error { return d.hub.RecheckUser(ctx, userID) })
}

// RequestResetMail implements event.ResetMailer.
func (d *Dispatcher) RequestResetMail(_ context.Context, mail event.ResetMail) {
	submitTask(d.taskBuffer, d.tasks.SendResetMail, mail)
}

// RequestPhotoRemoval implements event.PhotoRemover.
func (d *Dispatcher) RequestPhotoRemoval(_ context.Context, userID, photoVersion uuid.UUID) {
	submitTask(d.taskBuffer, d.tasks.RemovePhoto, photo.Reference{UserID: userID, Version: photoVersion})
}

func (d *Dispatcher) submitToHub(publish func(context.Context) error) {
	if !d.eventBuffer.submit(publish) {
		d.hub.ReportLostMessage()
	}
}

func submitTask[Payload any](taskBuffer *buffer, task jobs.Task[Payload], payload Payload) {
	taskBuffer.submit(func(ctx context.Context) error { return task.Enqueue(ctx, payload) })
}
