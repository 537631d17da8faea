package entry

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

// entryRow is an entry with what its response shows of its chore type and period.
type entryRow struct {
	model.Entry
	ChoreName     string
	ChoreIcon     api.ChoreIcon
	PeriodSettled bool
}

func (r entryRow) isAuthoredBy(member model.Membership) bool {
	return r.UserID != nil && *r.UserID == member.UserID
}

func selectRows(db *gorm.DB, scope membership.Scope) *gorm.DB {
	return db.Table("entries").
		Select(`entries.*, chore_types.name AS chore_name, chore_types.icon AS chore_icon,
			periods.state = 'settled' AS period_settled`).
		Joins("JOIN chore_types ON chore_types.id = chore_type_id JOIN periods ON periods.id = period_id").
		Where("entries.household_id = ?", scope.Household.ID)
}

func loadRow(db *gorm.DB, scope membership.Scope, id uuid.UUID) (entryRow, error) {
	var row entryRow
	err := selectRows(db, scope).Take(&row, "entries.id = ?", id).Error
	return row, apperror.WrapLookup(err, "entry")
}

func toResponse(row entryRow) api.Entry {
	return api.Entry{
		ID:                row.ID,
		HouseholdID:       row.HouseholdID,
		UserID:            row.UserID,
		ChoreTypeID:       row.ChoreTypeID,
		ChoreTypeRevision: row.ChoreTypeRevision,
		ChoreName:         row.ChoreName,
		ChoreIcon:         row.ChoreIcon,
		ValueSnapshot:     row.ValueSnapshot,
		Quantity:          row.Quantity,
		DoneAt:            row.DoneAt,
		LocalDate:         row.LocalDate,
		PeriodID:          row.PeriodID,
		PeriodSettled:     row.PeriodSettled,
		Thanked:           row.Thanked,
		CreatedAt:         row.CreatedAt,
		UpdatedAt:         row.UpdatedAt,
		Deleted:           row.Deleted,
	}
}

func toResponses(rows []entryRow) []api.Entry {
	responses := make([]api.Entry, len(rows))
	for index, row := range rows {
		responses[index] = toResponse(row)
	}
	return responses
}

func toActivityValues(row entryRow) api.ActivityValues {
	return api.ActivityValues{
		ChoreName: &row.ChoreName,
		Quantity:  &row.Quantity,
		DoneAt:    &row.DoneAt,
		Amount:    new(row.ValueSnapshot * int64(row.Quantity)),
	}
}
