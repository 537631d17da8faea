package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/database"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/period"
)

// namedSliceCount is how many chore types get a slice of their own. The rest share the last one.
const namedSliceCount = 5

// choreCount is how often one chore type was done in a period.
type choreCount struct {
	ChoreTypeID uuid.UUID
	Name        string
	TotalCount  int
	// OwnCount is the requesting user's part of TotalCount.
	OwnCount int
}

// GetChoreGraph returns how often the members did each chore in a period, largest count first.
func (s *Service) GetChoreGraph(ctx context.Context, scope membership.Scope, periodID uuid.UUID) (api.ChoreGraph, error) {
	var graph api.ChoreGraph
	err := database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) error {
		if _, err := period.Load(tx, scope.Household.ID, periodID); err != nil {
			return err
		}
		counts, err := listChoreCounts(tx, scope, periodID)
		if err != nil {
			return err
		}
		graph.TotalCount = mergeCounts(counts).TotalCount
		graph.Slices = buildSlices(scope, counts)
		graph.Earnings, err = period.SumEarnings(tx, scope, periodID)
		return err
	})
	return graph, err
}

func listChoreCounts(db *gorm.DB, scope membership.Scope, periodID uuid.UUID) ([]choreCount, error) {
	var counts []choreCount
	err := whereCurrentMember(db, scope, "chore_totals").
		Select(`chore_types.id AS chore_type_id, name, sum(quantity) AS total_count,
			coalesce(sum(quantity) FILTER (WHERE user_id = ?), 0) AS own_count`, scope.Self.UserID).
		Joins("JOIN chore_types ON (chore_types.household_id, chore_types.id) = (chore_totals.household_id, chore_type_id)").
		Where("period_id = ?", periodID).
		Group("chore_types.id").
		Order("total_count DESC, sort_order, chore_types.id").
		Find(&counts).Error
	if err != nil {
		return nil, fmt.Errorf("count chores of period %s: %w", periodID, err)
	}
	return counts, nil
}

func buildSlices(scope membership.Scope, counts []choreCount) []api.ChoreSlice {
	slices := []api.ChoreSlice{}
	for _, count := range counts[:min(len(counts), namedSliceCount)] {
		slice := buildSlice(scope, count)
		slice.ChoreTypeID, slice.Name = &count.ChoreTypeID, &count.Name
		slices = append(slices, slice)
	}
	if len(counts) > namedSliceCount {
		slices = append(slices, buildSlice(scope, mergeCounts(counts[namedSliceCount:])))
	}
	return slices
}

func buildSlice(scope membership.Scope, count choreCount) api.ChoreSlice {
	slice := api.ChoreSlice{Count: count.TotalCount}
	for _, member := range scope.Members() {
		memberCount := api.MemberCount{UserID: member.UserID, Count: count.OwnCount}
		if member.UserID != scope.Self.UserID {
			memberCount.Count = count.TotalCount - count.OwnCount
		}
		slice.MemberCounts = append(slice.MemberCounts, memberCount)
	}
	return slice
}

func mergeCounts(counts []choreCount) choreCount {
	var merged choreCount
	for _, count := range counts {
		merged.TotalCount += count.TotalCount
		merged.OwnCount += count.OwnCount
	}
	return merged
}
