package account

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// Sign-in normalizes the address that the app shows, which is the stored one.
func FuzzStoredEmailFindsItsAccountAgain(f *testing.F) {
	for _, seed := range []string{"mia@example.com", " Ｍｉａ＠Example.COM ", "İ@example.com", `"a b"@example.com`, "@"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		stored, err := parseEmail(input)
		if err != nil {
			return
		}

		assert.Equal(t, stored, NormalizeEmail(stored))
		assert.NotRegexp(t, `[\x00\r\n]`, stored, "the address is written to a mail header")
	})
}
