package httpapi

import (
	"context"

	"evenkeep/server/api"
)

func (h *handlers) ListChoreTypes(c context.Context, _ api.ListChoreTypesRequestObject) (api.ListChoreTypesResponseObject, error) {
	ctx, caller := getCaller(c)
	choreTypes, err := h.Chores.ListChoreTypes(ctx, caller.Scope)
	return api.ListChoreTypes200JSONResponse(choreTypes), err
}

func (h *handlers) ReorderChoreTypes(c context.Context, request api.ReorderChoreTypesRequestObject) (api.ReorderChoreTypesResponseObject, error) {
	ctx, caller := getCaller(c)
	choreTypes, err := h.Chores.ReorderChoreTypes(ctx, caller.Scope, request.Body.Ids)
	return api.ReorderChoreTypes200JSONResponse(choreTypes), err
}

func (h *handlers) SaveChoreType(c context.Context, request api.SaveChoreTypeRequestObject) (api.SaveChoreTypeResponseObject, error) {
	ctx, caller := getCaller(c)
	choreType, err := h.Chores.SaveChoreType(ctx, caller.Scope, request.ID, *request.Body)
	return api.SaveChoreType200JSONResponse(choreType), err
}

func (h *handlers) RemoveChoreType(c context.Context, request api.RemoveChoreTypeRequestObject) (api.RemoveChoreTypeResponseObject, error) {
	ctx, caller := getCaller(c)
	return api.RemoveChoreType204Response{}, h.Chores.RemoveChoreType(ctx, caller.Scope, request.ID)
}

func (h *handlers) RestoreChoreType(c context.Context, request api.RestoreChoreTypeRequestObject) (api.RestoreChoreTypeResponseObject, error) {
	ctx, caller := getCaller(c)
	choreType, err := h.Chores.RestoreChoreType(ctx, caller.Scope, request.ID)
	return api.RestoreChoreType200JSONResponse(choreType), err
}
