package auth_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestRegistrationFromWrongOriginIsRejected(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")
	passkey := app.NewFakePasskey()

	passkey.RelyingParty.Origin = "https://other.example.org"

	member.Post("/me/passkeys", passkey.SignRegistrationChallenge(member)).RequireError(http.StatusBadRequest, api.ErrorCodePasskeyRejected)
}

func TestAnotherMembersRegistrationChallengeIsRejected(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	attestation := app.NewFakePasskey().SignRegistrationChallenge(app.CreateMember("Ana"))

	app.CreateMember("Ben").Post("/me/passkeys", attestation).RequireError(http.StatusBadRequest, api.ErrorCodePasskeyRejected)
}

func TestCredentialCannotBeRegisteredToTwoMembers(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	passkey := app.RegisterPasskey(app.CreateMember("Ana"))
	other := app.CreateMember("Ben")

	other.Post("/me/passkeys", passkey.SignRegistrationChallenge(other)).RequireError(http.StatusBadRequest, api.ErrorCodePasskeyRejected)
}

func TestMalformedCredentialIsRejected(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	input := api.PasskeyCredentialInput{Credential: json.RawMessage(`{"id": 7}`)}

	app.CreateMember("Ana").Post("/me/passkeys", input).RequireError(http.StatusBadRequest, api.ErrorCodePasskeyRejected)
}

func TestTwentyFirstPasskeyIsRefused(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")
	for range 20 {
		app.RegisterPasskey(member)
	}

	member.Post("/me/passkey-challenges", nil).RequireError(http.StatusConflict, api.ErrorCodeTooManyPasskeys)
}

func TestAnotherMembersPasskeyCannotBeRemoved(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")
	app.RegisterPasskey(member)
	path := "/me/passkeys/" + member.GetSecurityOverview().Passkeys[0].ID.String()

	app.CreateMember("Ben").Delete(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
