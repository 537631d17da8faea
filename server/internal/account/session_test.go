package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/app"
)

func signIn(server *apitest.Server, email, password string) *apitest.Response {
	return server.NewClient().Post("/auth/signin", api.SignInRequest{Email: email, Password: password})
}

func signUp(server *apitest.Server, email, password string) *apitest.Response {
	return server.NewClient().Post("/auth/signup", api.SignUpRequest{Email: email, Password: password, DisplayName: "Mia"})
}

func TestSignUpCreatesUserWithoutHousehold(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).SignUp("Mia")

	actual := mia.GetAccount()

	expectedUser := api.User{
		ID: mia.UserID, Email: mia.Email, DisplayName: "Mia", PushEnabled: true, Locale: api.LocaleEn,
		CreatedAt: apitest.StartTime.Add(time.Millisecond),
	}
	assert.Equal(t, api.Account{User: expectedUser}, actual)
}

func TestEmailIsComparedWithoutCaseSpacesOrWidth(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUp(server, " Mia@Example.com ", apitest.Password).RequireStatus(http.StatusCreated)

	for _, email := range []string{"mia@example.com", "MIA@EXAMPLE.COM ", "ｍｉａ＠ｅｘａｍｐｌｅ．ｃｏｍ"} {
		signIn(server, email, apitest.Password).RequireStatus(http.StatusOK)
	}
}

func TestSignUpRejectsTakenEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.SignUp("Mia")

	signUp(server, strings.ToUpper(mia.Email), apitest.Password).RequireError(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestSignUpRejectsMalformedEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, email := range []string{"mia", "mia@", "mia@example", "m ia@example.com", "a@example.com\r\nBcc: b@example.com", "\"a\r\n b\"@example.com"} {
		signUp(server, email, apitest.Password).RequireInvalidField("email")
	}
}

func TestSignUpRejectsPasswordOutsideLimits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, password := range []string{"1234567", strings.Repeat("a", 73), strings.Repeat("あ", 25)} {
		signUp(server, "mia@example.com", password).RequireInvalidField("password")
	}
}

func TestPasswordIsNotTrimmed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUp(server, "mia@example.com", " padded password ").RequireStatus(http.StatusCreated)

	signIn(server, "mia@example.com", "padded password").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestSignInComparesBytesPastBcryptLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	password := strings.Repeat("a", 72)
	signUp(server, "mia@example.com", password).RequireStatus(http.StatusCreated)

	signIn(server, "mia@example.com", password+"b").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestSignInAnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.SignUp("Mia")

	wrongPassword := signIn(server, mia.Email, "wrong password")
	unknownEmail := signIn(server, "nobody@example.com", apitest.Password)

	assert.Equal(t,
		wrongPassword.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials),
		unknownEmail.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials))
}

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.SignUp("Mia")
	tablet := server.SignIn(phone.Email)

	phone.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/account").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	tablet.Get("/account").RequireStatus(http.StatusOK)
	assert.Equal(t, []uuid.UUID{phone.UserID}, server.Events.Take().AccessChangedUserIDs)
}

func TestRefreshExtendsSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(d *app.Dependencies) { d.Config.SessionLifetime = time.Hour })
	mia := server.SignUp("Mia")
	server.Clock.Advance(50 * time.Minute)

	mia.Token = apitest.Decode[api.Session](mia.Post("/auth/refresh", nil), http.StatusOK).Token

	server.Clock.Advance(50 * time.Minute)
	mia.Get("/account").RequireStatus(http.StatusOK)
}

func TestChangeEmailReplacesSignInAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.SignUp("Mia")

	response := mia.Put("/account/email", api.ChangeEmailRequest{Email: "New@Example.com", Password: apitest.Password})

	assert.Equal(t, "new@example.com", apitest.Decode[api.User](response, http.StatusOK).Email)
	signIn(server, "new@example.com", apitest.Password).RequireStatus(http.StatusOK)
	signIn(server, mia.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestChangeEmailRejectsTakenEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, ken := server.SignUp("Mia"), server.SignUp("Ken")

	response := mia.Put("/account/email", api.ChangeEmailRequest{Email: ken.Email, Password: apitest.Password})

	response.RequireError(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestChangePasswordRevokesOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.SignUp("Mia")
	tablet := server.SignIn(phone.Email)

	request := api.ChangePasswordRequest{CurrentPassword: apitest.Password, NewPassword: "a new password"}
	phone.Put("/account/password", request).RequireStatus(http.StatusNoContent)

	phone.Get("/account").RequireStatus(http.StatusOK)
	tablet.Get("/account").RequireStatus(http.StatusUnauthorized)
	signIn(server, phone.Email, "a new password").RequireStatus(http.StatusOK)
}

func TestAccountChangesRequireCurrentPassword(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).SignUp("Mia")

	for _, response := range []*apitest.Response{
		mia.Put("/account/email", api.ChangeEmailRequest{Email: "new@example.com", Password: "wrong"}),
		mia.Put("/account/password", api.ChangePasswordRequest{CurrentPassword: "wrong", NewPassword: "a new password"}),
		mia.Delete("/account", api.DeleteAccountRequest{Password: "wrong"}),
	} {
		response.RequireError(http.StatusBadRequest, api.ErrorCodePasswordIncorrect)
	}
}
