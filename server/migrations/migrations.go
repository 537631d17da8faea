// Package migrations embeds the goose migrations that define the database schema.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
