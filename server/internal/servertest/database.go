package servertest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight/dev/devdb"
	"porchlight/migrations"
)

// CreateDatabase returns the URL of a migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	template, err := prepareTemplate()
	require.NoError(t, err)
	return copyDatabase(t, template)
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return copyDatabase(t, "template1")
}

func copyDatabase(t testing.TB, template string) string {
	t.Helper()
	var name, databaseURL string
	require.NoError(t, withCluster(func(ctx context.Context, cluster *devdb.Cluster) error {
		name = cluster.DatabaseName + "_test_" + strings.ToLower(rand.Text()[:10])
		databaseURL = cluster.BuildURL(name)
		return cluster.CreateDatabase(ctx, name, template)
	}))
	t.Cleanup(func() {
		require.NoError(t, withCluster(func(ctx context.Context, cluster *devdb.Cluster) error {
			return cluster.DropDatabase(ctx, name)
		}))
	})
	return databaseURL
}

// prepareTemplate returns the name of a database that has the current migrations. The test processes
// of all packages share it, and the first one builds it under a lock.
var prepareTemplate = sync.OnceValues(func() (string, error) {
	var name string
	err := withCluster(func(ctx context.Context, cluster *devdb.Cluster) error {
		prefix := cluster.DatabaseName + "_template_"
		name = prefix + hashMigrations()
		if _, err := cluster.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", prefix); err != nil {
			return err
		}
		if exists, err := cluster.HasDatabase(ctx, name); err != nil || exists {
			return err
		}
		if err := dropDatabases(ctx, cluster, prefix); err != nil {
			return err
		}
		// The rename keeps an interrupted run from leaving a half-migrated template.
		if err := createMigratedDatabase(ctx, cluster, prefix+"new"); err != nil {
			return err
		}
		return cluster.RenameDatabase(ctx, prefix+"new", name)
	})
	return name, err
})

func withCluster(work func(context.Context, *devdb.Cluster) error) error {
	ctx := context.Background()
	cluster, err := devdb.Connect(ctx)
	if err != nil {
		return err
	}
	defer cluster.Close(ctx)
	return work(ctx, cluster)
}

func hashMigrations() string {
	hash := sha256.New()
	for _, fileName := range lo.Must(fs.Glob(migrations.Files, "*")) {
		hash.Write(lo.Must(migrations.Files.ReadFile(fileName)))
	}
	return fmt.Sprintf("%.4x", hash.Sum(nil))
}

func dropDatabases(ctx context.Context, cluster *devdb.Cluster, prefix string) error {
	rows, _ := cluster.Query(ctx, "SELECT datname FROM pg_database WHERE starts_with(datname, $1)", prefix)
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return err
	}
	for _, name := range names {
		if err := cluster.DropDatabase(ctx, name); err != nil {
			return err
		}
	}
	return nil
}

func createMigratedDatabase(ctx context.Context, cluster *devdb.Cluster, name string) error {
	if err := cluster.CreateDatabase(ctx, name, "template1"); err != nil {
		return err
	}
	pool, err := pgxpool.New(ctx, cluster.BuildURL(name))
	if err != nil {
		return err
	}
	defer pool.Close()
	return migrations.Apply(ctx, pool)
}
