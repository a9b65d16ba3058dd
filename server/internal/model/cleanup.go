package model

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"cutaway/server/internal/database"
)

const (
	// abandonmentTimeout exceeds the longest conversion and the slowest plausible upload.
	abandonmentTimeout = 24 * time.Hour
	orphanBatchSize    = 1000
)

// DeleteAbandonedUploads deletes and refunds the models that have been idle in StatusUploading for a day.
func (s *Service) DeleteAbandonedUploads(ctx context.Context) error {
	cutoff := time.Now().Add(-abandonmentTimeout)
	keys, err := database.SelectAll[Key](ctx, s.Pool,
		`SELECT owner_id, id AS model_id FROM models WHERE status = 'uploading' AND updated_at < $1`, cutoff)
	if err != nil {
		return fmt.Errorf("select abandoned uploads: %w", err)
	}
	isAbandoned := func(current Model) bool { return current.Status == StatusUploading && current.UpdatedAt.Before(cutoff) }
	for _, key := range keys {
		if err := s.deleteIf(ctx, key, isAbandoned); err != nil && !errors.Is(err, ErrNotFound) {
			return err
		}
	}
	return nil
}

// RemoveOrphanedFiles removes what a crashed process has left: stale temporary files, and the files of deleted models.
// A model's row is committed before its directory is created, so a directory without a row is never a new model's.
func (s *Service) RemoveOrphanedFiles(ctx context.Context) error {
	storedIDs, err := s.Files.ListModelIDs()
	if err != nil {
		return fmt.Errorf("list model directories: %w", err)
	}
	removeErr := s.Files.RemoveStaleTemporaryFiles(abandonmentTimeout)
	for batch := range slices.Chunk(storedIDs, orphanBatchSize) {
		orphanIDs, err := database.SelectIDs(ctx, s.Pool, `
			SELECT stored_id FROM unnest($1::uuid[]) AS stored_id
			WHERE NOT EXISTS (SELECT FROM models WHERE id = stored_id)`, batch)
		if err != nil {
			return fmt.Errorf("select orphaned model directories: %w", err)
		}
		for _, modelID := range orphanIDs {
			removeErr = errors.Join(removeErr, s.Files.RemoveModel(modelID))
		}
	}
	return removeErr
}
