// Package mailer composes the server's mail and delivers it over SMTP, directly or through an outbox.
package mailer

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
	"time"
)

// Sender delivers one message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Message is the content of one mail as plain text. Render turns it into a text and an HTML body.
type Message struct {
	Recipient string `json:"recipient"`
	Subject   string `json:"subject"`
	Heading   string `json:"heading"`
	// SignInCode is set only in the sign-in mail, which is never stored.
	SignInCode string   `json:"-"`
	Paragraphs []string `json:"paragraphs"`
}

var (
	//go:embed templates/message.txt
	textSource   string
	textTemplate = texttemplate.Must(texttemplate.New("text").Parse(textSource))

	//go:embed templates/message.gohtml
	htmlSource   string
	htmlTemplate = htmltemplate.Must(htmltemplate.New("html").Parse(htmlSource))
)

// Render returns the text body and the HTML body.
func (m Message) Render() (text, html string, err error) {
	var textBody, htmlBody strings.Builder
	err = errors.Join(textTemplate.Execute(&textBody, m), htmlTemplate.Execute(&htmlBody, m))
	return textBody.String(), htmlBody.String(), err
}

// ComposeSignInCode returns the mail that carries a sign-in code.
func ComposeSignInCode(recipient, code string, lifetime time.Duration) Message {
	return Message{
		Recipient:  recipient,
		Subject:    "Your Cutaway sign-in code",
		Heading:    "Your sign-in code",
		SignInCode: code,
		Paragraphs: []string{
			fmt.Sprintf("Enter this code in Cutaway within %.0f minutes.", lifetime.Minutes()),
			"If you didn't ask for it, you can ignore this email.",
		},
	}
}

// ComposeModelReady returns the mail that announces a finished conversion.
func ComposeModelReady(recipient, modelName string) Message {
	return Message{
		Recipient:  recipient,
		Subject:    fmt.Sprintf("“%s” is ready", modelName),
		Heading:    "Your model is ready",
		Paragraphs: []string{fmt.Sprintf("“%s” is in your Library. Open Cutaway to view it or download it for offline use.", modelName)},
	}
}

// ComposeModelFailed returns the mail that announces a failed conversion and its refund.
func ComposeModelFailed(recipient, modelName string, refundedCredits int) Message {
	refund := fmt.Sprintf("Your %d credits have been refunded.", refundedCredits)
	if refundedCredits == 1 {
		refund = "Your 1 credit has been refunded."
	}
	return Message{
		Recipient: recipient,
		Subject:   fmt.Sprintf("“%s” could not be processed", modelName),
		Heading:   "We couldn't process your model",
		Paragraphs: []string{
			fmt.Sprintf("“%s” could not be processed. Open it in your Library to see why and what to do next.", modelName),
			refund,
		},
	}
}

// ComposeAccountDeleted returns the mail that confirms an account deletion.
func ComposeAccountDeleted(recipient string) Message {
	return Message{
		Recipient: recipient,
		Subject:   "Your Cutaway account has been deleted",
		Heading:   "Your account has been deleted",
		Paragraphs: []string{
			"We have removed your account, your models and your credit history from our servers.",
			"Models that you shared with other people stay on their devices.",
		},
	}
}
