package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestReportReachesTheQueueWithASnapshot(t *testing.T) {
	t.Parallel()
	for _, targetType := range targetTypes {
		t.Run(string(targetType), func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			target := f.createTarget(targetType)

			group := f.reportTarget(targetType, target.id)

			assert.Equal(t, f.author.ID, group.Member.ID)
			assert.Equal(t, f.reporter.ID, group.Reports[0].Reporter.ID)
			assert.Contains(t, group.Reports[0].Snapshot.Text, target.text)
		})
	}
}

func TestBlockDoesNotPreventAReport(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	targets := lo.Map(targetTypes, func(targetType api.ReportTargetType, _ int) target { return f.createTarget(targetType) })
	f.author.BlockMember(f.reporter)

	for index, targetType := range targetTypes {
		t.Run(string(targetType), func(t *testing.T) {
			f.reporter.WithTest(t).SubmitReport(targetType, targets[index].id).RequireSuccess()
		})
	}
}

func TestHiddenTargetCannotBeReported(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	privatePost := f.author.CreatePost(servertest.RestrictToConnections(servertest.BuildPostInput()))
	draft := f.author.PublishListing(func(input *api.ListingInput) { input.Publish = new(false) })

	for name, hidden := range map[string]struct {
		targetType api.ReportTargetType
		id         uuid.UUID
	}{
		"applicant":                      {api.ReportTargetTypeMember, f.CreateMemberWithStatus("Sara Haddad", db.MemberStatusPending).ID},
		"connections-only post":          {api.ReportTargetTypePost, privatePost.ID},
		"reply to connections-only post": {api.ReportTargetTypeReply, f.author.CreateReply(privatePost.ID, offendingText).ID},
		"draft listing":                  {api.ReportTargetTypeListing, draft.ID},
		"message in another thread":      {api.ReportTargetTypeMessage, f.author.SendMessage(f.admin, offendingText).ID},
		"missing review":                 {api.ReportTargetTypeReview, uuid.New()},
		"ID of another type":             {api.ReportTargetTypePost, f.author.ID},
	} {
		t.Run(name, func(t *testing.T) {
			requireNotFound(f.reporter.WithTest(t).SubmitReport(hidden.targetType, hidden.id))
		})
	}
}

func TestOwnRecordCannotBeReported(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	response := f.author.SubmitReport(api.ReportTargetTypePost, f.createTarget(api.ReportTargetTypePost).id)

	response.RequireError(http.StatusConflict, api.ErrorCodeOwnReportTarget)
}

func TestRetriedReportIsStoredOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	servertest.CallConcurrently(3, func(int) *servertest.Response {
		return f.reporter.SubmitReport(api.ReportTargetTypeMember, f.author.ID)
	})

	assert.Len(t, f.getOnlyGroup().Reports, 1)
}

func TestReportedAdminLearnsNothingOfTheReport(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.admin.SubmitRole(f.author, api.MemberRoleAdmin).RequireSuccess()
	f.admin.SubmitDismissal(f.reportNewPost().ID).RequireSuccess()
	group := f.reportNewPost()

	t.Run("queue", func(t *testing.T) {
		assert.Empty(t, f.author.WithTest(t).ListReportGroups())
	})
	t.Run("badge count", func(t *testing.T) {
		assert.Zero(t, lo.Must(f.Store.CountOpenReportTargets(t.Context(), f.author.ID)))
	})
	t.Run("dismissal", func(t *testing.T) {
		requireNotFound(f.author.WithTest(t).SubmitDismissal(group.ID))
	})
	t.Run("audit log", func(t *testing.T) {
		assert.NotContains(t, listAuditActions(f.author.WithTest(t)), api.AuditActionDismissReport)
	})
}
