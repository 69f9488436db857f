package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

func TestRemoteHostRequiresTLS(t *testing.T) {
	mailer, err := NewSMTPMailer("smtp://mail.example.org", "hello@example.org")

	require.NoError(t, err)
	assert.Equal(t, gomail.TLSMandatory.String(), mailer.client.TLSPolicy())
}
