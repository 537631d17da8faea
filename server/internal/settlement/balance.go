package settlement

import (
	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

// balance says what a settlement leaves to be paid. Its arrays are indexed by member index.
type balance struct {
	// jointAmount is the part of Total that the joint budget pays.
	jointAmount int64
	itemsPaid   [2]int64
	// outstanding is negative for a partner who gets money back.
	outstanding [2]int64
}

func calculateBalance(row model.Settlement) balance {
	var itemsPaid [2]int64
	for _, item := range row.BudgetItems {
		if item.PayerIndex != nil {
			itemsPaid[*item.PayerIndex] += item.Amount
		}
	}
	return balance{
		jointAmount: row.Total - itemsPaid[0] - itemsPaid[1],
		itemsPaid:   itemsPaid,
		outstanding: [2]int64{
			row.Share1 - itemsPaid[0] - row.PreviouslyPaid1,
			row.Share2 - itemsPaid[1] - row.PreviouslyPaid2,
		},
	}
}

// findTransfer returns the one payment between the partners that settles both parts of row. It
// returns nil if nothing is outstanding, or if money has to pass through the joint budget.
func findTransfer(row model.Settlement) *api.Transfer {
	amounts := calculateBalance(row)
	switch {
	case amounts.jointAmount != 0, amounts.outstanding[0] != -amounts.outstanding[1], amounts.outstanding[0] == 0:
		return nil
	case amounts.outstanding[0] > 0:
		return &api.Transfer{FromUserID: row.User1ID, ToUserID: row.User2ID, Amount: amounts.outstanding[0]}
	default:
		return &api.Transfer{FromUserID: row.User2ID, ToUserID: row.User1ID, Amount: amounts.outstanding[1]}
	}
}

// sumPayments returns what each partner has marked as paid on row and on all that row replaces.
func sumPayments(row model.Settlement) (paid1, paid2 int64) {
	outstanding := calculateBalance(row).outstanding
	paid1, paid2 = row.PreviouslyPaid1, row.PreviouslyPaid2
	if row.PaidAt1 != nil {
		paid1 += outstanding[0]
	}
	if row.PaidAt2 != nil {
		paid2 += outstanding[1]
	}
	return paid1, paid2
}

// parseBudgetItems checks that the request's items, if any, make up its total and name only members.
func parseBudgetItems(scope membership.Scope, request api.SettleRequest) ([]model.BudgetItem, error) {
	items := []model.BudgetItem{}
	if request.BudgetItems == nil || len(*request.BudgetItems) == 0 {
		return items, nil
	}

	indexesByUser := map[uuid.UUID]*int{}
	for _, member := range scope.Members() {
		indexesByUser[member.UserID] = &member.MemberIndex
	}
	var sum int64
	for index, requested := range *request.BudgetItems {
		item := model.BudgetItem{Label: requested.Label, Amount: requested.Amount}
		if requested.PaidBy != nil {
			if item.PayerIndex = indexesByUser[*requested.PaidBy]; item.PayerIndex == nil {
				return nil, apperror.Invalid("budgetItems", "must be paid by a member or by null, but item %d is not", index)
			}
		}
		items = append(items, item)
		sum += item.Amount
	}
	if sum != request.Total {
		return nil, apperror.Invalid("budgetItems", "must have amounts that sum to total")
	}
	return items, nil
}
