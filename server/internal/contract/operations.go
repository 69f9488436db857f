// Package contract enforces openapi.yaml, which the generated server does not do itself.
package contract

import (
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/samber/lo"

	"porchlight"
)

// Operation is one method of one path.
type Operation struct {
	*routers.Route
	ID string
	// BodySchema is nil unless the operation takes a JSON body.
	BodySchema *openapi3.Schema
	// IsUpload is true if the operation takes any other kind of body, which its handler validates.
	IsUpload bool
	// IsDownload is true if the operation responds with a body that is not JSON.
	IsDownload bool
}

var getDocument = sync.OnceValue(func() *openapi3.T {
	defineStringFormats()
	return lo.Must(openapi3.NewLoader().LoadFromData(porchlight.OpenAPIDocument))
})

// GetSchema returns a schema of the document's components. It panics if there is none with that name.
func GetSchema(name string) *openapi3.Schema {
	return getDocument().Components.Schemas[name].Value
}

// GetOperations returns every operation by its ServeMux pattern, such as "GET /listings/{listingId}".
var GetOperations = sync.OnceValue(func() map[string]*Operation {
	document := getDocument()
	operations := map[string]*Operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations[method+" "+path] = newOperation(route)
		}
	}
	return operations
})

func newOperation(route *routers.Route) *Operation {
	operation := &Operation{Route: route, ID: route.Operation.OperationID}
	if response := route.Operation.Responses.Status(http.StatusOK); response != nil {
		operation.IsDownload = len(response.Value.Content) > 0 && response.Value.Content["application/json"] == nil
	}
	if route.Operation.RequestBody == nil {
		return operation
	}
	if content := route.Operation.RequestBody.Value.Content["application/json"]; content != nil {
		operation.BodySchema = content.Schema.Value
	} else {
		operation.IsUpload = true
	}
	return operation
}
