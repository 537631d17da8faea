package period

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

// SumEarnings returns each current member's chore earnings in a period, by member index. A former
// member's entries count toward nobody. Home, Graphs and Settle all take their figures from it.
func SumEarnings(db *gorm.DB, scope membership.Scope, periodID uuid.UUID) ([]api.MemberAmount, error) {
	var totals []api.MemberAmount
	err := db.Model(&model.DailyTotal{}).
		Select("user_id, sum(amount)::bigint AS amount").
		Where("household_id = ? AND period_id = ?", scope.Household.ID, periodID).
		Group("user_id").
		Find(&totals).Error
	if err != nil {
		return nil, fmt.Errorf("sum earnings of period %s: %w", periodID, err)
	}

	amountsByUser := make(map[uuid.UUID]int64, len(totals))
	for _, total := range totals {
		amountsByUser[total.UserID] = total.Amount
	}
	var earnings []api.MemberAmount
	for _, member := range scope.Members() {
		earnings = append(earnings, api.MemberAmount{UserID: member.UserID, Amount: amountsByUser[member.UserID]})
	}
	return earnings, nil
}
