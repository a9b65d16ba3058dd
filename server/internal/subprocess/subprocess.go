// Package subprocess runs the external converter programs.
package subprocess

import (
	"context"
	"errors"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"cutaway/server/internal/failure"
)

const (
	maxOutputBytes = 16 << 10
	// pipeCloseTimeout bounds the wait for a descendant that outlives the program and keeps its output open.
	pipeCloseTimeout = 2 * time.Second
)

// Command describes one program run. No shell interprets it.
type Command struct {
	Path      string
	Arguments []string
	// Directory is the working directory, and also the program's HOME and TMPDIR.
	Directory string
	// Environment holds NAME=value entries. Of the caller's variables the program inherits only PATH.
	Environment []string
}

// Run waits for the command and returns the last 16 KiB of its combined output. An unsuccessful exit gives a
// failure.ConverterCrashed error, and the end of ctx kills the program and gives the context's error.
//
// The program stays in the caller's process group, so killing that group stops a whole conversion.
func Run(ctx context.Context, command Command) (string, error) {
	output := &tailBuffer{}
	process := exec.CommandContext(ctx, command.Path, command.Arguments...)
	process.Dir = command.Directory
	process.Env = append([]string{
		"PATH=" + os.Getenv("PATH"),
		"HOME=" + command.Directory,
		"TMPDIR=" + command.Directory,
		"LC_ALL=C.UTF-8",
	}, command.Environment...)
	process.Stdout = output
	process.Stderr = output
	process.WaitDelay = pipeCloseTimeout

	err := process.Run()
	outputText := string(output.data)
	if err == nil {
		return outputText, nil
	}
	if ctx.Err() != nil {
		return outputText, ctx.Err()
	}
	if _, ok := errors.AsType[*exec.ExitError](err); ok {
		return outputText, failure.New(failure.ConverterCrashed, "%s: %v: %s", filepath.Base(command.Path), err, outputText)
	}
	return outputText, failure.New(failure.ConverterUnavailable, "start %q: %v", command.Path, err)
}

// tailBuffer is a writer that keeps the last maxOutputBytes bytes.
type tailBuffer struct{ data []byte }

func (b *tailBuffer) Write(chunk []byte) (int, error) {
	b.data = append(b.data, chunk...)
	b.data = b.data[max(0, len(b.data)-maxOutputBytes):]
	return len(chunk), nil
}
