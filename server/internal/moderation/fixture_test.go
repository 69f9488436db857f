package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

const offendingText = "Pay me 40 euros a night."

var targetTypes = []api.ReportTargetType{
	api.ReportTargetTypeMember, api.ReportTargetTypePost, api.ReportTargetTypeReply,
	api.ReportTargetTypeListing, api.ReportTargetTypeMessage, api.ReportTargetTypeReview,
}

// fixture is a community of an admin, the author of the reported content and its reporter.
type fixture struct {
	*servertest.App
	admin, author, reporter *servertest.Client
	t                       *testing.T
}

// target is a record of the author. A GET of path shows its text to the reporter.
type target struct {
	id         uuid.UUID
	path, text string
}

func createFixture(t *testing.T) fixture {
	app := servertest.Start(t)
	return fixture{
		App: app, t: t,
		admin: app.CreateAdmin("Amara Okafor"), author: app.CreateMember("Marcus Doyle"), reporter: app.CreateMember("Priya Shah"),
	}
}

func (f fixture) createTarget(targetType api.ReportTargetType) target {
	switch targetType {
	case api.ReportTargetTypeMember:
		f.author.UpdateProfile(func(input *api.ProfileInput) { input.Bio = offendingText })
		return target{f.author.ID, "/members/" + f.author.ID.String(), offendingText}
	case api.ReportTargetTypePost:
		post := f.author.CreatePost(servertest.BuildPostInput())
		return target{post.ID, servertest.BuildPostPath(post.ID), post.Body}
	case api.ReportTargetTypeReply:
		post := f.reporter.CreatePost(servertest.BuildPostInput())
		return target{f.author.CreateReply(post.ID, offendingText).ID, servertest.BuildPostPath(post.ID), offendingText}
	case api.ReportTargetTypeListing:
		listing := f.author.PublishListing()
		return target{listing.ID, "/listings/" + listing.ID.String(), listing.Description}
	case api.ReportTargetTypeMessage:
		return target{f.author.SendMessage(f.reporter, offendingText).ID, "/members/" + f.author.ID.String() + "/thread", offendingText}
	default:
		review := f.author.CreateReview(f.CreateReviewableStay(f.reporter, f.author, f.reporter.PublishListing().ID), 1)
		return target{review.ID, "/members/" + f.reporter.ID.String() + "/reviews", review.Text}
	}
}

// reportTarget reports a target and returns the only group of the queue.
func (f fixture) reportTarget(targetType api.ReportTargetType, targetID uuid.UUID) api.ReportGroup {
	f.reporter.CreateReport(targetType, targetID)
	return f.getOnlyGroup()
}

func (f fixture) reportNewPost(photoKeys ...string) api.ReportGroup {
	return f.reportTarget(api.ReportTargetTypePost, f.author.CreatePost(servertest.BuildPostInput(photoKeys...)).ID)
}

func (f fixture) getOnlyGroup() api.ReportGroup {
	f.t.Helper()
	groups := f.admin.ListReportGroups()
	require.Len(f.t, groups, 1)
	return groups[0]
}

// startStay returns the reporter's stay at a listing of the author, which is in progress until 03-08.
func (f fixture) startStay() api.StayRequest {
	request := f.CreateAcceptedStay(f.author, f.reporter, f.author.PublishListing().ID, "2027-03-05", "2027-03-08")
	f.SetTime("2027-03-06T12:00:00Z")
	return request
}

func requireNotFound(response *servertest.Response) {
	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
