package period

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
	"evenkeep/server/internal/paging"
)

// ErrClosed refuses a change to a settled period.
var ErrClosed = apperror.New(api.ErrorCodePeriodClosed, "Period closed.")

var newestFirst = paging.Order[model.Period]{
	TimeColumn: "starts_at",
	IDColumn:   "id",
	GetKey:     func(row model.Period) paging.Key { return paging.Key{Time: row.StartsAt, ID: row.ID} },
}

// Service lists and skips periods.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	events event.Publisher
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, events event.Publisher) *Service {
	return &Service{db: db, clock: clock, events: events}
}

// ListPeriods returns one page of periods, beginning with the current one.
func (s *Service) ListPeriods(ctx context.Context, scope membership.Scope, page paging.Request) (api.PeriodList, error) {
	now := s.clock.Now()
	if _, err := GetCurrent(ctx, s.db, scope, now); err != nil {
		return api.PeriodList{}, err
	}
	query := s.db.WithContext(ctx).Where("household_id = ?", scope.Household.ID)
	rows, nextCursor, err := paging.FindPage(query, newestFirst, page)
	if err != nil {
		return api.PeriodList{}, err
	}
	items := make([]api.Period, len(rows))
	for index, row := range rows {
		items[index] = ToResponse(scope, row, now)
	}
	return api.PeriodList{Items: items, NextCursor: nextCursor}, nil
}

// SetSkipped marks an ended period as needing no settlement, or undoes that.
func (s *Service) SetSkipped(ctx context.Context, scope membership.Scope, periodID uuid.UUID, skipped bool) (api.Period, error) {
	state, kind := api.PeriodStateOpen, api.ActivityKindPeriodUnskipped
	if skipped {
		state, kind = api.PeriodStateSkipped, api.ActivityKindPeriodSkipped
	}

	var response api.Period
	var changed bool
	err := membership.Transact(ctx, s.db, scope, func(tx *gorm.DB, scope membership.Scope) error {
		now := s.clock.Now()
		row, err := loadSkippable(tx, scope.Household, periodID, now)
		if err != nil {
			return err
		}
		changed = row.State != state
		row.State = state
		response = ToResponse(scope, row, now)
		if !changed {
			return nil
		}
		if err := SetState(tx, row.ID, state); err != nil {
			return err
		}
		return activity.Record(tx, scope, now, model.Activity{
			Kind:  kind,
			After: api.ActivityValues{PeriodStart: &row.DisplayStart, PeriodEnd: &row.DisplayEnd},
		})
	})
	if err != nil {
		return api.Period{}, err
	}
	if changed {
		s.events.PublishChange(ctx, event.NewChange(scope, api.EventTypeSettlementsChanged))
	}
	return response, nil
}

func loadSkippable(tx *gorm.DB, household model.Household, periodID uuid.UUID, now time.Time) (model.Period, error) {
	if _, err := EnsureCurrent(tx, household, now); err != nil {
		return model.Period{}, err
	}
	row, err := Load(tx, household.ID, periodID)
	if err != nil {
		return model.Period{}, err
	}
	if row.State == api.PeriodStateSettled {
		return model.Period{}, ErrClosed
	}
	if !row.HasEnded(now) {
		return model.Period{}, apperror.New(api.ErrorCodePeriodNotEnded, "period %s has not ended", row.ID)
	}

	var reopenedCount int64
	err = tx.Model(&model.Settlement{}).
		Where("household_id = ? AND period_id = ? AND state = ?", household.ID, row.ID, api.SettlementStateReopened).
		Count(&reopenedCount).Error
	if err != nil {
		return model.Period{}, fmt.Errorf("count reopened settlements of period %s: %w", row.ID, err)
	}
	if reopenedCount > 0 {
		return model.Period{}, apperror.New(api.ErrorCodeCorrectionInProgress, "period %s was reopened for a correction", row.ID)
	}
	return row, nil
}

// ToResponse returns row as scope's member sees it at now.
func ToResponse(scope membership.Scope, row model.Period, now time.Time) api.Period {
	daysLeft := 0
	if !row.HasEnded(now) {
		daysLeft = max(0, row.EndDate.DaysSince(scope.Household.TimeZone.DateOf(now)))
	}
	return api.Period{
		ID:                 row.ID,
		HouseholdID:        row.HouseholdID,
		Start:              row.StartDate,
		End:                row.EndDate,
		DisplayStart:       row.DisplayStart,
		DisplayEnd:         row.DisplayEnd,
		StartsAt:           row.StartsAt,
		EndsAt:             row.EndsAt,
		State:              row.State,
		HasEnded:           row.HasEnded(now),
		DaysLeft:           daysLeft,
		EndedBeforePairing: row.EndedBeforePairing,
	}
}
