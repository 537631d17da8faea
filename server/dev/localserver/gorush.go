// Package localserver runs loopback servers that speak the protocols of the production adapters.
package localserver

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
)

// GorushNotification is one element of a Gorush request.
type GorushNotification struct {
	ID       string   `json:"notif_id"`
	Platform int      `json:"platform"`
	Tokens   []string `json:"tokens"`
	// JSON is the whole element, as it was sent.
	JSON string `json:"-"`
}

// GorushServer answers POST /api/push on loopback as Gorush does with core.sync enabled.
type GorushServer struct {
	*httptest.Server

	mutex            sync.Mutex
	notifications    []GorushNotification
	errorsByToken    map[string]string
	disabledPlatform int
	// resumed is closed unless the server is stalled.
	resumed chan struct{}
}

// StartGorushServer listens on a free port until Close.
func StartGorushServer() *GorushServer {
	s := &GorushServer{errorsByToken: map[string]string{}, resumed: make(chan struct{})}
	close(s.resumed)
	routes := http.NewServeMux()
	routes.HandleFunc("POST /api/push", s.handlePush)
	s.Server = httptest.NewServer(routes)
	return s
}

// Notifications returns what was delivered, oldest first.
func (s *GorushServer) Notifications() []GorushNotification {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.notifications)
}

// FailToken makes every delivery to token fail with the transport's errorText.
func (s *GorushServer) FailToken(token, errorText string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.errorsByToken[token] = errorText
}

// DisablePlatform drops that platform's notifications without a log entry.
func (s *GorushServer) DisablePlatform(platform int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.disabledPlatform = platform
}

// Stall leaves requests unanswered until resume is called.
func (s *GorushServer) Stall() (resume func()) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	resumed := make(chan struct{})
	s.resumed = resumed
	return sync.OnceFunc(func() { close(resumed) })
}

func (s *GorushServer) handlePush(writer http.ResponseWriter, request *http.Request) {
	notifications, isValid := decodeNotifications(request)
	if !isValid {
		http.Error(writer, `{"code":400,"message":"Missing notifications field."}`, http.StatusBadRequest)
		return
	}

	s.mutex.Lock()
	resumed := s.resumed
	s.mutex.Unlock()
	select {
	case <-resumed:
		_ = json.NewEncoder(writer).Encode(s.deliver(notifications))
	case <-request.Context().Done():
	}
}

func decodeNotifications(request *http.Request) (notifications []GorushNotification, isValid bool) {
	var body struct{ Notifications []json.RawMessage }
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return nil, false
	}
	for _, element := range body.Notifications {
		notification := GorushNotification{JSON: string(element)}
		if json.Unmarshal(element, &notification) != nil || notification.Platform == 0 || len(notification.Tokens) == 0 {
			return nil, false
		}
		notifications = append(notifications, notification)
	}
	const maxNotificationCount = 100
	return notifications, len(notifications) > 0 && len(notifications) <= maxNotificationCount
}

func (s *GorushServer) deliver(notifications []GorushNotification) map[string]any {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	tokenCount, logs := 0, []map[string]string{}
	for _, notification := range notifications {
		if notification.Platform == s.disabledPlatform {
			continue
		}
		for _, token := range notification.Tokens {
			tokenCount++
			if errorText, hasFailed := s.errorsByToken[token]; hasFailed {
				logs = append(logs, map[string]string{
					"notif_id": notification.ID, "type": "failed-push", "token": "**********", "error": errorText,
				})
				continue
			}
			s.notifications = append(s.notifications, notification)
		}
	}
	return map[string]any{"success": "ok", "counts": tokenCount, "logs": logs}
}
