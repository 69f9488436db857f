package chat

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/db"
	"porchlight/internal/store"
)

// AttachRequest makes a stay request the latest one of its two members' thread, which it creates
// if needed, and moves that thread to the top of both inboxes. The caller has locked both members.
func AttachRequest(ctx context.Context, tx *store.Tx, guestID, hostID, requestID uuid.UUID) error {
	threadID, err := tx.FindOrCreateThread(ctx, db.FindOrCreateThreadParams{MemberID: guestID, OtherMemberID: hostID})
	if err != nil {
		return err
	}
	return tx.SetThreadRequest(ctx, db.SetThreadRequestParams{ThreadID: threadID, RequestID: requestID, Now: tx.Now})
}
