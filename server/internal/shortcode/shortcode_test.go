package shortcode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/internal/shortcode"
)

func TestNormalizeAcceptsTypedAndPastedForms(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"k7m2qx", " K7M 2QX ", "K7M-2QX", "K7M–2QX", "Ｋ７Ｍ　２ｑｘ", "Ｋ７Ｍー２ＱＸ", "\u200eK7M2QX\n"} {
		assert.Equal(t, "K7M2QX", shortcode.Normalize(input), input)
	}
}

func TestGenerateDrawsFromAlphabet(t *testing.T) {
	t.Parallel()
	code, err := shortcode.Generate("AB")

	require.NoError(t, err)
	assert.Regexp(t, "^[AB]{6}$", code)
}
