package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/dev/standin"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/app"
)

const loopbackAddress = "127.0.0.1:50000"

func callRoute(t *testing.T, routes *devRoutes, remoteAddress, method, path string) *httptest.ResponseRecorder {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), method, path, nil)
	request.RemoteAddr = remoteAddress
	request.Header.Set("X-Forwarded-For", "127.0.0.1")
	response := httptest.NewRecorder()
	routes.mount(http.NotFoundHandler()).ServeHTTP(response, request)
	return response
}

func TestDevRoutesAnswerOnlyOnLoopback(t *testing.T) {
	routes := &devRoutes{mails: &standin.MailRecorder{}}
	for remoteAddress, expectedStatus := range map[string]int{
		loopbackAddress:      http.StatusOK,
		"[::1]:50000":        http.StatusOK,
		"192.168.1.20:50000": http.StatusNotFound,
	} {
		assert.Equal(t, expectedStatus, callRoute(t, routes, remoteAddress, http.MethodGet, "/dev/mails").Code, remoteAddress)
	}
}

func TestExpiredInviteIsRefused(t *testing.T) {
	server := apitest.NewServer(t)
	inviteCode := *server.CreateLoneMember().GetAccount().Household.InviteCode
	routes := &devRoutes{dependencies: app.Dependencies{DB: server.DB, Clock: server.Clock}}

	callRoute(t, routes, loopbackAddress, http.MethodPost, "/dev/invites/"+inviteCode+"/expire")

	response := server.SignUp("Ken").Post("/households/join", api.JoinHouseholdRequest{InviteCode: inviteCode})
	response.RequireError(http.StatusConflict, api.ErrorCodeInviteExpired)
}

func TestOnlyLocalOriginsAreAllowed(t *testing.T) {
	for origin, expected := range map[string]bool{
		"http://localhost:8081":        true,
		"http://192.168.1.20:8081":     true,
		"https://example.com":          false,
		"http://localhost.example.com": false,
		"null":                         false,
	} {
		assert.Equal(t, expected, isLocalOrigin(origin), origin)
	}
}
