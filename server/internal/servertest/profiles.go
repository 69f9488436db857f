package servertest

import (
	"net/http"

	"porchlight/internal/api"
)

// BuildProfileInput returns the client's current profile as an input, after each override has changed it.
func (c *Client) BuildProfileInput(overrides ...func(*api.ProfileInput)) api.ProfileInput {
	c.t.Helper()
	viewer := Decode[api.Viewer](c.Get("/me"))
	input := api.ProfileInput{
		Name:             viewer.Name,
		PhotoKey:         viewer.PhotoKey,
		Bio:              viewer.Bio,
		Organization:     viewer.Organization,
		LinkedinURL:      viewer.LinkedinURL,
		ShowLocation:     viewer.ShowLocation,
		ShowOrganization: viewer.ShowOrganization,
		DirectoryVisible: viewer.DirectoryVisible,
	}
	if viewer.Place != nil {
		input.PlaceID = &viewer.Place.ID
	}
	for _, override := range overrides {
		override(&input)
	}
	return input
}

// UpdateProfile changes the fields that the overrides set.
func (c *Client) UpdateProfile(overrides ...func(*api.ProfileInput)) api.Viewer {
	c.t.Helper()
	return Decode[api.Viewer](c.Put("/me/profile", c.BuildProfileInput(overrides...)))
}

// UpdatePrivacySettings changes the settings that input sets.
func (c *Client) UpdatePrivacySettings(input api.PrivacyInput) api.Viewer {
	c.t.Helper()
	return Decode[api.Viewer](c.SendJSON(http.MethodPatch, "/me/privacy", input))
}

// GetProfile returns a member's profile as the client sees it.
func (c *Client) GetProfile(member *Client) api.MemberProfile {
	c.t.Helper()
	return Decode[api.MemberProfile](c.Get("/members/" + member.ID.String()))
}

// WithCity sets the profile city.
func WithCity(placeID int) func(*api.ProfileInput) {
	return func(input *api.ProfileInput) { input.PlaceID = &placeID }
}

// WithOrganization sets the profile's organization.
func WithOrganization(organization string) func(*api.ProfileInput) {
	return func(input *api.ProfileInput) { input.Organization = organization }
}
