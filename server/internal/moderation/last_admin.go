package moderation

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

var errLastAdmin = apperror.NewConflict(api.ErrorCodeLastAdmin, "the last admin must appoint another admin first")

// GuardLastAdmin fails if the member must appoint another admin before deleting their account. It
// holds off role changes and suspensions until the commit. Call it before locking any member.
func GuardLastAdmin(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	if err := tx.LockAdminActions(ctx); err != nil {
		return err
	}
	needsSuccessor, err := NeedsSuccessor(ctx, tx.Queries, memberID)
	if needsSuccessor {
		return errLastAdmin
	}
	return err
}

// NeedsSuccessor reports whether the member is the last admin while other approved members remain.
func NeedsSuccessor(ctx context.Context, queries *db.Queries, memberID uuid.UUID) (bool, error) {
	isLast, err := isLastAdmin(ctx, queries, memberID)
	if !isLast {
		return false, err
	}
	return queries.HasOtherApprovedMember(ctx, memberID)
}

// requireOtherAdmin fails if the member is the last admin. The caller has called beginAdminAction.
func requireOtherAdmin(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	isLast, err := isLastAdmin(ctx, tx.Queries, memberID)
	if isLast {
		return errLastAdmin
	}
	return err
}

func isLastAdmin(ctx context.Context, queries *db.Queries, memberID uuid.UUID) (bool, error) {
	adminIDs, err := queries.ListAdminIDs(ctx)
	return slices.Equal(adminIDs, []uuid.UUID{memberID}), err
}
