package integration

import (
	"testing"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
	"cutaway/server/internal/config"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/job"
)

// claimAndAbandon leaves the job as a worker does that dies right after claiming it, and recovers it.
func (s *testServer) claimAndAbandon(modelID uuid.UUID) job.Run {
	s.t.Helper()
	var jobID uuid.UUID
	require.NoError(s.t, s.application.Pool.QueryRow(s.t.Context(), `SELECT id FROM jobs WHERE model_id = $1`, modelID).Scan(&jobID))
	run, err := s.application.Jobs.Claim(s.t.Context(), jobID)
	require.NoError(s.t, err)
	require.NoError(s.t, s.application.Jobs.RecoverLostRuns(s.t.Context(), 0))
	return run
}

func TestQueuedJobSurvivesEmptiedRedis(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)

	require.NoError(t, server.DeleteRedisKeys(t.Context()))
	server.startWorker(convertFake)

	assert.Equal(t, api.ModelStatusReady, user.waitUntilFinished(modelID).Status)
	assert.Equal(t, []int{5, -1}, user.listAmounts())
}

func TestRunningJobSurvivesEmptiedRedis(t *testing.T) {
	server := startServer(t)
	converter := newBlockingConverter()
	server.startWorker(converter.convertFile)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)
	<-converter.started

	require.NoError(t, server.DeleteRedisKeys(t.Context()))
	waitUntil(t, func() bool { return user.getModel(modelID).Progress == 40 })
	close(converter.released)

	assert.Equal(t, []string{"uploading", "queued", "processing", "ready"}, listStatuses(user.waitUntilFinished(modelID)))
}

func TestJobCommittedButNeverEnqueuedRuns(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	applicationWithoutRedis := server.openApplication()
	require.NoError(t, applicationWithoutRedis.Redis.Close())
	client, _ := server.startAPI(applicationWithoutRedis)
	user.BaseURL = client.BaseURL

	assert.Equal(t, api.ModelStatusReady, user.convertFile("part.stl", validSTL).Status)
	assert.Equal(t, []int{5, -1}, user.listAmounts())
}

func TestJobWithArchivedTaskRuns(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)
	inspector := asynq.NewInspectorFromRedisClient(server.application.Redis)
	archivedCount, err := inspector.ArchiveAllPendingTasks(server.Environment["REDIS_NAMESPACE"] + ":conversions")
	require.NoError(t, err)
	require.Equal(t, 1, archivedCount)

	server.startWorker(convertFake)

	assert.Equal(t, api.ModelStatusReady, user.waitUntilFinished(modelID).Status)
}

func TestThirdLostRunFailsWithOneRefundAndUsesNoAttempt(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)

	for range 3 {
		server.claimAndAbandon(modelID)
	}

	actual := user.getModel(modelID)
	requireFailed(t, "WORKER_LOST", actual)
	assert.Zero(t, actual.Attempt)
	assert.Equal(t, []int{5, -1, 1}, user.listAmounts())
}

func TestLostRunCannotChangeItsSuccessor(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)
	lostRun := server.claimAndAbandon(modelID)
	converter := newBlockingConverter()
	server.startWorker(converter.convertFile)
	<-converter.started
	jobs := server.application.Jobs

	assert.ErrorIs(t, jobs.RecordHeartbeat(t.Context(), lostRun, 90), job.ErrRunRevoked)
	assert.ErrorIs(t, jobs.Fail(t.Context(), lostRun, failure.New(failure.FileCorrupt, "late result")), job.ErrRunRevoked)
	assert.ErrorIs(t, jobs.Release(t.Context(), lostRun), job.ErrRunRevoked)

	assert.Equal(t, api.ModelStatusProcessing, user.getModel(modelID).Status)
	assert.Equal(t, []int{5, -1}, user.listAmounts())
}

func TestShutdownReturnsUnfinishedJobToQueue(t *testing.T) {
	server := startServer(t)
	converter := newBlockingConverter()
	stopWorker := server.startWorker(converter.convertFile)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)
	<-converter.started

	stopWorker()

	actual := user.getModel(modelID)
	assert.Equal(t, api.ModelStatusQueued, actual.Status)
	assert.Equal(t, 1, actual.Attempt)
	assert.Len(t, server.listStoredFiles(), 1)
}

func TestShutdownWaitsForJobThatFinishesInTime(t *testing.T) {
	server := startServer(t, config.Environment{"SHUTDOWN_TIMEOUT": "1m"})
	converter := newBlockingConverter()
	stopWorker := server.startWorker(converter.convertFile)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)
	<-converter.started

	go stopWorker()
	waitUntil(t, func() bool { return user.getModel(modelID).Progress == 40 })
	close(converter.released)

	assert.Equal(t, api.ModelStatusReady, user.waitUntilFinished(modelID).Status)
}
