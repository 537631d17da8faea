package apitest

import (
	"bytes"
	"context"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/logger"

	"evenkeep/server/internal/event"
)

// Events is what services have reported, oldest first.
type Events struct {
	Changes              []event.Change
	AccessChangedUserIDs []uuid.UUID
	ResetMails           []event.ResetMail
	RemovedPhotoVersions []uuid.UUID
}

// Pushes returns the changes that ask for a push.
func (e Events) Pushes() []event.Change {
	return slices.DeleteFunc(slices.Clone(e.Changes), func(change event.Change) bool { return change.PushKind == "" })
}

// EventRecorder is an event.Sink that keeps what it receives.
type EventRecorder struct {
	mutex  sync.Mutex
	events Events
}

// Take returns the events since the last call. Call it after arranging, to discard those so far.
func (r *EventRecorder) Take() Events {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	events := r.events
	r.events = Events{}
	return events
}

// PublishChange implements event.Publisher.
func (r *EventRecorder) PublishChange(_ context.Context, change event.Change) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.events.Changes = append(r.events.Changes, change)
}

// NotifyAccessChanged implements event.AccessObserver.
func (r *EventRecorder) NotifyAccessChanged(_ context.Context, userID uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.events.AccessChangedUserIDs = append(r.events.AccessChangedUserIDs, userID)
}

// RequestResetMail implements event.ResetMailer.
func (r *EventRecorder) RequestResetMail(_ context.Context, mail event.ResetMail) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.events.ResetMails = append(r.events.ResetMails, mail)
}

// RequestPhotoRemoval implements event.PhotoRemover.
func (r *EventRecorder) RequestPhotoRemoval(_ context.Context, _, photoVersion uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.events.RemovedPhotoVersions = append(r.events.RemovedPhotoVersions, photoVersion)
}

// LogRecorder keeps the server's log, and copies its errors to the test's output.
type LogRecorder struct {
	t     testing.TB
	mutex sync.Mutex
	text  strings.Builder
}

func (r *LogRecorder) Write(line []byte) (int, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if bytes.Contains(line, []byte("level=ERROR")) && r.t.Context().Err() == nil {
		r.t.Log(string(line))
	}
	return r.text.Write(line)
}

func (r *LogRecorder) String() string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.String()
}

// statementCounter is a GORM logger that counts statements.
type statementCounter struct {
	logger.Interface
	count atomic.Int64
}

func (c *statementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count.Add(1)
}
