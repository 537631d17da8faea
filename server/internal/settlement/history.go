package settlement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/paging"
)

var lastConfirmedFirst = paging.Order[record]{
	TimeColumn: "settled_at",
	IDColumn:   "settlements.id",
	GetKey:     func(row record) paging.Key { return paging.Key{Time: row.SettledAt, ID: row.ID} },
}

// ListSettlements returns one page of the settlements that the user is a party to.
func (s *Service) ListSettlements(ctx context.Context, scope membership.Scope, page paging.Request) (api.SettlementList, error) {
	db := s.db.WithContext(ctx)
	rows, nextCursor, err := paging.FindPage(selectVisible(db, scope), lastConfirmedFirst, page)
	if err != nil {
		return api.SettlementList{}, err
	}
	latest, err := findLatest(db, scope)
	if err != nil {
		return api.SettlementList{}, err
	}
	var totalCount int64
	if err := whereParty(db, scope).Where("state <> ?", api.SettlementStateReplaced).Count(&totalCount).Error; err != nil {
		return api.SettlementList{}, fmt.Errorf("count settlements of household %s: %w", scope.Household.ID, err)
	}

	items := make([]api.Settlement, len(rows))
	for index, row := range rows {
		items[index] = toResponse(scope, row, latest)
	}
	return api.SettlementList{Items: items, NextCursor: nextCursor, TotalCount: int(totalCount)}, nil
}

// GetSettlement returns a settlement to one of its two parties, and not_found to anyone else.
func (s *Service) GetSettlement(ctx context.Context, scope membership.Scope, id uuid.UUID) (api.Settlement, error) {
	db := s.db.WithContext(ctx)
	row, err := loadVisible(db, scope, id)
	if err != nil {
		return api.Settlement{}, err
	}
	return loadResponse(db, scope, row)
}

// SetPaid marks the user's part of a settlement as paid, or undoes that.
func (s *Service) SetPaid(ctx context.Context, scope membership.Scope, id uuid.UUID, paid bool) (api.Settlement, error) {
	return s.updateSettlement(ctx, scope, id, func(_ *gorm.DB, scope membership.Scope, row *record, now time.Time) (api.ActivityKind, error) {
		isUser1 := isUser(row.User1ID, scope.Self.UserID)
		wasPaid := isUser1 && row.PaidAt1 != nil || !isUser1 && row.PaidAt2 != nil
		switch {
		case row.State != api.SettlementStateActive:
			return unchanged, errNotActive
		case paid == wasPaid:
			return unchanged, nil
		case paid:
			setPaidAt(&row.Settlement, isUser1, &now)
			return api.ActivityKindSettlementPaid, nil
		default:
			setPaidAt(&row.Settlement, isUser1, nil)
			return api.ActivityKindSettlementUnpaid, nil
		}
	})
}

// setPaidAt sets one partner's paid mark. A transfer is a single payment, so it sets both marks.
func setPaidAt(row *model.Settlement, isUser1 bool, paidAt *time.Time) {
	switch {
	case findTransfer(*row) != nil:
		row.PaidAt1, row.PaidAt2 = paidAt, paidAt
	case isUser1:
		row.PaidAt1 = paidAt
	default:
		row.PaidAt2 = paidAt
	}
}
