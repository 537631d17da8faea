package membership

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/model"
)

// Transact runs write in a transaction that holds the household's row lock. Every write to a
// household's data goes through it. The scope that write receives was read under the lock, so its
// settings and members hold until the commit. Read the clock inside write, after the wait.
func Transact(ctx context.Context, db *gorm.DB, scope Scope, write func(tx *gorm.DB, scope Scope) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lockedScope, err := Lock(tx, scope)
		if err != nil {
			return err
		}
		return write(tx, lockedScope)
	})
}

// Lock takes the household's row lock and returns scope as it is now. It refuses a user who left
// while waiting.
func Lock(tx *gorm.DB, scope Scope) (Scope, error) {
	household, err := LockHousehold(tx, scope.Household.ID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Scope{}, ErrHouseholdRequired
	}
	if err != nil {
		return Scope{}, err
	}
	// A separate statement, because a join would see the members from before the wait.
	members, err := ListMembers(tx, household.ID)
	if err != nil {
		return Scope{}, err
	}
	return NewScope(household, members, scope.Self.UserID)
}

// LockHousehold takes the row lock for work that no member requested, such as a reminder.
func LockHousehold(tx *gorm.DB, householdID uuid.UUID) (model.Household, error) {
	var household model.Household
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&household, "id = ?", householdID).Error
	if err != nil {
		return model.Household{}, fmt.Errorf("lock household %s: %w", householdID, err)
	}
	return household, nil
}

// LockUser orders the changes to one user's credentials and membership. A transaction that needs
// both locks takes this one first. It does not block the foreign key checks of other transactions.
func LockUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", userID).Error
	return user, apperror.WrapLookup(err, "user")
}
