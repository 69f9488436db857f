package member_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

// startWithPrivacy returns a viewer, and a member of Ocean Lab in Nairobi who has the given settings.
func startWithPrivacy(t *testing.T, settings api.PrivacyInput) (viewer, member *servertest.Client) {
	t.Helper()
	app := servertest.Start(t)
	viewer, member = app.CreateMember("Daniel Kim"), app.CreateMember("Farah Rahman")
	member.UpdateProfile(servertest.WithCity(servertest.NairobiPlaceID), servertest.WithOrganization("Ocean Lab"))
	member.UpdatePrivacySettings(settings)
	return viewer, member
}

func TestHiddenFieldsAreAbsentFromResponses(t *testing.T) {
	t.Parallel()
	viewer, member := startWithPrivacy(t, api.PrivacyInput{ShowLocation: new(false), ShowOrganization: new(false)})
	listing := member.PublishListing()
	member.CreatePost(servertest.BuildPostInput())
	request := viewer.CreateStayRequest(listing.ID, "2027-04-10", "2027-04-12")

	for _, path := range []string{
		"/members", "/members/" + member.ID.String(), "/listings", "/listings/" + listing.ID.String(),
		"/posts", "/requests/" + request.ID.String(), "/threads",
	} {
		body := string(viewer.Get(path).Body)
		assert.Contains(t, body, "Farah Rahman", path)
		assert.NotRegexp(t, "Nairobi|Kenya|Ocean Lab", body, path)
	}
}

func TestHiddenCityMatchesNoSearch(t *testing.T) {
	t.Parallel()
	viewer, _ := startWithPrivacy(t, api.PrivacyInput{ShowLocation: new(false)})

	assert.Empty(t, searchNames(viewer, "nairobi"))
	assert.Empty(t, searchNames(viewer, "farah kenya"))
	assert.Equal(t, []string{"Farah Rahman"}, searchNames(viewer, "ocean"))
}

func TestHiddenOrganizationMatchesNoSearch(t *testing.T) {
	t.Parallel()
	viewer, _ := startWithPrivacy(t, api.PrivacyInput{ShowOrganization: new(false)})

	assert.Empty(t, searchNames(viewer, "farah o"))
	assert.Equal(t, []string{"Farah Rahman"}, searchNames(viewer, "nairobi"))
}

func TestHiddenCityIsNotCounted(t *testing.T) {
	t.Parallel()
	viewer, _ := startWithPrivacy(t, api.PrivacyInput{ShowLocation: new(false)})

	assert.Zero(t, getSummary(viewer).CityCount)
}

func TestMemberSeesTheirOwnHiddenFields(t *testing.T) {
	t.Parallel()
	_, member := startWithPrivacy(t, api.PrivacyInput{ShowLocation: new(false), ShowOrganization: new(false)})

	summary := member.GetProfile(member).Member

	assert.Equal(t, new("Nairobi"), summary.City)
	assert.Equal(t, new("Ocean Lab"), summary.Organization)
}

func TestUnlistedMemberKeepsTheirProfile(t *testing.T) {
	t.Parallel()
	viewer, member := startWithPrivacy(t, api.PrivacyInput{DirectoryVisible: new(false)})

	assert.Equal(t, "Farah Rahman", viewer.GetProfile(member).Member.Name)
}

func TestPrivacyUpdateKeepsTheOtherSettings(t *testing.T) {
	t.Parallel()
	_, member := startWithPrivacy(t, api.PrivacyInput{ShowLocation: new(false)})

	updated := member.UpdatePrivacySettings(api.PrivacyInput{DirectoryVisible: new(false)})

	assert.False(t, updated.ShowLocation)
	assert.True(t, updated.ShowOrganization)
	assert.False(t, updated.DirectoryVisible)
}
