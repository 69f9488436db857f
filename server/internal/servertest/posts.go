package servertest

import (
	"fmt"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/calendar"
)

// BuildPostInput returns a valid post for all members, with a new clientId.
func BuildPostInput(photoKeys ...string) api.PostInput {
	return api.PostInput{
		ClientID:   new(uuid.NewString()),
		Kind:       api.PostKindPost,
		Title:      "Notes from the reunion",
		Body:       "It was good to see so many of you.",
		PhotoKeys:  append([]string{}, photoKeys...),
		Visibility: api.PostVisibilityMembers,
	}
}

// BuildEventInput returns a valid event that starts at a wall-clock time of its place.
func BuildEventInput(placeID int, startLocal string) api.PostInput {
	input := BuildPostInput()
	input.Kind, input.Title = api.PostKindEvent, "Summer dinner"
	input.PlaceID, input.EventStartLocal = &placeID, &startLocal
	return input
}

// BuildTravelInput returns a valid travel plan.
func BuildTravelInput(placeID int, from, to calendar.Date) api.PostInput {
	input := BuildPostInput()
	input.Kind, input.Title = api.PostKindTravel, "In town for the energy forum"
	input.PlaceID, input.TravelFrom, input.TravelTo = &placeID, &from, &to
	return input
}

// RestrictToConnections returns input with the visibility "connections".
func RestrictToConnections(input api.PostInput) api.PostInput {
	input.Visibility = api.PostVisibilityConnections
	return input
}

// BuildPostPath returns the path of a post.
func BuildPostPath(postID uuid.UUID) string {
	return fmt.Sprintf("/posts/%s", postID)
}

// CreatePost publishes a post.
func (c *Client) CreatePost(input api.PostInput) api.Post {
	c.t.Helper()
	return Decode[api.Post](c.Post("/posts", input))
}

// GetPost returns a post with its first replies and attendees.
func (c *Client) GetPost(postID uuid.UUID) api.PostDetail {
	c.t.Helper()
	return Decode[api.PostDetail](c.Get(BuildPostPath(postID)))
}

// ListPosts returns the first page of the feed.
func (c *Client) ListPosts() []api.Post {
	c.t.Helper()
	return Decode[api.PostPage](c.Get("/posts")).Items
}

// CreateReply replies to a post.
func (c *Client) CreateReply(postID uuid.UUID, text string) api.Reply {
	c.t.Helper()
	return Decode[api.Reply](c.Post(BuildPostPath(postID)+"/replies", api.NewReplyInput{ClientID: uuid.NewString(), Text: text}))
}

// AttendEvent marks the member as going to an event.
func (c *Client) AttendEvent(postID uuid.UUID) api.Post {
	c.t.Helper()
	return Decode[api.Post](c.Put(BuildPostPath(postID)+"/attendance", api.AttendanceInput{Attending: true}))
}
