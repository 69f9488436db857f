package realtime

import (
	"encoding/json"

	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/contract"
)

// ParseClientFrame validates a frame by its schema and returns it as an api.AuthenticateFrame,
// api.PingFrame or api.MessageSendFrame.
func ParseClientFrame(data []byte) (any, error) {
	var header struct {
		Type string `json:"type"`
	}
	if err := json.Unmarshal(data, &header); err != nil {
		return nil, apperror.NewInvalidField("frame", "must be a JSON object with a type")
	}
	switch header.Type {
	case string(api.AuthenticateFrameTypeAuthenticate):
		return decodeFrame[api.AuthenticateFrame]("AuthenticateFrame", data)
	case string(api.PingFrameTypePing):
		return decodeFrame[api.PingFrame]("PingFrame", data)
	case string(api.MessageSendFrameTypeMessageSend):
		return decodeFrame[api.MessageSendFrame]("MessageSendFrame", data)
	default:
		return nil, apperror.NewInvalidField("type", "must be authenticate, ping or message:send")
	}
}

func decodeFrame[Frame any](schemaName string, data []byte) (any, error) {
	normalized, err := contract.NormalizeJSON(contract.GetSchema(schemaName), data)
	if err != nil {
		return nil, err
	}
	var frame Frame
	if err := json.Unmarshal(normalized, &frame); err != nil {
		return nil, err
	}
	return frame, nil
}

// findClientID returns the clientId of a frame that may be invalid, so that its error can name it.
func findClientID(data []byte) *string {
	var header struct {
		ClientID *string `json:"clientId"`
	}
	if json.Unmarshal(data, &header) != nil {
		return nil
	}
	return header.ClientID
}

func encodeMessageFrame(message api.Message) []byte {
	return encodeFrame(api.MessageNewFrame{Type: api.MessageNewFrameTypeMessageNew, Message: message})
}

func encodeFrame(frame any) []byte {
	return lo.Must(json.Marshal(frame))
}
