package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/model"
)

func TestDeleteAccountLeavesNoEmailNameOrID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	ken.UpdateSettings(api.SettingsRequest{DisplayName: new("Kenneth Unique")})
	ken.SetEssentialCost(ken.UserID, 20_000)
	ken.SaveChoreType(uuid.New(), "Ironing", 120)
	ken.LogChore("Dishes", 1)
	ken.DeleteEntry(ken.LogChore("Trash", 1).ID).RequireStatus(http.StatusOK)
	settlement := ken.SettlePeriod(ken.GetHome().Period.ID, func(request *api.SettleRequest) {
		request.BudgetItems = &[]api.BudgetItem{{Label: "Rent", Amount: request.Total, PaidBy: &ken.UserID}}
	})
	ken.RequestReopen(settlement.ID).RequireStatus(http.StatusOK)
	requestResetCode(t, server, ken.Email)

	ken.DeleteAccount()

	dump := server.DumpDatabase()
	require.Contains(t, dump, mia.Email)
	for _, identifier := range []string{ken.Email, "Kenneth Unique", ken.UserID.String()} {
		assert.NotContains(t, dump, identifier)
	}
}

func TestDeleteAccountKeepsEntriesWithoutAuthor(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	entry := ken.LogChore("Dishes", 1)

	ken.DeleteAccount()

	entry.UserID = nil
	assert.Equal(t, []api.Entry{entry}, mia.GetHome().Entries)
	assert.Empty(t, mia.GetAccount().Household.FormerMembers)
}

func TestDeleteAccountAnonymisesActivity(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	ken.SaveChoreType(uuid.New(), "Ironing", 120)

	ken.DeleteAccount()

	choreCreated := mia.ListActivity()[1]
	require.Equal(t, api.ActivityKindChoreCreated, choreCreated.Kind)
	assert.Nil(t, choreCreated.ActorID)
}

func TestDeleteAccountAnonymisesHouseholdLeftEarlier(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, ken := server.CreatePairedHousehold()
	ken.LogChore("Dishes", 1)
	ken.LeaveHousehold()

	ken.DeleteAccount()

	assert.NotContains(t, server.DumpDatabase(), ken.UserID.String())
}

func TestDeleteAccountRevokesEverySession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.SignUp("Mia")
	tablet := server.SignIn(phone.Email)

	phone.DeleteAccount()

	tablet.Get("/account").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	assert.Equal(t, []uuid.UUID{phone.UserID}, server.Events.Take().AccessChangedUserIDs)
}

func TestDeleteAccountRequestsPhotoRemoval(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, photoVersion := server.SignUp("Mia"), uuid.New()
	require.NoError(t, server.DB.Model(&model.User{ID: mia.UserID}).Update("photo_version", photoVersion).Error)

	mia.DeleteAccount()

	assert.Equal(t, []uuid.UUID{photoVersion}, server.Events.Take().RemovedPhotoVersions)
}

func TestSimultaneousDeletionsRemoveHousehold(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	householdID := mia.LogChore("Dishes", 1).HouseholdID
	request := api.DeleteAccountRequest{Password: apitest.Password}

	responses := apitest.RunConcurrently(
		func() *apitest.Response { return mia.Delete("/account", request) },
		func() *apitest.Response { return ken.Delete("/account", request) },
	)

	assert.Equal(t, []int{http.StatusNoContent, http.StatusNoContent}, apitest.ListStatuses(responses))
	assert.NotContains(t, server.DumpDatabase(), householdID.String())
}
