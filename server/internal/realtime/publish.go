// Package realtime delivers events to members' sockets on every replica. The ClientFrame and
// ServerFrame schemas of openapi.yaml define the protocol.
//
// An event is a PostgreSQL notification, so it is delivered only if its transaction commits, and in
// commit order. A socket receives every event of its member or is closed: there are no silent gaps.
package realtime

import (
	"context"
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// These limits keep an event within the 7,999 bytes of a notification's payload.
const (
	maxMembersPerEvent = 100
	maxEventFrameBytes = 4000
	maxPushTextLength  = 300
)

// event is the payload of a notification. It has one of Frame, MessageID and IsRevocation.
type event struct {
	MemberIDs []uuid.UUID `json:"memberIds"`
	// SessionID, if set, restricts the event to that session's sockets.
	SessionID uuid.UUID       `json:"sessionId,omitzero"`
	Frame     json.RawMessage `json:"frame,omitzero"`
	// MessageID stands for a message:new frame that exceeds maxEventFrameBytes.
	MessageID    uuid.UUID `json:"messageId,omitzero"`
	IsRevocation bool      `json:"isRevocation,omitzero"`
}

// PublishFrame sends a ServerFrame of at most 4,000 bytes to the members' devices, after the commit.
func PublishFrame(ctx context.Context, tx *store.Tx, frame any, memberIDs ...uuid.UUID) error {
	for chunk := range slices.Chunk(lo.Uniq(memberIDs), maxMembersPerEvent) {
		if err := publishEvent(ctx, tx, event{MemberIDs: chunk, Frame: encodeFrame(frame)}); err != nil {
			return err
		}
	}
	return nil
}

// PublishMessage sends a new chat message to both members' devices, after the commit.
func PublishMessage(ctx context.Context, tx *store.Tx, message api.Message, recipientID uuid.UUID) error {
	memberIDs := []uuid.UUID{recipientID, message.SenderID}
	if frame := encodeMessageFrame(message); len(frame) <= maxEventFrameBytes {
		return publishEvent(ctx, tx, event{MemberIDs: memberIDs, Frame: frame})
	}
	return publishEvent(ctx, tx, event{MemberIDs: memberIDs, MessageID: message.ID})
}

// PublishRequestUpdate tells the members' devices, after the commit, that a stay request changed.
func PublishRequestUpdate(ctx context.Context, tx *store.Tx, requestID uuid.UUID, memberIDs ...uuid.UUID) error {
	frame := api.RequestUpdateFrame{Type: api.RequestUpdateFrameTypeRequestUpdate, RequestID: requestID}
	return PublishFrame(ctx, tx, frame, memberIDs...)
}

// PublishBadgeChange tells the members' devices, after the commit, to fetch their badge counts.
func PublishBadgeChange(ctx context.Context, tx *store.Tx, memberIDs ...uuid.UUID) error {
	return PublishFrame(ctx, tx, api.BadgesChangedFrame{Type: api.BadgesChangedFrameTypeBadgesChanged}, memberIDs...)
}

// PublishThreadsChange tells the members' devices, after the commit, to fetch their threads.
func PublishThreadsChange(ctx context.Context, tx *store.Tx, memberIDs ...uuid.UUID) error {
	return PublishFrame(ctx, tx, api.ThreadsChangedFrame{Type: api.ThreadsChangedFrameTypeThreadsChanged}, memberIDs...)
}

// PublishPush sends a push frame to the member's sessions that have a push token, and needs no
// transaction. It sets the frame's type and shortens a long title or body.
func PublishPush(ctx context.Context, queries *db.Queries, memberID uuid.UUID, frame api.PushFrame) error {
	frame.Type = api.PushFrameTypePush
	frame.Title = lo.Ellipsis(frame.Title, maxPushTextLength)
	frame.Body = lo.Ellipsis(frame.Body, maxPushTextLength)
	payload, err := json.Marshal(event{MemberIDs: []uuid.UUID{memberID}, Frame: encodeFrame(frame)})
	if err != nil {
		return err
	}
	return queries.NotifyPushSessions(ctx, db.NotifyPushSessionsParams{MemberID: memberID, Payload: payload})
}

// PublishRevocation closes, after the commit, each of the member's sockets whose session no longer
// exists, or all of them if the member is no longer approved.
func PublishRevocation(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	return publishEvent(ctx, tx, event{MemberIDs: []uuid.UUID{memberID}, IsRevocation: true})
}

func publishEvent(ctx context.Context, tx *store.Tx, published event) error {
	payload, err := json.Marshal(published)
	if err != nil {
		return err
	}
	return tx.NotifyReplicas(ctx, string(payload))
}
