package fake

import (
	"context"
	"fmt"
	"io"
	"sync"

	"github.com/samber/lo"

	"porchlight/internal/mail"
)

// Mailer records messages instead of sending them, and prints a line for each to Output.
type Mailer struct {
	Output io.Writer

	mutex     sync.Mutex
	messages  []mail.Message
	sendError error
}

// Send implements mail.Mailer.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendError != nil {
		return m.sendError
	}
	m.messages = append(m.messages, message)
	_, err := fmt.Fprintf(m.Output, "Email to %s: %s %s\n", message.To, message.Subject, message.Code)
	return err
}

// SetError makes Send fail with err, or succeed again if err is nil.
func (m *Mailer) SetError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendError = err
}

// ListMessages returns the messages sent to an address, oldest first.
func (m *Mailer) ListMessages(to string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return lo.Filter(m.messages, func(message mail.Message, _ int) bool { return message.To == to })
}
