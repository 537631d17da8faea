package httpapi_test

import (
	"log/slog"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/app"
)

// createLoggedServer logs at every level.
func createLoggedServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	return server.StartInstance(func(d *app.Dependencies) {
		d.Logger = slog.New(slog.NewTextHandler(server.Logs, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
}

// assertLogsHoldNone waits for the line of response, which is written after it is sent.
func assertLogsHoldNone(t *testing.T, server *apitest.Server, response *apitest.Response, secrets []string) {
	t.Helper()
	apitest.WaitUntil(t, func() bool { return strings.Contains(server.Logs.String(), response.Header.Get("X-Request-Id")) })
	for _, secret := range secrets {
		// Word boundaries keep a short code from matching inside an id or a duration.
		assert.NotRegexp(t, `(^|[^\w.-])`+regexp.QuoteMeta(secret)+`\b`, server.Logs.String())
	}
}

func TestLogsHoldNoSecretsOrAmounts(t *testing.T) {
	t.Parallel()
	server := createLoggedServer(t)
	mia, ken := server.SignUp("Mia"), server.SignUp("Ken")
	inviteCode := *mia.CreateHousehold().InviteCode
	ken.Post("/households/join", api.JoinHouseholdRequest{InviteCode: inviteCode}).RequireStatus(http.StatusOK)
	household := addPrivateData(t, ken, mia)
	ken.Put("/account/push-token", api.PushTokenRequest{Token: "device-token", Platform: api.PushPlatformIos}).RequireStatus(http.StatusNoContent)
	for _, route := range listAuthenticatedRoutes(t) {
		if route.method == http.MethodGet {
			path, _ := route.buildRequest(server.Clock.Now(), func(field string) uuid.UUID { return household.idsByKind[resourceKindsByField[field]] })
			ken.Get(path)
		}
	}
	mia.Post("/auth/signin", api.SignInRequest{Email: mia.Email, Password: "a wrong password"}).RequireStatus(http.StatusUnauthorized)
	mia.Post("/auth/password-reset", api.PasswordResetRequest{Email: mia.Email}).RequireStatus(http.StatusNoContent)
	resetCode := server.Events.Take().ResetMails[0].Code

	response := mia.Post("/auth/password-reset/confirm", api.PasswordResetConfirmation{Email: mia.Email, Code: resetCode, Password: "a new password"})

	response.RequireStatus(http.StatusOK)
	assertLogsHoldNone(t, server, response, append(household.secrets,
		mia.Email, mia.Token, ken.Token, inviteCode, resetCode, "device-token",
		apitest.Password, "a wrong password", "a new password", apitest.JWTSecret,
	))
}

// PostgreSQL's detail of a constraint violation quotes the whole row.
func TestLogOfADatabaseErrorHoldsNoRowValues(t *testing.T) {
	t.Parallel()
	server := createLoggedServer(t)
	mia, _ := server.CreatePairedHousehold()
	periodID := mia.ListPeriods()[0].ID
	request := mia.BuildSettleRequest(periodID)
	request.In1 = 82_828_282
	require.NoError(t, server.DB.Exec("ALTER TABLE settlements ADD CHECK (false) NOT VALID").Error)
	require.NoError(t, server.DB.Exec("ALTER TABLE users ADD CHECK (false) NOT VALID").Error)

	mia.SendSettleRequest(periodID, request).RequireStatus(http.StatusInternalServerError)
	response := mia.Post("/auth/signup", api.SignUpRequest{Email: "zoe@example.com", Password: apitest.Password, DisplayName: "Zoe"})

	response.RequireStatus(http.StatusInternalServerError)
	assertLogsHoldNone(t, server, response, []string{"82828282", "zoe@example.com", "$2a"})
}
