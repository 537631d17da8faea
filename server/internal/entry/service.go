// Package entry logs, edits and lists chores. Its writes are idempotent, so a phone may repeat them.
package entry

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/paging"
	"evenkeep/server/internal/period"
)

var newestFirst = paging.Order[entryRow]{
	TimeColumn: "done_at",
	IDColumn:   "entries.id",
	GetKey:     func(row entryRow) paging.Key { return paging.Key{Time: row.DoneAt, ID: row.ID} },
}

// Service implements the entry operations and Home.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	events event.Publisher
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, events event.Publisher) *Service {
	return &Service{db: db, clock: clock, events: events}
}

// GetEntry returns an entry, deleted or not.
func (s *Service) GetEntry(ctx context.Context, scope membership.Scope, id uuid.UUID) (api.Entry, error) {
	row, err := loadRow(s.db.WithContext(ctx), scope, id)
	return toResponse(row), err
}

// ListEntries returns one page of the entries that are not deleted, latest first.
func (s *Service) ListEntries(ctx context.Context, scope membership.Scope, params api.ListEntriesParams) (api.EntryList, error) {
	db := s.db.WithContext(ctx)
	query := selectRows(db, scope).Where("NOT deleted")
	if params.PeriodID != nil {
		selected, err := period.Load(db, scope.Household.ID, *params.PeriodID)
		if err != nil {
			return api.EntryList{}, err
		}
		// A range of done_at can use whichever index the other filters select.
		query = query.Where("done_at >= ? AND done_at < ?", selected.StartsAt, selected.EndsAt)
	}
	if params.UserID != nil {
		query = query.Where("user_id = ?", *params.UserID)
	}
	if params.ChoreTypeID != nil {
		query = query.Where("chore_type_id = ?", *params.ChoreTypeID)
	}
	rows, nextCursor, err := paging.FindPage(query, newestFirst, paging.Request{Cursor: params.Cursor, Limit: params.Limit})
	return api.EntryList{Items: toResponses(rows), NextCursor: nextCursor}, err
}

// ThankEntry thanks the partner for an entry, once. It is allowed in a settled period too.
func (s *Service) ThankEntry(ctx context.Context, scope membership.Scope, id uuid.UUID) (api.Entry, error) {
	result, err := s.commitWrite(ctx, scope, func(tx *gorm.DB, scope membership.Scope) (writeResult, error) {
		row, err := loadRow(tx, scope, id)
		switch {
		case err != nil:
			return writeResult{}, err
		case row.Deleted:
			return writeResult{}, apperror.NotFound("entry")
		case row.isAuthoredBy(scope.Self):
			return writeResult{}, apperror.New(api.ErrorCodeOwnAction, "entry %s is the user's own", id)
		case scope.Partner == nil || !row.isAuthoredBy(*scope.Partner):
			return writeResult{}, apperror.New(api.ErrorCodePartnerRequired, "the author of entry %s has left", id)
		case row.Thanked:
			return writeResult{row: row}, nil
		}
		if err := tx.Model(&model.Entry{ID: id}).Update("thanked", true).Error; err != nil {
			return writeResult{}, fmt.Errorf("thank entry %s: %w", id, err)
		}
		row.Thanked = true
		return writeResult{row: row, eventType: api.EventTypeEntryThanked}, nil
	})
	return toResponse(result.row), err
}
