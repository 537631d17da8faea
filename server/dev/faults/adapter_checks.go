package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"evenkeep/server/api"
	"evenkeep/server/dev/localserver"
	"evenkeep/server/internal/photo"
	"evenkeep/server/internal/storage"
)

const attemptLimit = 10

func (s *suite) checkPasswordReset(ctx context.Context) error {
	user, err := signUp(ctx, s.instances)
	if err != nil {
		return err
	}
	if _, err := user.pinTo(s.first).send(ctx, http.MethodPost, "/auth/password-reset", api.PasswordResetRequest{Email: user.email}); err != nil {
		return err
	}
	if err := waitUntil(ctx, "the mail arrives", func() bool { return len(s.smtp.Messages()) > 0 }); err != nil {
		return err
	}
	code := regexp.MustCompile(`\d{6}`).FindString(s.smtp.Messages()[0].Body)
	confirmation := api.PasswordResetConfirmation{Email: user.email, Code: code, Password: password + ", changed"}
	_, err = user.pinTo(s.second).send(ctx, http.MethodPost, "/auth/password-reset/confirm", confirmation)
	return err
}

func (s *suite) checkPhoto(ctx context.Context) error {
	owner, partner := s.couple.members[0].pinTo(s.first), s.couple.members[1].pinTo(s.second)
	var upload bytes.Buffer
	if err := png.Encode(&upload, image.NewGray(image.Rect(0, 0, 64, 64))); err != nil {
		return err
	}
	user, err := call[api.User](ctx, owner, http.MethodPut, "/account/photo", upload.Bytes())
	if err != nil {
		return err
	}
	download, err := partner.send(ctx, http.MethodGet, fmt.Sprintf("/members/%s/photo", owner.userID), nil)
	if err != nil {
		return err
	}
	if _, err := jpeg.Decode(bytes.NewReader(download)); err != nil {
		return err
	}

	if _, err := owner.send(ctx, http.MethodDelete, "/account/photo", nil); err != nil {
		return err
	}
	store := storage.NewS3Store(s.s3.Config())
	return waitUntil(ctx, "the object is deleted", func() bool {
		_, err := store.Get(ctx, photo.Reference{UserID: user.ID, Version: *user.PhotoVersion}.Key())
		return errors.Is(err, storage.ErrNotFound)
	})
}

// checkRateLimit alternates between the instances, so neither alone sees enough attempts.
func (s *suite) checkRateLimit(ctx context.Context) error {
	request := api.SignInRequest{Email: uuid.NewString() + emailDomain, Password: password}
	for attemptIndex := range attemptLimit + 1 {
		expectedCode := api.ErrorCodeInvalidCredentials
		if attemptIndex == attemptLimit {
			expectedCode = api.ErrorCodeRateLimited
		}
		_, err := client{}.sendOnce(ctx, s.instances[attemptIndex%2], http.MethodPost, "/auth/signin", request)
		if !hasErrorCode(err, expectedCode) {
			return errors.Join(fmt.Errorf("attempt %d: expected %s", attemptIndex+1, expectedCode), err)
		}
	}
	return nil
}

// checkDelivery saves on each instance, and expects an event on the other one and a push.
func (s *suite) checkDelivery(ctx context.Context) error {
	author, partner := s.couple.members[0], s.couple.members[1]
	for _, route := range [][2]*instance{{s.first, s.second}, {s.second, s.first}} {
		socket, err := partner.openSocket(ctx, route[1])
		if err != nil {
			return err
		}
		err = s.checkEntryDelivery(ctx, author.pinTo(route[0]), partner, socket)
		if err := errors.Join(err, socket.Close()); err != nil {
			return err
		}
	}
	return nil
}

func (s *suite) checkEntryDelivery(ctx context.Context, author, partner client, socket *websocket.Conn) error {
	entry := s.couple.buildEntryRequest()
	if _, err := author.send(ctx, http.MethodPost, "/entries", entry); err != nil {
		return err
	}
	s.workload.recordEntry(entry.ID)

	// An instance that is still reconnecting to Redis sends a resync in place of the event.
	var event api.Event
	for event.Type != api.EventTypeResync && (event.EntryID == nil || *event.EntryID != entry.ID) {
		if err := socket.ReadJSON(&event); err != nil {
			return fmt.Errorf("wait for the event of entry %s: %w", entry.ID, err)
		}
	}
	return waitUntil(ctx, "the push arrives", func() bool {
		return slices.ContainsFunc(s.gateway.Notifications(), func(push localserver.GorushNotification) bool {
			return push.Tokens[0] == partner.getPushToken() && strings.Contains(push.JSON, entry.ID.String())
		})
	})
}
