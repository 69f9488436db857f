package account_test

import (
	"fmt"
	"testing"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

// Each text that the owner writes contains ownerMarker, so that one search finds any of them.
const (
	ownerMarker  = "Quillfeather"
	ownerName    = "Zenobia " + ownerMarker
	ownerAddress = ownerMarker + " Lane 7"
	ownerLat     = 38.709911

	sentMessage            = "Hello from " + ownerName
	receivedMessage        = "The spare key is under the lemon tree."
	receivedRequestMessage = "I am travelling for a hospital visit."
	receivedReportDetails  = "This made me uncomfortable."
)

// accountFixture is an owner who has used every feature, mostly together with one partner.
type accountFixture struct {
	*servertest.App
	owner, partner, admin *servertest.Client
	photoKeys             []string
}

func createAccountFixture(t *testing.T) *accountFixture {
	app := servertest.Start(t)
	f := &accountFixture{App: app, partner: app.CreateMember("Daniel Kim"), admin: app.CreateAdmin("Amara Okafor")}
	f.createOwner()
	listing := f.owner.CreateListing(f.owner.BuildListingInput(servertest.WithPoint(ownerLat, -9.14), func(input *api.ListingInput) {
		input.Title, input.Address, input.ArrivalInstructions = ownerMarker+" attic", new(ownerAddress), new("Ring at "+ownerMarker)
		f.photoKeys = append(f.photoKeys, *input.PhotoKeys...)
	}))
	f.createStays(listing)
	f.createPosts(listing)
	f.createMessagesAndReports(listing)
	// An unattached upload comes last, because it would expire while the stays advance the clock.
	f.uploadPhoto()
	return f
}

func (f *accountFixture) uploadPhoto() string {
	key := f.owner.UploadPhoto()
	f.photoKeys = append(f.photoKeys, key)
	return key
}

func (f *accountFixture) createOwner() {
	const rosterEmail = "quillfeather@work.example.org"
	f.admin.ImportRoster("email,name,cohort", fmt.Sprintf("%s,%s,%s class", rosterEmail, ownerName, ownerMarker))
	f.owner = f.SignIn(rosterEmail)
	f.owner.Put("/me/application", api.ApplicationInput{
		Name: ownerName, Organization: ownerMarker + " Labs", Reason: "I am " + ownerName, AcceptsRules: true,
	}).RequireSuccess()
	f.admin.SubmitDecision(f.owner, "approve").RequireSuccess()

	f.owner.ChangeEmail("quillfeather@home.example.org")
	f.RegisterPasskey(f.owner)
	f.owner.RegisterPushToken()
	f.owner.UpdateProfile(servertest.WithCity(servertest.LisbonPlaceID), func(input *api.ProfileInput) {
		input.PhotoKey, input.Bio, input.LinkedinURL = new(f.uploadPhoto()), "Born a "+ownerMarker, new("linkedin.com/in/"+ownerMarker)
	})
	f.owner.SetHostingPreferences(api.HostingPreferences{AcceptingGuests: true, MaxNights: 14, Note: "Ask for " + ownerName})
}

func (f *accountFixture) createStays(listing api.OwnListing) {
	completedID := f.CreateReviewableStay(f.owner, f.partner, listing.ID)
	f.partner.CreateReview(completedID, 5)
	f.owner.Post(fmt.Sprintf("/requests/%s/reviews", completedID), api.ReviewInput{Rating: 5, Text: "Recommended by " + ownerName}).RequireSuccess()

	received := servertest.BuildStayRequestInput(listing.ID, "2027-04-10", "2027-04-12")
	received.Message = receivedRequestMessage
	hostedPath := "/requests/" + servertest.Decode[api.StayRequest](f.partner.Post("/requests", received)).ID.String()
	f.owner.Post(hostedPath+"/accept", map[string]string{"note": "Come to " + ownerAddress}).RequireSuccess()
	f.owner.Post(hostedPath+"/proposal", api.StayDates{CheckIn: "2027-04-17", CheckOut: "2027-04-19"}).RequireSuccess()

	sent := servertest.BuildStayRequestInput(f.partner.PublishListing().ID, "2027-05-10", "2027-05-12")
	sent.Message = "A request from " + ownerName
	f.partner.SubmitStayAction(servertest.Decode[api.StayRequest](f.owner.Post("/requests", sent)).ID, api.StayActionAccept).RequireSuccess()
}

func (f *accountFixture) createPosts(listing api.OwnListing) {
	event := servertest.BuildEventInput(servertest.LisbonPlaceID, "2027-07-10T19:00")
	event.Title, event.Body, event.PhotoKeys = "Dinner with "+ownerName, "At "+ownerAddress, []string{f.uploadPhoto()}
	eventID := f.owner.CreatePost(event).ID
	f.partner.AttendEvent(eventID)
	f.partner.CreateReply(eventID, "Count me in.")

	partnerEventID := f.partner.CreatePost(servertest.BuildEventInput(servertest.LisbonPlaceID, "2027-07-11T19:00")).ID
	f.owner.AttendEvent(partnerEventID)
	f.owner.CreateReply(partnerEventID, ownerName+" is coming.")

	f.owner.CreatePost(servertest.BuildTravelInput(servertest.LisbonPlaceID, "2027-09-03", "2027-09-07"))
	partnerPlanID := f.partner.CreatePost(servertest.BuildTravelInput(servertest.LisbonPlaceID, "2027-09-03", "2027-09-07")).ID
	f.owner.Put(servertest.BuildPostPath(partnerPlanID)+"/offer", api.OfferInput{ListingID: listing.ID, Note: "Stay with " + ownerName}).RequireSuccess()
}

func (f *accountFixture) createMessagesAndReports(listing api.OwnListing) {
	f.owner.SendMessage(f.partner, sentMessage)
	f.owner.CreateReport(api.ReportTargetTypeMessage, f.partner.SendMessage(f.owner, receivedMessage).ID)
	f.partner.Post("/reports", api.ReportInput{
		TargetType: api.ReportTargetTypeListing, TargetID: listing.ID, Reason: "Unsafe", Details: new(receivedReportDetails),
	}).RequireSuccess()
	f.owner.BlockMember(f.CreateMember("Marcus Doyle"))
	f.CreateMember("Elif Kaya").BlockMember(f.owner)
	f.owner.DisableNotifications()
}
