package devserver

import (
	"context"
	"fmt"
	"io"
	"sync"

	"cutaway/server/internal/mailer"
)

// Mailbox is a mailer.Sender that prints one line per message and keeps the last sign-in code of each address.
type Mailbox struct {
	output      io.Writer
	mutex       sync.Mutex
	signInCodes map[string]string
}

// NewMailbox returns a mailbox that prints to output.
func NewMailbox(output io.Writer) *Mailbox {
	return &Mailbox{output: output, signInCodes: make(map[string]string)}
}

// Send implements mailer.Sender.
func (m *Mailbox) Send(_ context.Context, message mailer.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if message.SignInCode == "" {
		_, err := fmt.Fprintf(m.output, "Mail to %s: %s\n", message.Recipient, message.Subject)
		return err
	}
	m.signInCodes[message.Recipient] = message.SignInCode
	_, err := fmt.Fprintf(m.output, "Sign-in code for %s: %s\n", message.Recipient, message.SignInCode)
	return err
}

// GetSignInCode returns the last code that was sent to email, or "" if there is none.
func (m *Mailbox) GetSignInCode(email string) string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.signInCodes[email]
}
