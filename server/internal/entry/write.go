package entry

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/activity"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/chore"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/period"
)

var pushKindsByEventType = map[api.EventType]api.PushKind{
	api.EventTypeEntryCreated: api.PushKindCreate,
	api.EventTypeEntryUpdated: api.PushKindEdit,
	api.EventTypeEntryDeleted: api.PushKindDelete,
	api.EventTypeEntryThanked: api.PushKindThanks,
}

// writeResult is the entry after a write. eventType is empty if nothing visible changed.
type writeResult struct {
	row       entryRow
	eventType api.EventType
}

// CreateEntry logs a chore. If the id is already stored it acts as UpdateEntry, and created is false.
func (s *Service) CreateEntry(ctx context.Context, scope membership.Scope, request api.EntryRequest) (entry api.Entry, created bool, err error) {
	result, err := s.commitWrite(ctx, scope, func(tx *gorm.DB, scope membership.Scope) (writeResult, error) {
		var stored entryRow
		lookup := selectRows(tx, scope).Find(&stored, "entries.id = ?", request.ID)
		if lookup.Error != nil {
			return writeResult{}, fmt.Errorf("find entry %s: %w", request.ID, lookup.Error)
		}
		if lookup.RowsAffected > 0 {
			return editEntry(tx, scope, stored, request, s.clock.Now())
		}
		return insertEntry(tx, scope, request, s.clock.Now())
	})
	return toResponse(result.row), result.eventType == api.EventTypeEntryCreated, err
}

// UpdateEntry applies request if it is later than the stored entry, and returns what is stored.
func (s *Service) UpdateEntry(ctx context.Context, scope membership.Scope, id uuid.UUID, request api.EntryRequest) (api.Entry, error) {
	if request.ID != id {
		return api.Entry{}, apperror.Invalid("id", "must equal the id in the path")
	}
	result, err := s.commitWrite(ctx, scope, func(tx *gorm.DB, scope membership.Scope) (writeResult, error) {
		stored, err := loadRow(tx, scope, id)
		if err != nil {
			return writeResult{}, err
		}
		return editEntry(tx, scope, stored, request, s.clock.Now())
	})
	return toResponse(result.row), err
}

// DeleteEntry marks the entry as deleted if updatedAt is later than it, and returns what is stored.
func (s *Service) DeleteEntry(ctx context.Context, scope membership.Scope, id uuid.UUID, updatedAt time.Time) (api.Entry, error) {
	result, err := s.commitWrite(ctx, scope, func(tx *gorm.DB, scope membership.Scope) (writeResult, error) {
		stored, err := loadRow(tx, scope, id)
		if err != nil {
			return writeResult{}, err
		}
		if applies, err := checkWrite(scope, stored, updatedAt); !applies {
			return writeResult{row: stored}, err
		}
		deleted := stored
		deleted.Deleted = true
		return replaceEntry(tx, scope, stored, deleted, updatedAt, s.clock.Now())
	})
	return toResponse(result.row), err
}

// commitWrite runs write under the household lock, and publishes its change after the commit.
func (s *Service) commitWrite(ctx context.Context, scope membership.Scope, write func(*gorm.DB, membership.Scope) (writeResult, error)) (writeResult, error) {
	var result writeResult
	err := membership.Transact(ctx, s.db, scope, func(tx *gorm.DB, lockedScope membership.Scope) (err error) {
		scope = lockedScope
		result, err = write(tx, scope)
		return err
	})
	if err != nil || result.eventType == "" {
		return result, err
	}
	change := event.NewChange(scope, result.eventType)
	change.PushKind = pushKindsByEventType[result.eventType]
	change.EntryID = &result.row.ID
	change.ChoreName = result.row.ChoreName
	s.events.PublishChange(ctx, change)
	return result, nil
}

