// Package cluster runs the production binary as separate api and worker processes on isolated data, for the
// integration tests and the benchmark.
package cluster

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"os/exec"
	"path/filepath"

	"cutaway/server/dev/devenv"
	"cutaway/server/dev/smtpsink"
	"cutaway/server/internal/config"
)

// Cluster is the state that the processes share.
type Cluster struct {
	*devenv.Isolated
	SMTP *smtpsink.Server
}

// BuildBinary compiles cmd/cutaway into outputDirectory and returns the path of the executable.
func BuildBinary(ctx context.Context, outputDirectory string) (string, error) {
	path := filepath.Join(outputDirectory, "cutaway")
	build := exec.CommandContext(ctx, "go", "build", "-buildvcs=false", "-o", path, "cutaway/server/cmd/cutaway")
	if output, err := build.CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/cutaway: %w: %s", err, output)
	}
	return path, nil
}

// Create prepares the data set called name and starts an SMTP sink.
func Create(ctx context.Context, name string) (*Cluster, error) {
	isolated, err := devenv.CreateIsolated(ctx, name)
	if err != nil {
		return nil, err
	}
	maps.Copy(isolated.Environment, config.Environment{
		"HTTP_ADDR":               "127.0.0.1:0",
		"PUBLIC_URL":              "https://api.cutaway.test",
		"CHECKOUT_URL":            "https://shop.cutaway.test/checkout?locale=en",
		"CHECKOUT_WEBHOOK_SECRET": devenv.WebhookSecret,
		"LOG_LEVEL":               "info",
	})
	sink, err := smtpsink.Start(isolated.Environment)
	if err != nil {
		return nil, errors.Join(err, isolated.Remove(ctx))
	}
	return &Cluster{Isolated: isolated, SMTP: sink}, nil
}

// Close stops the SMTP sink and removes the data. The caller stops its processes first.
func (c *Cluster) Close() error {
	c.SMTP.Close()
	return c.Remove(context.Background())
}
