// Package localdb prepares the database of a development tool.
package localdb

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"evenkeep/server/internal/database"
)

// Prepare opens and migrates the database at url, after creating it if it is missing.
func Prepare(ctx context.Context, url string, maxConnectionCount int) (*gorm.DB, error) {
	db, err := database.Open(ctx, url, maxConnectionCount)
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && serverError.Code == pgerrcode.InvalidCatalogName {
		if err := createDatabase(ctx, url); err != nil {
			return nil, fmt.Errorf("create the database that DATABASE_URL names: %w", err)
		}
		db, err = database.Open(ctx, url, maxConnectionCount)
	}
	if err != nil {
		return nil, fmt.Errorf("start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:5432/evenkeep_dev: %w", err)
	}
	if err := database.Migrate(ctx, db); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	return db, nil
}

func createDatabase(ctx context.Context, url string) error {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return err
	}
	name := pgx.Identifier{connectionConfig.Database}.Sanitize()
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+name)
	return errors.Join(err, connection.Close(ctx))
}
