package database_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/database"
)

func TestCommitOnALostConnectionIsUnavailable(t *testing.T) {
	t.Parallel()
	tx := apitest.OpenDatabase(t, apitest.CreateEmptyDatabase(t)).Begin()
	require.Error(t, tx.Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error)

	err := tx.Commit().Error

	assert.True(t, database.IsUnavailable(err), "error: %v", err)
}

func TestCommitAfterTheContextEndedIsUnavailable(t *testing.T) {
	t.Parallel()
	db := apitest.OpenDatabase(t, apitest.CreateEmptyDatabase(t))
	pool, err := db.DB()
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	tx := db.WithContext(ctx).Begin()
	cancel()
	apitest.WaitUntil(t, func() bool { return pool.Stats().InUse == 0 })

	err = tx.Commit().Error

	assert.True(t, database.IsUnavailable(err), "error: %v", err)
}
