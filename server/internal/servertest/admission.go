package servertest

import (
	"fmt"
	"net/http"
	"strings"

	"porchlight/internal/api"
)

// BuildApplicationInput returns a valid application.
func BuildApplicationInput() api.ApplicationInput {
	return api.ApplicationInput{Name: "Sara Haddad", Organization: "Levant Solar", Reason: "I was in the 2025 cohort.", AcceptsRules: true}
}

// CreateApplicant signs in with the address and submits the application of BuildApplicationInput.
func (a *App) CreateApplicant(email string) *Client {
	a.t.Helper()
	applicant := a.SignIn(email)
	applicant.Put("/me/application", BuildApplicationInput()).RequireSuccess()
	return applicant
}

// ListApplicants returns the first page of an admin's applicant queue.
func (c *Client) ListApplicants() api.ApplicantPage {
	c.t.Helper()
	return Decode[api.ApplicantPage](c.Get("/admin/applicants"))
}

// SubmitDecision tries to decide on an application. The action is approve, reject or approve-rejected.
func (c *Client) SubmitDecision(applicant *Client, action string) *Response {
	c.t.Helper()
	return c.Post(fmt.Sprintf("/admin/members/%s/%s", applicant.ID, action), nil)
}

// SubmitCSV posts the lines as a CSV file.
func (c *Client) SubmitCSV(path string, lines ...string) *Response {
	c.t.Helper()
	return c.SendRequest(http.MethodPost, path, http.Header{"Content-Type": {"text/csv"}}, strings.NewReader(strings.Join(lines, "\n")))
}

// ImportRoster imports the lines of a CSV file.
func (c *Client) ImportRoster(lines ...string) api.RosterImportReport {
	c.t.Helper()
	return Decode[api.RosterImportReport](c.SubmitCSV("/admin/roster", lines...))
}

// ListRosterEntries returns the first page of the roster.
func (c *Client) ListRosterEntries() []api.RosterEntry {
	c.t.Helper()
	return Decode[api.RosterPage](c.Get("/admin/roster")).Items
}
