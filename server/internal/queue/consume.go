package queue

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

// pollInterval is the mean delay between two checks of an empty queue.
const pollInterval = 100 * time.Millisecond

// Consumer describes how the tasks of a queue are processed.
type Consumer struct {
	// Handle processes the row with the given ID. Its error is logged.
	Handle      func(ctx context.Context, id uuid.UUID) error
	Concurrency int
	// ShutdownTimeout is how long running handlers may continue before their context is cancelled.
	ShutdownTimeout time.Duration
	Logger          *slog.Logger
}

// Consume processes tasks until ctx is cancelled, and returns once every handler has returned.
func (q *Queue) Consume(ctx context.Context, consumer Consumer) error {
	logger := consumer.Logger.With("queue", q.name)
	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Queues:            map[string]int{q.name: 1},
		Concurrency:       consumer.Concurrency,
		TaskCheckInterval: pollInterval,
		ShutdownTimeout:   consumer.ShutdownTimeout,
		Logger:            asynqLogger{logger},
		LogLevel:          asynq.WarnLevel,
	})

	// Server.Shutdown cancels the handlers that outlast its timeout, but does not wait for them. Each handler holds a
	// read lock, so acquiring the write lock does.
	var handlers sync.RWMutex
	err := server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		handlers.RLock()
		defer handlers.RUnlock()
		id, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("parse task payload: %w", err)
		}
		if err := consumer.Handle(ctx, id); err != nil {
			logger.Error("task failed", "id", id, "error", err)
		}
		return nil
	}))
	if err != nil {
		return fmt.Errorf("start consumer of %s: %w", q.name, err)
	}

	<-ctx.Done()
	server.Shutdown()
	handlers.Lock()
	defer handlers.Unlock()
	return nil
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
