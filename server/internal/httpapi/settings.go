package httpapi

import (
	"context"

	"evenkeep/server/api"
)

func (h *handlers) UpdateSettings(c context.Context, request api.UpdateSettingsRequestObject) (api.UpdateSettingsResponseObject, error) {
	ctx, caller := getCaller(c)
	if err := h.Settings.UpdateSettings(ctx, caller.UserID, *request.Body); err != nil {
		return nil, err
	}
	account, err := h.Accounts.GetAccount(ctx, caller.UserID)
	return api.UpdateSettings200JSONResponse(account), err
}

func (h *handlers) GetSchedulePreview(c context.Context, request api.GetSchedulePreviewRequestObject) (api.GetSchedulePreviewResponseObject, error) {
	ctx, caller := getCaller(c)
	preview, err := h.Settings.PreviewSchedule(ctx, caller.Scope, request.Params)
	return api.GetSchedulePreview200JSONResponse(preview), err
}
