package auth

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"net/url"
	"strings"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/config"
)

var errPasskeysUnavailable = apperror.NewConflict(api.ErrorCodePasskeysUnavailable, "passkeys require a domain name in PUBLIC_URL")

// RelyingParty is the server's WebAuthn identity: its host name and the apps that may act for it.
type RelyingParty struct {
	phoneApp config.PhoneApp
	// verifier is nil when the host is not a domain name. Email sign-in works regardless.
	verifier *webauthn.WebAuthn
}

// NewRelyingParty returns the relying party for the host of publicURL.
func NewRelyingParty(publicURL url.URL, phoneApp config.PhoneApp) (*RelyingParty, error) {
	androidOrigins, err := buildAndroidOrigins(phoneApp.AndroidCertFingerprints)
	if err != nil {
		return nil, err
	}
	party := &RelyingParty{phoneApp: phoneApp}
	if protocol.ValidateRPID(publicURL.Hostname()) == nil {
		party.verifier, err = newVerifier(publicURL, androidOrigins)
	}
	return party, err
}

func newVerifier(publicURL url.URL, androidOrigins []string) (*webauthn.WebAuthn, error) {
	timeout := webauthn.TimeoutConfig{Enforce: true, Timeout: challengeLifetime}
	return webauthn.New(&webauthn.Config{
		RPID:          publicURL.Hostname(),
		RPDisplayName: "Porchlight",
		// iOS reports the second origin, whatever the server's port.
		RPOrigins:       []string{publicURL.Scheme + "://" + publicURL.Host, "https://" + publicURL.Hostname()},
		RPOpaqueOrigins: androidOrigins,
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			RequireResidentKey: protocol.ResidentKeyRequired(),
			UserVerification:   protocol.VerificationRequired,
		},
		Timeouts:                          webauthn.TimeoutsConfig{Login: timeout, Registration: timeout},
		ExtensionsUnsolicitedOutputPolicy: protocol.UnsolicitedOutputPolicyIgnore,
	})
}

// buildAndroidOrigins returns the origins that Android reports for apps signed with these certificates.
func buildAndroidOrigins(fingerprints []string) ([]string, error) {
	origins := make([]string, len(fingerprints))
	for index, fingerprint := range fingerprints {
		digest, err := hex.DecodeString(strings.ReplaceAll(fingerprint, ":", ""))
		// assetlinks.json accepts no other spelling.
		canonical := strings.ReplaceAll(fmt.Sprintf("% X", digest), " ", ":")
		if err != nil || len(digest) != sha256.Size || fingerprint != canonical {
			return nil, fmt.Errorf("ANDROID_CERT_FINGERPRINTS entry %q must be a SHA-256 digest in the form 0A:1B:…", fingerprint)
		}
		origins[index] = "android:apk-key-hash:" + base64.RawURLEncoding.EncodeToString(digest)
	}
	return origins, nil
}

func (p *RelyingParty) getVerifier() (*webauthn.WebAuthn, error) {
	if p.verifier == nil {
		return nil, errPasskeysUnavailable
	}
	return p.verifier, nil
}
