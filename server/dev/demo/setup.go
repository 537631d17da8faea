package demo

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/internal/membership"
)

var displayNames = [2]text{mia: {"Mia", "美咲"}, ken: {"Ken", "健太"}}

// planSetup schedules the first morning, on which the two pair up and agree on their values.
func (h *history) planSetup() {
	h.addStep(h.getInstant(h.firstDay, 9, 0), h.signUp)
	h.addStep(h.getInstant(h.firstDay, 9, 5), h.pairUsers)
	h.addStep(h.getInstant(h.firstDay, 9, 20), h.saveChoreTypes)
	h.addStep(h.getInstant(h.firstDay, 9, 35), h.saveEssentialCosts)
	h.addStep(h.getInstant(h.firstDay, 9, 50), h.acceptAgreements)
}

func (h *history) signUp(ctx context.Context) error {
	for memberIndex, email := range h.Emails {
		session, err := h.services.Accounts.SignUp(ctx, api.SignUpRequest{
			Email:       email,
			Password:    Password,
			DisplayName: h.translateText(displayNames[memberIndex]),
			Locale:      &h.Locale,
		})
		if err != nil {
			return err
		}
		h.users[memberIndex] = session.User
	}
	return nil
}

func (h *history) pairUsers(ctx context.Context) error {
	household, err := h.services.Households.CreateHousehold(ctx, h.users[mia].ID, api.CreateHouseholdRequest{
		Currency:       h.Currency,
		CurrencyDigits: h.CurrencyDigits,
		TimeZone:       h.TimeZone.String(),
	})
	if err != nil {
		return err
	}
	_, err = h.services.Households.JoinHousehold(ctx, h.users[ken].ID, api.JoinHouseholdRequest{InviteCode: *household.InviteCode})
	if err != nil {
		return err
	}
	for memberIndex, user := range h.users {
		if h.scopes[memberIndex], err = membership.Load(h.db, user.ID); err != nil {
			return err
		}
	}
	return nil
}

// saveChoreTypes adds notes and intervals to the samples, and creates the other chore types.
func (h *history) saveChoreTypes(ctx context.Context) error {
	samples, err := h.services.Chores.ListChoreTypes(ctx, h.scopes[mia])
	if err != nil {
		return err
	}
	for _, routine := range choreRoutines {
		id := uuid.New()
		if index := slices.IndexFunc(samples.Items, func(sample api.ChoreType) bool { return sample.Icon == routine.icon }); index >= 0 {
			id = samples.Items[index].ID
		}
		if err := h.saveChoreType(ctx, mia, id, routine, routine.unitValue); err != nil {
			return err
		}
	}
	return nil
}

func (h *history) saveChoreType(ctx context.Context, memberIndex int, id uuid.UUID, routine *choreRoutine, unitValue int64) (err error) {
	h.choreTypes[routine], err = h.services.Chores.SaveChoreType(ctx, h.scopes[memberIndex], id, api.ChoreTypeRequest{
		Name:         h.translateText(routine.name),
		Note:         h.translateText(routine.note),
		Icon:         &routine.icon,
		IntervalDays: routine.intervalDays,
		UnitValue:    unitValue,
		Active:       true,
	})
	return err
}

func (h *history) saveEssentialCosts(ctx context.Context) error {
	phonePlan := h.translateText(text{"Phone plan", "スマホ代"})
	costs := []api.EssentialCost{
		{UserID: h.users[mia].ID, Items: []api.CostItem{
			{Label: h.translateText(text{"Transit pass", "通勤定期"}), Amount: 12_000},
			{Label: phonePlan, Amount: 6_000},
		}},
		{UserID: h.users[ken].ID, Items: []api.CostItem{
			{Label: h.translateText(text{"Student loan", "奨学金の返済"}), Amount: 11_000},
			{Label: phonePlan, Amount: 5_000},
		}},
	}
	return h.services.Settings.UpdateSettings(ctx, h.users[mia].ID, api.SettingsRequest{EssentialCosts: &costs})
}

func (h *history) acceptAgreements(ctx context.Context) error {
	pending, err := h.services.Agreements.ListAgreements(ctx, h.scopes[ken])
	if err != nil {
		return err
	}
	for _, agreement := range pending.Items {
		if err := h.services.Agreements.AcceptAgreement(ctx, h.scopes[ken], agreement.ID); err != nil {
			return err
		}
	}
	return nil
}
