// Package mail renders and sends email.
package mail

import (
	"context"
	"embed"
	"errors"
	htmltemplate "html/template"
	texttemplate "text/template"
)

// Message is the content of one email. Every field is plain text, which the HTML part escapes.
type Message struct {
	To         string
	Subject    string
	Paragraphs []string
	// Code is a one-time code, shown prominently after the paragraphs.
	Code string
	// Footnote says why the recipient gets this email.
	Footnote string
}

// Mailer sends email.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// ErrRecipientRejected is a permanent failure: sending to the same address again cannot succeed.
var ErrRecipientRejected = errors.New("recipient address rejected")

var (
	//go:embed message.html message.txt
	templateFiles embed.FS

	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "message.html"))
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "message.txt"))
)
