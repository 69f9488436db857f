package contract

import (
	"cmp"
	"encoding/json"
	"errors"
	"strings"
	"unicode"

	"github.com/getkin/kin-openapi/openapi3"

	"porchlight/internal/apperror"
)

// NormalizeJSON trims every string of a document, validates the result and encodes it again. The
// handler therefore decodes exactly what was validated, with no duplicate keys.
func NormalizeJSON(schema *openapi3.Schema, document []byte) ([]byte, error) {
	var value any
	if err := json.Unmarshal(document, &value); err != nil {
		return nil, apperror.NewInvalidField("body", "is not valid JSON")
	}
	value, err := trimStrings("body", value)
	if err != nil {
		return nil, err
	}
	if err := schema.VisitJSON(value); err != nil {
		return nil, describeSchemaError(err)
	}
	return json.Marshal(value)
}

func trimStrings(field string, value any) (any, error) {
	var err error
	switch value := value.(type) {
	case string:
		if !isStorableText(value) {
			return nil, apperror.NewInvalidField(field, "must not contain NUL")
		}
		return strings.TrimFunc(value, isJavaScriptWhitespace), nil
	case []any:
		for index, element := range value {
			if value[index], err = trimStrings(field, element); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for key, property := range value {
			if value[key], err = trimStrings(key, property); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}

// isJavaScriptWhitespace matches String.prototype.trim, so the app and the server count the same length.
func isJavaScriptWhitespace(character rune) bool {
	const nextLine, byteOrderMark = '\u0085', '\uFEFF'
	return character == byteOrderMark || (unicode.IsSpace(character) && character != nextLine)
}

func describeSchemaError(err error) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.NewInvalidField("body", "does not match its schema")
	}
	field := cmp.Or(strings.Join(schemaError.JSONPointer(), "."), "body")
	return apperror.NewInvalidField(field, "is invalid: "+schemaError.Reason)
}
