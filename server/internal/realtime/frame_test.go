package realtime_test

import (
	"fmt"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/realtime"
	"porchlight/internal/server"
	"porchlight/internal/servertest"
)

func buildSendFrame(threadID any, encodedText string) string {
	return fmt.Sprintf(`{"type":"message:send","threadId":"%s","text":"%s","clientId":"c1"}`, threadID, encodedText)
}

var malformedFrames = map[string]string{
	"not JSON":            `hello`,
	"array":               `[]`,
	"null":                `null`,
	"numeric type":        `{"type":1}`,
	"unknown type":        `{"type":"message:edit"}`,
	"missing fields":      `{"type":"message:send"}`,
	"unknown field":       `{"type":"ping","senderId":"x"}`,
	"second authenticate": `{"type":"authenticate","token":"x"}`,
	"invalid thread ID":   buildSendFrame("1", "Hello"),
	"blank text":          buildSendFrame(uuid.Max, ` \n `),
	"NUL in text":         buildSendFrame(uuid.Max, `a\u0000b`),
	"2,001 characters":    buildSendFrame(uuid.Max, strings.Repeat("a", 2001)),
}

func TestMalformedFrameGetsAnErrorAndKeepsTheSocketOpen(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Sara Haddad")

	for name, frame := range malformedFrames {
		t.Run(name, func(t *testing.T) {
			socket := member.WithTest(t).OpenSocket()

			socket.SendText(frame)

			assert.Equal(t, api.ErrorCodeInvalidInput, socket.ReceiveError().Error.Code)
			requireOpen(socket)
		})
	}
}

func TestErrorNamesTheClientIDAndTheInvalidField(t *testing.T) {
	t.Parallel()
	socket := servertest.Start(t).CreateMember("Sara Haddad").OpenSocket()

	socket.SendText(buildSendFrame(uuid.Max, ""))

	failure := socket.ReceiveError()
	assert.Equal(t, new("c1"), failure.ClientID)
	assert.Contains(t, *failure.Error.Fields, "text")
}

func TestOversizedFrameClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := servertest.Start(t).CreateMember("Sara Haddad").OpenSocket()

	socket.SendText(buildSendFrame(uuid.Max, strings.Repeat("a", 33<<10)))

	assert.Equal(t, websocket.StatusMessageTooBig, socket.ReceiveCloseCode())
}

func TestLongestMessageIsDeliveredInItsLongestEncoding(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	sara, ines := app.CreateMember("Sara Haddad"), app.CreateMember("Inês Carvalho")
	recipientSocket := ines.OpenSocket()

	sara.OpenSocket().SendText(buildSendFrame(sara.GetThread(ines).ID, strings.Repeat(`\ud83c\udfe1`, 2000)))

	assert.Equal(t, strings.Repeat("🏡", 2000), recipientSocket.ReceiveMessage().Text)
}

func TestMessagesCountTowardsTheWriteLimit(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t, func(options *server.Options) { options.Config.WritesPerMinute = 1 })
	sara := app.CreateMember("Sara Haddad")
	threadID := sara.GetThread(app.CreateMember("Inês Carvalho")).ID
	socket := sara.OpenSocket()
	socket.SendMessage(servertest.BuildMessageFrame(threadID, "One"))

	socket.SendFrame(servertest.BuildMessageFrame(threadID, "Two"))

	assert.Equal(t, api.ErrorCodeRateLimited, socket.ReceiveError().Error.Code)
}

func FuzzParseClientFrame(f *testing.F) {
	f.Add(buildSendFrame(uuid.Max, " Olá "))
	for _, frame := range malformedFrames {
		f.Add(frame)
	}
	f.Fuzz(func(t *testing.T, data string) {
		frame, err := realtime.ParseClientFrame([]byte(data))

		if err != nil {
			require.Equal(t, api.ErrorCodeInvalidInput, apperror.Classify(err).Code)
		}
		if message, ok := frame.(api.MessageSendFrame); ok {
			require.NotEmpty(t, message.Text)
			require.LessOrEqual(t, utf8.RuneCountInString(message.Text), 2000)
			require.True(t, utf8.ValidString(message.Text+message.ClientID))
			require.NotContains(t, message.Text+message.ClientID, "\x00")
		}
	})
}
