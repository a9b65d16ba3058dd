// Command dev is the development server. It needs no settings, prints mail instead of sending it, and has a test
// checkout and two test logins. Run it with `go -C server run ./dev`.
package main

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"os"

	"cutaway/server/dev/devenv"
	"cutaway/server/dev/devserver"
	"cutaway/server/internal/bootstrap"
)

func main() {
	bootstrap.RunMain(runServer)
}

func runServer(ctx context.Context) error {
	environment := devenv.ReadEnvironment()
	databaseURL := environment["DATABASE_URL"]
	// Servers on different databases may share one Redis, and must not take each other's tasks.
	databaseHash := sha256.Sum256([]byte(databaseURL))
	environment["REDIS_NAMESPACE"] = cmp.Or(environment["REDIS_NAMESPACE"], fmt.Sprintf("cutaway_dev_%x", databaseHash[:4]))

	if err := devenv.CreateDatabaseIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	if err := bootstrap.Migrate(ctx, databaseURL); err != nil {
		return err
	}
	listener, err := bootstrap.Listen(ctx, environment["HTTP_ADDR"])
	if err != nil {
		return err
	}
	return devserver.Run(ctx, devserver.Options{Environment: environment, Listener: listener, Mailbox: devserver.NewMailbox(os.Stdout)})
}
