package mailer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/dev/smtpsink"
	"cutaway/server/internal/config"
)

const recipient = "ada@cutaway.test"

func startSink(t *testing.T, tlsMode string) (*smtpsink.Server, *SMTPSender) {
	environment := config.Environment{}
	sink, err := smtpsink.Start(environment)
	require.NoError(t, err)
	t.Cleanup(sink.Close)
	environment["SMTP_TLS"] = tlsMode
	settings, err := config.Load[config.SMTP](environment)
	require.NoError(t, err)
	sender, err := NewSMTPSender(settings)
	require.NoError(t, err)
	return sink, sender
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	sink, sender := startSink(t, "none")

	require.NoError(t, sender.Send(t.Context(), Message{Recipient: recipient, Subject: "Pump\r\nX-Extra: 1"}))

	actual := sink.ListMessages(recipient)[0]
	assert.Equal(t, "Pump X-Extra: 1", actual.Subject)
	assert.Empty(t, actual.Header.Get("X-Extra"))
}

func TestTLSModesNeverFallBackToPlainText(t *testing.T) {
	for _, tlsMode := range []string{"starttls", "tls"} {
		sink, sender := startSink(t, tlsMode)

		assert.Error(t, sender.Send(t.Context(), ComposeAccountDeleted(recipient)))
		assert.Empty(t, sink.ListMessages(recipient))
	}
}

func TestDefaultPortFollowsTLSMode(t *testing.T) {
	for tlsMode, expectedPort := range map[string]string{"starttls": "587", "tls": "465", "none": "25"} {
		sender, err := NewSMTPSender(config.SMTP{Host: "mail.cutaway.test", TLSMode: tlsMode, From: recipient})

		require.NoError(t, err)
		assert.Equal(t, "mail.cutaway.test:"+expectedPort, sender.client.ServerAddr())
	}
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, settings := range map[string]config.SMTP{
		"SMTP_TLS":  {Host: "mail.cutaway.test", TLSMode: "ssl", From: recipient},
		"MAIL_FROM": {Host: "mail.cutaway.test", TLSMode: "tls", From: "Cutaway"},
	} {
		_, err := NewSMTPSender(settings)

		assert.ErrorContains(t, err, name)
	}
}
