package settlement

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

func loadResponse(db *gorm.DB, scope membership.Scope, row record) (api.Settlement, error) {
	latest, err := findLatest(db, scope)
	if err != nil {
		return api.Settlement{}, err
	}
	return toResponse(scope, row, latest), nil
}

// toResponse returns row as scope's member sees it. latest is the result of findLatest.
func toResponse(scope membership.Scope, row record, latest *record) api.Settlement {
	amounts := calculateBalance(row.Settlement)
	return api.Settlement{
		ID:                   row.ID,
		PeriodID:             row.PeriodID,
		PeriodStart:          row.DisplayStart,
		PeriodEnd:            row.DisplayEnd,
		State:                row.State,
		User1ID:              row.User1ID,
		User2ID:              row.User2ID,
		Total:                row.Total,
		In1:                  row.In1,
		In2:                  row.In2,
		Pay1:                 row.Pay1,
		Pay2:                 row.Pay2,
		Hw1:                  row.Hw1,
		Hw2:                  row.Hw2,
		Share1:               row.Share1,
		Share2:               row.Share2,
		BudgetItems:          toBudgetItemResponses(row.Settlement),
		ItemsPaid1:           amounts.itemsPaid[0],
		ItemsPaid2:           amounts.itemsPaid[1],
		PreviouslyPaid1:      row.PreviouslyPaid1,
		PreviouslyPaid2:      row.PreviouslyPaid2,
		Outstanding1:         amounts.outstanding[0],
		Outstanding2:         amounts.outstanding[1],
		Transfer:             findTransfer(row.Settlement),
		PaidAt1:              row.PaidAt1,
		PaidAt2:              row.PaidAt2,
		ReplacesSettlementID: row.ReplacesSettlementID,
		ReopenRequestedBy:    row.ReopenRequestedBy,
		CanRequestReopen:     row.ReopenRequestedBy == nil && checkReopenable(scope, row, latest) == nil,
		SettledBy:            row.SettledBy,
		SettledAt:            row.SettledAt,
	}
}

func toBudgetItemResponses(row model.Settlement) []api.BudgetItem {
	// A null payer means the joint budget, so a deleted account is reported as the nil UUID.
	var payerIDs [2]uuid.UUID
	for index, userID := range []*uuid.UUID{row.User1ID, row.User2ID} {
		if userID != nil {
			payerIDs[index] = *userID
		}
	}

	items := make([]api.BudgetItem, len(row.BudgetItems))
	for index, item := range row.BudgetItems {
		items[index] = api.BudgetItem{Label: item.Label, Amount: item.Amount}
		if item.PayerIndex != nil {
			items[index].PaidBy = &payerIDs[*item.PayerIndex]
		}
	}
	return items
}
