package auth

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/mail"
	"porchlight/internal/member"
	"porchlight/internal/store"
)

var (
	errEmailInUse     = apperror.NewConflict(api.ErrorCodeEmailInUse, "email belongs to another member")
	errEmailUnchanged = apperror.NewConflict(api.ErrorCodeEmailUnchanged, "email is the current address")
)

func (h *Handler) SendEmailChangeCode(ctx context.Context, request api.SendEmailChangeCodeRequestObject) (api.SendEmailChangeCodeResponseObject, error) {
	email, err := mail.NormalizeAddress(request.Body.Email)
	if err != nil {
		return nil, err
	}
	account, err := h.Store.GetMember(ctx, access.GetViewer(ctx).ID)
	if err != nil {
		return nil, err
	}
	if lo.FromPtr(account.Email) == email {
		return nil, errEmailUnchanged
	}
	err = h.sendCode(ctx, getEmailChangePurpose(ctx), mail.Message{
		To:         email,
		Subject:    "Confirm your new Porchlight address",
		Paragraphs: []string{"Enter this code in the app to use this address from now on. It works once, for the next 10 minutes."},
		Footnote:   "If you didn't ask for this change, you can ignore this email.",
	})
	return api.SendEmailChangeCode204Response{}, err
}

// ChangeEmail reports that an address is in use only to a caller who has proved that it is theirs.
func (h *Handler) ChangeEmail(ctx context.Context, request api.ChangeEmailRequestObject) (api.ChangeEmailResponseObject, error) {
	email, err := mail.NormalizeAddress(request.Body.Email)
	if err != nil {
		return nil, err
	}
	var viewer api.Viewer
	err = h.redeemCode(ctx, getEmailChangePurpose(ctx), email, request.Body.Code, func(tx *store.Tx) error {
		locked, err := access.LockViewer(ctx, tx)
		if err != nil {
			return err
		}
		previous := locked[access.GetViewer(ctx).ID]
		updated, err := tx.SetMemberEmail(ctx, db.SetMemberEmailParams{ID: previous.ID, Email: email})
		if err != nil {
			return err
		}
		if err := queueEmailChangeNotice(ctx, tx, previous, email); err != nil {
			return err
		}
		viewer, err = member.BuildViewer(ctx, tx.Queries, updated)
		return err
	})
	if violation, ok := errors.AsType[*pgconn.PgError](err); ok && violation.ConstraintName == "members_email_key" {
		return nil, errEmailInUse
	}
	return api.ChangeEmail200JSONResponse(viewer), err
}

func getEmailChangePurpose(ctx context.Context) codePurpose {
	return codePurpose("email_change_code:" + access.GetViewer(ctx).ID.String())
}
