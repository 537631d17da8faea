package settings

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"evenkeep/server/api"
	"evenkeep/server/internal/activity"
	"evenkeep/server/internal/agreement"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

// maxMonthlyAmount is the contract's limit on an amount, applied to a sum of items.
const maxMonthlyAmount = 100_000_000

// saveEssentialCost stores either member's cost, and asks for agreement if its amount changed.
// field is the path of cost in the request.
func saveEssentialCost(tx *gorm.DB, scope membership.Scope, cost api.EssentialCost, field string, now time.Time) (amountChanged bool, err error) {
	if !slices.ContainsFunc(scope.Members(), func(member model.Membership) bool { return member.UserID == cost.UserID }) {
		return false, apperror.NotFound("member")
	}
	amount := calculateMonthlyAmount(cost)
	if amount > maxMonthlyAmount {
		return false, apperror.Invalid(field+".items", "must sum to at most %d", maxMonthlyAmount)
	}

	var stored model.EssentialCost
	if err := tx.Find(&stored, "household_id = ? AND user_id = ?", scope.Household.ID, cost.UserID).Error; err != nil {
		return false, fmt.Errorf("load essential cost of user %s: %w", cost.UserID, err)
	}
	saved := model.EssentialCost{HouseholdID: scope.Household.ID, UserID: cost.UserID, MonthlyAmount: amount, Items: cost.Items}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&saved).Error; err != nil {
		return false, fmt.Errorf("save essential cost of user %s: %w", cost.UserID, err)
	}
	if amount == stored.MonthlyAmount {
		return false, nil
	}

	err = activity.Record(tx, scope, now, model.Activity{
		Kind:          api.ActivityKindCostChanged,
		SubjectUserID: &cost.UserID,
		Before:        api.ActivityValues{Amount: &stored.MonthlyAmount},
		After:         api.ActivityValues{Amount: &amount},
	})
	if err != nil {
		return false, err
	}
	return true, agreement.Propose(tx, scope, now, agreement.Proposal{
		Kind:      api.AgreementKindCostChanged,
		SubjectID: cost.UserID,
		Previous:  agreement.Terms{Amount: stored.MonthlyAmount},
		Next:      agreement.Terms{Amount: amount},
	})
}

func calculateMonthlyAmount(cost api.EssentialCost) int64 {
	if len(cost.Items) == 0 {
		return cost.MonthlyAmount
	}
	var sum int64
	for _, item := range cost.Items {
		sum += item.Amount
	}
	return sum
}
