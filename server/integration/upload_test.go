package integration

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
	"cutaway/server/dev/apiclient"
)

const megabyte = 1 << 20

func (u testUser) confirmUploadWithKey(fileName, idempotencyKey string) (api.CreatedModel, error) {
	return apiclient.Call[api.CreatedModel](u.t.Context(), u.Client, apiclient.Request{
		Method: http.MethodPost,
		Path:   "/models",
		Header: http.Header{"Idempotency-Key": {idempotencyKey}},
		JSON:   api.CreateModelRequest{FileName: fileName, SourceSizeBytes: 100},
	})
}

// startSlowUpload sends the first byte of a PUT and returns once the server is writing to disk.
func (u testUser) startSlowUpload(modelID uuid.UUID) (body *io.PipeWriter, result <-chan error) {
	reader, writer := io.Pipe()
	uploadErr := make(chan error, 1)
	go func() { uploadErr <- u.PutSource(u.t.Context(), modelID, reader, -1) }()
	_, err := writer.Write([]byte{0})
	require.NoError(u.t, err)
	waitUntil(u.t, func() bool { return len(u.server.listStoredFiles()) == 1 })
	return writer, uploadErr
}

func TestConfirmingUploadReservesItsCost(t *testing.T) {
	user := startServer(t).signIn(adaEmail)

	actual := user.confirmUpload("Front suspension.STL", 120*megabyte)

	assert.Equal(t, "Front suspension", actual.Name)
	assert.Equal(t, "stl", actual.SourceFormat)
	assert.Equal(t, api.ModelStatusUploading, actual.Status)
	assert.Equal(t, 3, actual.CreditCost)
	assert.Zero(t, actual.CreditsCharged)
	assert.Equal(t, []int{5, -3}, user.listAmounts())
}

func TestUploadURLIsOnPublicURL(t *testing.T) {
	actual, err := startServer(t).signIn(adaEmail).confirmUploadWithKey("part.stl", "key")

	require.NoError(t, err)
	assert.Equal(t, "https://api.cutaway.test/models/"+actual.Model.ID.String()+"/source", actual.UploadURL)
}

func TestUnacceptableFileCreatesNothing(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)

	requireRefusal(t, discardResult(user.CreateModel(t.Context(), "notes.txt", 100)), 400, "FORMAT_NOT_SUPPORTED")
	requireRefusal(t, discardResult(user.CreateModel(t.Context(), "stl", 100)), 400, "FORMAT_NOT_SUPPORTED")
	requireRefusal(t, discardResult(user.CreateModel(t.Context(), "part.stl", 0)), 400, "FILE_EMPTY")
	requireRefusal(t, discardResult(user.CreateModel(t.Context(), "part.stl", 500*megabyte+1)), 400, "FILE_TOO_LARGE")
	requireRefusal(t, discardResult(user.CreateModel(t.Context(), "part.stl", 500*megabyte)), 402, "INSUFFICIENT_CREDITS")

	assert.Zero(t, server.countRows("models"))
	assert.Equal(t, []int{5}, user.listAmounts())
}

func TestTooManyFailedFilesBlockUploads(t *testing.T) {
	server := startServer(t)
	server.startChildProcessWorker()
	user := server.signIn(adaEmail)
	for range 5 {
		requireFailed(t, "FILE_CORRUPT", user.convertFile("part.stl", []byte("not a model")))
	}
	server.executeSQL(`UPDATE models SET source_size_bytes = $1`, 500*megabyte)

	requireRefusal(t, discardResult(user.CreateModel(t.Context(), "part.stl", 100)), 400, "FAILED_STORAGE_FULL")
}

func TestModelNameIsDerivedFromFileName(t *testing.T) {
	user := startServer(t).signIn(adaEmail)
	for fileName, expected := range map[string]string{
		"Gehäuse v2.1.stl":                "Gehäuse v2.1",
		".stl":                            ".stl",
		"null\x00byte.stl":                "null byte",
		strings.Repeat("é", 200) + ".stl": strings.Repeat("é", 120),
	} {
		assert.Equal(t, expected, user.confirmUpload(fileName, 100).Name)
	}
}

func TestFiftyConcurrentConfirmationsSpendExactlyFiveCredits(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)

	actual := countConcurrentResults(50, func() error { return discardResult(user.CreateModel(t.Context(), "part.stl", 100)) })

	assert.Equal(t, map[string]int{"OK": 5, "INSUFFICIENT_CREDITS": 45}, actual)
	assert.Equal(t, 5, server.countRows("models"))
	assert.Zero(t, user.getBalance())
}

func TestRepeatedConfirmationHasOneEffect(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)

	actual := countConcurrentResults(10, func() error { return discardResult(user.confirmUploadWithKey("part.stl", "key")) })

	assert.Equal(t, map[string]int{"OK": 10}, actual)
	assert.Equal(t, 1, server.countRows("models"))
	assert.Equal(t, []int{5, -1}, user.listAmounts())
}

func TestIdempotencyKeyCannotNameAnotherFile(t *testing.T) {
	user := startServer(t).signIn(adaEmail)
	require.NoError(t, discardResult(user.confirmUploadWithKey("first.stl", "key")))

	requireRefusal(t, discardResult(user.confirmUploadWithKey("second.stl", "key")), 409, "IDEMPOTENCY_KEY_REUSED")
}

