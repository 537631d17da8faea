package httpapi

import (
	"bytes"
	"context"

	"evenkeep/server/api"
)

func (h *handlers) UploadPhoto(c context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	ctx, caller := getCaller(c)
	if err := h.Photos.SavePhoto(ctx, caller.UserID, request.Body); err != nil {
		return nil, err
	}
	user, err := h.Accounts.GetUser(ctx, caller.UserID)
	return api.UploadPhoto200JSONResponse(user), err
}

func (h *handlers) DeletePhoto(c context.Context, _ api.DeletePhotoRequestObject) (api.DeletePhotoResponseObject, error) {
	ctx, caller := getCaller(c)
	if err := h.Photos.DeletePhoto(ctx, caller.UserID); err != nil {
		return nil, err
	}
	user, err := h.Accounts.GetUser(ctx, caller.UserID)
	return api.DeletePhoto200JSONResponse(user), err
}

func (h *handlers) GetMemberPhoto(c context.Context, request api.GetMemberPhotoRequestObject) (api.GetMemberPhotoResponseObject, error) {
	ctx, caller := getCaller(c)
	content, err := h.Photos.GetPhoto(ctx, caller.UserID, request.ID)
	return api.GetMemberPhoto200ImageJpegResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}
