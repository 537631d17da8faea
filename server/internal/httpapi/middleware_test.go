package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/app"
	"evenkeep/server/internal/database"
	"evenkeep/server/internal/event"
)

// panickingSink has no implementation, so reporting an event panics.
type panickingSink struct{ event.Sink }

func TestResponseCarriesServerTime(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewClient().Get("/account")

	assert.Equal(t, "2027-01-11T03:00:00.001Z", response.Header.Get("X-Server-Time"))
}

func TestRequestIsLoggedWithItsIDAndWithoutItsURL(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	entryID := uuid.NewString()

	requestID := server.NewClient().Get("/entries/" + entryID + "?note=private").Header.Get("X-Request-Id")

	apitest.WaitUntil(t, func() bool { return server.Logs.String() != "" })
	assert.Contains(t, server.Logs.String(), "requestId="+requestID+" method=GET route=/entries/:id status=401")
	assert.NotRegexp(t, entryID+"|private", server.Logs.String())
}

func TestUnknownRouteAndMethodUseErrorFormat(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	client.Get("/unknown").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	client.Post("/home", nil).RequireError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}

func TestPanicAnswersInternalError(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t, func(d *app.Dependencies) { d.Events = panickingSink{} }).SignUp("Mia")

	refusal := mia.Post("/auth/signout", nil).RequireError(http.StatusInternalServerError, api.ErrorCodeInternal)

	assert.NotContains(t, refusal.Message, "nil pointer")
}

func TestRequestPastItsTimeoutAnswersUnavailable(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t, func(d *app.Dependencies) { d.Config.RequestTimeout = time.Nanosecond }).NewClient()

	client.Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestTransactionConflictAnswersUnavailable(t *testing.T) {
	t.Parallel()
	for _, condition := range []string{"deadlock_detected", "serialization_failure"} {
		t.Run(condition, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			mia := server.CreateLoneMember()
			require.NoError(t, server.DB.Exec(`
				CREATE FUNCTION raise_conflict() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE `+condition+`; END';
				CREATE TRIGGER raise_conflict BEFORE DELETE ON households EXECUTE FUNCTION raise_conflict()`).Error)

			response := mia.Post("/households/leave", nil)

			response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
		})
	}
}

func TestOnlyReadinessDependsOnDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.NewClient()
	client.Get("/readyz").RequireStatus(http.StatusNoContent)

	require.NoError(t, database.Close(server.DB))

	client.Get("/healthz").RequireStatus(http.StatusNoContent)
	client.Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestPropertyInOtherLetterCaseCannotBypassValidation(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	response := mia.Put("/settings", []byte(`{"periodDays": 7, "perioddays": 1000}`))

	assert.Equal(t, 7, apitest.Decode[api.Account](response, http.StatusOK).Household.PeriodDays)
}

func TestNULInNestedTextNamesItsField(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	costs := []api.EssentialCost{{UserID: mia.UserID, Items: []api.CostItem{{Label: "a\x00b"}}}}

	mia.Put("/settings", api.SettingsRequest{EssentialCosts: &costs}).RequireInvalidField("essentialCosts.0.items.0.label")
}

func TestInvalidUTF8IsRejected(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).SignUp("Mia")

	mia.Put("/settings", []byte("{\"displayName\": \"\xff\"}")).RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
}

func TestStatementCountsDoNotDependOnRowCounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	expectedCounts := map[string]int{
		"POST /entries": 6, "/home": 4, "/entries": 2, "/chore-types": 3, "/periods": 3, "/activity": 2, "/agreements": 2, "/account": 6,
	}

	for index := range 3 {
		choreType := mia.SaveChoreType(uuid.New(), fmt.Sprint("Chore ", index), 100)
		request := mia.BuildEntryRequest(choreType.Name, 1)

		actualCounts := map[string]int{"POST /entries": server.CountStatements(func() { mia.Post("/entries", request) })}
		for path := range expectedCounts {
			if strings.HasPrefix(path, "/") {
				actualCounts[path] = server.CountStatements(func() { mia.Get(path) })
			}
		}

		assert.Equal(t, expectedCounts, actualCounts)
	}
}
