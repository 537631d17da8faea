package shortcode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"evenkeep/server/internal/shortcode"
)

func FuzzNormalizeLeavesNoSeparatorOrLowerCase(f *testing.F) {
	for _, seed := range []string{"abc-def", "ＡＢＣー２３４", " k7m\u200b2qx\n", "\xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		assert.NotRegexp(t, `[a-zａ-ｚＡ-Ｚ０-９\s\p{Zs}\p{Pd}\p{Cf}]`, shortcode.Normalize(input))
	})
}
