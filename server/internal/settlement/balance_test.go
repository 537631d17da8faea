package settlement

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"evenkeep/server/internal/model"
)

// drawSettlement returns a settlement whose Total is made of zero or more budget items.
func drawSettlement(t *rapid.T) model.Settlement {
	figures := drawFigures(t)
	row := model.Settlement{User1ID: new(uuid.UUID{1}), User2ID: new(uuid.UUID{2}), Total: figures.Total}
	row.Share1, row.Share2 = CalculateShares(figures)

	remainder := row.Total
	for itemCount := rapid.IntRange(0, 3).Draw(t, "itemCount"); itemCount > 0; itemCount-- {
		item := model.BudgetItem{Amount: remainder, PayerIndex: rapid.SampledFrom([]*int{new(0), new(1), nil}).Draw(t, "payerIndex")}
		if itemCount > 1 {
			item.Amount = rapid.Int64Range(0, remainder).Draw(t, "amount")
		}
		remainder -= item.Amount
		row.BudgetItems = append(row.BudgetItems, item)
	}
	return row
}

// payAtRandom lets each partner pay their part of row or not. It adds the money that leaves each
// partner's account to debits.
func payAtRandom(t *rapid.T, row *model.Settlement, debits *[2]int64) {
	transfer := findTransfer(*row)
	for memberIndex, amount := range calculateBalance(*row).outstanding {
		if !rapid.Bool().Draw(t, "pays") {
			continue
		}
		setPaidAt(row, memberIndex == 0, new(time.Unix(0, 0)))
		if transfer == nil {
			debits[memberIndex] += amount
			continue
		}
		senderIndex := 0
		if transfer.FromUserID == row.User2ID {
			senderIndex = 1
		}
		debits[senderIndex] += transfer.Amount
		debits[1-senderIndex] -= transfer.Amount
		return
	}
}

// drawCorrectedSettlement returns the last of a chain of corrections, and all that was paid before it.
func drawCorrectedSettlement(t *rapid.T) (row model.Settlement, debits [2]int64) {
	row = drawSettlement(t)
	for range rapid.IntRange(0, 5).Draw(t, "correctionCount") {
		payAtRandom(t, &row, &debits)
		replacement := drawSettlement(t)
		replacement.PreviouslyPaid1, replacement.PreviouslyPaid2 = sumPayments(row)
		row = replacement
	}
	return row, debits
}

func TestOutstandingAmountsSumToTheJointAmount(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		row := drawSettlement(t)
		expectedSum := row.Total
		for _, item := range row.BudgetItems {
			if item.PayerIndex != nil {
				expectedSum -= item.Amount
			}
		}

		outstanding := calculateBalance(row).outstanding

		assert.Equal(t, expectedSum, outstanding[0]+outstanding[1])
	})
}

func TestEachPartnerEndsUpPayingTheirShareThroughRepeatedCorrections(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		row, debits := drawCorrectedSettlement(t)

		amounts := calculateBalance(row)

		assert.Equal(t, row.Share1, debits[0]+amounts.itemsPaid[0]+amounts.outstanding[0])
		assert.Equal(t, row.Share2, debits[1]+amounts.itemsPaid[1]+amounts.outstanding[1])
	})
}

func TestTransferClearsBothOutstandingAmounts(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		row, _ := drawCorrectedSettlement(t)
		outstanding := calculateBalance(row).outstanding

		transfer := findTransfer(row)

		if transfer != nil {
			outstandingByUser := map[uuid.UUID]int64{*row.User1ID: outstanding[0], *row.User2ID: outstanding[1]}
			assert.Positive(t, transfer.Amount)
			assert.Equal(t, transfer.Amount, outstandingByUser[*transfer.FromUserID])
			assert.Equal(t, -transfer.Amount, outstandingByUser[*transfer.ToUserID])
		}
	})
}
