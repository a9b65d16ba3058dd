package bootstrap

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/redis/go-redis/v9/logging"

	"cutaway/server/internal/convert"
	"cutaway/server/internal/engine"
)

// RunMain is the main function of every server executable. It calls run with a context that SIGINT or SIGTERM cancels,
// and exits with status 1 after printing an error. In the child process of an engine it runs the conversion instead.
func RunMain(run func(ctx context.Context) error) {
	if err := runProcess(run); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runProcess(run func(ctx context.Context) error) error {
	if engine.IsChild() {
		return engine.RunChild(context.Background(), convert.Run)
	}
	// go-redis prints unstructured copies of the errors that it also returns.
	logging.Disable()

	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	defer stop()
	// Restoring the default handlers lets a second signal end the process at once.
	context.AfterFunc(ctx, stop)
	return run(ctx)
}
