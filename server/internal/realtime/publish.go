// Package realtime delivers events to members' sockets on every replica.
package realtime

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"porchlight/internal/store"
)

// event is the payload of a PostgreSQL notification. It holds IDs because a payload has at most 7,999 bytes.
type event struct {
	Type      string      `json:"type"`
	MemberIDs []uuid.UUID `json:"memberIds"`
	RecordID  uuid.UUID   `json:"recordId,omitzero"`
}

// PublishRequestUpdate tells the members' devices, after the commit, that a stay request changed.
func PublishRequestUpdate(ctx context.Context, tx *store.Tx, requestID uuid.UUID, memberIDs ...uuid.UUID) error {
	return publishEvent(ctx, tx, event{Type: "request:update", MemberIDs: memberIDs, RecordID: requestID})
}

// PublishRevocation closes, after the commit, each of the member's sockets whose session no longer exists.
func PublishRevocation(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	return publishEvent(ctx, tx, event{Type: "revocation", MemberIDs: []uuid.UUID{memberID}})
}

func publishEvent(ctx context.Context, tx *store.Tx, published event) error {
	payload, err := json.Marshal(published)
	if err != nil {
		return err
	}
	return tx.NotifyReplicas(ctx, string(payload))
}
