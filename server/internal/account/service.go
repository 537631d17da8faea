// Package account manages users, their credentials and their sessions.
package account

import (
	"context"
	"errors"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/config"
	"evenkeep/server/internal/database"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/household"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

// Service implements the auth and account operations.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	events event.Sink
	config config.Config
	// getDummyHash gives an unknown email a hash to compare with, so that sign-in takes as long.
	getDummyHash func() ([]byte, error)
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, events event.Sink, config config.Config) *Service {
	return &Service{
		db:     db,
		clock:  clock,
		events: events,
		config: config,
		getDummyHash: sync.OnceValues(func() ([]byte, error) {
			return bcrypt.GenerateFromPassword([]byte(uuid.NewString()), config.BcryptCost)
		}),
	}
}

// GetUser returns the user as they see themselves.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	return loadUserResponse(s.db.WithContext(ctx), userID)
}

// GetAccount returns the user and their household, if they have one.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (api.Account, error) {
	var account api.Account
	err := database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (err error) {
		account.User, err = loadUserResponse(tx, userID)
		if err != nil || account.User.HouseholdID == nil {
			return err
		}
		scope, err := membership.Load(tx, userID)
		if err != nil {
			return err
		}
		response, err := household.LoadResponse(tx, scope)
		account.Household = &response
		return err
	})
	return account, err
}

// DeleteAccount removes the user. Their entries, settlements and activity remain without an author.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID, password string) error {
	if err := s.checkPassword(ctx, userID, "password", password); err != nil {
		return err
	}

	var user model.User
	var formerScope *membership.Scope
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if user, err = membership.LockUser(tx, userID); err != nil {
			return err
		}
		scope, err := household.RemoveMember(tx, s.clock, userID)
		if err == nil {
			formerScope = &scope
		} else if !errors.Is(err, membership.ErrHouseholdRequired) {
			return err
		}
		// The foreign keys delete what is personal and clear the user's id from what is shared.
		if err := tx.Delete(&user).Error; err != nil {
			return fmt.Errorf("delete user %s: %w", userID, err)
		}
		return nil
	})
	if err != nil {
		return err
	}

	s.events.NotifyAccessChanged(ctx, userID)
	if formerScope != nil {
		s.events.PublishChange(ctx, event.NewChange(*formerScope, api.EventTypeHouseholdChanged))
	}
	if user.PhotoVersion != nil {
		s.events.RequestPhotoRemoval(ctx, userID, *user.PhotoVersion)
	}
	return nil
}

func loadUserResponse(db *gorm.DB, userID uuid.UUID) (api.User, error) {
	var user api.User
	err := db.Table("users").
		Select("id, email, display_name, household_id, push_enabled, locale, photo_version, created_at").
		Joins("LEFT JOIN memberships ON user_id = id AND left_at IS NULL").
		Take(&user, "id = ?", userID).Error
	return user, apperror.WrapLookup(err, "user")
}
