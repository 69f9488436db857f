package pagination_test

import (
	"encoding/base64"
	"net/http"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/apperror"
	"porchlight/internal/pagination"
)

func FuzzCursorIsRefusedOrStorable(f *testing.F) {
	f.Add(`{"Time":"2027-03-01T12:00:00Z","ID":"7d444840-9dc0-11d1-b245-5ffdce74fad2","Text":"sara"}`)
	f.Add(`{"Text":"a\u0000b"}`)
	f.Add(`{"Text":"\ud800"}`)
	f.Add(`{"Time":1}`)
	type sortKey struct {
		pagination.TimeKey
		Text string
	}

	f.Fuzz(func(t *testing.T, encodedKey string) {
		page, err := pagination.ParsePage(new(base64.RawURLEncoding.EncodeToString([]byte(encodedKey))), nil, sortKey{})
		if err != nil {
			require.Equal(t, http.StatusBadRequest, apperror.Classify(err).Status)
			return
		}

		assert.True(t, utf8.ValidString(page.After.Text))
		assert.NotContains(t, page.After.Text, "\x00")
	})
}
