package contract_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/contract"
)

func FuzzNormalizedJSONIsStorableAndStable(f *testing.F) {
	f.Add(`{"title":" Room\n","capacity":2,"lat":38.7,"availability":[{"kind":"open","start":"2027-03-01","end":"2027-03-09"}]}`)
	f.Add(`{"title":"a\u0000","title":"\ud800","capacity":2.0}`)
	f.Add(`{"title":"Room","TITLE":"\u0000"}`)
	f.Add(`[1e999`)
	schema := contract.GetSchema("ListingInput")

	f.Fuzz(func(t *testing.T, document string) {
		normalized, err := contract.NormalizeJSON(schema, []byte(document))
		if err != nil {
			require.Equal(t, http.StatusBadRequest, apperror.Classify(err).Status)
			return
		}

		var input api.ListingInput
		require.NoError(t, json.Unmarshal(normalized, &input))
		assert.True(t, utf8.Valid(normalized))
		assert.NotContains(t, input.Title, "\x00")
		repeated, err := contract.NormalizeJSON(schema, normalized)
		require.NoError(t, err)
		assert.Equal(t, normalized, repeated)
	})
}
