package apitest

import (
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
)

// Password is the password of every user that SignUp creates.
const Password = "correct horse battery"

// SignUp creates a user without a household.
func (s *Server) SignUp(displayName string) *Client {
	s.t.Helper()
	email := strings.ReplaceAll(uuid.NewString(), "-", "") + "@example.com"
	request := api.SignUpRequest{Email: email, Password: Password, DisplayName: displayName}
	return s.newSessionClient(Decode[api.Session](s.NewClient().Post("/auth/signup", request), http.StatusCreated))
}

// SignIn starts another session for a user that SignUp created.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	request := api.SignInRequest{Email: email, Password: Password}
	return s.newSessionClient(Decode[api.Session](s.NewClient().Post("/auth/signin", request), http.StatusOK))
}

func (s *Server) newSessionClient(session api.Session) *Client {
	client := s.NewClient()
	client.UserID, client.Email, client.Token = session.User.ID, session.User.Email, session.Token
	return client
}

// CreateLoneMember returns Mia, the only member of a new household.
func (s *Server) CreateLoneMember() *Client {
	s.t.Helper()
	mia := s.SignUp("Mia")
	mia.CreateHousehold()
	return mia
}

// CreatePairedHousehold returns partner 1 and partner 2 of a new household.
func (s *Server) CreatePairedHousehold() (mia, ken *Client) {
	s.t.Helper()
	mia, ken = s.CreateLoneMember(), s.SignUp("Ken")
	ken.JoinHouseholdOf(mia)
	return mia, ken
}

// CreateHousehold creates a household in yen and Tokyo time, with monthly periods from the 1st.
func (c *Client) CreateHousehold() api.Household {
	c.t.Helper()
	request := api.CreateHouseholdRequest{Currency: "JPY", CurrencyDigits: 0, TimeZone: "Asia/Tokyo"}
	return Decode[api.Household](c.Post("/households", request), http.StatusCreated)
}

// JoinHouseholdOf joins inviter's household with a new invite code.
func (c *Client) JoinHouseholdOf(inviter *Client) api.Household {
	c.t.Helper()
	invited := Decode[api.Household](inviter.Post("/households/invite", nil), http.StatusOK)
	return Decode[api.Household](c.Post("/households/join", api.JoinHouseholdRequest{InviteCode: *invited.InviteCode}), http.StatusOK)
}

// LeaveHousehold leaves the user's household.
func (c *Client) LeaveHousehold() {
	c.t.Helper()
	c.Post("/households/leave", nil).RequireStatus(http.StatusNoContent)
}

// DeleteAccount deletes the user's account.
func (c *Client) DeleteAccount() {
	c.t.Helper()
	c.Delete("/account", api.DeleteAccountRequest{Password: Password}).RequireStatus(http.StatusNoContent)
}

// GetAccount returns the user and their household.
func (c *Client) GetAccount() api.Account {
	c.t.Helper()
	return Decode[api.Account](c.Get("/account"), http.StatusOK)
}

// GetHome returns the user's Home.
func (c *Client) GetHome() api.Home {
	c.t.Helper()
	return Decode[api.Home](c.Get("/home"), http.StatusOK)
}

// ListPeriods returns the first page of periods, newest first.
func (c *Client) ListPeriods() []api.Period {
	c.t.Helper()
	return Decode[api.PeriodList](c.Get("/periods"), http.StatusOK).Items
}

// ListActivity returns the first page of the timeline, newest first.
func (c *Client) ListActivity() []api.Activity {
	c.t.Helper()
	return Decode[api.ActivityList](c.Get("/activity"), http.StatusOK).Items
}

// ListAgreements returns the changes that wait for agreement.
func (c *Client) ListAgreements() []api.Agreement {
	c.t.Helper()
	return Decode[api.AgreementList](c.Get("/agreements"), http.StatusOK).Items
}

// UpdateSettings applies request, which must be accepted.
func (c *Client) UpdateSettings(request api.SettingsRequest) api.Account {
	c.t.Helper()
	return Decode[api.Account](c.Put("/settings", request), http.StatusOK)
}