func insertEntry(tx *gorm.DB, scope membership.Scope, request api.EntryRequest, now time.Time) (writeResult, error) {
	blank := entryRow{Entry: model.Entry{ID: request.ID, HouseholdID: scope.Household.ID, UserID: &scope.Self.UserID, CreatedAt: now}}
	row, err := applyRequest(tx, scope.Household, blank, request, now)
	if err != nil {
		return writeResult{}, err
	}
	stampWrite(&row.Entry, request.UpdatedAt, now)
	err = tx.Create(&row.Entry).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		// The id belongs to another household.
		return writeResult{}, apperror.NotFound("entry")
	}
	if err != nil {
		return writeResult{}, fmt.Errorf("create entry %s: %w", row.ID, err)
	}
	return writeResult{row: row, eventType: api.EventTypeEntryCreated}, nil
}

func editEntry(tx *gorm.DB, scope membership.Scope, stored entryRow, request api.EntryRequest, now time.Time) (writeResult, error) {
	if applies, err := checkWrite(scope, stored, request.UpdatedAt); !applies {
		return writeResult{row: stored}, err
	}
	edited, err := applyRequest(tx, scope.Household, stored, request, now)
	if err != nil {
		return writeResult{}, err
	}
	return replaceEntry(tx, scope, stored, edited, request.UpdatedAt, now)
}

// checkWrite reports whether a write to stored applies. One that was already applied, or has been
// superseded, is no error even after the period was settled.
func checkWrite(scope membership.Scope, stored entryRow, updatedAt time.Time) (bool, error) {
	switch {
	case !stored.isAuthoredBy(scope.Self):
		return false, apperror.New(api.ErrorCodeNotAuthor, "only its author can change entry %s", stored.ID)
	case !isNewWrite(stored.Entry, updatedAt):
		return false, nil
	case stored.PeriodSettled:
		return false, period.ErrClosed
	}
	return true, nil
}

// applyRequest returns row with the request's fields. Only another chore type takes a new snapshot.
func applyRequest(tx *gorm.DB, household model.Household, row entryRow, request api.EntryRequest, now time.Time) (entryRow, error) {
	doneAt, err := resolveDoneAt(request.DoneAt, row.DoneAt, now)
	if err != nil {
		return entryRow{}, err
	}
	found, err := resolveTarget(tx, household, request, doneAt, now)
	if err != nil {
		return entryRow{}, err
	}
	if found.ChoreState == model.ChoreTypeDeleted {
		// The type was removed while this entry was queued, and now it has an entry.
		if err := chore.SetState(tx, request.ChoreTypeID, model.ChoreTypeArchived, now); err != nil {
			return entryRow{}, err
		}
	}

	if request.ChoreTypeID != row.ChoreTypeID {
		row.ChoreTypeID, row.ChoreTypeRevision, row.ValueSnapshot = request.ChoreTypeID, request.ChoreTypeRevision, *found.UnitValue
		row.ChoreName, row.ChoreIcon = found.ChoreName, found.ChoreIcon
	}
	if !doneAt.Equal(row.DoneAt) {
		row.DoneAt, row.LocalDate, row.PeriodID = doneAt, household.TimeZone.DateOf(doneAt), *found.PeriodID
	}
	row.Quantity = request.Quantity
	row.Deleted = false
	return row, nil
}

// replaceEntry stores next. A write that changes nothing visible only advances updatedAt.
func replaceEntry(tx *gorm.DB, scope membership.Scope, stored, next entryRow, updatedAt, now time.Time) (writeResult, error) {
	stampWrite(&next.Entry, updatedAt, now)
	if err := tx.Select("*").Updates(&next.Entry).Error; err != nil {
		return writeResult{}, fmt.Errorf("update entry %s: %w", next.ID, err)
	}
	if next.ChoreTypeID == stored.ChoreTypeID && next.Quantity == stored.Quantity &&
		next.DoneAt.Equal(stored.DoneAt) && next.Deleted == stored.Deleted {
		return writeResult{row: next}, nil
	}

	result := writeResult{row: next, eventType: api.EventTypeEntryUpdated}
	record := model.Activity{Kind: api.ActivityKindEntryEdited, EntryID: &next.ID, Before: toActivityValues(stored), After: toActivityValues(next)}
	if next.Deleted {
		result.eventType = api.EventTypeEntryDeleted
		record.Kind, record.After = api.ActivityKindEntryDeleted, api.ActivityValues{}
	}
	return result, activity.Record(tx, scope, now, record)
}
