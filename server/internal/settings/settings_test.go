package settings_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func formatDates(period api.Period) string {
	return period.Start.String() + " " + period.End.String()
}

func setCostItems(client *apitest.Client, items ...api.CostItem) *apitest.Response {
	costs := []api.EssentialCost{{UserID: client.UserID, MonthlyAmount: 1, Items: items}}
	return client.Put("/settings", api.SettingsRequest{EssentialCosts: &costs})
}

func TestUpdateSavesFalseAndZero(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	mia.UpdateSettings(api.SettingsRequest{CurrencyDigits: new(2)})
	mia.SetEssentialCost(mia.UserID, 20_000)

	mia.UpdateSettings(api.SettingsRequest{PushEnabled: new(false), SplitEnabled: new(false), CurrencyDigits: new(0)})
	mia.SetEssentialCost(mia.UserID, 0)

	saved := mia.GetAccount()
	assert.False(t, saved.User.PushEnabled)
	assert.False(t, saved.Household.SplitEnabled)
	assert.Zero(t, saved.Household.CurrencyDigits)
	assert.Zero(t, saved.Household.EssentialCosts[0].MonthlyAmount)
}

func TestSimultaneousUpdatesOfDifferentFieldsAreBothKept(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()

	apitest.RunConcurrently(
		func() *apitest.Response { return mia.Put("/settings", api.SettingsRequest{SplitEnabled: new(false)}) },
		func() *apitest.Response { return ken.Put("/settings", api.SettingsRequest{PeriodStartDay: new(25)}) },
	)

	saved := mia.GetAccount().Household
	assert.Equal(t, []any{false, 25}, []any{saved.SplitEnabled, saved.PeriodStartDay})
}

func TestRefusedUpdateChangesNothing(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	expectedAccount := mia.GetAccount()

	mia.Put("/settings", api.SettingsRequest{DisplayName: new("Amelia"), TimeZone: new("Mars/Olympus")}).RequireInvalidField("timeZone")

	assert.Equal(t, expectedAccount, mia.GetAccount())
}

func TestPartnerSeesNewDisplayName(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	name := strings.Repeat("🌸", 20)

	mia.UpdateSettings(api.SettingsRequest{DisplayName: &name})

	assert.Equal(t, name, ken.GetAccount().Household.Members[0].DisplayName)
}

func TestHouseholdSettingRequiresHousehold(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).SignUp("Mia").Put("/settings", api.SettingsRequest{SplitEnabled: new(false)})

	response.RequireError(http.StatusConflict, api.ErrorCodeHouseholdRequired)
}

func TestCurrencyChangeKeepsStoredIntegers(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	mia.UpdateSettings(api.SettingsRequest{Currency: new("USD"), CurrencyDigits: new(2)})

	assert.EqualValues(t, 150, mia.GetChoreType("Laundry").UnitValue)
}

func TestCurrencyIsLockedAfterFirstSettlement(t *testing.T) {
	t.Parallel()
	mia, _ := apitest.NewServer(t).CreatePairedHousehold()
	mia.SettlePeriod(mia.GetHome().Period.ID)

	mia.Put("/settings", api.SettingsRequest{Currency: new("USD")}).RequireError(http.StatusConflict, api.ErrorCodeCurrencyLocked)
	mia.Put("/settings", api.SettingsRequest{CurrencyDigits: new(2)}).RequireError(http.StatusConflict, api.ErrorCodeCurrencyLocked)
	assert.True(t, mia.UpdateSettings(api.SettingsRequest{Currency: new("JPY")}).Household.CurrencyLocked)
}

func TestCostWithItemsIsTheirSum(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	items := []api.CostItem{{Label: "Commute", Amount: 12_000}, {Label: "Phone", Amount: 3_000}}

	saved := apitest.Decode[api.Account](setCostItems(mia, items...), http.StatusOK)

	assert.Equal(t, []api.EssentialCost{{UserID: mia.UserID, MonthlyAmount: 15_000, Items: items}}, saved.Household.EssentialCosts)
}

