package migrations_test

import (
	_ "embed"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/clock"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
	"porchlight/migrations"
)

//go:embed testdata/version_20.sql
var version20Records string

var (
	inesID    = uuid.MustParse("00000000-0000-0000-0000-000000000001")
	requestID = uuid.MustParse("00000000-0000-0000-0000-000000000003")
)

func upgradeFromVersion20(t *testing.T) *store.Store {
	database, err := store.Open(t.Context(), servertest.CreateEmptyDatabase(t), clock.System{})
	require.NoError(t, err)
	t.Cleanup(database.Close)
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(database.Pool), migrations.Files)
	require.NoError(t, err)
	defer provider.Close()
	_, err = provider.UpTo(t.Context(), 20)
	require.NoError(t, err)
	_, err = database.Pool.Exec(t.Context(), version20Records)
	require.NoError(t, err)

	require.NoError(t, migrations.Apply(t.Context(), database.Pool))
	return database
}

func TestUpgradeFromVersion20(t *testing.T) {
	database := upgradeFromVersion20(t)
	searchDirectory := func(searchText string) []db.SearchDirectoryRow {
		return lo.Must(database.SearchDirectory(t.Context(), db.SearchDirectoryParams{SearchText: searchText, AfterSortKey: []byte{}, RowLimit: 20}))
	}
	threads := lo.Must(database.ListThreads(t.Context(), db.ListThreadsParams{ViewerID: inesID, AfterTime: pagination.NewestFirst.Time, RowLimit: 20}))
	require.Len(t, threads, 1)
	profile := lo.Must(database.GetMemberProfile(t.Context(), db.GetMemberProfileParams{ViewerID: inesID, MemberID: inesID}))

	t.Run("keeps a thread's last message", func(t *testing.T) {
		assert.Equal(t, new("Landed!"), threads[0].Text)
	})
	t.Run("keeps a thread's request", func(t *testing.T) {
		assert.Equal(t, &requestID, threads[0].RequestID)
	})
	t.Run("indexes the directory", func(t *testing.T) {
		assert.Len(t, searchDirectory("ines"), 1)
	})
	t.Run("leaves hidden fields out of the directory", func(t *testing.T) {
		assert.Empty(t, searchDirectory("solar"))
	})
	t.Run("indexes the members for admins", func(t *testing.T) {
		params := db.SearchManagedMembersParams{SearchText: "sara@example", AfterSortKey: []byte{}, RowLimit: 20}

		assert.Len(t, lo.Must(database.SearchManagedMembers(t.Context(), params)), 1)
	})
	t.Run("counts the directory", func(t *testing.T) {
		expected := db.GetDirectorySummaryRow{MemberCount: 2, CityCount: 1, Cohorts: []string{"2021", "2019"}}

		assert.Equal(t, expected, lo.Must(database.GetDirectorySummary(t.Context(), inesID)))
	})
	t.Run("counts a member's active listings", func(t *testing.T) {
		assert.True(t, profile.IsHosting)
	})
	t.Run("counts a member's hosted stays", func(t *testing.T) {
		assert.Equal(t, 1, profile.StaysHosted)
	})
	t.Run("sums a member's ratings", func(t *testing.T) {
		assert.Equal(t, 4, profile.RatingSum)
		assert.Equal(t, 1, profile.ReviewCount)
	})
	t.Run("counts the roster", func(t *testing.T) {
		assert.Equal(t, db.GetRosterTotalsRow{EntryCount: 2, ClaimedCount: 1}, lo.Must(database.GetRosterTotals(t.Context())))
	})
}
