package acceptance_test

import (
	"fmt"

	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

// audience lists the viewers who see a record, by the status of its owner.
type audience map[db.MemberStatus][]relationship

const (
	whileApproved  = db.MemberStatusApproved
	whileSuspended = db.MemberStatusSuspended
	onceDeleted    = db.MemberStatusDeleted
)

var (
	nobody            = audience{}
	ownerOnly         = audience{whileApproved: {asOwner}}
	connectionOnly    = audience{whileApproved: {asConnection}}
	ownerAndConnected = audience{whileApproved: {asOwner, asConnection}}
	ownerAndGuest     = audience{whileApproved: {asOwner, asAcceptedGuest}}
	unblockedOthers   = audience{whileApproved: {asStranger, asConnection, asAcceptedGuest, asAdmin}}
	unblockedMembers  = audience{whileApproved: {asOwner, asStranger, asConnection, asAcceptedGuest, asAdmin}}
	requestParties    = audience{whileApproved: {asOwner, asAcceptedGuest}, whileSuspended: {asAcceptedGuest}, onceDeleted: {asAcceptedGuest}}
	threadMembers     = audience{whileApproved: {asOwner, asConnection}, whileSuspended: {asConnection}, onceDeleted: {asConnection}}
	adminOnly         = audience{whileApproved: {asAdmin}, whileSuspended: {asAdmin}, onceDeleted: {asAdmin}}
	// A deleted member's upcoming event remains for its attendees, cancelled and without its text.
	ownerAndAttendee = audience{whileApproved: {asOwner, asConnection}, onceDeleted: {asConnection}}
)

// viewerMatchesPath stands for the matches of the viewer's own travel plan.
const viewerMatchesPath = "/posts/{viewerPlanId}/matches"

// visibilityRule says whose response to a GET of path contains marker.
type visibilityRule struct {
	name, path string
	marker     any
	audience   audience
}

// jpegSignature starts the body of every photo.
const jpegSignature = "\xff\xd8\xff"

func (f *visibilityFixture) listProfileRules() []visibilityRule {
	profile := "/members/" + f.owner.ID.String()
	return []visibilityRule{
		{"profile/list", "/members", f.owner.ID, unblockedMembers},
		{"profile/detail", profile, ownerBio, unblockedMembers},
		{"profile/media", "/media/" + f.avatarKey, jpegSignature, unblockedMembers},
		{"hidden organization/list", "/members", hiddenOrganization, ownerOnly},
		{"hidden organization/search", "/members?q=kelp", f.owner.ID, nobody},
		{"hidden organization/detail", profile, hiddenOrganization, ownerOnly},
		{"hidden organization/admin list", "/admin/members", hiddenOrganization, nobody},
		{"email address/list", "/members", f.owner.Email, nobody},
		{"email address/detail", profile, f.owner.Email, nobody},
		{"unattached upload/media", "/media/" + f.unattachedKey, jpegSignature, ownerOnly},
		{"review/profile list", profile + "/reviews", f.reviewID, unblockedMembers},
		{"message/list", "/threads", messageText, threadMembers},
		{"message/detail", fmt.Sprintf("/threads/%s/messages", f.threadID), messageText, threadMembers},
		{"report/list", "/admin/reports", f.replyID, adminOnly},
	}
}

func (f *visibilityFixture) listHostingRules() []visibilityRule {
	listing, request := "/listings/"+f.published.ID.String(), "/requests/"+f.requestID.String()
	rules := []visibilityRule{
		{"published listing/list", "/listings", f.published.ID, unblockedMembers},
		{"published listing/detail", listing, f.published.ID, unblockedMembers},
		{"published listing/media", "/media/" + f.published.PhotoKeys[0], jpegSignature, unblockedMembers},
		{"paused listing/list", "/listings", f.paused.ID, nobody},
		{"paused listing/detail", "/listings/" + f.paused.ID.String(), f.paused.ID, ownerAndGuest},
		{"paused listing/media", "/media/" + f.paused.PhotoKeys[0], jpegSignature, ownerAndGuest},
		{"draft listing/list", "/listings", f.draft.ID, nobody},
		{"draft listing/detail", "/me/listings/" + f.draft.ID.String(), f.draft.ID, ownerOnly},
		{"draft listing/media", "/media/" + f.draft.PhotoKeys[0], jpegSignature, ownerOnly},
		{"review/listing list", listing + "/reviews", f.reviewID, unblockedMembers},
		{"request/host list", "/requests?role=host", f.requestID, ownerOnly},
		{"request/detail", request, f.requestID, requestParties},
		{"date proposal/detail", request, proposedCheckOut, requestParties},
	}
	for name, private := range map[string]any{
		"exact address":        servertest.ListingAddress,
		"exact coordinates":    servertest.ListingLat,
		"arrival instructions": servertest.ListingArrivalInstructions,
	} {
		rules = append(rules,
			visibilityRule{name + "/list", "/listings", private, nobody},
			visibilityRule{name + "/map", "/map/markers?" + servertest.WorldBounds, private, nobody},
			visibilityRule{name + "/travel matches", viewerMatchesPath, private, nobody},
			visibilityRule{name + "/request list", "/requests?role=guest", private, nobody},
			visibilityRule{name + "/listing detail", listing, private, ownerAndGuest},
			visibilityRule{name + "/request detail", request, private, ownerAndGuest},
			visibilityRule{name + "/editor", "/me" + listing, private, ownerOnly},
		)
	}
	return rules
}

func (f *visibilityFixture) listPostRules() []visibilityRule {
	privateEvent, thirdPartyEvent := servertest.BuildPostPath(f.privateEvent.ID), servertest.BuildPostPath(f.thirdPartyEvent.ID)
	ownerPlan := servertest.BuildPostPath(f.planIDs[asOwner])
	return []visibilityRule{
		{"post/list", "/posts", f.publicPost.ID, unblockedMembers},
		{"post/detail", servertest.BuildPostPath(f.publicPost.ID), f.publicPost.ID, unblockedMembers},
		{"post/media", "/media/" + f.publicPost.PhotoKeys[0], jpegSignature, unblockedMembers},
		{"connections-only post/list", "/posts", f.privateEvent.ID, ownerAndConnected},
		{"connections-only post/list by kind", "/posts?kind=event", f.privateEvent.ID, ownerAndConnected},
		{"connections-only post/detail", privateEvent, f.privateEvent.Title, ownerAndConnected},
		{"connections-only event time/detail", privateEvent, "2027-07-10", ownerAndAttendee},
		{"connections-only post/media", "/media/" + f.privateEvent.PhotoKeys[0], jpegSignature, ownerAndConnected},
		{"attendee of connections-only event/list", privateEvent + "/attendees", f.viewers[asConnection].ID, ownerAndAttendee},
		{"attendance/list", thirdPartyEvent + "/attendees", f.owner.ID, unblockedMembers},
		{"attendance/detail", thirdPartyEvent, f.owner.ID, unblockedMembers},
		{"reply/list", thirdPartyEvent + "/replies", f.replyID, unblockedMembers},
		{"reply/detail", thirdPartyEvent, f.replyID, unblockedMembers},
		{"travel match/plan", viewerMatchesPath, f.planIDs[asOwner], unblockedOthers},
		{"travel match/connections-only plan", viewerMatchesPath, f.privatePlanID, connectionOnly},
		{"travel match/member", viewerMatchesPath, f.owner.ID, unblockedOthers},
		{"travel match/listing", viewerMatchesPath, f.published.ID, unblockedOthers},
		{"sent offer/list", viewerMatchesPath, sentOfferNote, unblockedOthers},
		{"received offer/list", ownerPlan + "/matches", receivedOfferNote, ownerOnly},
		{"received offer/offer form", ownerPlan + "/offer", receivedOfferNote, nobody},
		{"received offer/post detail", ownerPlan, receivedOfferNote, nobody},
	}
}
