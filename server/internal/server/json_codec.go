package server

import (
	"encoding/json"
	"io"

	fastjson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// jsonCodec encodes response bodies in less than half the time of encoding/json, which does the rest.
type jsonCodec struct {
	runtime.StdJSONCodec
}

var _ runtime.StreamingJSONCodec = jsonCodec{}

func (jsonCodec) MarshalWrite(w io.Writer, value any) error {
	return fastjson.NewEncoder(w).Encode(value)
}

func (jsonCodec) UnmarshalRead(r io.Reader, target any) error {
	return json.NewDecoder(r).Decode(target)
}

// The codec is process-wide and must be set before any request.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}
