package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/mail"
	"porchlight/internal/store"
)

const (
	codeLifetime   = 10 * time.Minute
	validCodeCount = 2

	resendInterval    = 30 * time.Second
	resendWindow      = time.Hour
	maxCodesPerWindow = 5

	failuresPerInvalidation = 5
	maxFailureCount         = 20
	failureResetInterval    = 24 * time.Hour
)

var (
	errWrongCode    = apperror.New(http.StatusUnauthorized, api.ErrorCodeWrongCode, "code is wrong or expired")
	errEmailNotSent = apperror.New(http.StatusServiceUnavailable, api.ErrorCodeEmailNotSent, "email could not be sent")
)

// codePurpose is part of a code's HMAC, so a code works only for what its email says.
type codePurpose string

const signInPurpose codePurpose = "email_code"

// sendCode emails the message with a new code. It sends directly because a queued job would store the code.
func (h *Handler) sendCode(ctx context.Context, purpose codePurpose, message mail.Message) error {
	message.Code = fmt.Sprintf("%06d", lo.Must(rand.Int(rand.Reader, big.NewInt(1_000_000))))

	var codeID int64
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		emailHMAC, err := h.lockVerification(ctx, tx, message.To)
		if err != nil {
			return err
		}
		if err := checkResendLimits(ctx, tx, emailHMAC); err != nil {
			return err
		}
		codeID, err = tx.CreateEmailCode(ctx, db.CreateEmailCodeParams{
			EmailHMAC: emailHMAC, CodeHMAC: h.hashCode(purpose, message.To, message.Code), Now: tx.Now,
		})
		return err
	})
	if err != nil {
		return err
	}

	err = h.Mailer.Send(ctx, message)
	switch {
	case err == nil:
		return nil
	case errors.Is(err, mail.ErrRecipientRejected):
		return apperror.NewInvalidField("email", "was rejected by the mail server")
	default:
		// An unsent code must not count toward the resend limits.
		return errors.Join(errEmailNotSent, err, h.Store.TransactCleanup(ctx, func(ctx context.Context, tx *store.Tx) error {
			return tx.DeleteEmailCode(ctx, codeID)
		}))
	}
}

// redeemCode runs onVerified in the transaction that consumes the address's codes.
func (h *Handler) redeemCode(ctx context.Context, purpose codePurpose, email, code string, onVerified func(tx *store.Tx) error) error {
	codeHMAC := h.hashCode(purpose, email, strings.Join(strings.Fields(code), ""))

	var isValid bool
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		emailHMAC, err := h.lockVerification(ctx, tx, email)
		if err != nil {
			return err
		}
		codes, err := tx.ListRecentEmailCodes(ctx, db.ListRecentEmailCodesParams{
			EmailHMAC: emailHMAC, Cutoff: tx.Now.Add(-codeLifetime),
		})
		if err != nil {
			return err
		}
		isValid = slices.ContainsFunc(lo.Slice(codes, 0, validCodeCount), func(stored db.EmailCode) bool {
			return hmac.Equal(stored.CodeHMAC, codeHMAC)
		})
		if !isValid {
			// The failure must commit, so errWrongCode is returned outside the transaction.
			return recordFailure(ctx, tx, emailHMAC)
		}
		if err := tx.DeleteEmailVerification(ctx, emailHMAC); err != nil {
			return err
		}
		return onVerified(tx)
	})
	if err == nil && !isValid {
		return errWrongCode
	}
	return err
}

func (h *Handler) hashCode(purpose codePurpose, email, code string) []byte {
	return h.Secret.ComputeHMAC(string(purpose), email, code)
}

// lockVerification locks the address's row and returns its key, unless the address has too many failures.
func (h *Handler) lockVerification(ctx context.Context, tx *store.Tx, email string) ([]byte, error) {
	verification, err := tx.LockEmailVerification(ctx, db.LockEmailVerificationParams{
		EmailHMAC:   h.Secret.ComputeHMAC("email_verification", email),
		Now:         tx.Now,
		ResetCutoff: tx.Now.Add(-failureResetInterval),
	})
	if err != nil {
		return nil, err
	}
	if verification.FailureCount >= maxFailureCount {
		retryAfter := verification.FirstFailedAt.Add(failureResetInterval).Sub(tx.Now)
		return nil, apperror.NewRateLimited(api.ErrorCodeEmailSignInLocked, "too many wrong codes for this email", retryAfter)
	}
	return verification.EmailHMAC, nil
}

func checkResendLimits(ctx context.Context, tx *store.Tx, emailHMAC []byte) error {
	codes, err := tx.ListRecentEmailCodes(ctx, db.ListRecentEmailCodesParams{
		EmailHMAC: emailHMAC, Cutoff: tx.Now.Add(-resendWindow),
	})
	if err != nil || len(codes) == 0 {
		return err
	}
	allowedAt := codes[0].CreatedAt.Add(resendInterval)
	if len(codes) >= maxCodesPerWindow {
		allowedAt = codes[maxCodesPerWindow-1].CreatedAt.Add(resendWindow)
	}
	if tx.Now.Before(allowedAt) {
		return apperror.NewRateLimited(api.ErrorCodeResendTooSoon, "a code was sent to this email recently", allowedAt.Sub(tx.Now))
	}
	return nil
}

func recordFailure(ctx context.Context, tx *store.Tx, emailHMAC []byte) error {
	failureCount, err := tx.RecordCodeFailure(ctx, db.RecordCodeFailureParams{EmailHMAC: emailHMAC, Now: tx.Now})
	if err != nil || failureCount%failuresPerInvalidation != 0 {
		return err
	}
	return tx.InvalidateEmailCodes(ctx, emailHMAC)
}
