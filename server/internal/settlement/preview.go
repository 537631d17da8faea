package settlement

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/period"
)

// draft holds the stored inputs of a period's settlement before the partners enter anything.
type draft struct {
	period model.Period
	// figures has only Hw and Pay set.
	figures Figures
	// active is the settlement of a period that is settled.
	active *record
	// reopened is the settlement that a confirmation would replace.
	reopened *record
}

// GetPreview returns the figures that confirming the period now would use.
func (s *Service) GetPreview(ctx context.Context, scope membership.Scope, periodID uuid.UUID) (api.SettlementPreview, error) {
	db := s.db.WithContext(ctx)
	current, err := loadDraft(db, scope, periodID)
	if err != nil {
		return api.SettlementPreview{}, err
	}
	prefill, err := findPrefill(db, scope, current)
	if err != nil {
		return api.SettlementPreview{}, err
	}

	members := scope.Members()
	preview := api.SettlementPreview{
		Period:  period.ToResponse(scope, current.period, s.clock.Now()),
		User1ID: members[0].UserID,
		User2ID: members[1].UserID,
		Hw1:     current.figures.Hw1,
		Hw2:     current.figures.Hw2,
		Pay1:    current.figures.Pay1,
		Pay2:    current.figures.Pay2,
		Prefill: prefill,
	}
	if current.active != nil {
		preview.SettlementID = &current.active.ID
	}
	if current.reopened != nil {
		preview.ReopenedSettlementID = &current.reopened.ID
	}
	return preview, nil
}

// loadDraft refuses a period that scope's members cannot settle together.
func loadDraft(db *gorm.DB, scope membership.Scope, periodID uuid.UUID) (draft, error) {
	cycle, err := period.Load(db, scope.Household.ID, periodID)
	if err != nil {
		return draft{}, err
	}
	if scope.Partner == nil {
		return draft{}, errPartnerRequired
	}
	stored, err := findOfPeriod(db, scope, periodID)
	if err != nil {
		return draft{}, err
	}
	// Two pairs can each have been together for a part of the period.
	isSettledByOtherPair := cycle.State == api.PeriodStateSettled && stored == nil
	if cycle.EndedBeforePairing || isSettledByOtherPair {
		return draft{}, apperror.New(api.ErrorCodePeriodBeforePairing, "period %s ended before this pair formed", periodID)
	}

	result := draft{period: cycle}
	if stored == nil {
		result.figures.Pay1, result.figures.Pay2, err = loadPay(db, scope, cycle)
		if err != nil {
			return draft{}, err
		}
	} else {
		result.figures.Pay1, result.figures.Pay2 = stored.orderByMembers(scope, stored.Pay1, stored.Pay2)
		if stored.State == api.SettlementStateActive {
			result.active = stored
			result.figures.Hw1, result.figures.Hw2 = stored.orderByMembers(scope, stored.Hw1, stored.Hw2)
			return result, nil
		}
		result.reopened = stored
	}

	earnings, err := period.SumEarnings(db, scope, periodID)
	if err != nil {
		return draft{}, err
	}
	result.figures.Hw1, result.figures.Hw2 = earnings[0].Amount, earnings[1].Amount
	return result, nil
}

// loadPay returns the two members' present essential costs for the length of cycle.
func loadPay(db *gorm.DB, scope membership.Scope, cycle model.Period) (pay1, pay2 int64, err error) {
	var costs []model.EssentialCost
	if err := db.Select("user_id", "monthly_amount").Find(&costs, "household_id = ?", scope.Household.ID).Error; err != nil {
		return 0, 0, fmt.Errorf("load essential costs of household %s: %w", scope.Household.ID, err)
	}
	payByUser := map[uuid.UUID]int64{}
	for _, cost := range costs {
		payByUser[cost.UserID] = calculatePay(cost.MonthlyAmount, cycle)
	}
	members := scope.Members()
	return payByUser[members[0].UserID], payByUser[members[1].UserID], nil
}

// findPrefill returns the entered figures of the reopened settlement, or else of the pair's latest.
// It returns nil if those were entered under another schedule or for another length of time.
func findPrefill(db *gorm.DB, scope membership.Scope, current draft) (*api.SettlementPrefill, error) {
	source := current.reopened
	if source == nil {
		latest, err := findLatest(db, scope)
		if err != nil || latest == nil || !latest.Schedule.Equal(scope.Household.Schedule) || !latest.hasLengthOf(current.period) {
			return nil, err
		}
		source = latest
	}
	in1, in2 := source.orderByMembers(scope, source.In1, source.In2)
	return &api.SettlementPrefill{
		Total:       source.Total,
		In1:         in1,
		In2:         in2,
		BudgetItems: toBudgetItemResponses(source.Settlement),
	}, nil
}
