package bootstrap

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"slices"

	"cutaway/server/internal/config"
	"cutaway/server/internal/engine"
	"cutaway/server/internal/mailer"
	"cutaway/server/internal/queue"
	"cutaway/server/internal/sandbox"
	"cutaway/server/internal/worker"
)

// NewEngine returns an engine with the limits of settings and without confinement.
func NewEngine(settings config.Worker) (*engine.Engine, error) {
	executable, err := os.Executable()
	if err != nil {
		return nil, fmt.Errorf("locate executable: %w", err)
	}
	return &engine.Engine{
		Executable: executable,
		Limits: sandbox.Limits{
			Timeout: settings.ConversionTimeout, MemoryBytes: settings.MemoryLimitMB << 20, DiskBytes: settings.DiskLimitMB << 20,
		},
	}, nil
}

// NewConfinedEngine returns an engine whose conversions can read only their own upload and the converter programs.
func (a *Application) NewConfinedEngine(ctx context.Context, settings config.Worker) (*engine.Engine, error) {
	confinedEngine, err := NewEngine(settings)
	if err != nil {
		return nil, err
	}
	readOnlyPaths := slices.Clone(settings.ReadOnlyPaths)
	for _, path := range []string{confinedEngine.Executable, a.Tools.OCCTDraw, a.Tools.Assimp, a.Tools.Node, a.Tools.AdaptersDirectory} {
		// A program on PATH is often a symbolic link, which needs its target as well.
		if target, err := filepath.EvalSymlinks(path); path != "" && err == nil {
			readOnlyPaths = append(readOnlyPaths, path, target)
		}
	}
	if confinedEngine.Confinement, err = sandbox.NewConfinement(ctx, readOnlyPaths); err != nil {
		return nil, fmt.Errorf("the worker cannot confine conversions: %w", err)
	}

	storageDirectory, err := resolvePath(a.Settings.StorageDirectory)
	if err != nil {
		return nil, fmt.Errorf("resolve STORAGE_DIR: %w", err)
	}
	if confinedEngine.Confinement.Exposes(storageDirectory) {
		return nil, fmt.Errorf("STORAGE_DIR %q is inside a directory that every conversion can read", storageDirectory)
	}
	return confinedEngine, nil
}

func resolvePath(path string) (string, error) {
	absolutePath, err := filepath.Abs(path)
	if err != nil {
		return "", err
	}
	return filepath.EvalSymlinks(absolutePath)
}

// RunWorker runs a worker that converts with convertFile, until ctx is cancelled.
func (a *Application) RunWorker(ctx context.Context, settings config.Worker, convertFile engine.ConvertFunc) error {
	backgroundWorker := worker.Worker{
		Settings:        settings,
		ShutdownTimeout: a.Settings.ShutdownTimeout,
		Convert:         convertFile,
		Tools:           a.Tools,
		Files:           a.Files,
		Accounts:        a.Accounts,
		Models:          a.Models,
		Jobs:            a.Jobs,
		Outbox:          &mailer.Outbox{Pool: a.Pool, Queue: queue.New(a.Redis, a.Settings.RedisNamespace+":mail"), Sender: a.Sender},
		Logger:          a.Logger,
	}
	return backgroundWorker.Run(ctx)
}
