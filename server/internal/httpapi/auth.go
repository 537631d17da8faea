package httpapi

import (
	"context"

	"evenkeep/server/api"
	"evenkeep/server/internal/account"
	"evenkeep/server/internal/ratelimit"
)

// countAttempt applies the rate limits of action, and returns the context to pass to services.
func (h *handlers) countAttempt(c context.Context, action ratelimit.Action, accountKey string) (context.Context, error) {
	ginContext := getGinContext(c)
	ctx := ginContext.Request.Context()
	return ctx, h.Limiter.CountAttempt(ctx, action, ginContext.ClientIP(), accountKey)
}

func (h *handlers) SignUp(c context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	ctx, err := h.countAttempt(c, ratelimit.SignUp, account.NormalizeEmail(request.Body.Email))
	if err != nil {
		return nil, err
	}
	session, err := h.Accounts.SignUp(ctx, *request.Body)
	return api.SignUp201JSONResponse(session), err
}

func (h *handlers) SignIn(c context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	ctx, err := h.countAttempt(c, ratelimit.SignIn, account.NormalizeEmail(request.Body.Email))
	if err != nil {
		return nil, err
	}
	session, err := h.Accounts.SignIn(ctx, *request.Body)
	return api.SignIn200JSONResponse(session), err
}

func (h *handlers) SignOut(c context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	ctx, caller := getCaller(c)
	return api.SignOut204Response{}, h.Accounts.SignOut(ctx, caller)
}

func (h *handlers) RefreshSession(c context.Context, _ api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	ctx, caller := getCaller(c)
	session, err := h.Accounts.RefreshSession(ctx, caller)
	return api.RefreshSession200JSONResponse(session), err
}

func (h *handlers) RequestPasswordReset(c context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	ctx, err := h.countAttempt(c, ratelimit.RequestReset, account.NormalizeEmail(request.Body.Email))
	if err != nil {
		return nil, err
	}
	return api.RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, request.Body.Email)
}

func (h *handlers) ConfirmPasswordReset(c context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	ctx, err := h.countAttempt(c, ratelimit.ConfirmReset, account.NormalizeEmail(request.Body.Email))
	if err != nil {
		return nil, err
	}
	session, err := h.Accounts.ConfirmPasswordReset(ctx, *request.Body)
	return api.ConfirmPasswordReset200JSONResponse(session), err
}
