// Package shortcode generates and reads the six-character codes that people type.
package shortcode

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Length is the number of characters in a code.
const Length = 6

// prolongedSoundMark is what the hyphen key gives on a Japanese keyboard.
const prolongedSoundMark = 'ー'

// Generate returns a code drawn uniformly from alphabet, which must be ASCII.
func Generate(alphabet string) (string, error) {
	code := make([]byte, Length)
	for index := range code {
		alphabetIndex, err := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		if err != nil {
			return "", fmt.Errorf("generate code: %w", err)
		}
		code[index] = alphabet[alphabetIndex.Int64()]
	}
	return string(code), nil
}

// Normalize returns input in upper case and half width, without spaces, dashes or the invisible
// characters that pasted text can carry.
func Normalize(input string) string {
	return strings.Map(func(character rune) rune {
		if character == prolongedSoundMark || unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, norm.NFKC.String(input))
}
