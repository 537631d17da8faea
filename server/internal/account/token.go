package account

import (
	"context"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

// ErrUnauthorized refuses a token that is missing, forged, expired or revoked.
var ErrUnauthorized = apperror.New(api.ErrorCodeUnauthorized, "the bearer token is missing, invalid or expired")

var signingMethod = jwt.SigningMethodHS256

// Caller is the authenticated user of a request.
type Caller struct {
	SessionID uuid.UUID
	UserID    uuid.UUID
	Locale    api.Locale
	// Scope is valid only if HasHousehold is true.
	Scope        membership.Scope
	HasHousehold bool
}

// callerRow repeats the user and their household for each current member of that household.
type callerRow struct {
	CallerID  uuid.UUID
	Locale    api.Locale
	Household model.Household  `gorm:"embedded"`
	Member    model.Membership `gorm:"embedded"`
}

// Authenticate returns the user, household and members behind token, in one SQL statement.
func (s *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return Caller{}, ErrUnauthorized
	}

	var rows []callerRow
	err = s.db.WithContext(ctx).Raw(`
		SELECT users.id AS caller_id, users.locale, households.*, members.*
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		LEFT JOIN memberships own ON own.user_id = users.id AND own.left_at IS NULL
		LEFT JOIN households ON households.id = own.household_id
		LEFT JOIN memberships members ON members.household_id = own.household_id AND members.left_at IS NULL
		WHERE sessions.id = ? AND sessions.expires_at > ?`, sessionID, s.clock.Now()).Find(&rows).Error
	if err != nil {
		return Caller{}, fmt.Errorf("load session %s: %w", sessionID, err)
	}
	if len(rows) == 0 {
		return Caller{}, ErrUnauthorized
	}

	first := rows[0]
	caller := Caller{SessionID: sessionID, UserID: first.CallerID, Locale: first.Locale, HasHousehold: first.Household.ID != uuid.Nil}
	if !caller.HasHousehold {
		return caller, nil
	}
	members := make([]model.Membership, len(rows))
	for index, row := range rows {
		members[index] = row.Member
	}
	caller.Scope, err = membership.NewScope(first.Household, members, caller.UserID)
	return caller, err
}

func (s *Service) signToken(session model.Session) (string, error) {
	return jwt.NewWithClaims(signingMethod, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   session.UserID.String(),
		IssuedAt:  jwt.NewNumericDate(s.clock.Now()),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString([]byte(s.config.JWTSecret))
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.config.JWTSecret), nil },
		jwt.WithValidMethods([]string{signingMethod.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now),
	)
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
