package servertest

import "porchlight/internal/api"

// GetDeletionPreview returns what deleting the client's account would do.
func (c *Client) GetDeletionPreview() api.DeletionPreview {
	c.t.Helper()
	return Decode[api.DeletionPreview](c.Get("/me/deletion"))
}

// SubmitAccountDeletion tries to delete the client's account.
func (c *Client) SubmitAccountDeletion() *Response {
	c.t.Helper()
	return c.Post("/me/deletion", api.DeletionInput{Confirmation: "DELETE"})
}

// DeleteAccount deletes the client's account.
func (c *Client) DeleteAccount() {
	c.t.Helper()
	c.SubmitAccountDeletion().RequireSuccess()
}

// ChangeEmail changes the client's address through the email code flow.
func (c *Client) ChangeEmail(email string) {
	c.t.Helper()
	c.Post("/me/email-codes", api.EmailInput{Email: email}).RequireSuccess()
	messages := c.app.Mailer.ListMessages(email)
	c.Put("/me/email", api.EmailChangeInput{Email: email, Code: messages[len(messages)-1].Code}).RequireSuccess()
	c.Email = email
}
