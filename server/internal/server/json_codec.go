package server

import (
	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// jsonCodec encodes responses in less than half the time of encoding/json, which still decodes requests.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

// The codec is process-wide and must be set before any request.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}
