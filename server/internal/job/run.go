package job

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"cutaway/server/internal/database"
	"cutaway/server/internal/model"
)

// The errors that tell a worker to drop a job.
var (
	ErrNotQueued  = errors.New("job is not queued")
	ErrRunRevoked = errors.New("job was deleted or given to another run")
)

// Run is one execution of a job by one worker.
type Run struct {
	model.Key
	// RunID is the fencing token: every write of a run is refused once the job has another one.
	RunID     uuid.UUID
	ModelName string
	FileName  string
	RootPath  string
}

const selectRuns = `
	SELECT owner_id, model_id, run_id, name AS model_name, file_name, root_path
	FROM jobs JOIN models ON models.id = model_id
	WHERE status = 'processing' `

// Claim moves a queued job to processing. Of several concurrent calls one succeeds and the others get ErrNotQueued.
func (s *Service) Claim(ctx context.Context, jobID uuid.UUID) (Run, error) {
	key, err := database.SelectOne[model.Key](ctx, s.Pool,
		`SELECT owner_id, model_id FROM jobs JOIN models ON models.id = model_id WHERE jobs.id = $1`, jobID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Run{}, ErrNotQueued
	}
	if err != nil {
		return Run{}, fmt.Errorf("select job %s: %w", jobID, err)
	}

	var run Run
	err = model.RunLocked(ctx, s.Pool, key, func(tx pgx.Tx, current model.Model) error {
		if current.Status != model.StatusQueued {
			return ErrNotQueued
		}
		_, err := tx.Exec(ctx, `UPDATE jobs SET run_id = gen_random_uuid(), heartbeat_at = now(), started_at = now() WHERE id = $1`, jobID)
		if err != nil {
			return fmt.Errorf("claim job %s: %w", jobID, err)
		}
		if err := model.SetStatus(ctx, tx, key.ModelID, model.StatusProcessing, nil); err != nil {
			return err
		}
		run, err = database.SelectOne[Run](ctx, tx, selectRuns+`AND jobs.id = $1`, jobID)
		return err
	})
	if errors.Is(err, model.ErrNotFound) {
		return Run{}, ErrNotQueued
	}
	return run, err
}

// RecordHeartbeat stores the run's progress and shows the reconciler that its worker is alive.
func (s *Service) RecordHeartbeat(ctx context.Context, run Run, progressPercent int) error {
	// 100 is reserved for a stored package.
	result, err := s.Pool.Exec(ctx, `
		UPDATE jobs SET heartbeat_at = now(), progress = least(greatest(progress, $3), 99)
		WHERE model_id = $1 AND run_id = $2`, run.ModelID, run.RunID, progressPercent)
	if err != nil {
		return fmt.Errorf("record heartbeat: %w", err)
	}
	if result.RowsAffected() == 0 {
		return ErrRunRevoked
	}
	return nil
}

// Release returns the job of an interrupted run to the queue, at no cost to the user.
func (s *Service) Release(ctx context.Context, run Run) error {
	err := s.endRun(ctx, run, func(tx pgx.Tx, _ model.Model) error { return markQueued(ctx, tx, run.ModelID) })
	if err != nil {
		return err
	}
	s.notifyWorkers(ctx, run.ModelID)
	return nil
}

// endRun revokes the run's fencing token and calls transition in the same transaction, so a run ends exactly once.
func (s *Service) endRun(ctx context.Context, run Run, transition func(tx pgx.Tx, current model.Model) error) error {
	err := model.RunLocked(ctx, s.Pool, run.Key, func(tx pgx.Tx, current model.Model) error {
		result, err := tx.Exec(ctx, `UPDATE jobs SET run_id = NULL, finished_at = now() WHERE model_id = $1 AND run_id = $2`,
			run.ModelID, run.RunID)
		if err != nil {
			return fmt.Errorf("end run %s: %w", run.RunID, err)
		}
		if result.RowsAffected() == 0 {
			return ErrRunRevoked
		}
		return transition(tx, current)
	})
	if errors.Is(err, model.ErrNotFound) {
		return ErrRunRevoked
	}
	return err
}
