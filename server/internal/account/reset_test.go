package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/account"
	"evenkeep/server/internal/apitest"
)

const newPassword = "a new password"

func requestResetCode(t *testing.T, server *apitest.Server, email string) string {
	t.Helper()
	server.NewClient().Post("/auth/password-reset", api.PasswordResetRequest{Email: email}).RequireStatus(http.StatusNoContent)
	mails := server.Events.Take().ResetMails
	require.Len(t, mails, 1)
	return mails[0].Code
}

func confirmReset(server *apitest.Server, email, code string) *apitest.Response {
	return server.NewClient().Post("/auth/password-reset/confirm", api.PasswordResetConfirmation{Email: email, Code: code, Password: newPassword})
}

func TestResetSetsNewPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.SignUp("Mia")
	code := requestResetCode(t, server, mia.Email)

	confirmReset(server, mia.Email, code[:3]+" "+code[3:]).RequireStatus(http.StatusOK)

	signIn(server, mia.Email, newPassword).RequireStatus(http.StatusOK)
	signIn(server, mia.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestResetRevokesEarlierSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.SignUp("Mia")

	confirmReset(server, mia.Email, requestResetCode(t, server, mia.Email)).RequireStatus(http.StatusOK)

	mia.Get("/account").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	assert.Equal(t, []uuid.UUID{mia.UserID}, server.Events.Take().AccessChangedUserIDs)
}

func TestResetRequestHidesUnknownEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.NewClient().Post("/auth/password-reset", api.PasswordResetRequest{Email: "nobody@example.com"})

	response.RequireStatus(http.StatusNoContent)
	assert.Empty(t, server.Events.Take().ResetMails)
}

func TestResetCodeWorksOnceUnderSimultaneousUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.SignUp("Mia")
	code := requestResetCode(t, server, mia.Email)
	confirm := func() *apitest.Response { return confirmReset(server, mia.Email, code) }

	responses := apitest.RunConcurrently(confirm, confirm)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusBadRequest}, apitest.ListStatuses(responses))
}

func TestResetCodeExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.SignUp("Mia")
	code := requestResetCode(t, server, mia.Email)

	server.Clock.Advance(account.ResetCodeLifetime)

	confirmReset(server, mia.Email, code).RequireError(http.StatusBadRequest, api.ErrorCodeResetCodeInvalid)
}

func TestResetCodeIsInvalidAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.SignUp("Mia")
	code := requestResetCode(t, server, mia.Email)

	for range 5 {
		confirmReset(server, mia.Email, "wrong").RequireError(http.StatusBadRequest, api.ErrorCodeResetCodeInvalid)
	}

	confirmReset(server, mia.Email, code).RequireError(http.StatusBadRequest, api.ErrorCodeResetCodeInvalid)
}

func TestNewResetCodeHasItsOwnAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.SignUp("Mia")
	requestResetCode(t, server, mia.Email)
	for range 5 {
		confirmReset(server, mia.Email, "wrong")
	}

	confirmReset(server, mia.Email, requestResetCode(t, server, mia.Email)).RequireStatus(http.StatusOK)
}

func TestResetCodeBelongsToOneAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.SignUp("Mia"), server.SignUp("Ken")

	response := confirmReset(server, ken.Email, requestResetCode(t, server, mia.Email))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeResetCodeInvalid)
}

func TestChangeEmailInvalidatesResetCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.SignUp("Mia")
	code := requestResetCode(t, server, mia.Email)

	mia.Put("/account/email", api.ChangeEmailRequest{Email: "new@example.com", Password: apitest.Password}).RequireStatus(http.StatusOK)

	confirmReset(server, "new@example.com", code).RequireError(http.StatusBadRequest, api.ErrorCodeResetCodeInvalid)
}
