package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/dev/localserver"
	"evenkeep/server/internal/mail"
)

func startSMTPServer(t *testing.T) *localserver.SMTPServer {
	t.Helper()
	server, err := localserver.StartSMTPServer()
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server
}

func sendMessage(t *testing.T, config mail.SMTPConfig, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSendDeliversJapaneseText(t *testing.T) {
	server := startSMTPServer(t)
	message := mail.Message{To: "mia@example.com", Subject: "パスワードの再設定", Body: "確認コード：123456\r\n"}

	require.NoError(t, sendMessage(t, server.Config(), message))

	assert.Equal(t, []mail.Message{message}, server.Messages())
}

func TestSendRefusesRelayWithoutSTARTTLS(t *testing.T) {
	server := startSMTPServer(t)
	config := server.Config()
	config.Security = "starttls"

	err := sendMessage(t, config, mail.Message{To: "mia@example.com"})

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.Messages())
}

func TestSendErrorOmitsRejectedRecipient(t *testing.T) {
	err := sendMessage(t, startSMTPServer(t).Config(), mail.Message{To: localserver.UnknownRecipient})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), localserver.UnknownRecipient)
}

func TestSendRejectsRecipientWithLineBreak(t *testing.T) {
	server := startSMTPServer(t)

	err := sendMessage(t, server.Config(), mail.Message{To: "mia@example.com\r\nBcc: ken@example.com"})

	require.EqualError(t, err, "send mail: recipient is not a mail address")
	assert.Empty(t, server.Messages())
}

func TestNewSMTPSenderNamesInvalidVariable(t *testing.T) {
	configsByVariable := map[string]mail.SMTPConfig{
		"MAIL_FROM":     {Host: "localhost", Port: 587, Security: "tls", From: "Evenkeep"},
		"SMTP_SECURITY": {Host: "localhost", Port: 587, Security: "ssl", From: "a@example.com"},
		"SMTP_PORT":     {Host: "localhost", Port: 70000, Security: "tls", From: "a@example.com"},
	}
	for variable, config := range configsByVariable {
		t.Run(variable, func(t *testing.T) {
			_, err := mail.NewSMTPSender(config)

			assert.ErrorContains(t, err, variable)
		})
	}
}
