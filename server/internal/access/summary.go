package access

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/db"
)

const deletedMemberName = "Deleted member"

// BuildMemberSummary returns what the viewer may see of a member. Every response that names another
// member goes through it.
func BuildMemberSummary(viewerID uuid.UUID, member db.MemberSummary) api.MemberSummary {
	if member.Status == db.MemberStatusDeleted {
		return api.MemberSummary{ID: member.ID, Name: deletedMemberName, Deleted: true}
	}
	summary := api.MemberSummary{ID: member.ID, Name: member.Name}
	if member.Status != db.MemberStatusApproved {
		return summary
	}
	isSelf := member.ID == viewerID
	summary.PhotoKey = member.PhotoKey
	if member.ShowOrganization || isSelf {
		summary.Organization = lo.EmptyableToPtr(member.Organization)
	}
	if member.ShowLocation || isSelf {
		summary.City = lo.EmptyableToPtr(member.City)
		summary.Country = lo.EmptyableToPtr(member.Country)
	}
	return summary
}

// BuildPartySummary is BuildMemberSummary for the records that outlive a block: threads, requests and
// reviews. While either member blocks the other, it gives the name only.
func BuildPartySummary(viewerID uuid.UUID, member db.MemberSummary, hasBlock bool) api.MemberSummary {
	if hasBlock {
		member = db.MemberSummary{ID: member.ID, Status: member.Status, Name: member.Name}
	}
	return BuildMemberSummary(viewerID, member)
}
