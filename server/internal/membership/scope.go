// Package membership says which household a user acts in, and holds the lock that orders its writes.
package membership

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/model"
)

// ErrHouseholdRequired refuses a user who is not a current member.
var ErrHouseholdRequired = apperror.New(api.ErrorCodeHouseholdRequired, "the user is not a member of a household")

// Scope is a household as one of its members acts in it. Every query filters by Household.ID.
type Scope struct {
	Household model.Household
	Self      model.Membership
	// Partner is nil for a lone member.
	Partner *model.Membership
}

// NewScope returns the scope of userID, given the household's current members.
func NewScope(household model.Household, members []model.Membership, userID uuid.UUID) (Scope, error) {
	scope := Scope{Household: household}
	for _, member := range members {
		if member.UserID == userID {
			scope.Self = member
		} else {
			scope.Partner = &member
		}
	}
	if scope.Self.UserID != userID {
		return Scope{}, ErrHouseholdRequired
	}
	return scope, nil
}

// Load returns the scope of userID without a lock, or ErrHouseholdRequired.
func Load(db *gorm.DB, userID uuid.UUID) (Scope, error) {
	var rows []struct {
		Household model.Household  `gorm:"embedded"`
		Member    model.Membership `gorm:"embedded"`
	}
	err := db.Raw(`
		SELECT * FROM households JOIN memberships ON household_id = id AND left_at IS NULL
		WHERE id = (SELECT household_id FROM memberships WHERE user_id = ? AND left_at IS NULL)`, userID).Find(&rows).Error
	if err != nil {
		return Scope{}, fmt.Errorf("load household of user %s: %w", userID, err)
	}
	var household model.Household
	var members []model.Membership
	for _, row := range rows {
		household, members = row.Household, append(members, row.Member)
	}
	return NewScope(household, members, userID)
}

// Find is Load for a user who may have no household, in which case it returns nil.
func Find(db *gorm.DB, userID uuid.UUID) (*Scope, error) {
	scope, err := Load(db, userID)
	if errors.Is(err, ErrHouseholdRequired) {
		return nil, nil
	}
	return &scope, err
}

// ListMembers returns the household's current members.
func ListMembers(db *gorm.DB, householdID uuid.UUID) ([]model.Membership, error) {
	var members []model.Membership
	if err := db.Where("household_id = ? AND left_at IS NULL", householdID).Find(&members).Error; err != nil {
		return nil, fmt.Errorf("list members of household %s: %w", householdID, err)
	}
	return members, nil
}

// Members returns the current members by member index.
func (s Scope) Members() []model.Membership {
	switch {
	case s.Partner == nil:
		return []model.Membership{s.Self}
	case s.Self.MemberIndex < s.Partner.MemberIndex:
		return []model.Membership{s.Self, *s.Partner}
	default:
		return []model.Membership{*s.Partner, s.Self}
	}
}

// PartnerID returns the partner's user id, or nil for a lone member.
func (s Scope) PartnerID() *uuid.UUID {
	if s.Partner == nil {
		return nil
	}
	return &s.Partner.UserID
}
