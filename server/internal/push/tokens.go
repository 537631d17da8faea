package push

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/model"
)

// maxDeviceCount keeps one push within Gorush's limit of notifications per request.
const maxDeviceCount = 20

// TokenService binds native device tokens to sessions, so that revoking a session ends its pushes.
type TokenService struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewTokenService returns a TokenService.
func NewTokenService(db *gorm.DB, clock clock.Clock) *TokenService {
	return &TokenService{db: db, clock: clock}
}

// RegisterToken replaces the session's token, and takes it from any other session: a phone that
// changed user must not receive the previous user's pushes.
func (s *TokenService) RegisterToken(ctx context.Context, sessionID uuid.UUID, request api.PushTokenRequest) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Without this lock, simultaneous registrations of one token would violate its unique index.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", request.Token).Error; err != nil {
			return err
		}
		if err := clearTokens(tx.Where("push_token = ?", request.Token)); err != nil {
			return err
		}
		return tx.Model(&model.Session{ID: sessionID}).
			Updates(model.Session{PushToken: &request.Token, PushPlatform: &request.Platform}).Error
	})
	if err != nil {
		return fmt.Errorf("register push token of session %s: %w", sessionID, err)
	}
	return nil
}

// DeleteToken removes the session's token, if it has one.
func (s *TokenService) DeleteToken(ctx context.Context, sessionID uuid.UUID) error {
	return clearTokens(s.db.WithContext(ctx).Where("id = ?", sessionID))
}

// listDevices returns the user's newest sessions that are valid and have a token.
func (s *TokenService) listDevices(ctx context.Context, userID uuid.UUID) ([]model.Session, error) {
	var devices []model.Session
	err := s.db.WithContext(ctx).
		Where("user_id = ? AND push_token IS NOT NULL AND expires_at > ?", userID, s.clock.Now()).
		Order("expires_at DESC").Limit(maxDeviceCount).Find(&devices).Error
	if err != nil {
		return nil, fmt.Errorf("list devices of user %s: %w", userID, err)
	}
	return devices, nil
}

// deleteDeadToken matches the token and not the session, which may have a new token by now.
func (s *TokenService) deleteDeadToken(ctx context.Context, token string) error {
	return clearTokens(s.db.WithContext(ctx).Where("push_token = ?", token))
}

func clearTokens(sessions *gorm.DB) error {
	if err := sessions.Model(&model.Session{}).Updates(map[string]any{"push_token": nil, "push_platform": nil}).Error; err != nil {
		return fmt.Errorf("clear push token: %w", err)
	}
	return nil
}
