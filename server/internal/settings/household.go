package settings

import (
	"fmt"
	"reflect"
	"time"

	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/activity"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/household"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/period"
)

// recordedSettings says what the timeline shows of each household setting.
var recordedSettings = []struct {
	kind      api.ActivityKind
	getValues func(model.Household) api.ActivityValues
}{
	{api.ActivityKindSplitChanged, func(h model.Household) api.ActivityValues {
		return api.ActivityValues{SplitEnabled: &h.SplitEnabled}
	}},
	{api.ActivityKindScheduleChanged, func(h model.Household) api.ActivityValues {
		if h.Schedule.PeriodType == api.PeriodTypeMonthly {
			return api.ActivityValues{PeriodType: &h.Schedule.PeriodType, PeriodStartDay: &h.Schedule.PeriodStartDay}
		}
		return api.ActivityValues{PeriodType: &h.Schedule.PeriodType, PeriodDays: &h.Schedule.PeriodDays}
	}},
	{api.ActivityKindCurrencyChanged, func(h model.Household) api.ActivityValues {
		return api.ActivityValues{Currency: &h.Currency}
	}},
	{api.ActivityKindTimeZoneChanged, func(h model.Household) api.ActivityValues {
		return api.ActivityValues{TimeZone: new(h.TimeZone.String())}
	}},
}

// updateHousehold takes the household lock, applies request and returns the change to publish.
func (s *Service) updateHousehold(tx *gorm.DB, scope membership.Scope, request api.SettingsRequest) (*event.Change, error) {
	scope, err := membership.Lock(tx, scope)
	if err != nil {
		return nil, err
	}
	now := s.clock.Now()
	updated, err := mergeHousehold(scope.Household, request)
	if err != nil {
		return nil, err
	}
	if err := saveHousehold(tx, scope, updated, now); err != nil {
		return nil, err
	}

	change := event.NewChange(scope, api.EventTypeHouseholdChanged)
	if request.EssentialCosts == nil {
		return &change, nil
	}
	for index, cost := range *request.EssentialCosts {
		amountChanged, err := saveEssentialCost(tx, scope, cost, fmt.Sprintf("essentialCosts.%d", index), now)
		if err != nil {
			return nil, err
		}
		if amountChanged {
			change.PushKind = api.PushKindCostChanged
		}
	}
	return &change, nil
}

func mergeHousehold(updated model.Household, request api.SettingsRequest) (_ model.Household, err error) {
	assignIfSet(&updated.SplitEnabled, request.SplitEnabled)
	assignIfSet(&updated.Currency, request.Currency)
	assignIfSet(&updated.CurrencyDigits, request.CurrencyDigits)
	updated.Schedule = mergeSchedule(updated.Schedule, request.PeriodType, request.PeriodStartDay, request.PeriodDays)
	if request.TimeZone != nil {
		updated.TimeZone, err = household.ParseTimeZone(*request.TimeZone)
	}
	return updated, err
}

func mergeSchedule(schedule model.Schedule, periodType *api.PeriodType, startDay, days *int) model.Schedule {
	assignIfSet(&schedule.PeriodType, periodType)
	assignIfSet(&schedule.PeriodStartDay, startDay)
	assignIfSet(&schedule.PeriodDays, days)
	return schedule
}

func saveHousehold(tx *gorm.DB, scope membership.Scope, updated model.Household, now time.Time) error {
	stored := scope.Household
	if updated == stored {
		return nil
	}
	if updated.Currency != stored.Currency || updated.CurrencyDigits != stored.CurrencyDigits {
		isLocked, err := household.IsCurrencyLocked(tx, stored.ID)
		if err != nil {
			return err
		}
		if isLocked {
			return apperror.New(api.ErrorCodeCurrencyLocked, "currency cannot change after the first settlement")
		}
	}

	// The periods up to now follow the settings from before this change.
	current, err := period.EnsureCurrent(tx, stored, now)
	if err != nil {
		return err
	}
	if err := period.Reschedule(tx, stored, updated.Schedule, current, now); err != nil {
		return err
	}
	if err := tx.Select("*").Updates(&updated).Error; err != nil {
		return fmt.Errorf("update household %s: %w", stored.ID, err)
	}

	for _, setting := range recordedSettings {
		before, after := setting.getValues(stored), setting.getValues(updated)
		if reflect.DeepEqual(before, after) {
			continue
		}
		if err := activity.Record(tx, scope, now, model.Activity{Kind: setting.kind, Before: before, After: after}); err != nil {
			return err
		}
	}
	return nil
}
