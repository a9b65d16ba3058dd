package job

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"

	"github.com/jackc/pgx/v5"

	"cutaway/server/internal/account"
	"cutaway/server/internal/convert"
	"cutaway/server/internal/credit"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/filestore"
	"cutaway/server/internal/mailer"
	"cutaway/server/internal/model"
)

// Complete stores the package at outputPath, charges the reservation and makes the model ready. If it returns a
// *failure.Error, the run has not ended and the caller passes that error to Fail.
func (s *Service) Complete(ctx context.Context, run Run, result convert.Result, outputPath string) error {
	description, sizeBytes, err := inspectPackage(result, outputPath)
	if err != nil {
		return failure.New(failure.ConverterCrashed, "invalid output: %v", err)
	}
	if err := filestore.Sync(outputPath); err != nil {
		return failure.From(err, failure.StorageFailed)
	}

	return s.endRun(ctx, run, func(tx pgx.Tx, current model.Model) error {
		if err := filestore.Publish(outputPath, s.Files.PackagePath(run.ModelID)); err != nil {
			return failure.From(err, failure.StorageFailed)
		}
		_, err := tx.Exec(ctx, `
			WITH finished_job AS (UPDATE jobs SET progress = 100 WHERE model_id = $1)
			UPDATE models SET source_format = $2, dimension = $3, package = $4, package_size_bytes = $5 WHERE id = $1`,
			run.ModelID, result.SourceFormat, result.Dimension, description, sizeBytes)
		if err != nil {
			return fmt.Errorf("record package of model %s: %w", run.ModelID, err)
		}
		if err := model.SetStatus(ctx, tx, run.ModelID, model.StatusReady, nil); err != nil {
			return err
		}
		if err := credit.Charge(ctx, tx, run.OwnerID, run.ModelID); err != nil {
			return err
		}
		owner, err := account.GetUser(ctx, tx, run.OwnerID)
		if err != nil {
			return err
		}
		return mailer.Schedule(ctx, tx, mailer.ComposeModelReady(owner.Email, current.Name), &run.ModelID)
	})
}

// Fail records cause, refunds the reservation and makes the model failed. The source file stays for a retry, unless it is
// a refused archive.
func (s *Service) Fail(ctx context.Context, run Run, cause *failure.Error) error {
	return s.endRun(ctx, run, func(tx pgx.Tx, current model.Model) error {
		if isRefusedArchive(cause.Code) {
			if err := s.Files.RemoveModel(run.ModelID); err != nil {
				return fmt.Errorf("remove refused archive of model %s: %w", run.ModelID, err)
			}
			if _, err := tx.Exec(ctx, `UPDATE models SET source_stored = false WHERE id = $1`, run.ModelID); err != nil {
				return fmt.Errorf("mark source of model %s as removed: %w", run.ModelID, err)
			}
		}
		return markFailed(ctx, tx, current, model.Failure{
			Code: cause.Code, MissingFiles: cause.MissingFiles, RootCandidates: cause.RootCandidates,
		})
	})
}

func isRefusedArchive(code failure.Code) bool {
	return code == failure.ArchiveInvalid || code == failure.ArchiveTooLarge
}

func markFailed(ctx context.Context, tx pgx.Tx, current model.Model, cause model.Failure) error {
	if err := model.SetStatus(ctx, tx, current.ID, model.StatusFailed, &cause); err != nil {
		return err
	}
	if err := credit.Refund(ctx, tx, current.OwnerID, current.ID); err != nil {
		return err
	}
	owner, err := account.GetUser(ctx, tx, current.OwnerID)
	if err != nil {
		return err
	}
	return mailer.Schedule(ctx, tx, mailer.ComposeModelFailed(owner.Email, current.Name, current.CreditCost), &current.ID)
}

// inspectPackage validates the output of a converter, which has processed an untrusted file. In particular the output
// must not be a symbolic link, because the API would serve its target.
func inspectPackage(result convert.Result, path string) (description model.Package, sizeBytes int64, err error) {
	info, err := os.Lstat(path)
	if err != nil {
		return model.Package{}, 0, err
	}
	if !info.Mode().IsRegular() {
		return model.Package{}, 0, fmt.Errorf("%s has mode %s and is not a regular file", path, info.Mode())
	}
	thumbnail, err := model.ReadThumbnail(path)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return model.Package{}, 0, err
	}
	return model.Package{
		ID:                result.PackageID,
		UnpackedSizeBytes: result.UnpackedSizeBytes,
		ComponentCount:    result.ComponentCount,
		TriangleCount:     result.TriangleCount,
		SheetCount:        result.SheetCount,
		HasThumbnail:      len(thumbnail) > 0,
		Warnings:          result.Warnings,
	}, info.Size(), nil
}
