package export

import (
	"context"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/paging"
)

// settlementPart is one partner's figures in a settlement.
type settlementPart struct {
	userID                                 *uuid.UUID
	income, essentialCost, earnings, share int64
	itemsPaid, previouslyPaid, outstanding int64
	paidAt                                 *time.Time
}

// WriteSettlements writes the user's settlements to output, last confirmed first, with one row for
// each partner.
func (s *Service) WriteSettlements(ctx context.Context, scope membership.Scope, locale api.Locale, output io.Writer) error {
	cellFormatter, err := s.loadFormatter(ctx, scope, locale)
	if err != nil {
		return err
	}
	return writeFile(output, cellFormatter.labels.settlementHeader, func(page paging.Request) ([][]string, *string, error) {
		list, err := s.settlements.ListSettlements(ctx, scope, page)
		if err != nil {
			return nil, nil, err
		}
		var rows [][]string
		for _, item := range list.Items {
			for _, part := range listParts(item) {
				rows = append(rows, cellFormatter.formatSettlementPart(item, part))
			}
		}
		return rows, list.NextCursor, nil
	})
}

func listParts(item api.Settlement) []settlementPart {
	return []settlementPart{
		{
			userID: item.User1ID, income: item.In1, essentialCost: item.Pay1, earnings: item.Hw1, share: item.Share1,
			itemsPaid: item.ItemsPaid1, previouslyPaid: item.PreviouslyPaid1, outstanding: item.Outstanding1, paidAt: item.PaidAt1,
		},
		{
			userID: item.User2ID, income: item.In2, essentialCost: item.Pay2, earnings: item.Hw2, share: item.Share2,
			itemsPaid: item.ItemsPaid2, previouslyPaid: item.PreviouslyPaid2, outstanding: item.Outstanding2, paidAt: item.PaidAt2,
		},
	}
}

func (f formatter) formatSettlementPart(item api.Settlement, part settlementPart) []string {
	return []string{
		item.PeriodStart.String(),
		item.PeriodEnd.String(),
		f.labels.states[item.State],
		formatText(f.getName(part.userID)),
		f.formatAmount(part.income),
		f.formatAmount(part.essentialCost),
		f.formatAmount(part.earnings),
		f.formatAmount(item.Total),
		f.formatAmount(part.share),
		f.formatAmount(part.itemsPaid),
		f.formatAmount(part.previouslyPaid),
		f.formatAmount(part.outstanding),
		f.household.Currency,
		formatTime(part.paidAt, f.household.TimeZone),
		formatTime(&item.SettledAt, f.household.TimeZone),
		formatText(f.getName(item.SettledBy)),
		formatText(f.describeBudgetItems(item.BudgetItems)),
	}
}

// describeBudgetItems returns text such as "Rent 1500.00 (Mia), Power 90.00 (Joint budget)".
func (f formatter) describeBudgetItems(items []api.BudgetItem) string {
	descriptions := make([]string, len(items))
	for index, item := range items {
		payer := f.labels.jointBudget
		if item.PaidBy != nil {
			payer = f.getName(item.PaidBy)
		}
		descriptions[index] = fmt.Sprintf("%s %s (%s)", item.Label, f.formatAmount(item.Amount), payer)
	}
	return strings.Join(descriptions, ", ")
}
