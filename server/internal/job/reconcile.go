package job

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"cutaway/server/internal/database"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/model"
	"cutaway/server/internal/queue"
)

const (
	// maxLostRuns stops a file that takes its worker down from doing so to every worker in turn.
	maxLostRuns = 3
	// enqueueBatchSize bounds one EnqueueQueued. Later jobs reach the front of the queue as earlier ones finish.
	enqueueBatchSize = 1000
)

const selectQueuedTasks = `SELECT jobs.id, enqueue_count FROM jobs JOIN models ON models.id = model_id WHERE status = 'queued' `

// EnqueueQueued gives a task to each queued job that has none, because Redis lost it or a process died between
// committing the job and enqueueing it.
func (s *Service) EnqueueQueued(ctx context.Context) error {
	tasks, err := database.SelectAll[queue.Task](ctx, s.Pool, selectQueuedTasks+`ORDER BY updated_at LIMIT $1`, enqueueBatchSize)
	if err != nil {
		return fmt.Errorf("select queued jobs: %w", err)
	}
	for _, task := range tasks {
		if err := s.Queue.Enqueue(ctx, task); err != nil {
			return err
		}
	}
	return nil
}

// RecoverLostRuns ends each run whose last heartbeat is older than heartbeatTimeout. Its job is queued again, or fails
// with a refund after maxLostRuns. Neither uses one of the user's attempts.
func (s *Service) RecoverLostRuns(ctx context.Context, heartbeatTimeout time.Duration) error {
	runs, err := database.SelectAll[Run](ctx, s.Pool, selectRuns+`AND heartbeat_at < now() - $1::interval`, heartbeatTimeout)
	if err != nil {
		return fmt.Errorf("select lost runs: %w", err)
	}
	for _, run := range runs {
		err := s.endRun(ctx, run, func(tx pgx.Tx, current model.Model) error { return recordLostRun(ctx, tx, current) })
		if errors.Is(err, ErrRunRevoked) {
			continue
		}
		if err != nil {
			return err
		}
		s.Logger.Warn("run lost its worker", "modelId", run.ModelID, "runId", run.RunID)
		if err := s.Files.RemoveTemporaryDirectory(run.ModelID, run.RunID); err != nil {
			return fmt.Errorf("remove directory of lost run %s: %w", run.RunID, err)
		}
	}
	return nil
}

func recordLostRun(ctx context.Context, tx pgx.Tx, current model.Model) error {
	var lostRunCount int
	err := tx.QueryRow(ctx, `UPDATE jobs SET lost_run_count = lost_run_count + 1 WHERE model_id = $1 RETURNING lost_run_count`,
		current.ID).Scan(&lostRunCount)
	if err != nil {
		return fmt.Errorf("count lost run: %w", err)
	}
	if lostRunCount < maxLostRuns {
		return markQueued(ctx, tx, current.ID)
	}
	if _, err := tx.Exec(ctx, `UPDATE jobs SET attempt = attempt - 1 WHERE model_id = $1`, current.ID); err != nil {
		return fmt.Errorf("restore attempt: %w", err)
	}
	return markFailed(ctx, tx, current, model.Failure{Code: failure.WorkerLost})
}
