package servertest

import (
	"fmt"

	"github.com/google/uuid"

	"porchlight/internal/api"
)

// SubmitReport tries to report a target.
func (c *Client) SubmitReport(targetType api.ReportTargetType, targetID uuid.UUID) *Response {
	c.t.Helper()
	return c.Post("/reports", api.ReportInput{TargetType: targetType, TargetID: targetID, Reason: "Asking for payment"})
}

// CreateReport reports a target.
func (c *Client) CreateReport(targetType api.ReportTargetType, targetID uuid.UUID) {
	c.t.Helper()
	c.SubmitReport(targetType, targetID).RequireSuccess()
}

// ListReportGroups returns the first page of an admin's report queue.
func (c *Client) ListReportGroups() []api.ReportGroup {
	c.t.Helper()
	return Decode[api.ReportGroupPage](c.Get("/admin/reports")).Items
}

// SubmitDismissal tries to dismiss a report.
func (c *Client) SubmitDismissal(reportID uuid.UUID) *Response {
	c.t.Helper()
	return c.Post(fmt.Sprintf("/admin/reports/%s/dismiss", reportID), nil)
}

// SubmitRemoval tries to remove the target of a report.
func (c *Client) SubmitRemoval(reportID uuid.UUID, input api.RemovalInput) *Response {
	c.t.Helper()
	return c.Post(fmt.Sprintf("/admin/reports/%s/remove", reportID), input)
}

// BlockMember blocks another member.
func (c *Client) BlockMember(member *Client) {
	c.t.Helper()
	c.Put("/blocks/"+member.ID.String(), nil).RequireSuccess()
}

// SubmitSuspension tries to suspend a member who has no stay in progress.
func (c *Client) SubmitSuspension(member *Client) *Response {
	c.t.Helper()
	return c.Post(fmt.Sprintf("/admin/members/%s/suspend", member.ID), api.SuspensionInput{Reason: "Asked guests to pay."})
}

// SuspendMember suspends a member who has no stay in progress.
func (c *Client) SuspendMember(member *Client) {
	c.t.Helper()
	c.SubmitSuspension(member).RequireSuccess()
}

// SubmitReinstatement tries to reinstate a member.
func (c *Client) SubmitReinstatement(member *Client) *Response {
	c.t.Helper()
	return c.Post(fmt.Sprintf("/admin/members/%s/reinstate", member.ID), nil)
}

// SubmitRole tries to change a member's role.
func (c *Client) SubmitRole(member *Client, role api.MemberRole) *Response {
	c.t.Helper()
	return c.Put(fmt.Sprintf("/admin/members/%s/role", member.ID), api.RoleInput{Role: role})
}
