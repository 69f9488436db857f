package moderation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/moderation"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

func (f fixture) eraseMemberData(erased *servertest.Client) {
	require.NoError(f.t, f.Store.Transact(f.t.Context(), func(tx *store.Tx) error {
		return moderation.EraseMemberData(f.t.Context(), tx, erased.ID)
	}))
}

func TestErasureDeletesBlocksInBothDirections(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.reporter.BlockMember(f.author)
	f.author.BlockMember(f.admin)

	f.eraseMemberData(f.author)

	assert.Zero(t, f.CountRows("blocks"))
}

func TestErasureDeletesTheSuspensionReason(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.admin.SuspendMember(f.author)

	f.eraseMemberData(f.author)

	assert.Zero(t, f.CountRows("suspensions"))
}

func TestErasureKeepsOnlyTheReportersOpenReports(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.admin.SubmitDismissal(f.reportNewPost().ID).RequireSuccess()
	open := f.reportNewPost()

	f.eraseMemberData(f.reporter)

	assert.Equal(t, 1, f.CountRows("reports"))
	assert.Equal(t, open.ID, f.getOnlyGroup().ID)
}
