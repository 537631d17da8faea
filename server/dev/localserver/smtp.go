package localserver

import (
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"slices"
	"sync"

	"github.com/emersion/go-smtp"

	"evenkeep/server/internal/mail"
)

// UnknownRecipient is the one address that SMTPServer rejects.
const UnknownRecipient = "unknown@example.com"

// SMTPServer is a loopback SMTP server without TLS that keeps the messages it accepts.
type SMTPServer struct {
	server *smtp.Server
	port   int

	mutex    sync.Mutex
	messages []mail.Message
}

// StartSMTPServer listens on a free port until Close.
func StartSMTPServer() (*SMTPServer, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	s := &SMTPServer{port: listener.Addr().(*net.TCPAddr).Port}
	s.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: s}, nil
	}))
	go func() { _ = s.server.Serve(listener) }()
	return s, nil
}

// Config returns the settings that reach this server.
func (s *SMTPServer) Config() mail.SMTPConfig {
	return mail.SMTPConfig{
		Host:     "127.0.0.1",
		Port:     s.port,
		Security: "none",
		From:     "Evenkeep <no-reply@example.com>",
	}
}

// Messages returns the accepted messages, decoded, oldest first.
func (s *SMTPServer) Messages() []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// Close stops the server.
func (s *SMTPServer) Close() {
	_ = s.server.Close()
}

type smtpSession struct {
	server    *SMTPServer
	recipient string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(reader)
	if err != nil {
		return fmt.Errorf("parse message: %w", err)
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	body, bodyErr := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err := errors.Join(subjectErr, bodyErr); err != nil {
		return fmt.Errorf("decode message: %w", err)
	}

	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, mail.Message{To: s.recipient, Subject: subject, Body: string(body)})
	return nil
}
