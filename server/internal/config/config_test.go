package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/config"
)

func buildValidEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":   "postgres:///porchlight",
		"PUBLIC_URL":     "https://porchlight.example.org",
		"AUTH_SECRET":    "0123456789abcdef0123456789abcdef",
		"SMTP_URL":       "smtp://mail.example.org",
		"MAIL_FROM":      "hello@example.org",
		"BLOB_STORE_URL": "file:///var/lib/porchlight",
	}
}

func TestServerListensOnLoopbackByDefault(t *testing.T) {
	parsed, err := config.Parse(buildValidEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", parsed.ListenAddress)
}

func TestInvalidVariableIsNamed(t *testing.T) {
	invalidValues := map[string]string{
		"DATABASE_URL":      "",
		"AUTH_SECRET":       "short",
		"PUBLIC_URL":        "porchlight.example.org",
		"WRITES_PER_MINUTE": "0",
	}
	for variable, value := range invalidValues {
		t.Run(variable, func(t *testing.T) {
			environment := buildValidEnvironment()
			environment[variable] = value

			_, err := config.Parse(environment)

			assert.ErrorContains(t, err, variable)
		})
	}
}
