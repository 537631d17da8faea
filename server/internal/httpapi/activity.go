package httpapi

import (
	"context"

	"evenkeep/server/api"
	"evenkeep/server/internal/paging"
)

func (h *handlers) ListActivity(c context.Context, request api.ListActivityRequestObject) (api.ListActivityResponseObject, error) {
	ctx, caller := getCaller(c)
	activity, err := h.Activity.ListActivity(ctx, caller.Scope, paging.Request(request.Params))
	return api.ListActivity200JSONResponse(activity), err
}
