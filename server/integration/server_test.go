package integration

import (
	"bytes"
	"context"
	"crypto/rand"
	"log/slog"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/dev/apiclient"
	"cutaway/server/dev/cluster"
	"cutaway/server/dev/devenv"
	"cutaway/server/dev/devserver"
	"cutaway/server/internal/bootstrap"
	"cutaway/server/internal/config"
	"cutaway/server/internal/engine"
	"cutaway/server/internal/mailer"
)

// serverSemaphore keeps parallel tests within PostgreSQL's default limit of 100 connections.
var serverSemaphore = make(chan struct{}, 8)

type testServer struct {
	*cluster.Cluster
	t           *testing.T
	application *bootstrap.Application
	log         *cluster.Log
	// anonymous has no access token.
	anonymous apiclient.Client
}

// startServer marks the test as parallel and starts an API without a worker. When the test ends, it also verifies the
// invariants of the ledger.
func startServer(t *testing.T, overrides ...config.Environment) *testServer {
	t.Parallel()
	serverSemaphore <- struct{}{}
	t.Cleanup(func() { <-serverSemaphore })

	data, err := cluster.Create(t.Context(), "test_"+strings.ToLower(rand.Text()))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, data.Close()) })
	data.Environment["DATABASE_URL"] += "&pool_max_conns=5"
	maps.Copy(data.Environment, config.Environment{
		"SHUTDOWN_TIMEOUT": "50ms", "HEARTBEAT_TIMEOUT": "5s", "RECONCILE_INTERVAL": "100ms", "CLEANUP_INTERVAL": "200ms",
	})
	for _, override := range overrides {
		maps.Copy(data.Environment, override)
	}

	server := &testServer{Cluster: data, t: t, log: &cluster.Log{}}
	server.application = server.openApplication()
	t.Cleanup(func() {
		assert.NoError(t, server.checkLedger())
		if t.Failed() {
			t.Log(server.log)
		}
	})
	server.anonymous, _ = server.startAPI(server.application)
	return server
}

func loadSettings[T config.Common | config.SMTP | config.API | config.Worker](server *testServer) T {
	settings, err := config.Load[T](server.Environment)
	require.NoError(server.t, err)
	return settings
}

// openApplication opens connections of its own, as another process would.
func (s *testServer) openApplication() *bootstrap.Application {
	sender, err := mailer.NewSMTPSender(loadSettings[config.SMTP](s))
	require.NoError(s.t, err)
	logger := slog.New(slog.NewJSONHandler(s.log, &slog.HandlerOptions{Level: slog.LevelDebug}))
	application, err := bootstrap.Open(s.t.Context(), loadSettings[config.Common](s), sender, logger)
	require.NoError(s.t, err)
	s.t.Cleanup(application.Close)
	return application
}

func (s *testServer) startAPI(application *bootstrap.Application) (client apiclient.Client, stop func()) {
	settings := loadSettings[config.API](s)
	handler, err := application.NewAPIHandler(settings)
	require.NoError(s.t, err)
	listener, err := bootstrap.Listen(s.t.Context(), settings.HTTPAddress)
	require.NoError(s.t, err)
	stop = s.runInBackground(func(ctx context.Context) error { return application.RunHTTPServer(ctx, settings, listener, handler) })
	return newValidatingClient(s.t, "http://"+listener.Addr().String()), stop
}

func (s *testServer) startWorker(convertFile engine.ConvertFunc) (stop func()) {
	settings := loadSettings[config.Worker](s)
	return s.runInBackground(func(ctx context.Context) error { return s.application.RunWorker(ctx, settings, convertFile) })
}

// startChildProcessWorker starts a worker that runs convertOrMisbehave in child processes.
func (s *testServer) startChildProcessWorker() {
	childEngine, err := bootstrap.NewEngine(loadSettings[config.Worker](s))
	require.NoError(s.t, err)
	s.startWorker(childEngine.Convert)
}

func (s *testServer) runInBackground(run func(context.Context) error) (stop func()) {
	ctx, cancel := context.WithCancel(s.t.Context())
	var running sync.WaitGroup
	running.Go(func() { assert.NoError(s.t, run(ctx)) })
	stop = func() {
		cancel()
		running.Wait()
	}
	s.t.Cleanup(stop)
	return stop
}

func (s *testServer) executeSQL(statement string, args ...any) {
	s.t.Helper()
	_, err := s.application.Pool.Exec(s.t.Context(), statement, args...)
	require.NoError(s.t, err)
}

// countRows counts the rows of a FROM clause, such as "jobs" or "models WHERE status = 'ready'".
func (s *testServer) countRows(from string) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.application.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+from).Scan(&rowCount))
	return rowCount
}

func (s *testServer) listStoredFiles() []string {
	return devserver.ListStoredFiles(s.Environment["STORAGE_DIR"], "")
}

func (s *testServer) sendWebhook(body []byte, header http.Header) error {
	request := apiclient.Request{Method: http.MethodPost, Path: "/credits/webhook", Header: header, Body: bytes.NewReader(body)}
	_, err := s.anonymous.Send(s.t.Context(), request)
	return err
}

func (s *testServer) sendSignedWebhook(body []byte) error {
	header, err := devserver.SignEvent(devenv.WebhookSecret, body, time.Now())
	if err != nil {
		return err
	}
	return s.sendWebhook(body, header)
}

func (s *testServer) payOrder(orderID uuid.UUID, credits int) error {
	return s.sendSignedWebhook(devserver.FormatPaidEvent(orderID, credits))
}
