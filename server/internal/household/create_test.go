package household_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func listChoreValues(client *apitest.Client) map[string]int64 {
	values := map[string]int64{}
	for _, choreType := range client.ListChoreTypes() {
		values[choreType.Name] = choreType.UnitValue
	}
	return values
}

func TestCreateHouseholdSeedsFiveSamples(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	expectedValues := map[string]int64{"Dishes": 100, "Laundry": 150, "Cleaning": 200, "Cooking": 300, "Trash": 50}
	assert.Equal(t, expectedValues, listChoreValues(mia))
}

func TestCreateHouseholdNamesSamplesInUserLocale(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).SignUp("Mia")
	mia.UpdateSettings(api.SettingsRequest{Locale: new(api.LocaleJa)})

	mia.CreateHousehold()

	assert.Equal(t, map[string]int64{"皿洗い": 100, "洗濯": 150, "掃除": 200, "料理": 300, "ゴミ出し": 50}, listChoreValues(mia))
}

func TestCreateHouseholdIssuesUnambiguousCodeFor24Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	household := server.SignUp("Mia").CreateHousehold()

	assert.Regexp(t, "^[2-9A-HJ-NP-Z]{6}$", *household.InviteCode)
	assert.Equal(t, server.Clock.Now().Add(24*time.Hour), *household.InviteExpiresAt)
}

func TestCreateHouseholdStoresCurrencyAndTimeZone(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).SignUp("Mia")

	mia.Post("/households", api.CreateHouseholdRequest{Currency: "KWD", CurrencyDigits: 3, TimeZone: "Asia/Kuwait"}).RequireStatus(http.StatusCreated)

	household := mia.GetAccount().Household
	assert.Equal(t, []any{"KWD", 3, "Asia/Kuwait"}, []any{household.Currency, household.CurrencyDigits, household.TimeZone})
}

func TestCreateHouseholdRejectsUnknownTimeZone(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).SignUp("Mia")

	for _, timeZone := range []string{"Mars/Olympus", "Local", " ", "Asia", "Asia//Tokyo", "+09:00"} {
		mia.Post("/households", api.CreateHouseholdRequest{Currency: "JPY", TimeZone: timeZone}).RequireInvalidField("timeZone")
	}
}

func TestSimultaneousCreatesMakeOneHousehold(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).SignUp("Mia")
	create := func() *apitest.Response {
		return mia.Post("/households", api.CreateHouseholdRequest{Currency: "JPY", TimeZone: "Asia/Tokyo"})
	}

	responses := apitest.RunConcurrently(create, create)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, apitest.ListStatuses(responses))
}
