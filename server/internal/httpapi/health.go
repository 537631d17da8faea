package httpapi

import (
	"context"

	"evenkeep/server/api"
)

func (h *handlers) CheckLiveness(context.Context, api.CheckLivenessRequestObject) (api.CheckLivenessResponseObject, error) {
	return api.CheckLiveness204Response{}, nil
}

// CheckReadiness depends on PostgreSQL alone, because every write works without Redis.
func (h *handlers) CheckReadiness(c context.Context, _ api.CheckReadinessRequestObject) (api.CheckReadinessResponseObject, error) {
	ginContext := getGinContext(c)
	if err := h.db.WithContext(ginContext.Request.Context()).Exec("SELECT 1").Error; err != nil {
		_ = ginContext.Error(err) // For logRequest.
		return nil, errUnavailable
	}
	return api.CheckReadiness204Response{}, nil
}
