package worker

import (
	"context"
	"errors"
	"os"
	"path/filepath"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"cutaway/server/internal/convert"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/job"
)

const (
	// heartbeatsPerTimeout is how many consecutive heartbeats must be missed before a run counts as lost.
	heartbeatsPerTimeout = 15
	// finishTimeout bounds the write of a run's outcome, which continues during shutdown.
	finishTimeout = 2 * time.Minute
)

// processJob runs one job to its outcome. If it returns an error, the outcome could not be recorded: the heartbeats
// have stopped, so the reconciler queues the job again.
func (w *Worker) processJob(ctx context.Context, jobID uuid.UUID) error {
	run, err := w.Jobs.Claim(ctx, jobID)
	if errors.Is(err, job.ErrNotQueued) {
		return nil
	}
	if err != nil {
		return err
	}

	startTime := time.Now()
	outcome, err := w.recordOutcome(ctx, run, w.executeRun(ctx, run))
	if errors.Is(err, job.ErrRunRevoked) {
		outcome, err = "revoked", nil
	}
	if err == nil {
		w.Logger.Info("run ended",
			"modelId", run.ModelID, "runId", run.RunID, "outcome", outcome, "durationMs", time.Since(startTime).Milliseconds())
	}
	return err
}

// executeRun converts the source file and completes the job, while it sends heartbeats.
func (w *Worker) executeRun(ctx context.Context, run job.Run) error {
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	var progressPercent atomic.Int32
	go func() { cancel(w.sendHeartbeats(ctx, run, &progressPercent)) }()

	inputPath := w.Files.SourcePath(run.ModelID)
	if _, err := os.Stat(inputPath); err != nil {
		return failure.From(err, failure.StorageFailed)
	}
	directory, err := w.Files.CreateTemporaryDirectory(run.ModelID, run.RunID)
	if err != nil {
		return failure.From(err, failure.StorageFailed)
	}
	defer os.RemoveAll(directory)

	outputPath := filepath.Join(directory, "package.cadpkg")
	result, err := w.Convert(ctx, convert.Request{
		InputPath:     inputPath,
		FileName:      run.FileName,
		RootPath:      run.RootPath,
		ModelName:     run.ModelName,
		OutputPath:    outputPath,
		WorkDirectory: directory,
		Tools:         w.Tools,
		OnProgress:    func(percent int) { progressPercent.Store(int32(percent)) },
	})
	if ctx.Err() != nil {
		return context.Cause(ctx)
	}
	if err != nil {
		return failure.From(err, failure.ConverterCrashed)
	}
	return w.Jobs.Complete(ctx, run, result, outputPath)
}

// recordOutcome ends a run that executeRun has not completed, and names the outcome for the log.
func (w *Worker) recordOutcome(ctx context.Context, run job.Run, runErr error) (outcome string, err error) {
	if runErr == nil {
		return "ready", nil
	}
	finishCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), finishTimeout)
	defer cancel()
	cause, isFailure := errors.AsType[*failure.Error](runErr)
	// A service manager may send its stop signal to the converters too, which is not the fault of the file.
	isStoppedBySignal := isFailure && cause.Code == failure.ConverterCrashed && w.isStopping.Load()
	if ctx.Err() != nil || isStoppedBySignal {
		return "released", w.Jobs.Release(finishCtx, run)
	}
	if !isFailure {
		return "", runErr
	}
	if err := w.Jobs.Fail(finishCtx, run, cause); err != nil {
		return "", err
	}
	w.Logger.Warn("conversion failed", "modelId", run.ModelID, "errorCode", cause.Code, "detail", cause.Detail)
	return "failed", nil
}

// sendHeartbeats returns job.ErrRunRevoked as soon as the run must stop, or nil when ctx ends.
func (w *Worker) sendHeartbeats(ctx context.Context, run job.Run, progressPercent *atomic.Int32) error {
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(w.Settings.HeartbeatTimeout / heartbeatsPerTimeout):
		}
		err := w.Jobs.RecordHeartbeat(ctx, run, int(progressPercent.Load()))
		if errors.Is(err, job.ErrRunRevoked) {
			return err
		}
		if err != nil && ctx.Err() == nil {
			w.Logger.Warn("heartbeat failed", "modelId", run.ModelID, "error", err)
		}
	}
}
