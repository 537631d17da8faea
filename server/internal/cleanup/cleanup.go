// Package cleanup deletes rows that have expired. Their readers already ignore them.
package cleanup

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"evenkeep/server/internal/model"
)

// DeleteExpiredRows deletes sessions, password reset codes and rate limit counters. An expired
// invite code stays, so that entering it is answered with invite_expired.
func DeleteExpiredRows(ctx context.Context, db *gorm.DB, now time.Time) error {
	for _, table := range []any{&model.Session{}, &model.PasswordReset{}, &model.RateLimit{}} {
		if err := db.WithContext(ctx).Where("expires_at <= ?", now).Delete(table).Error; err != nil {
			return fmt.Errorf("delete expired rows of %T: %w", table, err)
		}
	}
	return nil
}
