// Package report aggregates the current members' entries for the graphs.
package report

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/membership"
)

// Service reads the graphs from the totals that the database maintains, so its cost does not grow
// with the number of entries.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// whereCurrentMember limits a query on totals to the household's current members.
func whereCurrentMember(query *gorm.DB, scope membership.Scope) *gorm.DB {
	var userIDs []uuid.UUID
	for _, member := range scope.Members() {
		userIDs = append(userIDs, member.UserID)
	}
	return query.Where("household_id = ? AND user_id IN ?", scope.Household.ID, userIDs)
}
