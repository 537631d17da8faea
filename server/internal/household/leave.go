package household

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/activity"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/period"
	"evenkeep/server/internal/settlement"
)

// PreviewLeave reports what the user would leave behind. A reopened period counts as settled,
// because leaving cancels its correction.
func (s *Service) PreviewLeave(ctx context.Context, scope membership.Scope) (api.LeavePreview, error) {
	// A period that has just ended with the split off no longer counts as unsettled.
	if _, err := period.GetCurrent(ctx, s.db, scope, s.clock.Now()); err != nil {
		return api.LeavePreview{}, err
	}
	var preview api.LeavePreview
	err := s.db.WithContext(ctx).Raw(`
		SELECT coalesce(sum(amount) FILTER (
		           WHERE periods.state = 'open' AND NOT EXISTS (
		               SELECT FROM settlements WHERE settlements.period_id = periods.id AND settlements.state <> 'replaced')
		       ), 0)::bigint AS unsettled_earnings,
		       coalesce(sum(entry_count), 0) AS entry_count
		FROM period_totals JOIN periods ON periods.id = period_id AND periods.household_id = period_totals.household_id
		WHERE period_totals.household_id = ? AND user_id = ?`, scope.Household.ID, scope.Self.UserID).Scan(&preview).Error
	if err != nil {
		return api.LeavePreview{}, fmt.Errorf("sum entries of user %s: %w", scope.Self.UserID, err)
	}
	preview.IsLastMember = scope.Partner == nil
	return preview, nil
}

// LeaveHousehold ends the user's membership.
func (s *Service) LeaveHousehold(ctx context.Context, userID uuid.UUID) error {
	var scope membership.Scope
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if _, err := membership.LockUser(tx, userID); err != nil {
			return err
		}
		scope, err = RemoveMember(tx, s.clock, userID)
		return err
	})
	if err != nil {
		return err
	}
	s.events.NotifyAccessChanged(ctx, userID)
	s.events.PublishChange(ctx, event.NewChange(scope, api.EventTypeHouseholdChanged))
	return nil
}

// RemoveMember ends the user's membership, and deletes the household if nobody remains. It returns
// the scope that the user had, or ErrHouseholdRequired. tx must hold the user's lock.
func RemoveMember(tx *gorm.DB, clock clock.Clock, userID uuid.UUID) (membership.Scope, error) {
	scope, err := membership.Load(tx, userID)
	if err != nil {
		return membership.Scope{}, err
	}
	if scope, err = membership.Lock(tx, scope); err != nil {
		return membership.Scope{}, err
	}
	if scope.Partner == nil {
		return scope, deleteHousehold(tx, scope.Household.ID)
	}
	return scope, removePairedMember(tx, scope, clock.Now())
}

// removePairedMember removes scope's member and everything that only the pair could finish.
func removePairedMember(tx *gorm.DB, scope membership.Scope, now time.Time) error {
	householdID, userID := scope.Household.ID, scope.Self.UserID
	if err := settlement.CancelCorrections(tx, scope, now); err != nil {
		return err
	}
	if err := tx.Delete(&model.Agreement{}, "household_id = ?", householdID).Error; err != nil {
		return fmt.Errorf("delete agreements of household %s: %w", householdID, err)
	}
	if err := tx.Delete(&model.EssentialCost{HouseholdID: householdID, UserID: userID}).Error; err != nil {
		return fmt.Errorf("delete essential costs of user %s: %w", userID, err)
	}
	if err := endPairing(tx, scope, now); err != nil {
		return err
	}
	if err := tx.Model(&scope.Self).Update("left_at", now).Error; err != nil {
		return fmt.Errorf("end membership of user %s: %w", userID, err)
	}
	return activity.Record(tx, scope, now, model.Activity{Kind: api.ActivityKindMemberLeft})
}

func deleteHousehold(tx *gorm.DB, householdID uuid.UUID) error {
	if err := tx.Delete(&model.Household{ID: householdID}).Error; err != nil {
		return fmt.Errorf("delete household %s: %w", householdID, err)
	}
	return nil
}
