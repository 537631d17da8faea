package httpapi

import (
	"context"

	"evenkeep/server/api"
)

func (h *handlers) RegisterPushToken(c context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	ctx, caller := getCaller(c)
	return api.RegisterPushToken204Response{}, h.PushTokens.RegisterToken(ctx, caller.SessionID, *request.Body)
}

func (h *handlers) DeletePushToken(c context.Context, _ api.DeletePushTokenRequestObject) (api.DeletePushTokenResponseObject, error) {
	ctx, caller := getCaller(c)
	return api.DeletePushToken204Response{}, h.PushTokens.DeleteToken(ctx, caller.SessionID)
}
