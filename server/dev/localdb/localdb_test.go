package localdb

import (
	"crypto/rand"
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/database"
)

func TestPrepareCreatesAndMigratesAMissingDatabase(t *testing.T) {
	server, err := pgx.ParseConfig(apitest.GetServerURL())
	require.NoError(t, err)
	urlPrefix := fmt.Sprintf("host='%s' port=%d user='%s' password='%s' dbname=", server.Host, server.Port, server.User, server.Password)
	name := "evenkeep_test_" + rand.Text()

	db, err := Prepare(t.Context(), urlPrefix+name, 2)

	require.NoError(t, err)
	assert.True(t, db.Migrator().HasTable("users"))
	require.NoError(t, database.Close(db))
	require.NoError(t, apitest.OpenDatabase(t, urlPrefix+"postgres").Exec(`DROP DATABASE "`+name+`" WITH (FORCE)`).Error)
}
