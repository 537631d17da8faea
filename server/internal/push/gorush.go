package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/internal/model"
)

const (
	gorushTimeout         = 10 * time.Second
	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2
	// androidChannelID must equal the channel that the app creates.
	androidChannelID = "default"
)

// deadTokenPattern matches what APNs and FCM answer for an uninstalled app. It leaves out
// BadDeviceToken, which also results from a gateway set to the wrong APNs environment.
var deadTokenPattern = regexp.MustCompile(`(?i)unregistered|not.?registered|ExpiredToken|requested entity was not found`)

// GorushConfig holds the settings of a self-hosted Gorush gateway.
type GorushConfig struct {
	URL         string `env:"GORUSH_URL,notEmpty"`
	IOSBundleID string `env:"IOS_BUNDLE_ID,notEmpty"`
}

// GorushSender implements Sender. The gateway reports dead tokens only with core.sync enabled.
type GorushSender struct {
	config GorushConfig
	client *http.Client
	tokens *TokenService
	logger *slog.Logger
}

type gorushResponse struct {
	// Counts omits the notifications of a disabled platform.
	Counts int
	Logs   []struct {
		NotificationID string `json:"notif_id"`
		Type           string
		Error          string
	}
}

// NewGorushSender does not connect.
func NewGorushSender(config GorushConfig, tokens *TokenService, logger *slog.Logger) *GorushSender {
	return &GorushSender{config: config, client: &http.Client{Timeout: gorushTimeout}, tokens: tokens, logger: logger}
}

// NotifyPartner implements Sender, and removes the tokens that the gateway reports as dead.
func (s *GorushSender) NotifyPartner(ctx context.Context, userID uuid.UUID, notification Notification) error {
	devices, err := s.tokens.listDevices(ctx, userID)
	if err != nil || len(devices) == 0 {
		return err
	}

	elements := make([]map[string]any, len(devices))
	tokensBySessionID := map[string]string{}
	for index, device := range devices {
		elements[index] = s.buildElement(device, notification)
		tokensBySessionID[device.ID.String()] = *device.PushToken
	}
	response, err := s.postNotifications(ctx, elements)
	if err != nil {
		return fmt.Errorf("post to Gorush: %w", err)
	}
	if response.Counts < len(devices) {
		s.logger.WarnContext(ctx, "Gorush dropped pushes for a disabled platform", "droppedCount", len(devices)-response.Counts)
	}

	var failures []error
	for _, entry := range response.Logs {
		if entry.Type != "failed-push" {
			continue
		}
		token := tokensBySessionID[entry.NotificationID]
		if deadTokenPattern.MatchString(entry.Error) {
			failures = append(failures, s.tokens.deleteDeadToken(ctx, token))
			continue
		}
		// A transport error can quote the APNs URL, which ends with the token.
		reason := strings.ReplaceAll(entry.Error, token, "[token]")
		failures = append(failures, fmt.Errorf("push to session %s: %s", entry.NotificationID, reason))
	}
	return errors.Join(failures...)
}

// buildElement addresses one device, because Gorush masks the tokens in its response.
func (s *GorushSender) buildElement(device model.Session, notification Notification) map[string]any {
	element := map[string]any{
		"notif_id": device.ID,
		"tokens":   []string{*device.PushToken},
		"title":    notification.Title,
		"message":  notification.Message,
		"priority": "high",
		"sound":    "default",
		// expo-notifications fills a notification's data from the key "body".
		"data": map[string]any{"body": notification.Data},
	}
	if *device.PushPlatform == api.PushPlatformIos {
		element["platform"] = gorushPlatformIOS
		// Only for iOS: on Android, a topic broadcasts to its subscribers.
		element["topic"] = s.config.IOSBundleID
		element["push_type"] = "alert"
		element["collapse_id"] = notification.ID
	} else {
		element["platform"] = gorushPlatformAndroid
		element["android"] = map[string]any{
			"notification": map[string]any{"channel_id": androidChannelID, "tag": notification.ID},
		}
	}
	return element
}

func (s *GorushSender) postNotifications(ctx context.Context, elements []map[string]any) (gorushResponse, error) {
	body, err := json.Marshal(map[string]any{"notifications": elements})
	if err != nil {
		return gorushResponse{}, err
	}
	endpoint := strings.TrimSuffix(s.config.URL, "/") + "/api/push"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(body))
	if err != nil {
		return gorushResponse{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := s.client.Do(request)
	if err != nil {
		return gorushResponse{}, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return gorushResponse{}, fmt.Errorf("expected status 200, got %d", response.StatusCode)
	}

	var decoded gorushResponse
	err = json.NewDecoder(response.Body).Decode(&decoded)
	return decoded, err
}
