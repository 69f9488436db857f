package chat

import (
	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
)

// otherMember is the member with whom the viewer shares a thread.
type otherMember struct {
	summary           db.MemberSummary
	isBlockedByViewer bool
	hasBlockedViewer  bool
}

// getReadOnlyReason returns nil if the viewer can send messages to the member.
func (m otherMember) getReadOnlyReason() *api.ReadOnlyReason {
	switch {
	case m.summary.Status == db.MemberStatusDeleted:
		return new(api.ReadOnlyReasonMemberDeleted)
	case m.isBlockedByViewer:
		return new(api.ReadOnlyReasonMemberBlocked)
	case m.hasBlockedViewer || m.summary.Status != db.MemberStatusApproved:
		return new(api.ReadOnlyReasonMemberUnavailable)
	default:
		return nil
	}
}

func (m otherMember) buildSummary(viewerID uuid.UUID) api.MemberSummary {
	return access.BuildPartySummary(viewerID, m.summary, m.isBlockedByViewer || m.hasBlockedViewer)
}
