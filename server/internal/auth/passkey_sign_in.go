package auth

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

var errUnknownPasskey = apperror.New(http.StatusUnauthorized, api.ErrorCodeUnknownPasskey, "credential ID is not registered")

func (h *Handler) CreatePasskeyChallenge(ctx context.Context, _ api.CreatePasskeyChallengeRequestObject) (api.CreatePasskeyChallengeResponseObject, error) {
	verifier, err := h.RelyingParty.getVerifier()
	if err != nil {
		return nil, err
	}
	assertion, ceremony, err := verifier.BeginDiscoverableLogin()
	if err != nil {
		return nil, err
	}
	challenge, err := h.storeChallenge(ctx, ceremony, assertion.Response)
	return api.CreatePasskeyChallenge201JSONResponse(challenge), err
}

func (h *Handler) CreatePasskeySession(ctx context.Context, request api.CreatePasskeySessionRequestObject) (api.CreatePasskeySessionResponseObject, error) {
	verifier, err := h.RelyingParty.getVerifier()
	if err != nil {
		return nil, err
	}
	assertion, err := protocol.ParseCredentialRequestResponseBytes(request.Body.Credential)
	if err != nil {
		return nil, newPasskeyRejection(err.Error())
	}
	ceremony, err := h.consumeChallenge(ctx, assertion.Response.CollectedClientData.Challenge)
	if err != nil {
		return nil, err
	}

	var session api.NewSession
	err = h.Store.Transact(ctx, func(tx *store.Tx) error {
		owner, err := lockPasskeyOwner(ctx, tx, assertion.RawID)
		if err != nil {
			return err
		}
		getOwner := func(_, _ []byte) (webauthn.User, error) { return owner, nil }
		credential, err := verifier.ValidateDiscoverableLogin(getOwner, ceremony, assertion)
		if err != nil {
			return newPasskeyRejection(err.Error())
		}
		if err := recordPasskeyUse(ctx, tx, credential); err != nil {
			return err
		}
		session, err = StartSession(ctx, tx, owner.account, lo.FromPtr(request.Body.DeviceName))
		return err
	})
	return api.CreatePasskeySession201JSONResponse(session), err
}

// lockPasskeyOwner locks the member's row, so a sign-in cannot outlive a concurrent account deletion.
func lockPasskeyOwner(ctx context.Context, tx *store.Tx, credentialID []byte) (passkeyOwner, error) {
	account, err := tx.LockPasskeyOwner(ctx, credentialID)
	if errors.Is(err, pgx.ErrNoRows) {
		return passkeyOwner{}, errUnknownPasskey
	}
	if err != nil {
		return passkeyOwner{}, err
	}
	return loadPasskeyOwner(ctx, tx.Queries, account)
}

func recordPasskeyUse(ctx context.Context, tx *store.Tx, credential *webauthn.Credential) error {
	if credential.Authenticator.CloneWarning {
		return newPasskeyRejection("signature counter did not increase")
	}
	encoded, err := json.Marshal(credential)
	if err != nil {
		return err
	}
	return tx.RecordPasskeyUse(ctx, db.RecordPasskeyUseParams{CredentialID: credential.ID, Credential: encoded, Now: tx.Now})
}
