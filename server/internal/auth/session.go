package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/member"
	"porchlight/internal/store"
)

const (
	tokenByteCount     = 32
	sessionIdleTimeout = 90 * 24 * time.Hour
	// last_used_at is written at most this often, so that a read stays a read.
	sessionTouchInterval = time.Hour
)

var errUnauthenticated = apperror.New(http.StatusUnauthorized, api.ErrorCodeUnauthenticated, "session token is missing or invalid")

// StartSession creates a session for a member whose identity has been verified.
func StartSession(ctx context.Context, tx *store.Tx, account db.Member, deviceName string) (api.NewSession, error) {
	randomBytes := make([]byte, tokenByteCount)
	rand.Read(randomBytes)
	token := base64.RawURLEncoding.EncodeToString(randomBytes)

	err := tx.CreateSession(ctx, db.CreateSessionParams{
		MemberID: account.ID, TokenHash: hashToken(token), DeviceName: deviceName, Now: tx.Now,
	})
	if err != nil {
		return api.NewSession{}, err
	}
	viewer, err := member.BuildViewer(ctx, tx.Queries, account)
	return api.NewSession{Token: token, Viewer: viewer}, err
}

// Authenticate returns the viewer that a session token belongs to. It reads the database on every
// call, so a revocation or a change of status takes effect at once.
func (h *Handler) Authenticate(ctx context.Context, token string) (access.Viewer, error) {
	now := h.Store.Now()
	session, err := h.Store.GetActiveSession(ctx, db.GetActiveSessionParams{
		TokenHash: hashToken(token), IdleCutoff: now.Add(-sessionIdleTimeout),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return access.Viewer{}, errUnauthenticated
	}
	if err != nil {
		return access.Viewer{}, err
	}
	if now.Sub(session.LastUsedAt) >= sessionTouchInterval {
		err = h.Store.TouchSession(ctx, db.TouchSessionParams{ID: session.ID, Now: now})
	}
	return access.Viewer{ID: session.MemberID, SessionID: session.ID, Status: session.Status, Role: session.Role}, err
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
