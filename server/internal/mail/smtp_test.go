package mail_test

import (
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/dev/fake"
	"porchlight/internal/mail"
)

func startMailer(t *testing.T) (*mail.SMTPMailer, *fake.SMTPServer) {
	t.Helper()
	server, err := fake.StartSMTPServer("127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(server.Stop)
	mailer, err := mail.NewSMTPMailer("smtp://"+server.Address, "Porchlight <hello@example.org>")
	require.NoError(t, err)
	return mailer, server
}

func sendMessage(t *testing.T, message mail.Message) string {
	t.Helper()
	mailer, server := startMailer(t)
	message.To = "sara@example.org"
	require.NoError(t, mailer.Send(t.Context(), message))
	received := server.ListMessages("sara@example.org")
	require.Len(t, received, 1)
	const softLineBreak = "=\r\n"
	return strings.ReplaceAll(received[0], softLineBreak, "")
}

func TestCodeIsDeliveredInTextAndHTML(t *testing.T) {
	received := sendMessage(t, mail.Message{Subject: "Your code", Code: "004217"})

	textPart, htmlPart, _ := strings.Cut(received, "Content-Type: text/html")
	assert.Contains(t, textPart, "004217")
	assert.Contains(t, htmlPart, "004217")
}

func TestHTMLPartEscapesText(t *testing.T) {
	received := sendMessage(t, mail.Message{Paragraphs: []string{"<b>Sara</b> wrote to you."}})

	_, htmlPart, _ := strings.Cut(received, "Content-Type: text/html")
	assert.Contains(t, htmlPart, "&lt;b&gt;Sara&lt;/b&gt;")
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	received := sendMessage(t, mail.Message{Subject: "Sara\r\nBcc: other@example.org"})

	parsed, err := netmail.ReadMessage(strings.NewReader(received))
	require.NoError(t, err)
	assert.Empty(t, parsed.Header.Get("Bcc"))
}

func TestUnknownMailboxIsAPermanentFailure(t *testing.T) {
	mailer, server := startMailer(t)
	server.RejectRecipients(&smtp.SMTPError{Code: 550, Message: "no such mailbox"})

	err := mailer.Send(t.Context(), mail.Message{To: "sara@example.org"})

	assert.ErrorIs(t, err, mail.ErrRecipientRejected)
}

func TestSendErrorOmitsRecipient(t *testing.T) {
	mailer, server := startMailer(t)
	server.RejectRecipients(&smtp.SMTPError{Code: 451, Message: "sara@example.org is greylisted"})

	err := mailer.Send(t.Context(), mail.Message{To: "sara@example.org"})

	require.ErrorContains(t, err, "451")
	assert.NotContains(t, err.Error(), "sara")
}

func TestInvalidSMTPURLErrorOmitsPassword(t *testing.T) {
	_, err := mail.NewSMTPMailer("smtp://user:hunter2@mail.example.org:port", "hello@example.org")

	require.ErrorContains(t, err, "SMTP_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}
