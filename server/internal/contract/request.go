package contract

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"porchlight/internal/apperror"
)

// ValidateRequest checks the parameters and the JSON body, and replaces the body with its normalized form.
func (o *Operation) ValidateRequest(r *http.Request) error {
	if err := o.validateParameters(r); err != nil {
		return err
	}
	if o.BodySchema == nil {
		return nil
	}
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return ClassifyReadError(err)
	}
	normalized, err := NormalizeJSON(o.BodySchema, body)
	r.Body = io.NopCloser(bytes.NewReader(normalized))
	return err
}

// ClassifyReadError attributes a failure to read a request body to the client.
func ClassifyReadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	return apperror.NewInvalidField("body", "is malformed or incomplete")
}

func (o *Operation) validateParameters(r *http.Request) error {
	query, err := url.QueryUnescape(r.URL.RawQuery)
	if err != nil || !isStorableText(query) || !isStorableText(r.URL.Path) {
		return apperror.NewInvalidField("url", "must be percent-encoded UTF-8 without NUL")
	}

	input := &openapi3filter.RequestValidationInput{Request: r, Route: o.Route, PathParams: map[string]string{}}
	for _, reference := range slices.Concat(o.PathItem.Parameters, o.Operation.Parameters) {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			input.PathParams[parameter.Name] = r.PathValue(parameter.Name)
		}
		err := openapi3filter.ValidateParameter(r.Context(), input, parameter)
		if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
			return apperror.NewInvalidField(parameter.Name, "is invalid: "+schemaError.Reason)
		}
		if err != nil {
			return apperror.NewInvalidField(parameter.Name, "is missing or has the wrong type")
		}
	}
	return nil
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
