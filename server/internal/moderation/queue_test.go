package moderation_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/pagination"
	"porchlight/internal/servertest"
)

func TestReportsOfOneTargetFormOneGroup(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	postID := f.reportNewPost().TargetID

	f.CreateMember("Tom Visser").CreateReport(api.ReportTargetTypePost, postID)

	assert.Len(t, f.getOnlyGroup().Reports, 2)
	assert.Equal(t, 1, servertest.Decode[api.ReportGroupPage](f.admin.Get("/admin/reports")).TotalCount)
}

func TestQueuePagesOldestFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	postID := f.reportNewPost().TargetID
	f.reporter.CreateReport(api.ReportTargetTypeMember, f.author.ID)
	f.admin.CreateReport(api.ReportTargetTypePost, postID)

	first := servertest.Decode[api.ReportGroupPage](f.admin.Get("/admin/reports?limit=1"))
	second := servertest.Decode[api.ReportGroupPage](f.admin.Get("/admin/reports?limit=1&cursor=" + *first.NextCursor))

	assert.Equal(t, []uuid.UUID{postID, f.author.ID}, []uuid.UUID{first.Items[0].TargetID, second.Items[0].TargetID})
	assert.Nil(t, second.NextCursor)
}

func TestReportUpdatesTheAdminsBadges(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	socket := f.admin.OpenSocket()

	f.reporter.CreateReport(api.ReportTargetTypeMember, f.author.ID)

	servertest.ReceiveFrame[api.BadgesChangedFrame](socket, api.BadgesChangedFrameTypeBadgesChanged)
}

func TestQueueCursorHoldsOnlyTheIDOfAListedReport(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	admin, reporter := app.CreateAdmin("Amara Okafor"), app.CreateMember("Elif Kaya")
	reporter.CreateReport(api.ReportTargetTypeMember, app.CreateMember("Marcus Doyle").ID)
	reporter.CreateReport(api.ReportTargetTypeMember, app.CreateMember("Tom Visser").ID)

	queue := servertest.Decode[api.ReportGroupPage](admin.Get("/admin/reports?limit=1"))

	nextPage, err := pagination.ParsePage(queue.NextCursor, nil, uuid.Nil)
	require.NoError(t, err)
	assert.Equal(t, queue.Items[0].ID, nextPage.After)
}
