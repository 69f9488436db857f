package mail

import (
	netmail "net/mail"
	"strings"

	"porchlight/internal/apperror"
)

// NormalizeAddress returns the form in which an address is stored and compared. It accepts a bare
// address only, so that one mailbox has one spelling.
func NormalizeAddress(input string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(input))
	parsed, err := netmail.ParseAddress(normalized)
	if err != nil || parsed.Address != normalized {
		return "", apperror.NewInvalidField("email", "is not an email address")
	}
	return normalized, nil
}
