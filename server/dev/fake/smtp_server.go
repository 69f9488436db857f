package fake

import (
	"io"
	"net"
	"slices"
	"sync"

	"github.com/emersion/go-smtp"
)

// SMTPServer is a real SMTP server that keeps what it receives.
type SMTPServer struct {
	Address string

	server         *smtp.Server
	mutex          sync.Mutex
	messages       map[string][]string
	recipientError error
}

// StartSMTPServer listens on the address until Stop is called.
func StartSMTPServer(address string) (*SMTPServer, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, err
	}
	inbox := &SMTPServer{Address: listener.Addr().String(), messages: map[string][]string{}}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// Stop closes the listener and its connections.
func (s *SMTPServer) Stop() {
	s.server.Close()
}

// RejectRecipients makes the server answer every RCPT command with err.
func (s *SMTPServer) RejectRecipients(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.recipientError = err
}

// ListMessages returns the raw messages received for an address, oldest first.
func (s *SMTPServer) ListMessages(to string) []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages[to])
}

type smtpSession struct {
	inbox     *SMTPServer
	recipient string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.recipient = to
	return s.inbox.recipientError
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.messages[s.recipient] = append(s.inbox.messages[s.recipient], string(message))
	return nil
}
