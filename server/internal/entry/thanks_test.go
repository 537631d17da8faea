package entry_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func thankEntry(client *apitest.Client, entry api.Entry) *apitest.Response {
	return client.Post("/entries/"+entry.ID.String()+"/thanks", nil)
}

func TestThanksChangesOnlyThanked(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	entry := mia.LogChore("Dishes", 1)
	expectedHome := mia.GetHome()

	thankEntry(ken, entry).RequireStatus(http.StatusOK)

	expectedHome.Entries[0].Thanked = true
	assert.Equal(t, expectedHome, mia.GetHome())
}

func TestRepeatedThanksSendsOnePush(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	entry := mia.LogChore("Dishes", 1)
	server.Events.Take()

	thankEntry(ken, entry).RequireStatus(http.StatusOK)
	thankEntry(ken, entry).RequireStatus(http.StatusOK)

	pushes := server.Events.Take().Pushes()
	require.Len(t, pushes, 1)
	assert.Equal(t, []any{api.PushKindThanks, &mia.UserID}, []any{pushes[0].PushKind, pushes[0].PartnerID})
}

func TestThanksSurvivesEdit(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	entry := mia.LogChore("Dishes", 1)
	thankEntry(ken, entry).RequireStatus(http.StatusOK)

	mia.EditEntry(entry, setQuantity(3)).RequireStatus(http.StatusOK)

	assert.True(t, mia.GetEntry(entry.ID).Thanked)
}

func TestThanksIsAllowedInSettledPeriod(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	entry := mia.LogChore("Dishes", 1)
	mia.SettlePeriod(entry.PeriodID)

	thankEntry(ken, entry).RequireStatus(http.StatusOK)
}

func TestThanksRejectsOwnEntry(t *testing.T) {
	t.Parallel()
	mia, _ := apitest.NewServer(t).CreatePairedHousehold()

	thankEntry(mia, mia.LogChore("Dishes", 1)).RequireError(http.StatusForbidden, api.ErrorCodeOwnAction)
}

func TestThanksRejectsFormerMemberEntry(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	entry := ken.LogChore("Dishes", 1)
	ken.LeaveHousehold()

	thankEntry(mia, entry).RequireError(http.StatusConflict, api.ErrorCodePartnerRequired)
}
