// Package household creates households and changes who belongs to them.
package household

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/activity"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/chore"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/period"
)

var (
	defaultSchedule       = model.Schedule{PeriodType: api.PeriodTypeMonthly, PeriodStartDay: 1, PeriodDays: 14}
	errAlreadyInHousehold = apperror.New(api.ErrorCodeAlreadyInHousehold, "the user is already a member of a household")
)

// Service implements the household operations.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	events event.Sink
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, events event.Sink) *Service {
	return &Service{db: db, clock: clock, events: events}
}

// ParseTimeZone reads the timeZone field of a request.
func ParseTimeZone(name string) (model.TimeZone, error) {
	timeZone, err := model.LoadTimeZone(name)
	if err != nil {
		return model.TimeZone{}, apperror.Invalid("timeZone", "must be an IANA zone name, got %q", name)
	}
	return timeZone, nil
}

// CreateHousehold creates a household with its first period, the sample chores and an invite code.
func (s *Service) CreateHousehold(ctx context.Context, userID uuid.UUID, request api.CreateHouseholdRequest) (api.Household, error) {
	timeZone, err := ParseTimeZone(request.TimeZone)
	if err != nil {
		return api.Household{}, err
	}
	now := s.clock.Now()
	household := model.Household{
		ID:             model.NewID(),
		SplitEnabled:   true,
		Schedule:       defaultSchedule,
		Currency:       request.Currency,
		CurrencyDigits: request.CurrencyDigits,
		TimeZone:       timeZone,
		SampleSeeded:   true,
		CreatedAt:      now,
	}
	scope := membership.Scope{
		Household: household,
		Self:      model.Membership{UserID: userID, HouseholdID: household.ID, MemberIndex: 0, JoinedAt: now},
	}

	var response api.Household
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := membership.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if err := insertHousehold(tx, scope, user.Locale); err != nil {
			return err
		}
		if err := replaceInvite(tx, &scope.Household, now); err != nil {
			return err
		}
		response, err = LoadResponse(tx, scope)
		return err
	})
	if err != nil {
		return api.Household{}, err
	}
	s.events.NotifyAccessChanged(ctx, userID)
	return response, nil
}

func insertHousehold(tx *gorm.DB, scope membership.Scope, locale api.Locale) error {
	if err := tx.Create(&scope.Household).Error; err != nil {
		return fmt.Errorf("create household: %w", err)
	}
	err := tx.Create(&scope.Self).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errAlreadyInHousehold
	}
	if err != nil {
		return fmt.Errorf("create membership of user %s: %w", scope.Self.UserID, err)
	}
	if err := period.CreateFirst(tx, scope.Household); err != nil {
		return err
	}
	if err := chore.CreateSamples(tx, scope.Household, locale); err != nil {
		return err
	}
	return activity.Record(tx, scope, scope.Household.CreatedAt, model.Activity{Kind: api.ActivityKindHouseholdCreated})
}
