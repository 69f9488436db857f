package servertest

import (
	"encoding/json"

	"github.com/descope/virtualwebauthn"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
)

// FakePasskey is one synced passkey on a virtual phone. A test may change its fields between calls.
type FakePasskey struct {
	RelyingParty  virtualwebauthn.RelyingParty
	Authenticator virtualwebauthn.Authenticator
	Credential    virtualwebauthn.Credential

	app *App
}

// NewFakePasskey returns a passkey that the server does not know yet.
func (a *App) NewFakePasskey() *FakePasskey {
	options := virtualwebauthn.AuthenticatorOptions{BackupEligible: true, BackupState: true}
	return &FakePasskey{
		RelyingParty:  virtualwebauthn.RelyingParty{ID: a.Config.PublicURL.Hostname(), Origin: a.Config.PublicURL.String()},
		Authenticator: virtualwebauthn.NewAuthenticatorWithOptions(options),
		Credential:    virtualwebauthn.NewCredential(virtualwebauthn.KeyTypeEC2),
		app:           a,
	}
}

// RegisterPasskey adds a new passkey to the member's account.
func (a *App) RegisterPasskey(member *Client) *FakePasskey {
	a.t.Helper()
	passkey := a.NewFakePasskey()
	member.Post("/me/passkeys", passkey.SignRegistrationChallenge(member)).RequireSuccess()
	return passkey
}

// SignRegistrationChallenge requests a challenge and returns the body for POST /me/passkeys.
func (p *FakePasskey) SignRegistrationChallenge(member *Client) api.PasskeyCredentialInput {
	p.app.t.Helper()
	challenge := Decode[api.PasskeyChallenge](member.Post("/me/passkey-challenges", nil))
	options, err := virtualwebauthn.ParseAttestationOptions(string(challenge.Options))
	require.NoError(p.app.t, err)
	p.Authenticator.Options.UserHandle = []byte(options.UserID)
	attestation := virtualwebauthn.CreateAttestationResponse(p.RelyingParty, p.Authenticator, p.Credential, *options)
	return api.PasskeyCredentialInput{Credential: json.RawMessage(attestation)}
}

// SignSessionChallenge requests a challenge and returns the body for POST /auth/passkey-sessions.
func (p *FakePasskey) SignSessionChallenge() api.PasskeyCredentialInput {
	p.app.t.Helper()
	challenge := Decode[api.PasskeyChallenge](p.app.NewAnonymousClient().Post("/auth/passkey-challenges", nil))
	options, err := virtualwebauthn.ParseAssertionOptions(string(challenge.Options))
	require.NoError(p.app.t, err)
	assertion := virtualwebauthn.CreateAssertionResponse(p.RelyingParty, p.Authenticator, p.Credential, *options)
	return api.PasskeyCredentialInput{Credential: json.RawMessage(assertion)}
}

// SubmitAssertion tries to sign in with a signed challenge.
func (a *App) SubmitAssertion(assertion api.PasskeyCredentialInput) *Response {
	a.t.Helper()
	return a.NewAnonymousClient().Post("/auth/passkey-sessions", assertion)
}

// GetSecurityOverview returns the member's passkeys and sessions.
func (c *Client) GetSecurityOverview() api.SecurityOverview {
	c.t.Helper()
	return Decode[api.SecurityOverview](c.Get("/me/security"))
}
