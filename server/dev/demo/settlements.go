package demo

import (
	"context"
	"time"

	"evenkeep/server/api"
)

// usualFigures is what the two enter in an ordinary month.
var usualFigures = api.SettleRequest{Total: 200_000, In1: 300_000, In2: 200_000}

// planSettlements schedules one settlement of each kind, for all past months but the last.
func (h *history) planSettlements() {
	ordinary := h.planSettlement(0, mia, func(*api.SettleRequest) {})
	ordinary.planPaid(1, mia)
	ordinary.planPaid(2, ken)

	negativeShare := h.planSettlement(leaveMonthIndex, ken, func(request *api.SettleRequest) { request.In2 = 0 })
	negativeShare.planPaid(1, mia)
	negativeShare.planPaid(3, ken)

	transfer := h.planSettlement(2, mia, func(request *api.SettleRequest) {
		request.BudgetItems = &[]api.BudgetItem{
			{Label: h.translateText(text{"Rent", "家賃"}), Amount: 145_000, PaidBy: &h.users[mia].ID},
			{Label: h.translateText(text{"Groceries", "食費"}), Amount: 43_000, PaidBy: &h.users[ken].ID},
			{Label: h.translateText(text{"Power and water", "水道光熱費"}), Amount: 12_000, PaidBy: &h.users[ken].ID},
		}
	})
	transfer.planPaid(1, ken)

	// Ken mistypes his income, and notices after both have paid.
	corrected := h.planSettlement(3, ken, func(request *api.SettleRequest) { request.In2 = 220_000 })
	corrected.planPaid(1, mia)
	corrected.planPaid(2, ken)
	corrected.planCorrection(3, ken)
	corrected.planPaid(4, mia)
}

// monthSettlement follows one month's settlement through its steps.
type monthSettlement struct {
	*history
	settledAt time.Time
	// current is set when the confirmation is replayed.
	current api.Settlement
}

// planSettlement schedules the confirmation of a month for the second evening of the next.
func (h *history) planSettlement(monthIndex, memberIndex int, edit func(*api.SettleRequest)) *monthSettlement {
	month := &monthSettlement{history: h, settledAt: h.getInstant(h.firstDay.AddMonths(monthIndex+1).AddDays(1), 21, 15)}
	h.addStep(month.settledAt, func(ctx context.Context) error { return month.settleDuePeriod(ctx, memberIndex, edit) })
	return month
}

// settleDuePeriod settles the period that Home shows as due.
func (m *monthSettlement) settleDuePeriod(ctx context.Context, memberIndex int, edit func(*api.SettleRequest)) error {
	scope := m.scopes[memberIndex]
	home, err := m.services.Entries.GetHome(ctx, scope, nil)
	if err != nil {
		return err
	}
	preview, err := m.services.Settlements.GetPreview(ctx, scope, home.DuePeriod.ID)
	if err != nil {
		return err
	}
	request := usualFigures
	request.Hw1, request.Hw2, request.Pay1, request.Pay2 = preview.Hw1, preview.Hw2, preview.Pay1, preview.Pay2
	edit(&request)
	m.current, _, err = m.services.Settlements.SettlePeriod(ctx, scope, preview.Period.ID, request)
	return err
}

func (m *monthSettlement) planPaid(daysLater, memberIndex int) {
	m.addStep(m.settledAt.AddDate(0, 0, daysLater).Add(-8*time.Hour), func(ctx context.Context) error {
		_, err := m.services.Settlements.SetPaid(ctx, m.scopes[memberIndex], m.current.ID, true)
		return err
	})
}

// planCorrection has memberIndex ask to reopen, the partner approve, and the usual figures confirmed.
func (m *monthSettlement) planCorrection(daysLater, memberIndex int) {
	correctedAt := m.settledAt.AddDate(0, 0, daysLater)
	m.addStep(correctedAt.Add(-2*time.Hour), func(ctx context.Context) error {
		_, err := m.services.Settlements.RequestReopen(ctx, m.scopes[memberIndex], m.current.ID)
		return err
	})
	m.addStep(correctedAt.Add(-10*time.Minute), func(ctx context.Context) error {
		_, err := m.services.Settlements.ApproveReopenRequest(ctx, m.scopes[1-memberIndex], m.current.ID)
		return err
	})
	m.addStep(correctedAt, func(ctx context.Context) error {
		return m.settleDuePeriod(ctx, memberIndex, func(*api.SettleRequest) {})
	})
}
