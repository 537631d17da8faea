package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/mail"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/push"
)

// PushRequest is the payload of a push task.
type PushRequest struct {
	ID          uuid.UUID
	HouseholdID uuid.UUID
	RecipientID uuid.UUID
	// ActorID is nil for a reminder.
	ActorID   *uuid.UUID
	ChoreName string
	Data      api.PushData
}

// Delivery formats pushes and mail in the recipient's language and sends them. It runs in tasks.
type Delivery struct {
	db         *gorm.DB
	pushSender push.Sender
	mailSender mail.Sender
}

// NewDelivery returns a Delivery.
func NewDelivery(db *gorm.DB, pushSender push.Sender, mailSender mail.Sender) *Delivery {
	return &Delivery{db: db, pushSender: pushSender, mailSender: mailSender}
}

// SendPush skips the push if the recipient turned pushes off, or if the recipient or the actor
// is no longer a member of the household.
func (d *Delivery) SendPush(ctx context.Context, request PushRequest) error {
	var members []model.User
	err := d.db.WithContext(ctx).
		Where("id IN (SELECT user_id FROM memberships WHERE household_id = ? AND left_at IS NULL)", request.HouseholdID).
		Find(&members).Error
	if err != nil {
		return fmt.Errorf("list users of household %s: %w", request.HouseholdID, err)
	}
	var recipient, partner model.User
	for _, member := range members {
		if member.ID == request.RecipientID {
			recipient = member
		} else {
			partner = member
		}
	}
	if !recipient.PushEnabled || (request.ActorID != nil && *request.ActorID != partner.ID) {
		return nil
	}

	title, message := formatPush(recipient.Locale, request.Data.Kind, partner.DisplayName, request.ChoreName)
	return d.pushSender.NotifyPartner(ctx, recipient.ID, push.Notification{
		ID:        request.ID,
		Data:      request.Data,
		ChoreName: request.ChoreName,
		Title:     title,
		Message:   message,
	})
}

// SendResetMail sends a password reset code.
func (d *Delivery) SendResetMail(ctx context.Context, request event.ResetMail) error {
	return d.mailSender.Send(ctx, formatResetMail(request))
}
