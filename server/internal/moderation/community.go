package moderation

import (
	"context"
	"strings"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/mail"
	"porchlight/internal/store"
)

func (h *Handler) UpdateCommunity(ctx context.Context, request api.UpdateCommunityRequestObject) (api.UpdateCommunityResponseObject, error) {
	community, err := normalizeCommunity(*request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateCommunity200JSONResponse(community), h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := beginAdminAction(ctx, tx, access.GetViewer(ctx).ID); err != nil {
			return err
		}
		err := tx.UpdateCommunity(ctx, db.UpdateCommunityParams{Name: community.Name, Rules: community.Rules, ContactEmail: community.ContactEmail})
		if err != nil {
			return err
		}
		return logAction(ctx, tx, db.AuditActionUpdateCommunity, nil)
	})
}

func normalizeCommunity(input api.CommunityInput) (api.Community, error) {
	// The name appears in email subjects, which are one line.
	community := api.Community{Name: strings.Join(strings.Fields(input.Name), " "), Rules: input.Rules}
	if input.ContactEmail == nil {
		return community, nil
	}
	contactEmail, err := mail.NormalizeAddress(*input.ContactEmail)
	if err != nil {
		return api.Community{}, apperror.NewInvalidField("contactEmail", "is not an email address")
	}
	community.ContactEmail = &contactEmail
	return community, nil
}
