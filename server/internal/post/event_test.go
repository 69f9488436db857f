package post_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

// buildBerlinEvent returns "Summer dinner" on July 10 at 19:00 in Berlin.
func buildBerlinEvent(photoKeys ...string) api.PostInput {
	input := servertest.BuildEventInput(servertest.BerlinPlaceID, "2027-07-10T19:00")
	input.PhotoKeys = append(input.PhotoKeys, photoKeys...)
	return input
}

// attendedEvent is the event of buildBerlinEvent with one photo and one attendee.
type attendedEvent struct {
	api.Post
	app              *servertest.App
	author, attendee *servertest.Client
	path             string
}

func createAttendedEvent(t *testing.T) attendedEvent {
	app := servertest.Start(t)
	author, attendee := app.CreateMember("Mateo Rojas"), app.CreateMember("Priya Shah")
	event := author.CreatePost(buildBerlinEvent(author.UploadPhoto()))
	attendee.AttendEvent(event.ID)
	return attendedEvent{Post: event, app: app, author: author, attendee: attendee, path: servertest.BuildPostPath(event.ID)}
}

func TestEventTimeIsWallClockTimeAtItsPlace(t *testing.T) {
	t.Parallel()
	author := servertest.Start(t).CreateMember("Mateo Rojas")

	event := author.CreatePost(servertest.BuildEventInput(servertest.BerlinPlaceID, "2027-07-10T19:00"))

	assert.Equal(t, "2027-07-10T17:00:00Z", event.EventStart.Format(time.RFC3339))
	assert.Equal(t, "2027-07-10T19:00", *event.EventStartLocal)
}

func TestEventTimeSkippedByDaylightSavingIsRejected(t *testing.T) {
	t.Parallel()
	author := servertest.Start(t).CreateMember("Mateo Rojas")

	response := author.Post("/posts", servertest.BuildEventInput(servertest.BerlinPlaceID, "2027-03-28T02:30"))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeEventTimeSkipped)
}

func TestEventWithoutAnEndLastsUntilLocalMidnight(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)

	event.app.SetTime("2027-07-10T23:59:00+02:00")
	assert.False(t, event.attendee.GetPost(event.ID).Post.Ended)
	event.app.SetTime("2027-07-11T00:00:00+02:00")
	assert.True(t, event.attendee.GetPost(event.ID).Post.Ended)
}

func TestAttendingTwiceCountsOnce(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)

	attended := event.attendee.AttendEvent(event.ID)

	assert.True(t, attended.Attending)
	assert.Equal(t, 1, attended.AttendeeCount)
}

func TestAttendeeCanWithdraw(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)

	event.attendee.Put(event.path+"/attendance", api.AttendanceInput{Attending: false}).RequireSuccess()

	assert.Empty(t, servertest.Decode[api.AttendeePage](event.author.Get(event.path+"/attendees")).Items)
}

func TestEndedEventCannotBeAttended(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)
	event.app.SetTime("2027-07-12T12:00:00Z")

	response := event.author.Put(event.path+"/attendance", api.AttendanceInput{Attending: true})

	response.RequireError(http.StatusConflict, api.ErrorCodePostEnded)
}

func TestEndedEventCanStillGetPhotos(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)
	event.app.SetTime("2027-07-12T12:00:00Z")

	response := event.author.Put(event.path, buildBerlinEvent(event.PhotoKeys[0], event.author.UploadPhoto()))

	assert.Len(t, servertest.Decode[api.Post](response).PhotoKeys, 2)
}

func TestAttendeesAreNotifiedOfANewTimeOrPlaceOnly(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		modify        func(*api.PostInput)
		expectedCount int
	}{
		"start": {func(input *api.PostInput) { input.EventStartLocal = new("2027-07-10T20:00") }, 1},
		"end":   {func(input *api.PostInput) { input.EventEndLocal = new("2027-07-10T22:00") }, 1},
		"place": {func(input *api.PostInput) { input.PlaceID = new(servertest.MunichPlaceID) }, 1},
		"title": {func(input *api.PostInput) { input.Title = "Midsummer dinner" }, 0},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			event, input := createAttendedEvent(t), buildBerlinEvent()
			testCase.modify(&input)

			event.author.Put(event.path, input).RequireSuccess()

			assert.Equal(t, testCase.expectedCount, event.app.CountNotifications(event.attendee, db.NotificationTypeEventChanged))
		})
	}
}

func TestNarrowingVisibilityDropsAttendeesWithoutAccess(t *testing.T) {
	t.Parallel()
	event := createAttendedEvent(t)

	response := event.author.Put(event.path, servertest.RestrictToConnections(buildBerlinEvent()))

	assert.Zero(t, servertest.Decode[api.Post](response).AttendeeCount)
}
