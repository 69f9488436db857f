package acceptance_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"porchlight/internal/contract"
	"porchlight/internal/servertest"
)

// operationCall is one operation with its parameters and its JSON body.
type operationCall struct {
	caller     *servertest.Client
	operation  *contract.Operation
	parameters values
	body       values
}

func newValidCall(caller *servertest.Client, operation *contract.Operation, examples values) operationCall {
	call := operationCall{caller: caller, operation: operation, parameters: buildValidObject(buildParameterSchema(operation), examples)}
	if operation.BodySchema != nil {
		call.body = buildValidObject(operation.BodySchema, examples)
	}
	return call
}

func (c operationCall) isReadOrHasBody() bool {
	return c.operation.Method == http.MethodGet || c.operation.BodySchema != nil
}

func (c operationCall) sendJSON(body any) *servertest.Response {
	return c.sendBody("application/json", string(lo.Must(json.Marshal(body))))
}

func (c operationCall) sendBody(contentType, body string) *servertest.Response {
	query, header := url.Values{}, http.Header{"Content-Type": {contentType}}
	for name, value := range c.formatParameters(openapi3.ParameterInQuery) {
		query.Set(name, value)
	}
	for name, value := range c.formatParameters(openapi3.ParameterInHeader) {
		header.Set(name, url.QueryEscape(value))
	}
	// MultiReader hides the length, so the server cannot refuse the body by Content-Length alone.
	return c.caller.SendRequest(c.operation.Method, c.buildPath()+"?"+query.Encode(), header, io.MultiReader(strings.NewReader(body)))
}

func (c operationCall) buildPath() string {
	path := c.operation.Path
	for name, value := range c.formatParameters(openapi3.ParameterInPath) {
		path = strings.Replace(path, "{"+name+"}", url.PathEscape(value), 1)
	}
	return path
}

func (c operationCall) formatParameters(location string) map[string]string {
	formatted := map[string]string{}
	for name, value := range c.parameters {
		if listParameters(c.operation).GetByInAndName(location, name) != nil {
			formatted[name] = formatParameter(value)
		}
	}
	return formatted
}

func formatParameter(value any) string {
	if text, isText := value.(string); isText {
		return text
	}
	return string(lo.Must(json.Marshal(value)))
}

// buildParameterSchema describes an operation's parameters as the properties of one object.
func buildParameterSchema(operation *contract.Operation) *openapi3.Schema {
	schema := openapi3.NewObjectSchema()
	for _, parameter := range listParameters(operation) {
		schema.WithPropertyRef(parameter.Value.Name, parameter.Value.Schema)
		if parameter.Value.Required {
			schema.Required = append(schema.Required, parameter.Value.Name)
		}
	}
	return schema
}

func listParameters(operation *contract.Operation) openapi3.Parameters {
	return slices.Concat(operation.PathItem.Parameters, operation.Operation.Parameters)
}
