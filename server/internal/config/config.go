// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"time"

	"github.com/caarlos0/env/v11"
)

const minAuthSecretLength = 32

// Database is the part of the configuration that every subcommand needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// PhoneApp identifies the builds of the app that may use this server's passkeys.
type PhoneApp struct {
	Identifier              string   `env:"APP_IDENTIFIER" envDefault:"org.porchlight.app"`
	AppleTeamID             string   `env:"APPLE_TEAM_ID"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

// Config is the configuration of the serve subcommand. docs/deployment.md describes each variable.
type Config struct {
	Database
	ListenAddress string  `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicURL     url.URL `env:"PUBLIC_URL,notEmpty"`
	AuthSecret    string  `env:"AUTH_SECRET,notEmpty"`
	SMTPURL       string  `env:"SMTP_URL,notEmpty"`
	MailFrom      string  `env:"MAIL_FROM,notEmpty"`
	BlobStoreURL  string  `env:"BLOB_STORE_URL,notEmpty"`

	PhoneApp PhoneApp

	MetricsAddress       string        `env:"METRICS_ADDRESS"`
	TrustedProxies       []string      `env:"TRUSTED_PROXIES"`
	LogLevel             slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	RequestTimeout       time.Duration `env:"REQUEST_TIMEOUT" envDefault:"12s"`
	WritesPerMinute      int           `env:"WRITES_PER_MINUTE" envDefault:"600"`
	SignInCallsPerMinute int           `env:"SIGN_IN_CALLS_PER_MINUTE" envDefault:"120"`
}

// Parse builds a Config from environment variables.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

func (c Config) validate() error {
	switch {
	case len(c.AuthSecret) < minAuthSecretLength:
		return fmt.Errorf("AUTH_SECRET must have at least %d characters", minAuthSecretLength)
	case c.PublicURL.Host == "" || (c.PublicURL.Scheme != "https" && c.PublicURL.Scheme != "http"):
		return fmt.Errorf("PUBLIC_URL %q must be an absolute http or https URL", c.PublicURL.String())
	case c.RequestTimeout <= 0:
		return errors.New("REQUEST_TIMEOUT must be positive")
	case c.WritesPerMinute < 1 || c.SignInCallsPerMinute < 1:
		return errors.New("WRITES_PER_MINUTE and SIGN_IN_CALLS_PER_MINUTE must be positive")
	default:
		return nil
	}
}
