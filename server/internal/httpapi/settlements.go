package httpapi

import (
	"context"

	"evenkeep/server/api"
	"evenkeep/server/internal/paging"
)

func (h *handlers) GetSettlementPreview(c context.Context, request api.GetSettlementPreviewRequestObject) (api.GetSettlementPreviewResponseObject, error) {
	ctx, caller := getCaller(c)
	preview, err := h.Settlements.GetPreview(ctx, caller.Scope, request.ID)
	return api.GetSettlementPreview200JSONResponse(preview), err
}

func (h *handlers) SettlePeriod(c context.Context, request api.SettlePeriodRequestObject) (api.SettlePeriodResponseObject, error) {
	ctx, caller := getCaller(c)
	settlement, created, err := h.Settlements.SettlePeriod(ctx, caller.Scope, request.ID, *request.Body)
	if created {
		return api.SettlePeriod201JSONResponse(settlement), err
	}
	return api.SettlePeriod200JSONResponse(settlement), err
}

func (h *handlers) ListSettlements(c context.Context, request api.ListSettlementsRequestObject) (api.ListSettlementsResponseObject, error) {
	ctx, caller := getCaller(c)
	settlements, err := h.Settlements.ListSettlements(ctx, caller.Scope, paging.Request(request.Params))
	return api.ListSettlements200JSONResponse(settlements), err
}

func (h *handlers) GetSettlement(c context.Context, request api.GetSettlementRequestObject) (api.GetSettlementResponseObject, error) {
	ctx, caller := getCaller(c)
	settlement, err := h.Settlements.GetSettlement(ctx, caller.Scope, request.ID)
	return api.GetSettlement200JSONResponse(settlement), err
}

func (h *handlers) SetSettlementPaid(c context.Context, request api.SetSettlementPaidRequestObject) (api.SetSettlementPaidResponseObject, error) {
	ctx, caller := getCaller(c)
	settlement, err := h.Settlements.SetPaid(ctx, caller.Scope, request.ID, request.Body.Paid)
	return api.SetSettlementPaid200JSONResponse(settlement), err
}

func (h *handlers) RequestReopen(c context.Context, request api.RequestReopenRequestObject) (api.RequestReopenResponseObject, error) {
	ctx, caller := getCaller(c)
	settlement, err := h.Settlements.RequestReopen(ctx, caller.Scope, request.ID)
	return api.RequestReopen200JSONResponse(settlement), err
}

func (h *handlers) DismissReopenRequest(c context.Context, request api.DismissReopenRequestRequestObject) (api.DismissReopenRequestResponseObject, error) {
	ctx, caller := getCaller(c)
	settlement, err := h.Settlements.DismissReopenRequest(ctx, caller.Scope, request.ID)
	return api.DismissReopenRequest200JSONResponse(settlement), err
}

func (h *handlers) ApproveReopenRequest(c context.Context, request api.ApproveReopenRequestRequestObject) (api.ApproveReopenRequestResponseObject, error) {
	ctx, caller := getCaller(c)
	settlement, err := h.Settlements.ApproveReopenRequest(ctx, caller.Scope, request.ID)
	return api.ApproveReopenRequest200JSONResponse(settlement), err
}
