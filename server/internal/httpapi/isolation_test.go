package httpapi_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

// resourceKindsByField says what each UUID in a request names. A path's id is keyed by the path's
// first segment. A new UUID field fails the tests below until it is listed here.
var resourceKindsByField = map[string]string{
	"/agreements": "agreement", "/chore-types": "choreType", "/entries": "entry",
	"/members": "user", "/periods": "period", "/settlements": "settlement",
	"choreTypeId": "choreType", "ids": "choreType", "id": "entry", "includeEntryIds": "entry",
	"paidBy": "user", "userId": "user", "periodId": "period", "version": "photo",
}

// privateHousehold has one of every resource. The secrets appear in its data and nowhere else.
type privateHousehold struct {
	author, partner *apitest.Client
	idsByKind       map[string]uuid.UUID
	secrets         []string
}

func createPrivateHousehold(t *testing.T, server *apitest.Server) privateHousehold {
	t.Helper()
	partner, author := server.CreatePairedHousehold()
	return addPrivateData(t, author, partner)
}

func addPrivateData(t *testing.T, author, partner *apitest.Client) privateHousehold {
	t.Helper()
	author.UpdateSettings(api.SettingsRequest{DisplayName: new("Secret Name")})
	costs := []api.EssentialCost{{UserID: author.UserID, Items: []api.CostItem{{Label: "Secret cost", Amount: 71_717_171}}}}
	author.UpdateSettings(api.SettingsRequest{EssentialCosts: &costs})
	author.SaveChoreType(uuid.New(), "Private chore", 120)
	entry := author.LogChore("Private chore", 1)
	settlement := author.SettlePeriod(entry.PeriodID, func(request *api.SettleRequest) {
		request.In2 = 82_828_282
		request.BudgetItems = &[]api.BudgetItem{{Label: "Secret item", Amount: request.Total}}
	})
	author.RequestReopen(settlement.ID).RequireStatus(http.StatusOK)

	var photoContent bytes.Buffer
	require.NoError(t, png.Encode(&photoContent, image.NewGray(image.Rect(0, 0, 8, 8))))
	user := apitest.Decode[api.User](author.Put("/account/photo", photoContent.Bytes()), http.StatusOK)

	return privateHousehold{
		author:  author,
		partner: partner,
		idsByKind: map[string]uuid.UUID{
			"agreement": partner.ListAgreements()[0].ID, "choreType": entry.ChoreTypeID, "entry": entry.ID,
			"period": entry.PeriodID, "photo": *user.PhotoVersion, "settlement": settlement.ID, "user": author.UserID,
		},
		secrets: []string{"Secret", author.Email, "71717171", "82828282", settlement.ID.String()},
	}
}

func assertNoneContained(t *testing.T, response *apitest.Response, secrets []string, route string) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, route)
	for _, secret := range secrets {
		assert.NotContains(t, string(response.Body), secret, route)
	}
}

// Each UUID field of each route in turn names another household's resource, while the other fields
// name the caller's own.
func TestNoRouteReachesAnotherHousehold(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	foreign := createPrivateHousehold(t, server)
	secrets := slices.Concat(foreign.secrets, []string{"Private chore", foreign.partner.GetAccount().Household.ID.String()})
	rowsBefore := strings.Split(server.DumpDatabase(), "\n")
	caller, _ := server.CreatePairedHousehold()
	ownEntry := caller.LogChore("Dishes", 1)
	ownIDsByKind := map[string]uuid.UUID{
		"choreType": ownEntry.ChoreTypeID, "entry": ownEntry.ID, "period": ownEntry.PeriodID, "user": caller.UserID, "photo": uuid.New(),
	}

	for _, route := range listAuthenticatedRoutes(t) {
		sendWith := func(testedField string, id uuid.UUID) *apitest.Response {
			path, body := route.buildRequest(server.Clock.Now(), func(field string) uuid.UUID {
				if field == testedField {
					return id
				}
				return ownIDsByKind[resourceKindsByField[field]]
			})
			return caller.Send(route.method, path, body)
		}
		if route.method == http.MethodGet {
			assertNoneContained(t, sendWith("", uuid.Nil), secrets, route.path)
		}
		for _, field := range route.listIDFields() {
			label := route.method + " " + route.path + " " + field
			require.Contains(t, resourceKindsByField, field, label)

			response := sendWith(field, foreign.idsByKind[resourceKindsByField[field]])

			assertNoneContained(t, response, secrets, label)
			if isPathID := strings.HasPrefix(field, "/"); isPathID {
				assert.Equal(t, http.StatusNotFound, response.Status, label)
			} else if response.Status != http.StatusNotFound {
				assert.Equal(t, sendWith(field, uuid.New()).Status, response.Status, label)
			}
		}
	}

	foreignRows := slices.DeleteFunc(rowsBefore, func(row string) bool { return strings.HasPrefix(row, "rate_limits") })
	assert.Subset(t, strings.Split(server.DumpDatabase(), "\n"), foreignRows)
}

func assertFormerPartnerIsHidden(t *testing.T, server *apitest.Server, viewer *apitest.Client, household privateHousehold) {
	t.Helper()
	for _, route := range listAuthenticatedRoutes(t) {
		path, body := route.buildRequest(server.Clock.Now(), func(field string) uuid.UUID { return household.idsByKind[resourceKindsByField[field]] })
		if route.method == http.MethodGet {
			// Without its optional parameters, a list returns all that it has.
			assertNoneContained(t, viewer.Get(strings.Split(path, "?")[0]), household.secrets, route.path)
		}
		if route.method == http.MethodGet || route.hasPathID() {
			assertNoneContained(t, viewer.Send(route.method, path, body), household.secrets, route.method+" "+route.path)
		}
	}
	viewer.Get("/members/"+household.author.UserID.String()+"/photo").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestNoRouteShowsPreviousPartnerToNewPartner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	household := createPrivateHousehold(t, server)
	household.author.LeaveHousehold()
	newPartner := server.SignUp("Sam")

	newPartner.JoinHouseholdOf(household.partner)

	assertFormerPartnerIsHidden(t, server, newPartner, household)
}

func TestNoRouteShowsInterimPartnerToMemberWhoRejoins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	ken.LeaveHousehold()
	interim := server.SignUp("Sam")
	interim.JoinHouseholdOf(mia)
	household := addPrivateData(t, interim, mia)
	interim.LeaveHousehold()

	ken.JoinHouseholdOf(mia)

	assertFormerPartnerIsHidden(t, server, ken, household)
}

func TestEveryAuthenticatedRouteRequiresToken(t *testing.T) {
	t.Parallel()
	anonymous := apitest.NewServer(t).NewClient()

	for _, route := range listAuthenticatedRoutes(t) {
		path, body := route.buildRequest(apitest.StartTime, func(string) uuid.UUID { return uuid.New() })

		anonymous.Send(route.method, path, body).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestEveryHouseholdRouteRequiresHousehold(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).SignUp("Mia")

	for _, route := range listAuthenticatedRoutes(t) {
		if route.operation.Extensions["x-household-optional"] == nil {
			path, body := route.buildRequest(apitest.StartTime, func(string) uuid.UUID { return uuid.New() })

			mia.Send(route.method, path, body).RequireError(http.StatusConflict, api.ErrorCodeHouseholdRequired)
		}
	}
}
