// Command e2e is the server of the Playwright tests. It differs from the development server in three ways: its data
// lasts for one run, it reveals the sign-in code of any address, and it hands marked uploads to the timer engine.
package main

import (
	"context"
	"errors"
	"io"
	"net"

	"cutaway/server/dev/devenv"
	"cutaway/server/dev/devserver"
	"cutaway/server/dev/timerengine"
	"cutaway/server/internal/bootstrap"
)

func main() {
	bootstrap.RunMain(runServer)
}

func runServer(ctx context.Context) error {
	// The data is named after the port. Holding the port proves that no running server uses that data.
	listener, err := bootstrap.Listen(ctx, devenv.ReadEnvironment()["HTTP_ADDR"])
	if err != nil {
		return err
	}
	_, port, err := net.SplitHostPort(listener.Addr().String())
	if err != nil {
		return err
	}
	isolated, err := devenv.CreateIsolated(ctx, "e2e_"+port)
	if err != nil {
		return err
	}
	err = devserver.Run(ctx, devserver.Options{
		Environment:          isolated.Environment,
		Listener:             listener,
		Mailbox:              devserver.NewMailbox(io.Discard),
		ExposeAllSignInCodes: true,
		WrapConverter:        timerengine.Wrap,
	})
	return errors.Join(err, isolated.Remove(ctx))
}
