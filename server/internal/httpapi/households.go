package httpapi

import (
	"context"

	"evenkeep/server/api"
	"evenkeep/server/internal/ratelimit"
)

func (h *handlers) CreateHousehold(c context.Context, request api.CreateHouseholdRequestObject) (api.CreateHouseholdResponseObject, error) {
	ctx, caller := getCaller(c)
	household, err := h.Households.CreateHousehold(ctx, caller.UserID, *request.Body)
	return api.CreateHousehold201JSONResponse(household), err
}

func (h *handlers) JoinHousehold(c context.Context, request api.JoinHouseholdRequestObject) (api.JoinHouseholdResponseObject, error) {
	ctx, caller := getCaller(c)
	if _, err := h.countAttempt(c, ratelimit.Join, caller.UserID.String()); err != nil {
		return nil, err
	}
	household, err := h.Households.JoinHousehold(ctx, caller.UserID, *request.Body)
	return api.JoinHousehold200JSONResponse(household), err
}

func (h *handlers) RenewInvite(c context.Context, _ api.RenewInviteRequestObject) (api.RenewInviteResponseObject, error) {
	ctx, caller := getCaller(c)
	household, err := h.Households.RenewInvite(ctx, caller.Scope)
	return api.RenewInvite200JSONResponse(household), err
}

func (h *handlers) GetLeavePreview(c context.Context, _ api.GetLeavePreviewRequestObject) (api.GetLeavePreviewResponseObject, error) {
	ctx, caller := getCaller(c)
	preview, err := h.Households.PreviewLeave(ctx, caller.Scope)
	return api.GetLeavePreview200JSONResponse(preview), err
}

func (h *handlers) LeaveHousehold(c context.Context, _ api.LeaveHouseholdRequestObject) (api.LeaveHouseholdResponseObject, error) {
	ctx, caller := getCaller(c)
	return api.LeaveHousehold204Response{}, h.Households.LeaveHousehold(ctx, caller.UserID)
}
