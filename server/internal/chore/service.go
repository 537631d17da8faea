// Package chore manages the chore types that a household rewards.
package chore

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
	"evenkeep/server/internal/period"
)

// Service implements the chore type operations.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	events event.Publisher
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, events event.Publisher) *Service {
	return &Service{db: db, clock: clock, events: events}
}

// ListChoreTypes returns the listed and archived types in their order.
func (s *Service) ListChoreTypes(ctx context.Context, scope membership.Scope) (api.ChoreTypeList, error) {
	// recentOwnCount refers to the two latest periods, so they must exist.
	if _, err := period.GetCurrent(ctx, s.db, scope, s.clock.Now()); err != nil {
		return api.ChoreTypeList{}, err
	}
	items := []api.ChoreType{}
	if err := selectResponses(s.db.WithContext(ctx), scope).Order("sort_order, id").Find(&items).Error; err != nil {
		return api.ChoreTypeList{}, fmt.Errorf("list chore types of household %s: %w", scope.Household.ID, err)
	}
	return api.ChoreTypeList{Items: items}, nil
}

// ReorderChoreTypes puts the types in ids first. The others, such as one that the partner has just
// added, follow in their previous order.
func (s *Service) ReorderChoreTypes(ctx context.Context, scope membership.Scope, ids []uuid.UUID) (api.ChoreTypeList, error) {
	err := membership.Transact(ctx, s.db, scope, func(tx *gorm.DB, scope membership.Scope) error {
		err := tx.Exec(`
			UPDATE chore_types SET sort_order = ordered.sort_order
			FROM (
				SELECT id, row_number() OVER (ORDER BY array_position(?::uuid[], id) NULLS LAST, sort_order, id) - 1 AS sort_order
				FROM chore_types WHERE household_id = ? AND state <> 'deleted'
			) ordered
			WHERE household_id = ? AND chore_types.id = ordered.id AND chore_types.sort_order <> ordered.sort_order`,
			model.IDArray(ids), scope.Household.ID, scope.Household.ID).Error
		if err != nil {
			return fmt.Errorf("reorder chore types of household %s: %w", scope.Household.ID, err)
		}
		return nil
	})
	if err != nil {
		return api.ChoreTypeList{}, err
	}
	s.events.PublishChange(ctx, event.NewChange(scope, api.EventTypeChoreTypesChanged))
	return s.ListChoreTypes(ctx, scope)
}

// RemoveChoreType archives a type that has entries, and deletes one that has none.
func (s *Service) RemoveChoreType(ctx context.Context, scope membership.Scope, id uuid.UUID) error {
	err := membership.Transact(ctx, s.db, scope, func(tx *gorm.DB, scope membership.Scope) error {
		choreType, err := loadChoreType(tx, scope, id)
		if err != nil {
			return err
		}
		var hasEntries bool
		err = tx.Raw("SELECT EXISTS (SELECT FROM entries WHERE chore_type_id = ? AND NOT deleted)", id).Scan(&hasEntries).Error
		if err != nil {
			return fmt.Errorf("find entry of chore type %s: %w", id, err)
		}
		state := model.ChoreTypeDeleted
		if hasEntries {
			state = model.ChoreTypeArchived
		}
		return s.changeState(tx, scope, choreType, state, api.ActivityKindChoreRemoved)
	})
	if err != nil {
		return err
	}
	s.events.PublishChange(ctx, event.NewChange(scope, api.EventTypeChoreTypesChanged))
	return nil
}

// RestoreChoreType lists an archived type again.
func (s *Service) RestoreChoreType(ctx context.Context, scope membership.Scope, id uuid.UUID) (api.ChoreType, error) {
	var response api.ChoreType
	err := membership.Transact(ctx, s.db, scope, func(tx *gorm.DB, scope membership.Scope) error {
		choreType, err := loadChoreType(tx, scope, id)
		if err != nil {
			return err
		}
		if choreType.State == model.ChoreTypeDeleted {
			return apperror.NotFound("chore type")
		}
		if choreType.State == model.ChoreTypeArchived {
			if err := checkListedLimit(tx, scope.Household.ID); err != nil {
				return err
			}
		}
		if err := s.changeState(tx, scope, choreType, model.ChoreTypeListed, api.ActivityKindChoreRestored); err != nil {
			return err
		}
		response, err = loadResponse(tx, scope, id)
		return err
	})
	if err != nil {
		return api.ChoreType{}, err
	}
	s.events.PublishChange(ctx, event.NewChange(scope, api.EventTypeChoreTypesChanged))
	return response, nil
}

func (s *Service) changeState(tx *gorm.DB, scope membership.Scope, choreType model.ChoreType, state model.ChoreTypeState, kind api.ActivityKind) error {
	if choreType.State == state {
		return nil
	}
	now := s.clock.Now()
	if err := SetState(tx, choreType.ID, state, now); err != nil {
		return err
	}
	values := api.ActivityValues{ChoreName: &choreType.Name}
	return activity.Record(tx, scope, now, model.Activity{Kind: kind, Before: values, After: values})
}

// SetState lists, archives or deletes a chore type. tx must hold the household lock.
func SetState(tx *gorm.DB, id uuid.UUID, state model.ChoreTypeState, now time.Time) error {
	if err := tx.Updates(&model.ChoreType{ID: id, State: state, UpdatedAt: now}).Error; err != nil {
		return fmt.Errorf("set state of chore type %s to %s: %w", id, state, err)
	}
	return nil
}

func loadChoreType(db *gorm.DB, scope membership.Scope, id uuid.UUID) (model.ChoreType, error) {
	var choreType model.ChoreType
	err := db.Take(&choreType, "household_id = ? AND id = ?", scope.Household.ID, id).Error
	return choreType, apperror.WrapLookup(err, "chore type")
}

func loadResponse(db *gorm.DB, scope membership.Scope, id uuid.UUID) (api.ChoreType, error) {
	var response api.ChoreType
	err := selectResponses(db, scope).Take(&response, "id = ?", id).Error
	return response, apperror.WrapLookup(err, "chore type")
}

// selectResponses reads one index row and at most two totals for each type, whatever its entry count.
func selectResponses(db *gorm.DB, scope membership.Scope) *gorm.DB {
	return db.Table("chore_types").
		Select(`chore_types.*, state = 'archived' AS archived, coalesce(recent.entry_count, 0) AS recent_own_count,
			(SELECT local_date FROM entries WHERE chore_type_id = chore_types.id AND NOT deleted
			 ORDER BY done_at DESC LIMIT 1) AS last_done_date`).
		Joins(`LEFT JOIN (
			SELECT chore_type_id, sum(entry_count) AS entry_count FROM chore_totals
			WHERE household_id = @householdID AND user_id = @userID AND period_id IN (
				SELECT id FROM periods WHERE household_id = @householdID ORDER BY starts_at DESC LIMIT 2)
			GROUP BY chore_type_id) recent ON recent.chore_type_id = chore_types.id`,
			map[string]any{"householdID": scope.Household.ID, "userID": scope.Self.UserID}).
		Where("household_id = ? AND state <> 'deleted'", scope.Household.ID)
}
