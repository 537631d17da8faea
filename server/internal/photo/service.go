// Package photo keeps profile photos, which only the owner's household may fetch.
package photo

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/storage"
)

// Reference identifies one stored photo. Each upload has a new Version.
type Reference struct {
	UserID  uuid.UUID
	Version uuid.UUID
}

// Key returns the photo's key in the store.
func (r Reference) Key() string {
	return fmt.Sprintf("photos/%s-%s.jpg", r.UserID, r.Version)
}

// Service stores and serves photos.
type Service struct {
	db     *gorm.DB
	store  storage.Store
	events event.Sink
	// decodeSemaphore admits one image at a time, because the largest takes hundreds of megabytes.
	decodeSemaphore chan struct{}
}

// NewService returns a Service.
func NewService(db *gorm.DB, store storage.Store, events event.Sink) *Service {
	return &Service{db: db, store: store, events: events, decodeSemaphore: make(chan struct{}, 1)}
}

// SavePhoto replaces the user's photo. The caller limits the size of body.
func (s *Service) SavePhoto(ctx context.Context, userID uuid.UUID, body io.Reader) error {
	content, err := s.readImage(ctx, body)
	if err != nil {
		return err
	}
	reference := Reference{UserID: userID, Version: model.NewID()}
	if err := s.store.Put(ctx, reference.Key(), content); err != nil {
		return err
	}

	err = s.setVersion(ctx, userID, &reference.Version)
	// Only a refusal is certain not to have committed. It means that the account was just deleted.
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		s.events.RequestPhotoRemoval(ctx, userID, reference.Version)
	}
	return err
}

// DeletePhoto removes the user's photo, if they have one.
func (s *Service) DeletePhoto(ctx context.Context, userID uuid.UUID) error {
	return s.setVersion(ctx, userID, nil)
}

// GetPhoto returns the JPEG of viewerID or their current partner. Anything else is not_found.
func (s *Service) GetPhoto(ctx context.Context, viewerID, ownerID uuid.UUID) ([]byte, error) {
	var owner model.User
	err := s.db.WithContext(ctx).
		Where("id = ? AND photo_version IS NOT NULL", ownerID).
		Where(`id = ? OR id IN (
			SELECT other.user_id FROM memberships viewer JOIN memberships other USING (household_id)
			WHERE viewer.user_id = ? AND viewer.left_at IS NULL AND other.left_at IS NULL)`, viewerID, viewerID).
		Take(&owner).Error
	if err != nil {
		return nil, apperror.WrapLookup(err, "photo")
	}

	content, err := s.store.Get(ctx, Reference{UserID: ownerID, Version: *owner.PhotoVersion}.Key())
	if errors.Is(err, storage.ErrNotFound) {
		return nil, apperror.NotFound("photo")
	}
	return content, err
}

func (s *Service) readImage(ctx context.Context, body io.Reader) ([]byte, error) {
	upload, err := io.ReadAll(body)
	if err != nil {
		return nil, fmt.Errorf("read photo: %w", err)
	}

	select {
	case s.decodeSemaphore <- struct{}{}:
		defer func() { <-s.decodeSemaphore }()
	case <-ctx.Done():
		return nil, fmt.Errorf("wait to decode photo: %w", ctx.Err())
	}
	content, err := normalizeImage(upload)
	if err != nil {
		return nil, apperror.New(api.ErrorCodePhotoInvalid, "%s", err)
	}
	return content, nil
}

func (s *Service) setVersion(ctx context.Context, userID uuid.UUID, version *uuid.UUID) error {
	var previous model.User
	var scope *membership.Scope
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if previous, err = membership.LockUser(tx, userID); err != nil {
			return err
		}
		if scope, err = membership.Find(tx, userID); err != nil {
			return err
		}
		return tx.Model(&model.User{ID: userID}).Update("photo_version", version).Error
	})
	if err != nil {
		return fmt.Errorf("set photo version of user %s: %w", userID, err)
	}

	if previous.PhotoVersion != nil {
		s.events.RequestPhotoRemoval(ctx, userID, *previous.PhotoVersion)
	}
	if scope != nil {
		s.events.PublishChange(ctx, event.NewChange(*scope, api.EventTypeHouseholdChanged))
	}
	return nil
}
