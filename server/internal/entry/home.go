package entry

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/database"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/period"
)

const homeEntryCount = 20

// GetHome returns the current period, its earnings, the latest entries and the entries with
// includedIDs, all from one snapshot, so that a client can add its queued writes exactly once.
func (s *Service) GetHome(ctx context.Context, scope membership.Scope, includedIDs []uuid.UUID) (api.Home, error) {
	now := s.clock.Now()
	home, err := s.readHome(ctx, scope, includedIDs, now)
	if err != nil || !home.Period.HasEnded {
		return home, err
	}
	// This is the first request since a new period began.
	if _, err := period.GetCurrent(ctx, s.db, scope, now); err != nil {
		return api.Home{}, err
	}
	return s.readHome(ctx, scope, includedIDs, now)
}

func (s *Service) readHome(ctx context.Context, scope membership.Scope, includedIDs []uuid.UUID, now time.Time) (api.Home, error) {
	timeZone := scope.Household.TimeZone
	_, utcOffsetSeconds := now.In(timeZone.Location()).Zone()
	home := api.Home{Today: timeZone.DateOf(now), UtcOffsetMinutes: utcOffsetSeconds / 60}

	err := database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) error {
		latest, due, err := period.LoadLatestAndDue(tx, scope, now)
		if err != nil {
			return err
		}
		home.Period = period.ToResponse(scope, latest, now)
		if due != nil {
			home.DuePeriod = new(period.ToResponse(scope, *due, now))
		}
		if home.Earnings, err = period.SumEarnings(tx, scope, latest.ID); err != nil {
			return err
		}

		latestRows, err := database.FindRows[entryRow](
			selectRows(tx, scope).Where("NOT deleted").Order("done_at DESC, entries.id DESC").Limit(homeEntryCount))
		var includedRows []entryRow
		if err == nil && len(includedIDs) > 0 {
			includedRows, err = database.FindRows[entryRow](selectRows(tx, scope).Where("entries.id = ANY (?::uuid[])", model.IDArray(includedIDs)))
		}
		if err != nil {
			return fmt.Errorf("list entries of household %s: %w", scope.Household.ID, err)
		}
		home.Entries, home.IncludedEntries = toResponses(latestRows), toResponses(includedRows)
		return nil
	})
	return home, err
}
