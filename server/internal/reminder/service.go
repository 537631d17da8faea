// Package reminder tells both partners, once, that a period has ended unsettled.
package reminder

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/jobs"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/notification"
	"evenkeep/server/internal/period"
)

// Reminders go out from 09:00 until 21:00 in the household's time zone.
const (
	firstHour = 9
	lastHour  = 20
)

// pendingCondition selects the periods that ended before its parameter and were not yet handled.
const pendingCondition = "state = 'open' AND reminded_at IS NULL AND ends_at <= ?"

// Service sends reminders.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	sendPush jobs.Task[notification.PushRequest]
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, sendPush jobs.Task[notification.PushRequest]) *Service {
	return &Service{db: db, clock: clock, sendPush: sendPush}
}

// SendDueReminders may run on several instances at once. A failure for one household does not stop
// the others, and the next call retries it.
func (s *Service) SendDueReminders(ctx context.Context) error {
	now := s.clock.Now()
	var households []model.Household
	err := s.db.WithContext(ctx).Select("id", "time_zone").
		Where("id IN (SELECT household_id FROM periods WHERE "+pendingCondition+")", now).Find(&households).Error
	if err != nil {
		return fmt.Errorf("list households with an ended period: %w", err)
	}

	var firstErr error
	for _, household := range households {
		if hour := now.In(household.TimeZone.Location()).Hour(); hour >= firstHour && hour <= lastHour {
			firstErr = cmp.Or(firstErr, s.remindHousehold(ctx, household.ID, now))
		}
	}
	return firstErr
}

// remindHousehold enqueues outside the household lock, so that a slow Redis delays no write.
// Until reminded_at is stored, the task's key keeps other instances from enqueuing it again.
func (s *Service) remindHousehold(ctx context.Context, householdID uuid.UUID, now time.Time) error {
	var requests []notification.PushRequest
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		requests, err = buildRequests(tx, householdID, now)
		return err
	})
	if err != nil {
		return err
	}
	for _, request := range requests {
		key := fmt.Sprintf("reminder:%s:%s", request.Data.PeriodID, request.RecipientID)
		if err := s.sendPush.EnqueueOnce(ctx, key, request); err != nil {
			return err
		}
	}

	// This includes the periods that needed no reminder, which are then not examined again.
	err = s.db.WithContext(ctx).Model(&model.Period{}).
		Where("household_id = ? AND "+pendingCondition, householdID, now).Update("reminded_at", now).Error
	if err != nil {
		return fmt.Errorf("mark periods of household %s as reminded: %w", householdID, err)
	}
	return nil
}

func buildRequests(tx *gorm.DB, householdID uuid.UUID, now time.Time) ([]notification.PushRequest, error) {
	household, err := membership.LockHousehold(tx, householdID)
	if err != nil {
		return nil, err
	}
	// Nothing else creates the next period of a household that does not open the app.
	if _, err := period.EnsureCurrent(tx, household, now); err != nil {
		return nil, err
	}
	members, err := membership.ListMembers(tx, householdID)
	if err != nil || len(members) < 2 || !household.SplitEnabled {
		return nil, err
	}

	var periods []model.Period
	err = tx.Where("household_id = ? AND "+pendingCondition, householdID, now).
		// A period that was reopened for a correction did not end unsettled.
		Where("id NOT IN (SELECT period_id FROM settlements WHERE household_id = ?)", householdID).
		Find(&periods).Error
	if err != nil {
		return nil, fmt.Errorf("list unsettled periods of household %s: %w", householdID, err)
	}

	var requests []notification.PushRequest
	for _, unsettled := range periods {
		if unsettled.EndedBeforePairing {
			continue
		}
		for _, member := range members {
			requests = append(requests, notification.PushRequest{
				ID:          unsettled.ID,
				HouseholdID: householdID,
				RecipientID: member.UserID,
				Data:        api.PushData{Kind: api.PushKindReminder, PeriodID: &unsettled.ID},
			})
		}
	}
	return requests, nil
}
