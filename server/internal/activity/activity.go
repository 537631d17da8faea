// Package activity keeps the timeline of who changed what and when.
package activity

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/paging"
)

var newestFirst = paging.Order[model.Activity]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey:     func(row model.Activity) paging.Key { return paging.Key{Time: row.CreatedAt, ID: row.ID} },
}

// Record stores row in the transaction of the change that it describes. The caller sets Kind and
// the fields about the subject; Record sets the id, the household, the audience and the time.
func Record(tx *gorm.DB, scope membership.Scope, now time.Time, row model.Activity) error {
	row.ID = model.NewID()
	row.HouseholdID = scope.Household.ID
	row.ActorID = &scope.Self.UserID
	row.PartnerID = scope.PartnerID()
	row.LocalDate = scope.Household.TimeZone.DateOf(now)
	row.CreatedAt = now
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("record activity %s: %w", row.Kind, err)
	}
	return nil
}

// Service reads the timeline.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ListActivity returns one page of what happened while the user was a member.
func (s *Service) ListActivity(ctx context.Context, scope membership.Scope, page paging.Request) (api.ActivityList, error) {
	// With IN, the planner expects one row and sorts the household's whole history for each page.
	query := s.db.WithContext(ctx).
		Where("household_id = ? AND array_position(ARRAY[actor_id, partner_id], ?) IS NOT NULL", scope.Household.ID, scope.Self.UserID)
	rows, nextCursor, err := paging.FindPage(query, newestFirst, page)
	if err != nil {
		return api.ActivityList{}, err
	}
	items := make([]api.Activity, len(rows))
	for index, row := range rows {
		items[index] = api.Activity{
			ID:            row.ID,
			Kind:          row.Kind,
			ActorID:       row.ActorID,
			SubjectUserID: row.SubjectUserID,
			EntryID:       row.EntryID,
			SettlementID:  row.SettlementID,
			Before:        row.Before,
			After:         row.After,
			LocalDate:     row.LocalDate,
			CreatedAt:     row.CreatedAt,
		}
	}
	return api.ActivityList{Items: items, NextCursor: nextCursor}, nil
}
