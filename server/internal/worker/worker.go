// Package worker runs the background work: conversions, mail delivery, reconciliation and cleanup.
package worker

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"

	"cutaway/server/internal/account"
	"cutaway/server/internal/config"
	"cutaway/server/internal/engine"
	"cutaway/server/internal/filestore"
	"cutaway/server/internal/job"
	"cutaway/server/internal/mailer"
	"cutaway/server/internal/model"
	"cutaway/server/internal/queue"
	"cutaway/server/internal/toolchain"
)

const mailConcurrency = 2

// Worker is one worker process. Any number of them may run at once: every step is safe to repeat and to run
// concurrently, so none is a leader.
type Worker struct {
	Settings        config.Worker
	ShutdownTimeout time.Duration
	Convert         engine.ConvertFunc
	Tools           toolchain.Tools
	Files           *filestore.Store
	Accounts        *account.Service
	Models          *model.Service
	Jobs            *job.Service
	Outbox          *mailer.Outbox
	Logger          *slog.Logger

	isStopping atomic.Bool
}

// Run works until ctx is cancelled. Conversions that do not finish within ShutdownTimeout return to the queue.
func (w *Worker) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	w.Logger.Info("worker started", "concurrency", w.Settings.Concurrency)
	context.AfterFunc(ctx, func() {
		w.isStopping.Store(true)
		w.Logger.Info("worker stopping")
	})
	group.Go(func() error {
		return w.Jobs.Queue.Consume(ctx, queue.Consumer{
			Handle: w.processJob, Concurrency: w.Settings.Concurrency, ShutdownTimeout: w.ShutdownTimeout, Logger: w.Logger,
		})
	})
	group.Go(func() error {
		return w.Outbox.Queue.Consume(ctx, queue.Consumer{
			Handle: w.Outbox.Deliver, Concurrency: mailConcurrency, ShutdownTimeout: w.ShutdownTimeout, Logger: w.Logger,
		})
	})
	group.Go(func() error {
		return w.runPeriodically(ctx, "reconcile", w.Settings.ReconcileInterval, w.reconcileQueues)
	})
	group.Go(func() error { return w.runPeriodically(ctx, "cleanup", w.Settings.CleanupInterval, w.cleanUp) })
	return group.Wait()
}

// reconcileQueues makes the queues in Redis agree with PostgreSQL.
func (w *Worker) reconcileQueues(ctx context.Context) error {
	return errors.Join(
		w.Jobs.RecoverLostRuns(ctx, w.Settings.HeartbeatTimeout),
		w.Jobs.EnqueueQueued(ctx),
		w.Outbox.EnqueueDue(ctx, w.Settings.ReconcileInterval),
	)
}

func (w *Worker) cleanUp(ctx context.Context) error {
	return errors.Join(
		w.Models.DeleteAbandonedUploads(ctx),
		w.Models.RemoveOrphanedFiles(ctx),
		w.Accounts.DeleteExpiredCredentials(ctx),
		w.Outbox.DeleteExpired(ctx),
	)
}

// runPeriodically calls task at once and then after each interval, until ctx is cancelled. Errors are logged.
func (w *Worker) runPeriodically(ctx context.Context, name string, interval time.Duration, task func(context.Context) error) error {
	for {
		if err := task(ctx); err != nil && ctx.Err() == nil {
			w.Logger.Error("periodic task failed", "task", name, "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(interval):
		}
	}
}
