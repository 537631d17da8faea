package realtime

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/model"
)

// NewHouseholdLookup returns a HouseholdLookup that runs one statement for any number of sessions.
func NewHouseholdLookup(db *gorm.DB, clock clock.Clock) HouseholdLookup {
	return func(ctx context.Context, sessionIDs []uuid.UUID) (map[uuid.UUID]uuid.UUID, error) {
		var rows []struct{ SessionID, HouseholdID uuid.UUID }
		err := db.WithContext(ctx).Raw(`
			SELECT sessions.id AS session_id, memberships.household_id
			FROM sessions JOIN memberships USING (user_id)
			WHERE sessions.id = ANY (?::uuid[]) AND expires_at > ? AND left_at IS NULL`,
			model.IDArray(sessionIDs), clock.Now()).Find(&rows).Error
		if err != nil {
			return nil, fmt.Errorf("look up households of %d sessions: %w", len(sessionIDs), err)
		}

		householdIDs := make(map[uuid.UUID]uuid.UUID, len(rows))
		for _, row := range rows {
			householdIDs[row.SessionID] = row.HouseholdID
		}
		return householdIDs, nil
	}
}
