package member_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/member"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

func TestEraseMemberDataLeavesAnAnonymousRow(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	admin := app.CreateAdmin("Inês Carvalho")
	admin.UpdateProfile(withPhoto(admin.UploadPhoto()), servertest.WithCity(servertest.LisbonPlaceID), func(input *api.ProfileInput) {
		input.Bio, input.Organization, input.LinkedinURL = "Keen cook.", "Ocean Lab", new("linkedin.com/in/ines")
	})
	setCohort(app, admin, "2019")

	require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		return member.EraseMemberData(t.Context(), tx, admin.ID)
	}))

	row, err := app.Store.GetMember(t.Context(), admin.ID)
	require.NoError(t, err)
	expected := db.Member{
		ID: admin.ID, AuthSubject: row.AuthSubject, CreatedAt: row.CreatedAt,
		Status: db.MemberStatusDeleted, Role: db.MemberRoleMember,
		ShowLocation: true, ShowOrganization: true, DirectoryVisible: true,
	}
	assert.Equal(t, expected, row)
	assert.Zero(t, app.CountRows("search_terms"))
}
