package household

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/period"
)

// startPairing records that scope's two members are a pair from now, and marks the periods that they
// cannot settle. Those that they shared before one of them left remain theirs.
func startPairing(tx *gorm.DB, scope membership.Scope, now time.Time) error {
	householdID, userID, partnerID := scope.Household.ID, scope.Self.UserID, scope.Partner.UserID
	err := tx.Create([]model.Pairing{
		{HouseholdID: householdID, UserID: userID, PartnerID: partnerID, PairedAt: now},
		{HouseholdID: householdID, UserID: partnerID, PartnerID: userID, PairedAt: now},
	}).Error
	if err != nil {
		return fmt.Errorf("start pairing in household %s: %w", householdID, err)
	}

	if _, err := period.EnsureCurrent(tx, scope.Household, now); err != nil {
		return err
	}
	// Only the periods whose mark is wrong are rewritten.
	err = tx.Exec(`
		UPDATE periods SET ended_before_pairing = NOT ended_before_pairing
		WHERE household_id = ? AND ended_before_pairing = EXISTS (
			SELECT FROM pairings
			WHERE pairings.household_id = periods.household_id AND user_id = ? AND partner_id = ?
			  AND paired_at < ends_at AND (unpaired_at IS NULL OR unpaired_at > starts_at))`,
		householdID, userID, partnerID).Error
	if err != nil {
		return fmt.Errorf("mark periods of household %s that ended before pairing: %w", householdID, err)
	}
	return nil
}

func endPairing(tx *gorm.DB, scope membership.Scope, now time.Time) error {
	err := tx.Model(&model.Pairing{}).
		Where("household_id = ? AND user_id IN (?, ?) AND unpaired_at IS NULL", scope.Household.ID, scope.Self.UserID, scope.Partner.UserID).
		Update("unpaired_at", now).Error
	if err != nil {
		return fmt.Errorf("end pairing in household %s: %w", scope.Household.ID, err)
	}
	return nil
}