// SetEssentialCost sets the monthly essential cost of a member, without items.
func (c *Client) SetEssentialCost(userID uuid.UUID, monthlyAmount int64) {
	c.t.Helper()
	costs := []api.EssentialCost{{UserID: userID, MonthlyAmount: monthlyAmount, Items: []api.CostItem{}}}
	c.UpdateSettings(api.SettingsRequest{EssentialCosts: &costs})
}

// ListChoreTypes returns the household's chore types in their order.
func (c *Client) ListChoreTypes() []api.ChoreType {
	c.t.Helper()
	return Decode[api.ChoreTypeList](c.Get("/chore-types"), http.StatusOK).Items
}

// GetChoreType returns the chore type with name. The samples are Dishes 100, Laundry 150,
// Cleaning 200, Cooking 300 and Trash 50.
func (c *Client) GetChoreType(name string) api.ChoreType {
	c.t.Helper()
	choreTypes := c.ListChoreTypes()
	index := slices.IndexFunc(choreTypes, func(choreType api.ChoreType) bool { return choreType.Name == name })
	require.NotEqual(c.t, -1, index, "no chore type is named %q", name)
	return choreTypes[index]
}

// SaveChoreType creates or updates an active chore type without a note.
func (c *Client) SaveChoreType(id uuid.UUID, name string, unitValue int64) api.ChoreType {
	c.t.Helper()
	request := api.ChoreTypeRequest{Name: name, UnitValue: unitValue, Active: true}
	return Decode[api.ChoreType](c.Put("/chore-types/"+id.String(), request), http.StatusOK)
}

// BuildEntryRequest returns the request that logs the named chore now.
func (c *Client) BuildEntryRequest(choreName string, quantity int) api.EntryRequest {
	c.t.Helper()
	choreType := c.GetChoreType(choreName)
	now := c.server.Clock.Now()
	return api.EntryRequest{
		ID:                uuid.New(),
		ChoreTypeID:       choreType.ID,
		ChoreTypeRevision: choreType.Revision,
		Quantity:          quantity,
		DoneAt:            now,
		UpdatedAt:         now,
	}
}

// LogChore logs the named chore now.
func (c *Client) LogChore(choreName string, quantity int) api.Entry {
	c.t.Helper()
	return c.LogChoreAt(choreName, quantity, c.server.Clock.Now())
}

// LogChoreAt logs the named chore as done at doneAt.
func (c *Client) LogChoreAt(choreName string, quantity int, doneAt time.Time) api.Entry {
	c.t.Helper()
	request := c.BuildEntryRequest(choreName, quantity)
	request.DoneAt = doneAt
	return Decode[api.Entry](c.Post("/entries", request), http.StatusCreated)
}

// DeleteEntry sends the deletion of an entry, stamped now.
func (c *Client) DeleteEntry(entryID uuid.UUID) *Response {
	c.t.Helper()
	return c.Delete("/entries/"+entryID.String()+"?updatedAt="+c.server.Clock.Now().Format(time.RFC3339Nano), nil)
}

// GetEntry returns an entry, deleted or not.
func (c *Client) GetEntry(entryID uuid.UUID) api.Entry {
	c.t.Helper()
	return Decode[api.Entry](c.Get("/entries/"+entryID.String()), http.StatusOK)
}

// EditEntry sends entry back, stamped now, after applying edit to the request.
func (c *Client) EditEntry(entry api.Entry, edit func(*api.EntryRequest)) *Response {
	c.t.Helper()
	request := api.EntryRequest{
		ID:                entry.ID,
		ChoreTypeID:       entry.ChoreTypeID,
		ChoreTypeRevision: entry.ChoreTypeRevision,
		Quantity:          entry.Quantity,
		DoneAt:            entry.DoneAt,
		UpdatedAt:         c.server.Clock.Now(),
	}
	edit(&request)
	return c.Put("/entries/"+entry.ID.String(), request)
}

// RemoveChoreType archives or deletes a chore type.
func (c *Client) RemoveChoreType(id uuid.UUID) {
	c.t.Helper()
	c.Delete("/chore-types/"+id.String(), nil).RequireStatus(http.StatusNoContent)
}

// ListActivityKinds returns the kind of each row that ListActivity returns.
func (c *Client) ListActivityKinds() []api.ActivityKind {
	c.t.Helper()
	var kinds []api.ActivityKind
	for _, row := range c.ListActivity() {
		kinds = append(kinds, row.Kind)
	}
	return kinds
}
