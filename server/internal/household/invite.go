package household

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/shortcode"
)

const (
	// inviteAlphabet omits 0, O, 1 and I, which are easily confused.
	inviteAlphabet        = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
	inviteLifetime        = 24 * time.Hour
	maxInviteAttemptCount = 5
)

var errHouseholdFull = apperror.New(api.ErrorCodeHouseholdFull, "the household already has two members")

// RenewInvite replaces a lone member's invite code.
func (s *Service) RenewInvite(ctx context.Context, scope membership.Scope) (api.Household, error) {
	var response api.Household
	err := membership.Transact(ctx, s.db, scope, func(tx *gorm.DB, scope membership.Scope) (err error) {
		if scope.Partner != nil {
			return errHouseholdFull
		}
		if err := replaceInvite(tx, &scope.Household, s.clock.Now()); err != nil {
			return err
		}
		response, err = LoadResponse(tx, scope)
		return err
	})
	return response, err
}

// replaceInvite gives household a code that no other household has.
func replaceInvite(tx *gorm.DB, household *model.Household, now time.Time) error {
	for range maxInviteAttemptCount {
		code, err := shortcode.Generate(inviteAlphabet)
		if err != nil {
			return err
		}
		household.InviteCode = &code
		household.InviteExpiresAt = new(now.Add(inviteLifetime))
		// The nested transaction is a savepoint, which lets tx continue after a duplicate code.
		err = tx.Transaction(func(tx *gorm.DB) error { return saveInvite(tx, household) })
		if !errors.Is(err, gorm.ErrDuplicatedKey) {
			return err
		}
	}
	return fmt.Errorf("find an unused invite code in %d attempts", maxInviteAttemptCount)
}

func clearInvite(tx *gorm.DB, household *model.Household) error {
	household.InviteCode = nil
	household.InviteExpiresAt = nil
	return saveInvite(tx, household)
}

func saveInvite(tx *gorm.DB, household *model.Household) error {
	if err := tx.Select("invite_code", "invite_expires_at").Updates(household).Error; err != nil {
		return fmt.Errorf("save invite of household %s: %w", household.ID, err)
	}
	return nil
}