func TestIdempotencyKeyIsScopedToUser(t *testing.T) {
	server := startServer(t)

	require.NoError(t, discardResult(server.signIn(adaEmail).confirmUploadWithKey("part.stl", "key")))
	require.NoError(t, discardResult(server.signIn(graceEmail).confirmUploadWithKey("part.stl", "key")))

	assert.Equal(t, 2, server.countRows("models"))
}

func TestRepeatedPutStoresOneFile(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", len(validSTL)).ID

	actual := countConcurrentResults(10, func() error { return user.PutSource(t.Context(), modelID, bytes.NewReader(validSTL), 0) })

	assert.Equal(t, map[string]int{"OK": 10}, actual)
	assert.Len(t, server.listStoredFiles(), 1)
	assert.Equal(t, []int{5, -1}, user.listAmounts())
}

func TestPutDoesNotReplaceStoredFile(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", []byte("first"))

	require.NoError(t, user.PutSource(t.Context(), modelID, strings.NewReader("other"), 5))

	actual, err := os.ReadFile(server.application.Files.SourcePath(modelID))
	require.NoError(t, err)
	assert.Equal(t, "first", string(actual))
}

func TestBodyOfWrongLengthLeavesNothingOnDisk(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", 100).ID

	for _, bodyLength := range []int64{0, 99, 101} {
		for _, contentLength := range []int64{bodyLength, -1} {
			err := user.PutSource(t.Context(), modelID, bytes.NewReader(make([]byte, bodyLength)), contentLength)

			requireRefusal(t, err, 400, "UPLOAD_SIZE_MISMATCH")
			assert.Empty(t, server.listStoredFiles())
		}
	}
}

func TestWrongContentLengthIsRefusedBeforeBodyIsSent(t *testing.T) {
	user := startServer(t).signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", 100).ID
	blockedBody, bodyWriter := io.Pipe()
	defer bodyWriter.Close()

	requireRefusal(t, user.PutSource(t.Context(), modelID, blockedBody, 400*megabyte), 400, "UPLOAD_SIZE_MISMATCH")
}

func TestDroppedUploadCanBeRepeatedWithoutSecondCharge(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", len(validSTL)).ID
	body, result := user.startSlowUpload(modelID)

	body.CloseWithError(errors.New("connection lost"))
	require.Error(t, <-result)
	waitUntil(t, func() bool { return len(server.listStoredFiles()) == 0 })

	assert.NoError(t, user.PutSource(t.Context(), modelID, bytes.NewReader(validSTL), 0))
	assert.Equal(t, []int{5, -1}, user.listAmounts())
}

func TestSlowUploadOutlastsRequestTimeout(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", 41).ID
	server.Environment["HTTP_TIMEOUT"] = "3s"
	client, _ := server.startAPI(server.application)
	user.BaseURL = client.BaseURL
	body, result := user.startSlowUpload(modelID)

	for range 40 {
		time.Sleep(100 * time.Millisecond)
		require.NoError(t, discardResult(body.Write([]byte{0})))
	}
	body.Close()

	assert.NoError(t, <-result)
}

func TestStalledUploadIsDiscarded(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", 100).ID
	server.Environment["HTTP_TIMEOUT"] = "2s"
	client, _ := server.startAPI(server.application)
	user.BaseURL = client.BaseURL

	body, result := user.startSlowUpload(modelID)

	waitUntil(t, func() bool { return len(server.listStoredFiles()) == 0 })
	body.Close()
	assert.Error(t, <-result)
}

func TestShutdownLetsUploadFinish(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", 2).ID
	server.Environment["SHUTDOWN_TIMEOUT"] = "1m"
	client, stopAPI := server.startAPI(server.openApplication())
	user.BaseURL = client.BaseURL
	body, result := user.startSlowUpload(modelID)

	go stopAPI()
	waitUntil(t, func() bool { return user.sendRequest(http.MethodGet, "/healthz") != nil })
	require.NoError(t, discardResult(body.Write([]byte{0})))
	body.Close()

	assert.NoError(t, <-result)
}

func TestCancelDuringUploadRefundsAndLeavesNoFile(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", 2).ID
	body, result := user.startSlowUpload(modelID)

	require.NoError(t, user.DeleteModel(t.Context(), modelID))
	require.NoError(t, discardResult(body.Write([]byte{0})))
	body.Close()

	requireRefusal(t, <-result, 404, "NOT_FOUND")
	assert.Empty(t, server.listStoredFiles())
	assert.Equal(t, []int{5, -1, 1}, user.listAmounts())
}

func TestUploadReportsStorageFailure(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", len(validSTL)).ID
	modelDirectory := filepath.Dir(server.application.Files.SourcePath(modelID))
	require.NoError(t, os.WriteFile(modelDirectory, []byte("a file where the directory belongs"), 0o600))

	refusal := requireRefusal(t, user.PutSource(t.Context(), modelID, bytes.NewReader(validSTL), 0), 503, "STORAGE_FAILED")

	assert.NotContains(t, string(refusal.Body), modelDirectory)
	requireRefusal(t, discardResult(user.StartJob(t.Context(), modelID)), 409, "UPLOAD_INCOMPLETE")
}
