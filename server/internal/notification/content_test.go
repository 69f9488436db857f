package notification

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/contract"
	"porchlight/internal/db"
)

func TestEveryTypeHasATitle(t *testing.T) {
	schemas := contract.GetOperations()["GET /notifications"].Spec.Components.Schemas

	for _, notificationType := range schemas["NotificationType"].Value.Enum {
		assert.Contains(t, titles, db.NotificationType(notificationType.(string)))
	}
}
