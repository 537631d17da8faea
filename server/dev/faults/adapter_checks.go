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
	"evenkeep/server/dev/deployment"
	"evenkeep/server/dev/localserver"
	"evenkeep/server/internal/photo"
	"evenkeep/server/internal/storage"
)

const attemptLimit = 10

func (s *suite) checkPasswordReset(ctx context.Context) error {
	user, err := signUp(ctx, s.Instances)
	if err != nil {
		return err
	}
	if _, err := user.PinTo(s.first).Send(ctx, http.MethodPost, "/auth/password-reset", api.PasswordResetRequest{Email: user.Email}); err != nil {
		return err
	}
	if err := deployment.WaitUntil(ctx, "the mail arrives", func() bool { return len(s.SMTP.Messages()) > 0 }); err != nil {
		return err
	}
	code := regexp.MustCompile(`\d{6}`).FindString(s.SMTP.Messages()[0].Body)
	confirmation := api.PasswordResetConfirmation{Email: user.Email, Code: code, Password: password + ", changed"}
	_, err = user.PinTo(s.second).Send(ctx, http.MethodPost, "/auth/password-reset/confirm", confirmation)
	return err
}

func (s *suite) checkPhoto(ctx context.Context) error {
	owner, partner := s.couple.members[0].PinTo(s.first), s.couple.members[1].PinTo(s.second)
	var upload bytes.Buffer
	if err := png.Encode(&upload, image.NewGray(image.Rect(0, 0, 64, 64))); err != nil {
		return err
	}
	user, err := deployment.Call[api.User](ctx, owner, http.MethodPut, "/account/photo", upload.Bytes())
	if err != nil {
		return err
	}
	download, err := partner.Send(ctx, http.MethodGet, fmt.Sprintf("/members/%s/photo", owner.UserID), nil)
	if err != nil {
		return err
	}
	if _, err := jpeg.Decode(bytes.NewReader(download)); err != nil {
		return err
	}

	if _, err := owner.Send(ctx, http.MethodDelete, "/account/photo", nil); err != nil {
		return err
	}
	store := storage.NewS3Store(s.S3.Config())
	return deployment.WaitUntil(ctx, "the object is deleted", func() bool {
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
		_, err := deployment.Client{}.SendOnce(ctx, s.Instances[attemptIndex%2], http.MethodPost, "/auth/signin", request)
		if !deployment.HasErrorCode(err, expectedCode) {
			return errors.Join(fmt.Errorf("attempt %d: expected %s", attemptIndex+1, expectedCode), err)
		}
	}
	return nil
}

// checkDelivery saves on each instance, and expects an event on the other one and a push.
func (s *suite) checkDelivery(ctx context.Context) error {
	author, partner := s.couple.members[0], s.couple.members[1]
	for _, route := range [][2]*deployment.Instance{{s.first, s.second}, {s.second, s.first}} {
		socket, err := partner.OpenSocket(ctx, route[1])
		if err != nil {
			return err
		}
		err = s.checkEntryDelivery(ctx, author.PinTo(route[0]), partner, socket)
		if err := errors.Join(err, socket.Close()); err != nil {
			return err
		}
	}
	return nil
}

func (s *suite) checkEntryDelivery(ctx context.Context, author, partner deployment.Client, socket *websocket.Conn) error {
	entry := s.couple.buildEntryRequest()
	if _, err := author.Send(ctx, http.MethodPost, "/entries", entry); err != nil {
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
	return deployment.WaitUntil(ctx, "the push arrives", func() bool {
		return slices.ContainsFunc(s.Gateway.Notifications(), func(push localserver.GorushNotification) bool {
			return push.Tokens[0] == getPushToken(partner) && strings.Contains(push.JSON, entry.ID.String())
		})
	})
}
