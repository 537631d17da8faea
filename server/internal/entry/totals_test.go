package entry_test

import (
	"math/rand/v2"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

// writeRandomEntries logs, edits and deletes entries across January and February.
func writeRandomEntries(client *apitest.Client, random *rand.Rand) {
	const entryCount, writeCount, dayCount = 4, 16, 30
	choreTypes := client.ListChoreTypes()
	entries := make([]api.Entry, entryCount)
	for index := range entries {
		entries[index] = client.LogChore("Dishes", 1)
	}
	for range writeCount {
		entry := entries[random.IntN(entryCount)]
		if random.IntN(4) == 0 {
			client.DeleteEntry(entry.ID).RequireStatus(http.StatusOK)
			continue
		}
		client.EditEntry(entry, func(request *api.EntryRequest) {
			request.ChoreTypeID = choreTypes[random.IntN(len(choreTypes))].ID
			request.Quantity = 1 + random.IntN(10)
			request.DoneAt = apitest.StartTime.AddDate(0, 0, random.IntN(dayCount))
		}).RequireStatus(http.StatusOK)
	}
}

func TestTotalsEqualEntriesAfterRandomWritesAndAccountDeletion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	server.SetTime("2027-02-20T00:00:00Z")
	random := rand.New(rand.NewPCG(1, 1))

	writeRandomEntries(mia, random)
	writeRandomEntries(ken, random)
	ken.DeleteAccount()

	const userID = "coalesce(user_id, '00000000-0000-0000-0000-000000000000')"
	for totalsQuery, entriesQuery := range map[string]string{
		"SELECT period_id, user_id, local_date, amount, entry_count FROM daily_totals": `
			SELECT period_id, ` + userID + `, local_date, sum(value_snapshot * quantity), count(*)
			FROM entries WHERE NOT deleted GROUP BY 1, 2, 3`,
		"SELECT period_id, user_id, chore_type_id, amount, quantity, entry_count FROM chore_totals": `
			SELECT period_id, ` + userID + `, chore_type_id, sum(value_snapshot * quantity), sum(quantity), count(*)
			FROM entries WHERE NOT deleted GROUP BY 1, 2, 3`,
		"SELECT period_id, user_id, amount, entry_count FROM period_totals": `
			SELECT period_id, ` + userID + `, sum(value_snapshot * quantity), count(*)
			FROM entries WHERE NOT deleted GROUP BY 1, 2`,
	} {
		assert.ElementsMatch(t, listRowTexts(t, server, entriesQuery), listRowTexts(t, server, totalsQuery), totalsQuery)
	}
}

func listRowTexts(t *testing.T, server *apitest.Server, query string) []string {
	t.Helper()
	var rows []string
	require.NoError(t, server.DB.Raw("SELECT result::text FROM ("+query+") result").Scan(&rows).Error)
	require.NotEmpty(t, rows)
	return rows
}
