package settlement

import (
	"encoding/json"
	"math/big"
	"os"
	"path/filepath"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"evenkeep/server/api"
	"evenkeep/server/internal/model"
)

const maxInputAmount = 100_000_000

func loadVectors[Vector any](t *testing.T, fileName string) []Vector {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "..", "testdata", fileName))
	require.NoError(t, err)
	var vectors []Vector
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	return vectors
}

func drawFigures(t *rapid.T) Figures {
	in1 := rapid.Int64Range(0, maxInputAmount).Draw(t, "in1")
	return Figures{
		Total: rapid.Int64Range(1, maxInputAmount).Draw(t, "total"),
		In1:   in1,
		In2:   rapid.Int64Range(max(0, 1-in1), maxInputAmount).Draw(t, "in2"),
		Pay1:  rapid.Int64Range(0, 10*maxInputAmount).Draw(t, "pay1"),
		Pay2:  rapid.Int64Range(0, 10*maxInputAmount).Draw(t, "pay2"),
		Hw1:   rapid.Int64Range(0, 10_000*maxInputAmount).Draw(t, "hw1"),
		Hw2:   rapid.Int64Range(0, 10_000*maxInputAmount).Draw(t, "hw2"),
	}
}

func TestCalculateSharesMatchesVectors(t *testing.T) {
	type vector struct {
		Name     string
		Input    Figures
		Expected struct{ Share1, Share2 int64 }
	}
	for _, test := range loadVectors[vector](t, "shares.json") {
		t.Run(test.Name, func(t *testing.T) {
			share1, share2 := CalculateShares(test.Input)

			assert.Equal(t, test.Expected.Share1, share1)
			assert.Equal(t, test.Expected.Share2, share2)
		})
	}
}

func TestSharesSumToTotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		figures := drawFigures(t)

		share1, share2 := CalculateShares(figures)

		assert.Equal(t, figures.Total, share1+share2)
	})
}

func TestShareOfPartner2IsWithinHalfAUnitOfTheMirroredFormula(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		figures := drawFigures(t)
		exactShare2 := big.NewRat(figures.Total*figures.In2, figures.In1+figures.In2)
		exactShare2.Add(exactShare2, big.NewRat(figures.Pay1-figures.Pay2+figures.Hw1-figures.Hw2, 2))

		_, share2 := CalculateShares(figures)

		difference := new(big.Rat).Sub(big.NewRat(share2, 1), exactShare2)
		assert.LessOrEqual(t, difference.Abs(difference).Cmp(big.NewRat(1, 2)), 0)
	})
}

func TestChoreLowersItsAuthorsShareByHalfItsValue(t *testing.T) {
	figures := Figures{Total: 200_000, In1: 300_000, In2: 200_000}
	shareBefore, _ := CalculateShares(figures)
	figures.Hw1 += 300

	shareAfter, _ := CalculateShares(figures)

	assert.Equal(t, shareBefore-150, shareAfter)
}

func TestScaleMonthlyAmountMatchesVectors(t *testing.T) {
	type vector struct {
		MonthlyAmount int64
		DayCount      int
		Expected      int64
	}
	for _, test := range loadVectors[vector](t, "essential-costs.json") {
		assert.Equal(t, test.Expected, scaleMonthlyAmount(test.MonthlyAmount, test.DayCount), "%+v", test)
	}
}

func TestCalculatePayScalesAllButAnExactMonth(t *testing.T) {
	tests := []struct {
		name       string
		periodType api.PeriodType
		start, end string
		expected   int64
	}{
		{"calendar month", api.PeriodTypeMonthly, "2027-01-01", "2027-01-31", 30_440},
		{"February", api.PeriodTypeMonthly, "2027-02-01", "2027-02-28", 30_440},
		{"month across the year", api.PeriodTypeMonthly, "2026-12-25", "2027-01-24", 30_440},
		{"month shortened by a new start day", api.PeriodTypeMonthly, "2027-01-01", "2027-01-24", 24_000},
		{"month lengthened by a new start day", api.PeriodTypeMonthly, "2027-01-01", "2027-02-04", 35_000},
		{"start day that the next month lacks", api.PeriodTypeMonthly, "2027-01-31", "2027-03-02", 31_000},
		{"days that happen to fill a month", api.PeriodTypeDays, "2027-01-01", "2027-01-31", 31_000},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			start, err := civil.ParseDate(test.start)
			require.NoError(t, err)
			end, err := civil.ParseDate(test.end)
			require.NoError(t, err)

			actual := calculatePay(30_440, model.Period{PeriodType: test.periodType, StartDate: start, EndDate: end})

			assert.Equal(t, test.expected, actual)
		})
	}
}
