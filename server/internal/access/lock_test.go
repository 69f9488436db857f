package access_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/internal/access"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

func TestAdminWhoWasDemotedAfterAuthenticationIsRefused(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	ctx := access.WithViewer(t.Context(), access.Viewer{ID: app.CreateMember("Amara Okafor").ID, Role: db.MemberRoleAdmin})

	err := app.Store.Transact(ctx, func(tx *store.Tx) error {
		_, err := access.LockAdmin(ctx, tx)
		return err
	})

	require.ErrorIs(t, err, access.ErrAdminRequired)
}
