package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"strings"
)

// Secret is the value of AUTH_SECRET.
type Secret string

// ComputeHMAC returns a keyed digest of the values. The purpose keeps digests of different uses apart.
func (s Secret) ComputeHMAC(purpose string, values ...string) []byte {
	digest := hmac.New(sha256.New, []byte(s))
	digest.Write([]byte(purpose + "\x00" + strings.Join(values, "\x00")))
	return digest.Sum(nil)
}
