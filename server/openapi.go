// Package porchlight holds the API contract and the directives that generate code from it.
package porchlight

import _ "embed"

// The files in openapi/ are merged into openapi.yaml. Lists are concatenated, so each feature adds
// its own values to ErrorCode.
//go:generate sh -c "go tool -modfile=tools/go.mod yq eval-all --from-file openapi/merge.yq openapi/_common.yaml openapi/[a-z]*.yaml > openapi.yaml"
//go:generate go tool -modfile=tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
//go:generate go tool -modfile=tools/go.mod sqlc generate

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
