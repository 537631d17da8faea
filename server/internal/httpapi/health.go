package httpapi

import (
	"context"
	"fmt"

	"evenkeep/server/api"
)

func (h *handlers) CheckLiveness(context.Context, api.CheckLivenessRequestObject) (api.CheckLivenessResponseObject, error) {
	return api.CheckLiveness204Response{}, nil
}

// CheckReadiness depends on PostgreSQL alone, because every write works without Redis.
func (h *handlers) CheckReadiness(c context.Context, _ api.CheckReadinessRequestObject) (api.CheckReadinessResponseObject, error) {
	if err := h.db.WithContext(getGinContext(c).Request.Context()).Exec("SELECT 1").Error; err != nil {
		return nil, fmt.Errorf("check database: %w", err)
	}
	return api.CheckReadiness204Response{}, nil
}
