package account

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/width"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/model"
)

// maxPasswordBytes is the longest input that bcrypt reads.
const maxPasswordBytes = 72

var (
	errEmailTaken  = apperror.New(api.ErrorCodeEmailTaken, "email belongs to another account").WithField("email")
	fieldValidator = validator.New()
)

// NormalizeEmail returns the form in which an email is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(width.Fold.String(email)))
}

func parseEmail(input string) (string, error) {
	email := NormalizeEmail(input)
	if fieldValidator.Var(email, "email") != nil {
		return "", apperror.Invalid("email", "must be an address such as name@example.com")
	}
	return email, nil
}

// ChangeEmail replaces the user's email, given their password.
func (s *Service) ChangeEmail(ctx context.Context, userID uuid.UUID, request api.ChangeEmailRequest) (api.User, error) {
	email, err := parseEmail(request.Email)
	if err != nil {
		return api.User{}, err
	}
	if err := s.checkPassword(ctx, userID, "password", request.Password); err != nil {
		return api.User{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&model.User{ID: userID}).Update("email", email).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return errEmailTaken
		}
		if err != nil {
			return fmt.Errorf("update email of user %s: %w", userID, err)
		}
		return deleteResetCode(tx, userID)
	})
	if err != nil {
		return api.User{}, err
	}
	return s.GetUser(ctx, userID)
}

// ChangePassword replaces the caller's password and revokes their other sessions.
func (s *Service) ChangePassword(ctx context.Context, caller Caller, request api.ChangePasswordRequest) error {
	if err := s.checkPassword(ctx, caller.UserID, "currentPassword", request.CurrentPassword); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword("newPassword", request.NewPassword)
	if err != nil {
		return err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return replacePassword(tx, caller.UserID, passwordHash, caller.SessionID)
	})
	if err != nil {
		return err
	}
	s.events.NotifyAccessChanged(ctx, caller.UserID)
	return nil
}

// replacePassword also revokes the reset code and every session except keptSessionID.
func replacePassword(tx *gorm.DB, userID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	if err := tx.Model(&model.User{ID: userID}).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("update password of user %s: %w", userID, err)
	}
	if err := tx.Delete(&model.Session{}, "user_id = ? AND id <> ?", userID, keptSessionID).Error; err != nil {
		return fmt.Errorf("revoke sessions of user %s: %w", userID, err)
	}
	return deleteResetCode(tx, userID)
}

func (s *Service) hashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.Invalid(field, "must have at most %d bytes in UTF-8, got %d", maxPasswordBytes, len(password))
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.config.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(passwordHash), nil
}

func (s *Service) checkPassword(ctx context.Context, userID uuid.UUID, field, password string) error {
	var user model.User
	if err := s.db.WithContext(ctx).Take(&user, "id = ?", userID).Error; err != nil {
		return apperror.WrapLookup(err, "user")
	}
	if !matchesHash([]byte(user.PasswordHash), password) {
		return apperror.New(api.ErrorCodePasswordIncorrect, "%s is incorrect", field).WithField(field)
	}
	return nil
}

func matchesHash(passwordHash []byte, password string) bool {
	// The comparison alone would ignore the bytes past the limit.
	return bcrypt.CompareHashAndPassword(passwordHash, []byte(password)) == nil && len(password) <= maxPasswordBytes
}
