// Command cutaway is the Cutaway server and its command-line converter.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"cutaway/server/internal/bootstrap"
)

const usage = `usage: cutaway COMMAND

  serve     migrate the database, then run the API and a worker in one process
  api       run the API
  worker    run conversions, mail delivery and cleanup
  migrate   apply the pending database migrations
  convert   convert one file: cutaway convert INPUT OUTPUT.cadpkg [--root NAME]

Settings are environment variables: see docs/server-configuration.md`

func main() {
	bootstrap.RunMain(func(ctx context.Context) error { return runCommand(ctx, os.Args[1:]) })
}

func runCommand(ctx context.Context, args []string) error {
	if len(args) > 0 && args[0] == "convert" {
		return runConvert(ctx, args[1:])
	}
	if len(args) != 1 {
		return errors.New(usage)
	}
	switch args[0] {
	case "serve":
		return runServer(ctx, roles{migrate: true, api: true, worker: true})
	case "api":
		return runServer(ctx, roles{api: true})
	case "worker":
		return runServer(ctx, roles{worker: true})
	case "migrate":
		return runMigrate(ctx)
	case "help", "-h", "--help":
		fmt.Println(usage)
		return nil
	default:
		return fmt.Errorf("unknown command %q\n%s", args[0], usage)
	}
}

func runMigrate(ctx context.Context) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("DATABASE_URL is not set")
	}
	return bootstrap.Migrate(ctx, databaseURL)
}
