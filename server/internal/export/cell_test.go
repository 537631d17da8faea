package export

import (
	"encoding/csv"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFormatTextEscapesWhatASpreadsheetWouldConvert(t *testing.T) {
	for _, text := range []string{"=2+3", "+1", "-dishes", "@SUM(A1)", "＝2+3", " =2+3", "\tdishes", "007", "1/2", "12:30"} {
		assert.Equal(t, "'"+text, formatText(text))
	}
}

func TestFormatTextKeepsOrdinaryText(t *testing.T) {
	for _, text := range []string{"", "Dishes", "皿洗い", "2nd floor", "Wash + dry", "Zoë 🧺"} {
		assert.Equal(t, text, formatText(text))
	}
}

func TestFormatAmountUsesMajorUnits(t *testing.T) {
	tests := []struct {
		amount         int64
		currencyDigits int
		expected       string
	}{
		{150, 0, "150"},
		{-500, 0, "-500"},
		{150, 2, "1.50"},
		{-5, 2, "-0.05"},
		{0, 2, "0.00"},
		{1234567, 3, "1234.567"},
		{9007199254740993, 2, "90071992547409.93"},
	}
	for _, test := range tests {
		assert.Equal(t, test.expected, formatAmount(test.amount, test.currencyDigits))
	}
}

func FuzzFormatTextNeverStartsAFormula(f *testing.F) {
	for _, seed := range []string{"Dishes", "=2+3", "\",=2+3", "a\n=2+3", "-1"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		var file strings.Builder
		require.NoError(t, csv.NewWriter(&file).WriteAll([][]string{{"first", formatText(text)}}))

		rows, err := csv.NewReader(strings.NewReader(file.String())).ReadAll()

		require.NoError(t, err)
		require.Len(t, rows, 1)
		assert.NotRegexp(t, `^[=+\-@\t]`, rows[0][1])
	})
}

func FuzzFormatAmountKeepsEveryDigit(f *testing.F) {
	f.Add(int64(-5), uint8(2))
	f.Fuzz(func(t *testing.T, amount int64, digitsSeed uint8) {
		cell := formatAmount(amount, int(digitsSeed%4))

		actual, err := strconv.ParseInt(strings.Replace(cell, ".", "", 1), 10, 64)

		require.NoError(t, err)
		assert.Equal(t, amount, actual)
	})
}
