package post_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestConcurrentRetriesCreateOnePost(t *testing.T) {
	t.Parallel()
	author := servertest.Start(t).CreateMember("Mateo Rojas")
	input := servertest.BuildPostInput(author.UploadPhoto())

	responses := servertest.CallConcurrently(5, func(int) *servertest.Response { return author.Post("/posts", input) })

	for _, response := range responses {
		assert.Equal(t, []api.Post{servertest.Decode[api.Post](response)}, author.ListPosts())
	}
}

func TestRetriedPostKeepsEditsMadeAfterALostResponse(t *testing.T) {
	t.Parallel()
	author := servertest.Start(t).CreateMember("Mateo Rojas")
	input := servertest.BuildPostInput()
	first := author.CreatePost(input)

	retry := author.CreatePost(servertest.RestrictToConnections(input))

	assert.Equal(t, first.ID, retry.ID)
	assert.Equal(t, api.PostVisibilityConnections, retry.Visibility)
}

func TestSavingAnUnchangedPostDoesNotMarkItEdited(t *testing.T) {
	t.Parallel()
	author := servertest.Start(t).CreateMember("Mateo Rojas")
	input := servertest.BuildPostInput()

	saved := servertest.Decode[api.Post](author.Put(servertest.BuildPostPath(author.CreatePost(input).ID), input))

	assert.Nil(t, saved.EditedAt)
}

func TestInvalidPostNamesTheField(t *testing.T) {
	t.Parallel()
	author := servertest.Start(t).CreateMember("Mateo Rojas")
	travelPlan := servertest.BuildTravelInput(servertest.TokyoPlaceID, "2027-04-03", "2027-04-09")
	cases := map[string]struct {
		input         api.PostInput
		modify        func(*api.PostInput)
		expectedField string
	}{
		"no clientId":      {buildBerlinEvent(), func(input *api.PostInput) { input.ClientID = nil }, "clientId"},
		"blank title":      {buildBerlinEvent(), func(input *api.PostInput) { input.Title = "  " }, "title"},
		"seven photos":     {buildBerlinEvent(), func(input *api.PostInput) { input.PhotoKeys = []string{"a", "b", "c", "d", "e", "f", "g"} }, "photoKeys"},
		"no place":         {buildBerlinEvent(), func(input *api.PostInput) { input.PlaceID = nil }, "placeId"},
		"unknown place":    {travelPlan, func(input *api.PostInput) { input.PlaceID = new(servertest.UnknownPlaceID) }, "placeId"},
		"no start":         {buildBerlinEvent(), func(input *api.PostInput) { input.EventStartLocal = nil }, "eventStartLocal"},
		"April 31":         {buildBerlinEvent(), func(input *api.PostInput) { input.EventStartLocal = new("2027-04-31T19:00") }, "eventStartLocal"},
		"end before start": {buildBerlinEvent(), func(input *api.PostInput) { input.EventEndLocal = new("2027-07-10T18:00") }, "eventEndLocal"},
		"no arrival":       {travelPlan, func(input *api.PostInput) { input.TravelFrom = nil }, "travelFrom"},
		"no nights":        {travelPlan, func(input *api.PostInput) { input.TravelTo = input.TravelFrom }, "travelTo"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			testCase.modify(&testCase.input)

			body := author.WithTest(t).Post("/posts", testCase.input).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput)

			assert.Contains(t, *body.Fields, testCase.expectedField)
		})
	}
}

func TestFieldsOfAnotherKindAreIgnored(t *testing.T) {
	t.Parallel()
	input := buildBerlinEvent()
	input.Kind = api.PostKindQuestion

	question := servertest.Start(t).CreateMember("Mateo Rojas").CreatePost(input)

	assert.Nil(t, question.Place)
	assert.Nil(t, question.EventStart)
}

func TestTravelPlanInThePastIsRejected(t *testing.T) {
	t.Parallel()
	author := servertest.Start(t).CreateMember("Amara Okafor")

	response := author.Post("/posts", servertest.BuildTravelInput(servertest.TokyoPlaceID, "2027-02-03", "2027-02-09"))

	response.RequireError(http.StatusConflict, api.ErrorCodePostEnded)
}

func TestEditAddsAndReordersPhotos(t *testing.T) {
	t.Parallel()
	author := servertest.Start(t).CreateMember("Mateo Rojas")
	first, second, added := author.UploadPhoto(), author.UploadPhoto(), author.UploadPhoto()
	post := author.CreatePost(servertest.BuildPostInput(first, second))

	edited := servertest.Decode[api.Post](author.Put(servertest.BuildPostPath(post.ID), servertest.BuildPostInput(added, second, first)))

	assert.Equal(t, []string{added, second, first}, edited.PhotoKeys)
	assert.NotNil(t, edited.EditedAt)
}

func TestAnotherMembersPhotoCannotBeAttached(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	author, photoKey := app.CreateMember("Mateo Rojas"), app.CreateMember("Priya Shah").UploadPhoto()

	author.Post("/posts", servertest.BuildPostInput(photoKey)).RequireError(http.StatusBadRequest, api.ErrorCodePhotoNotAttachable)

	assert.Empty(t, author.ListPosts())
}

func TestOnlyTheAuthorChangesAPost(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	path := servertest.BuildPostPath(app.CreateMember("Mateo Rojas").CreatePost(servertest.BuildPostInput()).ID)
	stranger := app.CreateMember("Priya Shah")

	stranger.Put(path, servertest.BuildPostInput()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	stranger.Delete(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestEventKeepsItsKind(t *testing.T) {
	t.Parallel()
	author := servertest.Start(t).CreateMember("Mateo Rojas")
	event := author.CreatePost(buildBerlinEvent())

	response := author.Put(servertest.BuildPostPath(event.ID), servertest.BuildPostInput())

	assert.Contains(t, *response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput).Fields, "kind")
}
