package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
)

func TestReadyJobSendsTextAndHTMLMail(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	user.convertFile("Gehäuse.stl", validSTL)

	actual := user.waitForNotification()

	assert.Equal(t, "“Gehäuse” is ready", actual.Subject)
	assert.Contains(t, actual.Bodies["text/plain"], "“Gehäuse” is in your Library.")
	assert.Contains(t, actual.Bodies["text/html"], "“Gehäuse” is in your Library.")
}

func TestFailedJobMailNamesRefund(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	user.convertFile("corrupt.stl", validSTL)

	actual := user.waitForNotification()

	assert.Equal(t, "“corrupt” could not be processed", actual.Subject)
	assert.Contains(t, actual.Bodies["text/plain"], "Your 1 credit has been refunded.")
}

func TestAccountDeletionSendsMail(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)

	require.NoError(t, user.sendRequest(http.MethodDelete, "/me"))

	assert.Equal(t, "Your Cutaway account has been deleted", user.waitForNotification().Subject)
}

func TestSMTPOutageDelaysMailAndFailsNoJob(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	server.SMTP.IsUnavailable.Store(true)

	assert.Equal(t, api.ModelStatusReady, user.convertFile("part.stl", validSTL).Status)
	waitUntil(t, func() bool { return server.SMTP.RefusedCount.Load() >= 2 })
	server.SMTP.IsUnavailable.Store(false)

	waitUntil(t, func() bool { return server.countRows("mail_outbox") == 0 })
	assert.Equal(t, "“part” is ready", user.waitForNotification().Subject)
	assert.Len(t, server.SMTP.ListMessages(adaEmail), 2)
}

func TestUndeliverableMailIsDiscardedAfterThreeDays(t *testing.T) {
	server := startServer(t)
	require.NoError(t, server.signIn(adaEmail).sendRequest(http.MethodDelete, "/me"))
	server.SMTP.IsUnavailable.Store(true)
	server.executeSQL(`UPDATE mail_outbox SET created_at = now() - interval '73 hours'`)
	require.Equal(t, 1, server.countRows("mail_outbox"))

	server.startWorker(convertFake)

	waitUntil(t, func() bool { return server.countRows("mail_outbox") == 0 })
}

func TestModelNameStaysTextInMail(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)
	require.NoError(t, discardResult(user.RenameModel(t.Context(), modelID, "<i>2\" pipe</i>\r\nBcc: "+graceEmail)))
	server.startWorker(convertFake)

	actual := user.waitForNotification()

	assert.Equal(t, `“<i>2" pipe</i> Bcc: `+graceEmail+`” is ready`, actual.Subject)
	assert.Contains(t, actual.Bodies["text/plain"], `<i>2" pipe</i>`)
	assert.Contains(t, actual.Bodies["text/html"], "&lt;i&gt;2&#34; pipe&lt;/i&gt;")
	assert.NotContains(t, actual.Bodies["text/html"], "<i>")
	assert.Empty(t, actual.Header.Get("Bcc"))
	assert.Empty(t, server.SMTP.ListMessages(graceEmail))
}
