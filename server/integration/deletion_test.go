package integration

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
)

func (s *testServer) waitUntilRunEnded(runCount int) {
	s.t.Helper()
	waitUntil(s.t, func() bool { return len(s.log.FindRecords("run ended")) == runCount })
}

func TestDeletingReadyModelRemovesRowsAndFilesWithoutRefund(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	ready := user.convertFile("part.stl", validSTL)

	require.NoError(t, user.DeleteModel(t.Context(), ready.ID))

	requireRefusal(t, user.sendRequest(http.MethodGet, *ready.ProcessedPath), 404, "NOT_FOUND")
	assert.Zero(t, server.countRows("models")+server.countRows("jobs"))
	assert.Empty(t, server.listStoredFiles())
	assert.Equal(t, []int{5, -1}, user.listAmounts())
}

func TestDeletingFailedModelDoesNotRefundTwice(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)

	require.NoError(t, user.DeleteModel(t.Context(), user.convertFile("corrupt.stl", validSTL).ID))

	assert.Equal(t, []int{5, -1, 1}, user.listAmounts())
}

func TestRepeatedCancelOfQueuedJobRefundsOnce(t *testing.T) {
	user := startServer(t).signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)

	actual := countConcurrentResults(10, func() error { return user.DeleteModel(t.Context(), modelID) })

	assert.Equal(t, map[string]int{"OK": 1, "NOT_FOUND": 9}, actual)
	assert.Equal(t, []int{5, -1, 1}, user.listAmounts())
}

func TestDeletingModelStopsItsRunningJob(t *testing.T) {
	server := startServer(t)
	converter := newBlockingConverter()
	server.startWorker(converter.convertFile)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)
	<-converter.started

	require.NoError(t, user.DeleteModel(t.Context(), modelID))

	server.waitUntilRunEnded(1)
	assert.Equal(t, "revoked", server.log.FindRecords("run ended")[0].Outcome)
	assert.Empty(t, server.listStoredFiles())
	assert.Equal(t, []int{5, -1, 1}, user.listAmounts())
}

func TestDeletingAccountDuringJobRemovesEveryRowAndFile(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	user.buyCredits(20)
	server.requestCode(adaEmail)
	stopWorker := server.startWorker(convertFake)
	user.convertFile("ready.stl", validSTL)
	stopWorker()
	converter := newBlockingConverter()
	server.startWorker(converter.convertFile)
	user.queueFile("processing.stl", validSTL)
	<-converter.started

	require.NoError(t, user.sendRequest(http.MethodDelete, "/me"))

	server.waitUntilRunEnded(2)
	waitUntil(t, func() bool { return server.countRows("mail_outbox") == 0 })
	for _, table := range []string{"users", "sessions", "sign_in_codes", "models", "jobs", "credit_transactions", "orders"} {
		assert.Zero(t, server.countRows(table), table)
	}
	assert.Empty(t, server.listStoredFiles())
}

func TestDeletingAccountRevokesEveryToken(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signIn(adaEmail), server.signIn(adaEmail)

	require.NoError(t, phone.sendRequest(http.MethodDelete, "/me"))

	requireRefusal(t, tablet.sendRequest(http.MethodGet, "/me"), 401, "UNAUTHORIZED")
}

func TestDeletingAccountKeepsOtherUsersData(t *testing.T) {
	server := startServer(t)
	other := server.signIn(graceEmail)
	modelID := other.queueFile("part.stl", validSTL)

	require.NoError(t, server.signIn(adaEmail).sendRequest(http.MethodDelete, "/me"))

	assert.Equal(t, api.ModelStatusQueued, other.getModel(modelID).Status)
	assert.Len(t, server.listStoredFiles(), 1)
}

func TestAbandonedUploadIsDeletedAndRefunded(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	abandonedID, recentID := user.storeFile("abandoned.stl", validSTL), user.confirmUpload("recent.stl", 100).ID
	server.executeSQL(`UPDATE models SET updated_at = now() - interval '25 hours' WHERE id = $1`, abandonedID)
	server.executeSQL(`UPDATE models SET updated_at = now() - interval '23 hours' WHERE id = $1`, recentID)

	server.startWorker(convertFake)

	waitUntil(t, func() bool { return len(server.listStoredFiles()) == 0 })
	assert.Equal(t, []api.Model{user.getModel(recentID)}, getJSON[api.ModelPage](user, "/models").Models)
	assert.Equal(t, []int{5, -1, -1, 1}, user.listAmounts())
}

func TestExpiredCodesAndSessionsAreDeleted(t *testing.T) {
	server := startServer(t)
	server.signIn(adaEmail)
	server.requestCode(adaEmail)
	server.executeSQL(`UPDATE sign_in_codes SET expires_at = now(); UPDATE sessions SET expires_at = now()`)
	current := server.signIn(graceEmail)
	currentCode := server.requestCode(graceEmail)

	server.startWorker(convertFake)

	waitUntil(t, func() bool { return server.countRows("sign_in_codes") == 1 && server.countRows("sessions") == 1 })
	assert.NoError(t, current.sendRequest(http.MethodGet, "/me"))
	assert.NoError(t, server.submitCode(graceEmail, currentCode))
}

func TestOrphanedFilesAreRemoved(t *testing.T) {
	server := startServer(t)
	user, files := server.signIn(adaEmail), server.application.Files
	keptID := user.storeFile("kept.stl", validSTL)
	orphanPath := files.SourcePath(uuid.New())
	require.NoError(t, os.Mkdir(filepath.Dir(orphanPath), 0o700))
	require.NoError(t, os.WriteFile(orphanPath, validSTL, 0o600))
	staleDirectory, err := files.CreateTemporaryDirectory(keptID, uuid.New())
	require.NoError(t, err)
	require.NoError(t, os.Chtimes(staleDirectory, time.Time{}, time.Now().Add(-25*time.Hour)))
	activeDirectory, err := files.CreateTemporaryDirectory(keptID, uuid.New())
	require.NoError(t, err)

	server.startWorker(convertFake)

	waitUntil(t, func() bool { return len(server.listStoredFiles()) == 1 })
	assert.FileExists(t, files.SourcePath(keptID))
	assert.NoDirExists(t, staleDirectory)
	assert.DirExists(t, activeDirectory)
}

func TestCleanupOfAnotherDatabaseKeepsFiles(t *testing.T) {
	server := startServer(t)
	server.signIn(adaEmail).storeFile("part.stl", validSTL)
	server.executeSQL(`DELETE FROM users; UPDATE installation SET id = gen_random_uuid()`)

	require.NoError(t, server.openApplication().Models.RemoveOrphanedFiles(t.Context()))

	assert.Len(t, server.listStoredFiles(), 1)
}
