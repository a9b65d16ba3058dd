// Package queue delivers job and mail IDs to workers through asynq on Redis.
//
// PostgreSQL is the record of what has to run. A task is only a notification: it may be lost or delivered twice, and
// asynq never retries it, because the reconciler enqueues unfinished work again from SQL.
package queue

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"cutaway/server/internal/config"
)

// taskTimeout exceeds every handler's own timeout, because asynq abandons a timed-out handler without waiting for it.
const taskTimeout = config.MaxConversionTimeout + time.Hour

// Queue is one named queue.
type Queue struct {
	name      string
	redis     *redis.Client
	inspector *asynq.Inspector
}

// Task identifies a row that is due for processing. EnqueueCount grows each time that the row becomes due again.
type Task struct {
	ID           uuid.UUID
	EnqueueCount int
}

// New returns the queue called name. The caller keeps ownership of redisClient.
func New(redisClient *redis.Client, name string) *Queue {
	return &Queue{
		name:      name,
		redis:     redisClient,
		inspector: asynq.NewInspectorFromRedisClient(redisClient),
	}
}

// Enqueue adds task unless it is already pending or running.
func (q *Queue) Enqueue(ctx context.Context, task Task) error {
	taskID := fmt.Sprintf("%s:%d", task.ID, task.EnqueueCount)
	// A client registers a queue's name only once, and the inspector needs that registration. A new client for each
	// task restores it after Redis has lost its data.
	client := asynq.NewClientFromRedisClient(q.redis)
	_, err := client.EnqueueContext(ctx, asynq.NewTask(q.name, []byte(task.ID.String())),
		asynq.Queue(q.name), asynq.TaskID(taskID), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		err = q.restoreIfArchived(taskID)
	}
	if err != nil {
		return fmt.Errorf("enqueue task %s in %s: %w", taskID, q.name, err)
	}
	return nil
}

// restoreIfArchived makes an archived task pending again. asynq archives the task of a worker that died between
// dequeuing it and claiming its row, and an archived task keeps its ID.
func (q *Queue) restoreIfArchived(taskID string) error {
	info, err := q.inspector.GetTaskInfo(q.name, taskID)
	if errors.Is(err, asynq.ErrTaskNotFound) {
		return nil
	}
	if err != nil || info.State != asynq.TaskStateArchived {
		return err
	}
	return q.inspector.RunTask(q.name, taskID)
}
