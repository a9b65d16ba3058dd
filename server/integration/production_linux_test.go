package integration

import (
	"context"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/prometheus/procfs"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
	"cutaway/server/dev/cluster"
	"cutaway/server/dev/devserver"
	"cutaway/server/internal/config"
)

var buildBinary = sync.OnceValues(func() (string, error) { return cluster.BuildBinary(context.Background(), binaryDirectory) })

// startProcess runs `cutaway api` or `cutaway worker` on the data of the test.
func (s *testServer) startProcess(command string) (*cluster.Process, error) {
	s.t.Helper()
	executable, err := buildBinary()
	require.NoError(s.t, err)
	process, err := s.StartProcess(executable, command)
	if err == nil {
		s.t.Cleanup(process.Kill)
	}
	return process, err
}

// startHangingWorkerProcess starts a production worker whose occt-draw never exits.
func (s *testServer) startHangingWorkerProcess() (worker *cluster.Process, isConverterRunning func() bool) {
	s.t.Helper()
	scriptPath := filepath.Join(s.t.TempDir(), "occt-draw")
	require.NoError(s.t, os.WriteFile(scriptPath, []byte("#!/bin/sh\nwhile true; do sleep 1; done\n"), 0o700))
	s.Environment["PATH"] = filepath.Dir(scriptPath) + ":" + s.Environment["PATH"]
	worker, err := s.startProcess("worker")
	require.NoError(s.t, err)

	return worker, func() bool {
		processes, err := procfs.AllProcs()
		require.NoError(s.t, err)
		return slices.ContainsFunc(processes, func(process procfs.Proc) bool {
			arguments, _ := process.CmdLine()
			return len(arguments) > 1 && arguments[1] == scriptPath
		})
	}
}

func readSample(t *testing.T, fileName string) []byte {
	content, err := os.ReadFile(filepath.Join("../dev/samples", fileName))
	require.NoError(t, err)
	return content
}

func TestSeparateAPIAndConfinedWorkerConvertSamples(t *testing.T) {
	server := startServer(t, config.Environment{"ADAPTERS_DIR": "../adapters", "HEARTBEAT_TIMEOUT": "30s"})
	apiProcess, err := server.startProcess("api")
	require.NoError(t, err)
	worker, err := server.startProcess("worker")
	require.NoError(t, err)
	server.anonymous.BaseURL = apiProcess.BaseURL
	user := server.signIn(adaEmail)
	user.buyCredits(20)

	for _, fileName := range devserver.ListSampleFileNames() {
		actual := user.convertFile(fileName, readSample(t, fileName))

		require.Equal(t, api.ModelStatusReady, actual.Status, "%s: %s", fileName, worker.Log)
		assert.NotNil(t, actual.ThumbnailPath, fileName)
	}
}

func TestTruncatedSTEPFailsWithRefund(t *testing.T) {
	server := startServer(t)
	require.NoError(t, discardResult(server.startProcess("worker")))
	user := server.signIn(adaEmail)
	content := readSample(t, "gearbox.step")

	requireFailed(t, "FILE_CORRUPT", user.convertFile("gearbox.step", content[:len(content)/2]))

	assert.Equal(t, []int{5, -1, 1}, user.listAmounts())
}

func TestJobOfKilledWorkerEndsReady(t *testing.T) {
	server := startServer(t)
	worker, isConverterRunning := server.startHangingWorkerProcess()
	user := server.signIn(adaEmail)
	modelID := user.queueFile("gearbox.step", readSample(t, "gearbox.step"))
	waitUntil(t, isConverterRunning)

	worker.Kill()
	server.startWorker(convertFake)

	actual := user.waitUntilFinished(modelID)
	assert.Equal(t, []string{"uploading", "queued", "processing", "queued", "processing", "ready"}, listStatuses(actual))
	assert.Equal(t, 1, actual.Attempt)
	assert.Equal(t, []int{5, -1}, user.listAmounts())
	assert.Len(t, server.listStoredFiles(), 2)
	assert.False(t, isConverterRunning())
}

