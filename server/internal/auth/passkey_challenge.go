package auth

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/jackc/pgx/v5"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
)

const challengeLifetime = 5 * time.Minute

func newPasskeyRejection(reason string) error {
	return apperror.New(http.StatusBadRequest, api.ErrorCodePasskeyRejected, "credential rejected: "+reason)
}

// storeChallenge saves the server's side of a ceremony and returns the client's side.
func (h *Handler) storeChallenge(ctx context.Context, ceremony *webauthn.SessionData, options any) (api.PasskeyChallenge, error) {
	encodedCeremony, err := json.Marshal(ceremony)
	if err != nil {
		return api.PasskeyChallenge{}, err
	}
	encodedOptions, err := json.Marshal(options)
	if err != nil {
		return api.PasskeyChallenge{}, err
	}
	err = h.Store.CreatePasskeyChallenge(ctx, db.CreatePasskeyChallengeParams{
		Challenge: []byte(ceremony.Challenge), SessionData: encodedCeremony, Now: h.Store.Now(),
	})
	return api.PasskeyChallenge{Options: encodedOptions}, err
}

// consumeChallenge runs outside the caller's transaction, so a failed attempt also uses the challenge up.
func (h *Handler) consumeChallenge(ctx context.Context, challenge string) (webauthn.SessionData, error) {
	var ceremony webauthn.SessionData
	encoded, err := h.Store.ConsumePasskeyChallenge(ctx, db.ConsumePasskeyChallengeParams{
		Challenge: []byte(challenge), Cutoff: h.Store.Now().Add(-challengeLifetime),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return ceremony, newPasskeyRejection("challenge is unknown, used or expired")
	}
	if err != nil {
		return ceremony, err
	}
	err = json.Unmarshal(encoded, &ceremony)
	return ceremony, err
}
