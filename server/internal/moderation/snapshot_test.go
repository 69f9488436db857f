package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestListingSnapshotOmitsTheExactLocation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.reporter.CreateReport(api.ReportTargetTypeListing, f.startStay().Listing.ID)

	for _, private := range []string{servertest.ListingAddress, servertest.ListingArrivalInstructions, "38.7175"} {
		assert.Zero(t, f.CountRows("reports WHERE strpos(reports::text, $1) > 0", private), private)
	}
}

func TestMemberSnapshotOmitsAHiddenOrganization(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.author.UpdateProfile(servertest.WithOrganization("Brightline Ventures"))
	f.author.UpdatePrivacySettings(api.PrivacyInput{ShowOrganization: new(false)})

	group := f.reportTarget(api.ReportTargetTypeMember, f.author.ID)

	assert.Empty(t, group.Reports[0].Snapshot.Text)
}

func TestSnapshotOutlivesItsTarget(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := servertest.BuildPostInput()
	postID := f.reportNewPost(f.author.UploadPhoto()).TargetID

	f.author.Delete(servertest.BuildPostPath(postID)).RequireSuccess()

	group := f.getOnlyGroup()
	assert.False(t, group.Removable)
	assert.Equal(t, &api.ReportSnapshot{Title: input.Title, Text: input.Body, PhotoKeys: []string{}, DeletedPhotoCount: 1}, group.Reports[0].Snapshot)
}

func TestReportAfterAnEditHasItsOwnSnapshot(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	replyID := f.createTarget(api.ReportTargetTypeReply).id
	f.reporter.CreateReport(api.ReportTargetTypeReply, replyID)
	f.author.Put("/replies/"+replyID.String(), api.ReplyInput{Text: "Make it 50."}).RequireSuccess()

	reports := f.reportTarget(api.ReportTargetTypeReply, replyID).Reports

	texts := lo.Map(reports, func(report api.Report, _ int) string { return report.Snapshot.Text })
	assert.Equal(t, []string{offendingText, "Make it 50."}, texts)
}

func TestSnapshotGivesAdminsItsPhotosAndNothingElse(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.InsertConnection(f.author, f.reporter)
	reportedKey, laterKey := f.author.UploadPhoto(), f.author.UploadPhoto()
	post := f.author.CreatePost(servertest.RestrictToConnections(servertest.BuildPostInput(reportedKey)))
	postPath := servertest.BuildPostPath(post.ID)
	f.reporter.CreateReport(api.ReportTargetTypePost, post.ID)
	f.author.Put(postPath, servertest.RestrictToConnections(servertest.BuildPostInput(reportedKey, laterKey))).RequireSuccess()

	for name, access := range map[string]struct {
		viewer         *servertest.Client
		path           string
		expectedStatus int
	}{
		"admin reads the reported photo":    {f.admin, "/media/" + reportedKey, http.StatusOK},
		"admin reads a later photo":         {f.admin, "/media/" + laterKey, http.StatusNotFound},
		"admin reads the post":              {f.admin, postPath, http.StatusNotFound},
		"stranger reads the reported photo": {f.CreateMember("Tom Visser"), "/media/" + reportedKey, http.StatusNotFound},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, access.expectedStatus, access.viewer.WithTest(t).Get(access.path).Status)
		})
	}
}

func TestResolutionEndsAccessToSnapshotPhotos(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.InsertConnection(f.author, f.reporter)
	key := f.author.UploadPhoto()
	post := f.author.CreatePost(servertest.RestrictToConnections(servertest.BuildPostInput(key)))

	f.admin.SubmitDismissal(f.reportTarget(api.ReportTargetTypePost, post.ID).ID).RequireSuccess()

	requireNotFound(f.admin.Get("/media/" + key))
}

func TestSnapshotIsDeleted90DaysAfterResolution(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	group := f.reportNewPost()
	f.Clock.Advance(100 * 24 * time.Hour)
	f.RunPeriodicJobs()
	f.admin.SubmitDismissal(group.ID).RequireSuccess()
	f.Clock.Advance(90*24*time.Hour - time.Second)
	f.RunPeriodicJobs()
	require.Equal(t, 1, f.CountRows("reports"))

	f.Clock.Advance(time.Second)
	f.RunPeriodicJobs()

	assert.Zero(t, f.CountRows("reports"))
}
