package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"

	"evenkeep/server/api"
)

const (
	password        = "a password for the fault run"
	emailDomain     = "@example.com"
	pushTokenPrefix = "device-token-"
)

// household is two paired users with a push token each.
type household struct {
	members    [2]client
	periodID   uuid.UUID
	choreTypes []api.ChoreType
}

// signUp and createHousehold accept the refusals that a retry gets after a lost response.
func signUp(ctx context.Context, instances []*instance) (client, error) {
	user := client{instances: instances, email: uuid.NewString() + emailDomain}
	_, err := user.send(ctx, http.MethodPost, "/auth/signup", api.SignUpRequest{Email: user.email, Password: password, DisplayName: "Mia"})
	if err != nil && !hasErrorCode(err, api.ErrorCodeEmailTaken) {
		return user, err
	}
	session, err := call[api.Session](ctx, user, http.MethodPost, "/auth/signin", api.SignInRequest{Email: user.email, Password: password})
	if err != nil {
		return user, err
	}
	user.userID, user.token = session.User.ID, session.Token
	_, err = user.send(ctx, http.MethodPut, "/account/push-token", api.PushTokenRequest{Token: user.getPushToken(), Platform: api.PushPlatformAndroid})
	return user, err
}

func (c client) getPushToken() string {
	return pushTokenPrefix + c.userID.String()
}

func createHousehold(ctx context.Context, instances []*instance) (created household, err error) {
	for index := range created.members {
		if created.members[index], err = signUp(ctx, instances); err != nil {
			return created, err
		}
	}
	inviter, joiner := created.members[0], created.members[1]
	_, err = inviter.send(ctx, http.MethodPost, "/households", api.CreateHouseholdRequest{Currency: "JPY", TimeZone: "Asia/Tokyo"})
	if err != nil && !hasErrorCode(err, api.ErrorCodeAlreadyInHousehold) {
		return created, err
	}
	account, err := call[api.Account](ctx, inviter, http.MethodGet, "/account", nil)
	if err != nil {
		return created, err
	}
	_, err = joiner.send(ctx, http.MethodPost, "/households/join", api.JoinHouseholdRequest{InviteCode: *account.Household.InviteCode})
	if err != nil && !hasErrorCode(err, api.ErrorCodeAlreadyInHousehold, api.ErrorCodeInviteNotFound) {
		return created, err
	}

	home, err := call[api.Home](ctx, joiner, http.MethodGet, "/home", nil)
	if err != nil {
		return created, err
	}
	choreTypes, err := call[api.ChoreTypeList](ctx, joiner, http.MethodGet, "/chore-types", nil)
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
func (h household) settle(ctx context.Context, member client) (api.Settlement, error) {
	path := fmt.Sprintf("/periods/%s/", h.periodID)
	for {
		preview, err := call[api.SettlementPreview](ctx, member, http.MethodGet, path+"preview", nil)
		if err != nil {
			return api.Settlement{}, err
		}
		settlement, err := call[api.Settlement](ctx, member, http.MethodPost, path+"settle", api.SettleRequest{
			Total: 200_000, In1: 300_000, In2: 200_000,
			Hw1: preview.Hw1, Hw2: preview.Hw2, Pay1: preview.Pay1, Pay2: preview.Pay2,
		})
		if !hasErrorCode(err, api.ErrorCodeSettlementStale) {
			return settlement, err
		}
	}
}
