package paging

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzDecodedCursorSurvivesARoundTrip(f *testing.F) {
	validCursor, err := encodeCursor(Key{Time: time.Unix(1_800_000_000, 123_456_000).UTC(), ID: uuid.Max})
	require.NoError(f, err)
	for _, seed := range []string{validCursor, "", "e30", "bnVsbA", "not base64"} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, cursor string) {
		expected, err := decodeCursor(cursor)
		if err != nil {
			return
		}

		encoded, err := encodeCursor(expected)
		require.NoError(t, err)
		actual, err := decodeCursor(encoded)

		require.NoError(t, err)
		assert.Equal(t, expected.ID, actual.ID)
		assert.WithinDuration(t, expected.Time, actual.Time, 0)
	})
}
