package acceptance_test

import (
	"encoding/json"
	"iter"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/contract"
	"porchlight/internal/servertest"
)

const (
	multipartType  = "multipart/form-data; boundary=boundary"
	filePartHeader = "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"file\"\r\n\r\n"
	multipartEnd   = "\r\n--boundary--\r\n"
)

var malformedBodies = map[string]string{
	"empty":            "",
	"truncated JSON":   `{"name":`,
	"two documents":    `{}{}`,
	"deep nesting":     strings.Repeat("[", 20_000),
	"binary":           "\x00\xff\xfe",
	"oversized":        `"` + strings.Repeat("a", 256<<10) + `"`,
	"truncated part":   filePartHeader + "text",
	"empty file":       filePartHeader + multipartEnd,
	"truncated JPEG":   filePartHeader + "\xff\xd8\xff\xe0\x00\x10JFIF\x00" + multipartEnd,
	"CSV with NUL":     "email,name\nsara@example.org,a\x00b\n",
	"part with NUL":    filePartHeader + "email,name\nsara@example.org,a\x00b\n" + multipartEnd,
	"unbalanced quote": "email\n\"sara@example.org\n",
}

// A valid call that gets one of these codes did not reach its record, so its mutations prove little.
var earlyRefusalCodes = []api.ErrorCode{
	api.ErrorCodeInvalidInput, api.ErrorCodeNotFound,
	api.ErrorCodeUnauthenticated, api.ErrorCodeAccessNotGranted, api.ErrorCodeAdminRequired,
}

func TestNoInputCausesServerError(t *testing.T) {
	t.Parallel()
	sharedFixture := createInputFixture(t)

	for _, operation := range contract.GetOperations() {
		t.Run(operation.ID, func(t *testing.T) {
			fixture := sharedFixture
			if operation.BodySchema != nil {
				// A mutation at the limit of its schema is valid, so it can change the records.
				fixture = createInputFixture(t)
			}
			for _, variant := range lo.ValueOr(fixture.variants, operation.ID, []values{{}}) {
				sendMutations(t, newValidCall(fixture.caller.WithTest(t), operation, lo.Assign(fixture.examples, variant)))
			}
		})
	}
}

func sendMutations(t *testing.T, valid operationCall) {
	assertNoServerError := func(description string, response *servertest.Response) {
		assert.Less(t, response.Status, http.StatusInternalServerError, "%s: %s", description, response.Body)
	}
	for description, parameters := range sortByKey(listObjectMutations(buildParameterSchema(valid.operation), valid.parameters)) {
		call := valid
		call.parameters = parameters.(values)
		// A write with no body and an unchanged path is valid, and would change the shared fixture.
		if valid.isReadOrHasBody() || call.buildPath() != valid.buildPath() {
			assertNoServerError("parameter "+description, call.sendJSON(valid.body))
		}
	}
	if valid.operation.BodySchema != nil {
		for description, body := range sortByKey(listMutations(valid.operation.BodySchema, valid.body)) {
			assertNoServerError("body "+description, valid.sendJSON(body))
		}
	}
	if valid.operation.Operation.RequestBody != nil {
		for description, body := range malformedBodies {
			for _, contentType := range []string{"application/json", "text/csv", multipartType, "multipart/form-data", ""} {
				assertNoServerError(description+" as "+contentType, valid.sendBody(contentType, body))
			}
		}
	}
	if valid.isReadOrHasBody() {
		assertHandlerIsReached(t, valid.sendJSON(valid.body))
	}
}

func assertHandlerIsReached(t *testing.T, response *servertest.Response) {
	if response.Status < http.StatusBadRequest {
		return
	}
	var failure api.ErrorBody
	require.NoError(t, json.Unmarshal(response.Body, &failure))
	assert.Less(t, response.Status, http.StatusInternalServerError)
	assert.NotContains(t, earlyRefusalCodes, failure.Code, "createInputFixture has no valid values for this operation: %s", failure.Message)
}

// sortByKey makes a run reproducible: a valid mutation affects the calls that follow it.
func sortByKey(mutations map[string]any) iter.Seq2[string, any] {
	return func(yield func(string, any) bool) {
		for _, description := range slices.Sorted(maps.Keys(mutations)) {
			if !yield(description, mutations[description]) {
				return
			}
		}
	}
}
