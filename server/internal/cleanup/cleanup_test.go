package cleanup_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/cleanup"
)

// countRowsAfterCleanup creates rows of each kind, and deletes those that have expired after age.
func countRowsAfterCleanup(t *testing.T, age time.Duration) map[string]int64 {
	t.Helper()
	server := apitest.NewServer(t)
	server.NewClient().Post("/auth/password-reset", api.PasswordResetRequest{Email: server.SignUp("Mia").Email})

	require.NoError(t, cleanup.DeleteExpiredRows(t.Context(), server.DB, server.Clock.Now().Add(age)))

	rowCounts := map[string]int64{}
	for _, table := range []string{"sessions", "password_resets", "rate_limits"} {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
		rowCounts[table] = rowCount
	}
	return rowCounts
}

func TestDeleteExpiredRowsDeletesEachKind(t *testing.T) {
	t.Parallel()
	for table, rowCount := range countRowsAfterCleanup(t, 20*365*24*time.Hour) {
		assert.Zero(t, rowCount, table)
	}
}

func TestDeleteExpiredRowsKeepsValidRows(t *testing.T) {
	t.Parallel()
	for table, rowCount := range countRowsAfterCleanup(t, time.Minute) {
		assert.Positive(t, rowCount, table)
	}
}
