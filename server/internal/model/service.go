package model

import (
	"context"
	"fmt"
	"log/slog"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"cutaway/server/internal/convert"
	"cutaway/server/internal/credit"
	"cutaway/server/internal/database"
	"cutaway/server/internal/filestore"
)

// Service implements the use cases of models.
type Service struct {
	Pool  *pgxpool.Pool
	Files *filestore.Store
	// Formats are the formats whose converter programs are installed.
	Formats []convert.FormatInfo
	Logger  *slog.Logger
}

// Get returns one model.
func (s *Service) Get(ctx context.Context, key Key) (Model, error) {
	return Get(ctx, s.Pool, key)
}

// List returns one page of the owner's models, newest first.
func (s *Service) List(ctx context.Context, ownerID uuid.UUID, page database.PageRequest) (database.Page[Model], error) {
	rows, err := database.SelectAll[Model](ctx, s.Pool,
		selectModels+`WHERE owner_id = $1 AND sequence_number < $2 ORDER BY sequence_number DESC LIMIT $3`,
		ownerID, page.Cursor, page.Limit+1)
	if err != nil {
		return database.Page[Model]{}, fmt.Errorf("list models: %w", err)
	}
	return database.NewPage(rows, page.Limit, func(row Model) int64 { return row.SequenceNumber }), nil
}

// Rename sets the model's name.
func (s *Service) Rename(ctx context.Context, key Key, name string) (Model, error) {
	name = normalizeName(name)
	if name == "" || utf8.RuneCountInString(name) > maxNameLength {
		return Model{}, ErrNameInvalid
	}
	_, err := s.Pool.Exec(ctx, `UPDATE models SET name = $3, updated_at = now() WHERE id = $1 AND owner_id = $2`,
		key.ModelID, key.OwnerID, name)
	if err != nil {
		return Model{}, fmt.Errorf("rename model %s: %w", key.ModelID, err)
	}
	return s.Get(ctx, key)
}

// Delete removes the model with its job and files, and refunds an open reservation. A running conversion stops at its
// next heartbeat.
func (s *Service) Delete(ctx context.Context, key Key) error {
	return s.deleteIf(ctx, key, func(Model) bool { return true })
}

// deleteIf returns ErrNotFound if condition is false for the locked model.
func (s *Service) deleteIf(ctx context.Context, key Key, condition func(Model) bool) error {
	err := RunLocked(ctx, s.Pool, key, func(tx pgx.Tx, current Model) error {
		if !condition(current) {
			return ErrNotFound
		}
		if err := credit.Refund(ctx, tx, key.OwnerID, key.ModelID); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM models WHERE id = $1`, key.ModelID); err != nil {
			return fmt.Errorf("delete model %s: %w", key.ModelID, err)
		}
		return nil
	})
	if err != nil {
		return err
	}
	if err := s.Files.RemoveModel(key.ModelID); err != nil {
		s.Logger.Warn("file removal deferred to periodic cleanup", "modelId", key.ModelID, "error", err)
	}
	return nil
}
