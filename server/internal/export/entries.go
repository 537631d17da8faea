package export

import (
	"context"
	"io"
	"strconv"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/paging"
)

type entryRow struct {
	ID            uuid.UUID
	UserID        *uuid.UUID
	DoneAt        time.Time
	ChoreName     string
	Quantity      int
	ValueSnapshot int64
	DisplayStart  civil.Date
	DisplayEnd    civil.Date
}

var newestEntryFirst = paging.Order[entryRow]{
	TimeColumn: "done_at",
	IDColumn:   "entries.id",
	GetKey:     func(row entryRow) paging.Key { return paging.Key{Time: row.DoneAt, ID: row.ID} },
}

// WriteEntries writes the household's entries to output, newest first, without the deleted ones.
func (s *Service) WriteEntries(ctx context.Context, scope membership.Scope, locale api.Locale, output io.Writer) error {
	cellFormatter, err := s.loadFormatter(ctx, scope, locale)
	if err != nil {
		return err
	}
	return writeFile(output, cellFormatter.labels.entryHeader, func(page paging.Request) ([][]string, *string, error) {
		query := s.db.WithContext(ctx).Table("entries").
			Select(`entries.id, user_id, done_at, quantity, value_snapshot, display_start, display_end,
				(SELECT name FROM chore_types WHERE id = chore_type_id) AS chore_name`).
			Joins("JOIN periods ON periods.id = entries.period_id").
			Where("entries.household_id = ? AND NOT deleted", scope.Household.ID)
		entries, nextCursor, err := paging.FindPage(query, newestEntryFirst, page)
		if err != nil {
			return nil, nil, err
		}
		rows := make([][]string, len(entries))
		for index, entry := range entries {
			rows[index] = cellFormatter.formatEntry(entry)
		}
		return rows, nextCursor, nil
	})
}

func (f formatter) formatEntry(entry entryRow) []string {
	return []string{
		formatTime(&entry.DoneAt, f.household.TimeZone),
		formatText(f.getName(entry.UserID)),
		formatText(entry.ChoreName),
		strconv.Itoa(entry.Quantity),
		f.formatAmount(entry.ValueSnapshot),
		f.formatAmount(entry.ValueSnapshot * int64(entry.Quantity)),
		f.household.Currency,
		entry.DisplayStart.String(),
		entry.DisplayEnd.String(),
	}
}
