package period

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/database"
	"evenkeep/server/internal/membership"
)

// SumEarnings returns each current member's chore earnings in a period, by member index. A former
// member's entries count toward nobody. Home, Graphs and Settle all take their figures from it.
func SumEarnings(db *gorm.DB, scope membership.Scope, periodID uuid.UUID) ([]api.MemberAmount, error) {
	totals, err := database.FindRows[api.MemberAmount](db.Raw(
		"SELECT user_id, amount FROM period_totals WHERE household_id = ? AND period_id = ?", scope.Household.ID, periodID))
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
