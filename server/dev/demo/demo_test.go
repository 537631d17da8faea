package demo_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/dev/demo"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/app"
	"evenkeep/server/internal/model"
)

// signInMia creates the demo household at the server's present time and signs in as Mia.
func signInMia(t *testing.T, server *apitest.Server, locale api.Locale) *apitest.Client {
	t.Helper()
	timeZone, err := model.LoadTimeZone("America/New_York")
	require.NoError(t, err)
	dependencies := app.Dependencies{DB: server.DB, Clock: server.Clock}
	dependencies.Config.BcryptCost, dependencies.Config.JWTSecret = 4, apitest.JWTSecret
	users, err := demo.CreateHousehold(t.Context(), dependencies, demo.Options{
		Emails: [2]string{"mia@example.com", "ken@example.com"},
		Locale: locale, Currency: "USD", CurrencyDigits: 2, TimeZone: timeZone,
	})
	require.NoError(t, err)

	mia := server.NewClient()
	response := mia.Post("/auth/signin", api.SignInRequest{Email: users[0].Email, Password: demo.Password})
	mia.UserID, mia.Token = users[0].ID, apitest.Decode[api.Session](response, http.StatusOK).Token
	return mia
}

func countMatches[Item any](items []Item, matches func(Item) bool) int {
	return len(slices.DeleteFunc(slices.Clone(items), func(item Item) bool { return !matches(item) }))
}

func TestDemoHouseholdShowsEveryFeatureOnAnyDate(t *testing.T) {
	t.Parallel()
	for _, now := range []string{"2027-03-01T00:00:00-05:00", "2027-12-31T23:50:00-05:00"} {
		t.Run(now, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			server.SetTime(now)

			mia := signInMia(t, server, api.LocaleEn)

			home, choreTypes, settlements := mia.GetHome(), mia.ListChoreTypes(), mia.ListSettlements().Items
			counts := map[string]int{
				"entries today":   countMatches(home.Entries, func(entry api.Entry) bool { return entry.LocalDate == home.Today }),
				"archived chores": countMatches(choreTypes, func(chore api.ChoreType) bool { return chore.Archived }),
				"due chores": countMatches(choreTypes, func(chore api.ChoreType) bool {
					return chore.IntervalDays != nil && home.Today.DaysSince(*chore.LastDoneDate) >= *chore.IntervalDays
				}),
				"negative shares": countMatches(settlements, func(item api.Settlement) bool { return item.Share2 < 0 }),
				"transfers":       countMatches(settlements, func(item api.Settlement) bool { return item.Transfer != nil }),
				"corrections":     countMatches(settlements, func(item api.Settlement) bool { return item.PreviouslyPaid1 != 0 }),
				"changes by Ken":  countMatches(mia.ListAgreements(), func(item api.Agreement) bool { return item.ProposedBy != mia.UserID }),
			}
			assert.Equal(t, map[string]int{
				"entries today": 3, "archived chores": 1, "due chores": 1,
				"negative shares": 1, "transfers": 1, "corrections": 1, "changes by Ken": 1,
			}, counts)
			assert.Equal(t, &mia.ListPeriods()[1], home.DuePeriod)
		})
	}
}

func TestJapaneseDemoHouseholdHasJapaneseNames(t *testing.T) {
	t.Parallel()
	mia := signInMia(t, apitest.NewServer(t), api.LocaleJa)

	assert.Equal(t, "美咲", mia.GetAccount().User.DisplayName)
	for _, choreType := range mia.ListChoreTypes() {
		assert.NotRegexp(t, "[A-Za-z]", choreType.Name+choreType.Note)
	}
}
