package servertest

import (
	"crypto/rand"

	"porchlight/internal/api"
)

// RegisterPushToken registers a new token for the client's session and returns it.
func (c *Client) RegisterPushToken() string {
	c.t.Helper()
	token := rand.Text()
	c.Put("/me/push-token", api.PushTokenInput{Token: token}).RequireSuccess()
	return token
}

// ListNotifications returns the first page of the client's notifications.
func (c *Client) ListNotifications() []api.Notification {
	c.t.Helper()
	return Decode[api.NotificationPage](c.Get("/notifications")).Items
}

// GetBadgeCounts returns the client's badge counts.
func (c *Client) GetBadgeCounts() api.BadgeCounts {
	c.t.Helper()
	return Decode[api.BadgeCounts](c.Get("/me/badges"))
}

// DisableNotifications turns every category off.
func (c *Client) DisableNotifications() {
	c.t.Helper()
	c.Put("/me/notification-preferences", api.NotificationPreferences{}).RequireSuccess()
}
