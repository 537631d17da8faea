package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

var errInvalidCredentials = apperror.New(api.ErrorCodeInvalidCredentials, "email or password is incorrect")

// SignUp creates an account and its first session.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest) (api.Session, error) {
	email, err := parseEmail(request.Email)
	if err != nil {
		return api.Session{}, err
	}
	passwordHash, err := s.hashPassword("password", request.Password)
	if err != nil {
		return api.Session{}, err
	}
	user := model.User{
		ID:           model.NewID(),
		Email:        email,
		PasswordHash: passwordHash,
		DisplayName:  request.DisplayName,
		Locale:       api.LocaleEn,
		PushEnabled:  true,
		CreatedAt:    s.clock.Now(),
	}
	if request.Locale != nil {
		user.Locale = *request.Locale
	}

	var session api.Session
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Create(&user).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return errEmailTaken
		}
		if err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		session, err = s.createSession(tx, user.ID)
		return err
	})
	return session, err
}

// SignIn starts a session. It answers an unknown email and a wrong password alike.
func (s *Service) SignIn(ctx context.Context, request api.SignInRequest) (api.Session, error) {
	user, found, err := findUserByEmail(s.db.WithContext(ctx), request.Email)
	if err != nil {
		return api.Session{}, err
	}
	passwordHash := []byte(user.PasswordHash)
	if !found {
		if passwordHash, err = s.getDummyHash(); err != nil {
			return api.Session{}, fmt.Errorf("create dummy hash: %w", err)
		}
	}
	if !matchesHash(passwordHash, request.Password) || !found {
		return api.Session{}, errInvalidCredentials
	}

	var session api.Session
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lockedUser, err := membership.LockUser(tx, user.ID)
		if err != nil {
			return err
		}
		// A reset during the comparison must not be followed by a session for the old password.
		if lockedUser.PasswordHash != user.PasswordHash {
			return errInvalidCredentials
		}
		session, err = s.createSession(tx, user.ID)
		return err
	})
	return session, err
}

// SignOut revokes the caller's session.
func (s *Service) SignOut(ctx context.Context, caller Caller) error {
	if err := s.db.WithContext(ctx).Delete(&model.Session{ID: caller.SessionID}).Error; err != nil {
		return fmt.Errorf("delete session %s: %w", caller.SessionID, err)
	}
	s.events.NotifyAccessChanged(ctx, caller.UserID)
	return nil
}

// RefreshSession extends the caller's session and returns a token with the new expiry.
func (s *Service) RefreshSession(ctx context.Context, caller Caller) (api.Session, error) {
	db := s.db.WithContext(ctx)
	session := model.Session{ID: caller.SessionID, UserID: caller.UserID, ExpiresAt: s.clock.Now().Add(s.config.SessionLifetime)}
	if err := db.Select("expires_at").Updates(&session).Error; err != nil {
		return api.Session{}, fmt.Errorf("extend session %s: %w", session.ID, err)
	}
	return s.loadSessionResponse(db, session)
}

func (s *Service) createSession(tx *gorm.DB, userID uuid.UUID) (api.Session, error) {
	now := s.clock.Now()
	session := model.Session{ID: model.NewID(), UserID: userID, CreatedAt: now, ExpiresAt: now.Add(s.config.SessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return api.Session{}, fmt.Errorf("create session of user %s: %w", userID, err)
	}
	return s.loadSessionResponse(tx, session)
}

func (s *Service) loadSessionResponse(db *gorm.DB, session model.Session) (api.Session, error) {
	token, err := s.signToken(session)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token of session %s: %w", session.ID, err)
	}
	user, err := loadUserResponse(db, session.UserID)
	return api.Session{Token: token, User: user}, err
}

func findUserByEmail(db *gorm.DB, email string) (user model.User, found bool, err error) {
	result := db.Find(&user, "email = ?", NormalizeEmail(email))
	if result.Error != nil {
		return model.User{}, false, fmt.Errorf("find user by email: %w", result.Error)
	}
	return user, result.RowsAffected > 0, nil
}
