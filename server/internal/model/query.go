package model

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"cutaway/server/internal/credit"
	"cutaway/server/internal/database"
)

const selectModels = `
	SELECT models.id, sequence_number, owner_id, name, file_name, source_format, source_size_bytes, source_stored,
	       dimension, status, status_history, credit_cost, failure, package, package_size_bytes, created_at, updated_at,
	       coalesce(jobs.progress, 0) AS progress, coalesce(jobs.attempt, 0) AS attempt
	FROM models LEFT JOIN jobs ON jobs.model_id = models.id `

// Key addresses a model. It includes the owner, so that no query can reach another user's model.
type Key struct {
	OwnerID uuid.UUID
	ModelID uuid.UUID
}

// Get returns ErrNotFound if the model does not exist or has another owner.
func Get(ctx context.Context, db database.Querier, key Key) (Model, error) {
	found, err := database.SelectOne[Model](ctx, db, selectModels+`WHERE models.id = $1 AND owner_id = $2`, key.ModelID, key.OwnerID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Model{}, ErrNotFound
	}
	if err != nil {
		return Model{}, fmt.Errorf("select model %s: %w", key.ModelID, err)
	}
	return found, nil
}

// RunLocked calls change with the model's current state, in a transaction that holds the owner's lock. No other
// change of that user's models, jobs or credits runs at the same time.
func RunLocked(ctx context.Context, pool *pgxpool.Pool, key Key, change func(tx pgx.Tx, current Model) error) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		err := credit.LockUser(ctx, tx, key.OwnerID)
		if errors.Is(err, credit.ErrUserNotFound) {
			return ErrNotFound
		}
		if err != nil {
			return err
		}
		current, err := Get(ctx, tx, key)
		if err != nil {
			return err
		}
		return change(tx, current)
	})
}

// SetStatus changes the status of a locked model and appends it to the history. cause is nil unless status is
// StatusFailed.
func SetStatus(ctx context.Context, tx pgx.Tx, modelID uuid.UUID, status Status, cause *Failure) error {
	_, err := tx.Exec(ctx, `
		UPDATE models
		SET status = $2, failure = $3, updated_at = statement_timestamp(),
		    status_history = status_history || jsonb_build_object('status', $2::text, 'at', statement_timestamp())
		WHERE id = $1`, modelID, status, cause)
	if err != nil {
		return fmt.Errorf("set status of model %s to %s: %w", modelID, status, err)
	}
	return nil
}
