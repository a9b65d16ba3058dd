package mailer

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/wneessen/go-mail"

	"cutaway/server/internal/config"
)

const smtpTimeout = 10 * time.Second

// SMTPSender opens one SMTP connection per message. It is safe for concurrent use.
type SMTPSender struct {
	client *mail.Client
	from   string
}

// NewSMTPSender validates settings. It does not connect.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	if err := mail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("MAIL_FROM is invalid: %w", err)
	}

	options := []mail.Option{mail.WithTimeout(smtpTimeout)}
	switch settings.TLSMode {
	case "starttls":
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory), mail.WithPort(mail.DefaultPortTLS))
	case "tls":
		options = append(options, mail.WithSSL(), mail.WithPort(mail.DefaultPortSSL))
	case "none":
		options = append(options, mail.WithTLSPolicy(mail.NoTLS), mail.WithPort(mail.DefaultPort))
	default:
		return nil, fmt.Errorf("SMTP_TLS %q is not starttls, tls or none", settings.TLSMode)
	}
	if settings.Port != 0 {
		options = append(options, mail.WithPort(settings.Port))
	}
	if settings.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}

	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP settings are invalid: %w", err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// Send delivers message as multipart/alternative with a text and an HTML part.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	text, html, err := message.Render()
	if err != nil {
		return fmt.Errorf("render mail: %w", err)
	}
	encoded := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := errors.Join(encoded.From(s.from), encoded.To(message.Recipient)); err != nil {
		return fmt.Errorf("address mail: %w", err)
	}
	encoded.Subject(strings.Join(strings.Fields(message.Subject), " "))
	encoded.SetBodyString(mail.TypeTextPlain, text)
	encoded.AddAlternativeString(mail.TypeTextHTML, html)

	if err := s.client.DialAndSendWithContext(ctx, encoded); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
