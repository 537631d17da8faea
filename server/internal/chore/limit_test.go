package chore_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

// createHouseholdAtLimit returns the member of a household that lists 200 chore types.
func createHouseholdAtLimit(t *testing.T) *apitest.Client {
	t.Helper()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	require.NoError(t, server.DB.Exec(`
		INSERT INTO chore_types SELECT gen_random_uuid(), id, 'Generated', 0, '', 'bed', NULL, true, 'listed', 5, 1, now()
		FROM households, generate_series(1, 194)`).Error)
	mia.SaveChoreType(uuid.New(), "Number 200", 0)
	return mia
}

func TestNewChoreTypeIsRejectedAtLimit(t *testing.T) {
	t.Parallel()
	mia := createHouseholdAtLimit(t)

	response := sendChoreType(mia, uuid.New(), api.ChoreTypeRequest{Name: "Number 201"})

	response.RequireError(http.StatusConflict, api.ErrorCodeChoreLimitReached)
}

func TestEditIsAcceptedAtLimit(t *testing.T) {
	t.Parallel()
	mia := createHouseholdAtLimit(t)

	sendChoreType(mia, mia.GetChoreType("Dishes").ID, api.ChoreTypeRequest{Name: "Pots"}).RequireStatus(http.StatusOK)
}

func TestArchivedTypeDoesNotCountTowardLimit(t *testing.T) {
	t.Parallel()
	mia := createHouseholdAtLimit(t)
	mia.RemoveChoreType(mia.LogChore("Dishes", 1).ChoreTypeID)

	sendChoreType(mia, uuid.New(), api.ChoreTypeRequest{Name: "Ironing"}).RequireStatus(http.StatusOK)
}

func TestRestoreIsRejectedAtLimit(t *testing.T) {
	t.Parallel()
	mia := createHouseholdAtLimit(t)
	archivedID := mia.LogChore("Dishes", 1).ChoreTypeID
	mia.RemoveChoreType(archivedID)
	mia.SaveChoreType(uuid.New(), "Ironing", 120)

	response := mia.Post("/chore-types/"+archivedID.String()+"/restore", nil)

	response.RequireError(http.StatusConflict, api.ErrorCodeChoreLimitReached)
}
