package settlement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/period"
)

var (
	errIncomeRequired = apperror.New(api.ErrorCodeIncomeRequired, "Enter at least one income.").WithField("in1")
	errStale          = apperror.New(api.ErrorCodeSettlementStale, "hw1, hw2, pay1 or pay2 differs from the period's present figures")
)

// SettlePeriod confirms a period's settlement. Only the first confirmation counts: a later one
// returns the stored settlement, with created false.
func (s *Service) SettlePeriod(
	ctx context.Context, scope membership.Scope, periodID uuid.UUID, request api.SettleRequest,
) (response api.Settlement, created bool, err error) {
	err = membership.Transact(ctx, s.db, scope, func(tx *gorm.DB, lockedScope membership.Scope) error {
		scope = lockedScope
		now := s.clock.Now()
		if _, err := period.EnsureCurrent(tx, scope.Household, now); err != nil {
			return err
		}
		current, err := loadDraft(tx, scope, periodID)
		if err != nil {
			return err
		}
		if current.active != nil {
			response, err = loadResponse(tx, scope, *current.active)
			return err
		}

		if err := checkConfirmable(scope, current, request, now); err != nil {
			return err
		}
		row, err := buildSettlement(scope, current, request, now)
		if err != nil {
			return err
		}
		stored, err := storeSettlement(tx, scope, current, row)
		response, created = toResponse(scope, stored, &stored), true
		return err
	})
	if err != nil {
		return api.Settlement{}, false, err
	}
	if created {
		s.publishChange(ctx, scope, response.ID, api.ActivityKindSettlementConfirmed)
	}
	return response, created, nil
}

func checkConfirmable(scope membership.Scope, current draft, request api.SettleRequest, now time.Time) error {
	isCorrection := current.reopened != nil
	hasStarted := current.period.HasEnded(now) || !scope.Household.TimeZone.DateOf(now).Before(current.period.StartDate)
	switch {
	case !scope.Household.SplitEnabled:
		return errSplitDisabled
	case !hasStarted:
		return apperror.New(api.ErrorCodePeriodNotStarted, "the period can be settled from %s", current.period.StartDate)
	case request.In1+request.In2 == 0:
		return errIncomeRequired
	case request.Hw1 != current.figures.Hw1 || request.Hw2 != current.figures.Hw2:
		return errStale
	case !isCorrection && (request.Pay1 != current.figures.Pay1 || request.Pay2 != current.figures.Pay2):
		return errStale
	default:
		return nil
	}
}

func buildSettlement(scope membership.Scope, current draft, request api.SettleRequest, now time.Time) (model.Settlement, error) {
	budgetItems, err := parseBudgetItems(scope, request)
	if err != nil {
		return model.Settlement{}, err
	}
	members := scope.Members()
	row := model.Settlement{
		ID:          model.NewID(),
		HouseholdID: scope.Household.ID,
		PeriodID:    current.period.ID,
		State:       api.SettlementStateActive,
		User1ID:     &members[0].UserID,
		User2ID:     &members[1].UserID,
		Total:       request.Total,
		In1:         request.In1,
		In2:         request.In2,
		Pay1:        request.Pay1,
		Pay2:        request.Pay2,
		Hw1:         request.Hw1,
		Hw2:         request.Hw2,
		BudgetItems: budgetItems,
		Schedule:    scope.Household.Schedule,
		SettledBy:   &scope.Self.UserID,
		SettledAt:   now,
	}
	row.Share1, row.Share2 = CalculateShares(Figures{
		Total: row.Total, In1: row.In1, In2: row.In2, Pay1: row.Pay1, Pay2: row.Pay2, Hw1: row.Hw1, Hw2: row.Hw2,
	})
	if replaced := current.reopened; replaced != nil {
		paid1, paid2 := sumPayments(replaced.Settlement)
		row.PreviouslyPaid1, row.PreviouslyPaid2 = replaced.orderByMembers(scope, paid1, paid2)
		row.ReplacesSettlementID = &replaced.ID
		// The corrected figures still cover a period of the schedule that they were entered under.
		row.Schedule = replaced.Schedule
	}
	return row, nil
}

// storeSettlement closes the period and makes row the pair's latest settlement.
func storeSettlement(tx *gorm.DB, scope membership.Scope, current draft, row model.Settlement) (record, error) {
	now := row.SettledAt
	closed, err := closePeriod(tx, scope.Household, current, now)
	if err != nil {
		return record{}, err
	}
	// Only the latest settlement can be reopened, so a request about the previous one is cancelled.
	if err := cancelReopening(tx, scope, now, "reopen_requested_by IS NOT NULL"); err != nil {
		return record{}, err
	}
	if current.reopened != nil {
		if err := tx.Model(&current.reopened.Settlement).Update("state", api.SettlementStateReplaced).Error; err != nil {
			return record{}, fmt.Errorf("replace settlement %s: %w", current.reopened.ID, err)
		}
	}
	if err := tx.Create(&row).Error; err != nil {
		return record{}, fmt.Errorf("settle period %s: %w", row.PeriodID, err)
	}
	stored := record{
		Settlement:   row,
		StartDate:    closed.StartDate,
		EndDate:      closed.EndDate,
		DisplayStart: closed.DisplayStart,
		DisplayEnd:   closed.DisplayEnd,
	}
	return stored, recordActivity(tx, scope, stored, api.ActivityKindSettlementConfirmed, now)
}

func closePeriod(tx *gorm.DB, household model.Household, current draft, now time.Time) (closed model.Period, err error) {
	closed = current.period
	// A correction keeps the boundaries that the first confirmation set.
	if current.reopened == nil && !closed.HasEnded(now) {
		if closed, err = period.EndEarly(tx, household, closed, now); err != nil {
			return model.Period{}, err
		}
	}
	return closed, period.SetState(tx, closed.ID, api.PeriodStateSettled)
}
