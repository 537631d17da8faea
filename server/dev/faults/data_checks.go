package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"os"
	"slices"

	"github.com/jackc/pgx/v5"

	"evenkeep/server/api"
	"evenkeep/server/dev/deployment"
)

const restoredDatabaseName = "evenkeep_restored"

func (s *suite) checkStoredData(ctx context.Context) error {
	if err := s.workload.finish(); err != nil {
		return err
	}
	fmt.Printf("     %d entries, %d settlements\n", len(s.workload.entryIDs), len(s.workload.settlementIDs))
	return s.checkDatabase(ctx, databaseName)
}

func (s *suite) checkDatabase(ctx context.Context, name string) error {
	const unmatchedIDs = "SELECT id FROM %s stored FULL JOIN unnest($1::uuid[]) acknowledged (id) USING (id) " +
		"WHERE stored.id IS NULL OR acknowledged.id IS NULL"
	return errors.Join(
		s.expectNoRows(ctx, name, "entries are lost or unacknowledged", fmt.Sprintf(unmatchedIDs, "entries"), s.workload.entryIDs),
		s.expectNoRows(ctx, name, "settlements are lost or unacknowledged", fmt.Sprintf(unmatchedIDs, "settlements"),
			slices.Collect(maps.Keys(s.workload.settlementIDs))),
		s.expectNoRows(ctx, name, "periods are settled twice", "SELECT period_id FROM settlements GROUP BY 1 HAVING count(*) > 1"),
		// Entries are matched by their time and summed afresh, so a wrong period_id or total shows too.
		s.expectNoRows(ctx, name, "settlements differ from their period's entries", `
			SELECT s.id FROM settlements s
			JOIN periods p ON p.id = s.period_id
			LEFT JOIN entries e ON e.household_id = p.household_id AND e.done_at >= p.starts_at AND e.done_at < p.ends_at
			GROUP BY s.id
			HAVING s.hw1 <> coalesce(sum(e.value_snapshot * e.quantity) FILTER (WHERE e.user_id = s.user1_id), 0)
			    OR s.hw2 <> coalesce(sum(e.value_snapshot * e.quantity) FILTER (WHERE e.user_id = s.user2_id), 0)
			    OR s.share1 + s.share2 <> s.total`),
	)
}

// checkRestore uses a session from before the backup to log a chore and settle.
func (s *suite) checkRestore(ctx context.Context) error {
	if err := s.postgres.copyDatabase(ctx, databaseName, restoredDatabaseName); err != nil {
		return err
	}
	restored := s.addInstance(restoredDatabaseName)
	if err := deployment.StartInstances(ctx, restored); err != nil {
		return err
	}
	member := s.couple.members[0].PinTo(restored)
	entry, err := deployment.Call[api.Entry](ctx, member, http.MethodPost, "/entries", s.couple.buildEntryRequest())
	if err != nil {
		return err
	}
	s.workload.recordEntry(entry.ID)
	if err := s.workload.settle(ctx, s.couple, member); err != nil {
		return err
	}
	return s.checkDatabase(ctx, restoredDatabaseName)
}

func (s *suite) checkLogs(context.Context) error {
	// Every JWT begins with the same encoded header.
	jwtPrefix := s.couple.members[0].Token[:20]
	for _, server := range s.Instances {
		content, err := os.ReadFile(server.LogPath)
		if err != nil {
			return err
		}
		for _, secret := range []string{emailDomain, password, pushTokenPrefix, jwtPrefix, s.JWTSecret} {
			if bytes.Contains(content, []byte(secret)) {
				return fmt.Errorf("%s contains %q", server.LogPath, secret)
			}
		}
	}
	return nil
}

// expectNoRows reports the rows of query, each of which is a violation.
func (s *suite) expectNoRows(ctx context.Context, databaseName, violation, query string, arguments ...any) error {
	connection, err := pgx.Connect(ctx, s.postgres.getURL(databaseName))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	var rowCount int
	if err := connection.QueryRow(ctx, "SELECT count(*) FROM ("+query+") violations", arguments...).Scan(&rowCount); err != nil {
		return fmt.Errorf("check whether %s: %w", violation, err)
	}
	if rowCount > 0 {
		return fmt.Errorf("%d %s", rowCount, violation)
	}
	return nil
}
