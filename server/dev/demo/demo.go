// Package demo creates a household with about six months of history. It replays that history
// through the real services with a moving clock, so the data obeys every rule of the product.
package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/app"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/httpapi"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

// Password is the password of every demo user.
const Password = "evenkeep-demo"

// The member indexes of the two partners.
const (
	mia = iota
	ken
)

// pastMonthCount is how many months precede the current one. The last of them is left unsettled.
const pastMonthCount = 5

// Options describes one copy of the household.
type Options struct {
	// Emails holds Mia's and Ken's address.
	Emails         [2]string
	Locale         api.Locale
	Currency       string
	CurrencyDigits int
	TimeZone       model.TimeZone
}

// step is one action of a partner at an instant of the history.
type step struct {
	at  time.Time
	run func(ctx context.Context) error
}

// history is the state that the steps share.
type history struct {
	Options
	db       *gorm.DB
	services httpapi.Services
	clock    *clockwork.FakeClock
	random   *rand.Rand

	now      time.Time
	today    civil.Date
	firstDay civil.Date
	steps    []step

	users      [2]api.User
	scopes     [2]membership.Scope
	choreTypes map[*choreRoutine]api.ChoreType
}

// CreateHousehold creates the household as of dependencies.Clock, and returns Mia and Ken. It stores
// all of the data or none, and sends no push or event.
func CreateHousehold(ctx context.Context, dependencies app.Dependencies, options Options) ([2]api.User, error) {
	h := newHistory(options, dependencies.Clock.Now())
	h.planSetup()
	h.planRoutines()
	h.planSettlements()
	h.planRecentChanges()

	err := dependencies.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		h.db = tx.Session(&gorm.Session{DisableNestedTransaction: true})
		dependencies.DB, dependencies.Clock, dependencies.Events = h.db, h.clock, discardedEvents{}
		h.services = app.NewServices(dependencies)
		return h.replaySteps(ctx)
	})
	return h.users, err
}

func newHistory(options Options, now time.Time) *history {
	today := options.TimeZone.DateOf(now)
	return &history{
		Options:    options,
		clock:      clockwork.NewFakeClockAt(now),
		random:     rand.New(rand.NewPCG(1, 1)),
		now:        now,
		today:      today,
		firstDay:   civil.Date{Year: today.Year, Month: today.Month, Day: 1}.AddMonths(-pastMonthCount),
		choreTypes: map[*choreRoutine]api.ChoreType{},
	}
}

func (h *history) addStep(at time.Time, run func(ctx context.Context) error) {
	h.steps = append(h.steps, step{at: at, run: run})
}

func (h *history) replaySteps(ctx context.Context) error {
	slices.SortStableFunc(h.steps, func(first, second step) int { return first.at.Compare(second.at) })
	for _, current := range h.steps {
		h.clock.Advance(current.at.Sub(h.clock.Now()))
		if err := current.run(ctx); err != nil {
			return fmt.Errorf("replay demo step at %s: %w", current.at, err)
		}
	}
	// The reminders of these periods belong to the history too.
	return h.db.Model(&model.Period{}).
		Where("household_id = ? AND ends_at <= ?", h.scopes[mia].Household.ID, h.now).
		Update("reminded_at", h.now).Error
}

// getInstant returns a wall-clock time of the household's zone.
func (h *history) getInstant(date civil.Date, hour, minute int) time.Time {
	return time.Date(date.Year, date.Month, date.Day, hour, minute, 0, 0, h.TimeZone.Location()).UTC()
}

// text is a user's text in both languages.
type text struct {
	english, japanese string
}

func (h *history) translateText(value text) string {
	if h.Locale == api.LocaleJa {
		return value.japanese
	}
	return value.english
}

// discardedEvents is an event.Sink that drops everything.
type discardedEvents struct{}

func (discardedEvents) PublishChange(context.Context, event.Change)               {}
func (discardedEvents) NotifyAccessChanged(context.Context, uuid.UUID)            {}
func (discardedEvents) RequestResetMail(context.Context, event.ResetMail)         {}
func (discardedEvents) RequestPhotoRemoval(context.Context, uuid.UUID, uuid.UUID) {}
