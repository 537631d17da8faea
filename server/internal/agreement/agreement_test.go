package agreement_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func acceptAgreement(client *apitest.Client, agreement api.Agreement) *apitest.Response {
	return client.Post("/agreements/"+agreement.ID.String()+"/agree", nil)
}

func setDishesValue(client *apitest.Client, unitValue int64) {
	client.SaveChoreType(client.GetChoreType("Dishes").ID, "Dishes", unitValue)
}

func getOnlyAgreement(t *testing.T, client *apitest.Client) api.Agreement {
	t.Helper()
	agreements := client.ListAgreements()
	require.Len(t, agreements, 1)
	return agreements[0]
}

func TestValueChangeWaitsWithOldAndNewValue(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()

	setDishesValue(mia, 200)

	actual := getOnlyAgreement(t, ken)
	assert.Equal(t, api.Agreement{
		ID: actual.ID, CreatedAt: actual.CreatedAt, Kind: api.AgreementKindChoreChanged, ProposedBy: mia.UserID,
		ChoreTypeID: new(ken.GetChoreType("Dishes").ID), ChoreName: new("Dishes"),
		PreviousAmount: new(int64(100)), Amount: 200, PreviousNote: new(""), Note: new(""),
	}, actual)
}

func TestChangeAppliesBeforeAgreement(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()

	setDishesValue(mia, 200)

	assert.EqualValues(t, 200, ken.LogChore("Dishes", 1).ValueSnapshot)
}

func TestChangesNotifyPartner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()

	setDishesValue(mia, 200)
	mia.SetEssentialCost(mia.UserID, 20_000)

	pushes := server.Events.Take().Pushes()
	require.Len(t, pushes, 2)
	assert.Equal(t, []any{api.PushKindChoreChanged, "Dishes", &ken.UserID}, []any{pushes[0].PushKind, pushes[0].ChoreName, pushes[0].PartnerID})
	assert.Equal(t, api.PushKindCostChanged, pushes[1].PushKind)
}

func TestNoteChangeWaits(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	request := api.ChoreTypeRequest{Name: "Dishes", UnitValue: 100, Note: "Drying included", Active: true}

	mia.Put("/chore-types/"+mia.GetChoreType("Dishes").ID.String(), request).RequireStatus(http.StatusOK)

	assert.Equal(t, new("Drying included"), getOnlyAgreement(t, ken).Note)
}

func TestRenameNeedsNoAgreement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()

	mia.SaveChoreType(mia.GetChoreType("Dishes").ID, "Pots", 100)

	assert.Empty(t, ken.ListAgreements())
	assert.Empty(t, server.Events.Take().Pushes())
}

func TestNewChoreStaysNewUntilAgreed(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	ironing := mia.SaveChoreType(uuid.New(), "Ironing", 120)

	mia.SaveChoreType(ironing.ID, "Ironing", 0)

	actual := getOnlyAgreement(t, ken)
	assert.Equal(t, api.AgreementKindChoreCreated, actual.Kind)
	assert.Nil(t, actual.PreviousAmount)
}

func TestCostChangeWaitsForOtherPartner(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()

	mia.SetEssentialCost(ken.UserID, 20_000)

	actual := getOnlyAgreement(t, ken)
	assert.Equal(t, api.Agreement{
		ID: actual.ID, CreatedAt: actual.CreatedAt, Kind: api.AgreementKindCostChanged, ProposedBy: mia.UserID,
		CostUserID: &ken.UserID, PreviousAmount: new(int64(0)), Amount: 20_000,
	}, actual)
}

func TestLoneMemberNeedsNoAgreement(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	setDishesValue(mia, 200)
	mia.SetEssentialCost(mia.UserID, 20_000)

	assert.Empty(t, mia.ListAgreements())
}

func TestPreviousValueIsLastAgreedValue(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	setDishesValue(mia, 150)
	acceptAgreement(ken, getOnlyAgreement(t, ken)).RequireStatus(http.StatusNoContent)

	setDishesValue(mia, 500)
	setDishesValue(mia, 400)

	assert.Equal(t, new(int64(150)), getOnlyAgreement(t, ken).PreviousAmount)
}

func TestChangingBackClearsAgreement(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	setDishesValue(mia, 200)

	setDishesValue(ken, 100)

	assert.Empty(t, mia.ListAgreements())
}

func TestCounterproposalWaitsForFirstPartner(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	setDishesValue(mia, 200)

	setDishesValue(ken, 150)

	assert.Equal(t, ken.UserID, getOnlyAgreement(t, mia).ProposedBy)
}

func TestAgreeingTwiceIsRecordedOnce(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	setDishesValue(mia, 200)
	pending := getOnlyAgreement(t, ken)

	acceptAgreement(ken, pending).RequireStatus(http.StatusNoContent)
	acceptAgreement(ken, pending).RequireStatus(http.StatusNoContent)

	assert.Empty(t, mia.ListAgreements())
	assert.Equal(t, []api.ActivityKind{api.ActivityKindChangeAgreed, api.ActivityKindChoreChanged}, mia.ListActivityKinds()[:2])
}

func TestAgreeRejectsOwnChange(t *testing.T) {
	t.Parallel()
	mia, _ := apitest.NewServer(t).CreatePairedHousehold()
	setDishesValue(mia, 200)

	acceptAgreement(mia, getOnlyAgreement(t, mia)).RequireError(http.StatusForbidden, api.ErrorCodeOwnAction)
}

func TestAgreeRejectsOutdatedChange(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	setDishesValue(mia, 200)
	outdated := getOnlyAgreement(t, ken)
	setDishesValue(mia, 900)

	acceptAgreement(ken, outdated).RequireError(http.StatusConflict, api.ErrorCodeAgreementOutdated)
}

func TestAgreementIsHiddenOnlyWhileChoreIsRemoved(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	setDishesValue(mia, 900)
	id := mia.LogChore("Dishes", 1).ChoreTypeID

	mia.RemoveChoreType(id)
	require.Empty(t, ken.ListAgreements())
	mia.Post("/chore-types/"+id.String()+"/restore", nil).RequireStatus(http.StatusOK)

	assert.Len(t, ken.ListAgreements(), 1)
}
