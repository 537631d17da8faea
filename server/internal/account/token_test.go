package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/app"
)

// resignToken returns a token with the claims of user's session, after edit, signed with method and key.
func resignToken(t *testing.T, user *apitest.Client, method jwt.SigningMethod, key any, edit func(*jwt.RegisteredClaims)) string {
	t.Helper()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(user.Token, &claims)
	require.NoError(t, err)
	if edit != nil {
		edit(&claims)
	}
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func TestOnlyATokenThatTheServerWouldIssueIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.SignUp("Mia")
	key := []byte(apitest.JWTSecret)
	editClaims := func(edit func(*jwt.RegisteredClaims)) string {
		return resignToken(t, mia, jwt.SigningMethodHS256, key, edit)
	}
	client := server.NewClient()
	client.Token = editClaims(nil)
	client.Get("/account").RequireStatus(http.StatusOK)

	for description, token := range map[string]string{
		"unsigned":          resignToken(t, mia, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, nil),
		"wrong key":         resignToken(t, mia, jwt.SigningMethodHS256, []byte("another-key-of-at-least-32-bytes!"), nil),
		"empty key":         resignToken(t, mia, jwt.SigningMethodHS256, []byte{}, nil),
		"other algorithm":   resignToken(t, mia, jwt.SigningMethodHS512, key, nil),
		"signature removed": mia.Token[:strings.LastIndex(mia.Token, ".")+1],
		"expired":           editClaims(func(claims *jwt.RegisteredClaims) { claims.ExpiresAt = jwt.NewNumericDate(apitest.StartTime) }),
		"no expiry":         editClaims(func(claims *jwt.RegisteredClaims) { claims.ExpiresAt = nil }),
		"unknown session":   editClaims(func(claims *jwt.RegisteredClaims) { claims.ID = uuid.NewString() }),
		"no session":        editClaims(func(claims *jwt.RegisteredClaims) { claims.ID = "" }),
		"not a JWT":         "a.b.c",
	} {
		client.Token = token

		assert.Equal(t, http.StatusUnauthorized, client.Get("/account").Status, description)
	}
}

func TestTokenExpiresWithItsSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(d *app.Dependencies) { d.Config.SessionLifetime = time.Hour })
	mia := server.SignUp("Mia")

	server.Clock.Advance(time.Hour)

	mia.Get("/account").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestRevokedTokenIsRefusedByAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.SignUp("Mia")
	otherInstanceClient := server.StartInstance().NewClient()
	otherInstanceClient.Token = mia.Token
	otherInstanceClient.Get("/account").RequireStatus(http.StatusOK)

	mia.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	otherInstanceClient.Get("/account").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}
