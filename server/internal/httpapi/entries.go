package httpapi

import (
	"context"

	"github.com/google/uuid"

	"evenkeep/server/api"
)

func (h *handlers) GetHome(c context.Context, request api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	ctx, caller := getCaller(c)
	var includedIDs []uuid.UUID
	if request.Params.IncludeEntryIds != nil {
		includedIDs = *request.Params.IncludeEntryIds
	}
	home, err := h.Entries.GetHome(ctx, caller.Scope, includedIDs)
	return api.GetHome200JSONResponse(home), err
}

func (h *handlers) ListEntries(c context.Context, request api.ListEntriesRequestObject) (api.ListEntriesResponseObject, error) {
	ctx, caller := getCaller(c)
	entries, err := h.Entries.ListEntries(ctx, caller.Scope, request.Params)
	return api.ListEntries200JSONResponse(entries), err
}

func (h *handlers) CreateEntry(c context.Context, request api.CreateEntryRequestObject) (api.CreateEntryResponseObject, error) {
	ctx, caller := getCaller(c)
	entry, created, err := h.Entries.CreateEntry(ctx, caller.Scope, *request.Body)
	if created {
		return api.CreateEntry201JSONResponse(entry), err
	}
	return api.CreateEntry200JSONResponse(entry), err
}

func (h *handlers) GetEntry(c context.Context, request api.GetEntryRequestObject) (api.GetEntryResponseObject, error) {
	ctx, caller := getCaller(c)
	entry, err := h.Entries.GetEntry(ctx, caller.Scope, request.ID)
	return api.GetEntry200JSONResponse(entry), err
}

func (h *handlers) UpdateEntry(c context.Context, request api.UpdateEntryRequestObject) (api.UpdateEntryResponseObject, error) {
	ctx, caller := getCaller(c)
	entry, err := h.Entries.UpdateEntry(ctx, caller.Scope, request.ID, *request.Body)
	return api.UpdateEntry200JSONResponse(entry), err
}

func (h *handlers) DeleteEntry(c context.Context, request api.DeleteEntryRequestObject) (api.DeleteEntryResponseObject, error) {
	ctx, caller := getCaller(c)
	entry, err := h.Entries.DeleteEntry(ctx, caller.Scope, request.ID, request.Params.UpdatedAt)
	return api.DeleteEntry200JSONResponse(entry), err
}

func (h *handlers) ThankEntry(c context.Context, request api.ThankEntryRequestObject) (api.ThankEntryResponseObject, error) {
	ctx, caller := getCaller(c)
	entry, err := h.Entries.ThankEntry(ctx, caller.Scope, request.ID)
	return api.ThankEntry200JSONResponse(entry), err
}
