package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestRemovalHidesTheTargetAndEmptiesTheQueue(t *testing.T) {
	t.Parallel()
	for _, targetType := range targetTypes {
		t.Run(string(targetType), func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			target := f.createTarget(targetType)
			require.Contains(t, string(f.reporter.Get(target.path).Body), target.text)
			group := f.reportTarget(targetType, target.id)

			f.admin.SubmitRemoval(group.ID, api.RemovalInput{Reason: new("Asked guests to pay.")}).RequireSuccess()

			assert.NotContains(t, string(f.reporter.Get(target.path).Body), target.text)
			assert.Empty(t, f.admin.ListReportGroups())
		})
	}
}

func TestRemovingAMemberRequiresAReason(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	response := f.admin.SubmitRemoval(f.reportTarget(api.ReportTargetTypeMember, f.author.ID).ID, api.RemovalInput{})

	assert.Contains(t, *response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput).Fields, "reason")
}

func TestRemovalPreviewCoversOnlyTheReportedListing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	group := f.reportTarget(api.ReportTargetTypeListing, f.startStay().Listing.ID)
	f.reporter.CreateStayRequest(f.author.PublishListing().ID, "2027-04-01", "2027-04-03")

	preview := servertest.Decode[api.CancellationPreview](f.admin.Get("/admin/reports/" + group.ID.String() + "/removal-preview"))

	assert.Equal(t, api.CancellationPreview{StaysInProgress: []api.StayInProgress{{Role: api.StayRoleHost, CheckOut: "2027-03-08"}}}, preview)
}

func TestRemovingAListingDuringAStayNeedsConfirmation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	group := f.reportTarget(api.ReportTargetTypeListing, f.startStay().Listing.ID)

	f.admin.SubmitRemoval(group.ID, api.RemovalInput{}).RequireError(http.StatusConflict, api.ErrorCodeStayInProgress)
}

func TestConfirmedListingRemovalCancelsAStayInProgress(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	request := f.startStay()
	group := f.reportTarget(api.ReportTargetTypeListing, request.Listing.ID)

	f.admin.SubmitRemoval(group.ID, api.RemovalInput{CancelsStaysInProgress: new(true)}).RequireSuccess()

	assert.Equal(t, api.RequestStatusCancelled, f.reporter.GetStayRequest(request.ID).Status)
}

func TestRemovingADeletedListingResolvesItsReports(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	listing := f.createTarget(api.ReportTargetTypeListing)
	group := f.reportTarget(api.ReportTargetTypeListing, listing.id)
	f.author.Delete(listing.path).RequireSuccess()

	f.admin.SubmitRemoval(group.ID, api.RemovalInput{}).RequireSuccess()

	assert.Empty(t, f.admin.ListReportGroups())
}

func TestDismissalKeepsTheTarget(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.admin.SubmitDismissal(f.reportNewPost().ID).RequireSuccess()

	assert.Empty(t, f.admin.ListReportGroups())
	assert.Len(t, f.reporter.ListPosts(), 1)
}

func TestDismissalLeavesALaterReportOpen(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	group, laterReporter := f.reportNewPost(), f.CreateMember("Tom Visser")
	laterReporter.CreateReport(api.ReportTargetTypePost, group.TargetID)

	f.admin.SubmitDismissal(group.ID).RequireSuccess()

	reports := f.getOnlyGroup().Reports
	require.Len(t, reports, 1)
	assert.Equal(t, laterReporter.ID, reports[0].Reporter.ID)
}

func TestConcurrentDecisionsGiveOneResultAndOneConflict(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	group, otherAdmin := f.reportNewPost(), f.CreateAdmin("Daniel Kim")

	responses := servertest.CallConcurrently(2, func(index int) *servertest.Response {
		if index == 0 {
			return f.admin.SubmitRemoval(group.ID, api.RemovalInput{})
		}
		return otherAdmin.SubmitDismissal(group.ID)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, servertest.CountStatuses(responses))
	assert.Equal(t, responses[0].Status == http.StatusNoContent, len(f.reporter.ListPosts()) == 0)
}
