package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/shortcode"
)

// ResetCodeLifetime is how long an emailed code stays valid.
const ResetCodeLifetime = 15 * time.Minute

const (
	resetCodeAlphabet    = "0123456789"
	maxResetAttemptCount = 5
)

var errResetCodeInvalid = apperror.New(api.ErrorCodeResetCodeInvalid, "code is incorrect, expired or used").WithField("code")

// RequestPasswordReset mails a code that replaces any earlier one. An unknown email is no error.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	db := s.db.WithContext(ctx)
	user, found, err := findUserByEmail(db, email)
	if err != nil || !found {
		return err
	}
	code, err := shortcode.Generate(resetCodeAlphabet)
	if err != nil {
		return err
	}
	reset := model.PasswordReset{UserID: user.ID, CodeHash: s.hashResetCode(code), ExpiresAt: s.clock.Now().Add(ResetCodeLifetime)}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
		return fmt.Errorf("store reset code of user %s: %w", user.ID, err)
	}
	s.events.RequestResetMail(ctx, event.ResetMail{Email: user.Email, Locale: user.Locale, Code: code})
	return nil
}

// ConfirmPasswordReset sets a new password, revokes every session and starts a new one.
func (s *Service) ConfirmPasswordReset(ctx context.Context, request api.PasswordResetConfirmation) (api.Session, error) {
	passwordHash, err := s.hashPassword("password", request.Password)
	if err != nil {
		return api.Session{}, err
	}
	reset, err := s.verifyResetCode(s.db.WithContext(ctx), request.Email, request.Code)
	if err != nil {
		return api.Session{}, err
	}

	var session api.Session
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if _, err := membership.LockUser(tx, reset.UserID); err != nil {
			return err
		}
		// Of two simultaneous confirmations, only one deletes the code.
		deletion := tx.Delete(&reset, "code_hash = ?", reset.CodeHash)
		if deletion.Error != nil {
			return fmt.Errorf("consume reset code of user %s: %w", reset.UserID, deletion.Error)
		}
		if deletion.RowsAffected == 0 {
			return errResetCodeInvalid
		}
		if err := replacePassword(tx, reset.UserID, passwordHash, uuid.Nil); err != nil {
			return err
		}
		session, err = s.createSession(tx, reset.UserID)
		return err
	})
	if err != nil {
		return api.Session{}, err
	}
	s.events.NotifyAccessChanged(ctx, reset.UserID)
	return session, nil
}

// verifyResetCode counts the attempt outside any transaction, so that a refusal does not undo it.
func (s *Service) verifyResetCode(db *gorm.DB, email, code string) (model.PasswordReset, error) {
	var reset model.PasswordReset
	err := db.Raw(`
		UPDATE password_resets SET attempt_count = attempt_count + 1
		WHERE user_id = (SELECT id FROM users WHERE email = ?) AND expires_at > ? AND attempt_count < ?
		RETURNING *`, NormalizeEmail(email), s.clock.Now(), maxResetAttemptCount).Scan(&reset).Error
	if err != nil {
		return model.PasswordReset{}, fmt.Errorf("count reset attempt: %w", err)
	}
	if !hmac.Equal(reset.CodeHash, s.hashResetCode(shortcode.Normalize(code))) {
		return model.PasswordReset{}, errResetCodeInvalid
	}
	return reset, nil
}

// hashResetCode is keyed, because a plain hash of six digits is reversed at once.
func (s *Service) hashResetCode(code string) []byte {
	codeHash := hmac.New(sha256.New, []byte(s.config.JWTSecret))
	codeHash.Write([]byte("reset code " + code))
	return codeHash.Sum(nil)
}

func deleteResetCode(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&model.PasswordReset{UserID: userID}).Error; err != nil {
		return fmt.Errorf("delete reset code of user %s: %w", userID, err)
	}
	return nil
}