func TestCostItemsMustSumWithinLimit(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	response := setCostItems(mia, api.CostItem{Label: "Loan", Amount: 100_000_000}, api.CostItem{Label: "Phone", Amount: 1})

	response.RequireInvalidField("essentialCosts.0.items")
}

func TestCostUpdateChangesOnlyNamedMember(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	ken.SetEssentialCost(mia.UserID, 20_000)

	mia.SetEssentialCost(ken.UserID, 10_000)

	costs := mia.GetAccount().Household.EssentialCosts
	assert.Equal(t, []int64{20_000, 10_000}, []int64{costs[0].MonthlyAmount, costs[1].MonthlyAmount})
}

func TestScheduleChangeKeepsStartAndMovesEnd(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	// Today is 11 January, in the period that began on 1 January.
	for expectedDates, request := range map[string]api.SettingsRequest{
		"2027-01-01 2027-01-24": {PeriodStartDay: new(25)},
		"2027-01-01 2027-01-11": {PeriodStartDay: new(12)},
		"2027-01-01 2027-02-10": {PeriodStartDay: new(11)},
		"2027-01-01 2027-01-14": {PeriodType: new(api.PeriodTypeDays), PeriodDays: new(7)},
		"2027-01-01 2027-01-20": {PeriodType: new(api.PeriodTypeDays), PeriodDays: new(10)},
		"2027-01-01 2027-01-31": {PeriodDays: new(7)},
	} {
		mia := server.CreateLoneMember()

		mia.UpdateSettings(request)

		assert.Equal(t, expectedDates, formatDates(mia.GetHome().Period))
	}
}

func TestScheduleChangeAfterEarlySettlementEndsAfterStart(t *testing.T) {
	t.Parallel()
	mia, _ := apitest.NewServer(t).CreatePairedHousehold()
	mia.SettlePeriod(mia.GetHome().Period.ID)

	mia.UpdateSettings(api.SettingsRequest{PeriodStartDay: new(25)})

	assert.Equal(t, "2027-02-01 2027-02-24", formatDates(mia.GetHome().Period))
}

func TestScheduleChangeKeepsPeriodsThatHavePassed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	server.SetTime("2027-03-10T00:00:00Z")

	mia.UpdateSettings(api.SettingsRequest{PeriodStartDay: new(25)})

	assert.Equal(t, "2027-02-01 2027-02-28", formatDates(mia.ListPeriods()[1]))
}

func TestSchedulePreviewMatchesResult(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	preview := apitest.Decode[api.SchedulePreview](mia.Get("/settings/schedule-preview?periodType=days&periodDays=7"), http.StatusOK)

	mia.UpdateSettings(api.SettingsRequest{PeriodType: new(api.PeriodTypeDays), PeriodDays: new(7)})
	server.SetTime("2027-01-16T00:00:00Z")

	periods := mia.ListPeriods()
	assert.Equal(t, api.SchedulePreview{
		Current: api.DateRange{Start: periods[1].Start, End: periods[1].End},
		Next:    api.DateRange{Start: periods[0].Start, End: periods[0].End},
	}, preview)
}

func TestTimeZoneChangeAppliesFromNextPeriodEnd(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()

	mia.UpdateSettings(api.SettingsRequest{TimeZone: new("America/Los_Angeles")})
	server.SetTime("2027-02-10T00:00:00Z")

	february := mia.GetHome().Period
	assert.Equal(t, apitest.ParseTime("2027-02-01T00:00:00+09:00"), february.StartsAt)
	assert.Equal(t, apitest.ParseTime("2027-03-01T00:00:00-08:00"), february.EndsAt)
	assert.Equal(t, "2027-02-01", february.DisplayStart.String())
}

func TestScheduleAndTimeZoneChangesMoveNoEntry(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	entry := mia.LogChoreAt("Dishes", 1, apitest.ParseTime("2027-01-01T00:30:00+09:00"))

	mia.UpdateSettings(api.SettingsRequest{PeriodStartDay: new(5), TimeZone: new("America/Los_Angeles")})

	assert.Equal(t, entry, mia.GetEntry(entry.ID))
}
