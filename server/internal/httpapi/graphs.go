package httpapi

import (
	"context"

	"evenkeep/server/api"
)

func (h *handlers) GetEarningsGraph(c context.Context, request api.GetEarningsGraphRequestObject) (api.GetEarningsGraphResponseObject, error) {
	ctx, caller := getCaller(c)
	graph, err := h.Reports.GetEarningsGraph(ctx, caller.Scope, request.Params)
	return api.GetEarningsGraph200JSONResponse(graph), err
}

func (h *handlers) GetChoreGraph(c context.Context, request api.GetChoreGraphRequestObject) (api.GetChoreGraphResponseObject, error) {
	ctx, caller := getCaller(c)
	graph, err := h.Reports.GetChoreGraph(ctx, caller.Scope, request.Params.PeriodID)
	return api.GetChoreGraph200JSONResponse(graph), err
}
