package moderation_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func listAuditEntries(admin *servertest.Client) []api.AuditEntry {
	return servertest.Decode[api.AuditEntryPage](admin.Get("/admin/audit-log")).Items
}

func listAuditActions(admin *servertest.Client) []api.AuditAction {
	return lo.Map(listAuditEntries(admin), func(entry api.AuditEntry, _ int) api.AuditAction { return entry.Action })
}

func TestEveryAdminActionIsLoggedNewestFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	assertLogged := func(expected api.AuditAction, response *servertest.Response) {
		t.Helper()
		response.RequireSuccess()
		assert.Equal(t, expected, listAuditActions(f.admin)[0])
		f.Clock.Advance(time.Minute)
	}

	assertLogged(api.AuditActionGrantAdmin, f.admin.SubmitRole(f.author, api.MemberRoleAdmin))
	assertLogged(api.AuditActionRevokeAdmin, f.admin.SubmitRole(f.author, api.MemberRoleMember))
	assertLogged(api.AuditActionDismissReport, f.admin.SubmitDismissal(f.reportNewPost().ID))
	assertLogged(api.AuditActionRemoveContent, f.admin.SubmitRemoval(f.reportNewPost().ID, api.RemovalInput{}))
	assertLogged(api.AuditActionSuspendMember, f.admin.SubmitSuspension(f.author))
	assertLogged(api.AuditActionReinstateMember, f.admin.SubmitReinstatement(f.author))
	assertLogged(api.AuditActionUpdateCommunity, f.admin.Put("/admin/community", api.CommunityInput{Name: "Fellows", Rules: "Be kind."}))
}

func TestRemovalEntryNamesTheAdminTheAuthorAndTheTarget(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	group := f.reportNewPost()

	f.admin.SubmitRemoval(group.ID, api.RemovalInput{}).RequireSuccess()

	entry := listAuditEntries(f.admin)[0]
	assert.Equal(t, []uuid.UUID{f.admin.ID, f.author.ID, group.TargetID}, []uuid.UUID{entry.Admin.ID, entry.Member.ID, *entry.TargetID})
	assert.Equal(t, new(api.ReportTargetTypePost), entry.TargetType)
}
