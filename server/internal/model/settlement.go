package model

import (
	"time"

	"github.com/google/uuid"

	"evenkeep/server/api"
)

// Settlement is a confirmed split with the figures that it used. A deleted account's id is nil.
type Settlement struct {
	ID                   uuid.UUID
	HouseholdID          uuid.UUID
	PeriodID             uuid.UUID
	State                api.SettlementState
	User1ID              *uuid.UUID `gorm:"column:user1_id"`
	User2ID              *uuid.UUID `gorm:"column:user2_id"`
	Total                int64
	In1                  int64
	In2                  int64
	Pay1                 int64
	Pay2                 int64
	Hw1                  int64
	Hw2                  int64
	Share1               int64
	Share2               int64
	BudgetItems          []BudgetItem `gorm:"serializer:json"`
	PreviouslyPaid1      int64
	PreviouslyPaid2      int64
	PaidAt1              *time.Time
	PaidAt2              *time.Time
	Schedule             Schedule `gorm:"embedded"`
	ReplacesSettlementID *uuid.UUID
	ReopenRequestedBy    *uuid.UUID
	SettledBy            *uuid.UUID
	SettledAt            time.Time
}

// BudgetItem is one part of a settlement's Total.
type BudgetItem struct {
	Label  string `json:"label"`
	Amount int64  `json:"amount"`
	// PayerIndex is the member index of the partner who paid it, or nil for the joint budget.
	PayerIndex *int `json:"payerIndex"`
}
