package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/database"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/period"
)

// namedSliceCount is how many chore types get a slice of their own. The rest share the last one.
const namedSliceCount = 5

// sliceRow is how often one chore type was done in a period. The id and name are nil for the rest.
type sliceRow struct {
	ChoreTypeID *uuid.UUID
	Name        *string
	TotalCount  int
	// OwnCount is the requesting user's part of TotalCount.
	OwnCount int
}

// GetChoreGraph returns how often the members did each chore in a period, largest count first.
func (s *Service) GetChoreGraph(ctx context.Context, scope membership.Scope, periodID uuid.UUID) (api.ChoreGraph, error) {
	graph := api.ChoreGraph{Slices: []api.ChoreSlice{}}
	err := database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) error {
		if _, err := period.Load(tx, scope.Household.ID, periodID); err != nil {
			return err
		}
		rows, err := listSliceRows(tx, scope, periodID)
		if err != nil {
			return err
		}
		for _, row := range rows {
			graph.TotalCount += row.TotalCount
			graph.Slices = append(graph.Slices, toSlice(scope, row))
		}
		graph.Earnings, err = period.SumEarnings(tx, scope, periodID)
		return err
	})
	return graph, err
}

func listSliceRows(db *gorm.DB, scope membership.Scope, periodID uuid.UUID) ([]sliceRow, error) {
	ranked := whereCurrentMember(db.Model(&model.ChoreTotal{}), scope).
		Select(`chore_type_id, sum(quantity) AS total_count, sum(quantity) FILTER (WHERE user_id = ?) AS own_count,
			row_number() OVER (ORDER BY sum(quantity) DESC, chore_type_id) AS rank`, scope.Self.UserID).
		Where("period_id = ?", periodID).
		Group("chore_type_id")

	var rows []sliceRow
	err := db.Raw(`
		SELECT slices.*, (SELECT name FROM chore_types WHERE id = chore_type_id)
		FROM (
			SELECT CASE WHEN rank <= ? THEN chore_type_id END AS chore_type_id, min(rank) AS rank,
			       sum(total_count)::bigint AS total_count, coalesce(sum(own_count), 0)::bigint AS own_count
			FROM (?) ranked GROUP BY 1) slices
		ORDER BY rank`, namedSliceCount, ranked).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count chores of period %s: %w", periodID, err)
	}
	return rows, nil
}

func toSlice(scope membership.Scope, row sliceRow) api.ChoreSlice {
	slice := api.ChoreSlice{ChoreTypeID: row.ChoreTypeID, Name: row.Name, Count: row.TotalCount}
	for _, member := range scope.Members() {
		memberCount := api.MemberCount{UserID: member.UserID, Count: row.OwnCount}
		if member.UserID != scope.Self.UserID {
			memberCount.Count = row.TotalCount - row.OwnCount
		}
		slice.MemberCounts = append(slice.MemberCounts, memberCount)
	}
	return slice
}
