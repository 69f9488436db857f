package auth

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

const maxPasskeyCount = 20

var errTooManyPasskeys = apperror.NewConflict(api.ErrorCodeTooManyPasskeys, fmt.Sprintf("a member has at most %d passkeys", maxPasskeyCount))

func (h *Handler) CreateRegistrationChallenge(ctx context.Context, _ api.CreateRegistrationChallengeRequestObject) (api.CreateRegistrationChallengeResponseObject, error) {
	verifier, err := h.RelyingParty.getVerifier()
	if err != nil {
		return nil, err
	}
	owner, err := loadRegistrant(ctx, h.Store.Queries)
	if err != nil {
		return nil, err
	}
	creation, ceremony, err := verifier.BeginRegistration(owner, webauthn.WithExclusions(owner.credentials.CredentialDescriptors()))
	if err != nil {
		return nil, err
	}
	challenge, err := h.storeChallenge(ctx, ceremony, creation.Response)
	return api.CreateRegistrationChallenge201JSONResponse(challenge), err
}

func (h *Handler) CreatePasskey(ctx context.Context, request api.CreatePasskeyRequestObject) (api.CreatePasskeyResponseObject, error) {
	verifier, err := h.RelyingParty.getVerifier()
	if err != nil {
		return nil, err
	}
	attestation, err := protocol.ParseCredentialCreationResponseBytes(request.Body.Credential)
	if err != nil {
		return nil, newPasskeyRejection(err.Error())
	}
	ceremony, err := h.consumeChallenge(ctx, attestation.Response.CollectedClientData.Challenge)
	if err != nil {
		return nil, err
	}

	var passkey db.Passkey
	err = h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := access.LockViewer(ctx, tx); err != nil {
			return err
		}
		owner, err := loadRegistrant(ctx, tx.Queries)
		if err != nil {
			return err
		}
		credential, err := verifier.CreateCredential(owner, ceremony, attestation)
		if err != nil {
			return newPasskeyRejection(err.Error())
		}
		passkey, err = insertPasskey(ctx, tx, credential, lo.FromPtr(request.Body.DeviceName))
		return err
	})
	return api.CreatePasskey201JSONResponse(buildPasskey(passkey)), err
}

func (h *Handler) DeletePasskey(ctx context.Context, request api.DeletePasskeyRequestObject) (api.DeletePasskeyResponseObject, error) {
	_, err := h.Store.DeletePasskey(ctx, db.DeletePasskeyParams{ID: request.PasskeyID, MemberID: access.GetViewer(ctx).ID})
	return api.DeletePasskey204Response{}, err
}

// loadRegistrant returns the viewer, unless they cannot add another passkey.
func loadRegistrant(ctx context.Context, queries *db.Queries) (passkeyOwner, error) {
	account, err := queries.GetMember(ctx, access.GetViewer(ctx).ID)
	if err != nil {
		return passkeyOwner{}, err
	}
	owner, err := loadPasskeyOwner(ctx, queries, account)
	if len(owner.credentials) >= maxPasskeyCount {
		return passkeyOwner{}, errTooManyPasskeys
	}
	return owner, err
}

func insertPasskey(ctx context.Context, tx *store.Tx, credential *webauthn.Credential, deviceName string) (db.Passkey, error) {
	encoded, err := json.Marshal(credential)
	if err != nil {
		return db.Passkey{}, err
	}
	passkey, err := tx.CreatePasskey(ctx, db.CreatePasskeyParams{
		MemberID: access.GetViewer(ctx).ID, CredentialID: credential.ID, Credential: encoded, DeviceName: deviceName, Now: tx.Now,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return db.Passkey{}, newPasskeyRejection("credential ID is registered already")
	}
	return passkey, err
}
