// Package standin holds what the dev entry and the tests hand in for push, mail and file storage.
package standin

import (
	"context"
	"fmt"
	"io"
	"sync"

	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/internal/mail"
	"evenkeep/server/internal/push"
)

// Push is one recorded call of NotifyPartner.
type Push struct {
	UserID    uuid.UUID    `json:"userId"`
	Kind      api.PushKind `json:"kind"`
	ChoreName string       `json:"choreName"`
	Title     string       `json:"title"`
	Message   string       `json:"message"`
	EntryID   *uuid.UUID   `json:"entryId"`
}

// PushRecorder is a push.Sender that records each call, whether or not the user has a device.
type PushRecorder struct {
	records[uuid.UUID, Push]
}

// NotifyPartner implements push.Sender.
func (r *PushRecorder) NotifyPartner(_ context.Context, userID uuid.UUID, notification push.Notification) error {
	r.add(userID, Push{
		UserID:    userID,
		Kind:      notification.Data.Kind,
		ChoreName: notification.ChoreName,
		Title:     notification.Title,
		Message:   notification.Message,
		EntryID:   notification.Data.EntryID,
	})
	return nil
}

// MailRecorder is a mail.Sender that records each message and prints it to Output.
type MailRecorder struct {
	records[string, mail.Message]
	Output io.Writer
}

// Send implements mail.Sender.
func (r *MailRecorder) Send(_ context.Context, message mail.Message) error {
	r.add(message.To, message)
	_, err := fmt.Fprintf(r.Output, "To: %s\nSubject: %s\n\n%s\n", message.To, message.Subject, message.Body)
	return err
}

type records[Recipient comparable, Item any] struct {
	mutex      sync.Mutex
	recipients []Recipient
	items      []Item
}

func (r *records[Recipient, Item]) add(recipient Recipient, item Item) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.recipients = append(r.recipients, recipient)
	r.items = append(r.items, item)
}

// List returns what recipient was sent, oldest first. The zero value lists every recipient's.
func (r *records[Recipient, Item]) List(recipient Recipient) []Item {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var anyRecipient Recipient
	matches := []Item{}
	for index, item := range r.items {
		if recipient == anyRecipient || recipient == r.recipients[index] {
			matches = append(matches, item)
		}
	}
	return matches
}
