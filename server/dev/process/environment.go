package process

import (
	"fmt"
	"net"
	"net/url"
)

// Environment holds environment variables by name.
type Environment map[string]string

// NewEnvironment returns every required setting for a server on a free loopback port.
// Servers built from it share AUTH_SECRET, so those on one database are replicas.
func NewEnvironment(databaseURL, smtpAddress, blobDirectory string) (Environment, error) {
	listenAddress, err := FindFreeAddress()
	if err != nil {
		return nil, err
	}
	return Environment{
		"DATABASE_URL":   databaseURL,
		"LISTEN_ADDRESS": listenAddress,
		"PUBLIC_URL":     "http://localhost",
		"AUTH_SECRET":    "a-secret-for-local-child-processes",
		"SMTP_URL":       "smtp://" + smtpAddress,
		"MAIL_FROM":      "Porchlight <hello@porchlight.test>",
		"BLOB_STORE_URL": (&url.URL{Scheme: "file", Path: blobDirectory}).String(),
	}, nil
}

// FindFreeAddress returns a loopback host:port on which nothing listens.
func FindFreeAddress() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", fmt.Errorf("find a free loopback port: %w", err)
	}
	return listener.Addr().String(), listener.Close()
}
