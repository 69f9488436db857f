package auth_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/auth"
	"porchlight/internal/config"
	"porchlight/internal/server"
	"porchlight/internal/servertest"
)

// zeroFingerprint is 32 zero bytes, which are 43 times "A" in base64.
var zeroFingerprint = strings.Repeat("00:", 31) + "00"

func configurePhoneApp(options *server.Options) {
	options.Config.PhoneApp = config.PhoneApp{
		Identifier: "org.example.app", AppleTeamID: "TEAM123456", AndroidCertFingerprints: []string{zeroFingerprint},
	}
}

func TestAppleAssociationNamesConfiguredApp(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t, configurePhoneApp)

	response := app.NewAnonymousClient().Get("/.well-known/apple-app-site-association")

	assert.JSONEq(t, `{"webcredentials": {"apps": ["TEAM123456.org.example.app"]}}`, string(response.Body))
}

func TestAssetLinksNameConfiguredApp(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t, configurePhoneApp)

	links := servertest.Decode[[]api.AssetLink](app.NewAnonymousClient().Get("/.well-known/assetlinks.json"))

	require.Len(t, links, 1)
	assert.Equal(t, api.AssetLinkTarget{
		Namespace: "android_app", PackageName: "org.example.app", Sha256CertFingerprints: []string{zeroFingerprint},
	}, links[0].Target)
}

func TestConfiguredAndroidAppMaySignIn(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t, configurePhoneApp)
	passkey := app.RegisterPasskey(app.CreateMember("Ana"))

	passkey.RelyingParty.Origin = "android:apk-key-hash:" + strings.Repeat("A", 43)

	app.SubmitAssertion(passkey.SignSessionChallenge()).RequireSuccess()
}

func TestMalformedFingerprintFailsStartUp(t *testing.T) {
	t.Parallel()
	phoneApp := config.PhoneApp{AndroidCertFingerprints: []string{"AB:CD"}}

	_, err := auth.NewRelyingParty(url.URL{Scheme: "https", Host: "example.org"}, phoneApp)

	assert.ErrorContains(t, err, `ANDROID_CERT_FINGERPRINTS entry "AB:CD"`)
}

func TestServerOnIPAddressRunsWithoutPasskeys(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t, func(options *server.Options) { options.Config.PublicURL.Host = "127.0.0.1:8080" })

	response := app.NewAnonymousClient().Post("/auth/passkey-challenges", nil)

	response.RequireError(http.StatusConflict, api.ErrorCodePasskeysUnavailable)
}
