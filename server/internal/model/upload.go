package model

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"cutaway/server/internal/convert"
	"cutaway/server/internal/credit"
	"cutaway/server/internal/database"
	"cutaway/server/internal/filestore"
	"cutaway/server/internal/importer"
)

// CreateRequest describes the file that a user has confirmed for upload.
type CreateRequest struct {
	OwnerID         uuid.UUID
	FileName        string
	SourceSizeBytes int64
	IdempotencyKey  *string
}

// Create adds a model in StatusUploading and reserves its cost. A request that repeats an IdempotencyKey returns the
// model of the first request.
func (s *Service) Create(ctx context.Context, request CreateRequest) (Model, error) {
	draft, err := s.newDraft(request)
	if err != nil {
		return Model{}, err
	}
	var created Model
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := credit.LockUser(ctx, tx, draft.OwnerID); err != nil {
			return err
		}
		result, err := tx.Exec(ctx, `
			INSERT INTO models (id, owner_id, idempotency_key, name, file_name, source_format, source_size_bytes, dimension, credit_cost)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
			ON CONFLICT (idempotency_key, owner_id) DO NOTHING`,
			draft.ID, draft.OwnerID, request.IdempotencyKey, draft.Name, draft.FileName, draft.SourceFormat,
			draft.SourceSizeBytes, draft.Dimension, draft.CreditCost)
		if err != nil {
			return fmt.Errorf("insert model: %w", err)
		}
		if result.RowsAffected() == 0 {
			created, err = findByIdempotencyKey(ctx, tx, draft, *request.IdempotencyKey)
			return err
		}
		if err := checkFailedStorage(ctx, tx, draft.OwnerID); err != nil {
			return err
		}
		if err := credit.Reserve(ctx, tx, draft.OwnerID, draft.ID, draft.CreditCost); err != nil {
			return err
		}
		created, err = Get(ctx, tx, Key{OwnerID: draft.OwnerID, ModelID: draft.ID})
		return err
	})
	return created, err
}

func (s *Service) newDraft(request CreateRequest) (Model, error) {
	fileName := normalizeName(request.FileName)
	parsedName := importer.ParseFileName(fileName)
	formatIndex := slices.IndexFunc(s.Formats, func(format convert.FormatInfo) bool {
		return slices.Contains(format.Extensions, parsedName.Extension)
	})
	switch {
	case formatIndex < 0:
		return Model{}, ErrFormatNotSupported
	case request.SourceSizeBytes <= 0:
		return Model{}, ErrFileEmpty
	case request.SourceSizeBytes > MaxSourceSizeBytes:
		return Model{}, ErrFileTooLarge
	}
	return Model{
		ID:              uuid.New(),
		OwnerID:         request.OwnerID,
		Name:            cmp.Or(truncateName(parsedName.Stem), truncateName(fileName)),
		FileName:        fileName,
		SourceFormat:    parsedName.Extension,
		SourceSizeBytes: request.SourceSizeBytes,
		Dimension:       s.Formats[formatIndex].Dimension,
		CreditCost:      credit.CalculateCost(request.SourceSizeBytes),
	}, nil
}

func checkFailedStorage(ctx context.Context, tx pgx.Tx, ownerID uuid.UUID) error {
	var sizeBytes int64
	err := tx.QueryRow(ctx, `SELECT coalesce(sum(source_size_bytes), 0) FROM models WHERE owner_id = $1 AND status = 'failed'`,
		ownerID).Scan(&sizeBytes)
	if err != nil {
		return fmt.Errorf("sum source sizes of failed models: %w", err)
	}
	if sizeBytes > maxFailedSourceBytes {
		return ErrFailedStorageFull
	}
	return nil
}

func findByIdempotencyKey(ctx context.Context, tx pgx.Tx, draft Model, idempotencyKey string) (Model, error) {
	original, err := database.SelectOne[Model](ctx, tx,
		selectModels+`WHERE owner_id = $1 AND idempotency_key = $2`, draft.OwnerID, idempotencyKey)
	if err != nil {
		return Model{}, fmt.Errorf("select model by idempotency key: %w", err)
	}
	if original.FileName != draft.FileName || original.SourceSizeBytes != draft.SourceSizeBytes {
		return Model{}, ErrIdempotencyKeyReused
	}
	return original, nil
}

// StoreSource streams body to disk as the model's source file. contentLength is negative if it is unknown. The first
// complete body is kept; a repeated one is read and discarded. No transaction is open while body is read.
func (s *Service) StoreSource(ctx context.Context, key Key, body io.Reader, contentLength int64) error {
	// Each attempt restarts the period after which the upload counts as abandoned.
	_, err := s.Pool.Exec(ctx, `UPDATE models SET updated_at = now() WHERE id = $1 AND owner_id = $2 AND NOT source_stored`,
		key.ModelID, key.OwnerID)
	if err != nil {
		return fmt.Errorf("record upload attempt of model %s: %w", key.ModelID, err)
	}
	target, err := s.Get(ctx, key)
	if err != nil {
		return err
	}
	if contentLength >= 0 && contentLength != target.SourceSizeBytes {
		return fmt.Errorf("%w %d: Content-Length is %d", ErrSizeMismatch, target.SourceSizeBytes, contentLength)
	}

	directory, err := s.Files.CreateTemporaryDirectory(key.ModelID, uuid.New())
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	temporaryPath := filepath.Join(directory, "source")
	receiveErr := receiveFile(temporaryPath, body, target.SourceSizeBytes)
	if errors.Is(receiveErr, ErrSizeMismatch) {
		return receiveErr
	}

	return RunLocked(ctx, s.Pool, key, func(tx pgx.Tx, current Model) error {
		// A storage error is returned only now, because deleting the model during the upload also causes one, and
		// ErrNotFound is the correct answer to that.
		if receiveErr != nil || current.SourceStored || current.Status != StatusUploading {
			return receiveErr
		}
		if err := filestore.Publish(temporaryPath, s.Files.SourcePath(key.ModelID)); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `UPDATE models SET source_stored = true, updated_at = now() WHERE id = $1`, key.ModelID); err != nil {
			return fmt.Errorf("mark source of model %s as stored: %w", key.ModelID, err)
		}
		return nil
	})
}

func receiveFile(path string, body io.Reader, expectedSize int64) error {
	actualSize, err := filestore.WriteFile(path, io.LimitReader(body, expectedSize+1))
	switch {
	case errors.Is(err, filestore.ErrWriteFailed):
		return err
	case actualSize > expectedSize:
		return fmt.Errorf("%w %d: body is longer", ErrSizeMismatch, expectedSize)
	case err != nil || actualSize < expectedSize:
		return fmt.Errorf("%w %d: body ended after %d bytes", ErrSizeMismatch, expectedSize, actualSize)
	}
	return filestore.Sync(path)
}
