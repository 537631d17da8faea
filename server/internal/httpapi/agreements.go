package httpapi

import (
	"context"

	"evenkeep/server/api"
)

func (h *handlers) ListAgreements(c context.Context, _ api.ListAgreementsRequestObject) (api.ListAgreementsResponseObject, error) {
	ctx, caller := getCaller(c)
	agreements, err := h.Agreements.ListAgreements(ctx, caller.Scope)
	return api.ListAgreements200JSONResponse(agreements), err
}

func (h *handlers) AcceptAgreement(c context.Context, request api.AcceptAgreementRequestObject) (api.AcceptAgreementResponseObject, error) {
	ctx, caller := getCaller(c)
	return api.AcceptAgreement204Response{}, h.Agreements.AcceptAgreement(ctx, caller.Scope, request.ID)
}
