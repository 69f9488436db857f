// Package pagination implements keyset pages with opaque cursors.
package pagination

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/apperror"
)

const defaultLimit = 20

// TimeKey is the sort key of a list ordered by a time and then an ID.
type TimeKey struct {
	Time time.Time
	ID   uuid.UUID
}

// The keys that precede every row of a descending and of an ascending list.
var (
	NewestFirst = TimeKey{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}
	OldestFirst = TimeKey{}
)

// SearchKey is the sort key of a list that the SQL function search_members orders.
type SearchKey struct {
	SortKey []byte
	ID      uuid.UUID
}

// FirstSearchKey precedes every row of a search.
var FirstSearchKey = SearchKey{SortKey: []byte{}}

var errInvalidCursor = apperror.NewInvalidField("cursor", "is not a nextCursor of this list")

// Page selects the rows that follow the key After.
type Page[Key any] struct {
	After Key
	// RowLimit is the query's LIMIT. It exceeds the page size by one row, which shows whether
	// another page follows.
	RowLimit int
}

// TimePage is a page of a list ordered by TimeKey.
type TimePage = Page[TimeKey]

// NewFirstPage returns the page of at most limit rows that follows firstKey.
func NewFirstPage[Key any](firstKey Key, limit int) Page[Key] {
	return Page[Key]{After: firstKey, RowLimit: limit + 1}
}

// ParsePage decodes the cursor and limit parameters. Without a cursor, the page follows firstKey.
func ParsePage[Key any](cursor *string, limit *int, firstKey Key) (Page[Key], error) {
	page := NewFirstPage(firstKey, lo.FromPtrOr(limit, defaultLimit))
	if lo.FromPtr(cursor) == "" {
		return page, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	// PostgreSQL refuses NUL in text.
	if err != nil || bytes.Contains(encodedKey, []byte(`\u0000`)) || json.Unmarshal(encodedKey, &page.After) != nil {
		return page, errInvalidCursor
	}
	return page, nil
}

// BuildPage converts a query's rows to a page's items, and returns the next page's cursor if there
// is one. mapRow returns a row's item and its sort key.
func BuildPage[Row, Item, Key any](page Page[Key], rows []Row, mapRow func(Row) (Item, Key)) ([]Item, *string) {
	items := make([]Item, min(len(rows), page.RowLimit-1))
	var lastKey Key
	for index := range items {
		items[index], lastKey = mapRow(rows[index])
	}
	if len(rows) < page.RowLimit {
		return items, nil
	}
	return items, new(base64.RawURLEncoding.EncodeToString(lo.Must(json.Marshal(lastKey))))
}
