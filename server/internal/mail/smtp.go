package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 10 * time.Second

// SMTPMailer sends each message over its own SMTP connection.
type SMTPMailer struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPMailer takes an smtp:// (STARTTLS) or smtps:// (implicit TLS) URL with optional credentials.
// TLS is required unless the host is a loopback address.
func NewSMTPMailer(smtpURL, from string) (*SMTPMailer, error) {
	sender, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", from, err)
	}
	// The parse error is not reported because it quotes the URL, which holds the password.
	server, err := url.Parse(smtpURL)
	if err != nil || (server.Scheme != "smtp" && server.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	client, err := gomail.NewClient(server.Hostname(), buildClientOptions(server)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_URL: %w", err)
	}
	return &SMTPMailer{client: client, from: sender}, nil
}

// Send delivers the message as text and HTML. Its errors omit the recipient, so they can be logged.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	email.FromMailAddress(m.from)
	if err := email.To(message.To); err != nil {
		return ErrRecipientRejected
	}
	email.Subject(message.Subject)
	if err := email.SetBodyTextTemplate(textTemplate, message); err != nil {
		return fmt.Errorf("render the text part: %w", err)
	}
	if err := email.AddAlternativeHTMLTemplate(htmlTemplate, message); err != nil {
		return fmt.Errorf("render the HTML part: %w", err)
	}

	err := m.client.DialAndSendWithContext(ctx, email)
	sendError, ok := errors.AsType[*gomail.SendError](err)
	switch {
	case !ok:
		return err
	case sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500:
		return ErrRecipientRejected
	default:
		return fmt.Errorf("%s: SMTP reply code %d", sendError.Reason, sendError.ErrorCode())
	}
}

func buildClientOptions(server *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithTimeout(smtpTimeout), gomail.WithPort(gomail.DefaultPortTLS)}
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case server.Scheme == "smtps":
		options = append(options, gomail.WithSSL(), gomail.WithPort(gomail.DefaultPortSSL))
	case server.Hostname() == "localhost" || net.ParseIP(server.Hostname()).IsLoopback():
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlainNoEnc
	}
	if port, err := strconv.Atoi(server.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, ok := server.User.Password(); ok {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	return options
}