func TestTerminatedWorkerStopsConverterAndQueuesJob(t *testing.T) {
	server := startServer(t)
	worker, isConverterRunning := server.startHangingWorkerProcess()
	user := server.signIn(adaEmail)
	modelID := user.queueFile("gearbox.step", readSample(t, "gearbox.step"))
	waitUntil(t, isConverterRunning)

	require.NoError(t, worker.Stop(syscall.SIGTERM))

	assert.Equal(t, api.ModelStatusQueued, user.getModel(modelID).Status)
	waitUntil(t, func() bool { return !isConverterRunning() })
}

// systemd's default KillMode sends SIGTERM to every process of a service.
func TestStopSignalToConvertersDoesNotFailJob(t *testing.T) {
	server := startServer(t, config.Environment{"SHUTDOWN_TIMEOUT": "1m"})
	worker, isConverterRunning := server.startHangingWorkerProcess()
	user := server.signIn(adaEmail)
	modelID := user.queueFile("gearbox.step", readSample(t, "gearbox.step"))
	waitUntil(t, isConverterRunning)
	processes, err := procfs.AllProcs()
	require.NoError(t, err)

	require.NoError(t, syscall.Kill(worker.PID, syscall.SIGTERM))
	waitUntil(t, func() bool { return len(worker.Log.FindRecords("worker stopping")) == 1 })
	for _, process := range processes {
		if stat, err := process.Stat(); err == nil && stat.PPID == worker.PID {
			require.NoError(t, syscall.Kill(-process.PID, syscall.SIGTERM))
		}
	}

	actual := user.waitForStatus(modelID, api.ModelStatusQueued, api.ModelStatusFailed)
	assert.Equal(t, api.ModelStatusQueued, actual.Status)
}

func TestProgressOfConversionStagesReachesAPI(t *testing.T) {
	server := startServer(t)
	server.startHangingWorkerProcess()
	user := server.signIn(adaEmail)
	modelID := user.queueFile("gearbox.step", readSample(t, "gearbox.step"))

	waitUntil(t, func() bool { return user.getModel(modelID).Progress > 0 })

	assert.Equal(t, api.ModelStatusProcessing, user.getModel(modelID).Status)
}

func TestConverterOverMemoryLimitFails(t *testing.T) {
	verifyConverterFault(t, "fill-memory.stl", config.Environment{"CONVERSION_MEMORY_MB": "300"}, "CONVERSION_OUT_OF_MEMORY")
}

func TestWorkerRefusesToStartWithoutConfinement(t *testing.T) {
	server := startServer(t, config.Environment{"PATH": t.TempDir()})

	assert.ErrorContains(t, discardResult(server.startProcess("worker")), "cannot confine conversions")
}

func TestWorkerRefusesStorageThatConversionsCanRead(t *testing.T) {
	server := startServer(t)
	server.Environment["CONVERSION_READ_PATHS"] = server.Environment["STORAGE_DIR"]

	assert.ErrorContains(t, discardResult(server.startProcess("worker")), "inside a directory that every conversion can read")
}

func TestMissingProgramDisablesOnlyItsFormats(t *testing.T) {
	server := startServer(t, config.Environment{"PATH": t.TempDir()})
	apiProcess, err := server.startProcess("api")
	require.NoError(t, err)
	server.anonymous.BaseURL = apiProcess.BaseURL
	user := server.signIn(adaEmail)

	requireRefusal(t, discardResult(user.CreateModel(t.Context(), "part.step", 100)), 400, "FORMAT_NOT_SUPPORTED")
	assert.NoError(t, discardResult(user.CreateModel(t.Context(), "part.stl", 100)))
	assert.Contains(t, apiProcess.Log.String(), `"program":"occt-draw"`)
}

func TestProductionBinaryHasNoDevelopmentCode(t *testing.T) {
	t.Parallel()
	executable, err := buildBinary()
	require.NoError(t, err)
	content, err := os.ReadFile(executable)
	require.NoError(t, err)

	assert.False(t, strings.Contains(string(content), "cutaway/server/dev"))
	assert.False(t, strings.Contains(string(content), "cutaway.test"))
}
