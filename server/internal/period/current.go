package period

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/database"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

// CreateFirst stores the first period of a new household.
func CreateFirst(tx *gorm.DB, household model.Household) error {
	first := buildFirst(household)
	if err := tx.Create(&first).Error; err != nil {
		return fmt.Errorf("create first period of household %s: %w", household.ID, err)
	}
	return nil
}

// GetCurrent returns the period that contains now. It takes the household lock only when a new
// period has begun, so it suits reads. Inside a transaction, use EnsureCurrent.
func GetCurrent(ctx context.Context, db *gorm.DB, scope membership.Scope, now time.Time) (model.Period, error) {
	current, err := loadLatest(db.WithContext(ctx), scope.Household.ID)
	if err != nil || !current.HasEnded(now) {
		return current, err
	}
	err = membership.Transact(ctx, db, scope, func(tx *gorm.DB, scope membership.Scope) (err error) {
		current, err = EnsureCurrent(tx, scope.Household, now)
		return err
	})
	return current, err
}

// EnsureCurrent creates the periods up to now and returns the last. tx must hold the household
// lock. Call it before changing a setting, so that past periods follow the settings of their time.
func EnsureCurrent(tx *gorm.DB, household model.Household, now time.Time) (model.Period, error) {
	latest, err := loadLatest(tx, household.ID)
	if err != nil || !latest.HasEnded(now) {
		return latest, err
	}

	var created []model.Period
	for latest.HasEnded(now) {
		latest = buildNext(household, latest)
		created = append(created, latest)
	}
	if err := tx.Create(&created).Error; err != nil {
		return model.Period{}, fmt.Errorf("create %d periods of household %s: %w", len(created), household.ID, err)
	}

	if !household.SplitEnabled {
		err := tx.Model(&model.Period{}).
			Where("household_id = ? AND ends_at BETWEEN ? AND ?", household.ID, created[0].StartsAt, now).
			Update("state", api.PeriodStateSkipped).Error
		if err != nil {
			return model.Period{}, fmt.Errorf("skip ended periods of household %s: %w", household.ID, err)
		}
	}
	return latest, nil
}

// loadLatest returns the household's last stored period, which may have ended.
func loadLatest(db *gorm.DB, householdID uuid.UUID) (model.Period, error) {
	var latest model.Period
	err := db.Where("household_id = ?", householdID).Order("starts_at DESC").Take(&latest).Error
	return latest, apperror.WrapLookup(err, "period")
}

// LoadLatestAndDue returns the last stored period and, if the pair has one to settle, the oldest
// period that has ended and is still open.
func LoadLatestAndDue(db *gorm.DB, scope membership.Scope, now time.Time) (latest model.Period, due *model.Period, err error) {
	rows, err := database.FindRows[model.Period](db.Raw(`
		(SELECT * FROM periods WHERE household_id = ? ORDER BY starts_at DESC LIMIT 1)
		UNION ALL
		(SELECT * FROM periods WHERE household_id = ? AND state = 'open' AND NOT ended_before_pairing AND ends_at <= ?
		 ORDER BY starts_at LIMIT 1)
		ORDER BY starts_at DESC`, scope.Household.ID, scope.Household.ID, now))
	switch {
	case err != nil:
		return model.Period{}, nil, fmt.Errorf("load latest and due period of household %s: %w", scope.Household.ID, err)
	case len(rows) == 0:
		return model.Period{}, nil, apperror.NotFound("period")
	case len(rows) == 1 || scope.Partner == nil || !scope.Household.SplitEnabled:
		return rows[0], nil, nil
	}
	return rows[0], &rows[1], nil
}

// Load returns one of the household's periods, or not_found.
func Load(db *gorm.DB, householdID, periodID uuid.UUID) (model.Period, error) {
	var row model.Period
	err := db.Take(&row, "household_id = ? AND id = ?", householdID, periodID).Error
	return row, apperror.WrapLookup(err, "period")
}

// SetState changes a period's state. tx must hold the household lock.
func SetState(tx *gorm.DB, periodID uuid.UUID, state api.PeriodState) error {
	if err := tx.Model(&model.Period{ID: periodID}).Update("state", state).Error; err != nil {
		return fmt.Errorf("set state of period %s to %s: %w", periodID, state, err)
	}
	return nil
}

// EndEarly ends current at now and opens the next cycle from that instant. It returns the ended
// period, whose state is unchanged. tx must hold the household lock, and current must come from
// EnsureCurrent with the same now.
func EndEarly(tx *gorm.DB, household model.Household, current model.Period, now time.Time) (model.Period, error) {
	// The period keeps every entry that it has, also one from an instance whose clock is ahead.
	var endsAt time.Time
	err := tx.Raw(`
		SELECT greatest(?, greatest(?, max(done_at)) + interval '1 microsecond')
		FROM entries WHERE household_id = ?`, now, current.StartsAt, household.ID).Scan(&endsAt).Error
	if err != nil {
		return model.Period{}, fmt.Errorf("find last entry of period %s: %w", current.ID, err)
	}

	ended, next := buildEndedEarly(household, current, endsAt)
	if err := saveEnd(tx, ended); err != nil {
		return model.Period{}, err
	}
	if err := tx.Create(&next).Error; err != nil {
		return model.Period{}, fmt.Errorf("create successor of period %s: %w", current.ID, err)
	}
	return ended, nil
}

// Reschedule moves the end of current to fit schedule. tx must hold the household lock.
func Reschedule(tx *gorm.DB, household model.Household, schedule model.Schedule, current model.Period, now time.Time) error {
	rescheduled := buildRescheduled(household, schedule, current, now)
	if rescheduled == current {
		return nil
	}
	return saveEnd(tx, rescheduled)
}

// PreviewSchedule returns the dates that Reschedule would give current and the period after it.
func PreviewSchedule(household model.Household, schedule model.Schedule, current model.Period, now time.Time) api.SchedulePreview {
	rescheduled := buildRescheduled(household, schedule, current, now)
	household.Schedule = schedule
	next := buildNext(household, rescheduled)
	return api.SchedulePreview{
		Current: api.DateRange{Start: rescheduled.DisplayStart, End: rescheduled.DisplayEnd},
		Next:    api.DateRange{Start: next.DisplayStart, End: next.DisplayEnd},
	}
}

func saveEnd(tx *gorm.DB, row model.Period) error {
	if err := tx.Select("period_type", "end_date", "display_end", "ends_at").Updates(&row).Error; err != nil {
		return fmt.Errorf("save end of period %s: %w", row.ID, err)
	}
	return nil
}
