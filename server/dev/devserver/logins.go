package devserver

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"os"
	"path/filepath"
	"slices"

	"github.com/jackc/pgx/v5"

	"cutaway/server/internal/account"
	"cutaway/server/internal/bootstrap"
	"cutaway/server/internal/credit"
	"cutaway/server/internal/model"
)

// The test logins. The empty one is created by its first sign-in, like any account.
const (
	demoEmail  = "demo@cutaway.test"
	emptyEmail = "empty@cutaway.test"
)

// ListSampleFileNames returns the files of the demo library, relative to dev/samples.
func ListSampleFileNames() []string {
	var fileNames []string
	for _, entry := range samples {
		fileNames = append(fileNames, entry.fileName)
	}
	return fileNames
}

// seedDemoLibrary uploads and queues each sample that the demo login lacks.
func seedDemoLibrary(ctx context.Context, application *bootstrap.Application) error {
	for _, entry := range slices.Backward(samples) {
		content, err := os.ReadFile(filepath.Join(samplesDirectory, entry.fileName))
		if err != nil {
			application.Logger.Warn("sample model skipped", "error", err)
			continue
		}
		user, err := prepareDemoUser(ctx, application)
		if err != nil {
			return err
		}
		// A sample fails here if its converter program is not installed, which must not stop the server.
		if err := uploadSample(ctx, application, user, entry, content); err != nil {
			application.Logger.Warn("sample model skipped", "fileName", entry.fileName, "error", err)
		}
	}
	return nil
}

// prepareDemoUser keeps the balance above the sign-up grant, so that the samples leave credits for trying uploads.
func prepareDemoUser(ctx context.Context, application *bootstrap.Application) (user account.User, err error) {
	err = pgx.BeginFunc(ctx, application.Pool, func(tx pgx.Tx) error {
		if user, err = account.FindOrCreateUser(ctx, tx, demoEmail); err != nil || user.Credits > credit.SignupGrant {
			return err
		}
		return credit.Grant(ctx, tx, user.ID, testPurchaseCredits, credit.ReasonPurchase)
	})
	return user, err
}

func uploadSample(ctx context.Context, application *bootstrap.Application, owner account.User, entry sample, content []byte) error {
	created, err := application.Models.Create(ctx, model.CreateRequest{
		OwnerID:         owner.ID,
		FileName:        entry.fileName,
		SourceSizeBytes: int64(len(content)),
		IdempotencyKey:  new(fmt.Sprintf("sample-%x", sha256.Sum256(content))),
	})
	if err != nil || created.Status != model.StatusUploading {
		return err
	}
	key := model.Key{OwnerID: owner.ID, ModelID: created.ID}
	if _, err := application.Models.Rename(ctx, key, entry.modelName); err != nil {
		return err
	}
	if err := application.Models.StoreSource(ctx, key, bytes.NewReader(content), created.SourceSizeBytes); err != nil {
		return err
	}
	_, err = application.Jobs.Start(ctx, key)
	return err
}
