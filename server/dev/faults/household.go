package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/dev/deployment"
)

const (
	password        = "a password for the fault run"
	emailDomain     = "@example.com"
	pushTokenPrefix = "device-token-"
)

// household is two paired users with a push token each.
type household struct {
	members    [2]deployment.Client
	periodID   uuid.UUID
	choreTypes []api.ChoreType
}

// signUp and createHousehold accept the refusals that a retry gets after a lost response.
func signUp(ctx context.Context, instances []*deployment.Instance) (deployment.Client, error) {
	user := deployment.Client{Instances: instances, Email: uuid.NewString() + emailDomain}
	_, err := user.Send(ctx, http.MethodPost, "/auth/signup", api.SignUpRequest{Email: user.Email, Password: password, DisplayName: "Mia"})
	if err != nil && !deployment.HasErrorCode(err, api.ErrorCodeEmailTaken) {
		return user, err
	}
	session, err := deployment.Call[api.Session](ctx, user, http.MethodPost, "/auth/signin", api.SignInRequest{Email: user.Email, Password: password})
	if err != nil {
		return user, err
	}
	user.UserID, user.Token = session.User.ID, session.Token
	_, err = user.Send(ctx, http.MethodPut, "/account/push-token", api.PushTokenRequest{Token: getPushToken(user), Platform: api.PushPlatformAndroid})
	return user, err
}

func getPushToken(c deployment.Client) string {
	return pushTokenPrefix + c.UserID.String()
}

func createHousehold(ctx context.Context, instances []*deployment.Instance) (created household, err error) {
	for index := range created.members {
		if created.members[index], err = signUp(ctx, instances); err != nil {
			return created, err
		}
	}
	inviter, joiner := created.members[0], created.members[1]
	_, err = inviter.Send(ctx, http.MethodPost, "/households", api.CreateHouseholdRequest{Currency: "JPY", TimeZone: "Asia/Tokyo"})
	if err != nil && !deployment.HasErrorCode(err, api.ErrorCodeAlreadyInHousehold) {
		return created, err
	}
	account, err := deployment.Call[api.Account](ctx, inviter, http.MethodGet, "/account", nil)
	if err != nil {
		return created, err
	}
	_, err = joiner.Send(ctx, http.MethodPost, "/households/join", api.JoinHouseholdRequest{InviteCode: *account.Household.InviteCode})
	if err != nil && !deployment.HasErrorCode(err, api.ErrorCodeAlreadyInHousehold, api.ErrorCodeInviteNotFound) {
		return created, err
	}

	home, err := deployment.Call[api.Home](ctx, joiner, http.MethodGet, "/home", nil)
	if err != nil {
		return created, err
	}
	choreTypes, err := deployment.Call[api.ChoreTypeList](ctx, joiner, http.MethodGet, "/chore-types", nil)
	created.periodID, created.choreTypes = home.Period.ID, choreTypes.Items
	return created, err
}

func (h household) buildEntryRequest() api.EntryRequest {
	choreType, now := h.choreTypes[rand.IntN(len(h.choreTypes))], time.Now()
	return api.EntryRequest{
		ID:                uuid.New(),
		ChoreTypeID:       choreType.ID,
		ChoreTypeRevision: choreType.Revision,
		Quantity:          1 + rand.IntN(10),
		DoneAt:            now,
		UpdatedAt:         now,
	}
}

// settle confirms the first period, and looks at the figures again whenever they were stale.
func (h household) settle(ctx context.Context, member deployment.Client) (api.Settlement, error) {
	path := fmt.Sprintf("/periods/%s/", h.periodID)
	for {
		preview, err := deployment.Call[api.SettlementPreview](ctx, member, http.MethodGet, path+"preview", nil)
		if err != nil {
			return api.Settlement{}, err
		}
		settlement, err := deployment.Call[api.Settlement](ctx, member, http.MethodPost, path+"settle", api.SettleRequest{
			Total: 200_000, In1: 300_000, In2: 200_000,
			Hw1: preview.Hw1, Hw2: preview.Hw2, Pay1: preview.Pay1, Pay2: preview.Pay2,
		})
		if !deployment.HasErrorCode(err, api.ErrorCodeSettlementStale) {
			return settlement, err
		}
	}
}
