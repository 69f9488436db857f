package moderation_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func buildBlockPath(blocked *servertest.Client) string {
	return "/blocks/" + blocked.ID.String()
}

func listBlockedNames(blocker *servertest.Client) []string {
	return lo.Map(servertest.Decode[api.BlockPage](blocker.Get("/blocks")).Items, func(block api.Block, _ int) string { return block.Name })
}

func TestBlockIsListedForTheBlockerOnly(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.reporter.BlockMember(f.author)

	assert.Equal(t, []string{"Marcus Doyle"}, listBlockedNames(f.reporter))
	assert.Empty(t, listBlockedNames(f.author))
}

func TestRepeatedBlockSucceeds(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.reporter.BlockMember(f.author)

	f.reporter.Put(buildBlockPath(f.author), nil).RequireSuccess()
}

func TestOnlyAnotherKnownMemberCanBeBlocked(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	for name, blocked := range map[string]*servertest.Client{
		"self":      f.reporter,
		"applicant": f.CreateMemberWithStatus("Sara Haddad", db.MemberStatusPending),
	} {
		t.Run(name, func(t *testing.T) {
			requireNotFound(f.reporter.WithTest(t).Put(buildBlockPath(blocked), nil))
		})
	}
}

func TestBlockPreviewSeparatesAStayInProgressFromCancelledRequests(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	pending := f.reporter.CreateStayRequest(f.startStay().Listing.ID, "2027-05-01", "2027-05-03")

	preview := servertest.Decode[api.BlockPreview](f.reporter.Get(buildBlockPath(f.author) + "/preview"))

	assert.True(t, preview.HasStayInProgress)
	require.Len(t, preview.CancelledRequests, 1)
	assert.Equal(t, pending.ID, preview.CancelledRequests[0].ID)
}

func TestBlockCancelsOnlyThePairsPendingAndUpcomingRequests(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	inProgress := f.startStay()
	listingID := inProgress.Listing.ID
	cases := map[string]struct {
		request        api.StayRequest
		expectedStatus api.RequestStatus
	}{
		"in progress":   {inProgress, api.RequestStatusAccepted},
		"upcoming":      {f.CreateAcceptedStay(f.author, f.reporter, listingID, "2027-04-01", "2027-04-03"), api.RequestStatusCancelled},
		"pending":       {f.reporter.CreateStayRequest(listingID, "2027-05-01", "2027-05-03"), api.RequestStatusCancelled},
		"another guest": {f.admin.CreateStayRequest(listingID, "2027-05-01", "2027-05-03"), api.RequestStatusPending},
	}

	f.reporter.BlockMember(f.author)

	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedStatus, f.author.WithTest(t).GetStayRequest(testCase.request.ID).Status)
		})
	}
}

func TestUnblockRestoresPostsButNotTheConnection(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.InsertConnection(f.author, f.reporter)
	publicPost := f.author.CreatePost(servertest.BuildPostInput())
	f.author.CreatePost(servertest.RestrictToConnections(servertest.BuildPostInput()))
	f.reporter.BlockMember(f.author)

	f.reporter.Delete(buildBlockPath(f.author)).RequireSuccess()

	posts := f.reporter.ListPosts()
	require.Len(t, posts, 1)
	assert.Equal(t, publicPost.ID, posts[0].ID)
}

func TestBlockOutlivesTheOtherMembersUnblock(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.author.SendMessage(f.reporter, offendingText)
	f.author.BlockMember(f.reporter)
	f.reporter.BlockMember(f.author)

	f.author.Delete(buildBlockPath(f.reporter)).RequireSuccess()

	requireNotFound(f.author.Get("/members/" + f.reporter.ID.String()))
}

func TestQueueIgnoresABlockOfTheAdmin(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.author.BlockMember(f.admin)

	group := f.reportNewPost(f.author.UploadPhoto())

	f.admin.Get("/media/" + group.Reports[0].Snapshot.PhotoKeys[0]).RequireSuccess()
}

func TestUnblockUpdatesTheBadges(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	blocker, blocked := app.CreateMember("Elif Kaya"), app.CreateMember("Marcus Doyle")
	app.InsertBlock(blocker, blocked)
	socket := blocker.OpenSocket()

	blocker.Delete("/blocks/" + blocked.ID.String()).RequireSuccess()

	servertest.ReceiveFrame[api.BadgesChangedFrame](socket, api.BadgesChangedFrameTypeBadgesChanged)
}
