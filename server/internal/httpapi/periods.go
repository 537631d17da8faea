package httpapi

import (
	"context"

	"evenkeep/server/api"
	"evenkeep/server/internal/paging"
)

func (h *handlers) ListPeriods(c context.Context, request api.ListPeriodsRequestObject) (api.ListPeriodsResponseObject, error) {
	ctx, caller := getCaller(c)
	periods, err := h.Periods.ListPeriods(ctx, caller.Scope, paging.Request(request.Params))
	return api.ListPeriods200JSONResponse(periods), err
}

func (h *handlers) SetPeriodSkipped(c context.Context, request api.SetPeriodSkippedRequestObject) (api.SetPeriodSkippedResponseObject, error) {
	ctx, caller := getCaller(c)
	period, err := h.Periods.SetSkipped(ctx, caller.Scope, request.ID, request.Body.Skipped)
	return api.SetPeriodSkipped200JSONResponse(period), err
}
