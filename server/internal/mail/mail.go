// Package mail sends plain-text mail.
package mail

import "context"

// Message is one plain-text mail to one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender delivers a Message. Its errors are logged, so they must not contain the recipient.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
