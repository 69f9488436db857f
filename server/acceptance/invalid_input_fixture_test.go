package acceptance_test

import (
	"crypto/rand"
	"encoding/json"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/server"
	"porchlight/internal/servertest"
)

// values holds parameters or properties by name.
type values = map[string]any

// uniqueText encodes differently each time, so that no call counts as the retry of another.
type uniqueText struct{}

func (uniqueText) MarshalJSON() ([]byte, error) { return json.Marshal(rand.Text()) }

// inputFixture is an admin who has a record of every kind, and the values that make each call valid.
type inputFixture struct {
	caller *servertest.Client
	// examples apply to every operation that has a parameter or a property of that name.
	examples values
	// variants override examples, by operation ID. Each variant is mutated separately.
	variants map[string][]values
}

func createInputFixture(t *testing.T) *inputFixture {
	t.Helper()
	app := servertest.Start(t, func(options *server.Options) {
		options.Config.WritesPerMinute, options.Config.SignInCallsPerMinute = 1_000_000, 1_000_000
	})
	caller, other := app.CreateAdmin("Caller"), app.CreateMember("Other")
	app.RegisterPasskey(caller)
	listing, otherListing := caller.PublishListing(), other.PublishListing()
	completedRequestID := app.CreateReviewableStay(caller, other, listing.ID)
	other.CreateReview(completedRequestID, 5)
	other.SendMessage(caller, "Hello")
	event := caller.CreatePost(servertest.BuildEventInput(servertest.LisbonPlaceID, "2027-06-01T19:00"))
	travelInput := servertest.BuildTravelInput(servertest.LisbonPlaceID, "2027-07-01", "2027-07-03")
	ownPlan, otherPlan := caller.CreatePost(travelInput), other.CreatePost(travelInput)
	caller.CreateReport(api.ReportTargetTypePost, otherPlan.ID)
	caller.ImportRoster("email", "fellow@example.org")

	examples := values{
		"entryId":   caller.ListRosterEntries()[0].ID.String(),
		"key":       listing.PhotoKeys[0],
		"listingId": listing.ID.String(),
		"memberId":  other.ID.String(),
		"passkeyId": caller.GetSecurityOverview().Passkeys[0].ID.String(),
		"postId":    event.ID.String(),
		"replyId":   caller.CreateReply(event.ID, "Welcome").ID.String(),
		"reportId":  caller.ListReportGroups()[0].ID.String(),
		"requestId": other.CreateStayRequest(listing.ID, "2027-04-01", "2027-04-03").ID.String(),
		"sessionId": caller.GetSecurityOverview().Sessions[0].ID.String(),
		"targetId":  other.ID.String(),
		"threadId":  caller.GetThread(other).ID.String(),

		"clientId": uniqueText{}, "email": "sara@example.org", "code": "123456", "confirmation": "DELETE",
		"placeId": servertest.LisbonPlaceID, "lat": 38.7, "lng": -9.1, "approxLat": 38.7, "approxLng": -9.1,
		"south": 38, "west": -10, "north": 39, "east": -9,
		"checkIn": "2027-05-01", "checkOut": "2027-05-03", "travelFrom": "2027-05-01", "travelTo": "2027-05-03",
		"eventStartLocal": "2027-06-01T19:00",
		"availability":    []any{values{"kind": "open", "start": "2027-04-01", "end": "2027-12-31"}},
	}
	return &inputFixture{caller: caller, examples: examples, variants: map[string][]values{
		"createPost":        {{"kind": "event"}, {"kind": "travel"}},
		"createReview":      {{"requestId": completedRequestID.String()}},
		"createStayRequest": {{"listingId": otherListing.ID.String()}},
		"getOfferState":     {{"postId": otherPlan.ID.String()}},
		"getTravelMatches":  {{"postId": ownPlan.ID.String()}},
		"saveOffer":         {{"postId": otherPlan.ID.String()}},
		"updatePost":        {{"kind": "event"}, {"kind": "travel", "postId": ownPlan.ID.String()}},
		"updateListing": {{
			"description": "A quiet room.", "placeType": "room", "capacity": 2, "rules": "Shoes off.",
			"address": servertest.ListingAddress, "photoKeys": []any{listing.PhotoKeys[0]},
		}},
	}}
}

// buildValidObject sets each property that has an example or is required.
func buildValidObject(schema *openapi3.Schema, examples values) values {
	object := values{}
	for _, name := range schema.Required {
		object[name] = buildValidValue(schema.Properties[name].Value)
	}
	return lo.Assign(object, lo.PickByKeys(examples, lo.Keys(schema.Properties)))
}

func buildValidValue(schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeString):
		return strings.Repeat("a", max(1, int(schema.MinLength)))
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeArray):
		return []any{}
	case schema.Type.Is(openapi3.TypeObject):
		return buildValidObject(schema, nil)
	default:
		return lo.FromPtr(schema.Min)
	}
}
