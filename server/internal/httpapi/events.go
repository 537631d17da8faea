package httpapi

import (
	"context"

	"evenkeep/server/api"
	"evenkeep/server/internal/realtime"
)

// StreamEvents returns no response object, because the hub takes over the connection.
func (h *handlers) StreamEvents(c context.Context, _ api.StreamEventsRequestObject) (api.StreamEventsResponseObject, error) {
	_, caller := getCaller(c)
	ginContext := getGinContext(c)
	subscriber := realtime.Subscriber{SessionID: caller.SessionID, UserID: caller.UserID, HouseholdID: caller.Scope.Household.ID}
	return nil, h.Hub.Serve(ginContext.Writer, ginContext.Request, subscriber)
}
