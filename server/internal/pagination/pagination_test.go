package pagination_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/pagination"
)

func useRowAsKey(row string) (string, string) { return row, row }

func TestNextPageFollowsLastItem(t *testing.T) {
	first, err := pagination.ParsePage(nil, new(2), "")
	require.NoError(t, err)

	items, cursor := pagination.BuildPage(first, []string{"a", "b", "c"}, useRowAsKey)
	second, err := pagination.ParsePage(cursor, new(2), "")

	require.NoError(t, err)
	assert.Equal(t, []string{"a", "b"}, items)
	assert.Equal(t, "b", second.After)
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	page, err := pagination.ParsePage(nil, new(2), "")
	require.NoError(t, err)

	_, cursor := pagination.BuildPage(page, []string{"a", "b"}, useRowAsKey)

	assert.Nil(t, cursor)
}

func TestMalformedCursorIsRejected(t *testing.T) {
	_, err := pagination.ParsePage(new("not a cursor"), nil, pagination.NewestFirst)

	assert.EqualError(t, err, "cursor is not a nextCursor of this list")
}

func TestCursorWithNULIsRejected(t *testing.T) {
	_, cursor := pagination.BuildPage(pagination.NewFirstPage("", 1), []string{"\x00", "b"}, func(row string) (string, string) { return row, row })

	_, err := pagination.ParsePage(cursor, nil, "")

	require.ErrorContains(t, err, "cursor")
}
