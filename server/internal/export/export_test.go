package export_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

const (
	entriesPath     = "/exports/entries"
	settlementsPath = "/exports/settlements"
)

// downloadRows returns a file's rows, beginning with the header. Each must have as many cells.
func downloadRows(t *testing.T, user *apitest.Client, path string) [][]string {
	t.Helper()
	response := user.Get(path)
	response.RequireStatus(http.StatusOK)
	rows, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(response.Body, []byte("\uFEFF")))).ReadAll()
	require.NoError(t, err)
	return rows
}

func TestExportIsUTF8WithAByteOrderMarkAndCRLF(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	response := mia.Get(entriesPath)

	assert.Equal(t, "text/csv; charset=utf-8", response.Header.Get("Content-Type"))
	assert.Equal(t, "\xEF\xBB\xBFDone at,Partner,Chore,Quantity,Value,Earned,Currency,Period start,Period end\r\n", string(response.Body))
}

func TestExportHasHeadersInTheUsersLanguage(t *testing.T) {
	t.Parallel()
	mia, _ := apitest.NewServer(t).CreatePairedHousehold()
	mia.SettlePeriod(mia.LogChore("Dishes", 1).PeriodID)
	mia.UpdateSettings(api.SettingsRequest{Locale: new(api.LocaleJa)})

	assert.Equal(t, "日時", downloadRows(t, mia, entriesPath)[0][0])
	assert.Equal(t, "期間の開始日", downloadRows(t, mia, settlementsPath)[0][0])
}

func TestEntriesExportListsBothPartnersNewestFirstInTheHouseholdsZone(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	mia.LogChoreAt("Laundry", 2, apitest.ParseTime("2027-01-09T15:30:00Z"))
	ken.LogChore("Dishes", 1)

	assert.Equal(t, [][]string{
		{"2027-01-11 12:00", "Ken", "Dishes", "1", "100", "100", "JPY", "2027-01-01", "2027-01-31"},
		{"2027-01-10 00:30", "Mia", "Laundry", "2", "150", "300", "JPY", "2027-01-01", "2027-01-31"},
	}, downloadRows(t, mia, entriesPath)[1:])
}

func TestEntriesExportUsesMajorUnits(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	mia.UpdateSettings(api.SettingsRequest{Currency: new("USD"), CurrencyDigits: new(2)})
	mia.LogChore("Laundry", 3)

	assert.Equal(t, []string{"1.50", "4.50", "USD"}, downloadRows(t, mia, entriesPath)[1][4:7])
}

func TestEntriesExportKeepsUsersTextAsText(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	mia.UpdateSettings(api.SettingsRequest{DisplayName: new("@mia")})
	for name, expectedCell := range map[string]string{"=2+3": "'=2+3", "皿洗い": "皿洗い", `Wash, "dry"`: `Wash, "dry"`} {
		mia.LogChore(mia.SaveChoreType(uuid.New(), name, 100).Name, 1)

		assert.Equal(t, []string{"'@mia", expectedCell}, downloadRows(t, mia, entriesPath)[1][1:3])
	}
}

func TestEntriesExportLeavesOutDeletedEntries(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	mia.DeleteEntry(mia.LogChore("Dishes", 1).ID).RequireStatus(http.StatusOK)

	assert.Empty(t, downloadRows(t, mia, entriesPath)[1:])
}

func TestEntriesExportLeavesOutOtherHouseholds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateLoneMember().LogChore("Dishes", 1)

	assert.Empty(t, downloadRows(t, server.CreateLoneMember(), entriesPath)[1:])
}

func TestEntriesExportNamesAFormerMemberOnlyToTheirPartner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	ken.LogChore("Dishes", 1)
	ken.LeaveHousehold()
	zoe := server.SignUp("Zoe")
	zoe.JoinHouseholdOf(mia)

	assert.Equal(t, "Ken", downloadRows(t, mia, entriesPath)[1][1])
	assert.Equal(t, "Former partner", downloadRows(t, zoe, entriesPath)[1][1])
}

func TestEntriesExportAnonymisesADeletedAccount(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	ken.LogChore("Dishes", 1)
	ken.DeleteAccount()

	assert.Equal(t, "Former partner", downloadRows(t, mia, entriesPath)[1][1])
}

func TestSettlementsExportHasARowForEachPartnerAndKeepsNegativesNumeric(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	settlement := mia.SettlePeriod(ken.LogChore("Dishes", 10).PeriodID, func(request *api.SettleRequest) {
		request.In2 = 0
		request.BudgetItems = &[]api.BudgetItem{{Label: "=Rent", Amount: 150_000, PaidBy: &mia.UserID}, {Label: "Power", Amount: 50_000}}
	})
	mia.SetPaid(settlement.ID, true).RequireStatus(http.StatusOK)
	const items = "'=Rent 150000 (Mia), Power 50000 (Joint budget)"

	assert.Equal(t, [][]string{
		{
			"2027-01-01", "2027-01-11", "Settled", "Mia", "300000", "0", "0", "200000", "200500", "150000", "0", "50500", "JPY",
			"2027-01-11 12:00", "2027-01-11 12:00", "Mia", items,
		},
		{
			"2027-01-01", "2027-01-11", "Settled", "Ken", "0", "0", "1000", "200000", "-500", "0", "0", "-500", "JPY",
			"", "2027-01-11 12:00", "Mia", items,
		},
	}, downloadRows(t, ken, settlementsPath)[1:])
}

func TestSettlementsExportIsEmptyForANewPartner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	mia.SettlePeriod(mia.ListPeriods()[0].ID)
	ken.LeaveHousehold()
	zoe := server.SignUp("Zoe")
	zoe.JoinHouseholdOf(mia)

	assert.Empty(t, downloadRows(t, zoe, settlementsPath)[1:])
}
