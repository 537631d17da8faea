package settlement

import (
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

// record is a settlement with the dates of its period.
type record struct {
	model.Settlement
	StartDate    civil.Date
	EndDate      civil.Date
	DisplayStart civil.Date
	DisplayEnd   civil.Date
}

// whereParty limits a query to the household's settlements that the user is a party to.
func whereParty(db *gorm.DB, scope membership.Scope) *gorm.DB {
	return db.Table("settlements").
		Where("settlements.household_id = ? AND ? IN (user1_id, user2_id)", scope.Household.ID, scope.Self.UserID)
}

// selectVisible selects the records that the user may see.
func selectVisible(db *gorm.DB, scope membership.Scope) *gorm.DB {
	return whereParty(db, scope).
		Select("settlements.*, start_date, end_date, display_start, display_end").
		Joins("JOIN periods ON periods.id = settlements.period_id")
}

// selectCurrentOfPair selects the records of scope's two members that have not been replaced.
// It matches nothing for a lone member.
func selectCurrentOfPair(db *gorm.DB, scope membership.Scope) *gorm.DB {
	return selectVisible(db, scope).
		Where("? IN (user1_id, user2_id) AND settlements.state <> 'replaced'", scope.PartnerID())
}

func loadVisible(db *gorm.DB, scope membership.Scope, id uuid.UUID) (record, error) {
	var row record
	err := selectVisible(db, scope).Take(&row, "settlements.id = ?", id).Error
	return row, apperror.WrapLookup(err, "settlement")
}

// findLatest returns the settlement that the pair confirmed last, or nil.
func findLatest(db *gorm.DB, scope membership.Scope) (*record, error) {
	return findFirst(selectCurrentOfPair(db, scope).Order("settled_at DESC, settlements.id DESC"))
}

// findOfPeriod returns the pair's active or reopened settlement of a period, or nil.
func findOfPeriod(db *gorm.DB, scope membership.Scope, periodID uuid.UUID) (*record, error) {
	return findFirst(selectCurrentOfPair(db, scope).Where("period_id = ?", periodID))
}

func findFirst(query *gorm.DB) (*record, error) {
	var rows []record
	if err := query.Limit(1).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("find settlement: %w", err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return &rows[0], nil
}

// belongsToPair reports whether the user's present partner is the other party.
func (r record) belongsToPair(scope membership.Scope) bool {
	return scope.Partner != nil && (isUser(r.User1ID, scope.Partner.UserID) || isUser(r.User2ID, scope.Partner.UserID))
}

func isUser(candidateID *uuid.UUID, userID uuid.UUID) bool {
	return candidateID != nil && *candidateID == userID
}

// orderByMembers returns one partner's value and the other's, which a settlement of this pair
// stored as value1 and value2, by present member index. Rejoining can swap the indexes.
func (r record) orderByMembers(scope membership.Scope, value1, value2 int64) (int64, int64) {
	if isUser(r.User1ID, scope.Members()[0].UserID) {
		return value1, value2
	}
	return value2, value1
}

// hasLengthOf reports whether the settlement's period is as long as other. All months count as equal.
func (r record) hasLengthOf(other model.Period) bool {
	areBothMonths := spansOneMonth(r.StartDate, r.EndDate) && spansOneMonth(other.StartDate, other.EndDate)
	return areBothMonths || countDays(r.StartDate, r.EndDate) == countDays(other.StartDate, other.EndDate)
}
