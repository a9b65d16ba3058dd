// Package job is the state machine of a conversion: queued, processing, then ready or failed. Each transition is one
// SQL transaction together with its credit change and its mail.
package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"cutaway/server/internal/credit"
	"cutaway/server/internal/database"
	"cutaway/server/internal/filestore"
	"cutaway/server/internal/model"
	"cutaway/server/internal/queue"
)

const (
	// MaxAttempts counts the first conversion and its retries.
	MaxAttempts = 3

	enqueueTimeout = 2 * time.Second
)

// The errors of starting and retrying a job.
var (
	ErrUploadIncomplete  = errors.New("source file has not been uploaded")
	ErrAttemptsExhausted = errors.New("all attempts are used")
	ErrRootPathInvalid   = errors.New("rootPath is not one of the model's rootCandidates")
)

// Service implements the transitions of jobs.
type Service struct {
	Pool   *pgxpool.Pool
	Queue  *queue.Queue
	Files  *filestore.Store
	Logger *slog.Logger
}

// RetryOptions are the optional inputs of Retry.
type RetryOptions struct {
	// RootPath is the user's choice among the root candidates of a ZIP. Such a retry uses no attempt.
	RootPath       *string
	IdempotencyKey *string
}

// GetMaxAttempts returns the number of attempts that a model has in all. A refused archive has no further one.
func GetMaxAttempts(current model.Model) int {
	if current.Failure != nil && isRefusedArchive(current.Failure.Code) {
		return current.Attempt
	}
	return MaxAttempts
}

// Start queues the first attempt at an uploaded model. A model that already has a job is returned unchanged.
func (s *Service) Start(ctx context.Context, key model.Key) (model.Model, error) {
	err := model.RunLocked(ctx, s.Pool, key, func(tx pgx.Tx, current model.Model) error {
		if current.Status != model.StatusUploading {
			return nil
		}
		if !current.SourceStored {
			return ErrUploadIncomplete
		}
		if _, err := tx.Exec(ctx, `INSERT INTO jobs (model_id) VALUES ($1)`, key.ModelID); err != nil {
			return fmt.Errorf("insert job: %w", err)
		}
		return markQueued(ctx, tx, key.ModelID)
	})
	if err != nil {
		return model.Model{}, err
	}
	defer s.notifyWorkers(ctx, key.ModelID)
	return model.Get(ctx, s.Pool, key)
}

// Retry queues a failed model again and reserves its cost again. A model that is queued, processing or ready is
// returned unchanged.
func (s *Service) Retry(ctx context.Context, key model.Key, options RetryOptions) (model.Model, error) {
	err := model.RunLocked(ctx, s.Pool, key, func(tx pgx.Tx, current model.Model) error {
		switch current.Status {
		case model.StatusUploading:
			return ErrUploadIncomplete
		case model.StatusFailed:
			return retryFailed(ctx, tx, current, options)
		default:
			return nil
		}
	})
	if err != nil {
		return model.Model{}, err
	}
	defer s.notifyWorkers(ctx, key.ModelID)
	return model.Get(ctx, s.Pool, key)
}

func retryFailed(ctx context.Context, tx pgx.Tx, failed model.Model, options RetryOptions) error {
	var retryKeys []string
	if err := tx.QueryRow(ctx, `SELECT retry_keys FROM jobs WHERE model_id = $1`, failed.ID).Scan(&retryKeys); err != nil {
		return fmt.Errorf("select retry keys: %w", err)
	}
	if options.IdempotencyKey != nil {
		if slices.Contains(retryKeys, *options.IdempotencyKey) {
			return nil
		}
		retryKeys = append(retryKeys, *options.IdempotencyKey)
	}

	attempt := failed.Attempt + 1
	if options.RootPath != nil {
		if !slices.Contains(failed.Failure.RootCandidates, *options.RootPath) {
			return ErrRootPathInvalid
		}
		attempt = failed.Attempt
	}
	if attempt > GetMaxAttempts(failed) {
		return ErrAttemptsExhausted
	}

	if err := credit.Reserve(ctx, tx, failed.OwnerID, failed.ID, failed.CreditCost); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		UPDATE jobs SET attempt = $2, retry_keys = $3, root_path = coalesce($4, root_path), lost_run_count = 0
		WHERE model_id = $1`, failed.ID, attempt, retryKeys, options.RootPath)
	if err != nil {
		return fmt.Errorf("record attempt %d: %w", attempt, err)
	}
	return markQueued(ctx, tx, failed.ID)
}

func markQueued(ctx context.Context, tx pgx.Tx, modelID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE jobs
		SET enqueue_count = enqueue_count + 1, progress = 0, run_id = NULL, started_at = NULL, finished_at = NULL
		WHERE model_id = $1`, modelID)
	if err != nil {
		return fmt.Errorf("queue job of model %s: %w", modelID, err)
	}
	return model.SetStatus(ctx, tx, modelID, model.StatusQueued, nil)
}

// notifyWorkers enqueues the task of a committed job. An error only delays the job until the next EnqueueQueued.
func (s *Service) notifyWorkers(ctx context.Context, modelID uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	task, err := database.SelectOne[queue.Task](ctx, s.Pool, selectQueuedTasks+`AND model_id = $1`, modelID)
	if err == nil {
		err = s.Queue.Enqueue(ctx, task)
	}
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		s.Logger.Warn("enqueue deferred to the reconciler", "modelId", modelID, "error", err)
	}
}
