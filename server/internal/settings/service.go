// Package settings changes a user's and a household's settings. Only the fields that a request
// names change, so two partners' edits do not overwrite each other.
package settings

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/period"
)

// Service implements the settings operations.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	events event.Publisher
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, events event.Publisher) *Service {
	return &Service{db: db, clock: clock, events: events}
}

// UpdateSettings applies all of request or none of it. A user without a household can change only
// their own settings.
func (s *Service) UpdateSettings(ctx context.Context, userID uuid.UUID, request api.SettingsRequest) error {
	var change *event.Change
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := updateUser(tx, userID, request); err != nil {
			return err
		}
		scope, err := membership.Load(tx, userID)
		if errors.Is(err, membership.ErrHouseholdRequired) && !namesHouseholdSetting(request) {
			return nil
		}
		if err != nil {
			return err
		}
		change, err = s.updateHousehold(tx, scope, request)
		return err
	})
	if err == nil && change != nil {
		s.events.PublishChange(ctx, *change)
	}
	return err
}

// PreviewSchedule returns the dates that the current and the next period would have under a schedule.
func (s *Service) PreviewSchedule(ctx context.Context, scope membership.Scope, params api.GetSchedulePreviewParams) (api.SchedulePreview, error) {
	now := s.clock.Now()
	current, err := period.GetCurrent(ctx, s.db, scope, now)
	if err != nil {
		return api.SchedulePreview{}, err
	}
	schedule := mergeSchedule(scope.Household.Schedule, &params.PeriodType, params.PeriodStartDay, params.PeriodDays)
	return period.PreviewSchedule(scope.Household, schedule, current, now), nil
}

func updateUser(tx *gorm.DB, userID uuid.UUID, request api.SettingsRequest) error {
	stored, err := membership.LockUser(tx, userID)
	if err != nil {
		return err
	}
	user := stored
	assignIfSet(&user.DisplayName, request.DisplayName)
	assignIfSet(&user.PushEnabled, request.PushEnabled)
	assignIfSet(&user.Locale, request.Locale)
	if user == stored {
		return nil
	}
	if err := tx.Select("display_name", "push_enabled", "locale").Updates(&user).Error; err != nil {
		return fmt.Errorf("update settings of user %s: %w", userID, err)
	}
	return nil
}

func namesHouseholdSetting(request api.SettingsRequest) bool {
	request.DisplayName, request.PushEnabled, request.Locale = nil, nil, nil
	return request != api.SettingsRequest{}
}

func assignIfSet[Value any](target, value *Value) {
	if value != nil {
		*target = *value
	}
}
