package entry

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/period"
)

// target is the chore type revision and the period that a write refers to.
type target struct {
	ChoreName  string
	ChoreIcon  api.ChoreIcon
	ChoreState model.ChoreTypeState
	// UnitValue is nil if the type never had the revision.
	UnitValue *int64
	// PeriodID is nil if doneAt is before the first period.
	PeriodID     *uuid.UUID
	PeriodState  api.PeriodState
	PeriodEndsAt time.Time
}

// resolveTarget returns the target of request in a period that contains doneAt and accepts entries.
func resolveTarget(tx *gorm.DB, household model.Household, request api.EntryRequest, doneAt, now time.Time) (target, error) {
	found, err := loadTarget(tx, household.ID, request, doneAt)
	if err == nil && found.PeriodID != nil && !doneAt.Before(found.PeriodEndsAt) {
		// This is the first request since a new period began.
		if _, err := period.EnsureCurrent(tx, household, now); err != nil {
			return target{}, err
		}
		found, err = loadTarget(tx, household.ID, request, doneAt)
	}
	switch {
	case err != nil:
		return target{}, err
	case found.UnitValue == nil:
		return target{}, apperror.Invalid("choreTypeRevision", "must be a revision of the chore type, got %d", request.ChoreTypeRevision)
	case found.PeriodID == nil:
		return target{}, apperror.New(api.ErrorCodeDoneAtTooEarly, "doneAt must not be before the first period").WithField("doneAt")
	case found.PeriodState == api.PeriodStateSettled:
		return target{}, period.ErrClosed
	}
	return found, nil
}

func loadTarget(tx *gorm.DB, householdID uuid.UUID, request api.EntryRequest, doneAt time.Time) (target, error) {
	var found target
	err := tx.Raw(`
		SELECT name AS chore_name, icon AS chore_icon, chore_types.state AS chore_state, revisions.unit_value,
		       period.id AS period_id, period.state AS period_state, period.ends_at AS period_ends_at
		FROM chore_types
		LEFT JOIN chore_type_revisions revisions ON revisions.household_id = chore_types.household_id
			AND revisions.chore_type_id = chore_types.id AND revisions.revision = ?
		LEFT JOIN LATERAL (
			SELECT id, state, ends_at FROM periods WHERE household_id = chore_types.household_id AND starts_at <= ?
			ORDER BY starts_at DESC LIMIT 1) period ON true
		WHERE chore_types.household_id = ? AND chore_types.id = ?`,
		request.ChoreTypeRevision, doneAt, householdID, request.ChoreTypeID).Take(&found).Error
	return found, apperror.WrapLookup(err, "chore type")
}
