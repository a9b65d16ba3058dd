package integration

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
	"cutaway/server/dev/apiclient"
	"cutaway/server/internal/config"
)

func (u testUser) retryUntilFinished(modelID uuid.UUID) api.Model {
	u.t.Helper()
	require.NoError(u.t, discardResult(u.RetryJob(u.t.Context(), modelID)))
	return u.waitUntilFinished(modelID)
}

func TestReadyJobChargesItsReservation(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)

	actual := user.convertFile("part.stl", validSTL)

	assert.Equal(t, []string{"uploading", "queued", "processing", "ready"}, listStatuses(actual))
	assert.Equal(t, 1, actual.CreditsCharged)
	assert.Equal(t, []int{5, -1}, user.listAmounts())
}

func TestJobStartsWithoutReconciler(t *testing.T) {
	server := startServer(t, config.Environment{"RECONCILE_INTERVAL": "1h"})
	server.startWorker(convertFake)

	assert.Equal(t, api.ModelStatusReady, server.signIn(adaEmail).convertFile("part.stl", validSTL).Status)
}

func TestReadyModelDescribesItsPackage(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)

	actual := server.signIn(adaEmail).convertFile("part.stl", validSTL)

	assert.Equal(t, "dxf", actual.SourceFormat)
	assert.EqualValues(t, "2d", actual.Dimension)
	assert.Equal(t, 100, actual.Progress)
	assert.Equal(t, "fake-package", *actual.PackageID)
	assert.Equal(t, 2, *actual.SheetCount)
	assert.EqualValues(t, len(fakePackage), *actual.ProcessedSizeBytes)
	assert.Equal(t, []api.Warning{{Code: "FILE_MISSING", Detail: "“title\x00block.dwg” is missing."}}, actual.Warnings)
}

func TestFailedJobIsRefunded(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)

	actual := user.convertFile("corrupt.stl", validSTL)

	requireFailed(t, "FILE_CORRUPT", actual)
	assert.Zero(t, actual.CreditsCharged)
	assert.Equal(t, []int{5, -1, 1}, user.listAmounts())
}

func TestFailureDetailStaysOutOfAnswer(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	failed := user.convertFile("corrupt.stl", validSTL)

	actual := user.downloadFile(apiclient.FormatModelPath(failed.ID), nil)

	assert.NotContains(t, string(actual.Body), "technical detail")
}

func TestProgressIsVisibleWhileProcessing(t *testing.T) {
	server := startServer(t)
	server.startWorker(newBlockingConverter().convertFile)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)

	waitUntil(t, func() bool { return user.getModel(modelID).Progress == 40 })

	assert.Equal(t, api.ModelStatusProcessing, user.getModel(modelID).Status)
}

func TestJobNeedsUploadedFile(t *testing.T) {
	user := startServer(t).signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", 100).ID

	requireRefusal(t, discardResult(user.StartJob(t.Context(), modelID)), 409, "UPLOAD_INCOMPLETE")
	requireRefusal(t, discardResult(user.RetryJob(t.Context(), modelID)), 409, "UPLOAD_INCOMPLETE")
}

func TestRepeatedJobStartHasOneEffect(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	modelID := user.storeFile("corrupt.stl", validSTL)

	results := countConcurrentResults(10, func() error { return discardResult(user.StartJob(t.Context(), modelID)) })
	user.waitUntilFinished(modelID)
	actual, err := user.StartJob(t.Context(), modelID)

	require.NoError(t, err)
	assert.Equal(t, map[string]int{"OK": 10}, results)
	assert.Equal(t, []string{"uploading", "queued", "processing", "failed"}, listStatuses(actual))
}

func TestRepeatedRetryHasOneEffect(t *testing.T) {
	server := startServer(t)
	stopWorker := server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	modelID := user.convertFile("corrupt.stl", validSTL).ID
	stopWorker()

	results := countConcurrentResults(10, func() error { return discardResult(user.RetryJob(t.Context(), modelID)) })

	actual := user.getModel(modelID)
	assert.Equal(t, map[string]int{"OK": 10}, results)
	assert.Equal(t, 2, actual.Attempt)
	assert.Nil(t, actual.ErrorCode)
	assert.Equal(t, []int{5, -1, 1, -1}, user.listAmounts())
}

func TestRetryRepeatedAfterItsFailureHasNoEffect(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	modelID := user.convertFile("corrupt.stl", validSTL).ID
	retry := apiclient.Request{
		Method: http.MethodPost, Path: apiclient.FormatModelPath(modelID) + "/retry", Header: http.Header{"Idempotency-Key": {"key"}},
	}
	require.NoError(t, discardResult(user.Send(t.Context(), retry)))
	expected := user.waitUntilFinished(modelID)

	actual, err := apiclient.Call[api.Model](t.Context(), user.Client, retry)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestJobHasThreeAttempts(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	modelID := user.convertFile("corrupt.stl", validSTL).ID

	assert.Equal(t, 2, user.retryUntilFinished(modelID).Attempt)
	assert.Equal(t, 3, user.retryUntilFinished(modelID).Attempt)

	requireRefusal(t, discardResult(user.RetryJob(t.Context(), modelID)), 409, "ATTEMPTS_EXHAUSTED")
	assert.Equal(t, []int{5, -1, 1, -1, 1, -1, 1}, user.listAmounts())
}

func TestRetryWithoutCreditsUsesNoAttempt(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	expected := user.convertFile("corrupt.stl", validSTL)
	user.confirmUpload("five credits.stl", 250*megabyte)

	requireRefusal(t, discardResult(user.RetryJob(t.Context(), expected.ID)), 402, "INSUFFICIENT_CREDITS")

	assert.Equal(t, expected, user.getModel(expected.ID))
}

func TestTwoWorkersRunEachJobOnce(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	user.buyCredits(20)
	var modelIDs []uuid.UUID
	for range 20 {
		modelIDs = append(modelIDs, user.queueFile("part.stl", validSTL))
	}
	converter := newBlockingConverter()
	close(converter.released)

	server.startWorker(converter.convertFile)
	server.startWorker(converter.convertFile)

	for _, modelID := range modelIDs {
		assert.Equal(t, api.ModelStatusReady, user.waitUntilFinished(modelID).Status)
	}
	assert.Len(t, converter.started, 20)
}
