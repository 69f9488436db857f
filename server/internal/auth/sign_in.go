package auth

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/mail"
	"porchlight/internal/store"
)

func (h *Handler) SendSignInCode(ctx context.Context, request api.SendSignInCodeRequestObject) (api.SendSignInCodeResponseObject, error) {
	email, err := mail.NormalizeAddress(request.Body.Email)
	if err != nil {
		return nil, err
	}
	err = h.sendCode(ctx, signInPurpose, mail.Message{
		To:         email,
		Subject:    "Your Porchlight sign-in code",
		Paragraphs: []string{"Enter this code in the app to sign in. It works once, for the next 10 minutes."},
		Footnote:   "If you didn't ask for a code, you can ignore this email.",
	})
	return api.SendSignInCode204Response{}, err
}

func (h *Handler) CreateSession(ctx context.Context, request api.CreateSessionRequestObject) (api.CreateSessionResponseObject, error) {
	email, err := mail.NormalizeAddress(request.Body.Email)
	if err != nil {
		return nil, err
	}
	var session api.NewSession
	err = h.redeemCode(ctx, signInPurpose, email, request.Body.Code, func(tx *store.Tx) error {
		account, err := tx.FindOrCreateMember(ctx, db.FindOrCreateMemberParams{Email: email, Now: tx.Now})
		if err != nil {
			return err
		}
		session, err = StartSession(ctx, tx, account, lo.FromPtr(request.Body.DeviceName))
		return err
	})
	return api.CreateSession201JSONResponse(session), err
}
