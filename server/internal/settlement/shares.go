package settlement

import (
	"math/big"

	"cloud.google.com/go/civil"

	"evenkeep/server/api"
	"evenkeep/server/internal/model"
)

// averageMonthCentidays is the average month of 30.44 days, in hundredths of a day.
const averageMonthCentidays = 3044

// Figures are the inputs of the share formula, in the currency's minor unit. The suffix names
// the partner: In is take-home income, Pay is essential costs and Hw is chore earnings.
type Figures struct {
	Total      int64
	In1, In2   int64
	Pay1, Pay2 int64
	Hw1, Hw2   int64
}

// CalculateShares returns each partner's share of figures.Total. It evaluates
//
//	Total·In1/(In1+In2) + (Pay2−Pay1)/2 + (Hw2−Hw1)/2
//
// exactly and rounds once. share2 is the remainder, so the two always sum to Total.
// In1+In2 must be positive.
func CalculateShares(figures Figures) (share1, share2 int64) {
	exactShare := big.NewRat(figures.In1, figures.In1+figures.In2)
	exactShare.Mul(exactShare, big.NewRat(figures.Total, 1))
	exactShare.Add(exactShare, big.NewRat(figures.Pay2-figures.Pay1, 2))
	exactShare.Add(exactShare, big.NewRat(figures.Hw2-figures.Hw1, 2))

	share1 = roundHalfAwayFromZero(exactShare)
	return share1, figures.Total - share1
}

// calculatePay returns the essential cost that applies to a period. It counts the cycle's dates and
// not its instants, so settling early does not change it.
func calculatePay(monthlyAmount int64, cycle model.Period) int64 {
	if cycle.PeriodType == api.PeriodTypeMonthly && spansOneMonth(cycle.StartDate, cycle.EndDate) {
		return monthlyAmount
	}
	return scaleMonthlyAmount(monthlyAmount, countDays(cycle.StartDate, cycle.EndDate))
}

// spansOneMonth reports whether the inclusive dates cover exactly one calendar month.
func spansOneMonth(start, end civil.Date) bool {
	return end.AddDays(1).AddMonths(-1) == start
}

// countDays returns the number of days from start to end, inclusive.
func countDays(start, end civil.Date) int {
	return end.DaysSince(start) + 1
}

// scaleMonthlyAmount returns monthlyAmount × dayCount / 30.44, rounded.
func scaleMonthlyAmount(monthlyAmount int64, dayCount int) int64 {
	return roundHalfAwayFromZero(big.NewRat(monthlyAmount*int64(dayCount)*100, averageMonthCentidays))
}

func roundHalfAwayFromZero(value *big.Rat) int64 {
	shifted := new(big.Rat).Add(value, big.NewRat(int64(value.Sign()), 2))
	// Quo truncates toward zero.
	return new(big.Int).Quo(shifted.Num(), shifted.Denom()).Int64()
}
