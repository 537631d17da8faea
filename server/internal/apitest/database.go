package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"evenkeep/server/internal/database"
	"evenkeep/server/migrations"
)

const (
	defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres"
	maxConnectionCount = 6
)

// GetServerURL returns the connection string of a role that may create databases.
func GetServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

// CreateDatabase returns the URL of a new, migrated database on the server at DATABASE_URL, or on
// the local server. It is dropped after the test, unless the test fails.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, migrator{})
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

func createDatabase(t testing.TB, migrator pgtestdb.Migrator) string {
	t.Helper()
	server, err := pgx.ParseConfig(GetServerURL())
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		Host:       server.Host,
		Port:       strconv.Itoa(int(server.Port)),
		User:       server.User,
		Password:   server.Password,
		// The database that DATABASE_URL names may not exist yet.
		Database:                  "postgres",
		Options:                   "sslmode=disable&synchronous_commit=off",
		ForceTerminateConnections: true,
	}, migrator).URL()
}

// OpenDatabase opens url as the server does, until the test ends.
func OpenDatabase(t testing.TB, url string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), url, maxConnectionCount)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// migrator prepares the template that pgtestdb copies for each test.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	db, err := database.Open(ctx, config.URL(), maxConnectionCount)
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}

// DumpDatabase returns every row of every table as text.
func (s *Server) DumpDatabase() string {
	s.t.Helper()
	var tableNames []string
	require.NoError(s.t, s.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1").Scan(&tableNames).Error)
	var dump strings.Builder
	for _, tableName := range tableNames {
		var rows []string
		require.NoError(s.t, s.DB.Table(tableName+" AS dumped").Order("1").Pluck("dumped::text", &rows).Error)
		for _, row := range rows {
			dump.WriteString(tableName + " " + row + "\n")
		}
	}
	return dump.String()
}
