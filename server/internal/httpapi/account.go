package httpapi

import (
	"context"

	"evenkeep/server/api"
	"evenkeep/server/internal/ratelimit"
)

func (h *handlers) GetAccount(c context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	ctx, caller := getCaller(c)
	account, err := h.Accounts.GetAccount(ctx, caller.UserID)
	return api.GetAccount200JSONResponse(account), err
}

func (h *handlers) DeleteAccount(c context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	ctx, caller := getCaller(c)
	if _, err := h.countAttempt(c, ratelimit.CheckPassword, caller.UserID.String()); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, caller.UserID, request.Body.Password)
}

func (h *handlers) ChangeEmail(c context.Context, request api.ChangeEmailRequestObject) (api.ChangeEmailResponseObject, error) {
	ctx, caller := getCaller(c)
	if _, err := h.countAttempt(c, ratelimit.CheckPassword, caller.UserID.String()); err != nil {
		return nil, err
	}
	user, err := h.Accounts.ChangeEmail(ctx, caller.UserID, *request.Body)
	return api.ChangeEmail200JSONResponse(user), err
}

func (h *handlers) ChangePassword(c context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	ctx, caller := getCaller(c)
	if _, err := h.countAttempt(c, ratelimit.CheckPassword, caller.UserID.String()); err != nil {
		return nil, err
	}
	return api.ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, caller, *request.Body)
}
