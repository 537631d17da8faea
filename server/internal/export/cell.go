package export

import (
	"math/big"
	"regexp"
	"time"

	"evenkeep/server/internal/model"
)

// timeLayout is one that spreadsheets read as a date and time in every locale.
const timeLayout = "2006-01-02 15:04"

// convertibleTextPattern matches text that a spreadsheet would not keep as text: the start of a
// formula, also in its full-width form, or digits that read as a number, date or time.
var convertibleTextPattern = regexp.MustCompile(`^\s*[=+\-@＝＋－＠]|^[\t\r]|^[\d\s.,:/%-]+$`)

// formatText returns a user's text so that a spreadsheet shows it and never evaluates it.
func formatText(text string) string {
	if convertibleTextPattern.MatchString(text) {
		return "'" + text
	}
	return text
}

// formatAmount returns an amount of minor units as a plain number of major units, such as -12.50.
func formatAmount(amount int64, currencyDigits int) string {
	minorUnitsPerMajor := new(big.Int).Exp(big.NewInt(10), big.NewInt(int64(currencyDigits)), nil)
	return new(big.Rat).SetFrac(big.NewInt(amount), minorUnitsPerMajor).FloatString(currencyDigits)
}

// formatTime returns the wall-clock time of instant in zone, or an empty cell for nil.
func formatTime(instant *time.Time, zone model.TimeZone) string {
	if instant == nil {
		return ""
	}
	return instant.In(zone.Location()).Format(timeLayout)
}
