// Package settlement splits a period's household budget between the partners, and keeps the
// results, their paid marks and their corrections.
package settlement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/activity"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

var (
	errPartnerRequired = apperror.New(api.ErrorCodePartnerRequired, "Invite your partner.")
	errSplitDisabled   = apperror.New(api.ErrorCodeSplitDisabled, "the household's splitEnabled is false")
	errNotActive       = apperror.New(api.ErrorCodeSettlementNotActive, "the settlement was reopened or replaced")
)

// Service previews, confirms, lists and corrects settlements.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	events event.Publisher
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, events event.Publisher) *Service {
	return &Service{db: db, clock: clock, events: events}
}

// pushKindsByActivity lists the changes that the partner is notified of.
var pushKindsByActivity = map[api.ActivityKind]api.PushKind{
	api.ActivityKindSettlementConfirmed: api.PushKindSettled,
	api.ActivityKindReopenRequested:     api.PushKindReopenRequested,
}

// unchanged is the activity kind of a request that was already applied.
const unchanged api.ActivityKind = ""

// mutation changes row in memory, under the household lock, and names what it did.
type mutation func(tx *gorm.DB, scope membership.Scope, row *record, now time.Time) (api.ActivityKind, error)

// update applies mutate to one of the user's settlements, then stores, records and publishes it.
func (s *Service) updateSettlement(ctx context.Context, scope membership.Scope, id uuid.UUID, mutate mutation) (api.Settlement, error) {
	var response api.Settlement
	var kind api.ActivityKind
	err := membership.Transact(ctx, s.db, scope, func(tx *gorm.DB, lockedScope membership.Scope) error {
		scope = lockedScope
		now := s.clock.Now()
		row, err := loadVisible(tx, scope, id)
		if err != nil {
			return err
		}
		if kind, err = mutate(tx, scope, &row, now); err != nil {
			return err
		}
		if kind != unchanged {
			if err := saveChange(tx, scope, row, kind, now); err != nil {
				return err
			}
		}
		response, err = loadResponse(tx, scope, row)
		return err
	})
	if err != nil {
		return api.Settlement{}, err
	}
	s.publishChange(ctx, scope, id, kind)
	return response, nil
}

// saveChange stores the columns of row that can change after confirmation, and records why.
func saveChange(tx *gorm.DB, scope membership.Scope, row record, kind api.ActivityKind, now time.Time) error {
	err := tx.Select("state", "paid_at1", "paid_at2", "reopen_requested_by").Updates(&row.Settlement).Error
	if err != nil {
		return fmt.Errorf("save settlement %s: %w", row.ID, err)
	}
	return recordActivity(tx, scope, row, kind, now)
}

func recordActivity(tx *gorm.DB, scope membership.Scope, row record, kind api.ActivityKind, now time.Time) error {
	if !row.belongsToPair(scope) {
		// A new partner must not learn of a settlement with the previous one.
		scope.Partner = nil
	}
	return activity.Record(tx, scope, now, model.Activity{
		Kind:         kind,
		SettlementID: &row.ID,
		After:        api.ActivityValues{PeriodStart: &row.DisplayStart, PeriodEnd: &row.DisplayEnd},
	})
}

func (s *Service) publishChange(ctx context.Context, scope membership.Scope, id uuid.UUID, kind api.ActivityKind) {
	if kind == unchanged {
		return
	}
	change := event.NewChange(scope, api.EventTypeSettlementsChanged)
	change.SettlementID = &id
	change.PushKind = pushKindsByActivity[kind]
	s.events.PublishChange(ctx, change)
}
