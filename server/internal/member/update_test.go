package member_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func withPhoto(key string) func(*api.ProfileInput) {
	return func(input *api.ProfileInput) { input.PhotoKey = &key }
}

func TestUpdateProfileStoresEveryField(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Ines")
	input := api.ProfileInput{
		Name:         "Inês Carvalho",
		PhotoKey:     new(member.UploadPhoto()),
		Bio:          "Marine biologist and keen cook.",
		Organization: "Ocean Lab",
		PlaceID:      new(servertest.LisbonPlaceID),
		LinkedinURL:  new("https://www.linkedin.com/in/ines"),
		ShowLocation: true,
	}

	member.Put("/me/profile", input).RequireSuccess()

	assert.Equal(t, input, member.BuildProfileInput())
}

func TestUpdateProfileClearsOptionalFields(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Inês Carvalho")
	member.UpdateProfile(withPhoto(member.UploadPhoto()), servertest.WithCity(servertest.LisbonPlaceID), func(input *api.ProfileInput) {
		input.LinkedinURL = new("linkedin.com/in/ines")
	})

	member.Put("/me/profile", api.ProfileInput{Name: "Inês Carvalho", LinkedinURL: new("")}).RequireSuccess()

	profile := member.GetProfile(member)
	assert.Equal(t, api.MemberSummary{ID: member.ID, Name: "Inês Carvalho"}, profile.Member)
	assert.Nil(t, profile.LinkedinURL)
}

func TestBioOf500EmojiIsAccepted(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Inês Carvalho")
	bio := strings.Repeat("🌊", 500)

	viewer := member.UpdateProfile(func(input *api.ProfileInput) { input.Bio = bio + " " })

	assert.Equal(t, bio, viewer.Bio)
}

func TestUpdateProfileNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Inês Carvalho")
	cases := map[string]func(*api.ProfileInput){
		"name":         func(input *api.ProfileInput) { input.Name = "   " },
		"bio":          func(input *api.ProfileInput) { input.Bio = strings.Repeat("🌊", 501) },
		"organization": servertest.WithOrganization(strings.Repeat("a", 121)),
		"placeId":      servertest.WithCity(servertest.UnknownPlaceID),
		"linkedinUrl":  func(input *api.ProfileInput) { input.LinkedinURL = new("https://example.org/in/ines") },
	}
	for field, override := range cases {
		t.Run(field, func(t *testing.T) {
			t.Parallel()
			client := member.WithTest(t)
			body := client.Put("/me/profile", client.BuildProfileInput(override)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
			require.NotNil(t, body.Fields)
			assert.Contains(t, *body.Fields, field)
		})
	}
}

func TestNewPhotoReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member, viewer := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	previousKey, currentKey := member.UploadPhoto(), member.UploadPhoto()
	member.UpdateProfile(withPhoto(previousKey))

	member.UpdateProfile(withPhoto(currentKey))

	viewer.Get("/media/" + currentKey).RequireSuccess()
	member.Get("/media/"+previousKey).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAnotherMembersPhotoIsRejected(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member, owner := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")

	response := member.Put("/me/profile", member.BuildProfileInput(withPhoto(owner.UploadPhoto())))

	response.RequireError(http.StatusBadRequest, api.ErrorCodePhotoNotAttachable)
}
