package acceptance_test

import (
	"testing"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

// relationship is what a viewer is to the owner of the records.
type relationship string

const (
	asOwner         relationship = "owner"
	asStranger      relationship = "stranger"
	asConnection    relationship = "connection"
	asAcceptedGuest relationship = "accepted guest"
	asBlocked       relationship = "blocked by owner"
	asBlocker       relationship = "blocker of owner"
	asAdmin         relationship = "admin"
)

var relationships = []relationship{asOwner, asStranger, asConnection, asAcceptedGuest, asBlocked, asBlocker, asAdmin}

// Values that occur in one record each, so that a response can be searched for them.
const (
	ownerBio           = "Marine biologist and slow cook."
	hiddenOrganization = "Atlantic Kelp Institute"
	proposedCheckOut   = "2027-04-19"
	sentOfferNote      = "My garden room is free then."
	receivedOfferNote  = "Take my attic while yours is painted."
	messageText        = "See you at the reunion."
)

// visibilityFixture is one owner with a record of each kind, and a viewer in each relationship.
type visibilityFixture struct {
	*servertest.App
	viewers map[relationship]*servertest.Client
	// thirdParty owns the records that the owner's replies, attendance and received offer need.
	owner, thirdParty *servertest.Client

	avatarKey, unattachedKey                    string
	published, paused, draft                    api.OwnListing
	publicPost, privateEvent, thirdPartyEvent   api.Post
	reviewID, requestID, replyID, privatePlanID uuid.UUID
	threadID                                    uuid.UUID
	planIDs                                     map[relationship]uuid.UUID
}

func createVisibilityFixture(t *testing.T) *visibilityFixture {
	app := servertest.Start(t)
	f := &visibilityFixture{App: app, owner: app.CreateMember("Inês Carvalho"), thirdParty: app.CreateMember("Rui Almeida")}
	f.viewers = map[relationship]*servertest.Client{
		asOwner:         f.owner,
		asStranger:      app.CreateMember("Tom Visser"),
		asConnection:    app.CreateMember("Priya Shah"),
		asAcceptedGuest: app.CreateMember("Daniel Kim"),
		asBlocked:       app.CreateMember("Marcus Doyle"),
		asBlocker:       app.CreateMember("Elif Kaya"),
		asAdmin:         app.CreateAdmin("Amara Okafor"),
	}
	f.createProfile()
	f.createListingsAndStays()
	f.createConnections()
	f.createPosts()
	f.createTravelPlans()
	f.unattachedKey = f.owner.UploadPhoto()
	f.viewers[asStranger].CreateReport(api.ReportTargetTypeReply, f.replyID)

	// The blocks come last, so that each must take away access that its two members had.
	f.owner.BlockMember(f.viewers[asBlocked])
	f.viewers[asBlocker].BlockMember(f.owner)
	return f
}

func (f *visibilityFixture) createProfile() {
	f.avatarKey = f.owner.UploadPhoto()
	f.owner.UpdateProfile(servertest.WithCity(servertest.LisbonPlaceID), func(input *api.ProfileInput) {
		input.PhotoKey, input.Bio = &f.avatarKey, ownerBio
		input.Organization, input.ShowOrganization = hiddenOrganization, false
	})
}

func (f *visibilityFixture) createListingsAndStays() {
	guest := f.viewers[asAcceptedGuest]
	f.published, f.paused = f.owner.PublishListing(), f.owner.PublishListing()
	f.draft = f.owner.PublishListing(func(input *api.ListingInput) { input.Publish = new(false) })
	f.reviewID = f.thirdParty.CreateReview(f.CreateReviewableStay(f.owner, f.thirdParty, f.published.ID), 5).ID

	f.requestID = f.CreateAcceptedStay(f.owner, guest, f.published.ID, "2027-04-10", "2027-04-12").ID
	f.owner.Post("/requests/"+f.requestID.String()+"/proposal", api.StayDates{CheckIn: "2027-04-17", CheckOut: proposedCheckOut}).RequireSuccess()
	f.CreateAcceptedStay(f.owner, f.viewers[asBlocked], f.published.ID, "2027-05-01", "2027-05-03")
	f.CreateAcceptedStay(f.owner, f.viewers[asBlocker], f.published.ID, "2027-05-05", "2027-05-07")

	f.CreateAcceptedStay(f.owner, guest, f.paused.ID, "2027-06-01", "2027-06-03")
	f.owner.Post("/listings/"+f.paused.ID.String()+"/pause", nil).RequireSuccess()
}

func (f *visibilityFixture) createConnections() {
	connection := f.viewers[asConnection]
	connection.SendMessage(f.owner, "Are you coming in June?")
	f.owner.SendMessage(connection, messageText)
	f.threadID = f.owner.GetThread(connection).ID
	f.InsertConnection(f.owner, f.viewers[asBlocked])
	f.InsertConnection(f.owner, f.viewers[asBlocker])
}

func (f *visibilityFixture) createPosts() {
	f.publicPost = f.owner.CreatePost(servertest.BuildPostInput(f.owner.UploadPhoto()))

	privateEvent := servertest.RestrictToConnections(servertest.BuildEventInput(servertest.LisbonPlaceID, "2027-07-10T19:00"))
	privateEvent.PhotoKeys = []string{f.owner.UploadPhoto()}
	f.privateEvent = f.owner.CreatePost(privateEvent)
	f.viewers[asConnection].AttendEvent(f.privateEvent.ID)

	f.thirdPartyEvent = f.thirdParty.CreatePost(servertest.BuildEventInput(servertest.LisbonPlaceID, "2027-07-11T19:00"))
	f.replyID = f.owner.CreateReply(f.thirdPartyEvent.ID, "Count me in.").ID
	f.owner.AttendEvent(f.thirdPartyEvent.ID)
}

// createTravelPlans gives each viewer a plan for the same days in Lisbon, with one offer.
func (f *visibilityFixture) createTravelPlans() {
	buildPlan := func() api.PostInput {
		return servertest.BuildTravelInput(servertest.LisbonPlaceID, "2027-09-03", "2027-09-07")
	}
	f.privatePlanID = f.owner.CreatePost(servertest.RestrictToConnections(buildPlan())).ID
	f.planIDs = map[relationship]uuid.UUID{}

	for viewerRelationship, viewer := range f.viewers {
		f.planIDs[viewerRelationship] = viewer.CreatePost(buildPlan()).ID
		host, offer := f.owner, api.OfferInput{ListingID: f.published.ID, Note: sentOfferNote}
		if viewerRelationship == asOwner {
			host, offer = f.thirdParty, api.OfferInput{ListingID: f.thirdParty.PublishListing().ID, Note: receivedOfferNote}
		}
		host.Put(servertest.BuildPostPath(f.planIDs[viewerRelationship])+"/offer", offer).RequireSuccess()
	}
}
