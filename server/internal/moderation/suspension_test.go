package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestSuspendedHostIsAbsentEverywhere(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	avatarKey := f.author.UploadPhoto()
	f.author.UpdateProfile(func(input *api.ProfileInput) { input.PhotoKey = &avatarKey })
	listing, post := f.author.PublishListing(), f.author.CreatePost(servertest.BuildPostInput(f.author.UploadPhoto()))

	f.admin.SuspendMember(f.author)

	assert.Empty(t, f.reporter.SearchListingIDs(""))
	assert.Empty(t, f.reporter.ListMapMarkers(servertest.WorldBounds))
	assert.Empty(t, servertest.Decode[api.DirectoryPage](f.reporter.Get("/members?q=marcus")).Items)
	assert.Empty(t, f.reporter.ListPosts())
	for _, path := range []string{
		"/members/" + f.author.ID.String(), "/listings/" + listing.ID.String(), servertest.BuildPostPath(post.ID),
		"/media/" + avatarKey, "/media/" + listing.PhotoKeys[0], "/media/" + post.PhotoKeys[0],
	} {
		assert.Equal(t, http.StatusNotFound, f.reporter.Get(path).Status, path)
	}
}

func TestSuspensionClosesASocketOnAnotherReplicaWithinASecond(t *testing.T) {
	t.Parallel()
	const closeUnauthenticated = 4401
	f := createFixture(t)
	socket := f.author.WithReplica(f.StartReplica()).OpenSocket()

	f.admin.SuspendMember(f.author)
	suspendedAt := time.Now()

	assert.EqualValues(t, closeUnauthenticated, socket.ReceiveCloseCode())
	assert.Less(t, time.Since(suspendedAt), time.Second)
}

func TestSuspensionRevokesSessions(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.admin.SuspendMember(f.author)

	f.author.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestSuspensionRequiresAReason(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	response := f.admin.Post("/admin/members/"+f.author.ID.String()+"/suspend", api.SuspensionInput{Reason: "  "})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
}

func TestSuspensionPreviewCountsRequestsByPhase(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	listingID := f.startStay().Listing.ID
	f.CreateAcceptedStay(f.author, f.reporter, listingID, "2027-04-01", "2027-04-03")
	f.reporter.CreateStayRequest(listingID, "2027-05-01", "2027-05-03")

	preview := servertest.Decode[api.SuspensionPreview](f.admin.Get("/admin/members/" + f.reporter.ID.String() + "/suspension-preview"))

	assert.Equal(t, api.CancellationPreview{
		PendingCount: 1, UpcomingCount: 1, StaysInProgress: []api.StayInProgress{{Role: api.StayRoleGuest, CheckOut: "2027-03-08"}},
	}, preview.Cancellations)
}

func TestSuspensionDuringAStayNeedsConfirmation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.startStay()

	f.admin.SubmitSuspension(f.author).RequireError(http.StatusConflict, api.ErrorCodeStayInProgress)
}

func TestConfirmedSuspensionCancelsAStayInProgressAndNotifiesTheGuest(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	request := f.startStay()
	input := api.SuspensionInput{Reason: "Threatened a guest.", CancelsStaysInProgress: new(true)}

	f.admin.Post("/admin/members/"+f.author.ID.String()+"/suspend", input).RequireSuccess()

	assert.Equal(t, api.RequestStatusCancelled, f.reporter.GetStayRequest(request.ID).Status)
	assert.Equal(t, 1, f.CountNotifications(f.reporter, db.NotificationTypeStayCancelled))
}

func TestConcurrentSuspensionsGiveOneResultAndOneConflict(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	admins := []*servertest.Client{f.admin, f.CreateAdmin("Daniel Kim")}

	responses := servertest.CallConcurrently(2, func(index int) *servertest.Response { return admins[index].SubmitSuspension(f.author) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, servertest.CountStatuses(responses))
}

func TestReinstatementRestoresListingsAndPosts(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.author.PublishListing()
	f.author.CreatePost(servertest.BuildPostInput())
	f.admin.SuspendMember(f.author)

	f.admin.SubmitReinstatement(f.author).RequireSuccess()

	assert.Len(t, f.reporter.SearchListingIDs(""), 1)
	assert.Len(t, f.reporter.ListPosts(), 1)
}

func TestReinstatementDoesNotRestoreTheAdminRole(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	otherAdmin := f.CreateAdmin("Daniel Kim")
	f.admin.SuspendMember(otherAdmin)

	f.admin.SubmitReinstatement(otherAdmin).RequireSuccess()

	f.SignIn(otherAdmin.Email).Get("/admin/reports").RequireError(http.StatusForbidden, api.ErrorCodeAdminRequired)
}

func TestReinstatementDoesNotApproveAnApplicant(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	response := f.admin.SubmitReinstatement(f.CreateMemberWithStatus("Sara Haddad", db.MemberStatusPending))

	response.RequireError(http.StatusConflict, api.ErrorCodeMemberAlreadyChanged)
}
