package account

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/admission"
	"porchlight/internal/api"
	"porchlight/internal/auth"
	"porchlight/internal/chat"
	"porchlight/internal/db"
	"porchlight/internal/listing"
	"porchlight/internal/media"
	"porchlight/internal/member"
	"porchlight/internal/moderation"
	"porchlight/internal/notification"
	"porchlight/internal/post"
	"porchlight/internal/stay"
	"porchlight/internal/store"
)

// erasers run in this order. A package that stores a member's data has an entry here.
var erasers = []func(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error{
	stay.EraseMemberData,
	listing.EraseMemberData,
	// Precedes chat and moderation, whose connections and blocks decide who hears of a cancelled event.
	post.EraseMemberData,
	media.EraseMemberData,
	chat.EraseMemberData,
	moderation.EraseMemberData,
	admission.EraseMemberData,
	notification.EraseMemberData,
	auth.EraseMemberData,
	// Comes last, because the others read the member's row.
	member.EraseMemberData,
}

func (h *Handler) GetDeletionPreview(ctx context.Context, _ api.GetDeletionPreviewRequestObject) (api.GetDeletionPreviewResponseObject, error) {
	viewer, err := h.Store.GetMember(ctx, access.GetViewer(ctx).ID)
	if err != nil {
		return nil, err
	}
	requests, err := stay.PreviewCancellations(ctx, h.Store.Queries, selectOpenStays(viewer.ID), h.Store.Now())
	if err != nil {
		return nil, err
	}
	needsSuccessor, err := moderation.NeedsSuccessor(ctx, h.Store.Queries, viewer.ID)
	if err != nil {
		return nil, err
	}
	isFlagged, err := admission.IsAddressFlagged(ctx, h.Store.Queries, h.Secret, viewer)
	if err != nil {
		return nil, err
	}
	counts, err := h.Store.CountMemberRecords(ctx, viewer.ID)
	return api.GetDeletionPreview200JSONResponse{
		Requests:         requests,
		ListingCount:     counts.ListingCount,
		PostCount:        counts.PostCount,
		PhotoCount:       counts.PhotoCount,
		MessageCount:     counts.MessageCount,
		ReviewCount:      counts.ReviewCount,
		NeedsSuccessor:   needsSuccessor,
		KeepsAddressHmac: isFlagged || viewer.Status == db.MemberStatusSuspended,
	}, err
}

func (h *Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	return api.DeleteAccount204Response{}, h.Store.Transact(ctx, func(tx *store.Tx) error {
		if err := moderation.GuardLastAdmin(ctx, tx, viewerID); err != nil {
			return err
		}
		locked, err := tx.LockMembers(ctx, []uuid.UUID{viewerID})
		if err != nil {
			return err
		}
		return h.eraseAccount(ctx, tx, locked[0])
	})
}

func (h *Handler) eraseAccount(ctx context.Context, tx *store.Tx, owner db.Member) error {
	if owner.Status == db.MemberStatusSuspended {
		if err := admission.FlagAddress(ctx, tx, h.Secret, owner); err != nil {
			return err
		}
	}
	if err := stay.CancelRequests(ctx, tx, selectOpenStays(owner.ID)); err != nil {
		return err
	}
	for _, eraseData := range erasers {
		if err := eraseData(ctx, tx, owner.ID); err != nil {
			return err
		}
	}
	return nil
}

func selectOpenStays(memberID uuid.UUID) stay.Selector {
	return stay.Selector{MemberID: memberID, IncludeInProgress: true}
}
