//go:build faults

package faults_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestRoleWithOnlyCreatedbCanMigrate(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)

	output, err := d.runSubcommand("migrate")

	require.NoError(t, err, output)
	database := servertest.Attach(t, "", d.postgres.databaseURL)
	assert.Equal(t, 1, database.CountRows("pg_roles WHERE rolname = current_user AND NOT rolsuper AND NOT rolcreaterole"))
	assert.Equal(t, 4, database.CountRows("pg_extension WHERE extname IN ('btree_gist', 'cube', 'pg_trgm', 'unaccent')"))
}

func TestConcurrentMigrationsAllSucceed(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error {
			_, err := d.runSubcommand("migrate")
			return err
		})
	}

	assert.NoError(t, group.Wait())
}

func TestGrantAdminCreatesFirstAdmin(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)

	output, err := d.runSubcommand("grant-admin", "Sara@Example.org")

	require.NoError(t, err, output)
	viewer := servertest.Decode[api.Viewer](d.startReplica().signInByEmail("sara@example.org").Get("/me"))
	assert.Equal(t, api.MemberRoleAdmin, viewer.Role)
	assert.Equal(t, api.MemberStatusApproved, viewer.Status)
}

func TestFailedSubcommandNamesTheCause(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	cases := map[string]struct {
		args           []string
		expectedOutput string
	}{
		"unknown subcommand": {[]string{"start"}, "usage: porchlight"},
		"missing setting":    {[]string{"serve"}, "AUTH_SECRET"},
		"invalid email":      {[]string{"grant-admin", "sara"}, "is not an email address"},
	}

	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			output, err := d.runSubcommand(testCase.args...)

			assert.EqualError(t, err, "exit status 1")
			assert.Contains(t, output, testCase.expectedOutput)
		})
	}
}
